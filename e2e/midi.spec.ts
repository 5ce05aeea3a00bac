import { collectChunks } from '@tonekiln/rig/archive/byte-source'
import { createMapping } from '@tonekiln/rig/midi/mapping-edits'
import { writePresetFile } from '@tonekiln/rig/presets/preset-file'
import { strFromU8, unzipSync } from 'fflate'
import { createChainPreset, createTestBlock } from '../engine/test/support/presets'
import { addBlock, getSlider } from './support/chain-editor'
import { expect, test } from './support/fixtures'
import { chooseFiles, confirmDialog, downloadFile } from './support/library'
import { MICROPHONE_DECIBELS } from './support/microphone'
import { connectPedal, installWebMidiPort, openMidiScreen } from './support/midi'

const getPresetMappings = (page) =>
  page.getByRole('group', { name: 'Preset mappings' }).getByRole('button')

test('acceptance 4: adding a Volume block maps the pedal on CC 11', async ({ app, page }) => {
  await app.open()
  await addBlock(page, 'Volume')
  await openMidiScreen(page)
  await expect(getPresetMappings(page)).toHaveText([/^CC 11Volume: PositionPedal/])
})

test("acceptance 5: an old preset keeps the player's CC 4 on its Wah and gets no CC 1", async ({
  app,
  page,
}) => {
  const wah = createTestBlock('wah')
  const mappings = [createMapping({ target: `${wah.id}.position`, cc: 4, control: 'pedal' })]
  const preset = createChainPreset([wah, createTestBlock('volume')], { name: 'Old Funk', mappings })
  await app.open({ path: '/presets' })
  await chooseFiles(page.getByRole('button', { name: 'Import preset' }), {
    'Old Funk.tonekiln': await collectChunks(writePresetFile(preset, [])),
  })
  await page.getByRole('button', { name: /^Old Funk/ }).click()
  await openMidiScreen(page)
  await expect(getPresetMappings(page)).toHaveText([/^CC 4Wah/, /^CC 11Volume/])
})

test("acceptance 6: learning the pedal's CC 11 onto a switch warns and saves nothing", async ({
  app,
  page,
}) => {
  await app.open()
  const pedal = await connectPedal(page)
  await addBlock(page, 'Volume')
  await addBlock(page, 'Drive')
  await startLearningSwitch(page)
  await pedal.sendControlChange(11)
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'CC 11 belongs to the pedal for Volume'
  )
  await confirmDialog(page, 'Close')
  await openMidiScreen(page)
  await expect(getPresetMappings(page)).toHaveText([/^CC 11Volume/])
})

test('a learned footswitch turns its block off', async ({ app, page }) => {
  await app.open()
  const pedal = await connectPedal(page)
  await addBlock(page, 'Drive')
  await startLearningSwitch(page)
  await pedal.sendControlChange(80)
  await expect(page.getByRole('dialog')).toBeHidden()
  await pedal.sendControlChange(80)
  await expect(page.getByRole('switch', { name: 'Drive on' })).not.toBeChecked()
})

test('an assigned pedal moves the knob and the sound, in its direction', async ({ app, page }) => {
  await app.open({ isSoundOn: true })
  const pedal = await connectPedal(page)
  await addBlock(page, 'Volume')
  await page.getByRole('button', { name: 'Assign to expression' }).click()
  await page.getByRole('textbox', { name: 'CC number' }).fill('7')
  await page.getByRole('switch', { name: 'Reverse direction' }).click()
  await confirmDialog(page, 'Save')
  await pedal.sendControlChange(7, 95)
  await expect(getSlider(page, 'Position')).toHaveAttribute('aria-valuenow', '25')
  await expect.poll(() => app.measureOutputTone()).toBeCloseTo(MICROPHONE_DECIBELS - 24, 0)
})

test('a Web MIDI port is heard again after it is unplugged and plugged in', async ({
  app,
  page,
}) => {
  await installWebMidiPort(page)
  await app.open({ path: '/midi' })
  await expect(page.getByRole('switch', { name: 'Listen to Floor Board' })).toBeChecked()
  await page.evaluate(() => webMidiPort.setState('disconnected'))
  await expect(page.getByText('It reconnects by itself')).toBeVisible()
  await page.evaluate(() => webMidiPort.setState('connected'))
  await expect(page.getByText('Floor Board is back.')).toBeVisible()
  await app.recordOutput(0.05)
  await page.evaluate(() => webMidiPort.sendBytes([0xb2, 64, 99]))
  await expect(page.getByRole('group', { name: 'Recent messages' })).toHaveText(
    'Ch 3CC 64 = 99Unmapped'
  )
})

test('the MIDI Captain gets setup files whose switches pass the live check', async ({
  app,
  page,
}) => {
  await app.open({ path: '/midi' })
  const pedal = await connectPedal(page)
  await page.getByRole('button', { name: 'Set up a MIDI Captain' }).click()
  await confirmDialog(page, 'Add the standard switches')
  await expect(page.getByRole('img', { name: 'Scene 1, CC 102: not heard yet' })).toBeVisible()
  await page.getByRole('radio', { name: 'Firmware 4' }).click()
  const archiveBytes = await downloadFile(page, () => confirmDialog(page, 'Export setup files'))
  const text = strFromU8(unzipSync(archiveBytes)['supersetup/page0.txt'])
  await pedal.sendControlChange(Number(text.match(/\[CC\]\[(\d+)\]/)[1]))
  await expect(page.getByRole('img', { name: 'Scene 1, CC 102: works' })).toBeVisible()
})

async function startLearningSwitch(page) {
  await page.getByRole('button', { name: 'MIDI Learn' }).click()
  await expect(page.getByRole('heading', { name: 'Press a footswitch' })).toBeVisible()
}
