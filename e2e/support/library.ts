import type { Locator, Page } from '@playwright/test'
import { readFile } from 'node:fs/promises'
import { chooseMenuItem } from './chain-editor'

export type FileContents = Record<string, Uint8Array>

/** Presses `button`, and answers the file chooser that it opens with files by name. */
export async function chooseFiles(button: Locator, contents: FileContents): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()])
  await chooser.setFiles(
    Object.entries(contents).map(([name, bytes]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    }))
  )
}

/** Returns the bytes of the file that `startDownload` makes the browser save. */
export async function downloadFile(page: Page, startDownload: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()])
  return readFile(await download.path())
}

/** Needs the Library on screen. */
export function importLibraryFiles(page: Page, contents: FileContents): Promise<void> {
  return chooseFiles(page.getByRole('button', { name: 'Import', exact: true }), contents)
}

/** The menu button of a library file or a preset, which also shows that its row is listed. */
export function getRowMenu(page: Page, name: string): Locator {
  return page.getByRole('button', { name: `Options for ${name}`, exact: true })
}

export function chooseRowAction(page: Page, name: string, action: string): Promise<void> {
  return chooseMenuItem(page, `Options for ${name}`, action)
}

export async function confirmDialog(page: Page, buttonName: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: buttonName, exact: true }).click()
}
