import type { ByteSource, Chunks } from '@tonekiln/rig/archive/byte-source'
import { MEGABYTE } from '@tonekiln/rig/limits'
import { createId } from '@tonekiln/rig/model/fields'
import { clamp } from '@tonekiln/rig/numbers'
import { Directory, FileMode, Paths, type File } from 'expo-file-system'
import { yieldThreadIfDue } from './yield-thread'

const SCRATCH_DIRECTORY_NAME = 'scratch'
/** Android copies each read and write through the Java heap, which a long track would exhaust. */
const MAX_TRANSFER_BYTES = 4 * MEGABYTE

export function createFileSource(file: File): ByteSource {
  const { size } = file
  return {
    size,
    read: (offset, length) => readRange(file, offset, clamp(size - offset, 0, length)),
  }
}

export async function writeChunks(file: File, chunks: Chunks): Promise<void> {
  file.create({ intermediates: true, overwrite: true })
  const handle = file.open(FileMode.WriteOnly)
  try {
    for await (const chunk of chunks) {
      await transferInPieces(chunk, (piece) => handle.writeBytes(piece))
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

async function readRange(file: File, offset: number, length: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(length)
  const handle = file.open(FileMode.ReadOnly)
  try {
    handle.offset = offset
    await transferInPieces(bytes, (piece) => piece.set(handle.readBytes(piece.length)))
    return bytes
  } finally {
    handle.close()
  }
}

async function transferInPieces(bytes: Uint8Array, transferPiece: (piece: Uint8Array) => void) {
  for (let offset = 0; offset < bytes.length; offset += MAX_TRANSFER_BYTES) {
    transferPiece(bytes.subarray(offset, offset + MAX_TRANSFER_BYTES))
    await yieldThreadIfDue()
  }
}
