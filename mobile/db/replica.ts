import type { RecordKind } from '@tonekiln/rig/model/records'
import type { SqlDatabase } from '@/services/storage/storage-services'
import {
  addToOutbox,
  formatRecordKey,
  removeFromOutbox,
  selectPendingKeys,
  type RecordKey,
} from './outbox'
import { ROWS_PER_STATEMENT, type RecordRow } from './records'

/** A row of the records table with its sync state. */
export interface ReplicaRow extends RecordRow {
  /** 0 if the row was not edited on this install. Any version on the server then wins. */
  editedAt: number
  pendingVersion: number
}

export interface PendingRow extends ReplicaRow {
  /** The media file that the record owns. */
  contentHash: string | null
}

const PENDING_ROWS_PER_QUERY = 1000
const ROW_COLUMNS = `kind, id, updated_at AS updatedAt, edited_at AS editedAt, body,
  coalesce(pending_version, 0) AS pendingVersion`

export function selectReplicaRows(database: SqlDatabase): Promise<ReplicaRow[]> {
  return database.query(`SELECT ${ROW_COLUMNS} FROM records LEFT JOIN outbox USING (kind, id)`)
}

/**
 * The next rows after `previousKey`, in key order. Leaves out damaged rows, so that they cannot
 * replace intact copies on other devices.
 */
export function selectPendingRows(database: SqlDatabase, previousKey?: RecordKey) {
  return database.query<PendingRow>(
    `SELECT ${ROW_COLUMNS}, body ->> 'contentHash' AS contentHash
     FROM outbox JOIN records USING (kind, id)
     WHERE (kind, id) > (?, ?) AND (body IS NULL OR (body GLOB '{*' AND json_valid(body)))
     ORDER BY kind, id LIMIT ${PENDING_ROWS_PER_QUERY}`,
    [previousKey?.kind ?? '', previousKey?.id ?? '']
  )
}

/** A row that was written again after `rows` was read stays pending. */
export function markRowsSynced(database: SqlDatabase, rows: ReplicaRow[]): Promise<void> {
  return database.run(
    `DELETE FROM outbox
     WHERE (kind, id, pending_version) IN
       (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))`,
    [JSON.stringify(rows.map(({ kind, id, pendingVersion }) => [kind, id, pendingVersion]))]
  )
}

/** Rows that came from another account's sync or backup now count as this install's own edits. */
export async function markAllRowsPending(database: SqlDatabase): Promise<void> {
  await database.run('UPDATE records SET edited_at = updated_at WHERE edited_at = 0')
  await database.run(
    'INSERT OR IGNORE INTO outbox (kind, id) SELECT kind, id FROM records WHERE updated_at > 0'
  )
}

export function deleteTombstones(database: SqlDatabase): Promise<void> {
  return database.run('DELETE FROM records WHERE body IS NULL')
}

export async function hasPendingEdit(database: SqlDatabase, kind: RecordKind, id: string) {
  return (await selectPendingKeys(database, [{ kind, id }])).some(({ editedAt }) => editedAt > 0)
}

/** Lets the server's version of a record replace the local one. */
export function discardPendingEdit(database: SqlDatabase, kind: RecordKind, id: string) {
  return removeFromOutbox(database, [{ kind, id }])
}

/** Writes the server's `rows` except over unsent local edits, and returns those that were written. */
export async function mergeRows(database: SqlDatabase, rows: ReplicaRow[]): Promise<ReplicaRow[]> {
  const pendingKeys = await selectPendingKeys(database, rows)
  const editedKeys = new Set(
    pendingKeys.filter(({ editedAt }) => editedAt > 0).map(formatRecordKey)
  )
  const writtenRows = rows.filter((row) => !editedKeys.has(formatRecordKey(row)))
  await writeRows(database, writtenRows)
  if (pendingKeys.length > editedKeys.size) await removeFromOutbox(database, writtenRows)
  return writtenRows
}

export async function replaceAllRows(database: SqlDatabase, rows: ReplicaRow[]): Promise<void> {
  const pendingRows = rows.filter(({ pendingVersion }) => pendingVersion > 0)
  await database.run('DELETE FROM records')
  await writeRows(database, rows)
  await addToOutbox(database, pendingRows)
}

/** Changes with every write, and is 0 while the install holds only untouched defaults. */
export async function readDataFingerprint(database: SqlDatabase): Promise<number> {
  const [{ fingerprint }] = await database.query<{ fingerprint: number }>(
    `SELECT total(updated_at) AS fingerprint
     FROM (SELECT updated_at FROM records UNION ALL SELECT updated_at FROM drafts)`
  )
  return fingerprint
}

async function writeRows(database: SqlDatabase, rows: ReplicaRow[]): Promise<void> {
  for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
    await upsertRows(database, rows.slice(index, index + ROWS_PER_STATEMENT))
  }
}

function upsertRows(database: SqlDatabase, rows: ReplicaRow[]): Promise<void> {
  return database.run(
    `INSERT INTO records (kind, id, updated_at, edited_at, body)
     VALUES ${rows.map(() => '(?, ?, ?, ?, ?)').join()}
     ON CONFLICT (kind, id) DO UPDATE SET
       updated_at = excluded.updated_at,
       edited_at = excluded.edited_at,
       body = excluded.body`,
    rows.flatMap(({ kind, id, updatedAt, editedAt, body }) => [kind, id, updatedAt, editedAt, body])
  )
}
