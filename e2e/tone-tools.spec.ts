import type { Page } from '@playwright/test'
import { encodeWav } from '../engine/src/audio-file/encode-wav'
import { createTestBlock } from '../engine/test/support/presets'
import { createSilence, createSine, DEFAULT_SAMPLE_RATE } from '../engine/test/support/signals'
import { CLIPPER_CAPTURES, getGuitarPhrase, recordCapture } from '../engine/test/support/tone'
import { chooseMenuItem, getPedal, measureDistortionDb, submitPrompt } from './support/chain-editor'
import { getButton } from './support/cloud'
import { expect, test } from './support/fixtures'
import { chooseFiles, importLibraryFiles } from './support/library'
import { addStarterPreset, openTab } from './support/midi'
import { listClippedElements, listSeriousAxeFindings } from './support/screen-checks'

const DISTORTED_DB = -30
const AUDIBLE_DB = -25
/** Between two harmonics of the microphone's tone. */
const RECORDING_HERTZ = 1000

async function openToneMatchWithRecording(page: Page, samples: Float32Array) {
  await openTab(page, 'Library')
  await importLibraryFiles(page, CLIPPER_CAPTURES)
  await openTab(page, 'Chain')
  await chooseMenuItem(page, 'Preset options', 'Tone Match')
  const bytes = encodeWav({ sampleRate: DEFAULT_SAMPLE_RATE, channels: [samples] })
  await chooseFiles(getButton(page, 'Choose a recording'), { 'Solo.wav': bytes })
  await expect(page.getByText('Solo.wav')).toBeVisible()
}

async function expectUsableScreen(page: Page) {
  expect([...(await listSeriousAxeFindings(page)), ...(await listClippedElements(page))]).toEqual(
    []
  )
}

test('Tone Match asks for captures while the library is empty', async ({ page, app }) => {
  await app.open({ path: '/tone-match', isPro: true })
  await expect(getButton(page, 'Open the Library')).toBeVisible()
})

test('Tone Match finds the capture of a recording and applies it', async ({ page, app }) => {
  const recording = await recordCapture(CLIPPER_CAPTURES['Lead.nam'], await getGuitarPhrase(0, 5), [
    createTestBlock('cab'),
  ])
  await app.open({ isPro: true, isSoundOn: true })
  await openToneMatchWithRecording(page, recording)
  await getButton(page, 'Compare 3 captures').click()
  await expect(page.getByRole('button', { name: /^9\d% Lead/ })).toBeVisible()
  await expect.poll(() => measureDistortionDb(app)).toBeGreaterThan(DISTORTED_DB)
  await expectUsableScreen(page)

  await getButton(page, 'Apply').click()
  await expect(getPedal(page, 'Amp Model')).toBeVisible()
  await getButton(page, 'Undo Tone Match').click()
  await expect(getButton(page, 'Saved')).toBeVisible()
})

test('Tone Match plays the recording before and after comparing', async ({ page, app }) => {
  const measureRecordingDb = () => app.measureOutputTone(RECORDING_HERTZ)
  await app.open({ isPro: true, isSoundOn: true })
  await openToneMatchWithRecording(page, createSine(RECORDING_HERTZ, { seconds: 4 }))
  await getButton(page, 'Play Selection').click()
  await expect.poll(measureRecordingDb).toBeGreaterThan(AUDIBLE_DB)

  await getButton(page, 'Compare 3 captures').click()
  await expect.poll(measureRecordingDb).toBeLessThan(AUDIBLE_DB)
  await getButton(page, 'Play Recording').click()
  await expect.poll(measureRecordingDb).toBeGreaterThan(AUDIBLE_DB)
})

test('Tone Match explains a silent recording', async ({ page, app }) => {
  await app.open({ isPro: true })
  await openToneMatchWithRecording(page, createSilence({ seconds: 2 }))
  await getButton(page, 'Compare 3 captures').click()
  await expect(page.getByText('This recording is silent')).toBeVisible()
})

test('a levelled setlist needs no further trims', async ({ page, app }) => {
  await app.open({ isPro: true })
  await addStarterPreset(page, 'Classic Crunch')
  await openTab(page, 'Live')
  await getButton(page, 'Setlists').click()
  await getButton(page, 'New setlist').click()
  await submitPrompt(page, 'Friday')
  await getButton(page, 'Add songs').click()
  for (const name of ['Default', 'Classic Crunch', 'Done']) {
    await page.getByRole('dialog').getByRole('button', { name }).click()
  }
  const unchangedTrims = page.getByText('0.0 dB', { exact: true }).filter({ visible: true })
  for (const expectedCount of [1, 2]) {
    await getButton(page, 'Level presets').click()
    await getButton(page, 'Measure the setlist').click()
    await expect(unchangedTrims).toHaveCount(expectedCount)
    await expectUsableScreen(page)
    await getButton(page, 'Save levels').click()
  }
})
