import { z } from 'zod'
import { itemCountsSchema } from '../backup/manifest'
import { idSchema } from '../model/fields'

export const BACKUP_UPLOAD_FIELD = 'archive'

export const backupUploadSchema = z.object({
  /** The backup to delete once the new one is verified. */
  replaces: idSchema.optional(),
  /** Marks the backup as the automatic one of this install. */
  automaticInstallId: idSchema.optional(),
})

export const cloudBackupSchema = z.object({
  id: idSchema,
  createdAt: z.iso.datetime(),
  sizeBytes: z.int(),
  itemCounts: itemCountsSchema,
  automaticInstallId: idSchema.nullable(),
})

export type BackupUpload = z.infer<typeof backupUploadSchema>
export type CloudBackup = z.infer<typeof cloudBackupSchema>
