import { memo } from 'react'
import { useDerivedValue, type SharedValue } from 'react-native-reanimated'
import Svg, { Circle, G, Path } from 'react-native-svg'
import { useColors, useScheme } from '@/theme/theme-scope'
import type { ColorName } from '@/theme/tokens'
import { AnimatedPath } from './animated-path'
import { createArcPath, createPointerPath } from './knob-geometry'

interface KnobDialProps {
  /** From 0 to 1. */
  position: SharedValue<number>
  /** The position that the arc starts from. */
  originPosition: number
  color: ColorName
  size: number
}

const TRACK_PATH = createArcPath(0, 1)

export const KnobDial = memo(function KnobDial({
  position,
  originPosition,
  color,
  size,
}: KnobDialProps) {
  const colors = useColors()
  const pointerColor = useScheme() === 'dark' ? colors.foreground : colors.card
  const arc = useDerivedValue(() => createArcPath(originPosition, position.get()))
  const pointer = useDerivedValue(() => createPointerPath(position.get()))
  return (
    <Svg width={size} height={size} viewBox="-32 -32 64 64" fill="none" strokeLinecap="round">
      <DialBackground />
      <AnimatedPath outline={arc} stroke={colors[color]} strokeWidth={3.5} />
      <AnimatedPath outline={pointer} stroke={pointerColor} strokeWidth={2.75} />
    </Svg>
  )
})

const DialBackground = memo(function DialBackground() {
  const colors = useColors()
  const isDark = useScheme() === 'dark'
  return (
    <G>
      <Path d={TRACK_PATH} stroke={colors.border} strokeWidth={3.5} />
      <Circle cy={2} r={22.5} fill={colors.scrim} opacity={isDark ? 0.5 : 0.16} />
      <Circle r={22} fill={isDark ? colors.border : colors.foreground} />
      <Circle r={17} stroke={colors.input} strokeOpacity={0.45} />
    </G>
  )
})
