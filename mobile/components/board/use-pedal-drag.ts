import { findBlock, getBlockLocation } from '@tonekiln/rig/model/preset-queries'
import { useRef, useState } from 'react'
import { useDragFrames } from '@/lib/use-drag-frames'
import { useStableCallback } from '@/lib/use-stable-callback'
import { getOpenPreset, relocateBlock } from '@/stores/chain-actions'
import { getSelection, setSelection } from '@/stores/chain-selection'
import { getDropDestination } from './block-destinations'
import { findDropTarget, type BoardLayout, type DropTarget, type Point } from './board-layout'
import type { ScrollAxis } from '@/lib/use-scroll-axis'

interface DragGesture {
  blockId: string
  translation: Point
  startScroll: Point
}

interface PedalDrag {
  blockId: string
  offset: Point
  center: Point
  target: DropTarget
}

const AUTO_SCROLL_MARGIN = 64
const AUTO_SCROLL_STEP = 8

/** Tracks a dragged pedal, scrolls the board while it is near an edge, and moves it on the drop. */
export function usePedalDrag(layout: BoardLayout, scrollX: ScrollAxis, scrollY: ScrollAxis) {
  const gestureRef = useRef<DragGesture>(undefined)
  const [drag, setDrag] = useState<PedalDrag>()

  const getScroll = () => ({ x: scrollX.getOffset(), y: scrollY.getOffset() })
  const measureDrag = () =>
    gestureRef.current && resolveDrag(layout, gestureRef.current, getScroll())

  const onDragStart = useStableCallback((blockId: string) => {
    gestureRef.current = { blockId, translation: { x: 0, y: 0 }, startScroll: getScroll() }
    setDrag(measureDrag())
  })

  const onDragMove = useStableCallback((translation: Point) => {
    if (gestureRef.current) gestureRef.current.translation = translation
    setDrag(measureDrag())
  })

  const onDragEnd = useStableCallback((isDropped: boolean) => {
    const finalDrag = measureDrag()
    gestureRef.current = undefined
    setDrag(undefined)
    if (isDropped && finalDrag) dropBlock(finalDrag)
  })

  useDragFrames(drag !== undefined, () => {
    const center = measureDrag()?.center
    // A preset change by MIDI can remove the pedal in the middle of its drag.
    if (!center) return onDragEnd(false)
    scrollX.revealRange(
      center.x - AUTO_SCROLL_MARGIN,
      center.x + AUTO_SCROLL_MARGIN,
      AUTO_SCROLL_STEP
    )
    scrollY.revealRange(
      center.y - AUTO_SCROLL_MARGIN,
      center.y + AUTO_SCROLL_MARGIN,
      AUTO_SCROLL_STEP
    )
    setDrag(measureDrag())
  })

  return { drag, onDragStart, onDragMove, onDragEnd }
}

function resolveDrag(
  layout: BoardLayout,
  gesture: DragGesture,
  scroll: Point
): PedalDrag | undefined {
  const { blockId, translation, startScroll } = gesture
  const node = layout.nodes.find(({ key }) => key === blockId)
  if (!node) return undefined
  const offset = {
    x: translation.x + scroll.x - startScroll.x,
    y: translation.y + scroll.y - startScroll.y,
  }
  const center = { x: node.x + node.width / 2 + offset.x, y: node.y + offset.y }
  return { blockId, offset, center, target: findDropTarget(layout, center) }
}

function dropBlock({ blockId, target }: PedalDrag): void {
  const preset = getOpenPreset()
  if (!findBlock(preset, blockId)) return
  const destination = getDropDestination(getBlockLocation(preset, blockId), target.location)
  if (!destination) return
  relocateBlock(blockId, destination)
  // The board follows the selection, and would otherwise scroll away from the drop.
  if (getSelection()) setSelection(blockId)
}
