import { build } from 'esbuild'
import { spawnSync } from 'node:child_process'
import { readdirSync } from 'node:fs'
import { request } from 'node:http'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { createArchive } from '../../rig/test/support/backup-fixtures'
import { TEST_LOGIN } from '../dev/test-login'
import { createForm, createHttpClient } from './support/http-client'
import { PRODUCTION_ENTRY, startProductionServer } from './support/production-server'
import { createTestDirectory } from './support/test-server'

const EMAIL = 'ada@example.com'

async function startServer(dataDirectory = createTestDirectory()) {
  const server = await startProductionServer({ DATA_DIR: dataDirectory })
  onTestFinished(() => server.stop('SIGKILL'))
  return { ...server, dataDirectory }
}

/** Sends the first half of `form` and leaves the request open. */
async function startPartialUpload(url, token, form) {
  const encoded = new Response(form)
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': encoded.headers.get('content-type'),
  }
  const body = Buffer.from(await encoded.arrayBuffer())
  request(`${url}/backups`, { method: 'POST', headers })
    .on('error', () => undefined)
    .write(body.subarray(0, body.length / 2))
}

test('refuses to start without its settings, and names each', () => {
  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', PRODUCTION_ENTRY], {
    env: {},
    encoding: 'utf8',
    timeout: 60_000,
  })
  expect(status).toBe(1)
  expect(stderr).toMatch(/TOKEN_SECRET: .*\nSMTP_URL: .*\nMAIL_FROM: .*\n$/)
})

test('signs in through SMTP without logging a secret', async () => {
  const server = await startServer()
  const user = await server.signIn(EMAIL)
  expect((await user.get('/me')).data.email).toBe(EMAIL)
  await server.stop()
  const loggedWords = server.readLog().split(/[^\w.@-]+/)
  expect(loggedWords).toContain('login')
  for (const secret of [EMAIL, server.readCode(EMAIL), ...Object.values(user.tokens)]) {
    expect(loggedWords).not.toContain(secret)
  }
})

test('closes its database and exits with 0 on SIGTERM', async () => {
  const { stop, dataDirectory } = await startServer()
  expect(await stop()).toBe(0)
  expect(readdirSync(dataDirectory)).not.toContain('tonekiln.sqlite-wal')
})

test('loses nothing when killed during an upload that replaces a backup', async () => {
  const archive = await createArchive({}, [new Uint8Array(50_000)])
  const { url, signIn, stop, dataDirectory } = await startServer()
  const user = await signIn(EMAIL)
  const backup = (await user.post('/backups', createForm('archive', archive))).data
  const listStagedFiles = () => readdirSync(join(dataDirectory, 'uploads'))
  await startPartialUpload(
    url,
    user.tokens.token,
    createForm('archive', archive, { replaces: backup.id })
  )
  await expect.poll(listStagedFiles, { timeout: 30_000 }).toHaveLength(1)

  await stop('SIGKILL')

  const client = createHttpClient((await startServer(dataDirectory)).url, user.tokens.token)
  expect((await client.get('/backups')).data).toEqual([backup])
  const { data } = await client.get(`/backups/${backup.id}/archive`, {
    responseType: 'arraybuffer',
  })
  expect(data.equals(archive)).toBe(true)
  expect(listStagedFiles()).toEqual([])
})

test('imports no stand-in and holds no test login', async () => {
  const { metafile, outputFiles } = await build({
    entryPoints: [PRODUCTION_ENTRY],
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    metafile: true,
    write: false,
  })
  const sourcePaths = Object.keys(metafile.inputs)
  expect(sourcePaths).toContain('server/src/accounts/auth-routes.ts')
  expect(sourcePaths.filter((path) => !path.startsWith('server/src/'))).toEqual([])
  expect(outputFiles[0].text).not.toMatch(
    new RegExp(`${TEST_LOGIN.email}|${TEST_LOGIN.code}|dev-purchase`)
  )
})
