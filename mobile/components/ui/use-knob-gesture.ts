import { clamp } from '@tonekiln/rig/numbers'
import { useMemo, useRef } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { isShiftKeyDown } from '@/lib/pointer'
import { useFrameThrottle } from '@/lib/use-frame-throttle'
import { useStableCallback } from '@/lib/use-stable-callback'

interface KnobGestureOptions {
  position: number
  isEnabled: boolean
  onMove: (position: number) => void
  onRelease: (position: number) => void
  onDoubleTap: () => void
}

interface DragChange {
  changeY: number
  translationX: number
}

const FULL_SWEEP_DISTANCE = 200
const ACTIVATION_DISTANCE = 2
/** Dragging this far to either side is the touch equivalent of holding Shift. */
const FINE_DRAG_OFFSET = 80
const FINE_DRAG_FACTOR = 0.15

export function useKnobGesture(options: KnobGestureOptions) {
  const { position, isEnabled, onMove, onRelease, onDoubleTap } = options
  // Not derived from the value, whose rounding to a step would discard slow movement.
  const dragPositionRef = useRef(position)
  const moveThrottle = useFrameThrottle(onMove)

  const startDrag = useStableCallback(() => {
    dragPositionRef.current = position
  })
  const continueDrag = useStableCallback(({ changeY, translationX }: DragChange) => {
    if (changeY === 0) return
    const isFine = isShiftKeyDown() || Math.abs(translationX) > FINE_DRAG_OFFSET
    const offset = (-changeY / FULL_SWEEP_DISTANCE) * (isFine ? FINE_DRAG_FACTOR : 1)
    dragPositionRef.current = clamp(dragPositionRef.current + offset, 0, 1)
    moveThrottle.push(dragPositionRef.current)
  })
  const endDrag = useStableCallback(() => {
    moveThrottle.flush()
    onRelease(dragPositionRef.current)
  })
  const handleDoubleTap = useStableCallback(onDoubleTap)

  return useMemo(() => {
    const drag = Gesture.Pan()
      .runOnJS(true)
      .enabled(isEnabled)
      .minDistance(ACTIVATION_DISTANCE)
      .onStart(startDrag)
      .onChange(continueDrag)
      .onEnd(endDrag)
    const doubleTap = Gesture.Tap()
      .runOnJS(true)
      .enabled(isEnabled)
      .numberOfTaps(2)
      .onStart(handleDoubleTap)
    return Gesture.Race(drag, doubleTap)
  }, [isEnabled, startDrag, continueDrag, endDrag, handleDoubleTap])
}
