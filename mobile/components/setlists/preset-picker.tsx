import type { Preset } from '@tonekiln/rig/model/preset'
import type { Setlist } from '@tonekiln/rig/model/setlist'
import { createTextSearch } from '@tonekiln/rig/text-search'
import Plus from 'lucide-react-native/icons/plus'
import { useMemo, useState } from 'react'
import { FlatList } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { ListRow } from '@/components/ui/list-row'
import { SearchField } from '@/components/ui/search-field'
import { Text } from '@/components/ui/text'
import { runAction } from '@/lib/run-action'
import { useBankContents } from '@/stores/preset-queries'
import { addSong, updateSong } from '@/stores/setlists/setlists'

interface PresetPickerProps {
  setlist: Setlist
  /** The song whose preset is replaced. Without it, each choice adds a song. */
  itemId?: string
  onClose: () => void
}

const searchEntries = createTextSearch<{ preset: Preset; bankName: string }>(
  ({ preset, bankName }) => `${preset.name} ${bankName}`
)

export function PresetPicker({ setlist, itemId, onClose }: PresetPickerProps) {
  const [query, setQuery] = useState('')
  const banks = useBankContents()
  const entries = useMemo(
    () =>
      banks.flatMap(({ bank, presets }) =>
        presets.map((preset) => ({ preset, bankName: bank.name }))
      ),
    [banks]
  )

  async function choosePreset(presetId: string) {
    if (itemId === undefined) return addSong(setlist.id, presetId)
    await updateSong(setlist.id, itemId, { presetId })
    onClose()
  }

  return (
    <Dialog
      isOpen
      title={itemId ? 'Change preset' : 'Add songs'}
      isScrollable={false}
      onClose={onClose}
      footer={!itemId && <Button label="Done" onPress={onClose} />}>
      <SearchField label="Search presets" value={query} onChangeText={setQuery} />
      <FlatList
        data={searchEntries(entries, query)}
        keyExtractor={({ preset }) => preset.id}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Text variant="muted">No preset has that name. Try another.</Text>}
        renderItem={({ item: { preset, bankName } }) => (
          <ListRow
            icon={itemId ? undefined : Plus}
            title={preset.name}
            subtitle={bankName}
            trailing={<SongNumbers setlist={setlist} presetId={preset.id} />}
            onPress={() => runAction(() => choosePreset(preset.id))}
          />
        )}
      />
    </Dialog>
  )
}

function SongNumbers({ setlist, presetId }: { setlist: Setlist; presetId: string }) {
  const numbers = setlist.items.flatMap((item, index) =>
    item.presetId === presetId ? index + 1 : []
  )
  if (numbers.length === 0) return null
  return (
    <Badge
      tone="primary"
      label={numbers.length > 3 ? `${numbers.length} songs` : `Song ${numbers.join(', ')}`}
    />
  )
}
