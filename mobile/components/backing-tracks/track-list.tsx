import type { BackingTrack } from '@tonekiln/rig/model/practice'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { memo } from 'react'
import { View } from 'react-native'
import { ListRow } from '@/components/ui/list-row'
import { MenuButton } from '@/components/ui/menu-button'
import { formatCount } from '@/lib/format-count'
import { formatDuration } from '@/lib/format-duration'
import { formatValue } from '@/lib/format-value'
import { runAction } from '@/lib/run-action'
import { confirmAction, promptForName } from '@/stores/dialogs'
import {
  deleteBackingTrack,
  renameBackingTrack,
  selectBackingTrack,
} from '@/stores/practice/backing-tracks'

interface TrackListProps {
  tracks: BackingTrack[]
  selectedId?: string
}

export const TrackList = memo(function TrackList({ tracks, selectedId }: TrackListProps) {
  return (
    <View className="-mx-2">
      {tracks.map((track) => (
        <ListRow
          key={track.id}
          title={track.name}
          subtitle={describeTrack(track)}
          isSelected={track.id === selectedId}
          onPress={() => runAction(() => selectBackingTrack(track.id))}
          trailing={
            <MenuButton
              label={`Options for ${track.name}`}
              title={track.name}
              items={[
                { label: 'Rename…', icon: Pencil, onSelect: () => promptRename(track) },
                {
                  label: 'Delete…',
                  icon: Trash,
                  isDestructive: true,
                  onSelect: () => confirmDelete(track),
                },
              ]}
            />
          }
        />
      ))}
    </View>
  )
})

function describeTrack({ durationSec, keyShift, tempoPct, cues }: BackingTrack): string {
  const details = [
    formatDuration(durationSec),
    keyShift !== 0 && formatValue('semitones', keyShift),
    tempoPct !== 100 && formatValue('percent', tempoPct),
    cues.length > 0 && formatCount(cues.length, 'cue'),
  ]
  return details.filter(Boolean).join(' · ')
}

async function promptRename({ id, name }: BackingTrack): Promise<void> {
  const newName = await promptForName({
    title: 'Rename track',
    initialValue: name,
    confirmLabel: 'Rename',
  })
  if (newName !== undefined) await renameBackingTrack(id, newName)
}

async function confirmDelete(track: BackingTrack): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Delete “${track.name}”?`,
    message: 'Its cues and loop go with it. Setlist songs that use it will play without a track.',
    confirmLabel: 'Delete',
    isDestructive: true,
  })
  if (isConfirmed) await deleteBackingTrack(track)
}
