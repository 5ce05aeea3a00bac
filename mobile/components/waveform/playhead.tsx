import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'
import type { TimeRange } from './waveform-geometry'

/** A line across its parent, which shows the time from `start` to `end` and must clip it. */
export function Playhead({ seconds, start, end }: TimeRange & { seconds: SharedValue<number> }) {
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: `${((seconds.get() - start) / (end - start)) * 100}%` }],
  }))
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <View testID="playhead" className="w-0.5 flex-1 bg-foreground" />
    </Animated.View>
  )
}
