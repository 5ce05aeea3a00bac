import { addBlock, chooseMenuItem, submitPrompt } from './support/chain-editor'
import { expect, test } from './support/fixtures'
import {
  listClippedElements,
  listRoutePaths,
  listSeriousAxeFindings,
  listSmallTargets,
} from './support/screen-checks'

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  { width: 1440, height: 900 },
]
const PATHS = [
  ...listRoutePaths().filter((path) => path !== '/onboarding'),
  '/settings?section=audio',
  '/settings?section=account',
]

for (const path of PATHS) {
  test(`${path} fits every size and is accessible`, async ({ app, page }) => {
    await app.open({ path, isPro: path !== '/pro' })
    await checkScreen(page)
  })
}

test('/onboarding fits every size and is accessible', async ({ page }) => {
  await page.goto('/onboarding')
  await expect(page.getByRole('heading').first()).toBeVisible()
  await checkScreen(page)
})

test('a split preset with a long name fits every size and is accessible', async ({ app, page }) => {
  await app.open()
  await page.getByRole('button', { name: 'Start with an amp' }).click()
  await chooseMenuItem(page, 'Block options', 'Run in parallel')
  await chooseMenuItem(page, 'Gain options', 'Set Gain per scene')
  await chooseMenuItem(page, 'Preset options', 'Rename…')
  await submitPrompt(page, 'Überlanger Name '.repeat(12))
  await checkScreen(page)
})

test('the EQ panel fits every size and is accessible', async ({ app, page }) => {
  await app.open()
  await addBlock(page, 'EQ')
  await checkScreen(page)
})

test('the Block Picker fits every size and is accessible', async ({ app, page }) => {
  await app.open()
  await page.getByRole('button', { name: 'Add block to path A' }).click()
  await checkScreen(page)
})

test('the clipping check reports cut-off controls and accepts scrollable ones', async ({
  page,
}) => {
  await page.setContent(`
    <div style="overflow: hidden; width: 20px"><button>Clipped</button></div>
    <div style="overflow: auto; width: 20px"><button>Scrollable</button></div>`)
  expect(await listClippedElements(page)).toEqual(['Clipped'])
})

async function checkScreen(page) {
  for (const viewport of VIEWPORTS) {
    const size = `${viewport.width}x${viewport.height}`
    await page.setViewportSize(viewport)
    await applyColorScheme(page, 'light')
    await expect.soft.poll(() => listClippedElements(page), `clipped at ${size}`).toEqual([])
    expect.soft(await listSmallTargets(page), `small targets at ${size}`).toEqual([])
    expect.soft(await listSeriousAxeFindings(page), `light at ${size}`).toEqual([])
    // The schemes differ in colour alone.
    await applyColorScheme(page, 'dark')
    expect
      .soft(await listSeriousAxeFindings(page, ['color-contrast']), `dark at ${size}`)
      .toEqual([])
  }
}

/** Resize and media events fire before the next frame, and React commits before the one after. */
async function applyColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme })
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))
  )
}
