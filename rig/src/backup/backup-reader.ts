import { strFromU8 } from 'fflate'
import { z } from 'zod'
import type { ByteSource } from '../archive/byte-source'
import { processInBatches, sumFileSizes } from '../archive/file-batches'
import { DamagedArchiveError, openZip, type ZipEntry } from '../archive/zip-reader'
import { removeRootDirectory } from '../archive/zip-root'
import { computeContentHash, type ComputeSha256 } from '../content-hash'
import { MAX_BACKUP_BYTES, MEGABYTE } from '../limits'
import { parseExternalData } from '../model/fields'
import { RECORD_KINDS, RECORD_SCHEMAS, type RecordKind, type RecordOf } from '../model/records'
import { UserError } from '../user-error'
import {
  BACKUP_VERSION,
  getMediaEntryName,
  getRecordsEntryName,
  MANIFEST_ENTRY,
  manifestHeaderSchema,
  manifestSchema,
  type BackupManifest,
} from './manifest'
import { createProgressTracker, type ReportProgress } from './progress'

const SUBJECT = 'This backup'
const MAX_MANIFEST_BYTES = 16 * MEGABYTE
const MAX_RECORDS_BYTES = 256 * MEGABYTE

export class BackupReader {
  private constructor(
    readonly manifest: BackupManifest,
    /** Only the entries that the manifest lists. */
    private readonly entries: Map<string, ZipEntry>,
    private readonly computeSha256: ComputeSha256
  ) {}

  /** Reads only the manifest. Call `verifyChecksums` before trusting any other entry. */
  static async open(source: ByteSource, computeSha256: ComputeSha256): Promise<BackupReader> {
    const zip = await openZip(source, { subject: SUBJECT, maxBytes: MAX_BACKUP_BYTES })
    const allEntries = removeRootDirectory(zip, MANIFEST_ENTRY)
    const getEntry = (name: string) => allEntries.get(name) ?? rejectAsDamaged()
    const manifest = parseManifest(await readJson(getEntry(MANIFEST_ENTRY), MAX_MANIFEST_BYTES))
    const entries = new Map(Object.keys(manifest.checksums).map((name) => [name, getEntry(name)]))
    for (const kind of RECORD_KINDS) {
      if (manifest.itemCounts[kind] > 0 && !entries.has(getRecordsEntryName(kind)))
        rejectAsDamaged()
    }
    return new BackupReader(manifest, entries, computeSha256)
  }

  async verifyChecksums(onProgress?: ReportProgress): Promise<void> {
    const entries = Array.from(this.entries, ([name, entry]) => ({ ...entry, name }))
    const trackProgress = createProgressTracker(sumFileSizes(entries), onProgress)
    await processInBatches(entries, async ({ name, readChunks }) => {
      const checksum = await computeContentHash(trackProgress(readChunks()), this.computeSha256)
      if (checksum !== this.manifest.checksums[name]) rejectAsDamaged()
    })
  }

  async readRecords(kind: RecordKind): Promise<RecordOf<RecordKind>[]> {
    const entry = this.entries.get(getRecordsEntryName(kind))
    if (!entry) return []
    return parseExternalData(
      z.array(RECORD_SCHEMAS[kind]),
      await readJson(entry, MAX_RECORDS_BYTES),
      SUBJECT
    )
  }

  /** After `verifyChecksums`, the content of the returned entry is known to have `contentHash`. */
  findMedia(contentHash: string): ZipEntry | undefined {
    const name = getMediaEntryName(contentHash)
    const entry = this.entries.get(name)
    if (entry && this.manifest.checksums[name] !== contentHash) rejectAsDamaged()
    return entry
  }
}

function parseManifest(data: unknown): BackupManifest {
  const { version } = manifestHeaderSchema.safeParse(data).data ?? rejectAsDamaged()
  if (version > BACKUP_VERSION) {
    throw new UserError('This backup was made by a newer version of Tonekiln. Update to open it.')
  }
  return manifestSchema.safeParse(data).data ?? rejectAsDamaged()
}

async function readJson(entry: ZipEntry, maxBytes: number): Promise<unknown> {
  if (entry.size > maxBytes) rejectAsDamaged()
  const text = strFromU8(await entry.readBytes())
  try {
    return JSON.parse(text)
  } catch {
    return rejectAsDamaged()
  }
}

function rejectAsDamaged(): never {
  throw new DamagedArchiveError(SUBJECT)
}
