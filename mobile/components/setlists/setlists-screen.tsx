import type { Setlist } from '@tonekiln/rig/model/setlist'
import { useLocalSearchParams } from 'expo-router'
import ListMusic from 'lucide-react-native/icons/list-music'
import Plus from 'lucide-react-native/icons/plus'
import { ProGate } from '@/components/pro/pro-gate'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { ListRow } from '@/components/ui/list-row'
import { MenuButton } from '@/components/ui/menu-button'
import { Screen } from '@/components/ui/screen'
import { formatCount } from '@/lib/format-count'
import { runAction } from '@/lib/run-action'
import { useIsPro } from '@/stores/pro'
import { useRecords } from '@/stores/records'
import { usePlayingSetlist } from '@/stores/setlists/playback'
import { listSetlistMenuItems, openSetlist, promptNewSetlist } from './setlist-actions'
import { SetlistScreen } from './setlist-screen'

/** `/setlists?id=…` shows one setlist. */
export function SetlistsScreen() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>()
  const records = useRecords('setlist')
  const isPro = useIsPro()
  const selectedSetlist = records.get(id)
  if (isPro && selectedSetlist) return <SetlistScreen setlist={selectedSetlist} />

  const setlists = [...records.values()].sort((left, right) => left.name.localeCompare(right.name))
  const newButton = (
    <Button icon={Plus} label="New setlist" onPress={() => runAction(promptNewSetlist)} />
  )
  return (
    <Screen title="Setlists" hasBackButton actions={isPro && setlists.length > 0 && newButton}>
      <ProGate feature="setlists">
        {setlists.length === 0 ? (
          <EmptyState
            icon={ListMusic}
            title="Plan your first gig"
            description="Put your songs in order, and step through them with one footswitch.">
            {newButton}
          </EmptyState>
        ) : (
          <Card className="gap-0 p-1">
            {setlists.map((setlist) => (
              <SetlistRow key={setlist.id} setlist={setlist} />
            ))}
          </Card>
        )}
      </ProGate>
    </Screen>
  )
}

function SetlistRow({ setlist }: { setlist: Setlist }) {
  const isPlaying = usePlayingSetlist()?.setlist.id === setlist.id
  return (
    <ListRow
      icon={ListMusic}
      title={setlist.name}
      subtitle={`${formatCount(setlist.items.length, 'song')}${isPlaying ? ' · Playing' : ''}`}
      isSelected={isPlaying}
      onPress={() => openSetlist(setlist.id)}
      trailing={
        <MenuButton
          label={`Options for ${setlist.name}`}
          title={setlist.name}
          items={() => listSetlistMenuItems(setlist)}
        />
      }
    />
  )
}
