import { clamp } from '@tonekiln/rig/numbers'
import GripVertical from 'lucide-react-native/icons/grip-vertical'
import { use, useRef, useState, type ReactNode } from 'react'
import { View, type LayoutChangeEvent } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { mergeClasses } from '@/lib/merge-classes'
import { useDragFrames } from '@/lib/use-drag-frames'
import { useStableCallback } from '@/lib/use-stable-callback'
import { getAdjustableProps } from './adjustable'
import { Icon } from './icon'
import { EdgeScrollerContext } from './use-edge-scroller'

export interface RowDrag {
  fromIndex: number
  toIndex: number
}

interface PointerPosition {
  translationY: number
  absoluteY: number
}

interface ReorderableRowProps {
  label: string
  index: number
  rowCount: number
  rowHeight: number
  drag: RowDrag | undefined
  onHeightChange?: (height: number) => void
  onDragChange: (drag: RowDrag | undefined) => void
  onReorder: (fromIndex: number, toIndex: number) => void
  children: ReactNode
}

export function ReorderableRow(props: ReorderableRowProps) {
  const { label, index, rowCount, rowHeight, drag, onDragChange, onReorder, children } = props
  const scroller = use(EdgeScrollerContext)
  const pointerRef = useRef<PointerPosition>({ translationY: 0, absoluteY: 0 })
  const startScrollRef = useRef(0)
  const [dragOffset, setDragOffset] = useState(0)
  const isDragged = drag?.fromIndex === index

  const offsetIndex = (rowOffset: number) => clamp(index + Math.round(rowOffset), 0, rowCount - 1)
  const moveRow = (toIndex: number) => {
    if (toIndex !== index) onReorder(index, toIndex)
  }

  const getScroll = () => scroller?.getOffset() ?? 0
  // Clamped to the list, since a browser would extend the scroll range to follow the row.
  const measureOffset = ({ translationY }: PointerPosition) =>
    clamp(
      translationY + getScroll() - startScrollRef.current,
      -index * rowHeight,
      (rowCount - 1 - index) * rowHeight
    )

  const trackPointer = useStableCallback((pointer: PointerPosition) => {
    pointerRef.current = pointer
  })
  const startDrag = useStableCallback((pointer: PointerPosition) => {
    trackPointer(pointer)
    startScrollRef.current = getScroll()
    setDragOffset(0)
    onDragChange({ fromIndex: index, toIndex: index })
  })
  const endDrag = useStableCallback((pointer: PointerPosition, isCompleted: boolean) => {
    onDragChange(undefined)
    if (isCompleted) moveRow(offsetIndex(measureOffset(pointer) / rowHeight))
  })
  useDragFrames(isDragged, () => {
    scroller?.scrollAtEdge(pointerRef.current.absoluteY)
    const offset = measureOffset(pointerRef.current)
    const toIndex = offsetIndex(offset / rowHeight)
    setDragOffset(offset)
    if (drag && toIndex !== drag.toIndex) onDragChange({ fromIndex: index, toIndex })
  })

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onStart(startDrag)
    .onUpdate(trackPointer)
    .onEnd(endDrag)
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden screen measures 0.
    if (layout.height > 0) props.onHeightChange?.(layout.height)
  }
  const handleProps = getAdjustableProps({
    label: `Reorder ${label}`,
    value: index,
    min: 0,
    max: rowCount - 1,
    valueText: `${index + 1} of ${rowCount}`,
    getSteppedValue: (stepCount) => offsetIndex(-stepCount),
    onCommit: moveRow,
  })

  const translateY = isDragged ? dragOffset : getDisplacement(index, drag) * rowHeight
  return (
    <View
      onLayout={handleLayout}
      style={{ transform: [{ translateY }], zIndex: Number(isDragged) }}
      className={mergeClasses('flex-row items-center rounded-lg', isDragged && 'bg-muted')}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="h-11 w-11 cursor-grab items-center justify-center rounded-lg"
          {...handleProps}>
          <Icon as={GripVertical} size={18} color="input" />
        </View>
      </GestureDetector>
      <View className="flex-1">{children}</View>
    </View>
  )
}

/** By how many rows the row at `index` moves aside for the dragged row. */
function getDisplacement(index: number, drag: RowDrag | undefined): number {
  if (!drag) return 0
  if (index > drag.fromIndex && index <= drag.toIndex) return -1
  if (index < drag.fromIndex && index >= drag.toIndex) return 1
  return 0
}
