import type { BlockDefinition } from '@tonekiln/rig/catalog/definition'
import { memo } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'
import { Text } from '@/components/ui/text'
import { useColors } from '@/theme/theme-scope'
import { COLORS } from '@/theme/tokens'
import { PEDAL_HEIGHT } from './board-layout'
import { FaceKnobs } from './face-knobs'

interface PedalFaceProps {
  blockId: string
  definition: BlockDefinition
  /** Before scaling. */
  width: number
  scale: number
  isBypassed: boolean
}

interface EnclosureProps extends Pick<PedalFaceProps, 'definition' | 'width' | 'isBypassed'> {
  contentColor: string
}

// Knobs, lamps and switches are the same physical parts in both schemes.
const DARK_HARDWARE = COLORS.light.foreground
const LIGHT_HARDWARE = COLORS.light.card
const SWITCH_Y = 87

export function PedalFace({ blockId, definition, width, scale, isBypassed }: PedalFaceProps) {
  const colors = useColors()
  const contentColor = isBypassed ? colors['muted-foreground'] : colors['primary-foreground']

  return (
    <View className="pointer-events-none">
      <Svg
        width={width * scale}
        height={PEDAL_HEIGHT * scale}
        viewBox={`0 0 ${width} ${PEDAL_HEIGHT}`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round">
        <Enclosure
          definition={definition}
          width={width}
          isBypassed={isBypassed}
          contentColor={contentColor}
        />
        {definition.category !== 'cab' && (
          <FaceKnobs
            blockId={blockId}
            faceWidth={width}
            capColor={isBypassed ? colors.input : DARK_HARDWARE}
            pointerColor={LIGHT_HARDWARE}
          />
        )}
      </Svg>
      <Text
        numberOfLines={1}
        allowFontScaling={false}
        className="absolute inset-x-0 text-center font-semibold"
        style={{
          color: contentColor,
          top: 56 * scale,
          fontSize: 12 * scale,
          lineHeight: 16 * scale,
        }}>
        {definition.shortLabel ?? definition.label}
      </Text>
    </View>
  )
}

const Enclosure = memo(function Enclosure({
  definition,
  width,
  isBypassed,
  contentColor,
}: EnclosureProps) {
  const colors = useColors()
  const categoryColor = colors[definition.category]
  const isCabinet = definition.category === 'cab'
  const hasGrille = isCabinet || definition.category === 'amp'
  const grilleTop = isCabinet ? 6 : 28
  const centerX = width / 2

  return (
    <G>
      <Rect
        x={0.75}
        y={0.75}
        width={width - 1.5}
        height={PEDAL_HEIGHT - 1.5}
        rx={9}
        fill={isBypassed ? colors.card : categoryColor}
        stroke={categoryColor}
        strokeWidth={1.5}
      />
      {!isBypassed && <Path d={createEdgePath(width)} fill={DARK_HARDWARE} opacity={0.28} />}
      {hasGrille && (
        <Rect
          x={6}
          y={grilleTop}
          width={width - 12}
          height={75 - grilleTop}
          rx={4}
          fill={contentColor}
          fillOpacity={0.07}
          stroke={contentColor}
          strokeOpacity={0.45}
        />
      )}
      {isCabinet ? (
        <G stroke={contentColor} strokeWidth={1.5}>
          <Circle cx={centerX} cy={32} r={20} />
          <Circle cx={centerX} cy={32} r={14.5} strokeOpacity={0.4} />
          <Circle cx={centerX} cy={32} r={5} fill={contentColor} />
        </G>
      ) : (
        <Path
          d={definition.icon}
          transform={`translate(${centerX - 12} 31)`}
          stroke={contentColor}
          strokeWidth={1.7}
        />
      )}
      <Circle cx={centerX} cy={SWITCH_Y} r={8.5} fill={DARK_HARDWARE} opacity={0.3} />
      <Circle
        cx={centerX}
        cy={SWITCH_Y}
        r={5.5}
        fill={isBypassed ? colors.input : COLORS.light.muted}
      />
      {!isBypassed && <Circle cx={14} cy={SWITCH_Y} r={5.5} fill={LIGHT_HARDWARE} opacity={0.3} />}
      <Circle cx={14} cy={SWITCH_Y} r={2.5} fill={isBypassed ? colors.border : LIGHT_HARDWARE} />
    </G>
  )
})

/** The enclosure's shaded front edge. */
function createEdgePath(width: number): string {
  const span = width - 20
  return `M0 ${PEDAL_HEIGHT - 10}a10 10 0 0 0 10 10h${span}a10 10 0 0 0 10-10v-4a10 10 0 0 1-10 10h${-span}a10 10 0 0 1-10-10z`
}
