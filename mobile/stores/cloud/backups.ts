import { cloudBackupSchema, type BackupUpload, type CloudBackup } from '@tonekiln/rig/api/backups'
import { BACKUP_MIME_TYPE, formatBackupFileName } from '@tonekiln/rig/backup/manifest'
import { planAutomaticBackup } from '@tonekiln/rig/backup/slots'
import { MAX_CLOUD_BACKUPS } from '@tonekiln/rig/limits'
import { create } from 'zustand'
import { runDatabaseTask } from '@/db/client'
import { readDataFingerprint } from '@/db/replica'
import { getServices } from '@/services/services'
import { getSetting } from '../settings'
import { ACCOUNT } from './account'
import { runActivity } from './activity'
import { packLocalData, uploadLocalData } from './backup-archives'
import { findDataOwner, updateDataOwner, type DataOwner } from './data-owner'
import { enqueueCloudTask, getApiClient } from './session'

interface BackupsState {
  /** Newest first. Undefined until the first reply. */
  backups?: CloudBackup[]
  listError?: unknown
  automaticBackupError?: unknown
}

const AUTOMATIC_BACKUP_INTERVAL_MS = 24 * 60 * 60 * 1000

export const useBackupsStore = create<BackupsState>(() => ({}))

export async function fetchBackups(): Promise<CloudBackup[]> {
  const backups = await getApiClient().fetchJson(cloudBackupSchema.array(), { url: '/backups' })
  useBackupsStore.setState({ backups, listError: undefined })
  return backups
}

/** Reports a failure through `listError`. */
export async function refreshBackups(): Promise<void> {
  useBackupsStore.setState({ listError: undefined })
  await fetchBackups().catch((listError) => useBackupsStore.setState({ listError }))
}

/** Resolves to false if every slot is taken and `confirmReplacement` declines. */
export async function createCloudBackup(
  confirmReplacement: (oldestBackup: CloudBackup) => Promise<boolean>
): Promise<boolean> {
  const backups = await runActivity(fetchBackups)
  const replacedBackup = backups.at(MAX_CLOUD_BACKUPS - 1)
  if (replacedBackup && !(await confirmReplacement(replacedBackup))) return false
  await runActivity(() => enqueueCloudTask(() => uploadBackup({ replaces: replacedBackup?.id })))
  return true
}

export async function deleteCloudBackup(backupId: string): Promise<void> {
  await getApiClient().sendAuthorized({ method: 'delete', url: `/backups/${backupId}` })
  useBackupsStore.setState(({ backups }) => ({
    backups: backups?.filter(({ id }) => id !== backupId),
  }))
}

export function exportBackupFile(): Promise<void> {
  return runActivity(async () => {
    const { createdAt, chunks } = await packLocalData()
    const fileName = formatBackupFileName(createdAt)
    await getServices().fileExchange.exportFile(fileName, BACKUP_MIME_TYPE, chunks)
  })
}

/** Call inside a cloud task. Reports a failure through `automaticBackupError`. */
export async function createDailyBackup(owner: DataOwner): Promise<void> {
  // The absolute value keeps a clock that was once far ahead from suspending backups.
  if (Math.abs(Date.now() - owner.lastBackupAt) < AUTOMATIC_BACKUP_INTERVAL_MS) return
  if ((await runDatabaseTask(readDataFingerprint)) === owner.lastBackupFingerprint) return
  try {
    const upload = planAutomaticBackup(await fetchBackups(), owner.replicaId)
    if (upload) await runActivity(() => uploadBackup(upload))
  } catch (automaticBackupError) {
    useBackupsStore.setState({ automaticBackupError })
  }
}

async function uploadBackup(upload: BackupUpload): Promise<void> {
  const lastBackupFingerprint = await runDatabaseTask(readDataFingerprint)
  const backup = await uploadLocalData(upload)
  useBackupsStore.setState(({ backups = [] }) => ({
    backups: [backup, ...backups.filter(({ id }) => id !== upload.replaces && id !== backup.id)],
    automaticBackupError: undefined,
  }))
  const account = getSetting(ACCOUNT)
  if (account && findDataOwner(account)) {
    await updateDataOwner({ lastBackupAt: Date.now(), lastBackupFingerprint })
  }
}
