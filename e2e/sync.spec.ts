import { createDefaultBank, createPreset } from '@tonekiln/rig/model/defaults'
import { createArchive } from '../rig/test/support/backup-fixtures'
import { createApp } from './support/app'
import { submitPrompt } from './support/chain-editor'
import { test } from './support/cloud'
import { expect } from './support/fixtures'
import { chooseRowAction, confirmDialog, getRowMenu } from './support/library'

const YEAR_MS = 365 * 24 * 60 * 60 * 1000

async function openPresetsOffline(page, account) {
  await account.signIn(page)
  await expect(page.getByText('Restored your newest backup')).toBeVisible()
  await expect.poll(async () => (await account.api.get('/sync')).data.changes?.length).toBe(3)
  await page.getByRole('button', { name: 'Back', exact: true }).click()
  await page.getByRole('button', { name: 'Browse presets' }).click()
  await page.context().setOffline(true)
}

async function renamePreset(page, name, newName) {
  await chooseRowAction(page, name, 'Rename')
  await submitPrompt(page, newName)
  await expect(getRowMenu(page, newName)).toBeVisible()
}

/** The app syncs whenever it returns to the foreground. */
async function readSyncedNames(page) {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
  return page
    .getByRole('button', { name: 'Options for' })
    .evaluateAll((buttons) => buttons.map(({ ariaLabel }) => ariaLabel.replace('Options for ', '')))
}

test('two profiles converge after offline edits and deletes, one with a wrong clock', async ({
  app,
  page,
  account,
  browser,
}) => {
  app.allowConsoleError(/ERR_INTERNET_DISCONNECTED/)
  const preset = ['Clean', 'Crunch', 'Lead'].map((name, position) =>
    createPreset({ name, position, updatedAt: 1 })
  )
  await account.uploadBackup(await createArchive({ bank: [createDefaultBank()], preset }))
  await account.purchasePro()
  await app.open({ path: '/backup' })
  await openPresetsOffline(page, account)
  const slowClockPage = await browser.newPage()
  await slowClockPage.clock.setSystemTime(Date.now() - YEAR_MS)
  await (await createApp(slowClockPage)).open({ path: '/backup' })
  await openPresetsOffline(slowClockPage, account)

  await renamePreset(page, 'Clean', 'Sparkle')
  await renamePreset(page, 'Lead', 'Earlier edit')
  await chooseRowAction(slowClockPage, 'Crunch', 'Delete')
  await confirmDialog(slowClockPage, 'Delete')
  await renamePreset(slowClockPage, 'Lead', 'Later edit')
  await slowClockPage.context().setOffline(false)
  await page.context().setOffline(false)

  const expectedNames = ['Sparkle', 'Later edit']
  await expect
    .poll(() => Promise.all([page, slowClockPage].map(readSyncedNames)))
    .toEqual([expectedNames, expectedNames])
  await slowClockPage.close()
})
