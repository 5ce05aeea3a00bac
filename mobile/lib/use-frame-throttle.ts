import { useState } from 'react'
import { useStableCallback } from './use-stable-callback'

/** Limits `callback` to one call a frame, since pointers can report faster than screens draw. */
export function useFrameThrottle<Value>(callback: (value: Value) => void) {
  const stableCallback = useStableCallback(callback)
  const [throttle] = useState(() => createFrameThrottle(stableCallback))
  return throttle
}

/** The first value of a frame is delivered at once, and the last of the rest with the next frame. */
export function createFrameThrottle<Value>(callback: (value: Value) => void) {
  let isThrottled = false
  let pending: { value: Value } | undefined

  function flush(): void {
    const delivery = pending
    pending = undefined
    if (delivery) callback(delivery.value)
  }

  function handleFrame(): void {
    isThrottled = pending !== undefined
    if (isThrottled) requestAnimationFrame(handleFrame)
    flush()
  }

  function push(value: Value): void {
    pending = { value }
    if (!isThrottled) handleFrame()
  }

  return { push, flush }
}
