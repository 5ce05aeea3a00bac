import { create } from 'zustand'
import { OfflineError } from '@/services/cloud/cloud-errors'
import { getServices } from '@/services/services'
import { useProStore } from '../pro'
import { subscribeToLocalChanges } from '../records'
import { getSetting, subscribeToSetting, subscribeToSettings } from '../settings'
import { ACCOUNT, refreshAccount } from './account'
import { createDailyBackup, useBackupsStore } from './backups'
import { DATA_OWNER, findDataOwner } from './data-owner'
import { resolveOwnership, useOwnershipStore } from './ownership'
import { enqueueCloudTask, useSessionStore } from './session'
import { IS_SYNC_ENABLED, syncRecords, useSyncStore } from './sync'

const EDIT_DEBOUNCE_MS = 1500
const POLL_INTERVAL_MS = 60_000
/** Also the delay before a failed automatic backup, which may be large, is tried again. */
const BACKUP_CHECK_INTERVAL_MS = 30 * 60_000

let queuedUpdate: Promise<void> | undefined
let isBackupCheckDue = false

/** Why the last background update stopped before it reached sync. */
export const useCloudUpdateStore = create<{ error?: unknown }>(() => ({}))

/** Keeps the account, sync and the daily backup current. Returns a function that stops it. */
export function startCloudScheduler(): () => void {
  const { network } = getServices()
  let editTimer: ReturnType<typeof setTimeout> | undefined
  const pollTimer = setInterval(pollCloud, POLL_INTERVAL_MS)
  const backupTimer = setInterval(checkDailyBackup, BACKUP_CHECK_INTERVAL_MS)
  const unsubscribers = [
    subscribeToLocalChanges(() => {
      clearTimeout(editTimer)
      if (getSetting(ACCOUNT)?.isPro) editTimer = setTimeout(updateCloud, EDIT_DEBOUNCE_MS)
    }),
    network.subscribe((isOnline) => {
      useSessionStore.setState({ isOnline })
      if (isOnline) void updateCloud()
    }),
    useProStore.subscribe(({ proof, isPurchased }, previous) => {
      if (proof !== previous.proof || isPurchased !== previous.isPurchased) void updateCloud()
    }),
    useSessionStore.subscribe(
      ({ isExpired }, previous) => previous.isExpired && !isExpired && updateCloud()
    ),
    subscribeToSetting(IS_SYNC_ENABLED, updateCloud),
    subscribeToId(() => getSetting(ACCOUNT)?.id, switchAccount),
    subscribeToId(() => getSetting(DATA_OWNER)?.replicaId, updateCloud),
  ]
  void network.isOnline().then((isOnline) => useSessionStore.setState({ isOnline }))
  void checkDailyBackup()
  return () => {
    clearTimeout(editTimer)
    clearInterval(pollTimer)
    clearInterval(backupTimer)
    for (const unsubscribe of unsubscribers) unsubscribe()
  }
}

/** Never rejects. Calls that arrive while an update waits in the queue share that update. */
export function updateCloud(): Promise<void> {
  queuedUpdate ??= enqueueCloudTask(async () => {
    queuedUpdate = undefined
    if (!getSetting(ACCOUNT) || useSessionStore.getState().isExpired) return
    try {
      await runUpdate()
      useCloudUpdateStore.setState({ error: undefined })
    } catch (error) {
      useCloudUpdateStore.setState({ error })
    }
  })
  return queuedUpdate
}

export function checkDailyBackup(): Promise<void> {
  isBackupCheckDue = true
  return updateCloud()
}

/** A refused automatic restore is not polled, since each attempt downloads the whole backup. */
function pollCloud(): void {
  const { error } = useCloudUpdateStore.getState()
  const isRestoreRefused = error && !(error instanceof OfflineError) && !getSetting(DATA_OWNER)
  if (!isRestoreRefused) void updateCloud()
}

async function runUpdate(): Promise<void> {
  const account = await refreshAccount()
  if (!findDataOwner(account)) await resolveOwnership(account)
  const owner = findDataOwner(account)
  if (!owner) return
  if (account.isPro && getSetting(IS_SYNC_ENABLED)) await syncRecords(owner)
  if (!isBackupCheckDue) return
  isBackupCheckDue = false
  await createDailyBackup(owner)
}

function switchAccount(): void {
  // A player who has just signed in is about to back up or restore by hand.
  isBackupCheckDue = false
  useBackupsStore.setState({}, true)
  useOwnershipStore.setState({}, true)
  useCloudUpdateStore.setState({}, true)
  useSyncStore.setState({ isSyncing: false }, true)
  void updateCloud()
}

/** Calls `listener` when the id that `readId` takes from the settings changes. */
function subscribeToId(readId: () => string | undefined, listener: () => void): () => void {
  let lastId = readId()
  return subscribeToSettings(() => {
    if (readId() === lastId) return
    lastId = readId()
    listener()
  })
}
