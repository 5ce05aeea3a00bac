import type { PluginDescription } from '@tonekiln/engine/hosting/plugin-instance'
import type { ZipEntry } from '@tonekiln/rig/archive/zip-reader'
import { createId } from '@tonekiln/rig/model/fields'

/** `path` leads from the root of its archive to the module's `index.js`. */
export type ArchivedModule = PluginDescription & { path: string }
/** Each archive is unpacked into a cache named `directory`, since its modules may share files. */
type StoredModule = ArchivedModule & { directory: string }

/** The path that public/plugin-files.js answers for. */
const ROOT_PATH = '/plugin-files/'
const INDEX_PATH = `${ROOT_PATH}index-v1.json`
/** Browsers insist on these types, and detect the others. */
const CONTENT_TYPES = new Map([
  ['css', 'text/css'],
  ['js', 'text/javascript'],
  ['json', 'application/json'],
  ['mjs', 'text/javascript'],
  ['svg', 'image/svg+xml'],
  ['wasm', 'application/wasm'],
])

export async function listModules(): Promise<StoredModule[]> {
  const response = await caches.match(INDEX_PATH, { cacheName: ROOT_PATH })
  return response ? response.json() : []
}

export async function findModuleUrl(pluginId: string): Promise<string | undefined> {
  const module = (await listModules()).find(({ id }) => id === pluginId)
  return module && getFileUrl(module.directory, module.path)
}

/** Replaces earlier versions of `modules`, once all of `files` are stored. */
export async function storeModules(modules: ArchivedModule[], files: ZipEntry[]): Promise<void> {
  const directory = `${ROOT_PATH}${createId()}/`
  try {
    const cache = await caches.open(directory)
    for (const file of files)
      await cache.put(getFileUrl(directory, file.name), await readFile(file))
  } catch (error) {
    await caches.delete(directory)
    throw error
  }
  await replaceModules(
    modules.map(({ id }) => id),
    modules.map((module) => ({ ...module, directory }))
  )
}

export function removeModule(pluginId: string): Promise<void> {
  return replaceModules([pluginId], [])
}

async function replaceModules(removedIds: string[], added: StoredModule[]): Promise<void> {
  const previous = await listModules()
  const modules = [...previous.filter(({ id }) => !removedIds.includes(id)), ...added]
  await (await caches.open(ROOT_PATH)).put(INDEX_PATH, new Response(JSON.stringify(modules)))
  for (const { directory } of previous) {
    if (!modules.some((module) => module.directory === directory)) await caches.delete(directory)
  }
}

/** Escapes a name exactly as a module's relative import of it would be escaped. */
function getFileUrl(directory: string, path: string): string {
  const url = new URL(location.origin)
  url.pathname = directory + path.replaceAll('%', '%25')
  return url.href
}

async function readFile(file: ZipEntry): Promise<Response> {
  const extension = file.name.slice(file.name.lastIndexOf('.') + 1).toLowerCase()
  const headers = { 'Content-Type': CONTENT_TYPES.get(extension) ?? 'application/octet-stream' }
  return new Response((await file.readBytes()) as BufferSource, { headers })
}
