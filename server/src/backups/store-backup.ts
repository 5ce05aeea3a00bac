import type { BackupUpload, CloudBackup } from '@tonekiln/rig/api/backups'
import { BackupReader } from '@tonekiln/rig/backup/backup-reader'
import { findSlotViolation } from '@tonekiln/rig/backup/slots'
import { createId } from '@tonekiln/rig/model/fields'
import { rm } from 'node:fs/promises'
import { deleteBackup, insertBackup, listBackups } from '../db/backups'
import { ApiError } from '../http/errors'
import { computeSha256, readFileSource } from '../storage/file-content'
import type { Storage } from '../storage/storage'
import { commitUpload, type Upload } from '../storage/uploads'

/** Verifies the archive first; the slot check and the swap are then one transaction. */
export async function storeBackup(
  storage: Storage,
  userId: string,
  upload: Upload,
  options: BackupUpload
): Promise<CloudBackup> {
  const { database } = storage
  const { itemCounts } = await verifyArchive(upload.path)
  const backup: CloudBackup = {
    id: createId(),
    createdAt: new Date().toISOString(),
    sizeBytes: upload.sizeBytes,
    itemCounts,
    automaticInstallId: options.automaticInstallId ?? null,
  }
  database.runTransaction(() => {
    const violation = findSlotViolation(listBackups(database, userId), options)
    if (violation) throw new ApiError('backup_limit', violation)
    if (options.replaces) deleteBackup(database, userId, options.replaces)
    insertBackup(database, userId, backup)
    commitUpload(upload, storage.getBackupPath(userId, backup.id))
  })
  if (options.replaces) await rm(storage.getBackupPath(userId, options.replaces), { force: true })
  return backup
}

function verifyArchive(path: string) {
  return readFileSource(path, async (source) => {
    const reader = await BackupReader.open(source, computeSha256)
    await reader.verifyChecksums()
    return reader.manifest
  })
}
