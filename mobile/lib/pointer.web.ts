import type { MouseEvent } from 'react'
import type { LayoutRectangle } from 'react-native'

let wasShiftKeyDown = false

// Gesture events carry no modifier keys, so they are read from the pointer event behind them.
window.addEventListener('pointermove', (event) => (wasShiftKeyDown = event.shiftKey), true)

export function hasFinePointer(): boolean {
  return window.matchMedia('(pointer: fine)').matches
}

export function isShiftKeyDown(): boolean {
  return wasShiftKeyDown
}

export function lockTouchScrolling(): () => void {
  const preventScroll = (event: TouchEvent) => event.preventDefault()
  window.addEventListener('touchmove', preventScroll, { passive: false })
  return () => window.removeEventListener('touchmove', preventScroll)
}

export function getTooltipProps(text: string): object {
  // react-native-web does not forward a `title` prop.
  return { onPointerEnter: (event: MouseEvent<HTMLElement>) => (event.currentTarget.title = text) }
}

export function getContextMenuProps(onOpen: (anchor: LayoutRectangle) => void): object {
  const onContextMenu = (event: MouseEvent) => {
    event.preventDefault()
    // On a touch screen this event is a long press, which starts a drag instead.
    if (hasFinePointer()) onOpen({ x: event.clientX, y: event.clientY, width: 0, height: 0 })
  }
  return { onContextMenu }
}
