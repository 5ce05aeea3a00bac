import { memo } from 'react'
import Svg, { Circle, G, Path } from 'react-native-svg'
import { useColors, useScheme } from '@/theme/theme-scope'
import type { ColorName } from '@/theme/tokens'

interface KnobDialProps {
  /** From 0 to 1. */
  position: number
  /** The position that the arc starts from. */
  originPosition: number
  color: ColorName
  size: number
}

const SWEEP_RADIANS = 1.5 * Math.PI
const ARC_RADIUS = 29.5
const TRACK_PATH = createArcPath(0, 1)

export function KnobDial({ position, originPosition, color, size }: KnobDialProps) {
  const colors = useColors()
  const pointerColor = useScheme() === 'dark' ? colors.foreground : colors.card
  return (
    <Svg width={size} height={size} viewBox="-32 -32 64 64" fill="none" strokeLinecap="round">
      <DialBackground />
      <Path d={createArcPath(originPosition, position)} stroke={colors[color]} strokeWidth={3.5} />
      <Path
        d={`M${formatPoint(position, 8)}L${formatPoint(position, 19.5)}`}
        stroke={pointerColor}
        strokeWidth={2.75}
      />
    </Svg>
  )
}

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

function createArcPath(firstPosition: number, secondPosition: number): string {
  const start = Math.min(firstPosition, secondPosition)
  const end = Math.max(firstPosition, secondPosition)
  const largeArcFlag = Number((end - start) * SWEEP_RADIANS > Math.PI)
  const arc = `A${ARC_RADIUS} ${ARC_RADIUS} 0 ${largeArcFlag} 1 ${formatPoint(end, ARC_RADIUS)}`
  return `M${formatPoint(start, ARC_RADIUS)}${arc}`
}

function formatPoint(position: number, radius: number): string {
  const angle = (position - 0.5) * SWEEP_RADIANS
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`
}
