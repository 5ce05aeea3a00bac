import { useEffect, useRef } from 'react'
import { FlatList, type FlatListProps } from 'react-native'

interface ResultListProps<Item> extends FlatListProps<Item> {
  /** The list returns to its top when this changes. */
  scrollResetKey: string
}

/** Rows are keyed by index, so typing updates the mounted rows instead of mounting new ones. */
export function ResultList<Item>({ scrollResetKey, ...listProps }: ResultListProps<Item>) {
  const listRef = useRef<FlatList<Item>>(null)
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [scrollResetKey])

  return (
    <FlatList
      ref={listRef}
      keyExtractor={(_, index) => String(index)}
      contentContainerClassName="grow pb-4"
      keyboardShouldPersistTaps="handled"
      initialNumToRender={12}
      windowSize={3}
      {...listProps}
    />
  )
}
