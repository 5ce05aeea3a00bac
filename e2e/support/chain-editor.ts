import { expect, type Locator, type Page } from '@playwright/test'
import type { App } from './app'
import { MICROPHONE_HERTZ } from './microphone'
import { measureSteadyTone } from './sound'

function getChain(page: Page): Locator {
  return page.getByRole('region', { name: 'Signal chain' })
}

/** `name` is the start of a pedal's accessible name, as in `Drive` or `Amp Model, Clean`. */
export function getPedal(page: Page, name: string): Locator {
  return getChain(page).getByRole('button', { name: new RegExp(`^${name}(,|$)`) })
}

export function getSlider(page: Page, name: string): Locator {
  return page.getByRole('slider', { name, exact: true })
}

/** The paths' letters and their blocks, in signal order, as in `A Drive Delay B`. */
export async function readChain(page: Page): Promise<string> {
  const names = await getChain(page)
    .locator('[aria-expanded]')
    .evaluateAll((nodes) => nodes.map((node) => node.ariaLabel ?? ''))
  return names
    .filter((name) => !/^Path . output/.test(name))
    .map((name) => name.replace(/^Path (.) input.*/, '$1').split(',')[0])
    .join(' ')
}

/** `slot` completes the name of a "+" button, as in `to lane 2 of path A`. */
export async function addBlock(page: Page, name: string, slot = 'to path A'): Promise<void> {
  await page.getByRole('button', { name: `Add block ${slot}` }).click()
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click()
}

export async function chooseMenuItem(page: Page, buttonName: string, itemName: string) {
  await page.getByRole('button', { name: buttonName, exact: true }).click()
  await page.getByRole('menuitem', { name: itemName }).click()
}

export async function submitPrompt(page: Page, text: string): Promise<void> {
  const field = page.getByRole('dialog').getByRole('textbox')
  await field.fill(text)
  await field.press('Enter')
}

export async function typeParameter(page: Page, name: string, text: string): Promise<void> {
  await chooseMenuItem(page, `${name} options`, 'Type a value')
  await submitPrompt(page, text)
}

export async function getCenter(target: Locator) {
  await expect(target).toBeVisible()
  return target.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect()
    return { x: x + width / 2, y: y + height / 2 }
  })
}

export async function dragBy(target: Locator, offsetX: number, offsetY: number): Promise<void> {
  const { mouse } = target.page()
  await target.hover()
  const { x, y } = await getCenter(target)
  await mouse.down()
  // A gesture measures from where it activates, so the first steps are as short as a hand's.
  await mouse.move(x + Math.sign(offsetX) * 8, y + Math.sign(offsetY) * 8, { steps: 2 })
  await mouse.move(x + offsetX, y + offsetY, { steps: 6 })
  await mouse.up()
}

export async function dragOnto(source: Locator, target: Locator): Promise<void> {
  const [start, end] = [await getCenter(source), await getCenter(target)]
  await dragBy(source, end.x - start.x, end.y - start.y)
}

/** The output's third harmonic, relative to the microphone tone's fundamental. */
export async function measureDistortionDb(app: App): Promise<number> {
  const recording = await app.recordOutput()
  const measureHarmonic = (order: number) => measureSteadyTone(recording, order * MICROPHONE_HERTZ)
  return measureHarmonic(3) - measureHarmonic(1)
}
