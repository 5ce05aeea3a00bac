import type { RecordKind } from '@tonekiln/rig/model/records'
import type { SqlDatabase } from '@/services/storage/storage-services'
import type { RecordRow } from './records'

/** A row of the records table with its sync state. */
export interface ReplicaRow extends RecordRow {
  /** 0 if the row was not edited on this install. Any version on the server then wins. */
  editedAt: number
  pendingVersion: number
}

const ROWS_PER_STATEMENT = 500
const SELECT_ROWS = `SELECT kind, id, updated_at AS updatedAt, edited_at AS editedAt, body,
  pending_version AS pendingVersion FROM records`

export function selectReplicaRows(database: SqlDatabase): Promise<ReplicaRow[]> {
  return database.query(SELECT_ROWS)
}

/** Leaves out damaged rows, so that they cannot replace intact copies on other devices. */
export function selectPendingRows(database: SqlDatabase): Promise<ReplicaRow[]> {
  return database.query(
    `${SELECT_ROWS} WHERE pending_version > 0 AND (body IS NULL OR json_valid(body))`
  )
}

/** A row that was written again after `rows` was read stays pending. */
export function markRowsSynced(database: SqlDatabase, rows: ReplicaRow[]): Promise<void> {
  return database.run(
    `UPDATE records SET pending_version = 0
     WHERE (kind, id, pending_version) IN
       (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))`,
    [JSON.stringify(rows.map(({ kind, id, pendingVersion }) => [kind, id, pendingVersion]))]
  )
}

export function markAllRowsPending(database: SqlDatabase): Promise<void> {
  return database.run(
    'UPDATE records SET pending_version = 1 WHERE pending_version = 0 AND updated_at > 0'
  )
}

export function deleteTombstones(database: SqlDatabase): Promise<void> {
  return database.run('DELETE FROM records WHERE body IS NULL')
}

export async function hasPendingEdit(database: SqlDatabase, kind: RecordKind, id: string) {
  const rows = await database.query(
    'SELECT 1 FROM records WHERE kind = ? AND id = ? AND pending_version > 0 AND edited_at > 0',
    [kind, id]
  )
  return rows.length > 0
}

/** Lets the server's version of a record replace the local one. */
export function discardPendingEdit(database: SqlDatabase, kind: RecordKind, id: string) {
  return database.run('UPDATE records SET pending_version = 0 WHERE kind = ? AND id = ?', [
    kind,
    id,
  ])
}

/** Writes `rows` except over unsent local edits, and returns those that were written. */
export async function mergeRows(database: SqlDatabase, rows: ReplicaRow[]): Promise<ReplicaRow[]> {
  const writtenKeys = new Set<string>()
  for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
    const written = await upsertRows(database, rows.slice(index, index + ROWS_PER_STATEMENT))
    for (const { key } of written) writtenKeys.add(key)
  }
  return rows.filter(({ kind, id }) => writtenKeys.has(`${kind}/${id}`))
}

export async function replaceAllRows(database: SqlDatabase, rows: ReplicaRow[]): Promise<void> {
  await database.run('DELETE FROM records')
  await mergeRows(database, rows)
}

/** Changes with every write, and is 0 while the install holds only untouched defaults. */
export async function readDataFingerprint(database: SqlDatabase): Promise<number> {
  const [{ fingerprint }] = await database.query<{ fingerprint: number }>(
    'SELECT total(updated_at) AS fingerprint FROM records'
  )
  return fingerprint
}

function upsertRows(database: SqlDatabase, rows: ReplicaRow[]) {
  return database.query<{ key: string }>(
    `INSERT INTO records (kind, id, updated_at, edited_at, body, pending_version)
     VALUES ${rows.map(() => '(?, ?, ?, ?, ?, ?)').join()}
     ON CONFLICT (kind, id) DO UPDATE SET
       updated_at = excluded.updated_at,
       edited_at = excluded.edited_at,
       body = excluded.body,
       pending_version = excluded.pending_version
     WHERE pending_version = 0 OR edited_at = 0
     RETURNING kind || '/' || id AS key`,
    rows.flatMap((row) => [
      row.kind,
      row.id,
      row.updatedAt,
      row.editedAt,
      row.body,
      row.pendingVersion,
    ])
  )
}
