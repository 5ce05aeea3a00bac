import type { Database } from './database'

/** A device uploads media before the record that refers to it; this is how long that may take. */
const UNREFERENCED_GRACE_MS = 24 * 60 * 60 * 1000

/** Returns the hashes that are not stored, and restarts the grace period of the others. */
export function offerMedia(database: Database, userId: string, contentHashes: string[]): string[] {
  const storedRows = database.listRows<{ contentHash: string }>(
    `UPDATE sync_media SET offered_at = ?
     WHERE user_id = ? AND content_hash IN (SELECT value FROM json_each(?))
     RETURNING content_hash AS contentHash`,
    Date.now(),
    userId,
    JSON.stringify(contentHashes)
  )
  const storedHashes = new Set(storedRows.map(({ contentHash }) => contentHash))
  return contentHashes.filter((contentHash) => !storedHashes.has(contentHash))
}

export function hasMedia(database: Database, userId: string, contentHash: string): boolean {
  const sql = 'SELECT 1 FROM sync_media WHERE user_id = ? AND content_hash = ?'
  return database.getRow(sql, userId, contentHash) !== undefined
}

export function insertMedia(
  database: Database,
  media: { userId: string; contentHash: string; sizeBytes: number }
): void {
  database.runStatement(
    `INSERT OR REPLACE INTO sync_media (user_id, content_hash, size_bytes, offered_at)
     VALUES (@userId, @contentHash, @sizeBytes, @now)`,
    { ...media, now: Date.now() }
  )
}

export function sumMediaBytes(database: Database, userId: string): number {
  const sql = 'SELECT total(size_bytes) AS byteCount FROM sync_media WHERE user_id = ?'
  return database.getRow<{ byteCount: number }>(sql, userId)?.byteCount ?? 0
}

/** Returns the hashes of the deleted rows. */
export function deleteUnreferencedMedia(database: Database, userId: string): string[] {
  const rows = database.listRows<{ contentHash: string }>(
    `DELETE FROM sync_media
     WHERE user_id = ? AND offered_at < ? AND NOT EXISTS (
       SELECT 1 FROM sync_records
       WHERE user_id = sync_media.user_id AND content_hash = sync_media.content_hash
     )
     RETURNING content_hash AS contentHash`,
    userId,
    Date.now() - UNREFERENCED_GRACE_MS
  )
  return rows.map(({ contentHash }) => contentHash)
}
