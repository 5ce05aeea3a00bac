import { useEffect, useEffectEvent, useState } from 'react'
import type { View } from 'react-native'
import { dispatchKeyEvent } from '@/lib/key-bindings'

const FOCUSABLE_SELECTOR =
  ':is(input, textarea, button, a[href], [tabindex]):not([tabindex="-1"], :disabled)'

/** Traps focus in the topmost modal, closes it on Escape and restores focus afterwards. */
export function useModalBehavior(container: View | null, onClose: () => void): void {
  const [opener] = useState(() => document.activeElement)
  const closeModal = useEffectEvent(onClose)

  useEffect(() => {
    if (!(container instanceof HTMLElement)) return
    const modal: HTMLElement = container
    const isMenu = modal.querySelector('[role="menu"]') !== null
    const focusNext = () => moveFocus(modal, 1)
    const focusPrevious = () => moveFocus(modal, -1)
    const handleKeyDown = (event: KeyboardEvent) => {
      if (findTopmostModal() !== modal) return
      dispatchKeyEvent(event, {
        escape: () => closeModal(),
        tab: focusNext,
        'shift+tab': focusPrevious,
        ...(isMenu && { arrowdown: focusNext, arrowup: focusPrevious }),
      })
    }

    if (!modal.contains(document.activeElement)) modal.focus({ preventScroll: true })
    // Text inputs stop key events from bubbling, so this listens in the capture phase.
    window.addEventListener('keydown', handleKeyDown, true)
    return () => {
      window.removeEventListener('keydown', handleKeyDown, true)
      const isFocusLost = document.activeElement === document.body
      if (isFocusLost && opener instanceof HTMLElement) opener.focus({ preventScroll: true })
    }
  }, [container, opener])
}

function findTopmostModal(): Element | undefined {
  return [...document.querySelectorAll('[aria-modal]')].at(-1)
}

function moveFocus(modal: HTMLElement, offset: 1 | -1): void {
  const elements = [...modal.querySelectorAll<HTMLElement>(FOCUSABLE_SELECTOR)]
  const index = elements.findIndex((element) => element === document.activeElement)
  const nextIndex = index < 0 && offset < 0 ? -1 : (index + offset) % elements.length
  elements.at(nextIndex)?.focus()
}
