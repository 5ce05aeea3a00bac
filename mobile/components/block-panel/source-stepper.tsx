import { getBlockDefinition } from '@tonekiln/rig/catalog/catalog'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import List from 'lucide-react-native/icons/list'
import { memo, useState } from 'react'
import { Pressable, View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { finishContinuousEdit } from '@/stores/editor'
import {
  auditionSource,
  getSourceKey,
  useBlockSources,
  type SourcePickerProps,
} from './block-sources'
import { SourceImportStatus, SourceList } from './source-list'

/** The picker for a narrow panel: previous, next, and the full list in a dialog. */
export const SourceStepper = memo(function SourceStepper(picker: SourcePickerProps) {
  const { label, fileKind } = getBlockDefinition(picker.blockType)
  const [isBrowsing, setIsBrowsing] = useState(false)
  const sources = useBlockSources(picker.blockType)
  const selectedIndex = sources.findIndex((source) => getSourceKey(source) === picker.selectedKey)
  const selectedName = selectedIndex < 0 ? 'Choose…' : sources[selectedIndex].name

  const auditionAt = (index: number) =>
    auditionSource(picker, sources[index < 0 ? sources.length - 1 : index % sources.length])
  const closeBrowser = () => {
    finishContinuousEdit()
    setIsBrowsing(false)
  }

  return (
    <>
      {fileKind && !isBrowsing && <SourceImportStatus />}
      <View className="flex-row rounded-lg bg-muted">
        <IconButton
          icon={ChevronLeft}
          label="Previous type"
          onPress={() => auditionAt(selectedIndex - 1)}
        />
        <Pressable
          role="button"
          aria-label={`Type: ${selectedName}`}
          aria-haspopup="dialog"
          onPress={() => setIsBrowsing(true)}
          className="flex-1 select-none flex-row items-center justify-center gap-2 rounded-lg px-2 hover:bg-foreground/5 active:bg-foreground/10">
          <Icon as={List} size={16} color="muted-foreground" />
          <Text variant="strong" numberOfLines={2} className="min-w-0 shrink leading-[18px]">
            {selectedName}
          </Text>
        </Pressable>
        <IconButton
          icon={ChevronRight}
          label="Next type"
          onPress={() => auditionAt(selectedIndex + 1)}
        />
      </View>
      <Dialog
        isOpen={isBrowsing}
        onClose={closeBrowser}
        title={label}
        description="Keep playing: you hear each one as you pick it."
        isScrollable={false}
        footer={<Button label="Done" className="flex-1" onPress={closeBrowser} />}>
        <SourceList {...picker} />
      </Dialog>
    </>
  )
})
