import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { TextInput } from 'react-native'
import { useHasModal } from '@/components/ui/modal'
import { keyboardModule, type KeyPress } from '@/modules/tonekiln-keyboard'
import { dispatchKeyEvent, type KeyBindings } from './key-bindings'

/** The keys of each active hook. */
const activeKeyLists = new Set<string[]>()

/** Applies `bindings` while the screen is in front, no dialog is open and no field has focus. */
export function useKeyboardShortcuts(bindings: KeyBindings): void {
  const hasModal = useHasModal()
  const isActive = useIsFocused() && !hasModal
  const combinations = Object.keys(bindings).join(' ')
  const handleKeyPress = useEffectEvent((press: KeyPress) => {
    if (TextInput.State.currentlyFocusedInput()) return
    dispatchKeyEvent({ ...press, preventDefault: () => undefined }, bindings)
  })

  useEffect(() => {
    if (!isActive) return
    const keys = combinations.replace(/\w+\+/g, '').split(' ')
    const subscription = keyboardModule.addListener('onKeyPress', handleKeyPress)
    activeKeyLists.add(keys)
    captureActiveKeys()
    return () => {
      subscription.remove()
      activeKeyLists.delete(keys)
      captureActiveKeys()
    }
  }, [isActive, combinations])
}

function captureActiveKeys(): void {
  void keyboardModule.captureKeys([...activeKeyLists].flat())
}
