import { strFromU8 } from 'fflate'
import { MEGABYTE } from '../limits'
import { sliceByteSource, type ByteSource } from './byte-source'

// Field offsets follow PKWARE's APPNOTE.TXT, section 4.3. fflate's streaming reader is no
// substitute: it finds an entry's end by scanning for a signature, which long audio may contain.

export interface DirectoryEntry {
  name: string
  method: number
  packedSize: number
  size: number
  headerOffset: number
}

const END_RECORD = { signature: 0x06054b50, size: 22 }
const CENTRAL_HEADER = { signature: 0x02014b50, size: 46 }
const LOCAL_HEADER = { signature: 0x04034b50, size: 30 }
const MAX_COMMENT_BYTES = 0xffff
const MAX_DIRECTORY_BYTES = 16 * MEGABYTE

/** Returns undefined when `source` has no intact central directory. */
export async function readDirectory(source: ByteSource): Promise<DirectoryEntry[] | undefined> {
  const location = await locateDirectory(source)
  if (!location || location.size > MAX_DIRECTORY_BYTES) return undefined
  const directory = await readView(source, location.offset, location.size)
  return directory && parseDirectory(directory)
}

/** Returns undefined when the entry's local header or extent is invalid. */
export async function locatePackedData(
  source: ByteSource,
  { headerOffset, packedSize }: DirectoryEntry
): Promise<ByteSource | undefined> {
  const header = await readView(source, headerOffset, LOCAL_HEADER.size)
  if (header?.getUint32(0, true) !== LOCAL_HEADER.signature) return undefined
  const nameAndExtraLength = header.getUint16(26, true) + header.getUint16(28, true)
  const start = headerOffset + LOCAL_HEADER.size + nameAndExtraLength
  return start + packedSize <= source.size ? sliceByteSource(source, start, packedSize) : undefined
}

async function locateDirectory(source: ByteSource) {
  const tailSize = Math.min(source.size, END_RECORD.size + MAX_COMMENT_BYTES)
  const tail = await readView(source, source.size - tailSize, tailSize)
  for (let offset = tailSize - END_RECORD.size; offset >= 0; offset--) {
    if (tail?.getUint32(offset, true) === END_RECORD.signature) {
      return { size: tail.getUint32(offset + 12, true), offset: tail.getUint32(offset + 16, true) }
    }
  }
  return undefined
}

function parseDirectory(view: DataView): DirectoryEntry[] | undefined {
  const entries: DirectoryEntry[] = []
  let offset = 0
  while (offset < view.byteLength) {
    const nameOffset = offset + CENTRAL_HEADER.size
    if (nameOffset > view.byteLength) return undefined
    if (view.getUint32(offset, true) !== CENTRAL_HEADER.signature) return undefined
    const nameLength = view.getUint16(offset + 28, true)
    if (nameOffset + nameLength > view.byteLength) return undefined
    entries.push({
      name: strFromU8(new Uint8Array(view.buffer, view.byteOffset + nameOffset, nameLength)),
      method: view.getUint16(offset + 10, true),
      packedSize: view.getUint32(offset + 20, true),
      size: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    })
    const trailerLength = view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true)
    offset = nameOffset + nameLength + trailerLength
  }
  return entries
}

async function readView(source: ByteSource, offset: number, length: number) {
  if (offset + length > source.size) return undefined
  const bytes = await source.read(offset, length)
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
}
