import { measurePeak } from '../engine/test/support/measurements'
import {
  addBlock,
  chooseMenuItem,
  dragBy,
  getPedal,
  getSlider,
  measureDistortionDb,
} from './support/chain-editor'
import { getButton } from './support/cloud'
import { expect, test } from './support/fixtures'
import { confirmDialog } from './support/library'
import { addFuzzPlugin, addPluginBlock, installPlugin, readPluginFiles } from './support/plugins'

const DISTORTED_DB = -35
const CLEAN_DB = -55
const SILENT_DB = -60

test.beforeEach(({ app }) => {
  // The fuzz's knob library has a MIDI Learn menu with inline handlers, which our policy blocks.
  app.allowConsoleError(/^Executing inline event handler/)
  return app.open({ isPro: true, isSoundOn: true })
})

test('a Web Audio Module distorts mid-chain, and is missing once removed', async ({
  app,
  page,
}) => {
  await addBlock(page, 'Volume')
  await addFuzzPlugin(page)
  await addBlock(page, 'Volume')
  await expect.poll(() => measureDistortionDb(app)).toBeGreaterThan(DISTORTED_DB)

  await getPedal(page, 'Hosted Plug-in, Big Muff').click()
  await getButton(page, 'Plug-in: Big Muff').click()
  await getButton(page, 'Remove Big Muff').click()
  await confirmDialog(page, 'Remove')
  await confirmDialog(page, 'Close')

  await expect(getPedal(page, 'Hosted Plug-in, Missing')).toBeVisible()
  await expect.poll(() => measureDistortionDb(app)).toBeLessThan(CLEAN_DB)
})

test("a knob in the plug-in's own interface moves the block's, as an undo step", async ({
  page,
}) => {
  await addFuzzPlugin(page)
  const knob = getSlider(page, 'Drive')
  const initialValue = await knob.getAttribute('aria-valuetext')
  await getButton(page, 'Open plug-in').click()
  await dragBy(page.locator('webaudio-knob[id$="Drive"]'), 0, -40)
  await confirmDialog(page, 'Close')
  await expect(knob).not.toHaveAttribute('aria-valuetext', initialValue)
  await expect(getButton(page, 'Undo Plug-in settings')).toBeEnabled()
})

test('a value that only the state holds comes back after a reload', async ({ app, page }) => {
  await addFuzzPlugin(page)
  await getButton(page, 'Parameters').click()
  await getButton(page, 'Pin Drive').click()
  await expect(getButton(page, 'Pin Drive')).toHaveAttribute('aria-pressed', 'false')
  await confirmDialog(page, 'Close')
  await getButton(page, 'Save').click()
  await expect(getButton(page, 'Saved')).toBeVisible()

  await page.reload()

  await expect
    .poll(() => measureDistortionDb(app), { timeout: 60_000 })
    .toBeGreaterThan(DISTORTED_DB)
})

test('a fully dry plug-in cancels against an inverted lane', async ({ app, page }) => {
  const measureOutputPeak = async () => measurePeak((await app.recordOutput()).samples)
  await addPluginBlock(page, readPluginFiles('wimmics/pingpongdelay/dist'))
  await getButton(page, 'Open plug-in').waitFor()
  await chooseMenuItem(page, 'Block options', 'Run in parallel')
  await getPedal(page, 'Mixer').click()
  await page.getByRole('switch', { name: 'Lane 2 Invert polarity' }).click()
  await expect.poll(measureOutputPeak).toBeGreaterThan(1e-3)

  await getPedal(page, 'Hosted Plug-in').click()
  await page.getByRole('slider', { name: /^mix$/i }).press('Home')

  // A misalignment of one frame would leave about 1e-3.
  await expect.poll(measureOutputPeak).toBeLessThan(1e-6)
})

test('a plug-in that needs eval fails with the reason, and passes audio', async ({ app, page }) => {
  await addPluginBlock(page, readPluginFiles('burns-audio/distortion'))
  await expect(page.getByText('It runs text as code')).toBeVisible()
  await expect.poll(app.measureOutputTone).toBeGreaterThan(SILENT_DB)
})

test('an archive without an effect is refused with the reason', async ({ page }) => {
  await page.getByRole('tab', { name: 'Settings' }).click()
  await getButton(page, 'Manage plug-ins').click()
  await installPlugin(page, readPluginFiles('burns-audio/synth101'))
  await expect(page.getByText('This ZIP file holds no Web Audio Module effect')).toBeVisible()
})
