import { createId, parseName } from '@tonekiln/rig/model/fields'
import type { Preset } from '@tonekiln/rig/model/preset'
import { createUniqueName } from '@tonekiln/rig/presets/preset-names'
import { getNextPosition, insertAtIndex } from '@tonekiln/rig/presets/preset-order'
import { UserError } from '@tonekiln/rig/user-error'
import { closeDeletedPreset } from './editor'
import { findWorkingPreset, getBankContents } from './preset-queries'
import { deleteRecord, getRecord, updateRecords, type RecordBatch } from './records'

/** Stores a copy of `template` at the end of a bank, and returns it. */
export function addPreset(template: Preset, bankId: string): Promise<Preset> {
  return updateRecords((batch) => appendPreset(batch, template, bankId))
}

export function appendPreset(batch: RecordBatch, template: Preset, bankId: string): Preset {
  const { bank, presets } = getBankContents(bankId)
  const preset = {
    ...template,
    id: createId(),
    name: createUniqueName(template.name, presets),
    bankId: bank.id,
    position: getNextPosition(presets),
    favorite: false,
  }
  batch.put('preset', preset)
  return preset
}

export function renamePreset(presetId: string, name: string): Promise<void> {
  return updateRecords((batch) =>
    batch.put('preset', { ...getListedPreset(presetId), name: parseName(name) })
  )
}

export function setPresetFavorite(presetId: string, favorite: boolean): Promise<void> {
  return updateRecords((batch) => batch.put('preset', { ...getListedPreset(presetId), favorite }))
}

/** Inserts a copy, which includes unsaved edits, after the original. */
export function duplicatePreset(presetId: string): Promise<void> {
  return updateRecords((batch) => {
    const original = getWorkingPreset(presetId)
    const { presets } = getBankContents(original.bankId)
    const name = createUniqueName(original.name, presets)
    const copy = { ...original, id: createId(), name, favorite: false }
    const index = presets.findIndex(({ id }) => id === presetId) + 1
    for (const preset of insertAtIndex(presets, copy, index)) batch.put('preset', preset)
  })
}

/** `index` counts the bank's presets without the moved one. It defaults to the end. */
export function movePreset(presetId: string, bankId: string, index = Infinity): Promise<void> {
  return updateRecords((batch) => {
    const { bank, presets } = getBankContents(bankId)
    const moved = { ...getListedPreset(presetId), bankId: bank.id }
    for (const preset of insertAtIndex(presets, moved, index)) batch.put('preset', preset)
  })
}

export async function deletePreset(presetId: string): Promise<void> {
  await deleteRecord('preset', presetId)
  await closeDeletedPreset(presetId)
}

export function getWorkingPreset(presetId: string): Preset {
  const preset = findWorkingPreset(presetId)
  if (!preset) throw new UserError('This preset no longer exists.')
  return preset
}

/** The saved preset, so that a rename or a move does not also save its draft. */
function getListedPreset(presetId: string): Preset {
  return getRecord('preset', presetId) ?? getWorkingPreset(presetId)
}
