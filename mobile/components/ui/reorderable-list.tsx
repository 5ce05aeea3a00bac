import { createContext, use, useState, type ReactNode } from 'react'
import { FlatList, View, type CellRendererProps } from 'react-native'
import { ReorderableRow, type RowDrag } from './reorderable-row'

interface ReorderableListProps<Item> {
  items: readonly Item[]
  getKey: (item: Item) => string
  getLabel: (item: Item) => string
  renderItem: (item: Item, index: number) => ReactNode
  /** `toIndex` is the item's index after the move. */
  onReorder: (fromIndex: number, toIndex: number) => void
  /** Scrolls by itself and mounts only the rows near the viewport. */
  isVirtualized?: boolean
  className?: string
}

const DraggedIndexContext = createContext<number | undefined>(undefined)

/** Rows of equal height, each with a handle that takes drags, arrow keys and screen readers. */
export function ReorderableList<Item>(props: ReorderableListProps<Item>) {
  const { items, getKey, getLabel, renderItem, onReorder, isVirtualized, className } = props
  const [drag, setDrag] = useState<RowDrag>()

  const renderRow = (item: Item, index: number) => (
    <ReorderableRow
      key={getKey(item)}
      label={getLabel(item)}
      index={index}
      rowCount={items.length}
      drag={drag}
      onDragChange={setDrag}
      onReorder={onReorder}>
      {renderItem(item, index)}
    </ReorderableRow>
  )

  if (!isVirtualized) return <View className={className}>{items.map(renderRow)}</View>
  return (
    <DraggedIndexContext value={drag?.fromIndex}>
      <FlatList
        className={className}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => renderRow(item, index)}
        CellRendererComponent={ListCell}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        windowSize={5}
      />
    </DraggedIndexContext>
  )
}

/** Raises the dragged row's cell above its siblings. */
function ListCell<Item>({ index, style, onLayout, children }: CellRendererProps<Item>) {
  const zIndex = Number(use(DraggedIndexContext) === index)
  return (
    <View style={[style, { zIndex }]} onLayout={onLayout}>
      {children}
    </View>
  )
}
