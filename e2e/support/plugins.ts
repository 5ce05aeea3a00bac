import type { Page } from '@playwright/test'
import { zipSync } from 'fflate'
import { readdirSync, readFileSync } from 'node:fs'
import { join, relative } from 'node:path'
import { addBlock, typeParameter } from './chain-editor'
import { getButton } from './cloud'
import { chooseFiles, confirmDialog, type FileContents } from './library'

const PLUGIN_DIRECTORY = join(import.meta.dirname, '../../node_modules/wam-community/dist/plugins')

/** `archivePath` is where the directory's files go in the archive. */
export function readPluginFiles(directoryPath: string, archivePath = directoryPath): FileContents {
  const directory = join(PLUGIN_DIRECTORY, directoryPath)
  const entries = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !/\.(map|ts)$/.test(entry.name))
    .map(({ parentPath, name }) => join(parentPath, name))
    .map((path) => [join(archivePath, relative(directory, path)), readFileSync(path)])
  return Object.fromEntries(entries)
}

/** Needs the plug-in manager on screen. */
export async function installPlugin(page: Page, files: FileContents): Promise<void> {
  await chooseFiles(getButton(page, 'Add a plug-in'), {
    'Plug-in.zip': zipSync(files, { level: 0 }),
  })
  await confirmDialog(page, 'Trust and add')
}

export async function addPluginBlock(page: Page, files: FileContents): Promise<void> {
  await addBlock(page, 'Hosted Plug-in, Pro')
  await getButton(page, 'Choose a plug-in').click()
  await installPlugin(page, files)
}

/** It fetches WebAssembly and images, and imports from a sibling directory. */
export async function addFuzzPlugin(page: Page): Promise<void> {
  await addPluginBlock(page, {
    ...readPluginFiles('wimmics/BigMuff', 'Mes pédales/BigMuff'),
    ...readPluginFiles('wimmics/utils', 'Mes pédales/utils'),
    // The authors' repository has a symbolic link here, which their npm package lacks.
    ...readPluginFiles('wimmics/utils/sdk/src', 'Mes pédales/utils/sdk-parammgr/src/sdk/src'),
  })
  await typeParameter(page, 'Drive', '50')
}
