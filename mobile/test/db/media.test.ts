import { createId } from '@tonekiln/rig/model/fields'
import { beforeEach, describe, expect, test } from 'vitest'
import { listMediaHashes, readMedia, removeUnreferencedMedia, storeMedia } from '@/db/media'
import { saveRecord } from '@/stores/records'
import { startTestStorage } from '../support/test-storage'

const BYTES = Uint8Array.of(1, 2, 3)

let storage
beforeEach(async () => {
  storage = await startTestStorage()
})

const listTemporaryFiles = () => storage.services.files.list('temporary')

test('equal content is stored once, however it is chunked', async () => {
  const { contentHash } = await storeMedia([BYTES])
  await storeMedia([BYTES.subarray(0, 1), BYTES.subarray(1)])
  expect(await listMediaHashes()).toEqual([contentHash])
  expect(await readMedia(contentHash)).toEqual(BYTES)
})

test('content with an unexpected hash leaves no file', async () => {
  await expect(storeMedia([BYTES], 'a'.repeat(64))).rejects.toThrow('damaged')
  expect([...(await listMediaHashes()), ...(await listTemporaryFiles())]).toEqual([])
})

test('a disk that fills part-way gives a clear error and leaves no file', async () => {
  function* failAfterOneChunk() {
    yield BYTES
    throw new Error('ENOSPC: no space left on device')
  }
  await expect(storeMedia(failAfterOneChunk())).rejects.toThrow("this device's storage is full")
  expect([...(await listMediaHashes()), ...(await listTemporaryFiles())]).toEqual([])
})

test('a hash that is a path is refused', async () => {
  await expect(readMedia('../tonekiln.db')).rejects.toThrow()
})

test('a start removes the temporary files of an interrupted write', async () => {
  await storage.services.files.write('temporary/partial', [BYTES])
  await storage.restart()
  expect(await listTemporaryFiles()).toEqual([])
})

describe('cleanup', () => {
  const CONTENT_HASH = 'b'.repeat(64)
  const writeEarlierMedia = () => storage.services.files.write(`media/${CONTENT_HASH}`, [BYTES])

  test('removes media that no row names', async () => {
    await writeEarlierMedia()
    await removeUnreferencedMedia()
    expect(await listMediaHashes()).toEqual([])
  })

  test('keeps media that a record names', async () => {
    await writeEarlierMedia()
    await saveRecord('setting', { id: 'inputFile', value: CONTENT_HASH, updatedAt: 0 })
    await removeUnreferencedMedia()
    expect(await listMediaHashes()).toEqual([CONTENT_HASH])
  })

  test('keeps media that only a damaged row names', async () => {
    await writeEarlierMedia()
    storage.connection
      .prepare("INSERT INTO records (kind, id, updated_at, body) VALUES ('loop', ?, 1, ?)")
      .run(createId(), `{"contentHash":"${CONTENT_HASH}"`)
    await removeUnreferencedMedia()
    expect(await listMediaHashes()).toEqual([CONTENT_HASH])
  })

  test('keeps media whose row is not written yet', async () => {
    const { contentHash } = await storeMedia([BYTES])
    await removeUnreferencedMedia()
    expect(await listMediaHashes()).toEqual([contentHash])
  })
})
