import { once } from 'node:events'
import { createServer } from 'node:http'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { SessionExpiredError } from '@/services/cloud/cloud-errors'
import { sendRequest } from '@/services/cloud/send-request'
import { ACCOUNT, deleteAccount, signOut } from '@/stores/cloud/account'
import { fetchBackups } from '@/stores/cloud/backups'
import { useSessionStore } from '@/stores/cloud/session'
import { getSetting } from '@/stores/settings'
import { advanceClock, startTestServer } from '../../../server/test/support/test-server'
import { listNames, savePresetNamed, startTestDevice } from '../support/test-device'

async function startSignedIn() {
  const server = await startTestServer()
  const device = await startTestDevice(server)
  await device.signIn()
  const requestedPaths = []
  server.httpServer.prependListener('request', ({ url }) => requestedPaths.push(url))
  return { server, device, requestedPaths }
}

describe('a token', () => {
  test('that has expired is refreshed before the request', async () => {
    const { requestedPaths } = await startSignedIn()
    advanceClock(3600_000)
    await fetchBackups()
    expect(requestedPaths).toEqual(['/auth/refresh', '/backups'])
  })

  test('is refreshed once for concurrent requests', async () => {
    const { requestedPaths } = await startSignedIn()
    advanceClock(3600_000)
    await Promise.all([fetchBackups(), fetchBackups()])
    expect(requestedPaths).toEqual(['/auth/refresh', '/backups', '/backups'])
  })

  test('that is refused leads to one refresh and then the sign-in prompt', async () => {
    const { server, requestedPaths } = await startSignedIn()
    server.storage.database.runStatement('DELETE FROM sessions')
    await expect(fetchBackups()).rejects.toThrow(SessionExpiredError)
    expect(requestedPaths).toEqual(['/backups', '/auth/refresh'])
    expect(useSessionStore.getState().isExpired).toBe(true)
  })

  test('that cannot be refreshed while the server is down keeps its session', async () => {
    const { server } = await startSignedIn()
    advanceClock(3600_000)
    server.httpServer.close().closeAllConnections()
    await expect(fetchBackups()).rejects.toThrow('Offline, try later')
    expect(useSessionStore.getState().isExpired).toBe(false)
  })
})

describe('a request', () => {
  async function startScriptedRequest() {
    const server = createServer().listen(0, '127.0.0.1')
    await once(server, 'listening')
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
    onTestFinished(() => {
      vi.useRealTimers()
      server.close().closeAllConnections()
    })
    const services = {
      serverUrl: `http://127.0.0.1:${server.address().port}`,
      network: { isOnline: async () => true },
    }
    const progress = new EventTarget()
    const onBytesReceived = () => progress.dispatchEvent(new Event('bytes'))
    const outcome = sendRequest(services, { url: '/', onBytesReceived }).then(
      ({ data }) => data,
      ({ message }) => message
    )
    const [, response] = await once(server, 'request')
    return { outcome, response, progress }
  }

  test('counts as offline after 8 s without progress', async () => {
    const { outcome } = await startScriptedRequest()
    vi.advanceTimersByTime(8000)
    expect(await outcome).toBe('Offline, try later')
  })

  test('may take longer than 8 s while bytes arrive', async () => {
    const { outcome, response, progress } = await startScriptedRequest()
    vi.advanceTimersByTime(7900)
    response.write('slow ')
    await once(progress, 'bytes')
    vi.advanceTimersByTime(7900)
    response.end('reply')
    expect(await outcome).toBe('slow reply')
  })

  test("counts a proxy's error page as offline", async () => {
    const { outcome, response } = await startScriptedRequest()
    response.writeHead(502).end('<h1>Bad Gateway</h1>')
    expect(await outcome).toBe('Offline, try later')
  })
})

test('sign-out revokes the session and erases its tokens', async () => {
  const { server, device } = await startSignedIn()
  const tokens = await device.tokenStore.load()
  await signOut()
  expect((await server.anonymous.post('/auth/refresh', tokens)).status).toBe(401)
  expect(await device.tokenStore.load()).toBeUndefined()
})

test('deleting the account keeps the local data', async () => {
  await startSignedIn()
  await savePresetNamed('Lead')
  await deleteAccount()
  expect([getSetting(ACCOUNT), listNames('preset')]).toEqual([null, ['Default', 'Lead']])
})
