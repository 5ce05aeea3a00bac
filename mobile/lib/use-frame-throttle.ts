import { useState } from 'react'
import { useStableCallback } from './use-stable-callback'

/** Limits `callback` to one call in `frameInterval` frames, since pointers outpace screens. */
export function useFrameThrottle<Value>(callback: (value: Value) => void, frameInterval = 1) {
  const stableCallback = useStableCallback(callback)
  const [throttle] = useState(() => createFrameThrottle(stableCallback, frameInterval))
  return throttle
}

/** The first value of an interval is delivered at once, and the last of the rest at its end. */
export function createFrameThrottle<Value>(callback: (value: Value) => void, frameInterval = 1) {
  let remainingFrameCount = 0
  let pending: { value: Value } | undefined

  function flush(): void {
    const delivery = pending
    pending = undefined
    if (delivery) callback(delivery.value)
  }

  function startInterval(): void {
    remainingFrameCount = frameInterval
    requestAnimationFrame(handleFrame)
    flush()
  }

  function handleFrame(): void {
    remainingFrameCount--
    if (remainingFrameCount > 0) requestAnimationFrame(handleFrame)
    else if (pending) startInterval()
  }

  function push(value: Value): void {
    pending = { value }
    if (remainingFrameCount === 0) startInterval()
  }

  return { push, flush }
}
