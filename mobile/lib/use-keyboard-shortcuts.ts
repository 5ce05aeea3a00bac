import type { KeyBindings } from './key-bindings'

/** React Native has no app-wide key events on phones, so shortcuts exist in the web twin only. */
export function useKeyboardShortcuts(_bindings: KeyBindings): void {}
