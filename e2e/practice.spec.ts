import { decodeWav } from '@tonekiln/engine/audio-file/decode-wav'
import { measurePeak } from '../engine/test/support/measurements'
import { findOnsets } from '../engine/test/support/onsets'
import { chooseMenuItem, submitPrompt } from './support/chain-editor'
import { getButton } from './support/cloud'
import { expect, test } from './support/fixtures'
import { downloadFile } from './support/library'
import { MICROPHONE_DECIBELS } from './support/microphone'
import { measureSteadyTone } from './support/sound'

async function recordLoop(page, name) {
  await getButton(page, `Record ${name}`).click()
  await expect(page.getByText(/^0:(?!00)\d\d$/)).toBeVisible()
  await getButton(page, `Play ${name}`).click()
  await expect(getButton(page, `Overdub ${name}`)).toBeVisible()
}

test('the metronome keeps its typed tempo on another screen', async ({ app, page }) => {
  await app.open({ path: '/practice', isSoundOn: true })
  await page.getByRole('button', { name: /^Tempo: 120/ }).click()
  await submitPrompt(page, '240')
  await getButton(page, 'Start metronome').click()
  await page.waitForFunction(
    () => document.querySelectorAll('[data-testid=beat-light]')[2].style.opacity === '1'
  )
  await page.getByRole('tab', { name: 'Library' }).click()

  const { samples, sampleRate } = await app.recordOutput(1)
  // The second difference removes the microphone's tone.
  const clicks = samples
    .slice(2)
    .map((sample, frame) => sample - 2 * samples[frame + 1] + samples[frame])
  const onsets = findOnsets(clicks, 0.004, 2000)
  expect(
    onsets.filter((frame) => onsets.some((other) => Math.abs(other - frame - sampleRate / 4) < 3))
  ).not.toEqual([])
})

test('a drum pattern plays, and brings its time signature', async ({ app, page }) => {
  await app.open({ path: '/practice', isSoundOn: true })
  await getButton(page, 'Pattern: Straight Rock').click()
  await page.getByRole('button', { name: /^Seven-Eight Prog/ }).click()
  await getButton(page, 'Done').click()
  await getButton(page, 'Start drums').click()
  await expect(getButton(page, 'Time signature: 7/8')).toBeVisible()
  expect(measurePeak((await app.recordOutput(1)).samples)).toBeGreaterThan(0.2)
})

test('a loop comes back after a restart, and exports as WAV', async ({ app, page }) => {
  await app.open({ path: '/practice', isSoundOn: true })
  await recordLoop(page, 'loop')
  await expect(page.getByText('Saved', { exact: true })).toBeVisible()

  await page.reload()
  await expect(page.getByText('Stopped', { exact: true })).toBeVisible()
  await expect(page.getByText('Saved', { exact: true })).toBeVisible()
  const bytes = await downloadFile(page, () =>
    chooseMenuItem(page, 'Options for loop', 'Export as WAV')
  )
  const { channels, sampleRate } = decodeWav(bytes)
  expect(measureSteadyTone({ samples: channels[0], sampleRate }, 220)).toBeCloseTo(
    MICROPHONE_DECIBELS,
    0
  )
})

test('a loop stays on screen while the interface is unplugged', async ({ app, page }) => {
  await app.open({ path: '/practice', isSoundOn: true })
  await recordLoop(page, 'loop')
  await page.evaluate(() => audioHarness.unplugInput())
  await expect(page.getByText('Stopped', { exact: true })).toBeVisible()
})

test('two tracks play in song order, and export as stems', async ({ app, page }) => {
  await app.open({ path: '/multitrack', isPro: true, isSoundOn: true })
  await page.getByRole('radio', { name: 'Song order' }).click()
  await recordLoop(page, 'track 1')
  await recordLoop(page, 'track 3')
  await getButton(page, 'Stop all').click()
  await getButton(page, 'Add track 3 to the song').click()
  await getButton(page, 'Add track 1 to the song').click()
  await getButton(page, 'Play all').click()
  await expect(page.getByRole('group', { name: 'part 2', exact: true })).toHaveAttribute(
    'aria-current',
    'true'
  )

  const bytes = await downloadFile(page, () => getButton(page, 'Export stems').click())
  expect(new Set(bytes.toString('latin1').match(/Loop \d/g))).toEqual(new Set(['Loop 1', 'Loop 3']))
})
