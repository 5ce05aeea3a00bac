import type { ByteSource, Chunks } from '@tonekiln/rig/archive/byte-source'
import { computeContentHash } from '@tonekiln/rig/content-hash'
import { createHash } from 'node:crypto'
import { open } from 'node:fs/promises'

export async function computeSha256(bytes: Uint8Array): Promise<Uint8Array> {
  return createHash('sha256').update(bytes).digest()
}

export function hashContent(chunks: Chunks): Promise<string> {
  return computeContentHash(chunks, computeSha256)
}

/** The source is valid until `readSource` settles. */
export async function readFileSource<Result>(
  path: string,
  readSource: (source: ByteSource) => Promise<Result>
): Promise<Result> {
  const file = await open(path)
  try {
    return await readSource({
      size: (await file.stat()).size,
      async read(offset, length) {
        const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset)
        return buffer.subarray(0, bytesRead)
      },
    })
  } finally {
    await file.close()
  }
}
