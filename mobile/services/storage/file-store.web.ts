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
  // `createWritable` is atomic, but a crash before it closes would leave an empty file at `path`.
  write(path, chunks) {
    let handle: FileSystemFileHandle
    const move = () => moveFile(handle, path)
    return writeAtomically({ ...fileStore, move }, path, async (temporaryPath) => {
      handle = await getFileHandle(temporaryPath, { create: true })
      await writeChunks(handle, chunks)
    })
  },

  open: (path) => getFile(path).then(createBlobSource, ignoreNotFound),

  move: async (sourcePath, destinationPath) =>
    moveFile(await getFileHandle(sourcePath), destinationPath),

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

async function moveFile(handle: FileSystemFileHandle, destinationPath: string): Promise<void> {
  const [directoryName, name] = destinationPath.split('/')
  const directory = await getDirectory(directoryName, { create: true })
  await (handle as MovableFileHandle).move(directory, name)
}

async function writeChunks(handle: FileSystemFileHandle, chunks: Chunks): Promise<void> {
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
