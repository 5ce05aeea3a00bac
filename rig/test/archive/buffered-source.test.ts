import fastCheck from 'fast-check'
import { expect, test, vi } from 'vitest'
import { createBufferedSource } from '../../src/archive/buffered-source'
import { createByteSource } from '../../src/archive/byte-source'

const PAGE_BYTES = 8
const BYTES = Uint8Array.from({ length: 203 }, (_, index) => index)

test('gives the same bytes as its source for any reads', async () => {
  const range = fastCheck.tuple(fastCheck.nat(BYTES.length), fastCheck.nat(2 * PAGE_BYTES))
  const ranges = fastCheck.array(range, { minLength: 30 })
  const property = fastCheck.asyncProperty(ranges, async (reads) => {
    const source = createBufferedSource(createByteSource(BYTES), PAGE_BYTES)
    const expected = reads.map(([offset, length]) => BYTES.subarray(offset, offset + length))
    expect(await Promise.all(reads.map(([offset, length]) => source.read(offset, length)))).toEqual(
      expected
    )
  })
  await fastCheck.assert(property)
})

test('reads a page once for concurrent reads within it', async () => {
  const read = vi.fn(createByteSource(BYTES).read)
  const source = createBufferedSource({ size: BYTES.length, read }, PAGE_BYTES)
  await Promise.all([source.read(8, 2), source.read(12, 4)])
  expect(read.mock.calls).toEqual([[8, PAGE_BYTES]])
})

test('does not cache a failed read', async () => {
  const read = vi.fn(createByteSource(BYTES).read).mockRejectedValueOnce(new Error('Busy'))
  const source = createBufferedSource({ size: BYTES.length, read }, PAGE_BYTES)
  await expect(source.read(1, 1)).rejects.toThrow('Busy')
  expect(await source.read(1, 1)).toEqual(Uint8Array.of(1))
})
