import type { RecordKind } from '@tonekiln/rig/model/records'
import type { SqlDatabase } from '@/services/storage/storage-services'

export interface RecordKey {
  kind: RecordKind
  id: string
}

/** Takes the result of `serializeKeys` as its one parameter, however many keys there are. */
const SELECT_KEYS = 'SELECT value ->> 0, value ->> 1 FROM json_each(?)'

export function addToOutbox(database: SqlDatabase, keys: RecordKey[]): Promise<void> {
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  return database.run(
    `INSERT INTO outbox (kind, id) ${SELECT_KEYS} WHERE true
     ON CONFLICT DO UPDATE SET pending_version = pending_version + 1`,
    [serializeKeys(keys)]
  )
}

export function removeFromOutbox(database: SqlDatabase, keys: RecordKey[]): Promise<void> {
  return database.run(`DELETE FROM outbox WHERE (kind, id) IN (${SELECT_KEYS})`, [
    serializeKeys(keys),
  ])
}

/** Those of `keys` that are in the outbox. `EXISTS` spares an empty outbox the parsing of `keys`. */
export function selectPendingKeys(database: SqlDatabase, keys: RecordKey[]) {
  return database.query<RecordKey & { editedAt: number }>(
    `SELECT kind, id, edited_at AS editedAt FROM outbox JOIN records USING (kind, id)
     WHERE EXISTS (SELECT 1 FROM outbox) AND (kind, id) IN (${SELECT_KEYS})`,
    [serializeKeys(keys)]
  )
}

export function formatRecordKey({ kind, id }: RecordKey): string {
  return `${kind}/${id}`
}

function serializeKeys(keys: RecordKey[]): string {
  return JSON.stringify(keys.map(({ kind, id }) => [kind, id]))
}
