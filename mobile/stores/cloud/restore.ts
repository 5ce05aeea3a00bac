import type { CloudBackup } from '@tonekiln/rig/api/backups'
import { BackupReader } from '@tonekiln/rig/backup/backup-reader'
import { listItemKinds, type BackupItem } from '@tonekiln/rig/backup/items'
import type { RecordKind } from '@tonekiln/rig/model/records'
import type { RecordWrite } from '@/db/records'
import { getServices } from '@/services/services'
import { getRecord, listRecords, updateRecords } from '../records'
import { runActivity } from './activity'
import { readCloudBackup, unpackBackup, type UnpackedRecord } from './backup-archives'
import { replaceReplica } from './ownership'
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
      const writes = [...restored, ...listRemovals(kinds, restored)]
      const inverseWrites = writes.map(({ kind, id }) => ({
        kind,
        id,
        record: getRecord(kind, id) ?? null,
      }))
      await commitWithSnapshot({ type: 'edits', writes: inverseWrites }, () => applyWrites(writes))
    })
  )
}

export function undoRestore(): Promise<void> {
  return runActivity(() =>
    enqueueCloudTask(async () => {
      const snapshot = await readSnapshot()
      if (snapshot.type === 'edits') await applyWrites(snapshot.writes)
      else await replaceReplica(snapshot)
      await discardSnapshot()
    })
  )
}

function listRemovals(kinds: RecordKind[], restored: UnpackedRecord[]): RecordWrite[] {
  const restoredKeys = new Set(restored.map(({ kind, id }) => `${kind}/${id}`))
  return kinds.flatMap((kind) =>
    listRecords(kind)
      .filter(({ id }) => !restoredKeys.has(`${kind}/${id}`))
      .map(({ id }) => ({ kind, id, record: null }))
  )
}

function applyWrites(writes: RecordWrite[]): Promise<void> {
  return updateRecords((batch) => {
    for (const { kind, id, record } of writes) {
      if (record) batch.put(kind, record)
      else batch.remove(kind, id)
    }
  })
}
