import type { EqBand } from '@tonekiln/rig/eq/bands'
import { memo } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { G, Path, Text as SvgText } from 'react-native-svg'
import type { Size } from '@/lib/use-layout'
import { useColors } from '@/theme/theme-scope'
import { FONT_FAMILIES } from '@/theme/tokens'
import { convertFrequencyToX, convertGainToY, createResponsePath } from './eq-geometry'

const GRID_FREQUENCIES = [50, 100, 200, 500, 1000, 2000, 5000, 10_000]
const GRID_GAINS_DB = [-12, -6, 0, 6, 12]

export const EqGrid = memo(function EqGrid({ size }: { size: Size }) {
  const colors = useColors()
  const lines = [
    ...GRID_FREQUENCIES.map(
      (frequency) => `M${convertFrequencyToX(frequency, size)} 0V${size.height - 18}`
    ),
    ...GRID_GAINS_DB.map((gainDb) => `M30 ${convertGainToY(gainDb, size)}H${size.width}`),
  ]
  return (
    <Svg aria-hidden {...size} style={StyleSheet.absoluteFill}>
      <Path d={lines.join('')} stroke={colors.border} strokeOpacity={0.7} />
      <G fill={colors['muted-foreground']} fontFamily={FONT_FAMILIES.mono} fontSize={10}>
        {GRID_FREQUENCIES.map((frequency) => (
          <SvgText
            key={frequency}
            x={convertFrequencyToX(frequency, size)}
            y={size.height - 5}
            textAnchor="middle">
            {frequency < 1000 ? frequency : `${frequency / 1000}k`}
          </SvgText>
        ))}
        {GRID_GAINS_DB.filter((gainDb) => gainDb !== 0).map((gainDb) => (
          <SvgText key={gainDb} x={25} y={convertGainToY(gainDb, size) + 3.5} textAnchor="end">
            {gainDb > 0 ? `+${gainDb}` : `−${-gainDb}`}
          </SvgText>
        ))}
      </G>
    </Svg>
  )
})

/** The whole response as a line, over the selected band's share as an area. */
export function EqCurve({
  bands,
  selectedBand,
  size,
}: {
  bands: readonly EqBand[]
  selectedBand: EqBand
  size: Size
}) {
  const { filter } = useColors()
  return (
    <Svg aria-hidden {...size} style={StyleSheet.absoluteFill}>
      <Path
        d={`${createResponsePath([selectedBand], size)}V${size.height / 2}H0Z`}
        fill={filter}
        fillOpacity={0.16}
      />
      <Path
        d={createResponsePath(bands, size)}
        fill="none"
        stroke={filter}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </Svg>
  )
}
