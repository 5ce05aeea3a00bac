import { parseName } from '@tonekiln/rig/model/fields'
import type { LucideIcon } from 'lucide-react-native'
import type { KeyboardTypeOptions, LayoutRectangle } from 'react-native'
import { create } from 'zustand'

export interface ConfirmOptions {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

export interface PromptOptions<Value> {
  title: string
  label: string
  hint?: string
  initialValue?: string
  confirmLabel?: string
  keyboardType?: KeyboardTypeOptions
  /** Throws a `UserError` for invalid text, which keeps the prompt open. */
  parse: (text: string) => Value
}

export interface MenuItem {
  label: string
  description?: string
  icon?: LucideIcon
  isDestructive?: boolean
  /** Set on every item of a menu that picks one value. */
  isChecked?: boolean
  disabled?: boolean
  onSelect: () => unknown
}

export interface MenuOptions {
  title: string
  items: readonly MenuItem[]
  /** The window rectangle that a wide layout opens the menu beside. */
  anchor?: LayoutRectangle
}

export type DialogRequest =
  | { kind: 'confirm'; options: ConfirmOptions }
  | { kind: 'prompt'; options: PromptOptions<unknown> }
  | { kind: 'menu'; options: MenuOptions }

export type OpenDialog = DialogRequest & { id: number; close: (result?: unknown) => void }

let nextDialogId = 0

export const useDialogStore = create<{ dialogs: OpenDialog[] }>(() => ({ dialogs: [] }))

export async function confirmAction(options: ConfirmOptions): Promise<boolean> {
  return (await openDialog({ kind: 'confirm', options })) === true
}

/** Resolves to the parsed value, or to undefined if cancelled. */
export function promptForValue<Value>(options: PromptOptions<Value>): Promise<Value | undefined> {
  return openDialog({ kind: 'prompt', options }) as Promise<Value | undefined>
}

export function promptForName(
  options: Pick<PromptOptions<string>, 'title' | 'initialValue' | 'confirmLabel'>
): Promise<string | undefined> {
  return promptForValue({ ...options, label: 'Name', parse: parseName })
}

export function showActionMenu(options: MenuOptions): void {
  void openDialog({ kind: 'menu', options })
}

/** Cancels every open confirmation, prompt and menu. */
export function closeAllDialogs(): void {
  for (const dialog of useDialogStore.getState().dialogs) dialog.close()
}

function openDialog(request: DialogRequest): Promise<unknown> {
  return new Promise((resolve) => {
    const id = nextDialogId++
    const close = (result?: unknown) => {
      useDialogStore.setState(({ dialogs }) => ({
        dialogs: dialogs.filter((dialog) => dialog.id !== id),
      }))
      resolve(result)
    }
    useDialogStore.setState(({ dialogs }) => ({ dialogs: [...dialogs, { ...request, id, close }] }))
  })
}
