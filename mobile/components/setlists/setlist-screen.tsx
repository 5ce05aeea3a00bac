import type { Setlist } from '@tonekiln/rig/model/setlist'
import { router } from 'expo-router'
import Gauge from 'lucide-react-native/icons/gauge'
import Music from 'lucide-react-native/icons/music'
import Play from 'lucide-react-native/icons/play'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { ReorderableList } from '@/components/ui/reorderable-list'
import { Screen } from '@/components/ui/screen'
import { formatCount } from '@/lib/format-count'
import { runAction } from '@/lib/run-action'
import {
  getSongTitle,
  startSetlist,
  stopSetlist,
  usePlayingSetlist,
} from '@/stores/setlists/playback'
import { moveSong } from '@/stores/setlists/setlists'
import { GigCheckButton } from './gig-check-button'
import { PresetPicker } from './preset-picker'
import { SongRow } from './song-row'

export function SetlistScreen({ setlist }: { setlist: Setlist }) {
  const playing = usePlayingSetlist()
  const playingIndex = playing?.setlist.id === setlist.id ? playing.index : undefined
  const [picker, setPicker] = useState<{ itemId?: string }>()
  const isEmpty = setlist.items.length === 0

  return (
    <Screen
      title={setlist.name}
      subtitle={formatCount(setlist.items.length, 'song')}
      hasBackButton
      footer={!isEmpty && <PlayButtons setlist={setlist} isPlaying={playingIndex !== undefined} />}>
      {isEmpty ? (
        <EmptyState
          icon={Music}
          title="No songs yet"
          description="Each song is a preset, with a title and a backing track if you like.">
          <Button icon={Plus} label="Add songs" onPress={() => setPicker({})} />
        </EmptyState>
      ) : (
        <>
          <View className="flex-row flex-wrap gap-2">
            <Button
              icon={Plus}
              label="Add songs"
              className="w-full grow wide:w-auto"
              variant="secondary"
              onPress={() => setPicker({})}
            />
            <GigCheckButton setlist={setlist} />
            <Button
              icon={Gauge}
              label="Level presets"
              className="grow px-2"
              variant="secondary"
              onPress={() =>
                router.navigate({ pathname: '/levelling', params: { setlistId: setlist.id } })
              }
            />
          </View>
          <Card className="p-1">
            <ReorderableList
              items={setlist.items}
              getKey={({ id }) => id}
              getLabel={getSongTitle}
              onReorder={(fromIndex, toIndex) =>
                runAction(() => moveSong(setlist.id, fromIndex, toIndex))
              }
              renderItem={(item, index) => (
                <SongRow
                  setlist={setlist}
                  index={index}
                  isPlaying={index === playingIndex}
                  onChangePreset={() => setPicker({ itemId: item.id })}
                />
              )}
            />
          </Card>
        </>
      )}
      {picker && (
        <PresetPicker
          setlist={setlist}
          itemId={picker.itemId}
          onClose={() => setPicker(undefined)}
        />
      )}
    </Screen>
  )
}

function PlayButtons({ setlist, isPlaying }: { setlist: Setlist; isPlaying: boolean }) {
  async function goLive() {
    if (!isPlaying) await startSetlist(setlist)
    router.dismissTo('/live')
  }

  return (
    <View className="flex-row gap-2">
      {isPlaying && (
        <Button
          label="End setlist"
          variant="secondary"
          size="lg"
          onPress={() => runAction(stopSetlist)}
        />
      )}
      <Button
        icon={Play}
        label={isPlaying ? 'Go to Live' : 'Start setlist'}
        size="lg"
        className="flex-1"
        onPress={() => runAction(goLive)}
      />
    </View>
  )
}
