import { getBlockDefinition } from '@tonekiln/rig/catalog/catalog'
import type { Block, Path } from '@tonekiln/rig/model/preset'
import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent, useMemo } from 'react'
import { ScrollView, View } from 'react-native'
import { isDawEditor } from '@/lib/is-daw-editor'
import { useMeasuredSize, type Size } from '@/lib/use-layout'
import { useScrollAxis } from '@/lib/use-scroll-axis'
import { INPUT_SOURCE } from '@/stores/audio-settings'
import { useSelection } from '@/stores/chain-selection'
import { useSetting } from '@/stores/settings'
import { BoardCables, BoardSurface } from './board-cables'
import {
  BOARD_METRICS,
  CAPTION_HEIGHT,
  COMPACT_METRICS,
  computeBoardLayout,
  PEDAL_HEIGHT,
  type BoardLayout,
  type BoardNode,
} from './board-layout'
import { DraggablePedal } from './draggable-pedal'
import { describePathInput } from './path-labels'
import { InputJack, Junction, OutputJack, Slot } from './round-nodes'
import { usePathStructure } from './use-path-structure'
import { usePedalDrag } from './use-pedal-drag'

const COMPACT_BOARD_WIDTH = 600
/** Wide enough to show the slot after a selected last pedal. */
const REVEAL_MARGIN = 64
const SELECTION_OUTLINE_WIDTH = 4
const SECTION_NAMES = {
  before: 'before the split',
  lane1: 'to lane 1',
  lane2: 'to lane 2',
  after: 'after the mixer',
}

export function Pedalboard() {
  const [viewport, handleLayout] = useMeasuredSize()
  return (
    <View role="region" aria-label="Signal chain" onLayout={handleLayout} className="flex-1">
      <BoardSurface />
      {viewport.width > 0 && <BoardContent viewport={viewport} />}
    </View>
  )
}

function BoardContent({ viewport }: { viewport: Size }) {
  const paths = usePathStructure()
  const inputSource = useSetting(INPUT_SOURCE)
  const selectionId = useSelection()
  const layout = useMemo(() => fitLayout(paths, viewport), [paths, viewport])
  const [scrollX, horizontalScrollProps] = useScrollAxis('x', viewport.width, layout.width)
  const [scrollY, verticalScrollProps] = useScrollAxis('y', viewport.height, layout.height)
  const { drag, ...dragHandlers } = usePedalDrag(layout, scrollX, scrollY)
  const pedalHeight = PEDAL_HEIGHT * layout.metrics.pedalScale

  const selectedNode = layout.nodes.find(({ key }) => key === selectionId)
  const revealSelection = useEffectEvent(() => {
    if (!selectedNode) return
    const { x, y, width } = selectedNode
    const top = y - pedalHeight / 2
    scrollX.revealRange(x - REVEAL_MARGIN, x + width + REVEAL_MARGIN)
    scrollY.revealRange(top - SELECTION_OUTLINE_WIDTH, top + pedalHeight + CAPTION_HEIGHT)
  })
  // A browser cannot scroll a screen that the Preset Browser covers.
  const isFocused = useIsFocused()
  useEffect(() => {
    if (isFocused) revealSelection()
  }, [isFocused, selectionId, selectedNode?.x, selectedNode?.y, viewport])

  const renderNode = (node: BoardNode) => {
    const { key, x, y } = node
    const isSelected = selectionId === ('path' in node ? node.path.label : key)
    const frame = { x, y, isSelected }
    switch (node.kind) {
      case 'input':
        return (
          <InputJack
            key={key}
            {...frame}
            path={node.path.label}
            caption={describePathInput(node.path.input, isDawEditor() ? 'device' : inputSource)}
          />
        )
      case 'output': {
        const feedsPathB = node.path.label === 'A' && paths[1].input.source === 'path-a'
        return (
          <OutputJack
            key={key}
            {...frame}
            path={node.path.label}
            outputPair={feedsPathB ? undefined : node.path.outputPair}
          />
        )
      }
      case 'junction':
        return <Junction key={key} {...frame} block={node.block} />
      case 'slot':
        return (
          <Slot
            key={key}
            x={x}
            y={y}
            {...node.location}
            label={getSlotLabel(node)}
            isProminent={node.isPathEnd && node.location.path === 'A'}
          />
        )
      case 'pedal':
        return (
          <DraggablePedal
            key={getPedalKey(paths, node.block)}
            {...frame}
            {...dragHandlers}
            blockId={node.block.id}
            metrics={layout.metrics}
            dragOffset={drag?.blockId === key ? drag.offset : undefined}
          />
        )
    }
  }

  return (
    <ScrollView {...verticalScrollProps} contentContainerClassName="grow">
      <ScrollView horizontal {...horizontalScrollProps} contentContainerClassName="items-center">
        <View>
          <BoardCables layout={layout} />
          {layout.nodes.map(renderNode)}
          {drag && (
            <View
              testID="drop-indicator"
              style={{
                left: drag.target.x,
                top: drag.target.y - pedalHeight / 2,
                height: pedalHeight,
              }}
              className="pointer-events-none absolute z-10 -ml-1 w-2 rounded-full border-2 border-background bg-primary"
            />
          )}
        </View>
      </ScrollView>
    </ScrollView>
  )
}

/** The layout with the largest pedals that needs no scrolling, or else the compact one. */
function fitLayout(paths: readonly Path[], viewport: Size): BoardLayout {
  const candidates = viewport.width < COMPACT_BOARD_WIDTH ? [COMPACT_METRICS] : BOARD_METRICS
  const layouts = candidates.map((metrics) =>
    computeBoardLayout(paths, metrics, Math.floor(viewport.width))
  )
  const fitsViewport = ({ width, height }: Size) =>
    width <= viewport.width && height <= viewport.height
  return layouts.find(fitsViewport) ?? layouts[layouts.length - 1]
}

/** Not the block's id, so that a preset change redraws only the pedals that differ in type. */
function getPedalKey(paths: readonly Path[], block: Block): string {
  const blocksOfType = paths.flatMap(({ blocks }) =>
    blocks.filter(({ type }) => type === block.type)
  )
  return `${block.type}-${blocksOfType.indexOf(block)}`
}

function getSlotLabel({ location, nextBlock, isPathEnd }: BoardNode & { kind: 'slot' }): string {
  if (nextBlock) return `Insert before ${getBlockDefinition(nextBlock.type).label}`
  if (isPathEnd) return `Add block to path ${location.path}`
  return `Add block ${SECTION_NAMES[location.section]} of path ${location.path}`
}
