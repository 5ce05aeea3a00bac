import { createPreset } from '@tonekiln/rig/model/defaults'
import { RECORD_KINDS } from '@tonekiln/rig/model/records'
import { storeMedia } from '@/db/media'
import { createCookieTokenStore } from '@/services/cloud/cookie-token-store'
import { requestSignInCode, signIn } from '@/stores/cloud/account'
import { createCloudBackup, fetchBackups, useBackupsStore } from '@/stores/cloud/backups'
import { useOwnershipStore } from '@/stores/cloud/ownership'
import { updateCloud, useCloudUpdateStore } from '@/stores/cloud/scheduler'
import { useSessionStore } from '@/stores/cloud/session'
import { useSyncStore } from '@/stores/cloud/sync'
import { loadProUnlock } from '@/stores/pro'
import { listRecords, saveRecord } from '@/stores/records'
import { createFileRecord } from '../../../rig/test/support/backup-fixtures'
import { startTestStorage } from './test-storage'

export const EMAIL = 'ada@example.com'

const MEMORY_STORES = [
  useBackupsStore,
  useCloudUpdateStore,
  useOwnershipStore,
  useSessionStore,
  useSyncStore,
]

/** A fresh install that talks to `server`. The stores belong to the device that started last. */
export async function startTestDevice(server, otherServices = {}) {
  const connectivity = { isOnline: true }
  const tokenStore = { ...createCookieTokenStore(), usesCookie: false }
  const storage = await startTestStorage({
    serverUrl: server.url,
    tokenStore,
    network: { isOnline: async () => connectivity.isOnline, subscribe: () => () => undefined },
    ...otherServices,
  })
  resetMemoryStores()
  return {
    ...storage,
    connectivity,
    tokenStore,
    async restart() {
      await storage.restart()
      resetMemoryStores()
    },
    async signIn(email = EMAIL) {
      await requestSignInCode(email)
      await signIn(email, server.readCode(email))
      await syncNow()
    },
  }
}

/** Runs a background update, and rejects with the error that the app would only display. */
export async function syncNow() {
  await updateCloud()
  const error = useCloudUpdateStore.getState().error ?? useSyncStore.getState().error
  if (error) throw error
}

export async function savePresetNamed(name: string) {
  const preset = createPreset({ name })
  await saveRecord('preset', preset)
  return preset
}

export async function saveFileNamed(name: string, bytes = Buffer.from(name)) {
  await storeMedia([bytes])
  const file = await createFileRecord(bytes, name)
  await saveRecord('modelFile', file)
  return file
}

export async function createBackup() {
  await createCloudBackup(async () => true)
  return (await fetchBackups())[0]
}

export function listNames(kind) {
  return listRecords(kind)
    .map(({ name }) => name)
    .sort()
}

export function readAllRecords() {
  return RECORD_KINDS.map((kind) => new Set(listRecords(kind)))
}

function resetMemoryStores() {
  loadProUnlock()
  for (const store of MEMORY_STORES) store.setState(store.getInitialState(), true)
}
