import { MEGABYTE } from '../limits'
import { sliceByteSource, type ByteSource } from './byte-source'
import { decodeEntryName } from './zip-names'

// Field offsets follow PKWARE's APPNOTE.TXT, section 4.3. fflate's streaming reader is no
// substitute: it finds an entry's end by scanning for a signature, which long audio may contain.

export interface DirectoryEntry {
  name: string
  method: number
  isEncrypted: boolean
  crc32: number
  packedSize: number
  size: number
  headerOffset: number
}

const END_RECORD = { signature: 0x06054b50, size: 22 }
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 }
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 }
const CENTRAL_HEADER = { signature: 0x02014b50, size: 46 }
const LOCAL_HEADER = { signature: 0x04034b50, size: 30 }
const ZIP64_EXTRA_ID = 1
/** WinRAR, WinZip and 7-Zip repeat a name from any code page in this field, as UTF-8. */
const UNICODE_PATH_EXTRA = { id: 0x7075, nameOffset: 5 }
/** A 32-bit field with this value has its real value in the entry's ZIP64 extra field. */
const ZIP64_PLACEHOLDER = 0xffff_ffff
const ENCRYPTED_FLAG = 1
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
    if (tail?.getUint32(offset, true) !== END_RECORD.signature) continue
    const zip64Location = await locateZip64Directory(source, source.size - tailSize + offset)
    if (zip64Location) return zip64Location
    return { size: tail.getUint32(offset + 12, true), offset: tail.getUint32(offset + 16, true) }
  }
  return undefined
}

/** Services that stream a directory as a download write ZIP64 whatever its size. */
async function locateZip64Directory(source: ByteSource, endRecordOffset: number) {
  const locator = await readView(source, endRecordOffset - ZIP64_LOCATOR.size, ZIP64_LOCATOR.size)
  if (locator?.getUint32(0, true) !== ZIP64_LOCATOR.signature) return undefined
  const record = await readView(source, readUint64(locator, 8), ZIP64_END_RECORD.size)
  if (record?.getUint32(0, true) !== ZIP64_END_RECORD.signature) return undefined
  return { size: readUint64(record, 40), offset: readUint64(record, 48) }
}

function parseDirectory(view: DataView): DirectoryEntry[] | undefined {
  const entries: DirectoryEntry[] = []
  let offset = 0
  while (offset < view.byteLength) {
    const nameOffset = offset + CENTRAL_HEADER.size
    if (nameOffset > view.byteLength) return undefined
    if (view.getUint32(offset, true) !== CENTRAL_HEADER.signature) return undefined
    const nameLength = view.getUint16(offset + 28, true)
    const extraOffset = nameOffset + nameLength
    const extraLength = view.getUint16(offset + 30, true)
    if (extraOffset + extraLength > view.byteLength) return undefined
    const extra = sliceView(view, extraOffset, extraLength)
    const entry = {
      name: readName(sliceView(view, nameOffset, nameLength), extra),
      method: view.getUint16(offset + 10, true),
      isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
      crc32: view.getUint32(offset + 16, true),
      packedSize: view.getUint32(offset + 20, true),
      size: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    }
    applyZip64Fields(entry, extra)
    entries.push(entry)
    const commentLength = view.getUint16(offset + 32, true)
    offset = extraOffset + extraLength + commentLength
  }
  return entries
}

/** PowerShell's Compress-Archive separates directories with backslashes. */
function readName(headerName: DataView, extra: DataView): string {
  const unicodePath = findExtraField(extra, UNICODE_PATH_EXTRA.id)
  const unicodeName = unicodePath && getBytes(unicodePath).subarray(UNICODE_PATH_EXTRA.nameOffset)
  const name = decodeEntryName(unicodeName?.length ? unicodeName : getBytes(headerName))
  return name.replaceAll('\\', '/')
}

function applyZip64Fields(entry: DirectoryEntry, extra: DataView): void {
  const values = findExtraField(extra, ZIP64_EXTRA_ID)
  if (!values) return
  let offset = 0
  for (const field of ['size', 'packedSize', 'headerOffset'] as const) {
    if (entry[field] !== ZIP64_PLACEHOLDER || offset + 8 > values.byteLength) continue
    entry[field] = readUint64(values, offset)
    offset += 8
  }
}

/** `extra` is a sequence of fields, each with a 16-bit id and a 16-bit length. */
function findExtraField(extra: DataView, id: number): DataView | undefined {
  let offset = 0
  while (offset + 4 <= extra.byteLength) {
    const length = Math.min(extra.getUint16(offset + 2, true), extra.byteLength - offset - 4)
    if (extra.getUint16(offset, true) === id) return sliceView(extra, offset + 4, length)
    offset += 4 + length
  }
  return undefined
}

function sliceView(view: DataView, offset: number, length: number): DataView {
  return new DataView(view.buffer, view.byteOffset + offset, length)
}

function getBytes(view: DataView): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength)
}

function readUint64(view: DataView, offset: number): number {
  return Number(view.getBigUint64(offset, true))
}

async function readView(source: ByteSource, offset: number, length: number) {
  if (offset < 0 || offset + length > source.size) return undefined
  const bytes = await source.read(offset, length)
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
}
