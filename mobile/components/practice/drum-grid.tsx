import { METERS } from '@tonekiln/rig/practice/meters'
import {
  DRUM_NAMES,
  parseBars,
  type DrumName,
  type DrumPattern,
} from '@tonekiln/rig/practice/patterns/notation'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'
import { Text } from '@/components/ui/text'
import { useMeasuredSize } from '@/lib/use-layout'
import { usePracticeStatus } from '@/stores/practice/engine-status'
import { useColors } from '@/theme/theme-scope'
import { useSharedStatus } from './use-status-value'

const DRUM_LABELS: Record<DrumName, string> = {
  kick: 'Kick',
  snare: 'Snare',
  stick: 'Rim',
  hat: 'Hat',
  openHat: 'Open',
  ride: 'Ride',
  crash: 'Crash',
  highTom: 'Tom 1',
  midTom: 'Tom 2',
  floorTom: 'Floor',
  cowbell: 'Bell',
}
const GRID_HEIGHT = 88
const REST_RADIUS = 1
const ACCENT_RADIUS = 6

/** The pattern's first bar, with a dot for each stroke that is as large as it is loud. */
export const DrumGrid = memo(function DrumGrid({ pattern }: { pattern: DrumPattern }) {
  const colors = useColors()
  const strokeColor = usePracticeStatus(({ areDrumsOn }) =>
    areDrumsOn ? 'primary' : 'muted-foreground'
  )
  const [{ width }, handleLayout] = useMeasuredSize()
  const [steps] = parseBars(pattern.lines)
  const names = DRUM_NAMES.filter((name) => name in pattern.lines).reverse()
  const pulseWidth = width / METERS[pattern.timeSignature].pulsesPerBar
  const pulseIndex = useSharedStatus((status) => (status.areDrumsOn ? status.pulseIndex : -1))
  const cursorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: pulseIndex.get() * pulseWidth }],
  }))

  return (
    <View aria-hidden className="flex-row gap-2 overflow-hidden rounded-lg bg-muted pl-3">
      <View className="w-10 justify-around">
        {names.map((name) => (
          <Text key={name} variant="label" allowFontScaling={false}>
            {DRUM_LABELS[name]}
          </Text>
        ))}
      </View>
      <View
        className="flex-1 overflow-hidden"
        style={{ height: GRID_HEIGHT }}
        onLayout={handleLayout}>
        <Animated.View style={[StyleSheet.absoluteFill, cursorStyle]}>
          <View className="flex-1 bg-primary/15" style={{ width: pulseWidth }} />
        </Animated.View>
        <Svg width={width} height={GRID_HEIGHT} style={StyleSheet.absoluteFill}>
          {names.flatMap((name, row) =>
            steps.map((velocities, step) => {
              const velocity = velocities[DRUM_NAMES.indexOf(name)]
              return (
                <Circle
                  key={`${name}${step}`}
                  cx={((step + 0.5) * width) / steps.length}
                  cy={((row + 0.5) * GRID_HEIGHT) / names.length}
                  r={Math.max(velocity * ACCENT_RADIUS, REST_RADIUS)}
                  fill={colors[velocity > 0 ? strokeColor : 'input']}
                />
              )
            })
          )}
        </Svg>
      </View>
    </View>
  )
})
