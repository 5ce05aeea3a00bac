import type { MidiMessage } from '@tonekiln/engine/midi/midi-input'
import { MessageOutcome } from '@tonekiln/engine/protocol/midi'
import {
  checkGlobalMapping,
  isDuplicate,
  putPresetMapping,
  removePresetMapping,
} from '@tonekiln/rig/midi/mapping-edits'
import { addDefaultMappings } from '@tonekiln/rig/midi/default-mappings'
import { createStandardMappings } from '@tonekiln/rig/midi/standard-layout'
import { createId } from '@tonekiln/rig/model/fields'
import type { MidiMapping } from '@tonekiln/rig/model/midi-mapping'
import type { Preset } from '@tonekiln/rig/model/preset'
import { getOpenPreset } from '../chain-actions'
import { applyEdit } from '../editor'
import { findWorkingPreset, listOrderedPresets } from '../preset-queries'
import { deleteRecord, getRecord, listRecords, updateRecords } from '../records'

export type MappingScope = 'preset' | 'global'

/** Moves the mapping if it was in the other scope. A refused mapping changes nothing. */
export async function saveMapping(mapping: MidiMapping, scope: MappingScope): Promise<void> {
  const previousScope = findMappingScope(mapping.id)
  if (scope === 'global') await saveGlobalMapping(mapping)
  else applyEdit(`Map CC ${mapping.cc}`, (preset) => putPresetMapping(preset, mapping))
  if (previousScope && previousScope !== scope) await deleteMapping(mapping, previousScope)
}

export async function deleteMapping({ id, cc }: MidiMapping, scope: MappingScope): Promise<void> {
  if (scope === 'preset') applyEdit(`Unmap CC ${cc}`, (preset) => removePresetMapping(preset, id))
  else await deleteRecord('midiMapping', id)
}

export function findMappingScope(mappingId: string): MappingScope | undefined {
  if (getOpenPreset().mappings.some(({ id }) => id === mappingId)) return 'preset'
  return getRecord('midiMapping', mappingId) && 'global'
}

/** What one Control Change tells about the control that sent it. */
export function applyLearnedMessage(mapping: MidiMapping, message: MidiMessage): MidiMapping {
  return {
    ...mapping,
    cc: message.number,
    channel: message.outcome === MessageOutcome.OtherChannel ? message.channel : null,
    // Only a latching switch sends 0 when it is pressed.
    switchMode: message.value === 0 ? 'latching' : mapping.switchMode,
  }
}

/** Resolves to the number of mappings added. */
export function addStandardMappings(): Promise<number> {
  return updateRecords((batch) => {
    const presetMappings = listPlayablePresets().flatMap(({ mappings }) => mappings)
    const additions = createStandardMappings(listRecords('midiMapping'), presetMappings)
    for (const mapping of additions) batch.put('midiMapping', { ...mapping, updatedAt: 0 })
    return additions.length
  })
}

/** Every preset as it would play, the open one first. */
export function listPlayablePresets(): Preset[] {
  const openPreset = getOpenPreset()
  const others = listOrderedPresets().filter(({ id }) => id !== openPreset.id)
  return [
    openPreset,
    ...others.map((preset) => addDefaultMappings(findWorkingPreset(preset.id) ?? preset)),
  ]
}

function saveGlobalMapping(mapping: MidiMapping): Promise<void> {
  return updateRecords((batch) => {
    const mappings = listRecords('midiMapping').filter(({ id }) => id !== mapping.id)
    const duplicates = mappings.filter((other) => isDuplicate(other, mapping))
    checkGlobalMapping(mapping, mappings, listPlayablePresets())
    for (const { id } of duplicates) batch.remove('midiMapping', id)
    // Copies and earlier versions of a preset keep the id of a mapping that leaves it.
    const id = getRecord('midiMapping', mapping.id)?.id ?? createId()
    batch.put('midiMapping', { ...mapping, id, userMade: true, updatedAt: 0 })
  })
}
