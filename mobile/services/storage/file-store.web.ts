import type { Chunks } from '@tonekiln/rig/archive/byte-source'
import { createBlobSource } from './blob-source'
import type { FileStore } from './storage-services'
import { writeAtomically } from './write-atomically'

/** Chromium, Firefox and Safari implement `move`, which TypeScript's DOM types lack. */
interface MovableFileHandle extends FileSystemFileHandle {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>
}

/** Every look-up is a round trip to the browser's storage process. */
const directoryCache = new Map<string, FileSystemDirectoryHandle>()

/** Stores files in the origin private file system. */
export const fileStore: FileStore = {
  write: (path, chunks) =>
    writeAtomically(fileStore, path, (temporaryPath) => writeChunks(temporaryPath, chunks)),

  open: (path) => getFile(path).then(createBlobSource, ignoreNotFound),

  async move(sourcePath, destinationPath) {
    const [directoryName, name] = destinationPath.split('/')
    const handle = (await getFileHandle(sourcePath)) as MovableFileHandle
    await handle.move(await getDirectory(directoryName, { create: true }), name)
  },

  async remove(path) {
    const [directoryName, name] = path.split('/')
    const directory = await getDirectory(directoryName).catch(ignoreNotFound)
    await directory?.removeEntry(name).catch(ignoreNotFound)
  },

  async list(directoryName) {
    const directory = await getDirectory(directoryName).catch(ignoreNotFound)
    return directory ? Array.fromAsync(directory.keys()) : []
  },

  getUploadBody: getFile,

  requestPersistence: () => navigator.storage.persist(),
}

async function writeChunks(path: string, chunks: Chunks): Promise<void> {
  const handle = await getFileHandle(path, { create: true })
  const stream = await handle.createWritable()
  try {
    for await (const chunk of chunks) await stream.write(chunk as BufferSource)
  } catch (error) {
    await stream.abort()
    throw error
  }
  await stream.close()
}

async function getFile(path: string): Promise<File> {
  const handle = await getFileHandle(path)
  return handle.getFile()
}

async function getFileHandle(path: string, options?: FileSystemGetFileOptions) {
  const [directoryName, name] = path.split('/')
  const directory = await getDirectory(directoryName, options)
  return directory.getFileHandle(name, options)
}

async function getDirectory(name: string, options?: FileSystemGetDirectoryOptions) {
  const cachedDirectory = directoryCache.get(name)
  if (cachedDirectory) return cachedDirectory
  const root = await navigator.storage.getDirectory()
  const directory = await root.getDirectoryHandle(name, options)
  directoryCache.set(name, directory)
  return directory
}

function ignoreNotFound(error: unknown): undefined {
  if (error instanceof DOMException && error.name === 'NotFoundError') return undefined
  throw error
}
