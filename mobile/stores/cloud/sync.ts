import { DEFAULT_PRESET_ID } from '@tonekiln/rig/model/defaults'
import { createId } from '@tonekiln/rig/model/fields'
import { presetSchema, type Preset } from '@tonekiln/rig/model/preset'
import { defineSetting } from '@tonekiln/rig/model/settings'
import { hasEqualContent } from '@tonekiln/rig/presets/preset-metadata'
import { z } from 'zod'
import { create } from 'zustand'
import { runDatabaseTask, runTransaction } from '@/db/client'
import { discardPendingEdit, hasPendingEdit } from '@/db/replica'
import { isRefusal } from '@/services/cloud/cloud-errors'
import { getDrafts } from '../drafts'
import { moveWorkingCopy } from '../editor'
import { listSetlistsUsingPreset } from '../preset-queries'
import { getRecord, updateRecords } from '../records'
import type { DataOwner } from './data-owner'
import { fetchChanges, pullChanges } from './sync-pull'
import { pushChanges } from './sync-push'

interface SyncState {
  isSyncing: boolean
  syncedAt?: number
  error?: unknown
}

export const IS_SYNC_ENABLED = defineSetting('isSyncEnabled', 'install', z.boolean(), true)

export const useSyncStore = create<SyncState>(() => ({ isSyncing: false }))

/** Call inside a cloud task. Reports a failure through the store's `error`. */
export async function syncRecords(owner: DataOwner): Promise<void> {
  useSyncStore.setState({ isSyncing: true })
  try {
    if (owner.cursor === 0) await separateDefaultPresets(owner)
    await exchangeChanges(owner)
    useSyncStore.setState({ isSyncing: false, syncedAt: Date.now(), error: undefined })
  } catch (error) {
    useSyncStore.setState({ isSyncing: false, error })
  }
}

/** Pushes first: the cursor has to tell the server what the device knew when it made its edits. */
async function exchangeChanges(owner: DataOwner): Promise<void> {
  const baseRevision = await pushChanges(owner).catch(async (error: unknown) => {
    // Full cloud storage must not cut this device off from the changes of the others.
    if (isRefusal(error, 'too_large')) await pullChanges(owner)
    throw error
  })
  await pullChanges(owner, baseRevision)
}

/**
 * Every install's first preset has the same id. Two installs that each built a tone in it hold two
 * presets, not two versions of one, so the local one continues under a new id.
 */
async function separateDefaultPresets({ replicaId }: DataOwner): Promise<void> {
  const isEdited =
    getDrafts().has(DEFAULT_PRESET_ID) ||
    (await runDatabaseTask((database) => hasPendingEdit(database, 'preset', DEFAULT_PRESET_ID)))
  if (!isEdited) return
  const { changes } = await fetchChanges({ replicaId, cursor: 0, id: DEFAULT_PRESET_ID })
  if (changes.length === 0) return
  const localPreset = getRecord('preset', DEFAULT_PRESET_ID)
  const remotePreset = presetSchema.safeParse(changes[0].data).data
  if (localPreset && remotePreset && hasEqualContent(localPreset, remotePreset)) return
  if (localPreset) await continueUnderNewId(localPreset)
  await runTransaction((database) => discardPendingEdit(database, 'preset', DEFAULT_PRESET_ID))
}

async function continueUnderNewId(preset: Preset): Promise<void> {
  const copyId = createId()
  await updateRecords((batch) => {
    batch.put('preset', { ...preset, id: copyId })
    for (const setlist of listSetlistsUsingPreset(preset.id)) {
      const items = setlist.items.map((item) =>
        item.presetId === preset.id ? { ...item, presetId: copyId } : item
      )
      batch.put('setlist', { ...setlist, items })
    }
  })
  await moveWorkingCopy(preset.id, copyId)
}
