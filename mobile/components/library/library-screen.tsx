import { useFocusEffect } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import { useCallback, useState } from 'react'
import { OnlineLibrary } from '@/components/tone-library/online-library'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { Tabs } from '@/components/ui/tabs'
import { runAction } from '@/lib/run-action'
import type { PickedFile } from '@/services/storage/storage-services'
import { dismissImportResults, importFiles, pickAndImportFiles } from '@/stores/library-import'
import { DropTarget } from './drop-target'
import { FileBrowser } from './file-browser'

const TABS = [
  { value: 'files', label: 'My files', content: <FileBrowser /> },
  { value: 'online', label: 'Online', content: <OnlineLibrary /> },
]

export function LibraryScreen() {
  const [tab, setTab] = useState('files')
  // The Block Panel shows the same report, where it would push the controls out of view.
  useFocusEffect(useCallback(() => dismissImportResults, []))
  const importPickedFiles = () => {
    setTab('files')
    void runAction(pickAndImportFiles)
  }
  const importDroppedFiles = (files: PickedFile[]) => {
    setTab('files')
    return importFiles(files)
  }

  return (
    <Screen
      title="Library"
      isScrollable={false}
      actions={<Button icon={Plus} label="Import" onPress={importPickedFiles} />}>
      <Tabs label="Library" tabs={TABS} value={tab} onChange={setTab} />
      <DropTarget
        description="Captures, IRs, .zip packs or whole folders."
        onDrop={importDroppedFiles}
      />
    </Screen>
  )
}
