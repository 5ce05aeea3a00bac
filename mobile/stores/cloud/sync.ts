import { DEFAULT_PRESET_ID } from '@tonekiln/rig/model/defaults'
import { createId } from '@tonekiln/rig/model/fields'
import { presetSchema } from '@tonekiln/rig/model/preset'
import { defineSetting } from '@tonekiln/rig/model/settings'
import { hasEqualContent } from '@tonekiln/rig/presets/preset-metadata'
import { z } from 'zod'
import { create } from 'zustand'
import { runDatabaseTask, runTransaction } from '@/db/client'
import { discardPendingEdit, hasPendingEdit } from '@/db/replica'
import { isRefusal } from '@/services/cloud/cloud-errors'
import { getRecord, saveRecord } from '../records'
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
  try {
    await pushChanges(owner)
  } catch (error) {
    // Full cloud storage must not cut this device off from the changes of the others.
    if (isRefusal(error, 'too_large')) await pullChanges(owner)
    throw error
  }
  await pullChanges(owner)
}

/**
 * Every install's first preset has the same id. Two installs that each built a tone in it hold two
 * presets, not two versions of one, so the local one continues under a new id.
 */
async function separateDefaultPresets({ replicaId }: DataOwner): Promise<void> {
  if (!(await runDatabaseTask((database) => hasPendingEdit(database, 'preset', DEFAULT_PRESET_ID))))
    return
  const { changes } = await fetchChanges({ replicaId, cursor: 0, id: DEFAULT_PRESET_ID })
  if (changes.length === 0) return
  const localPreset = getRecord('preset', DEFAULT_PRESET_ID)
  const remotePreset = presetSchema.safeParse(changes[0].data).data
  if (localPreset && remotePreset && hasEqualContent(localPreset, remotePreset)) return
  if (localPreset) await saveRecord('preset', { ...localPreset, id: createId() })
  await runTransaction((database) => discardPendingEdit(database, 'preset', DEFAULT_PRESET_ID))
}
