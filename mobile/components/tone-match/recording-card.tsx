import { MIN_CLIP_SECONDS } from '@tonekiln/engine/analysis/clips'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import { pickFile } from '@/components/tone/pick-file'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { Text } from '@/components/ui/text'
import { WaveformEditor } from '@/components/waveform/waveform-editor'
import { formatDuration } from '@/lib/format-duration'
import { openRecording, setRegion, useRecordingStore } from '@/stores/tone/recording'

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
  const { id, name, peaks, durationSeconds, region } = recording
  return (
    <Card
      title="Recording"
      description={name}
      action={
        <Button variant="secondary" label="Replace" onPress={() => pickFile(openRecording)} />
      }>
      <WaveformEditor
        key={id}
        peaks={peaks}
        durationSeconds={durationSeconds}
        region={region}
        minRegionSeconds={Math.min(MIN_CLIP_SECONDS, durationSeconds)}
        onRegionChange={setRegion}
      />
      <Text variant="muted">
        Matching {formatDuration(region.start, 1)} to {formatDuration(region.end, 1)}. Drag the
        handles to a part without drums, vocals or long echoes.
      </Text>
    </Card>
  )
}
