import type { Preset } from '@tonekiln/rig/model/preset'
import { getOpenPreset } from '../chain-actions'
import { findWorkingPreset } from '../preset-queries'

/** Unlike a draft, the open preset also holds its scene selection and pedal positions. */
export function findLatestPreset(presetId: string): Preset | undefined {
  const openPreset = getOpenPreset()
  return openPreset.id === presetId ? openPreset : findWorkingPreset(presetId)
}
