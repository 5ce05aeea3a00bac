import type { ReactNode } from 'react'
import type { ViewStyle } from 'react-native'
import Animated, { css, useReducedMotion } from 'react-native-reanimated'

const styles = css.create({
  entering: {
    animationName: css.keyframes({
      from: { transform: [{ translateY: 16 }] },
      to: { transform: [{ translateY: 0 }] },
    }),
    animationDuration: 140,
    animationTimingFunction: 'ease-out',
  },
})

/** The entrance of sheets, dialogs and toasts. */
export function SlideIn({ style, children }: { style?: ViewStyle; children: ReactNode }) {
  const isMotionReduced = useReducedMotion()
  return (
    <Animated.View style={[style, !isMotionReduced && styles.entering]}>{children}</Animated.View>
  )
}
