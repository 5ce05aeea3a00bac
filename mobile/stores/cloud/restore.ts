import type { CloudBackup } from '@tonekiln/rig/api/backups'
import { BackupReader } from '@tonekiln/rig/backup/backup-reader'
import { listItemKinds, type BackupItem } from '@tonekiln/rig/backup/items'
import type { RecordKind } from '@tonekiln/rig/model/records'
import { formatRecordKey, type RecordKey } from '@/db/outbox'
import type { RecordWrite } from '@/db/records'
import { parseStoredJson } from '@/db/stored-json'
import { getServices } from '@/services/services'
import { getRecords, listRecords, restoreRecords } from '../records'
import { runActivity } from './activity'
import { readCloudBackup, unpackBackup, type UnpackedRecord } from './backup-archives'
import { undoReplacement } from './ownership'
import { commitWithSnapshot, discardSnapshot, readSnapshot } from './restore-snapshot'
import { enqueueCloudTask } from './session'

/** A backup in the cloud, or an opened backup file. */
export type RestoreSource = CloudBackup | BackupReader

/** Resolves to undefined if the player cancels. */
export async function pickBackupFile(): Promise<BackupReader | undefined> {
  const { fileExchange, computeSha256 } = getServices()
  const file = (await fileExchange.pickFiles({ multiple: false })).at(0)
  return file && BackupReader.open(file, computeSha256)
}

export function getSourceSummary(source: RestoreSource) {
  const { createdAt, itemCounts } = source instanceof BackupReader ? source.manifest : source
  return { createdAt, itemCounts }
}

/** Replaces the records of `items` in one transaction, as new edits that sync passes on. */
export function restoreBackup(source: RestoreSource, items: BackupItem[]): Promise<void> {
  const kinds = listItemKinds(items)
  const unpackKinds = (reader: BackupReader) => unpackBackup(reader, kinds)
  return runActivity(() =>
    enqueueCloudTask(async () => {
      const restored = await (source instanceof BackupReader
        ? unpackKinds(source)
        : readCloudBackup(source, unpackKinds))
      const writes = [
        ...restored.map((write) => ({ ...write, isParsed: true })),
        ...listRemovals(kinds, restored),
      ]
      const inverseWrites = writes.map(createInverseWrite)
      await commitWithSnapshot({ type: 'edits', writes: inverseWrites }, () =>
        restoreRecords(writes)
      )
    })
  )
}

/** Resolves to whether the undo set newer work aside, which a second undo brings back. */
export function undoRestore(): Promise<boolean> {
  return runActivity(() =>
    enqueueCloudTask(async () => {
      const snapshot = await readSnapshot()
      if (snapshot.type === 'replica') return undoReplacement(snapshot)
      await restoreRecords(snapshot.writes)
      await discardSnapshot()
      return false
    })
  )
}

function listRemovals(kinds: RecordKind[], restored: UnpackedRecord[]): RecordWrite[] {
  const restoredKeys = new Set(restored.map(formatRecordKey))
  return kinds.flatMap((kind) =>
    listRecords(kind)
      .filter(({ id }) => !restoredKeys.has(formatRecordKey({ kind, id })))
      .map(({ id }) => ({ kind, id, record: null }))
  )
}

/** Uses the stored JSON, so that undo also brings back a record that only a newer version reads. */
function createInverseWrite({ kind, id }: RecordKey): RecordWrite {
  const record = parseStoredJson(getRecords(kind).getBody(id) ?? 'null') ?? null
  return { kind, id, record: record as RecordWrite['record'] }
}
