import type { CloudBackup } from '@tonekiln/rig/api/backups'
import type { Database } from './database'

type BackupRow = Omit<CloudBackup, 'itemCounts'> & { itemCounts: string }

/** Newest first. */
export function listBackups(database: Database, userId: string): CloudBackup[] {
  const rows = database.listRows<BackupRow>(
    `SELECT id, created_at AS createdAt, size_bytes AS sizeBytes, item_counts AS itemCounts,
       automatic_install_id AS automaticInstallId
     FROM backups WHERE user_id = ? ORDER BY created_at DESC, rowid DESC`,
    userId
  )
  return rows.map((row) => ({ ...row, itemCounts: JSON.parse(row.itemCounts) }))
}

export function insertBackup(database: Database, userId: string, backup: CloudBackup): void {
  database.runStatement(
    `INSERT INTO backups (id, user_id, created_at, size_bytes, item_counts, automatic_install_id)
     VALUES (@id, @userId, @createdAt, @sizeBytes, @itemCounts, @automaticInstallId)`,
    { ...backup, userId, itemCounts: JSON.stringify(backup.itemCounts) }
  )
}

export function deleteBackup(database: Database, userId: string, backupId: string): void {
  database.runStatement('DELETE FROM backups WHERE user_id = ? AND id = ?', userId, backupId)
}
