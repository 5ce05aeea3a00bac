import { Inflate, ZipPassThrough } from 'fflate'
import { MEGABYTE } from '../limits'
import { UserError } from '../user-error'
import { createBufferedSource } from './buffered-source'
import { collectChunks, createByteSource, readChunks, type ByteSource } from './byte-source'
import { locatePackedData, readDirectory, type DirectoryEntry } from './zip-directory'

export interface ZipOptions {
  /** Opens each refusal, as in "This backup". */
  subject: string
  /** Applies to the archive and to the sum of its unpacked entries. */
  maxBytes: number
}

export interface ZipEntry {
  name: string
  size: number
  /** Yields exactly `size` bytes or throws. Callers verify the content; the CRC is not checked. */
  readChunks(): AsyncIterable<Uint8Array>
  /** Unpacks the whole entry into memory and checks its CRC. */
  readBytes(): Promise<Uint8Array>
}

const SIGNATURE_PREFIX = [0x50, 0x4b]
const STORED_METHOD = 0
const DEFLATE_METHOD = 8
/** Deflate expands at most 1,032 times, so one input chunk unpacks to 33 MB at worst. */
const INFLATE_CHUNK_BYTES = 32 * 1024
const ESCAPING_PATH = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i

export class DamagedArchiveError extends UserError {
  constructor(subject: string) {
    super(`${subject} is damaged, or was not made by Tonekiln.`)
  }
}

export class OversizedArchiveError extends UserError {
  constructor({ subject, maxBytes }: ZipOptions) {
    super(`${subject} is too large. Limit: ${Math.round(maxBytes / MEGABYTE)} MB`)
  }
}

export async function isZipFile(source: ByteSource): Promise<boolean> {
  if (source.size < SIGNATURE_PREFIX.length) return false
  const prefix = await source.read(0, SIGNATURE_PREFIX.length)
  return SIGNATURE_PREFIX.every((byte, index) => prefix[index] === byte)
}

/** Indexes the entries by name, without unpacking any. */
export async function openZip(
  source: ByteSource,
  options: ZipOptions
): Promise<Map<string, ZipEntry>> {
  const entries = await listZipEntries(source, options)
  return new Map(entries.map((entry) => [entry.name, entry]))
}

/** Keeps entries with equal names, which the format allows. */
export async function listZipEntries(source: ByteSource, options: ZipOptions): Promise<ZipEntry[]> {
  const { subject, maxBytes } = options
  if (source.size > maxBytes) throw new OversizedArchiveError(options)
  const directory = await readDirectory(source)
  if (!directory) throw new DamagedArchiveError(subject)
  if (directory.some(({ name }) => ESCAPING_PATH.test(name))) {
    throw new UserError(`${subject} can't be used: it holds a file with an unsafe path.`)
  }
  if (directory.some(({ isEncrypted }) => isEncrypted)) {
    throw new UserError(`${subject} can't be used: it is protected by a password.`)
  }
  if (directory.some(({ method }) => ![STORED_METHOD, DEFLATE_METHOD].includes(method))) {
    throw new UserError(`${subject} uses a kind of compression that Tonekiln can't unpack.`)
  }
  if (directory.reduce((total, { size }) => total + size, 0) > maxBytes) {
    throw new OversizedArchiveError(options)
  }
  // Entries that share packed data would multiply the work of reading the archive.
  if (directory.reduce((total, { packedSize }) => total + packedSize, 0) > source.size) {
    throw new DamagedArchiveError(subject)
  }
  const bufferedSource = createBufferedSource(source)
  return directory.map((entry) => ({
    name: entry.name,
    size: entry.size,
    readChunks: () => readEntry(bufferedSource, entry, subject),
    readBytes: () => readVerifiedEntry(bufferedSource, entry, subject),
  }))
}

async function readVerifiedEntry(source: ByteSource, entry: DirectoryEntry, subject: string) {
  const bytes = await collectChunks(readEntry(source, entry, subject))
  if (computeCrc32(bytes) !== entry.crc32) throw new DamagedArchiveError(subject)
  return bytes
}

/** fflate offers its CRC only as a property of the entries that it writes. */
function computeCrc32(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('')
  entry.ondata = () => undefined
  entry.push(bytes, true)
  return entry.crc >>> 0
}

async function* readEntry(source: ByteSource, entry: DirectoryEntry, subject: string) {
  const packed = await locatePackedData(source, entry)
  if (!packed) throw new DamagedArchiveError(subject)
  const chunks = entry.method === STORED_METHOD ? readChunks(packed) : inflateData(packed, subject)
  let byteCount = 0
  for await (const chunk of chunks) {
    byteCount += chunk.length
    if (byteCount > entry.size) break
    yield chunk
  }
  if (byteCount !== entry.size) throw new DamagedArchiveError(subject)
}

async function* inflateData(packed: ByteSource, subject: string) {
  const output: Uint8Array[] = []
  const inflater = new Inflate((chunk) => output.push(chunk))
  let remainingBytes = packed.size
  for await (const chunk of readInflateInput(packed)) {
    remainingBytes -= chunk.length
    try {
      inflater.push(chunk, remainingBytes === 0)
    } catch {
      throw new DamagedArchiveError(subject)
    }
    yield* output.splice(0)
  }
}

/** Divides large reads, since every read of a file has a fixed cost. */
async function* readInflateInput(packed: ByteSource) {
  for await (const chunk of readChunks(packed)) {
    yield* readChunks(createByteSource(chunk), INFLATE_CHUNK_BYTES)
  }
}
