import type { Page } from '@playwright/test'
import { chooseMenuItem, getCenter, getPedal, measureDistortionDb } from './support/chain-editor'
import { getButton } from './support/cloud'
import { expect, test } from './support/fixtures'
import { listClippedElements, listSeriousAxeFindings } from './support/screen-checks'

const CLEAN_DB = -50
const DISTORTED_DB = -30

async function requestEdit(page: Page, text: string) {
  await page.getByRole('textbox').fill(text)
  await page.getByRole('textbox').press('Enter')
}

test('Tone Edit plays B live, and Accept is one undo step', async ({ page, app }) => {
  await app.open({ isPro: true, isSoundOn: true })
  await chooseMenuItem(page, 'Preset options', 'Tone Edit')
  await requestEdit(page, 'add fuzz, brigther and more purple')
  await expect(page.getByText('Not understood: purple')).toBeVisible()
  await expect.poll(() => measureDistortionDb(app)).toBeGreaterThan(DISTORTED_DB)
  expect(await listSeriousAxeFindings(page)).toEqual([])
  expect(await listClippedElements(page)).toEqual([])

  await page.getByRole('radio', { name: 'A · Before' }).click()
  await expect.poll(() => measureDistortionDb(app)).toBeLessThan(CLEAN_DB)

  await getButton(page, 'Accept B').click()
  await expect(getPedal(page, 'Drive')).toBeVisible()
  await getButton(page, 'Undo Tone Edit').click()
  await expect(getButton(page, 'Saved')).toBeVisible()
})

test('a further request refines B, and Reject leaves no trace', async ({ page, app }) => {
  await app.open({ isPro: true, isSoundOn: true })
  await chooseMenuItem(page, 'Preset options', 'Tone Edit')
  await requestEdit(page, 'add fuzz')
  await expect(page.getByText('“add fuzz”')).toBeVisible()
  await requestEdit(page, 'darker')
  await expect(page.getByText('“darker”')).toBeVisible()
  await expect.poll(() => measureDistortionDb(app)).toBeGreaterThan(DISTORTED_DB)

  await getButton(page, 'Reject').click()
  await expect.poll(() => measureDistortionDb(app)).toBeLessThan(CLEAN_DB)
  await page.goBack()
  await expect(getButton(page, 'Saved')).toBeVisible()
})

test('on a phone, the unmute button fits in the title row', async ({ page, app }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await app.open({ path: '/tone-edit', isPro: true })
  await expect(getButton(page, 'Turn sound on')).toBeEnabled()

  const backButton = await getCenter(getButton(page, 'Back'))
  expect((await getCenter(getButton(page, 'Turn sound on'))).y).toBe(backButton.y)
})

test('Tone Edit answers an empty request with an example', async ({ page, app }) => {
  await app.open({ path: '/tone-edit', isPro: true })
  await getButton(page, 'Propose B').click()
  await expect(page.getByText('Describe the change you want, such as')).toBeVisible()
})
