import { bytesToHex, concatBytes } from '@noble/hashes/utils.js'
import type { Chunks } from './archive/byte-source'
import { MEGABYTE } from './limits'

export type ComputeSha256 = (bytes: Uint8Array) => Promise<Uint8Array>

export const HASH_BLOCK_BYTES = 4 * MEGABYTE

/**
 * The SHA-256 of the concatenated SHA-256 digests of the content's 4 MiB blocks, in hexadecimal.
 * Phones and browsers have no streaming SHA-256 in native code; hashing by block lets them use
 * their one-shot function on a file of any size.
 */
export async function computeContentHash(
  chunks: Chunks,
  computeSha256: ComputeSha256
): Promise<string> {
  const hasher = createContentHasher(computeSha256)
  for await (const chunk of chunks) await hasher.addChunk(chunk)
  return hasher.finishHash()
}

/** The incremental form of `computeContentHash`. Await each call before the next. */
export function createContentHasher(computeSha256: ComputeSha256) {
  const digests: Uint8Array[] = []
  let block = new Uint8Array(0)
  let blockLength = 0
  let byteCount = 0

  async function hashBlock(): Promise<void> {
    digests.push(await computeSha256(block.subarray(0, blockLength)))
    blockLength = 0
  }

  async function addChunk(chunk: Uint8Array): Promise<void> {
    byteCount += chunk.length
    let offset = 0
    while (offset < chunk.length) {
      const slice = chunk.subarray(offset, offset + HASH_BLOCK_BYTES - blockLength)
      block = ensureCapacity(block, blockLength + slice.length)
      block.set(slice, blockLength)
      offset += slice.length
      blockLength += slice.length
      if (blockLength === HASH_BLOCK_BYTES) await hashBlock()
    }
  }

  async function* addWhileReading(chunks: Chunks): AsyncGenerator<Uint8Array> {
    for await (const chunk of chunks) {
      await addChunk(chunk)
      yield chunk
    }
  }

  async function finishHash(): Promise<string> {
    if (blockLength > 0) await hashBlock()
    return bytesToHex(await computeSha256(concatBytes(...digests)))
  }

  return { addChunk, addWhileReading, finishHash, getByteCount: () => byteCount }
}

/** Grows on demand, because a full block for each of many small files forces garbage collections. */
function ensureCapacity(block: Uint8Array<ArrayBuffer>, byteCount: number) {
  if (byteCount <= block.length) return block
  const grownBlock = new Uint8Array(Math.min(2 * byteCount, HASH_BLOCK_BYTES))
  grownBlock.set(block)
  return grownBlock
}
