import type { ByteSource, Chunks } from '@tonekiln/rig/archive/byte-source'
import { createId } from '@tonekiln/rig/model/fields'
import { Directory, FileMode, Paths, type File } from 'expo-file-system'
import { yieldThreadIfDue } from './yield-thread'

const SCRATCH_DIRECTORY_NAME = 'scratch'

export function createFileSource(file: File): ByteSource {
  return {
    size: file.size,
    async read(offset, length) {
      const bytes = readRange(file, offset, length)
      await yieldThreadIfDue()
      return bytes
    },
  }
}

export async function writeChunks(file: File, chunks: Chunks): Promise<void> {
  file.create({ intermediates: true, overwrite: true })
  const handle = file.open(FileMode.WriteOnly)
  try {
    for await (const chunk of chunks) {
      handle.writeBytes(chunk)
      await yieldThreadIfDue()
    }
  } finally {
    handle.close()
  }
}

/** A new directory for files that are needed until the app exits, at the latest. */
export function createScratchDirectory(): Directory {
  const directory = new Directory(Paths.cache, SCRATCH_DIRECTORY_NAME, createId())
  directory.create({ intermediates: true })
  return directory
}

/** Call at start-up, since the system ends an app without notice. */
export function removeScratchDirectories(): void {
  removeDirectory(new Directory(Paths.cache, SCRATCH_DIRECTORY_NAME))
}

export function removeDirectory(directory: Directory): void {
  if (directory.exists) directory.delete()
}

function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly)
  try {
    handle.offset = offset
    return handle.readBytes(length)
  } finally {
    handle.close()
  }
}
