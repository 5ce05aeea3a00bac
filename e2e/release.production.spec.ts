import Database from 'better-sqlite3'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { measureRmsDecibels } from '../engine/test/support/measurements'
import { TEST_LOGIN } from '../server/dev/test-login'
import { startProductionServer } from '../server/test/support/production-server'
import { OWNS_PRO_KEY } from './support/app'
import { measureDistortionDb } from './support/chain-editor'
import { getButton, signInWithCode } from './support/cloud'
import { test as appTest, expect } from './support/fixtures'
import { addPluginBlock, readPluginFiles } from './support/plugins'

const STAND_IN_MARKERS = ['dev-purchase:', 'dev-push-token', 'localhost:8787', OWNS_PRO_KEY]

const test = appTest.extend<{ server: Awaited<ReturnType<typeof startProductionServer>> }>({
  server: async ({ browserName }, use, testInfo) => {
    const server = await startProductionServer({ DATA_DIR: testInfo.outputPath(browserName) })
    await use(server)
    await server.stop('SIGKILL')
  },
  baseURL: ({ server }, use) => use(server.url),
})

function findMarkers(exportPath: string, markers: string[]) {
  const contents = readdirSync(join(import.meta.dirname, '..', exportPath), {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => readFileSync(join(parentPath, name)))
  return markers.filter((marker) => contents.some((content) => content.includes(marker)))
}

appTest('the production bundle holds none of the stand-ins that the dev bundle holds', () => {
  expect(findMarkers('mobile/dev/dist', STAND_IN_MARKERS)).toEqual(STAND_IN_MARKERS)
  expect(findMarkers('mobile/dist', [...STAND_IN_MARKERS, TEST_LOGIN.email])).toEqual([])
})

test('a sign-in through SMTP survives a reload, in a cookie that scripts cannot read', async ({
  app,
  page,
  context,
  server,
}) => {
  await app.open({ path: '/backup' })
  await signInWithCode(page, 'ada@example.com', server.readCode)
  await page.reload()
  await getButton(page, 'Back up now').click()
  await expect(page.getByText('Backed up')).toBeVisible()
  expect(await context.cookies()).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }])
})

test('the web app is installable', async ({ app, page, context }) => {
  await app.open()
  const session = await context.newCDPSession(page)
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors')
  // Playwright's contexts are private windows, which can never install.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([])
})

test('the web app opens and plays with the network off', async ({ app, page, context, server }) => {
  await app.open({ path: '/backup' })
  await page.waitForFunction(() => navigator.serviceWorker.controller)
  await server.stop('SIGKILL')
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache')
  await context.setOffline(true)

  await app.open({ isSoundOn: true })

  await expect
    .poll(async () => measureRmsDecibels((await app.recordOutput()).samples))
    .toBeGreaterThan(-30)
})

test('a Web Audio Module plays again with the server gone', async ({
  app,
  page,
  server,
  browserName,
}, testInfo) => {
  await app.open({ path: '/backup' })
  await signInWithCode(page, 'ada@example.com', server.readCode)
  new Database(testInfo.outputPath(browserName, 'tonekiln.sqlite'))
    .exec("INSERT INTO purchases SELECT 'apple', id, id FROM users")
    .close()
  await app.open({ isSoundOn: true })
  app.allowConsoleError(/^Executing inline event handler/)
  await addPluginBlock(page, readPluginFiles('wimmics/quadrafuzz/dist'))
  await getButton(page, 'Open plug-in').waitFor()
  await getButton(page, 'Save').click()
  await getButton(page, 'Saved').waitFor()
  await server.stop('SIGKILL')
  app.allowConsoleError(/net::ERR_/)

  await page.reload()

  await expect.poll(() => measureDistortionDb(app)).toBeGreaterThan(-35)
})
