import { clamp } from '@tonekiln/rig/numbers'
import { createContext, useMemo, useRef } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent, View } from 'react-native'
import { useStableCallback } from '@/lib/use-stable-callback'

export interface EdgeScroller {
  getOffset(): number
  /** Scrolls one frame's step if `pointerY`, in window coordinates, is near or past an edge. */
  scrollAtEdge(pointerY: number): void
}

const EDGE_MARGIN = 48
const STEP_PER_POINT = 0.3
const MAX_STEP = 24

/** The vertical scroll view that encloses a draggable row. */
export const EdgeScrollerContext = createContext<EdgeScroller | undefined>(undefined)

/** `viewportRef` goes on a view with the scroll view's frame, and `scrollProps` on the scroll view. */
export function useEdgeScroller(scrollToOffset: (offset: number) => void) {
  const viewportRef = useRef<View>(null)
  const offsetRef = useRef(0)

  // Scroll views clamp the offset to their content, and report the result through `onScroll`.
  const scrollAtEdge = useStableCallback((pointerY: number) =>
    viewportRef.current?.measureInWindow((_left, top, _width, height) => {
      const overshoot = pointerY - clamp(pointerY, top + EDGE_MARGIN, top + height - EDGE_MARGIN)
      const step = Math.round(clamp(overshoot * STEP_PER_POINT, -MAX_STEP, MAX_STEP))
      if (step !== 0) scrollToOffset(offsetRef.current + step)
    })
  )
  const scroller = useMemo<EdgeScroller>(
    () => ({ getOffset: () => offsetRef.current, scrollAtEdge }),
    [scrollAtEdge]
  )
  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    offsetRef.current = nativeEvent.contentOffset.y
  }

  return { scroller, viewportRef, scrollProps: { onScroll, scrollEventThrottle: 1 } }
}
