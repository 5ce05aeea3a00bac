import { MAX_SYNC_PAGE_CHANGES } from '@tonekiln/rig/api/sync'
import fastCheck from 'fast-check'
import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { hashContent } from '../src/storage/file-content'
import { createForm } from './support/http-client'
import { advanceClock, startTestServer } from './support/test-server'

const EMAIL = 'ada@example.com'
const REPLICA_ID = randomUUID()
const media = Buffer.from('loop audio')
const contentHash = await hashContent([media])

const createChange = (data: unknown = {}, id: string = randomUUID()) => ({
  kind: 'loop',
  id,
  updatedAt: Date.now(),
  data,
})
const push = (user, changes, replicaId = randomUUID()) =>
  user.put('/sync', { replicaId, sentAt: Date.now(), changes })
const pull = async (user, params = {}) => (await user.get('/sync', { params })).data
const uploadMedia = (user, bytes = media) =>
  user.put(`/sync/media/${contentHash}`, createForm('media', bytes))

test('refuses a free account', async () => {
  const user = await (await startTestServer()).signIn()
  const responses = [await user.get('/sync'), await push(user, []), await uploadMedia(user)]
  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403])
})

test('returns only the changes after the cursor', async () => {
  const user = await (await startTestServer()).signInAsPro()
  await push(user, [createChange()])
  const { cursor } = await pull(user)
  const tombstone = createChange(null)
  await push(user, [tombstone])
  expect((await pull(user, { cursor })).changes).toEqual([tombstone])
})

test('does not send a replica its own changes', async () => {
  const user = await (await startTestServer()).signInAsPro()
  const replicaId = randomUUID()
  await push(user, [createChange()], replicaId)
  expect((await pull(user, { replicaId })).changes).toEqual([])
})

test('sends a replica its own changes up to baseRevision', async () => {
  const user = await (await startTestServer()).signInAsPro()
  const [replicaId, earlierChange] = [randomUUID(), createChange()]
  await push(user, [earlierChange], replicaId)
  const { baseRevision } = (await push(user, [createChange()], replicaId)).data
  expect((await pull(user, { replicaId, baseRevision })).changes).toEqual([earlierChange])
})

test('returns a record that was pushed as JSON text as an object', async () => {
  const user = await (await startTestServer()).signInAsPro()
  const record = fastCheck.dictionary(fastCheck.string(), fastCheck.jsonValue())
  const recordId = fastCheck.string({ unit: 'grapheme', minLength: 1, maxLength: 4 })
  const property = fastCheck.asyncProperty(
    record.map(JSON.stringify),
    recordId,
    async (json, id) => {
      const change = createChange(json, id)
      const { baseRevision: cursor } = (await push(user, [change], REPLICA_ID)).data
      expect((await pull(user, { cursor })).changes).toEqual([
        { ...change, data: JSON.parse(json) },
      ])
    }
  )
  await fastCheck.assert(property, { numRuns: 20 })
})

test.each(['', '[]', '{"name":', '{}},{"kind":"loop"'])(
  'refuses the record text %j',
  async (json) => {
    const user = await (await startTestServer()).signInAsPro()
    expect((await push(user, [createChange(), createChange(json)])).status).toBe(400)
    expect((await pull(user)).changes).toEqual([])
  }
)

test('splits a long pull into pages', async () => {
  const user = await (await startTestServer()).signInAsPro()
  await push(
    user,
    Array.from({ length: MAX_SYNC_PAGE_CHANGES }, () => createChange())
  )
  const lastChange = createChange()
  await push(user, [lastChange])
  const { cursor, hasMore } = await pull(user)
  expect(hasMore).toBe(true)
  expect(await pull(user, { cursor })).toMatchObject({ changes: [lastChange], hasMore: false })
})

test('stores nothing of a push with one malformed change', async () => {
  const user = await (await startTestServer()).signInAsPro()
  expect((await push(user, [createChange(), { kind: 'loop' }])).status).toBe(400)
  expect((await pull(user)).changes).toEqual([])
})

test('refuses media that does not match its hash', async () => {
  const server = await startTestServer()
  expect((await uploadMedia(await server.signInAsPro(), Buffer.from('other'))).status).toBe(400)
  expect(server.listStoredFiles()).toEqual([])
})

test('refuses media over the quota', async () => {
  const server = await startTestServer({ syncQuotaBytes: media.length - 1 })
  expect((await uploadMedia(await server.signInAsPro())).status).toBe(413)
  expect(server.listStoredFiles()).toEqual([])
})

test('keeps fresh media whose record has not arrived yet', async () => {
  const server = await startTestServer()
  const user = await server.signInAsPro()
  await uploadMedia(user)
  await push(user, [createChange()])
  expect(server.listStoredFiles()).toEqual([contentHash])
})

test('deletes media with the last record that owns it', async () => {
  const server = await startTestServer()
  const owners = [createChange({ contentHash }), createChange({ contentHash })]
  await uploadMedia(await server.signInAsPro(EMAIL))
  advanceClock(48 * 3600_000)
  const user = await server.signIn(EMAIL)
  await push(user, owners)
  await push(user, [createChange(null, owners[0].id)])
  expect(server.listStoredFiles()).toEqual([contentHash])
  await push(user, [createChange(null, owners[1].id)])
  expect(server.listStoredFiles()).toEqual([])
})
