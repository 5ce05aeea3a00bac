import { readChunks, type Chunks } from '@tonekiln/rig/archive/byte-source'
import type { FileStore } from '../storage/storage-services'
import { writeAtomically } from '../storage/write-atomically'
import { connectTopic, type BridgeMethod } from './bridge'

const callFiles = connectTopic<{
  getSize: BridgeMethod<{ path: string }, { size: number | null }>
  read: BridgeMethod<{ path: string; offset: number; length: number }>
  list: BridgeMethod<{ directory: string }, { names: string[] }>
  append: BridgeMethod<{ path: string }>
  move: BridgeMethod<{ sourcePath: string; destinationPath: string }>
  remove: BridgeMethod<{ path: string }>
}>('files')

export const fileStore: FileStore = {
  write: (path, chunks) =>
    writeAtomically(fileStore, path, (temporaryPath) => writeChunks(temporaryPath, chunks)),

  async open(path) {
    const { size } = await callFiles('getSize', { path })
    if (size === null) return undefined
    return {
      size,
      read: async (offset, length) => (await callFiles('read', { path, offset, length })).bytes,
    }
  },

  async move(sourcePath, destinationPath) {
    await callFiles('move', { sourcePath, destinationPath })
  },

  async remove(path) {
    await callFiles('remove', { path })
  },

  list: async (directory) => (await callFiles('list', { directory })).names,

  async getUploadBody(path) {
    const source = await fileStore.open(path)
    if (!source) throw new Error(`The file at path ${path} does not exist`)
    const parts: Blob[] = []
    for await (const chunk of readChunks(source)) parts.push(new Blob([chunk as BufferSource]))
    return new Blob(parts)
  },

  requestPersistence: async () => true,
}

async function writeChunks(path: string, chunks: Chunks): Promise<void> {
  // Creates the file even if there are no chunks.
  await callFiles('append', { path })
  for await (const chunk of chunks) await callFiles('append', { path }, chunk)
}
