import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { ReorderableRow, type RowDrag } from './reorderable-row'
import { UniformList } from './uniform-list'

interface ReorderableListProps<Item> {
  items: readonly Item[]
  getKey: (item: Item) => string
  getLabel: (item: Item) => string
  renderItem: (item: Item, index: number) => ReactNode
  /** `toIndex` is the item's index after the move. */
  onReorder: (fromIndex: number, toIndex: number) => void
  /** Scrolls by itself and mounts only the rows near the viewport. */
  isVirtualized?: boolean
  /** The row that a virtualized list scrolls to when it appears. */
  initialIndex?: number
  className?: string
}

/** Rows of equal height, each with a handle that takes drags, arrow keys and screen readers. */
export function ReorderableList<Item>(props: ReorderableListProps<Item>) {
  const { items, getKey, getLabel, renderItem, onReorder, isVirtualized, className } = props
  const [drag, setDrag] = useState<RowDrag>()
  const [rowHeight, setRowHeight] = useState(0)

  const renderRow = (item: Item, index: number) => (
    <ReorderableRow
      key={getKey(item)}
      label={getLabel(item)}
      index={index}
      rowCount={items.length}
      rowHeight={rowHeight}
      onHeightChange={index === 0 ? setRowHeight : undefined}
      drag={drag}
      onDragChange={setDrag}
      onReorder={onReorder}>
      {renderItem(item, index)}
    </ReorderableRow>
  )

  if (!isVirtualized) return <View className={className}>{items.map(renderRow)}</View>
  return (
    <UniformList
      items={items}
      getKey={getKey}
      renderRow={renderRow}
      rowHeight={rowHeight}
      drag={drag}
      initialIndex={props.initialIndex}
      className={className}
    />
  )
}
