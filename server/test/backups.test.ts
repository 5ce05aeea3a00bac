import { createPreset } from '@tonekiln/rig/model/defaults'
import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { createArchive, createInvalidArchives } from '../../rig/test/support/backup-fixtures'
import { createForm } from './support/http-client'
import { startTestServer } from './support/test-server'

const validArchive = await createArchive({ preset: [createPreset()] }, [new Uint8Array(3000)])

async function startWithBackups(backupCount, overrides = {}) {
  const server = await startTestServer(overrides)
  const user = await server.signIn()
  const upload = (fields = {}, archive = validArchive) =>
    user.post('/backups', createForm('archive', archive, fields))
  const listIds = async () => (await user.get('/backups')).data.map(({ id }) => id)
  for (let index = 0; index < backupCount; index++) await upload()
  return { server, user, upload, listIds }
}

test('lists a backup with its size and item counts', async () => {
  const { user } = await startWithBackups(1)
  expect((await user.get('/backups')).data).toMatchObject([
    { sizeBytes: validArchive.length, itemCounts: { preset: 1, modelFile: 1 } },
  ])
})

test('returns the archive byte for byte', async () => {
  const { user, listIds } = await startWithBackups(1)
  const { data } = await user.get(`/backups/${(await listIds())[0]}/archive`, {
    responseType: 'arraybuffer',
  })
  expect(new Uint8Array(data)).toEqual(validArchive)
})

test('refuses a fourth backup', async () => {
  const { upload } = await startWithBackups(3)
  expect(await upload()).toMatchObject({ status: 409, data: { message: 'Limit: 3 cloud backups' } })
})

test('keeps three of eight concurrent uploads', async () => {
  const { server, upload } = await startWithBackups(0)
  const responses = await Promise.all(Array.from({ length: 8 }, () => upload()))
  expect(responses.filter(({ status }) => status === 201)).toHaveLength(3)
  expect(server.listStoredFiles()).toHaveLength(3)
})

test('swaps the named backup for the new one', async () => {
  const { server, upload, listIds } = await startWithBackups(3)
  const [newest, middle, oldest] = await listIds()
  const { data } = await upload({ replaces: oldest })
  expect(await listIds()).toEqual([data.id, newest, middle])
  expect(server.listStoredFiles()).toHaveLength(3)
})

test('lets one of two concurrent uploads replace the same backup', async () => {
  const { upload, listIds } = await startWithBackups(3)
  const replaces = (await listIds())[2]
  const responses = await Promise.all([upload({ replaces }), upload({ replaces })])
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409])
})

test.each(await createInvalidArchives())(
  'an upload with %s replaces nothing',
  async (_, archive, reason) => {
    const { server, upload, listIds } = await startWithBackups(1)
    const [replaces] = await listIds()
    expect((await upload({ replaces }, archive)).data.message).toMatch(reason)
    expect(await listIds()).toEqual([replaces])
    expect(server.listStoredFiles()).toEqual([`${replaces}.zip`])
  }
)

test('refuses an upload over the size limit and keeps no part of it', async () => {
  const { server, upload } = await startWithBackups(0, { maxUploadBytes: 1024 })
  expect((await upload()).status).toBe(413)
  expect(server.listStoredFiles()).toEqual([])
})

test('refuses a request without a file', async () => {
  const { user } = await startWithBackups(0)
  expect((await user.post('/backups', {})).status).toBe(400)
})

test.each([
  ['a manual backup', {}],
  ["another install's automatic backup", { automaticInstallId: randomUUID() }],
])('an automatic backup cannot replace %s', async (_, fields) => {
  const { upload } = await startWithBackups(0)
  const replaces = (await upload(fields)).data.id
  expect((await upload({ replaces, automaticInstallId: randomUUID() })).status).toBe(409)
})

test('deleting a backup removes its row and its file', async () => {
  const { server, user, listIds } = await startWithBackups(1)
  await user.delete(`/backups/${(await listIds())[0]}`)
  expect([await listIds(), server.listStoredFiles()]).toEqual([[], []])
})
