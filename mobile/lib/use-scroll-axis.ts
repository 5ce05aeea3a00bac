import { clamp } from '@tonekiln/rig/numbers'
import { useRef } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native'
import { useStableCallback } from '@/lib/use-stable-callback'

export type ScrollAxis = ReturnType<typeof useScrollAxis>[0]

/** Controls one axis of a ScrollView. Returns the controller and the ScrollView's props. */
export function useScrollAxis(axis: 'x' | 'y', viewportLength: number, contentLength: number) {
  const scrollViewRef = useRef<ScrollView>(null)
  const offsetRef = useRef(0)

  const getOffset = useStableCallback(() => offsetRef.current)

  /** Scrolls, by at most `maxStep`, towards showing the content from `start` to `end`. */
  const revealRange = useStableCallback(
    (start: number, end: number, maxStep: number = Infinity) => {
      const offset = offsetRef.current
      const revealingOffset = clamp(offset, end - viewportLength, start)
      const steppedOffset = clamp(revealingOffset, offset - maxStep, offset + maxStep)
      const nextOffset = clamp(steppedOffset, 0, Math.max(0, contentLength - viewportLength))
      if (nextOffset === offset) return
      offsetRef.current = nextOffset
      scrollViewRef.current?.scrollTo({ [axis]: nextOffset, animated: maxStep === Infinity })
    }
  )

  const onScroll = useStableCallback((event: NativeSyntheticEvent<NativeScrollEvent>) => {
    offsetRef.current = event.nativeEvent.contentOffset[axis]
  })

  return [
    { getOffset, revealRange },
    { ref: scrollViewRef, onScroll, scrollEventThrottle: 1 },
  ] as const
}
