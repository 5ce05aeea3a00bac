import { createPresetSearch } from '@tonekiln/rig/presets/preset-search'
import { useLocalSearchParams } from 'expo-router'
import FileDown from 'lucide-react-native/icons/file-down'
import Plus from 'lucide-react-native/icons/plus'
import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { DropTarget } from '@/components/library/drop-target'
import { UnreadableNotice } from '@/components/library/unreadable-notice'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { SearchField } from '@/components/ui/search-field'
import { runAction } from '@/lib/run-action'
import { useIsNarrow, useIsWide } from '@/lib/use-layout'
import { useStableCallback } from '@/lib/use-stable-callback'
import { useEditorStore } from '@/stores/editor'
import { useLibraryFilesByHash } from '@/stores/library-queries'
import { useBankContents } from '@/stores/preset-queries'
import { BankBar, BankSidebar } from './bank-navigation'
import { NewPresetDialog } from './new-preset-dialog'
import { importPresetFiles, pickAndImportPresets } from './preset-actions'
import { NoFavorites, NoMatches, NoPresets } from './preset-empty-states'
import { BankPresetList, PresetList } from './preset-list'

/** `/presets?dialog=new` opens on the starting points. */
export function PresetBrowserScreen() {
  const { dialog } = useLocalSearchParams<{ dialog?: string }>()
  const groups = useBankContents()
  const [query, setQuery] = useState('')
  const [bankId, setBankId] = useState(() => useEditorStore.getState().preset.bankId)
  const [showsFavorites, setShowsFavorites] = useState(false)
  const [isCreating, setIsCreating] = useState(dialog === 'new')
  const isWide = useIsWide()
  const isNarrow = useIsNarrow()

  const allPresets = useMemo(() => groups.flatMap(({ presets }) => presets), [groups])
  const favorites = useMemo(() => allPresets.filter(({ favorite }) => favorite), [allPresets])
  const files = useLibraryFilesByHash()
  const searchPresets = useMemo(() => createPresetSearch(files), [files])
  const matches = useMemo(
    () => searchPresets(allPresets, query),
    [searchPresets, allPresets, query]
  )
  const { bank, presets } = groups.find((group) => group.bank.id === bankId) ?? groups[0]

  const selectBank = useStableCallback((selectedId: string | undefined) => {
    if (selectedId) setBankId(selectedId)
    setShowsFavorites(selectedId === undefined)
    setQuery('')
  })

  const renderList = () => {
    if (query.trim() !== '') {
      return matches.length > 0 ? <PresetList query={query} presets={matches} /> : <NoMatches />
    }
    if (showsFavorites) {
      return favorites.length > 0 ? <PresetList presets={favorites} /> : <NoFavorites />
    }
    if (presets.length > 0) return <BankPresetList key={bank.id} bank={bank} presets={presets} />
    return <NoPresets isFirst={allPresets.length === 0} onCreate={() => setIsCreating(true)} />
  }

  const BankNavigation = isWide ? BankSidebar : BankBar
  const ImportButton = isWide ? Button : IconButton
  const NewButton = isNarrow ? IconButton : Button
  return (
    <Screen
      title="Presets"
      hasBackButton
      isScrollable={false}
      actions={
        <>
          <ImportButton
            variant="secondary"
            icon={FileDown}
            label="Import preset"
            onPress={() => runAction(() => pickAndImportPresets(bank.id))}
          />
          <NewButton
            variant="primary"
            icon={Plus}
            label="New preset"
            onPress={() => setIsCreating(true)}
          />
        </>
      }>
      <UnreadableNotice kind="preset" noun="preset" />
      <View className={isWide ? 'flex-1 flex-row gap-5' : 'flex-1 gap-2'}>
        <BankNavigation
          groups={groups}
          favoriteCount={favorites.length}
          selectedBank={showsFavorites ? undefined : bank}
          onSelect={selectBank}
        />
        <View className="flex-1 gap-3">
          <SearchField label="Search all presets" value={query} onChangeText={setQuery} />
          {renderList()}
        </View>
      </View>
      <NewPresetDialog bankId={bank.id} isOpen={isCreating} onClose={() => setIsCreating(false)} />
      <DropTarget
        description={`Preset files go to "${bank.name}".`}
        onDrop={(files) => importPresetFiles(files, bank.id)}
      />
    </Screen>
  )
}
