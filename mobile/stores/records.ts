import { parseExternalData } from '@tonekiln/rig/model/fields'
import {
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type RecordKind,
  type RecordOf,
} from '@tonekiln/rig/model/records'
import isEqual from 'fast-deep-equal'
import { create } from 'zustand'
import { commitAtomically, runDatabaseTask } from '@/db/client'
import {
  parseRecordRow,
  selectRecordRows,
  writeRecords,
  type RecordRow,
  type RecordWrite,
} from '@/db/records'

export type RecordMap<Kind extends RecordKind> = ReadonlyMap<string, RecordOf<Kind>>
type RecordMaps = { [Kind in RecordKind]: RecordMap<Kind> }
type AnyRecord = RecordOf<RecordKind>

interface RecordsState extends RecordMaps {
  /** The kind of each row that is damaged or from a newer version. Such rows stay stored. */
  unreadableKinds: string[]
}

export interface RecordBatch {
  put<Kind extends RecordKind>(kind: Kind, record: RecordOf<Kind>): void
  remove(kind: RecordKind, id: string): void
}

const localChangeListeners = new Set<() => void>()

/** A copy of the committed records. A kind's map is replaced only when one of its records changes. */
export const useRecordsStore = create<RecordsState>(() => ({
  ...(Object.fromEntries<unknown>(RECORD_KINDS.map((kind) => [kind, new Map()])) as RecordMaps),
  unreadableKinds: [],
}))

export function useRecords<Kind extends RecordKind>(kind: Kind): RecordMap<Kind> {
  return useRecordsStore((state: RecordMaps) => state[kind])
}

export function useRecord<Kind extends RecordKind>(kind: Kind, id: string) {
  return useRecordsStore((state: RecordMaps) => state[kind].get(id))
}

export function getRecords<Kind extends RecordKind>(kind: Kind): RecordMap<Kind> {
  const state: RecordMaps = useRecordsStore.getState()
  return state[kind]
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
  return useRecordsStore.subscribe((state: RecordMaps, previousState: RecordMaps) => {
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
    if (writes.length === 0) return result
    const rows = await commitAtomically(database, () => writeRecords(database, writes))
    // RETURNING has no defined order, and a batch may write one record twice.
    publishRows(rows.sort((left, right) => left.updatedAt - right.updatedAt))
    for (const listener of localChangeListeners) listener()
    return result
  })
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
    const changes = (await selectRecordRows(database)).map(parseChange)
    const storedKeys = new Set(changes.map(({ kind, id }) => `${kind}/${id}`))
    const removals = RECORD_KINDS.flatMap((kind) =>
      listRecords(kind)
        .filter(({ id }) => !storedKeys.has(`${kind}/${id}`))
        .map(({ id }) => ({ kind, id, record: null }))
    )
    publishChanges([...changes, ...removals])
    const unreadableKinds = changes.filter(({ record }) => !record).map(({ kind }) => kind)
    useRecordsStore.setState({ unreadableKinds })
  })
}

/** Brings committed rows into memory. Call it in the database task that wrote them. */
export function publishRows(rows: RecordRow[]): void {
  publishChanges(rows.map(parseChange))
}

function validateRecord(kind: RecordKind, record: AnyRecord): AnyRecord {
  return parseExternalData<AnyRecord>(RECORD_SCHEMAS[kind], record, 'This change')
}

function parseChange(row: RecordRow): RecordWrite {
  return { kind: row.kind, id: row.id, record: parseRecordRow(row) ?? null }
}

function publishChanges(changes: RecordWrite[]): void {
  const changedMaps: Partial<Record<RecordKind, Map<string, AnyRecord>>> = {}
  for (const { kind, id, record } of changes) {
    if (!RECORD_KINDS.includes(kind) || isEqual(getRecord(kind, id) ?? null, record)) continue
    const records = (changedMaps[kind] ??= new Map(getRecords(kind)))
    if (record) records.set(id, record)
    else records.delete(id)
  }
  useRecordsStore.setState(changedMaps as Partial<RecordMaps>)
}
