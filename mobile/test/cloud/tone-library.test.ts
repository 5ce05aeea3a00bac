import { inspectImpulseResponse } from '@tonekiln/engine/impulse-response/inspect-impulse-response'
import { truncateSync } from 'node:fs'
import { expect, test } from 'vitest'
import { listMediaHashes } from '@/db/media'
import { setToneLibraryLink } from '@/stores/cloud/account'
import { downloadTone, searchTones, useToneSearchStore } from '@/stores/cloud/tone-library'
import { listRecords } from '@/stores/records'
import { addExampleTones } from '../../../server/dev/example-tones'
import { startTestServer } from '../../../server/test/support/test-server'
import { startTestDevice } from '../support/test-device'

const jobs = { runJob: async (_name, { bytes }) => inspectImpulseResponse(bytes) }

async function findCabinet() {
  const server = await startTestServer()
  await addExampleTones(server.storage)
  await (await startTestDevice(server, { jobs })).signIn()
  await setToneLibraryLink(true)
  await searchTones({ q: 'porcelain', kind: 'ir' })
  return { server, tone: useToneSearchStore.getState().tones[0] }
}

test('a download lands in the library with its source and remote id', async () => {
  const { tone } = await findCabinet()
  await downloadTone(tone)
  expect(listRecords('modelFile')).toMatchObject([
    { name: 'Porcelain 1x12', source: 'online', remoteId: tone.id },
  ])
})

test('an interrupted download leaves nothing', async () => {
  const { server, tone } = await findCabinet()
  server.httpServer.removeAllListeners('request').on('request', (_request, response) => {
    response
      .writeHead(206, { 'Content-Length': tone.sizeBytes })
      .write('RIFF', () => response.destroy())
  })
  await expect(downloadTone(tone)).rejects.toThrow('Offline, try later')
  expect([listRecords('modelFile'), await listMediaHashes()]).toEqual([[], []])
})

test('a download that does not match its hash leaves nothing', async () => {
  const { server, tone } = await findCabinet()
  truncateSync(server.storage.getTonePath(tone.contentHash), 2000)
  await expect(downloadTone(tone)).rejects.toThrow('damaged')
  expect([listRecords('modelFile'), await listMediaHashes()]).toEqual([[], []])
})
