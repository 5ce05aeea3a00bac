import type { Preset } from '@tonekiln/rig/model/preset'
import Copy from 'lucide-react-native/icons/copy'
import FolderInput from 'lucide-react-native/icons/folder-input'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import { goBack } from '@/components/ui/screen'
import { describeError } from '@/lib/run-action'
import { getServices } from '@/services/services'
import type { PickedFile } from '@/services/storage/storage-services'
import { confirmAction, promptForName, showActionMenu, type MenuItem } from '@/stores/dialogs'
import { openPreset } from '@/stores/editor'
import { exportPreset, importPreset } from '@/stores/preset-files'
import { listBankContents, listSetlistsUsingPreset } from '@/stores/preset-queries'
import { deletePreset, duplicatePreset, movePreset, renamePreset } from '@/stores/presets'
import { showToast } from '@/stores/toasts'
import { promptNewBank } from './bank-actions'

export function openPresetAndReturn(presetId: string): void {
  openPreset(presetId)
  goBack()
}

export function listPresetMenuItems(preset: Preset): MenuItem[] {
  return [
    { label: 'Rename', icon: Pencil, onSelect: () => promptPresetRename(preset) },
    { label: 'Duplicate', icon: Copy, onSelect: () => duplicatePreset(preset.id) },
    { label: 'Move to bank', icon: FolderInput, onSelect: () => showMoveMenu(preset) },
    {
      label: 'Export',
      description: 'With its captures and IRs',
      icon: Share,
      onSelect: () => exportPresetFile(preset),
    },
    { label: 'Delete', icon: Trash, isDestructive: true, onSelect: () => confirmDeletion(preset) },
  ]
}

export async function promptPresetRename({ id, name }: Preset): Promise<void> {
  const newName = await promptForName({
    title: 'Rename preset',
    initialValue: name,
    confirmLabel: 'Rename',
  })
  if (newName) await renamePreset(id, newName)
}

export async function pickAndImportPresets(bankId: string): Promise<void> {
  await importPresetFiles(await getServices().fileExchange.pickFiles({ multiple: true }), bankId)
}

export async function importPresetFiles(files: PickedFile[], bankId: string): Promise<void> {
  const refusals: string[] = []
  for (const file of files) {
    try {
      const { name } = await importPreset(file, bankId)
      showToast(`Imported "${name}"`, { tone: 'success' })
    } catch (error) {
      refusals.push(`${file.name}: ${describeError(error)}`)
    }
  }
  if (refusals.length === 0) return
  const remainder = refusals.length > 1 ? ` (${refusals.length - 1} more refused)` : ''
  showToast(refusals[0] + remainder, { tone: 'error' })
}

function showMoveMenu(preset: Preset): void {
  const moveToBank = async (bank: { id: string; name: string } | undefined) => {
    if (!bank || bank.id === preset.bankId) return
    await movePreset(preset.id, bank.id)
    showToast(`Moved to "${bank.name}"`)
  }
  const bankItems = listBankContents().map(({ bank }) => ({
    label: bank.name,
    isChecked: bank.id === preset.bankId,
    onSelect: () => moveToBank(bank),
  }))
  const newBankItem = {
    label: 'New bank…',
    onSelect: async () => moveToBank(await promptNewBank()),
  }
  showActionMenu({ title: `Move "${preset.name}" to`, items: [...bankItems, newBankItem] })
}

async function exportPresetFile({ id }: Preset): Promise<void> {
  const { missingNames } = await exportPreset(id)
  if (missingNames.length === 0) return
  showToast(`Exported without these missing files: ${missingNames.join(', ')}`)
}

async function confirmDeletion({ id, name }: Preset): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Delete "${name}"?`,
    message: `${describeSetlistUse(id)}This can't be undone. Its captures and IRs stay in your library.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  })
  if (isConfirmed) await deletePreset(id)
}

function describeSetlistUse(presetId: string): string {
  const names = listSetlistsUsingPreset(presetId).map(({ name }) => `"${name}"`)
  return names.length > 0 ? `Its songs in ${names.join(', ')} will be skipped. ` : ''
}
