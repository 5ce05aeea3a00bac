import { strToU8 } from 'fflate'
import { createByteSource, readChunks, type ByteSource } from '../archive/byte-source'
import { splitIntoBatches, sumFileSizes } from '../archive/file-batches'
import { OversizedArchiveError } from '../archive/zip-reader'
import { writeZip, type ZipInput } from '../archive/zip-writer'
import { computeContentHash, type ComputeSha256 } from '../content-hash'
import { MAX_BACKUP_BYTES } from '../limits'
import { RECORD_KINDS } from '../model/records'
import { listContentHashes } from '../sync/media-references'
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  getMediaEntryName,
  getRecordsEntryName,
  MANIFEST_ENTRY,
  mapRecordKinds,
  type BackupManifest,
  type RecordsByKind,
} from './manifest'
import { createProgressTracker, type ReportProgress } from './progress'

export interface BackupContents {
  records: RecordsByKind
  openMedia(contentHash: string): Promise<ByteSource | undefined>
  computeSha256: ComputeSha256
}

interface Entry {
  name: string
  source: ByteSource
  isCompressed: boolean
}

/** An upper bound on the zip headers of one entry. */
const ENTRY_OVERHEAD_BYTES = 256

/** Refuses contents over the limit at once. Media is read only as `chunks` is consumed. */
export async function writeBackup(contents: BackupContents, onProgress?: ReportProgress) {
  const payload = [...(await listRecordEntries(contents)), ...(await listMediaEntries(contents))]
  const manifest: BackupManifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: new Date().toISOString(),
    itemCounts: mapRecordKinds((kind) => contents.records[kind].length),
    checksums: Object.fromEntries(payload.map(({ name, checksum }) => [name, checksum])),
  }
  const entries = [createJsonEntry(MANIFEST_ENTRY, manifest), ...payload]
  const totalBytes = sumFileSizes(entries.map(({ source }) => source))
  if (totalBytes + entries.length * ENTRY_OVERHEAD_BYTES > MAX_BACKUP_BYTES) {
    throw new OversizedArchiveError({ subject: 'This backup', maxBytes: MAX_BACKUP_BYTES })
  }
  return { manifest, chunks: writeZip(readEntries(entries, totalBytes, onProgress)) }
}

/** Reads the small files of a batch concurrently, and streams a file that is alone in its batch. */
async function* readEntries(
  entries: Entry[],
  totalBytes: number,
  onProgress?: ReportProgress
): AsyncGenerator<ZipInput> {
  const trackProgress = createProgressTracker(totalBytes, onProgress)
  const sizedEntries = entries.map((entry) => ({ ...entry, size: entry.source.size }))
  for (const batch of splitIntoBatches(sizedEntries)) {
    for (const entry of batch.length === 1 ? batch : await Promise.all(batch.map(loadEntry))) {
      yield { ...entry, chunks: trackProgress(readChunks(entry.source)) }
    }
  }
}

async function loadEntry({ source, ...entry }: Entry): Promise<Entry> {
  return { ...entry, source: createByteSource(await source.read(0, source.size)) }
}

function listRecordEntries({ records, computeSha256 }: BackupContents) {
  return Promise.all(
    RECORD_KINDS.map(async (kind) => {
      const entry = createJsonEntry(getRecordsEntryName(kind), records[kind])
      return {
        ...entry,
        checksum: await computeContentHash(readChunks(entry.source), computeSha256),
      }
    })
  )
}

/** A record whose media this device lacks is backed up without it. */
async function listMediaEntries({ records, openMedia }: BackupContents) {
  const checksums = listContentHashes(Object.values(records).flat())
  const sources = await Promise.all(checksums.map((checksum) => openMedia(checksum)))
  return checksums.flatMap((checksum, index) => {
    const source = sources[index]
    return source
      ? { name: getMediaEntryName(checksum), source, checksum, isCompressed: false }
      : []
  })
}

function createJsonEntry(name: string, value: unknown): Entry {
  return { name, source: createByteSource(strToU8(JSON.stringify(value))), isCompressed: true }
}
