import { useEffect, useMemo, useState } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { clamp, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { isShiftKeyDown } from '@/lib/pointer'
import { useFrameThrottle } from '@/lib/use-frame-throttle'
import { useStableCallback } from '@/lib/use-stable-callback'

interface KnobGestureOptions {
  position: number
  onMove: (position: number) => void
  onRelease: (position: number) => void
  onDoubleTap: () => void
}

const FULL_SWEEP_DISTANCE = 200
const ACTIVATION_DISTANCE = 2
/** Dragging this far to either side is the touch equivalent of holding Shift. */
const FINE_DRAG_OFFSET = 80
const FINE_DRAG_FACTOR = 0.15
/** Each `onMove` edits, compiles and renders the preset, which is too much for every frame. */
const MOVE_FRAME_INTERVAL = 2

/**
 * `dialPosition` follows the finger on the UI thread, however busy the JavaScript thread is. It
 * ignores `position` during a drag, whose rounding to a step would discard slow movement.
 */
export function useKnobGesture(options: KnobGestureOptions) {
  const { position, onMove, onRelease, onDoubleTap } = options
  const dialPosition = useSharedValue(position)
  const [isDragging, setIsDragging] = useState(false)
  const { push: pushMove, flush: flushMove } = useFrameThrottle(onMove, MOVE_FRAME_INTERVAL)

  useEffect(() => {
    if (!isDragging) dialPosition.set(position)
  }, [dialPosition, isDragging, position])

  const endDrag = useStableCallback((lastPosition: number) => {
    flushMove()
    onRelease(lastPosition)
    setIsDragging(false)
  })
  const handleDoubleTap = useStableCallback(onDoubleTap)

  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .minDistance(ACTIVATION_DISTANCE)
      .onStart(() => scheduleOnRN(setIsDragging, true))
      .onChange(({ changeY, translationX }) => {
        if (changeY === 0) return
        const isFine = isShiftKeyDown() || Math.abs(translationX) > FINE_DRAG_OFFSET
        const offset = (-changeY / FULL_SWEEP_DISTANCE) * (isFine ? FINE_DRAG_FACTOR : 1)
        dialPosition.set(clamp(dialPosition.get() + offset, 0, 1))
        scheduleOnRN(pushMove, dialPosition.get())
      })
      .onEnd(() => scheduleOnRN(endDrag, dialPosition.get()))
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => scheduleOnRN(handleDoubleTap))
    return Gesture.Race(drag, doubleTap)
  }, [dialPosition, pushMove, endDrag, handleDoubleTap])

  return { gesture, dialPosition }
}
