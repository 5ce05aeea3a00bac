import { OWNS_PRO_KEY } from './support/app'
import { addBlock, getPedal, typeParameter } from './support/chain-editor'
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

test('the FX Loop block plays its return at the Return level', async ({ app, page }) => {
  await page.addInitScript(reportFourOutputs)
  await app.open({ isPro: true, isSoundOn: true })
  await addBlock(page, 'FX Loop, Pro')
  await typeParameter(page, 'Return', '-12')

  // The fake microphone has its tone on input 2 as well, which is the default return.
  await expect.poll(app.measureOutputTone).toBeCloseTo(MICROPHONE_DECIBELS - 12, 0)
})

test("a return on the instrument's input is flagged on the pedal and in its panel", async ({
  app,
  page,
}) => {
  await page.addInitScript(reportFourOutputs)
  await app.open({ isPro: true, isSoundOn: true })
  await addBlock(page, 'FX Loop, Pro')
  await page.getByRole('button', { name: 'FX Loop return: Input 2' }).click()
  await page.getByRole('menuitemradio', { name: 'Input 1' }).click()

  await expect(getPedal(page, 'FX Loop, Not routed')).toBeVisible()
  await expect(page.getByRole('alert')).toContainText('Your instrument is on input 1')
})

test('while a riff plays, the FX Loop blames the closed inputs', async ({ app, page }) => {
  await page.addInitScript(reportFourOutputs)
  await app.open({ isPro: true, isSoundOn: true })
  await addBlock(page, 'FX Loop, Pro')
  await page.getByRole('button', { name: /^Path A input/ }).click()
  await page.getByRole('button', { name: /^Playing/ }).click()
  await page.getByRole('menuitemradio', { name: 'Guitar riff' }).click()
  await getPedal(page, 'FX Loop, No return').click()

  await expect(page.getByRole('alert')).toContainText('closed while a riff or a file plays')
})

test('without Pro the block is bypassed, and a purchase brings it back', async ({ app, page }) => {
  const buyPro = async () => {
    await page.getByRole('button', { name: /^Unlock Pro/ }).click()
    await page.getByRole('button', { name: 'Done' }).click()
  }
  await page.addInitScript(reportFourOutputs)
  await app.open({ path: '/pro' })
  await buyPro()
  await addBlock(page, 'FX Loop, Pro')
  await typeParameter(page, 'Return', '-12')
  await page.getByRole('button', { name: 'Save', exact: true }).click()
  await expect(page.getByRole('button', { name: 'Saved' })).toBeVisible()

  await page.evaluate((key) => localStorage.removeItem(key), OWNS_PRO_KEY)
  await page.reload()
  await app.turnSoundOn()
  await getPedal(page, 'FX Loop, Needs Pro').click()
  await expect.poll(app.measureOutputTone).toBeCloseTo(MICROPHONE_DECIBELS, 0)

  await page.getByRole('button', { name: 'See Pro' }).click()
  await buyPro()
  await expect.poll(app.measureOutputTone).toBeCloseTo(MICROPHONE_DECIBELS - 12, 0)
})
