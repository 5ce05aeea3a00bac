import FileMusic from 'lucide-react-native/icons/file-music'
import { memo } from 'react'
import { View } from 'react-native'
import { describeFile } from '@/components/library/file-text'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { isFileSource, type BlockSource } from './block-sources'

interface SourceRowProps {
  source: BlockSource
  height: number
  isSelected: boolean
  onSelect: (source: BlockSource) => void
}

/** The files of a pack differ late in their names, so a longer name takes the detail's line too. */
const MAX_SINGLE_LINE_LENGTH = 26

export const SourceRow = memo(function SourceRow({
  source,
  height,
  isSelected,
  onSelect,
}: SourceRowProps) {
  const hasLongName = source.name.length > MAX_SINGLE_LINE_LENGTH
  return (
    <View style={{ height }}>
      <ListRow
        title={source.name}
        titleLineCount={hasLongName ? 2 : 1}
        detail={
          !hasLongName && (
            <Text variant="muted" numberOfLines={1}>
              {isFileSource(source) ? describeFile(source) : source.description}
            </Text>
          )
        }
        icon={isFileSource(source) ? FileMusic : undefined}
        isSelected={isSelected}
        className="flex-1"
        onPress={() => onSelect(source)}
      />
    </View>
  )
})
