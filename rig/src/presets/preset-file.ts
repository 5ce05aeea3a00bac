import { strFromU8, strToU8 } from 'fflate'
import { z } from 'zod'
import { readChunks, type ByteSource } from '../archive/byte-source'
import {
  DamagedArchiveError,
  isZipFile,
  openZip,
  OversizedArchiveError,
  type ZipEntry,
} from '../archive/zip-reader'
import { removeRootDirectory } from '../archive/zip-root'
import { writeZip } from '../archive/zip-writer'
import { getMediaEntryName } from '../backup/manifest'
import { MAX_BACKUP_BYTES, MAX_BLOCKS, MAX_IMPULSE_RESPONSE_BYTES, MEGABYTE } from '../limits'
import { parseExternalData } from '../model/fields'
import { modelFileSchema } from '../model/library'
import { presetSchema, type Preset } from '../model/preset'
import { listContentHashes } from '../model/preset-queries'
import { UserError } from '../user-error'

export const PRESET_FILE_EXTENSION = '.tonekiln'
export const MANIFEST_ENTRY_NAME = 'preset.json'

const FORMAT = 'tonekiln-preset'
const VERSION = 1
const SUBJECT = 'This preset file'
const MAX_MANIFEST_BYTES = 16 * MEGABYTE
/** How `FORMAT` reads when a UTF-16 file is decoded as UTF-8. */
const UTF16_FORMAT = [...FORMAT].join('\0')

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.int().positive() })
/** Everything else about a file is read from its content again on import. */
const fileLabelSchema = modelFileSchema.pick({
  contentHash: true,
  name: true,
  maker: true,
  gear: true,
})
const manifestSchema = headerSchema.extend({
  preset: presetSchema,
  files: z.array(fileLabelSchema).max(MAX_BLOCKS).default([]),
})

type FileLabel = z.infer<typeof fileLabelSchema>
type ReadableEntry = Pick<ZipEntry, 'size' | 'readBytes'>

export interface PresetFile {
  preset: Preset
  /** The captures and IRs that the preset uses and the archive holds. */
  files: (FileLabel & { readBytes(): Promise<Uint8Array> })[]
}

export function writePresetFile(
  preset: Preset,
  files: (FileLabel & { content: ByteSource })[]
): AsyncIterable<Uint8Array> {
  const manifest = manifestSchema.parse({ format: FORMAT, version: VERSION, preset, files })
  const manifestBytes = strToU8(JSON.stringify(manifest, null, 2))
  return writeZip([
    { name: MANIFEST_ENTRY_NAME, chunks: [manifestBytes], isCompressed: true },
    ...files.map(({ contentHash, content }) => ({
      name: getMediaEntryName(contentHash),
      chunks: readChunks(content),
      isCompressed: true,
    })),
  ])
}

/** Reads an exported preset, or the `preset.json` of one. */
export async function openPresetFile(source: ByteSource): Promise<PresetFile> {
  const entries = await readEntries(source)
  const { preset, files } = await readManifest(entries.get(MANIFEST_ENTRY_NAME))
  const usedLabels = listContentHashes(preset).flatMap(
    (contentHash) => files.find((file) => file.contentHash === contentHash) ?? []
  )
  return {
    preset,
    files: usedLabels.flatMap((label) => {
      const entry = entries.get(getMediaEntryName(label.contentHash))
      if (!entry) return []
      if (entry.size <= MAX_IMPULSE_RESPONSE_BYTES) return { ...label, readBytes: entry.readBytes }
      throw new OversizedArchiveError({ subject: label.name, maxBytes: MAX_IMPULSE_RESPONSE_BYTES })
    }),
  }
}

async function readEntries(source: ByteSource): Promise<ReadonlyMap<string, ReadableEntry>> {
  if (await isZipFile(source)) {
    const entries = await openZip(source, { subject: SUBJECT, maxBytes: MAX_BACKUP_BYTES })
    return removeRootDirectory(entries, MANIFEST_ENTRY_NAME)
  }
  const entry = { size: source.size, readBytes: () => source.read(0, source.size) }
  return new Map([[MANIFEST_ENTRY_NAME, entry]])
}

async function readManifest(entry: ReadableEntry | undefined) {
  if (!entry || entry.size > MAX_MANIFEST_BYTES) throw createWrongFormatError()
  const data = parsePresetJson(await entry.readBytes())
  const header = headerSchema.safeParse(data)
  if (!header.success) throw createWrongFormatError()
  if (header.data.version > VERSION) {
    throw new UserError(`${SUBJECT} is from a newer Tonekiln. Update the app to open it.`)
  }
  return parseExternalData(manifestSchema, data, SUBJECT)
}

export function parsePresetJson(bytes: Uint8Array): unknown {
  const text = strFromU8(bytes)
  try {
    return JSON.parse(text)
  } catch {
    if (text.includes(UTF16_FORMAT)) {
      throw new UserError(`${SUBJECT} was saved as UTF-16 text. Save it as UTF-8.`)
    }
    throw text.includes(FORMAT) ? new DamagedArchiveError(SUBJECT) : createWrongFormatError()
  }
}

function createWrongFormatError(): UserError {
  return new UserError('This is not a Tonekiln preset. Captures and IRs go in the Library.')
}
