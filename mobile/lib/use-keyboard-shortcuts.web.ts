import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { dispatchKeyEvent, type KeyBindings } from './key-bindings'

/** Applies `bindings` while the screen is in front, no dialog is open and no field has focus. */
export function useKeyboardShortcuts(bindings: KeyBindings): void {
  const isFocused = useIsFocused()
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const isTyping = event.target instanceof Element && event.target.matches('input, textarea')
    if (event.defaultPrevented || isTyping || document.querySelector('[aria-modal]')) return
    dispatchKeyEvent(event, bindings)
  })

  useEffect(() => {
    if (!isFocused) return
    window.addEventListener('keydown', handleKeyDown)
    return () => window.removeEventListener('keydown', handleKeyDown)
  }, [isFocused])
}
