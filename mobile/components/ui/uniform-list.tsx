import { createContext, use, useEffect, useRef, useState, type ReactElement } from 'react'
import { FlatList, View, type CellRendererProps } from 'react-native'
import { mergeClasses } from '@/lib/merge-classes'
import { useMeasuredSize } from '@/lib/use-layout'
import type { RowDrag } from './reorderable-row'
import { EdgeScrollerContext, useEdgeScroller } from './use-edge-scroller'

interface UniformListProps<Item> {
  items: readonly Item[]
  getKey: (item: Item) => string
  renderRow: (item: Item, index: number) => ReactElement
  /** 0 until a row has been measured. */
  rowHeight: number
  drag: RowDrag | undefined
  initialIndex?: number
  className?: string
}

/** In viewport heights, centred on the viewport. */
const MIN_WINDOW_SIZE = 5

const DraggedIndexContext = createContext<number | undefined>(undefined)

/** The virtualized body of a `ReorderableList`. */
export function UniformList<Item>(props: UniformListProps<Item>) {
  const { items, getKey, renderRow, rowHeight, drag, initialIndex = 0, className } = props
  const listRef = useRef<FlatList<Item>>(null)
  const hasScrolledRef = useRef(false)
  const [{ height: viewportHeight }, handleLayout] = useMeasuredSize()
  const [contentHeight, setContentHeight] = useState(0)
  const { scroller, viewportRef, scrollProps } = useEdgeScroller((offset) =>
    listRef.current?.scrollToOffset({ offset, animated: false })
  )

  const isLaidOut = viewportHeight > 0 && Math.round(contentHeight / rowHeight) === items.length
  useEffect(() => {
    if (!isLaidOut || hasScrolledRef.current) return
    hasScrolledRef.current = true
    const offset = (initialIndex + 0.5) * rowHeight - viewportHeight / 2
    if (offset > 0) listRef.current?.scrollToOffset({ offset, animated: false })
  }, [isLaidOut, initialIndex, rowHeight, viewportHeight])

  // The dragged row owns the gesture, so it must stay mounted however far the list scrolls.
  const draggedViewportCount = drag
    ? Math.ceil((Math.abs(drag.toIndex - drag.fromIndex) * rowHeight) / viewportHeight)
    : 0
  const getItemLayout = (_items: unknown, index: number) => ({
    index,
    length: rowHeight,
    offset: index * rowHeight,
  })

  return (
    <View ref={viewportRef} onLayout={handleLayout} className={mergeClasses('flex-1', className)}>
      <EdgeScrollerContext value={scroller}>
        <DraggedIndexContext value={drag?.fromIndex}>
          <FlatList
            ref={listRef}
            {...scrollProps}
            data={items}
            keyExtractor={getKey}
            renderItem={({ item, index }) => renderRow(item, index)}
            getItemLayout={rowHeight > 0 ? getItemLayout : undefined}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            CellRendererComponent={ListCell}
            keyboardShouldPersistTaps="handled"
            initialNumToRender={16}
            windowSize={MIN_WINDOW_SIZE + 2 * draggedViewportCount}
            removeClippedSubviews={false}
          />
        </DraggedIndexContext>
      </EdgeScrollerContext>
    </View>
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
