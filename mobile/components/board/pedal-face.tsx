import type { BlockDefinition } from '@tonekiln/rig/catalog/definition'
import { memo } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'
import { Text } from '@/components/ui/text'
import { useColors } from '@/theme/theme-scope'
import { COLORS } from '@/theme/tokens'
import { PEDAL_HEIGHT } from './board-layout'

interface PedalFaceProps {
  definition: BlockDefinition
  /** Before scaling. */
  width: number
  scale: number
  isBypassed: boolean
  /** From 0 to 1. The face shows as many as fit. */
  knobPositions: readonly number[]
}

interface EnclosureProps extends Pick<PedalFaceProps, 'definition' | 'width' | 'isBypassed'> {
  contentColor: string
}

// Knobs, lamps and switches are the same physical parts in both schemes.
const DARK_HARDWARE = COLORS.light.foreground
const LIGHT_HARDWARE = COLORS.light.card
const KNOB_SPACING = 22
const KNOB_SWEEP_DEGREES = 270
const SWITCH_Y = 87

export function PedalFace({ definition, width, scale, isBypassed, knobPositions }: PedalFaceProps) {
  const colors = useColors()
  const contentColor = isBypassed ? colors['muted-foreground'] : colors['primary-foreground']
  const maxKnobCount = definition.category === 'cab' ? 0 : Math.floor(width / KNOB_SPACING)
  const visiblePositions = knobPositions.slice(0, maxKnobCount)
  const firstKnobX = (width - (visiblePositions.length - 1) * KNOB_SPACING) / 2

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
        {visiblePositions.map((position, index) => (
          <FaceKnob
            key={index}
            x={firstKnobX + index * KNOB_SPACING}
            angle={Math.round((position - 0.5) * KNOB_SWEEP_DEGREES)}
            capColor={isBypassed ? colors.input : DARK_HARDWARE}
          />
        ))}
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
        {definition.label}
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

const FaceKnob = memo(function FaceKnob(props: { x: number; angle: number; capColor: string }) {
  return (
    <G transform={`translate(${props.x} 15) rotate(${props.angle})`}>
      <Circle r={7.5} fill={props.capColor} />
      <Path d="M0 -2V-6" stroke={LIGHT_HARDWARE} strokeWidth={1.6} />
    </G>
  )
})

/** The enclosure's shaded front edge. */
function createEdgePath(width: number): string {
  const span = width - 20
  return `M0 ${PEDAL_HEIGHT - 10}a10 10 0 0 0 10 10h${span}a10 10 0 0 0 10-10v-4a10 10 0 0 1-10 10h${-span}a10 10 0 0 1-10-10z`
}
