import type { BackupUpload, CloudBackup } from '../api/backups'
import { MAX_CLOUD_BACKUPS } from '../limits'

/** Why `upload` cannot be stored beside `backups`, in the player's words. */
export function findSlotViolation(
  backups: CloudBackup[],
  upload: BackupUpload
): string | undefined {
  const replaced = backups.find(({ id }) => id === upload.replaces)
  if (!replaced) {
    return backups.length < MAX_CLOUD_BACKUPS
      ? undefined
      : `Limit: ${MAX_CLOUD_BACKUPS} cloud backups`
  }
  if (upload.automaticInstallId && upload.automaticInstallId !== replaced.automaticInstallId) {
    return 'An automatic backup can only replace the last one from the same device'
  }
  return undefined
}

/** The install's own last automatic backup, else a free slot, else undefined. */
export function planAutomaticBackup(
  backups: CloudBackup[],
  installId: string
): BackupUpload | undefined {
  const ownBackup = backups.find(({ automaticInstallId }) => automaticInstallId === installId)
  const upload = { automaticInstallId: installId, replaces: ownBackup?.id }
  return findSlotViolation(backups, upload) ? undefined : upload
}
