import { useLayoutEffect, useRef } from 'react'
import { useAnimatedReaction } from 'react-native-reanimated'
import { useFrameThrottle } from '@/lib/use-frame-throttle'
import type { AnimatedPathProps } from './animated-path'

/** Writes one attribute a frame. Animated props rewrite every attribute twice for each change. */
export function AnimatedPath({ outline, ...paintProps }: AnimatedPathProps) {
  const pathRef = useRef<SVGPathElement>(null)
  const { push: drawOutline } = useFrameThrottle((pathData: string) =>
    pathRef.current?.setAttribute('d', pathData)
  )
  useLayoutEffect(() => drawOutline(outline.get()), [drawOutline, outline])
  useAnimatedReaction(
    () => outline.get(),
    (pathData) => drawOutline(pathData)
  )
  return <path ref={pathRef} {...paintProps} />
}
