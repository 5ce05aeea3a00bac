import { createHash } from 'node:crypto'
import { expect, test } from 'vitest'
import { createByteSource, readChunks } from '../src/archive/byte-source'
import { computeContentHash, HASH_BLOCK_BYTES } from '../src/content-hash'

const computeSha256 = async (bytes) => createHash('sha256').update(bytes).digest()

test.each([65_537, HASH_BLOCK_BYTES, 3 * HASH_BLOCK_BYTES])(
  'the hash is that of the block digests, in chunks of %i bytes',
  async (chunkBytes) => {
    const blocks = [
      Buffer.alloc(HASH_BLOCK_BYTES, 'first'),
      Buffer.alloc(HASH_BLOCK_BYTES, 'second'),
      Buffer.from('last'),
    ]
    const digests = await Promise.all(blocks.map(computeSha256))
    const expectedHash = (await computeSha256(Buffer.concat(digests))).toString('hex')
    const chunks = readChunks(createByteSource(Buffer.concat(blocks)), chunkBytes)
    expect(await computeContentHash(chunks, computeSha256)).toBe(expectedHash)
  }
)
