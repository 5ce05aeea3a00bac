import { encodeWav } from '@tonekiln/engine/audio-file/encode-wav'
import { zipSync } from 'fflate'
import { createNoise } from '../engine/test/support/signals'
import {
  addBlock,
  chooseMenuItem,
  dragBy,
  getCenter,
  getPedal,
  getSlider,
  measureDistortionDb,
  typeParameter,
} from './support/chain-editor'
import { expect, test } from './support/fixtures'
import { chooseFiles, importLibraryFiles } from './support/library'
import { MICROPHONE_DECIBELS, MICROPHONE_HERTZ } from './support/microphone'

const IR_FILE = {
  name: 'Room.wav',
  mimeType: 'audio/wav',
  buffer: Buffer.from(
    encodeWav({
      sampleRate: 48_000,
      channels: [Float32Array.from({ length: 256 }, (_, frame) => 0.8 ** frame)],
    })
  ),
}

const getButton = (page, name) => page.getByRole('button', { name })
const expectReading = (slider, text) => expect(slider).toHaveAttribute('aria-valuetext', text)

test('acceptance 8: undo and redo return a knob to its prior and its new value', async ({
  app,
  page,
}) => {
  await app.open()
  await addBlock(page, 'Amp Model')
  const gain = getSlider(page, 'Gain')
  await dragBy(gain, 0, -140)
  await expectReading(gain, '100%')

  await getButton(page, 'Undo Gain').click()
  await expectReading(gain, '50%')
  await getButton(page, 'Redo Gain').click()
  await expectReading(gain, '100%')
})

test('Shift makes a drag fine, and a double click resets it', async ({ app, page }) => {
  await app.open()
  await addBlock(page, 'Amp Model')
  const gain = getSlider(page, 'Gain')
  await page.keyboard.down('Shift')
  await dragBy(gain, 0, -100)
  await page.keyboard.up('Shift')
  await expectReading(gain, /^5[78]%$/)

  await gain.dblclick()
  await expectReading(gain, '50%')
})

test('a value is typed with its unit, from the keyboard', async ({ app, page }) => {
  await app.open()
  await addBlock(page, 'Delay')
  await getSlider(page, 'Time').press('Enter')
  await page.getByRole('textbox', { name: 'Value' }).fill('1.2 s')
  await page.keyboard.press('Enter')

  await expectReading(getSlider(page, 'Time'), '1.20 s')
  await expect(getSlider(page, 'Time')).toBeFocused()
})

test('a typed value outside the range is refused', async ({ app, page }) => {
  await app.open()
  await addBlock(page, 'Amp Model')
  await typeParameter(page, 'Level', '120')

  await expect(page.getByText('Enter a value from −24.0 dB to +12.0 dB.')).toBeVisible()
  await expectReading(getSlider(page, 'Level'), '0.0 dB')
})

test('only a marked parameter differs between scenes', async ({ app, page }) => {
  await app.open()
  await addBlock(page, 'Amp Model')
  await getButton(page, 'Add scene').click()
  await chooseMenuItem(page, 'Gain options', 'Set Gain per scene')
  for (const name of ['Gain', 'Bass']) await getSlider(page, name).press('End')
  await page.keyboard.press('1')

  await expectReading(getSlider(page, 'Gain'), '50%')
  await expectReading(getSlider(page, 'Bass'), '+12.0 dB')
  await expect(
    page.getByRole('region', { name: 'Amp Model panel' }).getByLabel('Set by scene 1')
  ).toHaveCount(1)
})

test('browsing amps auditions each, as one undo step', async ({ app, page }) => {
  await app.open({ isSoundOn: true })
  await addBlock(page, 'Amp Model')
  await getButton(page, /^High Gain/).click()
  await expect.poll(() => measureDistortionDb(app)).toBeGreaterThan(-20)
  await getButton(page, /^Clean/).click()
  await expect.poll(() => measureDistortionDb(app)).toBeLessThan(-30)

  await getButton(page, 'Undo Change Amp Model').click()
  await expect(getPedal(page, 'Amp Model, Crunch')).toBeVisible()
})

test('a block whose file was deleted says so and is relinked from a pack', async ({
  app,
  page,
}) => {
  await app.open()
  await addBlock(page, 'IR Cab')
  await pickFile(page, 'Import IRs', IR_FILE)
  await expect(getPedal(page, 'IR Cab, Room')).toBeVisible()
  await getButton(page, /^Undo/).click()
  await page.getByRole('tab', { name: 'Library' }).click()
  await chooseMenuItem(page, 'Options for Room', 'Delete')
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click()
  await page.getByRole('tab', { name: 'Chain' }).click()
  await getButton(page, /^Redo/).click()
  await expect(page.getByText('"Room" is missing')).toBeVisible()

  const otherFile = encodeWav({ sampleRate: 48_000, channels: [createNoise({ seconds: 0.02 })] })
  await chooseFiles(getButton(page, 'Relink'), {
    'Pack.zip': zipSync({ 'Hall.wav': otherFile, 'Room.wav': IR_FILE.buffer }),
  })
  await expect(page.getByRole('button', { name: /^Hall/ })).toBeVisible()
  await expect(getPedal(page, 'IR Cab, Room')).toBeVisible()
})

test('an IR imported from the amp picker is explained', async ({ app, page }) => {
  await app.open()
  await addBlock(page, 'Amp Model')
  await pickFile(page, 'Import captures', IR_FILE)

  await expect(
    page.getByText(`"Room" is in your library, but an Amp Model can't play it.`)
  ).toBeVisible()
})

test("the Library's import report does not appear in a panel", async ({ app, page }) => {
  await app.open({ path: '/library' })
  await importLibraryFiles(page, { 'Empty.nam': new Uint8Array() })
  await expect(page.getByText('This file is empty.')).toBeVisible()

  await page.getByRole('tab', { name: 'Chain' }).click()
  await addBlock(page, 'Amp Model')
  await expect(getSlider(page, 'Gain')).toBeVisible()
  await expect(page.getByText('This file is empty.')).toHaveCount(0)
})

test('dragging an EQ band down cuts the tone by its reading', async ({ app, page }) => {
  await app.open({ isSoundOn: true })
  const handle = await addEqBandAtMicrophoneTone(page)
  await dragBy(handle, 0, 125)
  await expectReading(getSlider(page, 'Band 4 Gain'), '−18.0 dB')

  await expect.poll(() => app.measureOutputTone()).toBeCloseTo(MICROPHONE_DECIBELS - 18, 0)
})

test("the analyzer peaks at the input's frequency", async ({ app, page }) => {
  await app.open()
  const { x } = await getCenter(await addEqBandAtMicrophoneTone(page))
  const readPeakX = () =>
    page.getByTestId('spectrum').evaluate((svg) => {
      const points = svg
        .querySelector('path')
        .getAttribute('d')
        .slice(1)
        .split('L')
        .map((point) => point.split(' ').map(parseFloat))
      return svg.getBoundingClientRect().x + points.sort((left, right) => left[1] - right[1])[0][0]
    })

  await expect.poll(async () => Math.abs((await readPeakX()) - x)).toBeLessThan(12)
})

async function addEqBandAtMicrophoneTone(page) {
  await addBlock(page, 'EQ')
  await typeParameter(page, 'Band 4 Frequency', String(MICROPHONE_HERTZ))
  return page.getByRole('radio', { name: 'Band 4' })
}

async function pickFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser')
  await getButton(page, buttonName).click()
  await (await fileChooser).setFiles(file)
}
