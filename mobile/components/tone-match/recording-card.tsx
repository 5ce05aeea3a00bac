import { MIN_CLIP_SECONDS } from '@tonekiln/engine/analysis/clips'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import { useEffect } from 'react'
import { View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import { pickFile } from '@/components/tone/pick-file'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { Text } from '@/components/ui/text'
import { WaveformEditor } from '@/components/waveform/waveform-editor'
import { formatDuration } from '@/lib/format-duration'
import { runAction } from '@/lib/run-action'
import { usePreviewStore } from '@/stores/tone/preview'
import {
  openRecording,
  playRegion,
  restartPlayingRegion,
  setRegion,
  useRecordingStore,
  type Recording,
} from '@/stores/tone/recording'
import { PreviewButton } from './preview-button'

export function RecordingCard() {
  const { recording } = useRecordingStore()
  if (!recording) {
    return (
      <Card>
        <EmptyState
          icon={AudioLines}
          title="Start with the tone you want"
          description="Choose a recording in which the guitar or bass plays on its own for a few seconds. It never leaves this device.">
          <Button label="Choose a recording" onPress={() => pickFile(openRecording)} />
        </EmptyState>
      </Card>
    )
  }
  const { id, name, region } = recording
  return (
    <Card
      title="Recording"
      description={name}
      action={
        <Button variant="secondary" label="Replace" onPress={() => pickFile(openRecording)} />
      }>
      <RecordingWaveform key={id} recording={recording} />
      <View className="flex-row">
        <PreviewButton name="region" label="Selection" onPlay={() => playRegion()} />
      </View>
      <Text variant="muted">
        Matching {formatDuration(region.start, 1)} to {formatDuration(region.end, 1)}. Tap the
        waveform to listen from there, and drag the handles to a part without drums, vocals or long
        echoes.
      </Text>
    </Card>
  )
}

function RecordingWaveform({ recording }: { recording: Recording }) {
  const { peaks, durationSeconds, region } = recording
  const isPlaying = usePreviewStore(({ playingName }) => playingName === 'region')
  const playheadSeconds = useSharedValue(0)
  useEffect(
    () => usePreviewStore.subscribe(({ positionSeconds }) => playheadSeconds.set(positionSeconds)),
    [playheadSeconds]
  )
  return (
    <WaveformEditor
      peaks={peaks}
      durationSeconds={durationSeconds}
      region={region}
      minRegionSeconds={Math.min(MIN_CLIP_SECONDS, durationSeconds)}
      playheadSeconds={isPlaying ? playheadSeconds : undefined}
      onRegionChange={setRegion}
      onChangeEnd={() => runAction(restartPlayingRegion)}
      onSeek={(seconds) => runAction(() => playRegion(seconds))}
    />
  )
}
