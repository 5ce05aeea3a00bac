import { listVisibleParameters, normalizeValue } from '@tonekiln/rig/catalog/parameter-values'
import { resolveBlockDefinition } from '@tonekiln/rig/plugins/block-definition'
import { memo } from 'react'
import { Circle, G, Path } from 'react-native-svg'
import { useBlockState, type ActiveBlockState } from './use-block-state'

interface KnobColors {
  capColor: string
  pointerColor: string
}

interface FaceKnobsProps extends KnobColors {
  blockId: string
  faceWidth: number
}

const KNOB_SPACING = 22
const KNOB_SWEEP_DEGREES = 270

/** As many of the block's knobs as fit. They are the only part of a pedal that a drag renders. */
export function FaceKnobs({ blockId, faceWidth, ...colors }: FaceKnobsProps) {
  const maxKnobCount = Math.floor(faceWidth / KNOB_SPACING)
  const state = useBlockState(blockId)
  const angles = state ? listKnobAngles(state).slice(0, maxKnobCount) : []
  const firstX = (faceWidth - (angles.length - 1) * KNOB_SPACING) / 2
  return angles.map((angle, index) => (
    <FaceKnob key={index} x={firstX + index * KNOB_SPACING} angle={angle} {...colors} />
  ))
}

const FaceKnob = memo(function FaceKnob(props: KnobColors & { x: number; angle: number }) {
  return (
    <G transform={`translate(${props.x} 15) rotate(${props.angle})`}>
      <Circle r={7.5} fill={props.capColor} />
      <Path d="M0 -2V-6" stroke={props.pointerColor} strokeWidth={1.6} />
    </G>
  )
})

function listKnobAngles({ block, params }: ActiveBlockState): number[] {
  return listVisibleParameters(resolveBlockDefinition(block), params)
    .filter(({ kind }) => kind === 'range')
    .map((parameter) => normalizeValue(parameter, params[parameter.id]))
    .map((position) => Math.round((position - 0.5) * KNOB_SWEEP_DEGREES))
}
