import type { ByteSource } from '@tonekiln/rig/archive/byte-source'

export function createBlobSource(blob: Blob): ByteSource {
  return {
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  }
}
