import { encodeWav } from '@tonekiln/engine/audio-file/encode-wav'
import { createSine } from '../engine/test/support/signals'
import { OWNS_PRO_KEY } from './support/app'
import { dragBy, getCenter, getSlider } from './support/chain-editor'
import { getButton } from './support/cloud'
import { expect, test } from './support/fixtures'
import { chooseFiles } from './support/library'
import { MICROPHONE_DECIBELS } from './support/microphone'

const TRACK_HERTZ = 1000
/** An amplitude of 0.25 at the default track level. */
const TRACK_DECIBELS = -18
const SONG = encodeWav(
  {
    sampleRate: 8000,
    channels: [createSine(TRACK_HERTZ, { seconds: 100, amplitude: 0.25, sampleRate: 8000 })],
  },
  'int16'
)

async function importSong(page) {
  await chooseFiles(getButton(page, 'Import'), { 'Slow blues.wav': SONG })
  await expect(page.getByTestId('waveform')).toBeVisible()
}

test('acceptance 11: a free player gets the upsell, and a stored track does not play', async ({
  app,
  page,
}) => {
  await app.open({ path: '/backing-tracks', isPro: true, isSoundOn: true })
  await importSong(page)
  await page.addInitScript((key) => localStorage.removeItem(key), OWNS_PRO_KEY)
  await page.reload()

  await expect(page.getByRole('heading', { name: 'Unlock Backing Tracks with Pro' })).toBeVisible()
  await expect(getButton(page, 'Play')).toBeHidden()
  await expect.poll(() => app.measureOutputTone()).toBeCloseTo(MICROPHONE_DECIBELS, 0)
  await page.keyboard.press('p')
  expect(await app.measureOutputTone(TRACK_HERTZ)).toBeLessThan(-70)
})

test('an imported track plays, and follows the key slider', async ({ app, page }) => {
  await app.open({ path: '/backing-tracks', isPro: true, isSoundOn: true })
  await importSong(page)
  await getButton(page, 'Play').click()
  await expect.poll(() => app.measureOutputTone(TRACK_HERTZ)).toBeCloseTo(TRACK_DECIBELS, 0)

  await getSlider(page, 'Key').press('End')
  await expect.poll(() => app.measureOutputTone(TRACK_HERTZ * 2)).toBeCloseTo(TRACK_DECIBELS, 0)
  await expect(page.getByText('1:40 · +12 st')).toBeVisible()
})

test('on a phone in landscape, Play is above the waveform', async ({ app, page }) => {
  await page.setViewportSize({ width: 844, height: 390 })
  await app.open({ path: '/backing-tracks', isPro: true })
  await importSong(page)

  const waveform = await getCenter(page.getByTestId('waveform'))
  expect((await getCenter(getButton(page, 'Play'))).y).toBeLessThan(waveform.y)
})

test('a dragged cue changes the scene when the track reaches it', async ({ app, page }) => {
  await app.open({ isPro: true })
  await getButton(page, 'Add scene').click()
  await page.getByRole('tab', { name: 'Practice' }).click()
  await getButton(page, 'Backing Tracks').click()
  await importSong(page)
  await getButton(page, 'Add cue').click()
  await dragBy(getSlider(page, 'Cue for scene 1'), 200, 0)
  await expect(page.getByRole('button', { name: /^Go to the cue at 0:2\d/ })).toBeVisible()

  await page.getByTestId('waveform').click({ force: true })
  await getButton(page, 'Play').click()
  await expect(page.getByRole('timer')).toHaveText(/^0:5[1-9]/)
  await getButton(page, 'Back').click()
  await page.getByRole('tab', { name: 'Chain' }).click()
  await expect(page.getByRole('radio', { name: /^Scene 1/ })).toBeChecked()
})

test('an unreadable and an over-long file are each refused with a reason', async ({
  app,
  page,
}) => {
  await app.open({ path: '/backing-tracks', isPro: true })
  const longFile = encodeWav(
    { sampleRate: 8000, channels: [new Float32Array(21 * 60 * 8000)] },
    'int16'
  )
  await chooseFiles(getButton(page, 'Import'), {
    'notes.mp3': Buffer.from('verse, chorus'),
    'concert.wav': longFile,
  })
  await expect(page.getByRole('alert').filter({ hasText: 'notes.mp3' })).toContainText(
    "can't be played"
  )
  await expect(page.getByRole('alert').filter({ hasText: 'concert.wav' })).toContainText(
    'Limit: 20 minutes'
  )
})
