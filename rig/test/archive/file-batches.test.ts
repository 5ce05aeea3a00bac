import { setImmediate } from 'node:timers/promises'
import { expect, test } from 'vitest'
import {
  MAX_BATCH_BYTES,
  MAX_BATCH_FILES,
  processInBatches,
  splitIntoBatches,
} from '../../src/archive/file-batches'

const createFiles = (sizes) => sizes.map((size) => ({ size }))
const listBatchLengths = (sizes) =>
  Array.from(splitIntoBatches(createFiles(sizes)), ({ length }) => length)

test('small files share a batch up to the file limit', () => {
  expect(listBatchLengths(Array(MAX_BATCH_FILES + 1).fill(1))).toEqual([MAX_BATCH_FILES, 1])
})

test('a large file is alone in its batch', () => {
  expect(listBatchLengths([MAX_BATCH_BYTES + 1, 1, 1, MAX_BATCH_BYTES, 1])).toEqual([1, 2, 1, 1])
})

test('a failure lets its batch finish and starts no other', async () => {
  const finishedSizes = []
  const result = processInBatches(createFiles([1, 2, MAX_BATCH_BYTES]), async ({ size }) => {
    if (size === 1) throw new Error('Write failed')
    await setImmediate()
    finishedSizes.push(size)
  })
  await expect(result).rejects.toThrow('Write failed')
  expect(finishedSizes).toEqual([2])
})
