import { getFileBlockDefinition, loadFileIntoBlock } from '@tonekiln/rig/library/load-file-edit'
import { UserError } from '@tonekiln/rig/user-error'
import type { PickedFile } from '@/services/storage/storage-services'
import { getOpenPreset } from '@/stores/chain-actions'
import { getSelection } from '@/stores/chain-selection'
import { applyEdit } from '@/stores/editor'
import { importFiles, useImportStore } from '@/stores/library-import'

/** Imports the files, and plays the first capture and the first IR among them. */
export async function playDroppedFiles(droppedFiles: PickedFile[]): Promise<void> {
  const presetId = getOpenPreset().id
  const selectionId = getSelection()
  const files = await importFiles(droppedFiles)
  if (getOpenPreset().id !== presetId) return
  for (const type of ['amp', 'cab']) {
    const file = files.find((candidate) => getFileBlockDefinition(candidate).type === type)
    if (file)
      applyEdit(`Load ${file.name}`, (preset) => loadFileIntoBlock(preset, file, selectionId))
  }
  const refusal = useImportStore.getState().results.find(({ outcome }) => outcome === 'refused')
  if (refusal) throw new UserError(`${refusal.fileName}: ${refusal.message}`)
}
