import { measureRmsDecibels } from '../engine/test/support/measurements'
import { getPedal } from './support/chain-editor'
import { getButton, test } from './support/cloud'
import { expect } from './support/fixtures'

async function openLinkedLibrary(page, account) {
  await page.getByRole('tab', { name: 'Library' }).click()
  await page.getByRole('tab', { name: 'Online' }).click()
  await account.signIn(page)
  await getButton(page, 'Link account').click()
  await expect(getButton(page, 'Download Raku Lead')).toBeVisible()
}

test('a tone can be found, downloaded and put in the chain', async ({ app, page, account }) => {
  await app.open()
  await openLinkedLibrary(page, account)
  await page.getByLabel('Search the tone library').fill('crun')
  await expect(getButton(page, 'Download Raku Lead')).toBeHidden()
  await getButton(page, 'Download Ember Crunch').click()
  await getButton(page, 'Play Ember Crunch').click()
  await expect(getPedal(page, 'Amp Model, Ember Crunch')).toBeVisible()
})

test('acceptance 12: offline, the online library says so and presets still play', async ({
  app,
  page,
  account,
  context,
}) => {
  app.allowConsoleError(/ERR_INTERNET_DISCONNECTED/)
  await app.open({ isSoundOn: true })
  await openLinkedLibrary(page, account)
  await page.getByRole('tab', { name: 'My files' }).click()

  await context.setOffline(true)
  await page.getByRole('tab', { name: 'Online' }).click()

  await expect(page.getByText('Offline, try later')).toBeVisible()
  await expect
    .poll(async () => measureRmsDecibels((await app.recordOutput()).samples))
    .toBeGreaterThan(-30)
})
