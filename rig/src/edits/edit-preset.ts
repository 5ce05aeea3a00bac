import { produce } from 'immer'
import type { Preset } from '../model/preset'
import { findPresetViolation } from '../model/preset-invariants'
import { UserError } from '../user-error'

/** Returns an edited copy that shares its untouched parts, or throws the rule that it breaks. */
export function editPreset(preset: Preset, mutate: (draft: Preset) => void): Preset {
  const edited = produce(preset, (draft) => {
    mutate(draft)
  })
  const violation = findPresetViolation(edited)
  if (violation) throw new UserError(violation)
  return edited
}
