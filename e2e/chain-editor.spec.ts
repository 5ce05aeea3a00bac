import { measureRmsDecibels } from '../engine/test/support/measurements'
import {
  addBlock,
  chooseMenuItem,
  dragBy,
  dragOnto,
  getCenter,
  getPedal,
  getSlider,
  measureDistortionDb,
  readChain,
  submitPrompt,
} from './support/chain-editor'
import { expect, test } from './support/fixtures'
import { addStarterPreset } from './support/midi'

const getButton = (page, name) => page.getByRole('button', { name })
const getScene = (page, sceneIndex) => page.getByRole('radio', { name: `Scene ${sceneIndex}:` })

test('acceptance 2: a fifth amp block is refused with the limit', async ({ app, page }) => {
  await app.open()
  for (const path of ['A', 'A', 'B', 'B', 'A']) await addBlock(page, 'Amp Model', `to path ${path}`)

  await expect(page.getByRole('alert').filter({ hasText: 'Limit: 4 amp models' })).toBeVisible()
  await expect(getPedal(page, 'Amp Model')).toHaveCount(4)
})

test('acceptance 3: a ninth scene is not offered', async ({ app, page }) => {
  await app.open()
  for (let sceneCount = 1; sceneCount < 8; sceneCount++) await getButton(page, 'Add scene').click()

  await expect(getScene(page, 8)).toBeChecked()
  await expect(getButton(page, 'Add scene')).toHaveCount(0)
})

test('a two-amp parallel preset with scenes, built by pointer, sounds as drawn', async ({
  app,
  page,
}) => {
  const measureLevelDb = async () => measureRmsDecibels((await app.recordOutput(0.2)).samples)
  await app.open({ isSoundOn: true })

  await test.step('put an amp in each lane', async () => {
    await getButton(page, 'Start with an amp').click()
    await chooseMenuItem(page, 'Block options', 'Run in parallel')
    await addBlock(page, 'Amp Model')
    await dragOnto(getPedal(page, 'Amp Model').last(), getButton(page, 'Add block to lane 2'))
    await expect.poll(() => readChain(page)).toBe('A Split Amp Model Amp Model Mixer IR Cab B')
    await expect.poll(measureLevelDb).toBeGreaterThan(-35)
  })

  await test.step('the two equal lanes cancel in opposite polarity', async () => {
    const polarity = page.getByRole('switch', { name: 'Lane 2 Invert polarity' })
    await getPedal(page, 'Mixer').click()
    await polarity.click()
    await expect.poll(measureLevelDb).toBeLessThan(-70)
    await polarity.click()
  })

  await test.step('give each amp a scene', async () => {
    const ampSwitch = page.getByRole('switch', { name: 'Amp Model on' })
    await getButton(page, 'Add scene').click()
    await getPedal(page, 'Amp Model').first().click()
    await getButton(page, /^Clean/).click()
    await dragBy(getSlider(page, 'Gain'), 0, 80)
    await ampSwitch.click()
    await getScene(page, 1).click()
    await getPedal(page, 'Amp Model').last().click()
    await getButton(page, /^High Gain/).click()
    await ampSwitch.click()
    await getButton(page, /^Save$/).click()
    await expect(getButton(page, 'Saved')).toBeVisible()
  })

  await test.step('after a reload, scene 1 is clean and scene 2 distorts', async () => {
    await page.reload()
    await getScene(page, 1).click()
    await expect.poll(() => measureDistortionDb(app)).toBeLessThan(-40)
    await getScene(page, 2).click()
    await expect.poll(() => measureDistortionDb(app)).toBeGreaterThan(-25)
  })
})

test('dragging reorders a path', async ({ app, page }) => {
  await app.open()
  for (const name of ['Drive', 'Delay', 'Reverb']) await addBlock(page, name)
  await dragOnto(getPedal(page, 'Drive'), getButton(page, 'Insert before Reverb'))

  await expect.poll(() => readChain(page)).toBe('A Delay Drive Reverb B')
})

test('a dropped pedal becomes the selection', async ({ app, page }) => {
  await app.open()
  for (const name of ['Drive', 'Delay']) await addBlock(page, name)
  await dragOnto(getPedal(page, 'Drive'), getButton(page, 'Add block to path A'))

  await expect(page.getByRole('region', { name: 'Drive panel' })).toBeVisible()
})

