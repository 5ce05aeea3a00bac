import { expect, type Page } from '@playwright/test'
import { zipSync } from 'fflate'
import { readdirSync, readFileSync } from 'node:fs'
import { join, relative } from 'node:path'
import { addBlock } from './chain-editor'
import { getButton } from './cloud'
import { chooseFiles, confirmDialog } from './library'

const PLUGIN_DIRECTORY = join(import.meta.dirname, '../../node_modules/wam-community/dist/plugins')

/** Made with Faust. It fetches WebAssembly and images, and imports from a sibling directory. */
const FUZZ_DIRECTORIES = ['wimmics/BigMuff', 'wimmics/utils']

export function createPluginArchive(directories: string[]): Uint8Array {
  const files = directories
    .flatMap((name) =>
      readdirSync(join(PLUGIN_DIRECTORY, name), { recursive: true, withFileTypes: true })
    )
    .filter((entry) => entry.isFile() && /\.(js|json|png|wasm)$/.test(entry.name))
    .map(({ parentPath, name }) => join(parentPath, name))
    .map((path) => [relative(PLUGIN_DIRECTORY, path), readFileSync(path)])
  return zipSync(Object.fromEntries(files), { level: 0 })
}

/** Needs the plug-in manager on screen. */
export async function installPlugin(page: Page, archive: Uint8Array): Promise<void> {
  await chooseFiles(getButton(page, 'Add a plug-in'), { 'Plug-in.zip': archive })
  await confirmDialog(page, 'Trust and add')
}

export async function addPluginBlock(page: Page, directories: string[]): Promise<void> {
  await addBlock(page, 'Hosted Plug-in, Pro')
  await getButton(page, 'Choose a plug-in').click()
  await installPlugin(page, createPluginArchive(directories))
}

export async function addFuzzPlugin(page: Page): Promise<void> {
  await addPluginBlock(page, FUZZ_DIRECTORIES)
  await expect(getButton(page, 'Open plug-in')).toBeVisible()
}
