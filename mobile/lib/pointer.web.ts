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
