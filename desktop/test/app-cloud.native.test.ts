import { expect, test } from 'vitest'
import { startTestServer } from '../../server/test/support/test-server'
import { startDesktopApp } from './support/desktop-app'
import { WAIT_OPTIONS } from './support/jack'
import { queryLibrary } from './support/library'
import { createTestSandbox } from './support/test-sandbox'

const EMAIL = 'player@example.com'

test('a fresh install signs in, gets Pro from its account and backs up', async () => {
  const server = await startTestServer()
  const account = await server.signInAsPro(EMAIL)
  const sandbox = createTestSandbox()
  sandbox.environment.TONEKILN_SERVER_URL = server.url
  const { view } = await startDesktopApp(sandbox)

  await view.queryPage('navigate', '/backup')
  await view.click('Sign in')
  await view.click('Email')
  await view.submitText(EMAIL)
  await view.click('Code')
  await view.submitText(String(server.readCode(EMAIL)))
  await view.click('Back up now')

  await expect.poll(async () => (await account.get('/backups')).data, WAIT_OPTIONS).toHaveLength(1)
  const sql = "SELECT body ->> 'isUnlockedByAccount' FROM install_settings WHERE key = 'proUnlock'"
  expect(queryLibrary(sandbox, sql)).toEqual([1])
})
