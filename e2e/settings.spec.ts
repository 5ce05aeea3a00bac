import { getSlider } from './support/chain-editor'
import { expect, test } from './support/fixtures'
import { MICROPHONE_DECIBELS } from './support/microphone'

test('the Global EQ changes the output', async ({ app, page }) => {
  await app.open({ path: '/settings', isPro: true, isSoundOn: true })
  await page.getByRole('switch', { name: 'Global EQ' }).click()
  await getSlider(page, 'Band 4 Gain').press('End')

  await expect.poll(app.measureOutputTone).toBeGreaterThan(MICROPHONE_DECIBELS + 1)
})
