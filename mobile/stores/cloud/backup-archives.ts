import {
  BACKUP_UPLOAD_FIELD,
  cloudBackupSchema,
  type BackupUpload,
  type CloudBackup,
} from '@tonekiln/rig/api/backups'
import type { Chunks } from '@tonekiln/rig/archive/byte-source'
import { processInBatches, sumFileSizes } from '@tonekiln/rig/archive/file-batches'
import { BackupReader } from '@tonekiln/rig/backup/backup-reader'
import { writeBackup } from '@tonekiln/rig/backup/backup-writer'
import { mapRecordKinds } from '@tonekiln/rig/backup/manifest'
import { createProgressTracker } from '@tonekiln/rig/backup/progress'
import type { RecordKind, RecordOf } from '@tonekiln/rig/model/records'
import { findContentHash, listOwnedHashes } from '@tonekiln/rig/sync/media-references'
import { UserError } from '@tonekiln/rig/user-error'
import { listMissingMedia, openMedia, writeMedia } from '@/db/media'
import { createUploadForm, downloadFile } from '@/services/cloud/transfers'
import { getServices } from '@/services/services'
import { createTemporaryPath } from '@/services/storage/file-paths'
import { listDraftsAsPresets } from '../preset-queries'
import { listRecords } from '../records'
import { showToast } from '../toasts'
import { startPhase } from './activity'
import { getApiClient } from './session'

export interface UnpackedRecord {
  kind: RecordKind
  id: string
  record: RecordOf<RecordKind>
}

export function packLocalData({ isAutomatic = false } = {}) {
  const { computeSha256, computeCrc32 } = getServices()
  const records = mapRecordKinds(listRecords)
  records.preset.push(...listDraftsAsPresets())

  function onDamagedMedia(contentHash: string): void {
    const owner = Object.values(records)
      .flat()
      .find((record) => findContentHash(record) === contentHash)
    const damage = `${owner && 'name' in owner ? `"${owner.name}"` : 'A loop'} is damaged on this device`
    // The backup that an automatic one replaces may hold the only intact copy.
    if (isAutomatic) throw new UserError(`${damage}. Delete it, then import or restore it.`)
    showToast(`${damage}, so the backup lacks its sound.`, { tone: 'error' })
  }

  const contents = { records, openMedia, computeSha256, computeCrc32, onDamagedMedia }
  return writeBackup(contents, startPhase('Packing the backup'))
}

export async function uploadLocalData(upload: BackupUpload): Promise<CloudBackup> {
  const { chunks } = await packLocalData({ isAutomatic: upload.automaticInstallId !== undefined })
  return processTemporaryFile(chunks, async (path) =>
    getApiClient().fetchJson(cloudBackupSchema, {
      method: 'post',
      url: '/backups',
      ...createUploadForm(
        BACKUP_UPLOAD_FIELD,
        await getServices().files.getUploadBody(path),
        upload
      ),
      onUploadProgress: startPhase('Uploading the backup'),
    })
  )
}

/** The reader is valid until `readBackup` settles. */
export function readCloudBackup<Result>(
  { id, sizeBytes }: CloudBackup,
  readBackup: (reader: BackupReader) => Promise<Result>
): Promise<Result> {
  const { files, computeSha256 } = getServices()
  const reportProgress = startPhase('Downloading the backup')
  const chunks = downloadFile(getApiClient(), `/backups/${id}/archive`, (byteCount) =>
    reportProgress(byteCount / sizeBytes)
  )
  return processTemporaryFile(chunks, async (path) => {
    const source = await files.open(path)
    if (!source) throw new Error(`The downloaded file at path ${path} does not exist`)
    return readBackup(await BackupReader.open(source, computeSha256))
  })
}

/** Verifies the whole archive, then stores the media of `kinds`. Changes no record. */
export async function unpackBackup(reader: BackupReader, kinds: RecordKind[]) {
  await reader.verifyChecksums(startPhase('Checking the backup'))
  const unpacked: UnpackedRecord[] = []
  for (const kind of kinds) {
    for (const record of await reader.readRecords(kind))
      unpacked.push({ kind, id: record.id, record })
  }
  await unpackMedia(reader, listOwnedHashes(unpacked.map(({ record }) => record)))
  return unpacked
}

async function unpackMedia(reader: BackupReader, contentHashes: string[]): Promise<void> {
  const entries = (await listMissingMedia(contentHashes)).flatMap((contentHash) => {
    const entry = reader.findMedia(contentHash)
    return entry ? { ...entry, contentHash } : []
  })
  const trackProgress = createProgressTracker(sumFileSizes(entries), startPhase('Restoring'))
  await processInBatches(entries, ({ contentHash, readChunks }) =>
    writeMedia(contentHash, trackProgress(readChunks()))
  )
}

async function processTemporaryFile<Result>(
  chunks: Chunks,
  processFile: (path: string) => Promise<Result>
): Promise<Result> {
  const { files } = getServices()
  const path = createTemporaryPath()
  await files.write(path, chunks)
  return processFile(path).finally(() => files.remove(path))
}
