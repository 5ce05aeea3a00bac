import {
  addBlock,
  chooseMenuItem,
  dragOnto,
  getCenter,
  submitPrompt,
  typeParameter,
} from './support/chain-editor'
import { expect, test } from './support/fixtures'
import { confirmDialog } from './support/library'
import { MICROPHONE_DECIBELS } from './support/microphone'
import { addStarterPreset, connectPedal, openTab } from './support/midi'

const getTiles = (page) => page.getByRole('group', { name: 'Tiles' }).getByRole('button')
const getHeading = (page, name) => page.getByRole('heading', { name })

test('a stomp tile bypasses its block', async ({ app, page }) => {
  await app.open({ isSoundOn: true })
  await addBlock(page, 'Volume')
  await typeParameter(page, 'Level', '-12')
  await openTab(page, 'Live')
  await page.getByRole('button', { name: 'Stomp 1: Volume', pressed: true }).click()
  await expect.poll(() => app.measureOutputTone()).toBeCloseTo(MICROPHONE_DECIBELS, 0)
})

test('a tile acts on touch, before it is released', async ({ app, page }) => {
  await app.open()
  await page.getByRole('button', { name: 'Pick a preset' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Glass Clean' }).click()
  await openTab(page, 'Live')
  await page.getByRole('button', { name: /^Scene 2/ }).hover()
  await page.mouse.down()
  await expect(page.getByRole('button', { name: /^Scene 2/, pressed: true })).toBeVisible()
})

test('a dragged tile takes its new position and its number key', async ({ app, page }) => {
  await app.open()
  await addBlock(page, 'Drive')
  await addBlock(page, 'Delay')
  await openTab(page, 'Live')
  await page.getByRole('radio', { name: 'STOMP' }).click()
  await chooseMenuItem(page, 'Live options', 'Arrange tiles')
  await dragOnto(page.getByLabel('Move Stomp 2: Delay'), page.getByLabel('Move Stomp 1: Drive'))
  await page.getByRole('button', { name: 'Done' }).click()
  await page.keyboard.press('1')
  await expect(getTiles(page)).toHaveText([/OffDelay/, /OnDrive/])
})

test('a held page-turner steps one preset, also after a tap on a layout', async ({ app, page }) => {
  await app.open()
  await addStarterPreset(page, 'Glass Clean')
  await openTab(page, 'Live')
  await page.getByRole('radio', { name: 'SCENE', exact: true }).click()
  await page.keyboard.down('ArrowRight')
  await page.keyboard.down('ArrowRight')
  await expect(getHeading(page, 'Default')).toBeVisible()
})

test('the screen stays awake only while Live shows', async ({ app, page }) => {
  await page.addInitScript(() => {
    globalThis.wakeLockCount = 0
    navigator.wakeLock.request = async () => {
      globalThis.wakeLockCount++
      return { release: () => globalThis.wakeLockCount-- }
    }
  })
  await app.open({ path: '/live' })
  await expect.poll(() => page.evaluate('wakeLockCount')).toBe(1)
  await openTab(page, 'Settings')
  await expect.poll(() => page.evaluate('wakeLockCount')).toBe(0)
})

test('on a phone, a toast shows above the tiles and the tuner button', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 844 })
  await app.open({ path: '/live' })
  await connectPedal(page)
  await page.evaluate(() => virtualPedal.setConnected(false))

  const toast = await getCenter(page.getByRole('alert'))
  expect(toast.y).toBeLessThan((await getCenter(getHeading(page, 'Default'))).y)
})

test('a free player sees the upsell in place of setlists', async ({ app, page }) => {
  await app.open({ path: '/setlists' })
  await expect(getHeading(page, 'Unlock Setlists with Pro')).toBeVisible()
})

test('a setlist is built, reordered, checked and played by foot', async ({ app, page }) => {
  await app.open({ isPro: true, isSoundOn: true })
  await addStarterPreset(page, 'Glass Clean')
  await openTab(page, 'Live')
  await page.getByRole('button', { name: 'Setlists' }).click()
  await page.getByRole('button', { name: 'New setlist' }).click()
  await submitPrompt(page, 'Friday')
  await page.getByRole('button', { name: 'Add songs' }).click()
  for (const name of ['Default', 'Glass Clean', 'Done'])
    await page.getByRole('dialog').getByRole('button', { name }).click()
  await dragOnto(page.getByLabel('Reorder Glass Clean'), page.getByLabel('Reorder Default'))

  await page.getByRole('button', { name: 'Gig check' }).click()
  await expect(page.getByText(/Heaviest preset: .* at \d+% load/)).toBeVisible()
  await page.getByRole('button', { name: 'Open MIDI' }).click()
  const pedal = await connectPedal(page)
  await page.getByRole('button', { name: 'Add the standard switches' }).click()
  await page.getByRole('button', { name: 'Back' }).click()
  await expect(page.getByText('Foot controller connected: Virtual pedal')).toBeVisible()
  await confirmDialog(page, 'Close')

  await page.getByRole('button', { name: 'Start setlist' }).click()
  await expect(getHeading(page, 'Glass Clean')).toBeVisible()
  await pedal.sendControlChange(111)
  await expect(page.getByText('2/2 · Friday')).toBeVisible()
  await expect(getHeading(page, 'Default')).toBeVisible()

  await page.getByRole('button', { name: 'Choose a song' }).click()
  await page.getByRole('button', { name: /^1 Glass Clean/ }).click()
  await page.getByRole('button', { name: 'Go to Live' }).click()
  await expect(page.getByText('1/2 · Friday')).toBeVisible()
})