test('a block dragged to path B comes back through its menu', async ({ app, page }) => {
  await app.open()
  await addBlock(page, 'Drive')
  await dragOnto(getPedal(page, 'Drive'), getButton(page, 'Add block to path B'))
  await expect.poll(() => readChain(page)).toBe('A B Drive')

  await getPedal(page, 'Drive').click({ button: 'right' })
  await page.getByRole('menuitem', { name: 'Move to…' }).click()
  await page.getByRole('menuitem', { name: 'Path A' }).click()
  await expect.poll(() => readChain(page)).toBe('A Drive B')
})

test('the keyboard alone adds, moves, bypasses, removes and undoes', async ({ app, page }) => {
  await app.open()
  for (const query of ['spring', 'fuzz']) {
    await page.keyboard.press('a')
    await expect(page.getByRole('textbox', { name: 'Search blocks' })).toBeFocused()
    await page.keyboard.type(`${query}\n`)
  }
  for (const key of ['Shift+ArrowLeft', 'b', 'ArrowRight', 'Delete']) await page.keyboard.press(key)
  await expect(getPedal(page, 'Drive, Off, Fuzz')).toBeVisible()
  await expect.poll(() => readChain(page)).toBe('A Drive B')

  await page.keyboard.press('Control+z')
  await expect.poll(() => readChain(page)).toBe('A Drive Reverb B')
})

test('Escape closes a dialog and returns focus to its button', async ({ app, page }) => {
  await app.open()
  await getButton(page, 'Add block to path A').press('Enter')
  await expect(page.getByRole('dialog')).toBeVisible()
  await page.keyboard.press('Escape')

  await expect(getButton(page, 'Add block to path A')).toBeFocused()
})

test('a scene is renamed, copied over another and deleted', async ({ app, page }) => {
  await app.open()
  await addBlock(page, 'Drive')
  await chooseMenuItem(page, 'Scene options', 'Rename scene…')
  await submitPrompt(page, 'Verse')
  await getButton(page, 'Add scene').click()
  await getButton(page, 'Turn off Drive').click()
  await chooseMenuItem(page, 'Scene options', 'Copy scene to…')
  await page.getByRole('menuitem', { name: 'Verse' }).click()
  await chooseMenuItem(page, 'Scene options', 'Delete scene')

  await expect(page.getByRole('radio', { name: /^Scene/ })).toHaveAccessibleName('Scene 1: Verse')
  await expect(getPedal(page, 'Drive, Off')).toBeVisible()
})

test('a path panned hard left leaves the right channel silent', async ({ app, page }) => {
  await app.open({ isSoundOn: true })
  await getButton(page, 'Path A output').click()
  await dragBy(getSlider(page, 'Pan'), -150, 0)

  await expect
    .poll(async () =>
      (await app.recordOutput(0.2)).channels.map((channel) => measureRmsDecibels(channel) > -60)
    )
    .toEqual([true, false])
})

test('the picker hides the FX Loop on a stereo interface', async ({ app, page }) => {
  await app.open({ isPro: true, isSoundOn: true })
  await getButton(page, 'Add block to path A').click()

  await expect(getButton(page, /^Reverb$/)).toBeAttached()
  await expect(getButton(page, 'FX Loop')).toHaveCount(0)
})

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true, viewport: { width: 390, height: 844 } })

  test('the board follows a selected pedal that moves', async ({ app, page }) => {
    await app.open()
    await addStarterPreset(page, 'Classic Crunch')
    await chooseMenuItem(page, 'Block options', 'Run in parallel')

    await expect(getPedal(page, 'Split')).toBeAttached()
    await expect(getPedal(page, 'Amp Model')).toBeInViewport({ ratio: 0.99 })
  })

  test("a starter preset's scenes leave room for Add scene", async ({ app, page }) => {
    await app.open()
    await addStarterPreset(page, 'Classic Crunch')

    await expect(getButton(page, 'Add scene')).toBeInViewport({ ratio: 0.95 })
  })

  test('a held pedal can be dragged', async ({ app, page, context }) => {
    await app.open()
    for (const name of ['Drive', 'Delay']) await addBlock(page, name)
    const session = await context.newCDPSession(page)
    const sendTouch = (type, ...touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints })
    const { x, y } = await getCenter(getPedal(page, 'Drive'))

    await sendTouch('touchStart', { x, y })
    await expect(page.getByTestId('drop-indicator')).toBeVisible()
    for (const offset of [20, 80, 150]) await sendTouch('touchMove', { x: x + offset, y })
    await sendTouch('touchEnd')

    await expect.poll(() => readChain(page)).toBe('A Delay Drive B')
  })
})
