import { findHiddenScene } from '@tonekiln/rig/live/tiles'
import { router } from 'expo-router'
import Move from 'lucide-react-native/icons/move'
import { useState } from 'react'
import { View } from 'react-native'
import { MuteButton } from '@/components/audio/mute-button'
import { openSetlist } from '@/components/setlists/setlist-actions'
import { Banner } from '@/components/ui/banner'
import { SafeArea } from '@/components/ui/safe-area'
import { mergeClasses } from '@/lib/merge-classes'
import { useIsShort } from '@/lib/use-layout'
import { useWakeLock } from '@/lib/use-wake-lock'
import { useCanUnmute } from '@/stores/audio'
import { useEditorStore } from '@/stores/editor'
import { LIVE_LAYOUT } from '@/stores/live'
import { getPlayingSetlist } from '@/stores/setlists/playback'
import { useSetting } from '@/stores/settings'
import { LiveControls } from './live-controls'
import { LiveToolbar } from './live-toolbar'
import { SongStepper } from './song-stepper'
import { TileGrid } from './tile-grid'
import { useStageShortcuts } from './use-stage-shortcuts'

export function LiveScreen() {
  const isShort = useIsShort()
  const layout = useSetting(LIVE_LAYOUT)
  const canUnmute = useCanUnmute()
  const [isArranging, setIsArranging] = useState(false)
  useWakeLock()
  useStageShortcuts()
  const sceneName = useEditorStore(({ preset }) => findHiddenScene(preset, layout)?.name)
  const stepper = (
    <SongStepper isCompact={isShort} sceneName={sceneName} onOpenList={openSongList} />
  )

  return (
    <SafeArea>
      <View
        className={mergeClasses('flex-1 gap-2.5 px-4 py-2.5', !isShort && 'wide:gap-4 wide:p-5')}>
        <LiveToolbar onArrange={() => setIsArranging(true)}>{isShort && stepper}</LiveToolbar>
        {!isShort && stepper}
        {canUnmute && <MuteButton />}
        {isArranging && (
          <Banner
            icon={Move}
            title="Drag the tiles into place"
            action={{ label: 'Done', onPress: () => setIsArranging(false) }}
          />
        )}
        <View className={mergeClasses('flex-1 gap-2.5', isShort && 'flex-row')}>
          <TileGrid layout={layout} isArranging={isArranging} />
          <LiveControls className={isShort ? 'w-28' : 'h-16 flex-row wide:h-20'} />
        </View>
      </View>
    </SafeArea>
  )
}

function openSongList(): void {
  const playing = getPlayingSetlist()
  if (playing) openSetlist(playing.setlist.id)
  else router.navigate('/presets')
}
