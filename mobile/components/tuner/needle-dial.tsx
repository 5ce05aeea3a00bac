import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import Svg, { Line, Text as SvgText } from 'react-native-svg'
import { useColors } from '@/theme/theme-scope'
import { FONT_FAMILIES } from '@/theme/tokens'
import { IN_TUNE_CENTS, useTunerMotion } from './use-tuner-motion'

// In the units of the view box. The needle's pivot lies below it.
const DIAL_WIDTH = 360
const DIAL_HEIGHT = 140
const PIVOT_Y = 290
const LABEL_RADIUS = 274
const SCALE_RADIUS = 260
const NEEDLE_LENGTH = 68
const NEEDLE_WIDTH = 5
const DEGREES_PER_CENT = 0.74
const TICK_CENTS = Array.from({ length: 51 }, (_, index) => index * 2 - 50)
const LABEL_CENTS = [-50, -30, -10, 0, 10, 30, 50]

export const DIAL_ASPECT_RATIO = DIAL_WIDTH / DIAL_HEIGHT

export function NeedleDial({ width }: { width: number }) {
  const scale = width / DIAL_WIDTH
  const { cents, color } = useTunerMotion()
  const needleRadius = (SCALE_RADIUS + 4 - NEEDLE_LENGTH / 2) * scale
  const motionStyle = useAnimatedStyle(() => ({
    backgroundColor: color.get(),
    transform: [
      { translateY: needleRadius },
      { rotate: `${cents.get() * DEGREES_PER_CENT}deg` },
      { translateY: -needleRadius },
    ],
  }))
  const needleStyle = {
    position: 'absolute',
    left: (width - NEEDLE_WIDTH * scale) / 2,
    top: (PIVOT_Y - NEEDLE_LENGTH / 2) * scale - needleRadius,
    width: NEEDLE_WIDTH * scale,
    height: NEEDLE_LENGTH * scale,
    borderRadius: NEEDLE_WIDTH * scale,
  } as const

  return (
    <View aria-hidden>
      <Svg width={width} height={DIAL_HEIGHT * scale} viewBox={`0 0 ${DIAL_WIDTH} ${DIAL_HEIGHT}`}>
        {TICK_CENTS.map((tickCents) => (
          <Tick key={tickCents} cents={tickCents} />
        ))}
        {LABEL_CENTS.map((labelCents) => (
          <TickLabel key={labelCents} cents={labelCents} />
        ))}
      </Svg>
      <Animated.View style={[needleStyle, motionStyle]} />
    </View>
  )
}

function Tick({ cents }: { cents: number }) {
  const colors = useColors()
  const isMajor = cents % 10 === 0
  const outer = getPoint(cents, SCALE_RADIUS)
  const inner = getPoint(cents, SCALE_RADIUS - (isMajor ? 26 : 14))
  const scaleColor = isMajor ? colors['muted-foreground'] : colors.input
  return (
    <Line
      x1={outer.x}
      y1={outer.y}
      x2={inner.x}
      y2={inner.y}
      stroke={Math.abs(cents) <= IN_TUNE_CENTS ? colors.success : scaleColor}
      strokeWidth={isMajor ? 1.8 : 1}
      strokeLinecap="round"
    />
  )
}

function TickLabel({ cents }: { cents: number }) {
  return (
    <SvgText
      {...getPoint(cents, LABEL_RADIUS)}
      textAnchor="middle"
      fontSize={10}
      fontFamily={FONT_FAMILIES.mono}
      fill={useColors()['muted-foreground']}>
      {cents > 0 ? `+${cents}` : String(cents)}
    </SvgText>
  )
}

function getPoint(cents: number, radius: number) {
  const radians = (cents * DEGREES_PER_CENT * Math.PI) / 180
  return { x: DIAL_WIDTH / 2 + radius * Math.sin(radians), y: PIVOT_Y - radius * Math.cos(radians) }
}
