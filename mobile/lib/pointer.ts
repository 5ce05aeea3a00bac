import type { LayoutRectangle } from 'react-native'

/** Whether the main pointer is a mouse or a trackpad, whose drags never scroll. */
export function hasFinePointer(): boolean {
  return false
}

export function isShiftKeyDown(): boolean {
  'worklet'
  return false
}

/** Returns the function that unlocks. On phones an active gesture already blocks scrolling. */
export function lockTouchScrolling(): () => void {
  return () => {}
}

/** Props that show `text` while a mouse rests on the view. */
export function getTooltipProps(_text: string): object {
  return {}
}

/** Props that call `onOpen` for a secondary click, with the pointer's position. */
export function getContextMenuProps(_onOpen: (anchor: LayoutRectangle) => void): object {
  return {}
}
