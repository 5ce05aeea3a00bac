import { parseName } from '@tonekiln/rig/model/fields'
import type { Setlist, SetlistItem } from '@tonekiln/rig/model/setlist'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Pencil from 'lucide-react-native/icons/pencil'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Trash from 'lucide-react-native/icons/trash'
import { Badge } from '@/components/ui/badge'
import { ListRow } from '@/components/ui/list-row'
import { MenuButton } from '@/components/ui/menu-button'
import { Text } from '@/components/ui/text'
import { runAction } from '@/lib/run-action'
import { promptForValue, showActionMenu } from '@/stores/dialogs'
import { listRecords, useRecord } from '@/stores/records'
import { getSongTitle, playSong } from '@/stores/setlists/playback'
import { insertSong, removeSong, updateSong } from '@/stores/setlists/setlists'
import { showToast } from '@/stores/toasts'

interface SongRowProps {
  setlist: Setlist
  index: number
  isPlaying: boolean
  onChangePreset: () => void
}

export function SongRow({ setlist, index, isPlaying, onChangePreset }: SongRowProps) {
  const item = setlist.items[index]
  const preset = useRecord('preset', item.presetId)
  const track = useRecord('backingTrack', item.backingTrackId ?? '')
  const title = getSongTitle(item)
  const details = [
    item.title && preset?.name,
    preset ? `${Math.round(preset.tempoBpm)} BPM` : 'Choose another preset',
    item.backingTrackId && (track?.name ?? 'Track deleted'),
  ]
  const menuItems = [
    { label: 'Song title', icon: Pencil, onSelect: () => promptTitle(setlist, item) },
    { label: 'Change preset', icon: SlidersHorizontal, onSelect: onChangePreset },
    { label: 'Backing track', icon: AudioLines, onSelect: () => showTrackMenu(setlist, item) },
    {
      label: 'Remove',
      icon: Trash,
      isDestructive: true,
      onSelect: () => removeWithUndo(setlist, index),
    },
  ]

  return (
    <ListRow
      title={title}
      detail={
        <Text variant="muted" numberOfLines={1}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      }
      leading={
        <Text variant="reading" className="min-w-5 text-muted-foreground">
          {index + 1}
        </Text>
      }
      isSelected={isPlaying}
      onPress={preset ? () => runAction(() => playSong(setlist, item)) : onChangePreset}
      trailing={
        <>
          {!preset && <Badge label="Missing" tone="destructive" />}
          {preset && isPlaying && <Badge label="Now" tone="primary" />}
          <MenuButton label={`Options for ${title}`} title={title} items={menuItems} />
        </>
      }
    />
  )
}

async function removeWithUndo(setlist: Setlist, index: number): Promise<void> {
  const item = setlist.items[index]
  await removeSong(setlist.id, item.id)
  showToast(`Removed "${getSongTitle(item)}"`, {
    action: { label: 'Undo', onPress: () => insertSong(setlist.id, item, index) },
  })
}

async function promptTitle(setlist: Setlist, item: SetlistItem): Promise<void> {
  const changes = await promptForValue({
    title: 'Song title',
    label: 'Title',
    hint: "Leave it empty to show the preset's name.",
    initialValue: item.title,
    parse: (text) => ({ title: text.trim() === '' ? undefined : parseName(text) }),
  })
  if (changes) await updateSong(setlist.id, item.id, changes)
}

function showTrackMenu(setlist: Setlist, item: SetlistItem): void {
  const tracks = listRecords('backingTrack').sort((left, right) =>
    left.name.localeCompare(right.name)
  )
  const description =
    tracks.length === 0 ? 'Import one in Practice, under Backing Tracks.' : undefined
  const items = [{ id: undefined, name: 'No track' }, ...tracks].map(({ id, name }) => ({
    label: name,
    description,
    isChecked: id === item.backingTrackId,
    onSelect: () => updateSong(setlist.id, item.id, { backingTrackId: id }),
  }))
  showActionMenu({ title: 'Backing track', items })
}
