import { addBlock, getSlider } from './support/chain-editor'
import { expect, test } from './support/fixtures'
import { MICROPHONE_DECIBELS, MICROPHONE_HERTZ } from './support/microphone'
import { measureSteadyTone } from './support/sound'

/** Runs in the page. Chromium's fake output has two channels and refuses more. */
function reportFourOutputs() {
  Object.defineProperties(AudioDestinationNode.prototype, {
    maxChannelCount: { value: 4 },
    channelCount: { value: 4, writable: true },
  })
}

test('the Global EQ changes the output', async ({ app, page }) => {
  await app.open({ path: '/settings', isPro: true, isSoundOn: true })
  await page.getByRole('switch', { name: 'Global EQ' }).click()
  await getSlider(page, 'Band 4 Gain').press('End')

  await expect.poll(app.measureOutputTone).toBeGreaterThan(MICROPHONE_DECIBELS + 1)
})

test('the FX Loop is hidden on an interface with two outputs', async ({ app, page }) => {
  await app.open({ path: '/settings', isPro: true, isSoundOn: true })

  await expect(page.getByRole('switch', { name: 'Wet Duck' })).toBeVisible()
  await expect(page.getByRole('heading', { name: 'FX Loop' })).toBeHidden()
})

test('the FX Loop sends on the output chosen in Settings', async ({ app, page }) => {
  await page.addInitScript(reportFourOutputs)
  await app.open({ isPro: true, isSoundOn: true })
  await addBlock(page, 'FX Loop, Pro')
  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByRole('button', { name: 'FX Loop send: Output 3' }).click()
  await page.getByRole('menuitemradio', { name: 'Output 4' }).click()

  const measureSendTone = async () => {
    const { channels, sampleRate } = await app.recordOutput()
    return measureSteadyTone({ samples: channels[3], sampleRate }, MICROPHONE_HERTZ)
  }
  await expect.poll(measureSendTone).toBeCloseTo(MICROPHONE_DECIBELS, 0)
})
