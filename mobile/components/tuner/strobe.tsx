import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated'
import { DIAL_ASPECT_RATIO } from './needle-dial'
import { useTunerMotion } from './use-tuner-motion'

interface BandProps {
  width: number
  stripeCount: number
  /** The distance travelled, in widths of the strobe. */
  travel: SharedValue<number>
  color: SharedValue<string>
}

const STRIPE_COUNTS = [16, 8, 4]
const WIDTHS_PER_SECOND_PER_CENT = 0.02

/** The stripes drift right while the note is sharp, left while it is flat, and stop in tune. */
export function Strobe({ width }: { width: number }) {
  const { cents, color } = useTunerMotion()
  const travel = useSharedValue(0)
  useFrameCallback(({ timeSincePreviousFrame }) => {
    const seconds = (timeSincePreviousFrame ?? 0) / 1000
    travel.set(travel.get() + cents.get() * WIDTHS_PER_SECOND_PER_CENT * seconds)
  })

  return (
    <View
      aria-hidden
      style={{ width, height: width / DIAL_ASPECT_RATIO }}
      className="gap-1.5 overflow-hidden rounded-xl border border-border">
      {STRIPE_COUNTS.map((stripeCount) => (
        <Band
          key={stripeCount}
          width={width}
          stripeCount={stripeCount}
          travel={travel}
          color={color}
        />
      ))}
    </View>
  )
}

function Band({ width, stripeCount, travel, color }: BandProps) {
  const period = width / stripeCount
  const motionStyle = useAnimatedStyle(() => {
    const periods = travel.get() * stripeCount
    return {
      backgroundColor: color.get(),
      transform: [{ translateX: (periods - Math.ceil(periods)) * period }],
    }
  })
  return (
    <Animated.View style={[{ flex: 1, flexDirection: 'row', width: width + period }, motionStyle]}>
      {Array.from({ length: stripeCount + 1 }, (_, index) => (
        <View
          key={index}
          style={{ width: period / 2, marginRight: period / 2 }}
          className="bg-background"
        />
      ))}
    </Animated.View>
  )
}
