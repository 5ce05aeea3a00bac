import type { Setlist } from '@tonekiln/rig/model/setlist'
import { router } from 'expo-router'
import Copy from 'lucide-react-native/icons/copy'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { confirmAction, promptForName, type MenuItem } from '@/stores/dialogs'
import { deleteRecord } from '@/stores/records'
import { addSetlist, saveSetlistName } from '@/stores/setlists/setlists'

export function openSetlist(id: string): void {
  router.push({ pathname: '/setlists', params: { id } })
}

/** With a `template`, the new setlist starts with its songs. */
export async function promptNewSetlist(template?: Setlist): Promise<void> {
  const name = await promptForName({
    title: 'New setlist',
    initialValue: template?.name,
    confirmLabel: 'Create',
  })
  if (name !== undefined) openSetlist((await addSetlist(name, template?.items)).id)
}

export function listSetlistMenuItems(setlist: Setlist): MenuItem[] {
  return [
    { label: 'Rename', icon: Pencil, onSelect: () => promptRename(setlist) },
    { label: 'Duplicate', icon: Copy, onSelect: () => promptNewSetlist(setlist) },
    { label: 'Delete', icon: Trash, isDestructive: true, onSelect: () => confirmDeletion(setlist) },
  ]
}

async function promptRename({ id, name: initialValue }: Setlist): Promise<void> {
  const name = await promptForName({
    title: 'Rename setlist',
    initialValue,
    confirmLabel: 'Rename',
  })
  if (name !== undefined) await saveSetlistName(id, name)
}

async function confirmDeletion({ id, name }: Setlist): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Delete "${name}"?`,
    message: 'Its presets and backing tracks are kept.',
    confirmLabel: 'Delete',
    isDestructive: true,
  })
  if (isConfirmed) await deleteRecord('setlist', id)
}
