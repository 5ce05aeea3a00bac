import { measurePeak } from '../engine/test/support/measurements'
import { expect, test } from './support/fixtures'
import { MICROPHONE_DECIBELS } from './support/microphone'
import { addStarterPreset, connectPedal } from './support/midi'

const getTunerHeading = (page) => page.getByRole('heading', { name: 'Tuner' })

test('acceptance 7: with the tuner on Mute, a preset change makes no sound', async ({
  app,
  page,
}) => {
  await app.open({ isSoundOn: true })
  const pedal = await connectPedal(page)
  await addStarterPreset(page, 'Chime Echo')
  await page.getByRole('button', { name: 'Tuner' }).click()
  await expect.poll(() => measureOutputPeak(app, 0.1)).toBe(0)

  const peakDuringChanges = measureOutputPeak(app, 2)
  await page.getByRole('button', { name: 'Next preset' }).click()
  await expect(page.getByRole('heading', { name: 'Default' })).toBeVisible()
  await pedal.sendProgramChange(1)
  await expect(page.getByRole('heading', { name: 'Chime Echo' })).toBeVisible()
  expect([await peakDuringChanges, await measureOutputPeak(app, 0.3)]).toEqual([0, 0])

  await page.getByRole('button', { name: 'Back' }).click()
  await expect.poll(() => app.measureOutputTone()).toBeGreaterThan(-50)
})

test('on Pass-through the tuner names the note while it sounds', async ({ app, page }) => {
  await app.open({ isSoundOn: true })
  await page.getByRole('button', { name: 'Tuner' }).click()
  await page.getByRole('radio', { name: 'Pass-through' }).click()
  await expect(page.getByRole('status', { name: 'A3: In tune' })).toBeVisible()
  await expect.poll(() => app.measureOutputTone()).toBeCloseTo(MICROPHONE_DECIBELS, 0)
})

test('the tuner stays muted through a reload', async ({ app, page }) => {
  await app.open({ isSoundOn: true })
  // The preset is stored after the unmuting, so the reload cannot lose that.
  await addStarterPreset(page, 'Glass Clean')
  await page.getByRole('button', { name: 'Tuner' }).click()
  await expect(page.getByRole('status', { name: 'A3' })).toBeVisible()
  await page.reload()
  expect(await measureOutputPeak(app, 0.5)).toBe(0)
  await page.getByRole('button', { name: 'Back' }).click()
  await expect.poll(() => app.measureOutputTone()).toBeGreaterThan(-50)
})

test('a footswitch opens and closes the tuner', async ({ app, page }) => {
  await app.open({ path: '/midi' })
  const pedal = await connectPedal(page)
  await page.getByRole('button', { name: 'Add the standard switches' }).click()
  await expect(page.getByRole('button', { name: 'CC 112 Tuner' })).toBeAttached()
  await pedal.sendControlChange(112)
  await expect(getTunerHeading(page)).toBeVisible()
  await pedal.sendControlChange(112)
  await expect(getTunerHeading(page)).toBeHidden()
})

async function measureOutputPeak(app, seconds) {
  return Math.max(...(await app.recordOutput(seconds)).channels.map(measurePeak))
}
