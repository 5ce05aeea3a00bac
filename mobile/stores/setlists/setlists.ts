import { createId } from '@tonekiln/rig/model/fields'
import type { Setlist, SetlistItem } from '@tonekiln/rig/model/setlist'
import { moveItem } from '@tonekiln/rig/move-item'
import {
  createSetlist,
  editItems,
  renameSetlist,
  type ItemsEdit,
} from '@tonekiln/rig/setlists/setlist-edits'
import { UserError } from '@tonekiln/rig/user-error'
import { getEntitlement } from '../pro'
import { getRecord, saveRecord, updateRecords } from '../records'

export async function addSetlist(name: string, items: SetlistItem[] = []): Promise<Setlist> {
  const setlist = { ...createSetlist(name, getEntitlement()), items }
  await saveRecord('setlist', setlist)
  return setlist
}

export function saveSetlistName(setlistId: string, name: string): Promise<void> {
  return updateSetlist(setlistId, (setlist) => renameSetlist(setlist, name, getEntitlement()))
}

export function addSong(setlistId: string, presetId: string): Promise<void> {
  return insertSong(setlistId, { id: createId(), presetId }, Infinity)
}

export function updateSong(
  setlistId: string,
  itemId: string,
  changes: Partial<Omit<SetlistItem, 'id'>>
): Promise<void> {
  return updateItems(setlistId, (items) =>
    items.map((item) => (item.id === itemId ? { ...item, ...changes } : item))
  )
}

export function moveSong(setlistId: string, fromIndex: number, toIndex: number): Promise<void> {
  return updateItems(setlistId, (items) => moveItem(items, fromIndex, toIndex))
}

export function removeSong(setlistId: string, itemId: string): Promise<void> {
  return updateItems(setlistId, (items) => items.filter(({ id }) => id !== itemId))
}

export function insertSong(setlistId: string, item: SetlistItem, index: number): Promise<void> {
  return updateItems(setlistId, (items) => [...items.slice(0, index), item, ...items.slice(index)])
}

function updateItems(setlistId: string, edit: ItemsEdit): Promise<void> {
  return updateSetlist(setlistId, (setlist) => editItems(setlist, edit, getEntitlement()))
}

function updateSetlist(setlistId: string, edit: (setlist: Setlist) => Setlist): Promise<void> {
  return updateRecords((batch) => {
    const setlist = getRecord('setlist', setlistId)
    if (!setlist) throw new UserError('This setlist has been deleted.')
    batch.put('setlist', edit(setlist))
  })
}
