import { strToU8 } from 'fflate'
import { createByteSource, readChunks, type ByteSource } from '../archive/byte-source'
import { splitIntoBatches, sumFileSizes } from '../archive/file-batches'
import { OversizedArchiveError } from '../archive/zip-reader'
import { writeZip, type ComputeCrc32, type ZipInput } from '../archive/zip-writer'
import { createContentHasher, type ComputeSha256 } from '../content-hash'
import { MAX_BACKUP_BYTES } from '../limits'
import { RECORD_KINDS } from '../model/records'
import { listOwnedHashes } from '../sync/media-references'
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
  computeCrc32?: ComputeCrc32
  /** Reports a file that does not have its hash. The archive stays valid, and does not list it. */
  onDamagedMedia?(contentHash: string): void
}

interface Entry {
  name: string
  source: ByteSource
  /** Set for media. */
  expectedHash?: string
}

/** An upper bound on one entry's zip headers and its line in the manifest. */
const ENTRY_OVERHEAD_BYTES = 400

/** Refuses contents over the limit at once. Media is read only as `chunks` is consumed. */
export async function writeBackup(contents: BackupContents, onProgress?: ReportProgress) {
  const entries = [...listRecordEntries(contents), ...(await listMediaEntries(contents))]
  if (sumEntrySizes(entries) + entries.length * ENTRY_OVERHEAD_BYTES > MAX_BACKUP_BYTES) {
    throw new OversizedArchiveError({ subject: 'This backup', maxBytes: MAX_BACKUP_BYTES })
  }
  const createdAt = new Date().toISOString()
  const inputs = createZipInputs(entries, contents, createdAt, onProgress)
  return { createdAt, chunks: writeZip(inputs, contents.computeCrc32) }
}

/** The manifest comes last, because its checksums are those of the bytes that were written. */
async function* createZipInputs(
  entries: Entry[],
  { records, computeSha256, onDamagedMedia }: BackupContents,
  createdAt: string,
  onProgress?: ReportProgress
): AsyncGenerator<ZipInput> {
  const trackProgress = createProgressTracker(sumEntrySizes(entries), onProgress)
  const manifest: BackupManifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    itemCounts: mapRecordKinds((kind) => records[kind].length),
    checksums: {},
  }
  for await (const { name, source, expectedHash } of prefetchEntries(entries)) {
    const hasher = createContentHasher(computeSha256)
    const chunks = trackProgress(hasher.addWhileReading(readChunks(source)))
    yield { name, chunks, isCompressed: expectedHash === undefined }
    const checksum = await hasher.finishHash()
    if (expectedHash && checksum !== expectedHash) onDamagedMedia?.(expectedHash)
    else manifest.checksums[name] = checksum
  }
  yield { name: MANIFEST_ENTRY, chunks: [encodeJson(manifest)], isCompressed: true }
}

/** Reads the small files of a batch concurrently, and leaves a file that is alone in it to stream. */
async function* prefetchEntries(entries: Entry[]): AsyncGenerator<Entry> {
  const sizedEntries = entries.map((entry) => ({ ...entry, size: entry.source.size }))
  for (const batch of splitIntoBatches(sizedEntries)) {
    yield* batch.length === 1 ? batch : await Promise.all(batch.map(loadEntry))
  }
}

async function loadEntry({ source, ...entry }: Entry): Promise<Entry> {
  return { ...entry, source: createByteSource(await source.read(0, source.size)) }
}

function listRecordEntries({ records }: BackupContents): Entry[] {
  return RECORD_KINDS.map((kind) => ({
    name: getRecordsEntryName(kind),
    source: createByteSource(encodeJson(records[kind])),
  }))
}

/** A record whose media this device lacks is backed up without it. */
async function listMediaEntries({ records, openMedia }: BackupContents): Promise<Entry[]> {
  const contentHashes = listOwnedHashes(Object.values(records).flat())
  const sources = await Promise.all(contentHashes.map((contentHash) => openMedia(contentHash)))
  return contentHashes.flatMap((expectedHash, index) => {
    const source = sources[index]
    return source ? { name: getMediaEntryName(expectedHash), source, expectedHash } : []
  })
}

function sumEntrySizes(entries: Entry[]): number {
  return sumFileSizes(entries.map(({ source }) => source))
}

function encodeJson(value: unknown): Uint8Array {
  return strToU8(JSON.stringify(value))
}
