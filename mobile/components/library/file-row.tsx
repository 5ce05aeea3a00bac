import { getFileBlockDefinition } from '@tonekiln/rig/library/load-file-edit'
import type { ModelFile } from '@tonekiln/rig/model/library'
import Cable from 'lucide-react-native/icons/cable'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { memo } from 'react'
import { BlockSwatch } from '@/components/board/block-icon'
import { ListRow } from '@/components/ui/list-row'
import { MenuButton } from '@/components/ui/menu-button'
import { Text } from '@/components/ui/text'
import { listPresetsUsingFile } from '@/stores/library-queries'
import { confirmFileDeletion, playFile, promptFileRename } from './file-actions'
import type { FileDialogRequest } from './file-dialog'
import { describeFile } from './file-text'

interface FileRowProps {
  file: ModelFile
  onOpenDialog: (request: FileDialogRequest) => void
}

export const FileRow = memo(function FileRow({ file, onOpenDialog }: FileRowProps) {
  const { name, contentHash } = file
  const deleteFile = () =>
    listPresetsUsingFile(contentHash).length > 0
      ? onOpenDialog({ kind: 'in-use', file })
      : confirmFileDeletion(file)

  return (
    <ListRow
      title={name}
      titleLineCount={2}
      detail={
        <Text variant="muted" numberOfLines={1}>
          {describeFile(file)}
        </Text>
      }
      leading={<BlockSwatch definition={getFileBlockDefinition(file)} />}
      onPress={() => onOpenDialog({ kind: 'details', file })}
      trailing={
        <MenuButton
          label={`Options for ${name}`}
          title={name}
          color="muted-foreground"
          items={[
            { label: 'Play in the chain', icon: Cable, onSelect: () => playFile(file) },
            { label: 'Rename', icon: Pencil, onSelect: () => promptFileRename(file) },
            { label: 'Delete', icon: Trash, isDestructive: true, onSelect: deleteFile },
          ]}
        />
      }
    />
  )
})
