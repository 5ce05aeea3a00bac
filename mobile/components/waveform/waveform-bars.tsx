import { memo, useMemo } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import type { Size } from '@/lib/use-layout'
import { useColors } from '@/theme/theme-scope'
import type { ColorName } from '@/theme/tokens'
import { BAR_WIDTH, createBarsPath, findFullScale } from './waveform-geometry'

interface WaveformBarsProps {
  peaks: ArrayLike<number>
  size: Size
  color: ColorName
  /** The part of `peaks` to draw. */
  startFraction?: number
  endFraction?: number
}

export const WaveformBars = memo(function WaveformBars(props: WaveformBarsProps) {
  const { peaks, size, color, startFraction = 0, endFraction = 1 } = props
  const fullScale = useMemo(() => findFullScale(peaks), [peaks])
  const path = createBarsPath(peaks, size, fullScale, { start: startFraction, end: endFraction })
  return (
    <Svg aria-hidden {...size} style={StyleSheet.absoluteFill} testID="waveform">
      <Path d={path} stroke={useColors()[color]} strokeWidth={BAR_WIDTH} />
    </Svg>
  )
})
