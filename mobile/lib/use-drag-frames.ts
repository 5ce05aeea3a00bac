import { useEffect, useEffectEvent } from 'react'
import { lockTouchScrolling } from './pointer'

/** While `isDragging`, calls `onFrame` once a frame and keeps the finger from scrolling the page. */
export function useDragFrames(isDragging: boolean, onFrame: () => void): void {
  const runFrame = useEffectEvent(onFrame)
  useEffect(() => {
    if (!isDragging) return
    const unlockScrolling = lockTouchScrolling()
    let frameId = requestAnimationFrame(function handleFrame() {
      runFrame()
      frameId = requestAnimationFrame(handleFrame)
    })
    return () => {
      cancelAnimationFrame(frameId)
      unlockScrolling()
    }
  }, [isDragging])
}
