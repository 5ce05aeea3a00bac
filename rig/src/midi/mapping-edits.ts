import { BLOCK_DEFINITIONS, getBlockDefinition } from '../catalog/catalog'
import { editPreset } from '../edits/edit-preset'
import { MAX_PRESET_MAPPINGS } from '../limits'
import { createId } from '../model/fields'
import { midiMappingSchema, type MidiMapping } from '../model/midi-mapping'
import type { Preset } from '../model/preset'
import { UserError } from '../user-error'
import { findAction } from './actions'
import { describeTarget, findBlockControl } from './targets'

export const VOLUME_PEDAL_CC = getBlockDefinition('volume').pedal?.cc ?? 0
export const WAH_PEDAL_CC = getBlockDefinition('wah').pedal?.cc ?? 0

export function createMapping(
  fields: Pick<MidiMapping, 'target' | 'cc'> & Partial<MidiMapping>
): MidiMapping {
  return midiMappingSchema.parse({ id: createId(), control: 'switch', userMade: true, ...fields })
}

/** A knob takes a pedal, and everything else a switch. */
export function getDefaultControl(preset: Preset, target: string): MidiMapping['control'] {
  return findBlockControl(preset, target)?.parameter.kind === 'range' ? 'pedal' : 'switch'
}

/** Adds or changes a mapping as the player's own. It replaces an automatic one of its target. */
export function putPresetMapping(preset: Preset, mapping: MidiMapping): Preset {
  const others = preset.mappings.filter(
    (other) => !isDuplicate(other, mapping) && (other.userMade || other.target !== mapping.target)
  )
  const conflict = findConflict(others, mapping)
  if (conflict) throw createConflictError(mapping, describeTarget(preset, conflict.target))
  return editPreset(preset, (draft) => {
    draft.mappings = [...others, midiMappingSchema.parse({ ...mapping, userMade: true })]
  })
}

export function removePresetMapping(preset: Preset, mappingId: string): Preset {
  return editPreset(preset, (draft) => {
    draft.mappings = preset.mappings.filter(({ id }) => id !== mappingId)
  })
}

/** Throws unless `mapping` can act in every one of `presets`, beside the `others`. */
export function checkGlobalMapping(mapping: MidiMapping, others: MidiMapping[], presets: Preset[]) {
  if (!findAction(mapping.target) || mapping.control !== 'switch')
    throw new UserError("A block's control can be mapped only in its own preset.")
  if (others.length >= MAX_PRESET_MAPPINGS)
    throw new UserError(`Limit: ${MAX_PRESET_MAPPINGS} MIDI mappings`)
  for (const preset of presets) {
    const conflict = findConflict(preset.mappings, mapping)
    if (!conflict) continue
    throw createConflictError(
      mapping,
      `${describeTarget(preset, conflict.target)} in "${preset.name}"`
    )
  }
  // A block that is added later would take the number over, and the switch would then move it.
  const owner = BLOCK_DEFINITIONS.find(({ pedal }) => pedal?.cc === mapping.cc)
  if (owner) throw createConflictError(mapping, `${owner.label} blocks`)
}

/** Two equal switches would undo each other on every press. */
export function isDuplicate(left: MidiMapping, right: MidiMapping): boolean {
  return left.id === right.id || (left.target === right.target && sharesController(left, right))
}

function findConflict(mappings: MidiMapping[], mapping: MidiMapping): MidiMapping | undefined {
  return mappings.find(
    (other) =>
      other.id !== mapping.id &&
      other.control !== mapping.control &&
      sharesController(other, mapping)
  )
}

function sharesController(left: MidiMapping, right: MidiMapping): boolean {
  const channel = left.channel ?? right.channel
  return left.cc === right.cc && channel === (right.channel ?? channel)
}

function createConflictError({ cc, control }: MidiMapping, ownerName: string): UserError {
  const ownerControl = control === 'switch' ? 'pedal' : 'switch'
  return new UserError(
    `CC ${cc} belongs to the ${ownerControl} for ${ownerName}. Give this ${control} another number.`
  )
}
