import { encodeWav } from '@tonekiln/engine/audio-file/encode-wav'
import { strToU8, zipSync } from 'fflate'
import { generateCapture } from '../engine/test/support/captures'
import { createNoise } from '../engine/test/support/signals'
import { getPedal, submitPrompt } from './support/chain-editor'
import { expect, test } from './support/fixtures'
import { chooseRowAction, confirmDialog, getRowMenu, importLibraryFiles } from './support/library'
import { openTab } from './support/midi'

const CAPTURE = generateCapture('a1-feather', {
  metadata: { modeled_by: 'Ada', gear_model: 'Kiln Fifty' },
})
const generateImpulseResponse = (seconds) =>
  encodeWav({ sampleRate: 48_000, channels: [createNoise({ seconds })] })

test.beforeEach(({ app }) => app.open({ path: '/library' }))

test('a pack imports with a report, and its files survive a reload', async ({ page }) => {
  await expect(page.getByText('Import your first capture or IR')).toBeVisible()
  const pack = zipSync({
    'Amps/<b>Größe.nam': CAPTURE,
    'IRs/Hall.WAV': generateImpulseResponse(2.5),
    'Broken.nam': strToU8('<!DOCTYPE html>'),
    '__MACOSX/._Hall.WAV': strToU8('metadata'),
  })
  await importLibraryFiles(page, { 'pack.zip': pack })

  await expect(page.getByText("Imported 2 files. 1 file couldn't be imported.")).toBeVisible()
  await expect(page.getByText('This is a web page')).toBeVisible()
  await expect(page.getByText('was trimmed to 2 s')).toBeVisible()
  await page.reload()
  await expect(getRowMenu(page, '<b>Größe')).toBeVisible()
  await expect(page.getByText('A1 Feather · 48 kHz · Kiln Fifty, by Ada')).toBeVisible()
})

test('a dropped file is imported', async ({ page }) => {
  await dropImpulseResponse(page, 'Cab.wav')
  await expect(getRowMenu(page, 'Cab')).toBeVisible()
})

test('a file dropped on the chain gets a block, which follows its new name', async ({ page }) => {
  await openTab(page, 'Chain')
  await expect(page.getByRole('heading', { name: 'Build your tone' })).toBeVisible()
  await dropImpulseResponse(page, 'Cab.wav')
  await expect(getPedal(page, 'IR Cab, Cab')).toBeVisible()
  await openTab(page, 'Library')
  await chooseRowAction(page, 'Cab', 'Rename')
  await submitPrompt(page, 'Greenback')
  await openTab(page, 'Chain')
  await expect(getPedal(page, 'IR Cab, Greenback')).toBeVisible()
})

test.describe('with a capture and an IR', () => {
  test.beforeEach(async ({ page }) => {
    await importLibraryFiles(page, { 'Amp.nam': CAPTURE, 'Cab.wav': generateImpulseResponse(0.02) })
    await expect(page.getByText('Imported 2 files.')).toBeVisible()
  })

  test('search and the type filter narrow the list', async ({ page }) => {
    await page.getByLabel('Search your library').fill('fifty ada')
    await expect(getRowMenu(page, 'Cab')).toBeHidden()
    await expect(getRowMenu(page, 'Amp')).toBeVisible()
    await page.getByRole('radio', { name: 'IRs' }).click()
    await expect(page.getByText('No matching files')).toBeVisible()
  })

  test('a file is renamed and deleted from its menu', async ({ page }) => {
    await chooseRowAction(page, 'Cab', 'Rename')
    await submitPrompt(page, 'Greenback')
    await chooseRowAction(page, 'Greenback', 'Delete')
    await confirmDialog(page, 'Delete')
    await expect(getRowMenu(page, 'Amp')).toBeVisible()
    await expect(getRowMenu(page, 'Greenback')).toBeHidden()
  })

  test('Play in the chain opens the panel of the block that got the file', async ({ page }) => {
    await chooseRowAction(page, 'Amp', 'Play in the chain')
    await openTab(page, 'Library')
    await chooseRowAction(page, 'Cab', 'Play in the chain')
    await expect(page.getByRole('region', { name: 'IR Cab panel' })).toBeVisible()
  })

  test('deleting a file in use is blocked and lists the preset', async ({ page }) => {
    await chooseRowAction(page, 'Amp', 'Play in the chain')
    await page.getByRole('tab', { name: 'Library' }).click()
    await chooseRowAction(page, 'Amp', 'Delete')
    const dialog = page.getByRole('dialog', { name: 'This file is in use' })
    await expect(dialog.getByRole('button', { name: 'Default' })).toBeVisible()
  })

  test('a full disk refuses an import and leaves the library whole', async ({ page, baseURL }) => {
    const session = await page.context().newCDPSession(page)
    await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 })
    await importLibraryFiles(page, { 'Hall.wav': generateImpulseResponse(1) })
    await expect(page.getByText("this device's storage is full")).toBeVisible()

    await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL })
    await page.reload()
    await expect(page.getByRole('button', { name: 'Options for' })).toHaveCount(2)
  })
})

async function dropImpulseResponse(page, name) {
  const dataTransfer = await page.evaluateHandle(
    ([fileName, bytes]) => {
      const transfer = new DataTransfer()
      transfer.items.add(new File([Uint8Array.from(bytes)], fileName))
      return transfer
    },
    [name, [...generateImpulseResponse(0.02)]]
  )
  await page.dispatchEvent('body', 'dragover', { dataTransfer })
  await expect(page.getByText('Drop to import')).toBeVisible()
  await page.dispatchEvent('body', 'drop', { dataTransfer })
}
