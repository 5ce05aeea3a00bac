/** Whether the main pointer is a mouse or a trackpad, whose drags never scroll. */
export function hasFinePointer(): boolean {
  return false
}

export function isShiftKeyDown(): boolean {
  return false
}

/** Returns the function that unlocks. On phones an active gesture already blocks scrolling. */
export function lockTouchScrolling(): () => void {
  return () => {}
}
