import type { FileKind } from '@tonekiln/rig/library/library-search'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { SearchField } from '@/components/ui/search-field'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { runAction } from '@/lib/run-action'
import { useIsWide } from '@/lib/use-layout'
import { pickAndImportFiles, useImportStore } from '@/stores/library-import'
import { useLibraryFiles } from '@/stores/library-queries'
import { useRecords } from '@/stores/records'
import { FileDialog, type FileDialogRequest } from './file-dialog'
import { FileRow } from './file-row'
import { ImportStatus } from './import-status'
import { ResultList } from './result-list'
import { UnreadableNotice } from './unreadable-notice'

const KIND_OPTIONS: { value: FileKind | undefined; label: string }[] = [
  { value: undefined, label: 'All' },
  { value: 'capture', label: 'Captures' },
  { value: 'impulse-response', label: 'IRs' },
]

export function FileBrowser() {
  const [query, setQuery] = useState('')
  const [fileKind, setFileKind] = useState<FileKind>()
  const [dialog, setDialog] = useState<FileDialogRequest>()
  const files = useLibraryFiles({ query, fileKind })
  const hasFiles = useRecords('modelFile').size > 0
  const isWide = useIsWide()
  const isImporting = useImportStore(({ progress }) => progress !== undefined)
  const EmptyList = hasFiles ? NoMatches : ImportPrompt

  return (
    <View className="flex-1 gap-3">
      <UnreadableNotice kind="modelFile" noun="file" />
      {hasFiles && (
        <View className={isWide ? 'flex-row gap-3' : 'gap-2'}>
          <SearchField
            label="Search your library"
            className={isWide ? 'flex-1' : undefined}
            value={query}
            onChangeText={setQuery}
          />
          <SegmentedControl
            label="File type"
            options={KIND_OPTIONS}
            value={fileKind}
            onChange={setFileKind}
          />
        </View>
      )}
      <ResultList
        scrollResetKey={`${isImporting}/${fileKind}/${query}`}
        data={files}
        renderItem={({ item }) => <FileRow file={item} onOpenDialog={setDialog} />}
        ListHeaderComponent={<ImportStatus className="pb-3" />}
        ListEmptyComponent={isImporting ? null : EmptyList}
      />
      {dialog && <FileDialog {...dialog} onClose={() => setDialog(undefined)} />}
    </View>
  )
}

function ImportPrompt() {
  return (
    <EmptyState
      icon={FolderOpen}
      title="Import your first capture or IR"
      description="Add .nam amp captures and .wav impulse responses that you may use, one at a time or as a .zip pack.">
      <Button
        variant="secondary"
        label="Choose files"
        onPress={() => runAction(pickAndImportFiles)}
      />
    </EmptyState>
  )
}

function NoMatches() {
  return (
    <EmptyState
      icon={SearchX}
      title="No matching files"
      description="Try fewer words or another file type. Search covers name, gear, maker and architecture."
    />
  )
}
