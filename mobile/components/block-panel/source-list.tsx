import { getBlockDefinition } from '@tonekiln/rig/catalog/catalog'
import FileAudio from 'lucide-react-native/icons/file-music'
import Import from 'lucide-react-native/icons/import'
import { memo, useState } from 'react'
import { FlatList, View } from 'react-native'
import { formatFileCredit, formatFileSummary } from '@/components/library/file-text'
import { ImportStatus } from '@/components/library/import-status'
import { Button } from '@/components/ui/button'
import { ListRow } from '@/components/ui/list-row'
import { SearchField } from '@/components/ui/search-field'
import { Text } from '@/components/ui/text'
import { runAction } from '@/lib/run-action'
import {
  auditionSource,
  FILE_NOUNS,
  getSourceKey,
  importSource,
  isFileSource,
  useBlockSources,
  type BlockSource,
  type SourcePickerProps,
} from './block-sources'

/** A block's library files and built-in voicings. Pressing a row auditions it. */
export const SourceList = memo(function SourceList(picker: SourcePickerProps) {
  const { fileKind } = getBlockDefinition(picker.blockType)
  const [query, setQuery] = useState('')
  const sources = useBlockSources(picker.blockType, query)

  return (
    <View className="flex-1 gap-2">
      {fileKind && (
        <View className="flex-row gap-2">
          <SearchField
            label={`Search ${FILE_NOUNS[fileKind]}s`}
            placeholder="Search"
            value={query}
            onChangeText={setQuery}
            className="flex-1"
          />
          <Button
            variant="secondary"
            icon={Import}
            label="Import"
            className="px-3"
            onPress={() => runAction(() => importSource(picker))}
          />
        </View>
      )}
      <FlatList
        data={sources}
        keyExtractor={getSourceKey}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        contentContainerClassName="pb-3"
        ListHeaderComponent={fileKind && <ImportStatus className="pb-2" />}
        ListEmptyComponent={
          <Text variant="muted" className="p-3">
            Nothing matches. Try another word, or import a file.
          </Text>
        }
        renderItem={({ item: source }) => (
          <ListRow
            title={source.name}
            subtitle={describeSource(source)}
            icon={isFileSource(source) ? FileAudio : undefined}
            isSelected={getSourceKey(source) === picker.selectedKey}
            onPress={() => auditionSource(picker, source)}
          />
        )}
      />
    </View>
  )
})

function describeSource(source: BlockSource): string | undefined {
  if (!isFileSource(source)) return source.description
  return [formatFileSummary(source), formatFileCredit(source)].filter(Boolean).join(' · ')
}
