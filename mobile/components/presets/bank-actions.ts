import type { Bank } from '@tonekiln/rig/model/library'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { formatCount } from '@/lib/format-count'
import { addBank, deleteBank, moveBank, renameBank } from '@/stores/banks'
import { confirmAction, promptForName, type MenuItem } from '@/stores/dialogs'
import { getBankContents, listBankContents } from '@/stores/preset-queries'

export async function promptNewBank(): Promise<Bank | undefined> {
  const name = await promptForName({ title: 'New bank', confirmLabel: 'Create' })
  return name ? addBank(name) : undefined
}

export function listBankMenuItems(bank: Bank): MenuItem[] {
  const groups = listBankContents()
  const index = groups.findIndex((group) => group.bank.id === bank.id)
  return [
    { label: 'Rename bank', icon: Pencil, onSelect: () => promptRename(bank) },
    {
      label: 'Move bank up',
      icon: ArrowUp,
      disabled: index === 0,
      onSelect: () => moveBank(bank.id, index - 1),
    },
    {
      label: 'Move bank down',
      icon: ArrowDown,
      disabled: index === groups.length - 1,
      onSelect: () => moveBank(bank.id, index + 1),
    },
    {
      label: 'Delete bank',
      icon: Trash,
      isDestructive: true,
      disabled: groups.length === 1,
      onSelect: () => confirmDeletion(bank, groups[index === 0 ? 1 : 0].bank),
    },
  ]
}

async function promptRename({ id, name }: Bank): Promise<void> {
  const newName = await promptForName({
    title: 'Rename bank',
    initialValue: name,
    confirmLabel: 'Rename',
  })
  if (newName) await renameBank(id, newName)
}

async function confirmDeletion(bank: Bank, destination: Bank): Promise<void> {
  const presetCount = getBankContents(bank.id).presets.length
  const isConfirmed = await confirmAction({
    title: `Delete "${bank.name}"?`,
    message:
      presetCount > 0
        ? `Its ${formatCount(presetCount, 'preset')} will move to "${destination.name}".`
        : 'This bank is empty.',
    confirmLabel: 'Delete',
    isDestructive: true,
  })
  if (isConfirmed) await deleteBank(bank.id)
}
