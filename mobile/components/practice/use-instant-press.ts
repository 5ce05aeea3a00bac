import { useRef } from 'react'
import type { PressableProps } from 'react-native'

/** react-native-web otherwise waits 50 ms before `onPressIn`. React Native has no such prop. */
const WEB_PROPS = { delayPressIn: 0 }

/** Props for a control that is played in time: it acts on touch, and not on release. */
export function useInstantPress(onDown: () => void, onUp?: () => void): PressableProps {
  const hasTouchedRef = useRef(false)
  return {
    ...WEB_PROPS,
    onPressIn: () => {
      hasTouchedRef.current = true
      onDown()
    },
    onPressOut: () => onUp?.(),
    // A screen reader activates a control without touching it.
    onPress: () => {
      if (!hasTouchedRef.current) onDown()
      hasTouchedRef.current = false
    },
  }
}
