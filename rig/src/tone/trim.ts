import { MAX_TRIM_DB } from '../limits'
import type { Preset } from '../model/preset'
import { clamp } from '../numbers'

/** Rounds to 0.1 dB, and clamps to the range of a preset's level. */
export function constrainTrim(trimDb: number): number {
  // Adding zero turns -0, which JSON cannot store, into 0.
  return clamp(Math.round(trimDb * 10) / 10, -MAX_TRIM_DB, MAX_TRIM_DB) + 0
}

export function setTrim(preset: Preset, trimDb: number): Preset {
  const constrainedDb = constrainTrim(trimDb)
  return constrainedDb === constrainTrim(preset.trimDb)
    ? preset
    : { ...preset, trimDb: constrainedDb }
}
