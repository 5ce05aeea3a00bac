import { measurePeak } from '../engine/test/support/measurements'
import {
  addBlock,
  chooseMenuItem,
  dragBy,
  getPedal,
  getSlider,
  measureDistortionDb,
  typeParameter,
} from './support/chain-editor'
import { getButton } from './support/cloud'
import { expect, test } from './support/fixtures'
import { confirmDialog } from './support/library'
import {
  addPluginBlock,
  createPluginArchive,
  EQUALIZER_DIRECTORIES,
  FUZZ_DIRECTORIES,
  installPlugin,
} from './support/plugins'
import { listSeriousAxeFindings } from './support/screen-checks'

const DISTORTED_DB = -35
const CLEAN_DB = -55

test.beforeEach(({ app }) => app.open({ isPro: true, isSoundOn: true }))

test('a Web Audio Module distorts mid-chain, and is missing once removed', async ({
  app,
  page,
}) => {
  await addBlock(page, 'Volume')
  await addPluginBlock(page, FUZZ_DIRECTORIES)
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
  await addPluginBlock(page, FUZZ_DIRECTORIES)
  const knob = getSlider(page, 'Drive')
  const initialValue = await knob.getAttribute('aria-valuetext')
  await getButton(page, 'Open plug-in').click()
  await dragBy(page.locator('webaudio-knob[id$="Drive"]'), 0, -40)
  await confirmDialog(page, 'Close')
  await expect(knob).not.toHaveAttribute('aria-valuetext', initialValue)
  await expect(page.getByRole('button', { name: /^Undo Plug-in settings/ })).toBeEnabled()
})

test('a value that only the state holds comes back after a reload', async ({ app, page }) => {
  await addPluginBlock(page, EQUALIZER_DIRECTORIES)
  const neutralLevel = await app.measureOutputTone()
  const measureGain = async () => (await app.measureOutputTone()) - neutralLevel
  await getButton(page, 'Parameters').click()
  await getButton(page, 'Pin mediumGain').click()
  await expect(getButton(page, 'Pin mediumGain')).toHaveAttribute('aria-pressed', 'false')
  await getSlider(page, 'mediumGain').press('Home')
  await expect.poll(measureGain).toBeLessThan(-6)
  expect(await listSeriousAxeFindings(page)).toEqual([])
  await confirmDialog(page, 'Close')
  await page.getByRole('button', { name: /^Save/ }).click()
  await expect(page.getByRole('button', { name: /^Save/ })).toBeDisabled()

  await page.reload()

  await getPedal(page, 'Hosted Plug-in, Simple EQ').click()
  await expect(getButton(page, 'Open plug-in')).toBeVisible()
  await expect.poll(measureGain).toBeGreaterThan(-50)
  await expect.poll(measureGain).toBeLessThan(-6)
})

test('a neutral plug-in cancels against an inverted parallel lane', async ({ app, page }) => {
  const measureOutputPeak = async () => measurePeak((await app.recordOutput()).samples)
  await addPluginBlock(page, EQUALIZER_DIRECTORIES)
  await chooseMenuItem(page, 'Hosted Plug-in options', 'Run in parallel')
  await getPedal(page, 'Mixer').click()
  await page.getByRole('switch', { name: 'Lane 2 Invert polarity' }).click()
  await expect.poll(measureOutputPeak).toBeLessThan(1e-5)

  // This shows that the silence came from the plug-in's return, and not from a block passing through.
  await getPedal(page, 'Hosted Plug-in').click()
  await typeParameter(page, 'mediumGain', '6')
  await expect.poll(measureOutputPeak).toBeGreaterThan(1e-2)
})

test('an archive without an effect is refused with the reason', async ({ page }) => {
  await page.getByRole('tab', { name: 'Settings' }).click()
  await getButton(page, 'Manage plug-ins').click()
  await installPlugin(page, createPluginArchive(['burns-audio/synth101']))
  await expect(page.getByText('This ZIP file holds no Web Audio Module effect')).toBeVisible()
})
