/**
 * Handlers by key combination: optional `mod+` (Ctrl or Command), `alt+` and `shift+`, in that
 * order, then the key's lower-case name, as in `mod+shift+z`, `arrowleft` or `space`.
 */
export type KeyBindings = Record<string, ((press: { isRepeat: boolean }) => unknown) | undefined>

export interface KeyEvent {
  key: string
  ctrlKey: boolean
  metaKey: boolean
  altKey: boolean
  shiftKey: boolean
  repeat?: boolean
  preventDefault: () => void
}

export function dispatchKeyEvent(event: KeyEvent, bindings: KeyBindings): void {
  const handler = bindings[getKeyCombination(event)]
  if (!handler) return
  event.preventDefault()
  handler({ isRepeat: event.repeat === true })
}

/** Props that apply `bindings` while a view has keyboard focus. */
export function getKeyProps(bindings: KeyBindings): object {
  return { onKeyDown: (event: KeyEvent) => dispatchKeyEvent(event, bindings) }
}

function getKeyCombination({ key, ctrlKey, metaKey, altKey, shiftKey }: KeyEvent): string {
  const keyName = key === ' ' ? 'space' : key
  return [(ctrlKey || metaKey) && 'mod', altKey && 'alt', shiftKey && 'shift', keyName]
    .filter(Boolean)
    .join('+')
    .toLowerCase()
}
