import { PracticeAction } from '@tonekiln/engine/protocol/practice'
import type { BackingTrack } from '@tonekiln/rig/model/practice'
import {
  changeCue,
  MIN_REGION_SECONDS,
  setLoopEnd,
  setLoopStart,
} from '@tonekiln/rig/practice/backing-track-edits'
import FastForward from 'lucide-react-native/icons/fast-forward'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Repeat from 'lucide-react-native/icons/repeat'
import Rewind from 'lucide-react-native/icons/rewind'
import SkipBack from 'lucide-react-native/icons/skip-back'
import { View } from 'react-native'
import { FootSwitch } from '@/components/practice/foot-switch'
import { runPracticeAction } from '@/components/practice/run-practice-action'
import { useSharedStatus, useStatusText } from '@/components/practice/use-status-value'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { WaveformEditor } from '@/components/waveform/waveform-editor'
import { formatDuration } from '@/lib/format-duration'
import { runAction } from '@/lib/run-action'
import { useKeyboardShortcuts } from '@/lib/use-keyboard-shortcuts'
import { useIsShort } from '@/lib/use-layout'
import { useBackingAudio } from '@/stores/practice/backing-audio'
import { getPlayheadSeconds, seekBackingTrack } from '@/stores/practice/backing-tracks'
import { usePracticeStatus } from '@/stores/practice/engine-status'
import { dragTrackFields, finishTrackDrag, runTrackEdit } from './track-edits'

interface TrackProps {
  track: BackingTrack
}

const SKIP_SECONDS = 5

export function TrackPlayer({ track }: TrackProps) {
  const errorMessage = useBackingAudio((state) => state.errorMessage)
  // A phone in landscape has no room for the controls under the waveform.
  const isShort = useIsShort()
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <Text variant="heading" numberOfLines={2} className="min-w-0 flex-1">
          {track.name}
        </Text>
        <ElapsedTime />
      </View>
      {isShort && <PlaybackControls track={track} />}
      {errorMessage === undefined ? (
        <TrackWaveform key={track.id} track={track} />
      ) : (
        <Banner tone="destructive" title="This track can't be played" description={errorMessage} />
      )}
      {!isShort && <PlaybackControls track={track} />}
    </Card>
  )
}

function PlaybackControls({ track }: TrackProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-8 gap-y-3">
      <TransportButtons track={track} />
      <View className="shrink grow basis-72 flex-row gap-2">
        <Button
          variant="secondary"
          label="Loop from here"
          className="shrink grow px-2"
          onPress={() => runTrackEdit((current) => setLoopStart(current, getPlayheadSeconds()))}
        />
        <Button
          variant="secondary"
          label="Loop to here"
          className="shrink grow px-2"
          onPress={() => runTrackEdit((current) => setLoopEnd(current, getPlayheadSeconds()))}
        />
      </View>
    </View>
  )
}

function ElapsedTime() {
  return (
    <Text
      variant="reading"
      role="timer"
      maxFontSizeMultiplier={1.3}
      className="text-[32px] leading-[40px]">
      {useStatusText((status) => formatDuration(getPlayheadSeconds(status)))}
    </Text>
  )
}

function TrackWaveform({ track }: TrackProps) {
  const markers = track.cues.map(({ id, timeSec, sceneIndex }) => ({
    id,
    seconds: timeSec,
    symbol: String(sceneIndex),
    label: `Cue for scene ${sceneIndex}`,
  }))
  return (
    <WaveformEditor
      peaks={useBackingAudio((state) => state.peaks)}
      durationSeconds={track.durationSec}
      playheadSeconds={useSharedStatus(getPlayheadSeconds)}
      region={track.isLooping ? { start: track.loopStart, end: track.loopEnd } : undefined}
      regionLabel="Loop"
      minRegionSeconds={MIN_REGION_SECONDS}
      // In an order that a drag does not change, since a browser ends the drag of a moved element.
      markers={markers.sort((first, second) => first.id.localeCompare(second.id))}
      onRegionChange={({ start, end }) => dragTrackFields({ loopStart: start, loopEnd: end })}
      onMarkerMove={(id, timeSec) =>
        dragTrackFields({ cues: changeCue(track, id, { timeSec }).cues })
      }
      onChangeEnd={finishTrackDrag}
      onSeek={seekTo}
    />
  )
}

function TransportButtons({ track: { isLooping, loopStart } }: TrackProps) {
  const isPlaying = usePracticeStatus(({ isBackingPlaying }) => isBackingPlaying)
  const togglePlayback = () => runPracticeAction(PracticeAction.ToggleBackingTrack)
  const skipBack = () => seekTo(getPlayheadSeconds() - SKIP_SECONDS)
  const skipForward = () => seekTo(getPlayheadSeconds() + SKIP_SECONDS)
  useKeyboardShortcuts({ p: togglePlayback, arrowleft: skipBack, arrowright: skipForward })
  return (
    <View className="shrink grow basis-72 flex-row items-center justify-between">
      <IconButton
        icon={SkipBack}
        label="Back to the start"
        onPress={() => seekTo(isLooping ? loopStart : 0)}
      />
      <IconButton icon={Rewind} label={`Back ${SKIP_SECONDS} seconds`} onPress={skipBack} />
      <FootSwitch
        label={isPlaying ? 'Pause' : 'Play'}
        icon={isPlaying ? Pause : Play}
        color="primary"
        onPress={togglePlayback}
      />
      <IconButton
        icon={FastForward}
        label={`Forward ${SKIP_SECONDS} seconds`}
        onPress={skipForward}
      />
      <IconButton
        icon={Repeat}
        label="Loop"
        isSelected={isLooping}
        onPress={() => runTrackEdit((current) => ({ ...current, isLooping: !isLooping }))}
      />
    </View>
  )
}

function seekTo(seconds: number): void {
  void runAction(() => seekBackingTrack(seconds))
}
