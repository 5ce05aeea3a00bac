import { encodeWav } from '@tonekiln/engine/audio-file/encode-wav'
import { measurePeak } from '../engine/test/support/measurements'
import { createSine } from '../engine/test/support/signals'
import { chooseMenuItem } from './support/chain-editor'
import { expect, test } from './support/fixtures'
import { MICROPHONE_DECIBELS } from './support/microphone'

const AUDIO_SETTINGS = '/settings?section=audio'

async function pickInputFile(page, name, bytes) {
  const fileChooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Audio file' }).click()
  await (await fileChooser).setFiles({ name, mimeType: '', buffer: Buffer.from(bytes) })
}

test('an unplugged interface mutes with a banner, opens no other input, and recovers', async ({
  app,
  page,
}) => {
  await app.open({ isSoundOn: true })
  await page.evaluate(() => audioHarness.unplugInput())
  await expect(page.getByRole('alert')).toContainText('Fake Audio Input 1 is unplugged')
  await page.getByRole('button', { name: 'Try again' }).click()
  await expect(page.getByRole('alert')).toContainText('is unplugged')
  expect(await page.evaluate(() => audioHarness.listOpenInputs())).toEqual([])
  await expect.poll(() => page.evaluate(() => audioHarness.isEngineRunning())).toBe(false)

  await page.evaluate(() => audioHarness.replugInput())
  await expect(page.getByRole('alert')).toBeHidden()
  await expect.poll(app.measureOutputTone).toBeCloseTo(MICROPHONE_DECIBELS, 1)
})

test('the built-in riff plays with the microphone closed', async ({ app, page }) => {
  await app.open({ path: AUDIO_SETTINGS, isSoundOn: true })
  await page.getByRole('button', { name: 'Guitar riff' }).click()
  await app.turnSoundOn()

  await expect
    .poll(async () => measurePeak((await app.recordOutput()).samples))
    .toBeGreaterThan(0.2)
  expect(await page.evaluate(() => audioHarness.listOpenInputs())).toEqual([])
})

test('an audio file at another rate loops as the input, in tune', async ({ app, page }) => {
  await app.open({ path: AUDIO_SETTINGS, isSoundOn: true })
  const sampleRate = 32_000
  const channels = [createSine(1000, { sampleRate, amplitude: 0.1 })]
  await pickInputFile(page, 'Take 1.WAV', encodeWav({ sampleRate, channels }, 'int16'))
  await app.turnSoundOn()

  await expect.poll(() => app.measureOutputTone(1000)).toBeCloseTo(-20, 0)
})

test('a file that is not audio is refused as the input', async ({ app, page }) => {
  await app.open({ path: AUDIO_SETTINGS })
  await pickInputFile(page, 'song.mp3', '<html>Not found</html>')

  await expect(page.getByText("This file can't be played")).toBeVisible()
  await expect(page.getByRole('button', { name: 'My instrument' })).toHaveAttribute(
    'aria-current',
    'true'
  )
})

test('a loopback replaces the reported round trip with a measured one', async ({ app, page }) => {
  await app.open({ path: AUDIO_SETTINGS })
  await expect(page.getByText('Reported')).toBeVisible()
  await page.getByRole('button', { name: 'Measure' }).click()
  await page.evaluate(() => audioHarness.connectLoopback(0.1))
  await page.getByRole('button', { name: 'Start measuring' }).click()

  await expect(page.getByText('Measured')).toBeVisible()
  // A cycle in a Web Audio graph adds one quantum to its delay.
  await expect(page.getByText(/^102\.\d ms$/)).toBeVisible()
})

test('repeated underruns bring a banner that raises the buffer', async ({ app, page }) => {
  await app.open({ path: AUDIO_SETTINGS })
  await page.evaluate(() => audioHarness.setUnderrunning(true))
  await expect(page.getByRole('alert')).toContainText("This device can't keep up")
  await chooseMenuItem(page, 'Fix', 'Raise the buffer to 256 samples')

  // Chromium rounds the request to a size that the device supports.
  await expect(page.getByText(/^Running at (?!128)\d+$/)).toBeVisible()
})

test('suspended audio says so, and any tap resumes it', async ({ app, page }) => {
  await app.open({ isSoundOn: true })
  await page.evaluate(() => audioHarness.suspendEngine())
  await expect(page.getByText('Audio is waiting for a tap')).toBeVisible()

  await page.getByRole('heading', { name: 'Build your tone' }).click()
  await expect.poll(app.measureOutputTone).toBeCloseTo(MICROPHONE_DECIBELS, 1)
})

test('a second tab says so, and takes over when the first one closes', async ({
  app,
  context,
  page,
}) => {
  await app.open()
  const secondPage = await context.newPage()
  await secondPage.goto('/')
  await expect(secondPage.getByRole('heading')).toHaveText('Tonekiln is open in another tab')

  await page.close()
  await expect(secondPage.getByRole('heading', { name: 'Build your tone' })).toBeVisible()
})
