import type { ByteSource } from '@tonekiln/rig/archive/byte-source'
import { isZipFile, listZipEntries, type ZipEntry } from '@tonekiln/rig/archive/zip-reader'
import { MAX_PLUGIN_ARCHIVE_BYTES } from '@tonekiln/rig/limits'
import { nameSchema } from '@tonekiln/rig/model/fields'
import { UserError } from '@tonekiln/rig/user-error'
import { z } from 'zod'
import type { ArchivedModule } from './module-store'

const DESCRIPTOR_NAME = /(^|\/)descriptor\.json$/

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
  if (!(await isZipFile(source))) throw new UserError("Choose a ZIP file of the plug-in's folder.")
  const options = { subject: 'This plug-in', maxBytes: MAX_PLUGIN_ARCHIVE_BYTES }
  const files = (await listZipEntries(source, options))
    .map((entry) => ({ ...entry, name: entry.name.replaceAll('\\', '/') }))
    .filter(({ name }) => !name.endsWith('/'))
  const fileNames = new Set(files.map(({ name }) => name))
  const modules = new Map<string, ArchivedModule>()
  for (const file of files.filter(({ name }) => DESCRIPTOR_NAME.test(name))) {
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
