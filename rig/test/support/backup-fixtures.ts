import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { createHash } from 'node:crypto'
import { collectChunks, createByteSource } from '../../src/archive/byte-source'
import { writeBackup } from '../../src/backup/backup-writer'
import { mapRecordKinds, type RecordsByKind } from '../../src/backup/manifest'
import { computeContentHash } from '../../src/content-hash'
import { createId } from '../../src/model/fields'

export const computeSha256 = async (bytes: Uint8Array) =>
  createHash('sha256').update(bytes).digest()

export async function createFileRecord(bytes: Uint8Array, name = 'Cabinet') {
  return {
    id: createId(),
    name,
    kind: 'ir' as const,
    architecture: 'Mono IR',
    sampleRate: 48_000,
    contentHash: await computeContentHash([bytes], computeSha256),
    sizeBytes: bytes.length,
    source: 'import' as const,
    createdAt: 1,
    updatedAt: 1,
  }
}

/** Adds a library record for each of `media`. */
export async function createArchive(
  records: Partial<RecordsByKind> = {},
  media: Uint8Array[] = []
) {
  const modelFile = await Promise.all(media.map((bytes) => createFileRecord(bytes)))
  const allRecords: Partial<RecordsByKind> = { modelFile, ...records }
  const { chunks } = await writeBackup({
    records: mapRecordKinds((kind) => allRecords[kind] ?? []),
    async openMedia(contentHash) {
      const bytes = media[modelFile.findIndex((file) => file.contentHash === contentHash)]
      return bytes && createByteSource(bytes)
    },
    computeSha256,
  })
  return collectChunks(chunks)
}

export function editArchive(
  archive: Uint8Array,
  editEntries: (entries: Record<string, Uint8Array>) => void
) {
  const entries = unzipSync(archive)
  editEntries(entries)
  return zipSync(entries)
}

function setArchiveVersion(archive: Uint8Array, version: number) {
  return editArchive(archive, (entries) => {
    const manifest = JSON.parse(strFromU8(entries['manifest.json']))
    entries['manifest.json'] = strToU8(JSON.stringify({ ...manifest, version }))
  })
}

/** Archives that every reader must refuse, each with the expected reason. */
export async function createInvalidArchives(): Promise<[string, Uint8Array, RegExp][]> {
  const archive = await createArchive({}, [new Uint8Array(5000).fill(7)])
  const flippedMedia = editArchive(archive, (entries) => {
    const mediaName = Object.keys(entries).find((name) => name.startsWith('media/')) ?? ''
    entries[mediaName][100] ^= 1
  })
  const escapingPath = editArchive(archive, (entries) => {
    entries['../outside.txt'] = strToU8('x')
  })
  return [
    ['a changed media byte', flippedMedia, /damaged/],
    ['a missing end', archive.slice(0, -200), /damaged/],
    ['no content', new Uint8Array(0), /damaged/],
    ['a newer version', setArchiveVersion(archive, 2), /newer version/],
    ['a path that escapes', escapingPath, /unsafe path/],
    ['an unpacked size over the limit', declareOversizedEntry(archive), /Limit: 1024 MB/],
  ]
}

function declareOversizedEntry(archive: Uint8Array) {
  const bytes = Buffer.from(archive)
  const centralHeaderOffset = bytes.lastIndexOf('PK\x01\x02')
  bytes.writeUInt32LE(2 ** 31, centralHeaderOffset + 24)
  return bytes
}
