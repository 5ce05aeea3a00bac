import isEqual from 'fast-deep-equal'
import type { Preset } from '../model/preset'

/** The fields that the Preset Browser changes. They are saved at once and are not part of undo. */
export type PresetMetadata = Pick<
  Preset,
  'id' | 'name' | 'bankId' | 'position' | 'favorite' | 'updatedAt'
>

export function copyMetadata(preset: Preset, source: PresetMetadata): Preset {
  const { id, name, bankId, position, favorite, updatedAt } = source
  return { ...preset, id, name, bankId, position, favorite, updatedAt }
}

/** Whether two presets are equal in everything but their metadata. */
export function hasEqualContent(left: Preset, right: Preset): boolean {
  return isEqual(copyMetadata(left, right), right)
}
