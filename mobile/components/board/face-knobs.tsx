import { listVisibleParameters, normalizeValue } from '@tonekiln/rig/catalog/parameter-values'
import type { Preset } from '@tonekiln/rig/model/preset'
import { findBlock, getActiveScene, resolveBlockState } from '@tonekiln/rig/model/preset-queries'
import { resolveBlockDefinition } from '@tonekiln/rig/plugins/block-definition'
import { memo } from 'react'
import { Circle, G, Path } from 'react-native-svg'
import { useShallow } from 'zustand/react/shallow'
import { useEditorStore } from '@/stores/editor'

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
  const angles = useEditorStore(
    useShallow(({ preset }) => listKnobAngles(preset, blockId).slice(0, maxKnobCount))
  )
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

function listKnobAngles(preset: Preset, blockId: string): number[] {
  const block = findBlock(preset, blockId)
  if (!block) return []
  const { params } = resolveBlockState(block, getActiveScene(preset))
  return listVisibleParameters(resolveBlockDefinition(block), params)
    .filter(({ kind }) => kind === 'range')
    .map((parameter) => normalizeValue(parameter, params[parameter.id]))
    .map((position) => Math.round((position - 0.5) * KNOB_SWEEP_DEGREES))
}
