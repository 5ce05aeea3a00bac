import { getBlockDefinition } from '@tonekiln/rig/catalog/catalog'
import Import from 'lucide-react-native/icons/import'
import { memo, useEffect, useRef, useState } from 'react'
import { FlatList, ScrollView, useWindowDimensions, View } from 'react-native'
import { ImportStatus } from '@/components/library/import-status'
import { Button } from '@/components/ui/button'
import { SearchField } from '@/components/ui/search-field'
import { Text } from '@/components/ui/text'
import { runAction } from '@/lib/run-action'
import { useStableCallback } from '@/lib/use-stable-callback'
import { useImportStore } from '@/stores/library-import'
import {
  auditionSource,
  FILE_NOUNS,
  getSourceKey,
  importSource,
  useBlockSources,
  type BlockSource,
  type SourcePickerProps,
} from './block-sources'
import { SourceRow } from './source-row'

const ROW_HEIGHT = 62

/** A block's library files and built-in voicings. Pressing a row auditions it. */
export const SourceList = memo(function SourceList(picker: SourcePickerProps) {
  const { fileKind } = getBlockDefinition(picker.blockType)
  const [query, setQuery] = useState('')
  const sources = useBlockSources(picker.blockType, query)
  const listRef = useRef<FlatList<BlockSource>>(null)
  const rowHeight = ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale)

  const scrollToSelection = useStableCallback(() => {
    const index = sources.findIndex((source) => getSourceKey(source) === picker.selectedKey)
    listRef.current?.scrollToOffset({ offset: Math.max(0, index - 2) * rowHeight, animated: false })
  })
  useEffect(() => scrollToSelection(), [picker.blockId, scrollToSelection])
  const selectSource = useStableCallback((source: BlockSource) => auditionSource(picker, source))

  const renderSource = (source: BlockSource) => (
    <SourceRow
      source={source}
      height={rowHeight}
      isSelected={getSourceKey(source) === picker.selectedKey}
      onSelect={selectSource}
    />
  )

  return (
    <View className="flex-1 gap-2">
      {fileKind && (
        <>
          <View className="flex-row gap-2">
            <SearchField
              label={`Search ${FILE_NOUNS[fileKind]}`}
              placeholder="Search"
              value={query}
              onChangeText={setQuery}
              className="flex-1"
            />
            <Button
              variant="secondary"
              icon={Import}
              label="Import"
              aria-label={`Import ${FILE_NOUNS[fileKind]}`}
              className="px-3"
              onPress={() => runAction(() => importSource(picker))}
            />
          </View>
          <SourceImportStatus />
        </>
      )}
      <FlatList
        ref={listRef}
        data={sources}
        keyExtractor={getSourceKey}
        renderItem={({ item }) => renderSource(item)}
        getItemLayout={(_sources, index) => ({
          index,
          length: rowHeight,
          offset: index * rowHeight,
        })}
        onContentSizeChange={scrollToSelection}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={5}
        windowSize={5}
        contentContainerClassName="pb-3"
        ListEmptyComponent={
          <Text variant="muted" className="p-3">
            Nothing matches. Try another word, or import a file.
          </Text>
        }
      />
    </View>
  )
})

/** Progress, refusals and notices. A clean import needs no report, since the file starts playing. */
export function SourceImportStatus() {
  const isRelevant = useImportStore(
    ({ progress, results }) => progress !== undefined || results.some(({ message }) => message)
  )
  if (!isRelevant) return null
  return (
    <ScrollView className="max-h-44 shrink-0 grow-0">
      <ImportStatus />
    </ScrollView>
  )
}
