import { getFileBlockDefinition, loadFileIntoPreset } from '@tonekiln/rig/library/load-file-edit'
import type { ModelFile } from '@tonekiln/rig/model/library'
import { listBlocks } from '@tonekiln/rig/model/preset-queries'
import { router } from 'expo-router'
import { getOpenPreset } from '@/stores/chain-actions'
import { setSelection } from '@/stores/chain-selection'
import { confirmAction, promptForName } from '@/stores/dialogs'
import { applyEdit } from '@/stores/editor'
import { deleteLibraryFile, renameLibraryFile } from '@/stores/library'

export function playFile(file: ModelFile): void {
  applyEdit(`Load ${file.name}`, (preset) => loadFileIntoPreset(preset, file))
  const { type } = getFileBlockDefinition(file)
  const loadedBlock = listBlocks(getOpenPreset()).find((block) => block.type === type)
  if (loadedBlock) setSelection(loadedBlock.id)
  router.navigate('/')
}

export async function promptFileRename({ name, contentHash }: ModelFile): Promise<void> {
  const newName = await promptForName({
    title: 'Rename file',
    initialValue: name,
    confirmLabel: 'Rename',
  })
  if (newName) await renameLibraryFile(contentHash, newName)
}

export async function confirmFileDeletion({ name, contentHash }: ModelFile): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Delete "${name}"?`,
    message: 'It leaves your library. The file that you imported it from is not touched.',
    confirmLabel: 'Delete',
    isDestructive: true,
  })
  if (isConfirmed) await deleteLibraryFile(contentHash)
}
