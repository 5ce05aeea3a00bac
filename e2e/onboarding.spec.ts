import { measurePeak } from '../engine/test/support/measurements'
import { expect, test } from './support/fixtures'
import { MICROPHONE_DECIBELS } from './support/microphone'

async function goToLevelCheck(page) {
  await page.goto('/')
  await page.getByRole('button', { name: 'Allow audio' }).click()
  await page.getByRole('button', { name: 'Continue' }).click()
}

test('acceptance 1: a fresh install opens the empty preset, with meters that follow the input', async ({
  page,
}) => {
  await goToLevelCheck(page)
  await page.getByRole('button', { name: 'Start playing' }).click()

  await expect(page.getByRole('heading', { name: 'Build your tone' })).toBeVisible()
  await expect(page.getByRole('meter', { name: 'Input level' })).toHaveAttribute(
    'aria-valuenow',
    String(MICROPHONE_DECIBELS)
  )
})

test('the output is silent until the player turns it on', async ({ app, page }) => {
  await goToLevelCheck(page)
  await expect(page.getByText('Good level')).toBeVisible()
  expect(measurePeak((await app.recordOutput()).samples)).toBe(0)

  await app.turnSoundOn()
  await expect.poll(app.measureOutputTone).toBeCloseTo(MICROPHONE_DECIBELS, 1)
})

test('the interface opens with all its channels and no voice processing', async ({ page }) => {
  await page.goto('/')
  await page.getByRole('button', { name: 'Allow audio' }).click()

  await expect(page.getByRole('button', { name: 'Input device: Fake Audio Input 1' })).toBeVisible()
  await expect(page.getByRole('meter', { name: /^Input \d level$/ })).toHaveCount(2)
  expect(await page.evaluate(() => audioHarness.listOpenInputs())).toMatchObject([
    { echoCancellation: false, autoGainControl: false, noiseSuppression: false },
  ])
})

test('a denied permission blocks onboarding until it is granted', async ({ context, page }) => {
  await context.clearPermissions()
  await page.goto('/')
  await page.getByRole('button', { name: 'Allow audio' }).click()
  await expect(page.getByRole('alert')).toContainText('Audio input is blocked')
  await expect(page.getByRole('button')).toHaveText(['Check again'])

  await context.grantPermissions(['microphone'])
  await expect(page.getByRole('heading', { name: 'What are you playing?' })).toBeVisible()
})

test('the editor names a riff that stands in, and can switch to the instrument', async ({
  page,
}) => {
  await page.goto('/')
  await page.getByRole('button', { name: 'Allow audio' }).click()
  await page.getByRole('button', { name: 'Guitar riff' }).click()
  await page.getByRole('button', { name: 'Continue' }).click()
  await page.getByRole('button', { name: 'Start playing' }).click()

  await page.getByRole('button', { name: 'Path A input: Guitar riff' }).click()
  await page.getByRole('button', { name: 'Playing: Guitar riff' }).click()
  await page.getByRole('menu').getByText('My instrument').click()
  await expect(page.getByRole('meter', { name: 'Input level' })).toHaveAttribute(
    'aria-valuenow',
    String(MICROPHONE_DECIBELS)
  )
})
