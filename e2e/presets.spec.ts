import { createPreset } from '@tonekiln/rig/model/defaults'
import { readFileSync } from 'node:fs'
import { generateCapture } from '../engine/test/support/captures'
import { measureRmsDecibels } from '../engine/test/support/measurements'
import { createArchive } from '../rig/test/support/backup-fixtures'
import { createApp } from './support/app'
import { getCenter, submitPrompt } from './support/chain-editor'
import { expect, test } from './support/fixtures'
import {
  chooseFiles,
  chooseRowAction,
  confirmDialog,
  getRowMenu,
  importLibraryFiles,
} from './support/library'

const getBrowseButton = (page) => page.getByRole('button', { name: 'Browse presets' })
const getRowMenus = (page) => page.getByRole('button', { name: 'Options for' })

test('a starting point opens in the Chain Editor and sounds', async ({ app, page }) => {
  await app.open({ isSoundOn: true })
  await getBrowseButton(page).click()
  await page.getByRole('button', { name: 'New preset' }).click()
  await page.getByRole('button', { name: 'Night Swells' }).click()

  await expect(getBrowseButton(page)).toContainText('Night Swells')
  // The input is mono, so only the preset's reverb can make the channels differ.
  await expect
    .poll(async () => {
      const [left, right] = (await app.recordOutput()).channels
      return measureRmsDecibels(left.map((sample, frame) => sample - right[frame]))
    })
    .toBeGreaterThan(-50)
})

test('an exported preset opens with its capture on another install', async ({
  app,
  page,
  browser,
}) => {
  await app.open({ path: '/library' })
  await importLibraryFiles(page, { 'Plexi.nam': generateCapture('a1-feather') })
  await chooseRowAction(page, 'Plexi', 'Play in the chain')
  await getBrowseButton(page).click()
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    chooseRowAction(page, 'Default', 'Export'),
  ])
  expect(download.suggestedFilename()).toBe('Default.tonekiln')

  const otherPage = await browser.newPage()
  await (await createApp(otherPage)).open({ path: '/presets' })
  await chooseFiles(otherPage.getByRole('button', { name: 'Import preset' }), {
    'Default.tonekiln': readFileSync(await download.path()),
  })
  await otherPage.getByRole('button', { name: 'Default 2 Plexi' }).click()
  await otherPage.getByRole('tab', { name: 'Library' }).click()
  await expect(getRowMenu(otherPage, 'Plexi')).toBeVisible()
  await otherPage.close()
})

test.describe('in the Preset Browser', () => {
  test.beforeEach(({ app }) => app.open({ path: '/presets' }))

  test('deleting the last preset invites a first one', async ({ page }) => {
    await chooseRowAction(page, 'Default', 'Delete')
    await confirmDialog(page, 'Delete')
    await expect(page.getByText('Create your first preset')).toBeVisible()
  })

  test('a name, a star and a bank survive a reload', async ({ page }) => {
    await chooseRowAction(page, 'Default', 'Duplicate')
    await chooseRowAction(page, 'Default 2', 'Rename')
    await submitPrompt(page, 'Encore')
    await page.getByRole('button', { name: 'Favorite Encore' }).click()
    await chooseRowAction(page, 'Encore', 'Move to bank')
    await page.getByRole('menuitem', { name: 'New bank' }).click()
    await submitPrompt(page, 'Gig')
    await expect(page.getByText('Moved to "Gig"')).toBeVisible()

    await page.reload()
    for (const name of ['Gig 1 preset', 'Favorites 1 preset']) {
      await page.getByRole('button', { name }).click()
      await expect(getRowMenus(page)).toHaveAccessibleName('Options for Encore')
    }
  })

  test('search lists only the matching presets', async ({ page }) => {
    await chooseRowAction(page, 'Default', 'Duplicate')
    await page.getByLabel('Search all presets').fill('2 def')
    await expect(getRowMenus(page)).toHaveAccessibleName('Options for Default 2')
  })

  test('dragging a handle reorders the bank', async ({ page }) => {
    await chooseRowAction(page, 'Default', 'Duplicate')
    const handle = page.getByLabel('Reorder Default 2')
    await handle.hover()
    const { x, y } = await handle.boundingBox()
    await page.mouse.down()
    await page.mouse.move(x + 20, y - 50, { steps: 10 })
    await page.mouse.up()
    await expect(getRowMenus(page).first()).toHaveAccessibleName('Options for Default 2')
  })

  test('on a full disk the app opens, refuses a change and recovers', async ({
    app,
    page,
    baseURL,
  }) => {
    // The first start stores its choice of devices, which must not be the write that fails.
    await app.recordOutput()
    const session = await page.context().newCDPSession(page)
    await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 })
    await page.reload()
    await chooseRowAction(page, 'Default', 'Duplicate')
    await expect(page.getByText("Couldn't save")).toBeVisible()
    await expect(getRowMenus(page)).toHaveCount(1)

    await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL })
    await chooseRowAction(page, 'Default', 'Duplicate')
    await expect(getRowMenus(page)).toHaveCount(2)
    await page.reload()
    await expect(getRowMenus(page)).toHaveCount(2)
  })
})

test.describe('in a long bank', () => {
  const PRESET_COUNT = 80

  test.beforeEach(async ({ app, page }) => {
    const presets = Array.from({ length: PRESET_COUNT }, (_, position) =>
      createPreset({ name: `Song ${position + 1}`, position })
    )
    const backup = await createArchive({ preset: presets })
    await app.open({ path: '/backup' })
    await chooseFiles(page.getByRole('button', { name: 'Restore from a file' }), { backup })
    await confirmDialog(page, 'Restore')
    await expect(page.getByText('Backup restored')).toBeVisible()
    await page.getByRole('button', { name: 'Back', exact: true }).click()
    await page.getByRole('button', { name: 'Previous preset' }).click()
    await getBrowseButton(page).click()
  })

  test('the Preset Browser opens at the open preset', async ({ page }) => {
    await expect(getRowMenu(page, `Song ${PRESET_COUNT}`)).toBeInViewport()
  })

  test('a row held at the edge scrolls the list to its end', async ({ page }) => {
    const handle = page.getByLabel(`Reorder Song ${PRESET_COUNT}`)
    await handle.hover()
    const { x, y } = await getCenter(handle)
    await page.mouse.down()
    await page.mouse.move(x, y - 10, { steps: 3 })
    await page.mouse.move(x, 1, { steps: 3 })
    await expect(getRowMenu(page, 'Song 1')).toBeInViewport({ ratio: 1 })
    await page.mouse.up()
    await expect(handle).toHaveAttribute('aria-valuetext', `1 of ${PRESET_COUNT}`)
  })
})
