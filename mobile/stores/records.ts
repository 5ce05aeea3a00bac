import { parseExternalData } from '@tonekiln/rig/model/fields'
import {
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type RecordKind,
  type RecordOf,
} from '@tonekiln/rig/model/records'
import { create } from 'zustand'
import { commitAtomically, runDatabaseTask } from '@/db/client'
import { selectRecordRows, writeRecords, type RecordRow, type RecordWrite } from '@/db/records'
import type { SqlDatabase } from '@/services/storage/storage-services'
import { cacheValidatedRecord, RecordMap } from './record-map'

type RecordMaps = { [Kind in RecordKind]: RecordMap<Kind> }
type AnyRecord = RecordOf<RecordKind>

export interface RecordBatch {
  put<Kind extends RecordKind>(kind: Kind, record: RecordOf<Kind>): void
  remove(kind: RecordKind, id: string): void
}

/** Half a frame. */
const VALIDATION_SLICE_MS = 8

const localChangeListeners = new Set<() => void>()

/** A copy of the committed records. A kind's map is replaced only when one of its records changes. */
export const useRecordsStore = create<RecordMaps>(() => createRecordMaps(() => new RecordMap()))

export function useRecords<Kind extends RecordKind>(kind: Kind): RecordMap<Kind> {
  return useRecordsStore((state) => state[kind])
}

export function useRecord<Kind extends RecordKind>(kind: Kind, id: string) {
  return useRecordsStore((state) => state[kind].get(id))
}

export function getRecords<Kind extends RecordKind>(kind: Kind): RecordMap<Kind> {
  return useRecordsStore.getState()[kind]
}

export function getRecord<Kind extends RecordKind>(kind: Kind, id: string) {
  return getRecords(kind).get(id)
}

export function listRecords<Kind extends RecordKind>(kind: Kind): RecordOf<Kind>[] {
  return [...getRecords(kind).values()]
}

export function subscribeToRecords<Kind extends RecordKind>(
  kind: Kind,
  listener: (records: RecordMap<Kind>, previousRecords: RecordMap<Kind>) => void
): () => void {
  return useRecordsStore.subscribe((state, previousState) => {
    if (state[kind] !== previousState[kind]) listener(state[kind], previousState[kind])
  })
}

/** Reports writes made through `updateRecords`, and not those that sync brings in. */
export function subscribeToLocalChanges(listener: () => void): () => void {
  localChangeListeners.add(listener)
  return () => localChangeListeners.delete(listener)
}

/**
 * Commits a batch in one transaction. `fillBatch` runs after all earlier writes, so the records
 * that it reads are current.
 */
export function updateRecords<Result>(fillBatch: (batch: RecordBatch) => Result): Promise<Result> {
  return runDatabaseTask(async (database) => {
    const writes: RecordWrite[] = []
    const result = fillBatch({
      put: (kind, record) =>
        writes.push({ kind, id: record.id, record: validateRecord(kind, record) }),
      remove: (kind, id) => writes.push({ kind, id, record: null }),
    })
    await commitWrites(database, writes)
    return result
  })
}

/** As `updateRecords` without the validation, for records that were stored before. */
export function restoreRecords(writes: RecordWrite[]): Promise<void> {
  return runDatabaseTask((database) => commitWrites(database, writes))
}

export function saveRecord<Kind extends RecordKind>(kind: Kind, record: RecordOf<Kind>) {
  return updateRecords((batch) => {
    batch.put(kind, record)
  })
}

export function deleteRecord(kind: RecordKind, id: string): Promise<void> {
  return updateRecords((batch) => {
    batch.remove(kind, id)
  })
}

/** Reads every row: at start, and after sync or restore has changed the table. */
export function reloadRecords(): Promise<void> {
  return runDatabaseTask(async (database) => {
    const rows = await selectRecordRows(database)
    useRecordsStore.setState(
      createRecordMaps((kind) => getRecords(kind).replaceRows(filterRows(rows, kind)))
    )
  })
}

/** Brings committed rows into memory. Call it in the database task that wrote them. */
export function publishRows(rows: RecordRow[]): void {
  useRecordsStore.setState(
    createRecordMaps((kind) => getRecords(kind).applyRows(filterRows(rows, kind)))
  )
}

/**
 * Validates every record in short slices, so that a full listing after it does not block the UI.
 * Uses no timer if one slice suffices.
 */
export async function validateRecordsInBackground(): Promise<void> {
  while (!validateSlice()) {
    await new Promise((resolve) => setTimeout(resolve, 0))
    // Waits for queued database work: a slice would delay each of its many round trips.
    await runDatabaseTask(async () => undefined)
  }
}

async function commitWrites(database: SqlDatabase, writes: RecordWrite[]): Promise<void> {
  if (writes.length === 0) return
  const rows = await commitAtomically(database, () => writeRecords(database, writes))
  for (const [index, { record, isParsed }] of writes.entries()) {
    if (record && isParsed) cacheValidatedRecord(rows[index], record)
  }
  publishRows(rows)
  for (const listener of localChangeListeners) listener()
}

/** Returns whether every record is now validated. */
function validateSlice(): boolean {
  const deadlineMs = performance.now() + VALIDATION_SLICE_MS
  return RECORD_KINDS.every((kind) => getRecords(kind).validateUntil(deadlineMs))
}

function validateRecord(kind: RecordKind, record: AnyRecord): AnyRecord {
  return parseExternalData<AnyRecord>(RECORD_SCHEMAS[kind], record, 'This change')
}

function createRecordMaps(createMap: (kind: RecordKind) => RecordMap<RecordKind>): RecordMaps {
  return Object.fromEntries(RECORD_KINDS.map((kind) => [kind, createMap(kind)])) as RecordMaps
}

function filterRows(rows: RecordRow[], kind: RecordKind): RecordRow[] {
  return rows.filter((row) => row.kind === kind)
}
