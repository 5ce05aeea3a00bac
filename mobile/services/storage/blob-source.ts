import type { ByteSource } from '@tonekiln/rig/archive/byte-source'

export function createBlobSource(blob: Blob): ByteSource {
  return {
    size: blob.size,
    async read(offset, length) {
      // In Chromium, `slice` is a synchronous call to another process.
      const isWholeBlob = offset === 0 && length >= blob.size
      const part = isWholeBlob ? blob : blob.slice(offset, offset + length)
      return new Uint8Array(await part.arrayBuffer())
    },
  }
}
