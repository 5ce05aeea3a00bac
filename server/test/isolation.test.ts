import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import { createArchive, createFileRecord } from '../../rig/test/support/backup-fixtures'
import { createForm } from './support/http-client'
import { startTestServer } from './support/test-server'

const archive = await createArchive()
const media = Buffer.from('private audio')
const file = await createFileRecord(media)
const mediaPath = `/sync/media/${file.contentHash}`
const change = { kind: 'modelFile', id: file.id, updatedAt: 1, data: file }

const pushChanges = (user, changes) =>
  user.put('/sync', { replicaId: randomUUID(), sentAt: Date.now(), changes })

async function startWithTwoUsers() {
  const server = await startTestServer()
  const [owner, stranger] = [await server.signInAsPro(), await server.signInAsPro()]
  const backupId = (await owner.post('/backups', createForm('archive', archive))).data.id
  await owner.put(mediaPath, createForm('media', media))
  await pushChanges(owner, [change])
  return { server, owner, stranger, backupId }
}

test('every data route refuses a request without a token', async () => {
  const { server, backupId } = await startWithTwoUsers()
  const urls = [
    '/me',
    '/me/purchases',
    '/me/tone-library',
    '/backups',
    `/backups/${backupId}`,
    `/backups/${backupId}/archive`,
    '/sync',
    mediaPath,
    '/tones',
    '/tones/1/file',
  ]
  for (const url of urls) {
    for (const method of ['get', 'post', 'put', 'delete']) {
      expect((await server.anonymous.request({ method, url })).status, `${method} ${url}`).toBe(401)
    }
  }
})

describe('another user', () => {
  test('lists no backups', async () => {
    const { stranger } = await startWithTwoUsers()
    expect((await stranger.get('/backups')).data).toEqual([])
  })

  test('cannot download a backup', async () => {
    const { stranger, backupId } = await startWithTwoUsers()
    expect((await stranger.get(`/backups/${backupId}/archive`)).status).toBe(404)
  })

  test('cannot delete or replace a backup', async () => {
    const { owner, stranger, backupId } = await startWithTwoUsers()
    await stranger.delete(`/backups/${backupId}`)
    await stranger.post('/backups', createForm('archive', archive, { replaces: backupId }))
    expect((await owner.get(`/backups/${backupId}/archive`)).status).toBe(200)
  })

  test('pulls no records', async () => {
    const { stranger } = await startWithTwoUsers()
    expect((await stranger.get('/sync')).data.changes).toEqual([])
  })

  test('cannot overwrite a record with the same id', async () => {
    const { owner, stranger } = await startWithTwoUsers()
    await pushChanges(stranger, [{ ...change, updatedAt: Date.now(), data: null }])
    expect((await owner.get('/sync')).data.changes).toEqual([change])
  })

  test('cannot download media by its hash, even with a record that names it', async () => {
    const { stranger } = await startWithTwoUsers()
    await pushChanges(stranger, [change])
    expect((await stranger.get(mediaPath)).status).toBe(404)
  })

  test('cannot learn that media exists', async () => {
    const { stranger } = await startWithTwoUsers()
    const query = { contentHashes: [file.contentHash] }
    expect((await stranger.post('/sync/media/missing', query)).data).toEqual(query)
  })
})

describe('deleting an account', () => {
  test('removes its files and rows', async () => {
    const { server, owner } = await startWithTwoUsers()
    await owner.delete('/me')
    expect(server.listStoredFiles()).toEqual([])
    for (const table of ['backups', 'sync_records', 'sync_media']) {
      expect(server.storage.database.listRows(`SELECT * FROM ${table}`)).toEqual([])
    }
  })

  test('ends its session and no other', async () => {
    const { owner, stranger } = await startWithTwoUsers()
    await owner.delete('/me')
    expect([(await owner.get('/me')).status, (await stranger.get('/me')).status]).toEqual([
      401, 200,
    ])
  })
})
