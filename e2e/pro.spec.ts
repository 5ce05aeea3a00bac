import { OWNS_PRO_KEY, STORE_REFUSES_KEY } from './support/app'
import { expect, test } from './support/fixtures'

test('a locked feature leads to a purchase that outlasts a reload', async ({ app, page }) => {
  await app.open({ path: '/settings' })
  await page.getByRole('button', { name: 'Unlock Wet Duck with Pro' }).click()
  await page.getByRole('button', { name: /^Unlock Pro/ }).click()
  await page.getByRole('button', { name: 'Done' }).click()
  await expect(page.getByRole('switch', { name: 'Wet Duck' })).toBeVisible()

  await page.reload()
  await expect(page.getByRole('switch', { name: 'Wet Duck' })).toBeVisible()
})

test('a refused purchase leaves the app free and can be retried', async ({ app, page }) => {
  await app.open({ path: '/pro' })
  await page.evaluate((key) => localStorage.setItem(key, 'true'), STORE_REFUSES_KEY)
  await page.getByRole('button', { name: /^Unlock Pro/ }).click()
  await expect(page.getByRole('alert')).toContainText('The store declined')
  await expect(page.getByText('Pro is unlocked')).toBeHidden()

  await page.evaluate((key) => localStorage.removeItem(key), STORE_REFUSES_KEY)
  await page.getByRole('button', { name: 'Try again' }).click()
  await expect(page.getByText('Pro is unlocked')).toBeVisible()
})

test('a purchase made on another device is restored', async ({ app, page }) => {
  await app.open({ path: '/settings?section=account' })
  await page.evaluate((key) => localStorage.setItem(key, 'earlier-purchase'), OWNS_PRO_KEY)
  await page.getByRole('button', { name: 'Restore purchase' }).click()
  await expect(page.getByText('Unlocked', { exact: true })).toBeVisible()
})
