import { clamp } from '@tonekiln/rig/numbers'
import GripVertical from 'lucide-react-native/icons/grip-vertical'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { mergeClasses } from '@/lib/merge-classes'
import { useMeasuredSize } from '@/lib/use-layout'
import { getAdjustableProps } from './adjustable'
import { Icon } from './icon'

export interface RowDrag {
  fromIndex: number
  toIndex: number
  rowHeight: number
}

interface ReorderableRowProps {
  label: string
  index: number
  rowCount: number
  drag: RowDrag | undefined
  onDragChange: (drag: RowDrag | undefined) => void
  onReorder: (fromIndex: number, toIndex: number) => void
  children: ReactNode
}

export function ReorderableRow(props: ReorderableRowProps) {
  const { label, index, rowCount, drag, onDragChange, onReorder, children } = props
  const [{ height: rowHeight }, handleLayout] = useMeasuredSize()
  const [dragOffset, setDragOffset] = useState(0)
  const isDragged = drag?.fromIndex === index

  const offsetIndex = (rowOffset: number) => clamp(index + Math.round(rowOffset), 0, rowCount - 1)
  const moveRow = (toIndex: number) => {
    if (toIndex !== index) onReorder(index, toIndex)
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onUpdate(({ translationY }) => {
      const toIndex = offsetIndex(translationY / rowHeight)
      setDragOffset(translationY)
      if (toIndex !== drag?.toIndex) onDragChange({ fromIndex: index, toIndex, rowHeight })
    })
    .onEnd(({ translationY }, isCompleted) => {
      onDragChange(undefined)
      if (isCompleted) moveRow(offsetIndex(translationY / rowHeight))
    })
  const handleProps = getAdjustableProps({
    label: `Reorder ${label}`,
    value: index,
    min: 0,
    max: rowCount - 1,
    valueText: `${index + 1} of ${rowCount}`,
    getSteppedValue: (stepCount) => offsetIndex(-stepCount),
    onCommit: moveRow,
  })

  const translateY = isDragged ? dragOffset : getDisplacement(index, drag)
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

/** How far the row at `index` moves aside for the dragged row. */
function getDisplacement(index: number, drag: RowDrag | undefined): number {
  if (!drag) return 0
  if (index > drag.fromIndex && index <= drag.toIndex) return -drag.rowHeight
  if (index < drag.fromIndex && index >= drag.toIndex) return drag.rowHeight
  return 0
}
