import type { Account } from '@tonekiln/rig/api/accounts'
import type { CloudBackup } from '@tonekiln/rig/api/backups'
import { RECORD_KINDS } from '@tonekiln/rig/model/records'
import { create } from 'zustand'
import { runDatabaseTask, runTransaction } from '@/db/client'
import { replaceAllDrafts } from '@/db/drafts'
import { writeInstallSetting } from '@/db/install-settings'
import { insertDefaultRecords } from '@/db/records'
import {
  deleteTombstones,
  markAllRowsPending,
  readDataFingerprint,
  replaceAllRows,
  selectReplicaRows,
  type ReplicaRow,
} from '@/db/replica'
import { getDrafts } from '../drafts'
import { hasUnsavedEdits, replaceDrafts } from '../editor'
import { reloadRecords } from '../records'
import { getSetting, saveSetting } from '../settings'
import { showToast } from '../toasts'
import { refreshAccount } from './account'
import { runActivity } from './activity'
import { readCloudBackup, unpackBackup } from './backup-archives'
import { fetchBackups } from './backups'
import { createDataOwner, DATA_OWNER, updateDataOwner, type DataOwner } from './data-owner'
import { commitWithSnapshot, discardSnapshot, type Replica } from './restore-snapshot'
import { enqueueCloudTask } from './session'
import { fetchChanges } from './sync-pull'

/** Names the account for which the player has to choose between the local and the cloud's data. */
export const useOwnershipStore = create<{ undecidedAccountId?: string }>(() => ({}))

/** Gives the local data to `account` where nothing can be lost or mixed; otherwise asks. */
export async function resolveOwnership(account: Account): Promise<void> {
  if (useOwnershipStore.getState().undecidedAccountId === account.id) return
  const newestBackup = (await fetchBackups()).at(0)
  if (await isInstallUntouched()) {
    await (newestBackup ? restoreAutomatically(account, newestBackup) : assignLocalData(account))
  } else if (getSetting(DATA_OWNER) || newestBackup || (await hasSyncedData(account))) {
    useOwnershipStore.setState({ undecidedAccountId: account.id })
  } else {
    await assignLocalData(account)
  }
}

export function keepLocalData(): Promise<void> {
  return enqueueCloudTask(async () => assignLocalData(await refreshAccount()))
}

/** Replaces every record with the account's newest backup, or with the defaults if it has none. */
export function replaceLocalData(): Promise<void> {
  return runActivity(() =>
    enqueueCloudTask(async () => {
      const account = await refreshAccount()
      const newestBackup = (await fetchBackups()).at(0)
      const cloudRows = newestBackup ? await downloadRows(newestBackup) : []
      await commitWithSnapshot(await readReplica(), () => adoptRows(account, cloudRows))
    })
  )
}

/** Resolves to whether there was work since the replacement, which then is the new snapshot. */
export async function undoReplacement(replica: Replica): Promise<boolean> {
  const current = await readReplica()
  const hasNewerWork =
    current.drafts.length > 0 || current.rows.some(({ editedAt }) => editedAt > 0)
  if (hasNewerWork) await commitWithSnapshot(current, () => replaceReplica(replica))
  else await replaceReplica(replica).then(discardSnapshot)
  return hasNewerWork
}

async function readReplica(): Promise<Replica & { type: 'replica' }> {
  const rows = await runDatabaseTask(selectReplicaRows)
  return { type: 'replica', rows, drafts: [...getDrafts().values()], owner: getSetting(DATA_OWNER) }
}

/** All changes in one transaction, so that no crash leaves data under another account. */
async function replaceReplica({ rows, drafts, owner }: Replica): Promise<void> {
  await runTransaction(async (database) => {
    await replaceAllRows(database, rows)
    await insertDefaultRecords(database)
    await replaceAllDrafts(database, drafts)
    await writeInstallSetting(database, DATA_OWNER.key, owner)
  })
  await reloadRecords()
  await replaceDrafts(drafts)
  await publishOwner(owner)
}

async function restoreAutomatically(account: Account, backup: CloudBackup): Promise<void> {
  const rows = await runActivity(() => downloadRows(backup))
  // The player may have started working during the download.
  if (await isInstallUntouched()) {
    await adoptRows(account, rows)
    showToast('Restored your newest backup', { tone: 'success' })
  } else {
    useOwnershipStore.setState({ undecidedAccountId: account.id })
  }
}

/** Unlike a chosen restore, these rows are no edits: they must not undo what other devices synced. */
async function downloadRows(backup: CloudBackup): Promise<ReplicaRow[]> {
  const unpacked = await readCloudBackup(backup, (reader) => unpackBackup(reader, RECORD_KINDS))
  return unpacked.map(({ kind, id, record }) => ({
    kind,
    id,
    body: JSON.stringify(record),
    updatedAt: record.updatedAt,
    editedAt: 0,
    pendingVersion: record.updatedAt > 0 ? 1 : 0,
  }))
}

async function adoptRows(account: Account, rows: ReplicaRow[]): Promise<void> {
  await replaceReplica({ rows, drafts: [], owner: createDataOwner(account) })
  await updateDataOwner({ lastBackupFingerprint: await runDatabaseTask(readDataFingerprint) })
}

async function assignLocalData(account: Account): Promise<void> {
  await runTransaction(async (database) => {
    // What was deleted before joining the account must not delete the account's records.
    await deleteTombstones(database)
    await markAllRowsPending(database)
  })
  await publishOwner(createDataOwner(account))
}

async function publishOwner(owner: DataOwner | null): Promise<void> {
  useOwnershipStore.setState({ undecidedAccountId: undefined })
  await saveSetting(DATA_OWNER, owner)
}

async function isInstallUntouched(): Promise<boolean> {
  return (await runDatabaseTask(readDataFingerprint)) === 0 && !hasUnsavedEdits()
}

async function hasSyncedData({ isPro }: Account): Promise<boolean> {
  return isPro && (await fetchChanges({ cursor: 0 })).changes.length > 0
}
