import { createDefaultBank, createDefaultPreset } from '@tonekiln/rig/model/defaults'
import {
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type RecordKind,
  type RecordOf,
} from '@tonekiln/rig/model/records'
import type { SqlDatabase } from '@/services/storage/storage-services'
import { addToOutbox, formatRecordKey, type RecordKey } from './outbox'
import { parseStoredJson } from './stored-json'

export interface RecordWrite extends RecordKey {
  /** null deletes the record and leaves a tombstone. */
  record: RecordOf<RecordKind> | null
  /** Whether `record` was parsed from JSON by its schema, so that its row would parse to it again. */
  isParsed?: boolean
}

export interface RecordRow extends RecordKey {
  updatedAt: number
  body: string | null
}

/** At five parameters a row, far below SQLite's limit of 32,766. */
export const ROWS_PER_STATEMENT = 2000
const STAMP_COLUMNS = 'kind, id, updated_at AS updatedAt'

export function selectRecordRows(database: SqlDatabase): Promise<RecordRow[]> {
  return database.query(`SELECT ${STAMP_COLUMNS}, body FROM records WHERE body IS NOT NULL`)
}

/** Returns undefined for a tombstone, a damaged row, and a row that a newer version wrote. */
export function parseRecordRow({ kind, updatedAt, body }: RecordRow) {
  if (body === null || !RECORD_KINDS.includes(kind)) return undefined
  const { data } = RECORD_SCHEMAS[kind].safeParse(parseStoredJson(body))
  return data && { ...data, updatedAt }
}

/** Stamps each record later than its previous version, and marks it for sync. */
export async function writeRecords(database: SqlDatabase, writes: RecordWrite[]) {
  const rows: RecordRow[] = []
  for (let index = 0; index < writes.length; index += ROWS_PER_STATEMENT) {
    rows.push(...(await upsertRows(database, writes.slice(index, index + ROWS_PER_STATEMENT))))
  }
  await addToOutbox(database, writes)
  return rows
}

/** Gives a fresh install its bank and preset, stamped zero so that any synced version wins. */
export async function insertDefaultRecords(database: SqlDatabase): Promise<void> {
  const bank = createDefaultBank()
  const preset = createDefaultPreset()
  await database.run(
    `INSERT INTO records (kind, id, updated_at, body)
     SELECT * FROM (VALUES ('bank', ?, 0, ?), ('preset', ?, 0, ?))
     WHERE NOT EXISTS (SELECT 1 FROM records)`,
    [bank.id, JSON.stringify(bank), preset.id, JSON.stringify(preset)]
  )
}

async function upsertRows(database: SqlDatabase, writes: RecordWrite[]): Promise<RecordRow[]> {
  const now = Date.now()
  const rows = writes.map(({ kind, id, record }) => ({
    kind,
    id,
    body: record && JSON.stringify(record),
  }))
  const stamps = await database.query<Omit<RecordRow, 'body'>>(
    `INSERT INTO records (kind, id, updated_at, edited_at, body)
     VALUES ${rows.map(() => '(?, ?, ?, ?, ?)').join()}
     ON CONFLICT (kind, id) DO UPDATE SET
       updated_at = max(excluded.updated_at, updated_at + 1),
       edited_at = excluded.edited_at,
       body = excluded.body
     RETURNING ${STAMP_COLUMNS}`,
    rows.flatMap(({ kind, id, body }) => [kind, id, now, now, body])
  )
  // RETURNING has no defined order, and a batch may write one record twice.
  stamps.sort((left, right) => left.updatedAt - right.updatedAt)
  const latestStamps = Object.fromEntries(
    stamps.map((row) => [formatRecordKey(row), row.updatedAt])
  )
  return rows.map((row) => ({ ...row, updatedAt: latestStamps[formatRecordKey(row)] }))
}
