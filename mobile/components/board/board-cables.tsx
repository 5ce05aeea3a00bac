import { clamp } from '@tonekiln/rig/numbers'
import { memo, useId } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Circle, Defs, Path, Pattern, Rect } from 'react-native-svg'
import { useColors } from '@/theme/theme-scope'
import type { BoardLayout, Cable } from './board-layout'

interface CableDrawingProps {
  width: number
  height: number
  activePath: string
  inactivePath: string
  plugPath: string
}

const MAX_TAUT_LENGTH = 64
const SAG_PER_POINT = 0.06
const MAX_SAG = 14
const PLUG_LENGTH = 4
const HOLE_SPACING = 22

export function BoardCables({ layout }: { layout: BoardLayout }) {
  const { width, height, cables, nodes } = layout
  const createPath = (isActive: boolean) =>
    cables
      .filter((cable) => cable.isActive === isActive)
      .map(createCablePath)
      .join('')
  const plugPath = nodes
    .filter(({ kind }) => kind === 'pedal')
    .map(
      (node) =>
        `M${node.x} ${node.y}h${-PLUG_LENGTH}M${node.x + node.width} ${node.y}h${PLUG_LENGTH}`
    )
    .join('')
  return (
    <CableDrawing
      width={width}
      height={height}
      activePath={createPath(true)}
      inactivePath={createPath(false)}
      plugPath={plugPath}
    />
  )
}

/** The perforated surface under the pedals. */
export const BoardSurface = memo(function BoardSurface() {
  const patternId = useId()
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id={patternId}
          width={HOLE_SPACING}
          height={HOLE_SPACING}
          patternUnits="userSpaceOnUse">
          <Circle cx={HOLE_SPACING / 2} cy={HOLE_SPACING / 2} r={1} fill={useColors().border} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  )
})

const CableDrawing = memo(function CableDrawing(props: CableDrawingProps) {
  const colors = useColors()
  return (
    <Svg aria-hidden width={props.width} height={props.height} fill="none">
      <Path
        d={props.inactivePath}
        stroke={colors.input}
        strokeWidth={2}
        strokeDasharray="1 7"
        strokeLinecap="round"
      />
      <Path d={props.activePath} stroke={colors.input} strokeWidth={3.5} strokeLinecap="round" />
      <Path d={props.plugPath} stroke={colors['muted-foreground']} strokeWidth={10} />
    </Svg>
  )
})

function createCablePath({ start, end }: Cable): string {
  const middleX = (start.x + end.x) / 2
  const slack = start.y === end.y ? end.x - start.x - MAX_TAUT_LENGTH : 0
  const sag = clamp(slack * SAG_PER_POINT, 0, MAX_SAG)
  return `M${start.x} ${start.y}C${middleX} ${start.y + sag} ${middleX} ${end.y + sag} ${end.x} ${end.y}`
}
