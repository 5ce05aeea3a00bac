import type { ByteSource } from '../archive/byte-source'
import { DamagedArchiveError, isZipFile, listZipEntries } from '../archive/zip-reader'
import { MAX_CAPTURE_BYTES, MAX_IMPULSE_RESPONSE_BYTES, MAX_NAME_LENGTH, MEGABYTE } from '../limits'
import { MANIFEST_ENTRY_NAME } from '../presets/preset-file'
import { UserError } from '../user-error'
import { shortenPaths } from './shorten-paths'

/** A file that may be a capture or an impulse response. Nothing is read until `readBytes`. */
export interface ImportCandidate {
  fileName: string
  size: number
  readBytes(): Promise<Uint8Array>
}

const MAX_PACK_BYTES = 2048 * MEGABYTE
const MAX_PACK_FILES = 10_000

const SYSTEM_FILE_PATTERN = /(^|\/)(__MACOSX\/|\._|(\.DS_Store|Thumbs\.db|desktop\.ini)$)/i
const EXPORTED_MEDIA_PATTERN = /(^|\/)media\/[0-9a-f]{64}$/
/** Some browsers append `.txt` to a capture that they download. */
const CAPTURE_AS_TEXT_PATTERN = /\.nam\.txt$/i
const DOCUMENT_PATTERN =
  /(\.(txt|md|rtf|pdf|docx?|xlsx?|csv|html?|url|webloc|nfo|png|jpe?g|gif|webp)|readme|licen[cs]e)$/i

/** Unfolds a .zip pack into its files, without its manuals, pictures and system files. */
export async function listImportCandidates(
  fileName: string,
  source: ByteSource
): Promise<ImportCandidate[]> {
  if (SYSTEM_FILE_PATTERN.test(fileName)) return []
  if (await isZipFile(source)) return listPackCandidates(source)
  return [createCandidate(fileName, source.size, () => source.read(0, source.size))]
}

/** The name under which a file first appears in the library. */
export function deriveLibraryName(fileName: string): string {
  // macOS stores accents decomposed.
  const stem = fileName.normalize('NFC').replace(/(\.(nam|wave?|json|txt))+$/i, '')
  return stem.slice(0, MAX_NAME_LENGTH).trim() || 'Untitled'
}

async function listPackCandidates(source: ByteSource): Promise<ImportCandidate[]> {
  const options = { subject: 'This .zip file', maxBytes: MAX_PACK_BYTES }
  const entries = await listZipEntries(source, options).catch(rethrowPackError)
  refuseExport(entries.map(({ name }) => name))
  const files = entries.filter(({ name }) => isCandidatePath(name))
  if (files.length === 0) throw new UserError('This .zip file holds no captures or IRs.')
  if (files.length > MAX_PACK_FILES) {
    throw new UserError(`This .zip file holds too many files. Limit: ${MAX_PACK_FILES} files`)
  }
  const fileNames = shortenPaths(files.map(({ name }) => name))
  return files.map(({ size, readBytes }, index) =>
    createCandidate(fileNames[index], size, () => readBytes().catch(rethrowPackError))
  )
}

function refuseExport(paths: string[]): void {
  const hasMedia = paths.some((path) => EXPORTED_MEDIA_PATTERN.test(path))
  const hasNestedManifest = paths.some((path) => path.endsWith(`/${MANIFEST_ENTRY_NAME}`))
  if (paths.includes(MANIFEST_ENTRY_NAME) || (hasMedia && hasNestedManifest)) {
    throw new UserError('This is a preset. Import it in Presets, which also adds its files.')
  }
  if (hasMedia) throw new UserError('This is a backup. Restore it in Settings, under Backup.')
}

function isCandidatePath(path: string): boolean {
  if (path.endsWith('/') || SYSTEM_FILE_PATTERN.test(path)) return false
  return CAPTURE_AS_TEXT_PATTERN.test(path) || !DOCUMENT_PATTERN.test(path)
}

function createCandidate(fileName: string, size: number, readBytes: () => Promise<Uint8Array>) {
  return {
    fileName,
    size,
    readBytes: size > MAX_IMPULSE_RESPONSE_BYTES ? refuseOversizedFile : readBytes,
  }
}

async function refuseOversizedFile(): Promise<never> {
  throw new UserError(
    `This file is too large. Limit: ${MAX_CAPTURE_BYTES / MEGABYTE} MB for a capture, ` +
      `${MAX_IMPULSE_RESPONSE_BYTES / MEGABYTE} MB for an IR`
  )
}

/** The reader's own message is worded for archives that Tonekiln made. */
function rethrowPackError(error: unknown): never {
  if (!(error instanceof DamagedArchiveError)) throw error
  throw new UserError('The .zip file is damaged or incomplete. Download it again.')
}
