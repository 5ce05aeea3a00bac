import { createDefaultBank, createDefaultPreset } from '@tonekiln/rig/model/defaults'
import {
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type RecordKind,
  type RecordOf,
} from '@tonekiln/rig/model/records'
import type { SqlDatabase } from '@/services/storage/storage-services'
import { parseStoredJson } from './stored-json'

export interface RecordWrite {
  kind: RecordKind
  id: string
  /** null deletes the record and leaves a tombstone. */
  record: RecordOf<RecordKind> | null
}

export interface RecordRow {
  kind: RecordKind
  id: string
  updatedAt: number
  body: string | null
}

/** At five parameters a row, far below SQLite's limit of 32,766. */
const ROWS_PER_STATEMENT = 500
const ROW_COLUMNS = 'kind, id, updated_at AS updatedAt, body'

export function selectRecordRows(database: SqlDatabase): Promise<RecordRow[]> {
  return database.query(`SELECT ${ROW_COLUMNS} FROM records WHERE body IS NOT NULL`)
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

function upsertRows(database: SqlDatabase, writes: RecordWrite[]): Promise<RecordRow[]> {
  const now = Date.now()
  return database.query(
    `INSERT INTO records (kind, id, updated_at, edited_at, body, pending_version)
     VALUES ${writes.map(() => '(?, ?, ?, ?, ?, 1)').join()}
     ON CONFLICT (kind, id) DO UPDATE SET
       updated_at = max(excluded.updated_at, updated_at + 1),
       edited_at = excluded.edited_at,
       body = excluded.body,
       pending_version = pending_version + 1
     RETURNING ${ROW_COLUMNS}`,
    writes.flatMap(({ kind, id, record }) => [kind, id, now, now, record && JSON.stringify(record)])
  )
}
