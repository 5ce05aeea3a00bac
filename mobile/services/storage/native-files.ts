import type { ByteSource, Chunks } from '@tonekiln/rig/archive/byte-source'
import { FileMode, type File } from 'expo-file-system'

export function createFileSource(file: File): ByteSource {
  return {
    size: file.size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly)
      try {
        handle.offset = offset
        return handle.readBytes(length)
      } finally {
        handle.close()
      }
    },
  }
}

export async function writeChunks(file: File, chunks: Chunks): Promise<void> {
  file.create({ intermediates: true, overwrite: true })
  const handle = file.open(FileMode.WriteOnly)
  try {
    for await (const chunk of chunks) handle.writeBytes(chunk)
  } finally {
    handle.close()
  }
}
