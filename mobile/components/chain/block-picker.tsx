import { getPathLayout, type BlockLocation } from '@tonekiln/rig/model/path-layout'
import { getPath } from '@tonekiln/rig/model/preset-queries'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'
import { Pressable, ScrollView, View } from 'react-native'
import { BlockSwatch } from '@/components/board/block-icon'
import { Badge } from '@/components/ui/badge'
import { Dialog } from '@/components/ui/dialog'
import { EmptyState } from '@/components/ui/empty-state'
import { SearchField } from '@/components/ui/search-field'
import { Text } from '@/components/ui/text'
import { hasFinePointer } from '@/lib/pointer'
import { runAction } from '@/lib/run-action'
import { getServices } from '@/services/services'
import { useHasFxLoopChannels } from '@/stores/audio'
import { insertBlock, splitLanes } from '@/stores/chain-actions'
import { closeBlockPicker, useChainSelectionStore } from '@/stores/chain-selection'
import { useEditorStore } from '@/stores/editor'
import { listPickerEntries, type PickerEntry } from './picker-entries'

export function BlockPicker() {
  const location = useChainSelectionStore((state) => state.pickerLocation)
  if (!location) return null
  return (
    <Dialog isOpen title="Add a block" size="lg" isScrollable={false} onClose={closeBlockPicker}>
      <PickerContent location={location} />
    </Dialog>
  )
}

function PickerContent({ location }: { location: BlockLocation }) {
  const [query, setQuery] = useState('')
  const isSplit = useEditorStore(
    ({ preset }) => getPathLayout(getPath(preset, location.path)).fork !== undefined
  )
  const isOfferedByType: Record<string, boolean | undefined> = {
    split: !isSplit,
    mixer: false,
    'fx-loop': useHasFxLoopChannels(),
    'hosted-plugin': getServices().plugins !== null,
  }
  const entries = listPickerEntries(query).filter(
    ({ definition }) => isOfferedByType[definition.type] ?? true
  )

  const addEntry = ({ definition: { type }, params }: PickerEntry) => {
    closeBlockPicker()
    void runAction(() =>
      type === 'split'
        ? splitLanes(location.path, location.index)
        : insertBlock(type, location, params)
    )
  }

  return (
    <>
      <SearchField
        label="Search blocks"
        autoFocus={hasFinePointer()}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() =>
          hasFinePointer() && query !== '' && entries.length > 0 && addEntry(entries[0])
        }
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="-mx-2"
        contentContainerClassName="flex-row flex-wrap pb-3">
        {entries.map((entry) => (
          <PickerRow key={entry.title} entry={entry} onPress={() => addEntry(entry)} />
        ))}
        {entries.length === 0 && (
          <EmptyState
            icon={SearchX}
            title="No block matches"
            description="Try a kind of sound, such as fuzz, echo or spring."
            className="w-full"
          />
        )}
      </ScrollView>
    </>
  )
}

function PickerRow({
  entry: { definition, title, description },
  onPress,
}: {
  entry: PickerEntry
  onPress: () => void
}) {
  return (
    <Pressable
      role="button"
      aria-label={definition.proFeature ? `${title}, Pro` : title}
      accessibilityHint={description}
      onPress={onPress}
      className="min-h-[60px] w-full select-none flex-row items-center gap-3 rounded-lg px-2 py-1.5 hover:bg-foreground/5 active:bg-foreground/10 wide:w-1/2">
      <BlockSwatch definition={definition} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" numberOfLines={2}>
          {description}
        </Text>
      </View>
      {definition.proFeature && <Badge label="Pro" tone="primary" />}
    </Pressable>
  )
}
