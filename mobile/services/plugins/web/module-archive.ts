import type { ByteSource } from '@tonekiln/rig/archive/byte-source'
import { isZipFile, listZipEntries, type ZipEntry } from '@tonekiln/rig/archive/zip-reader'
import { MAX_PLUGIN_ARCHIVE_BYTES, MAX_PLUGIN_ARCHIVE_FILES, MEGABYTE } from '@tonekiln/rig/limits'
import { nameSchema } from '@tonekiln/rig/model/fields'
import { UserError } from '@tonekiln/rig/user-error'
import { z } from 'zod'
import type { ArchivedModule } from './module-store'

const DESCRIPTOR_NAME = /(^|\/)descriptor\.json$/
/** For all of an archive's descriptors together, since the page's thread parses them. */
const MAX_DESCRIPTOR_BYTES = MEGABYTE
/** A URL drops these characters, which can turn a name into `..`. */
const URL_WHITESPACE = /[\t\n\r]/

const descriptorSchema = z.object({
  identifier: nameSchema.optional().catch(undefined),
  name: nameSchema,
  vendor: nameSchema.catch(''),
  isInstrument: z.boolean().catch(false),
  hasAudioInput: z.boolean().catch(true),
  hasAudioOutput: z.boolean().catch(true),
})

/** Finds every directory that holds an effect's `descriptor.json` and `index.js`. Runs no code. */
export async function readModuleArchive(source: ByteSource) {
  const files = await listFiles(source)
  const descriptors = files.filter(({ name }) => DESCRIPTOR_NAME.test(name))
  if (descriptors.reduce((total, { size }) => total + size, 0) > MAX_DESCRIPTOR_BYTES) {
    throw new UserError(
      `This plug-in's descriptor.json is too large. Limit: ${MAX_DESCRIPTOR_BYTES / MEGABYTE} MB`
    )
  }
  const fileNames = new Set(files.map(({ name }) => name))
  const modules = new Map<string, ArchivedModule>()
  for (const file of descriptors) {
    const path = file.name.replace(DESCRIPTOR_NAME, '$1index.js')
    const description = fileNames.has(path) && (await describeEffect(file))
    if (description) modules.set(description.id, { ...description, path })
  }
  if (modules.size === 0) {
    throw new UserError(
      'This ZIP file holds no Web Audio Module effect: a folder with index.js and descriptor.json.'
    )
  }
  return { modules: [...modules.values()], files }
}

async function listFiles(source: ByteSource): Promise<ZipEntry[]> {
  if (!(await isZipFile(source))) throw new UserError("Choose a ZIP file of the plug-in's folder.")
  const options = { subject: 'This plug-in', maxBytes: MAX_PLUGIN_ARCHIVE_BYTES }
  const files = (await listZipEntries(source, options))
    .map((entry) => ({ ...entry, name: entry.name.replaceAll('\\', '/') }))
    .filter(({ name }) => !name.endsWith('/'))
  if (files.length > MAX_PLUGIN_ARCHIVE_FILES) {
    const limit = MAX_PLUGIN_ARCHIVE_FILES.toLocaleString('en-US')
    throw new UserError(`This plug-in has too many files. Limit: ${limit} files`)
  }
  if (files.some(({ name }) => URL_WHITESPACE.test(name))) {
    throw new UserError("This plug-in can't be used: it holds a file with an unsafe path.")
  }
  return files
}

async function describeEffect(file: ZipEntry) {
  const { data } = descriptorSchema.safeParse(parseJson(await file.readBytes()))
  if (!data || data.isInstrument || !data.hasAudioInput || !data.hasAudioOutput) return undefined
  const { name, vendor, identifier = `${vendor}.${name}` } = data
  return { id: `wam:${identifier}`, name, vendor }
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes))
  } catch {
    return undefined
  }
}
