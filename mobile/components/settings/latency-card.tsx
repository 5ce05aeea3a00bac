import { formatSampleRate } from '@/components/library/file-text'
import { Card } from '@/components/ui/card'
import { Select } from '@/components/ui/select'
import { Separator } from '@/components/ui/separator'
import { SettingRow } from '@/components/ui/setting-row'
import { useSettingControl } from '@/lib/use-setting-control'
import { useAudioStore } from '@/stores/audio'
import { BUFFER_FRAMES, BUFFER_SIZES, SAMPLE_RATE, SAMPLE_RATES } from '@/stores/audio-settings'
import { RoundTripRow } from './round-trip-row'

const BUFFER_OPTIONS = BUFFER_SIZES.map((value) => ({ value, label: `${value} samples` }))
const RATE_OPTIONS = [
  { value: null, label: 'Follow device' },
  ...SAMPLE_RATES.map((value) => ({ value, label: formatSampleRate(value) })),
]

export function LatencyCard() {
  const format = useAudioStore((state) => state.format)
  const bufferFrames = useSettingControl(BUFFER_FRAMES)
  const sampleRate = useSettingControl(SAMPLE_RATE)
  return (
    <Card
      title="Latency"
      description="A smaller buffer feels tighter. A larger one stops crackles.">
      <SettingRow
        label="Buffer"
        description={format ? `Running at ${format.bufferFrames}` : 'Not running'}>
        <Select label="Buffer" options={BUFFER_OPTIONS} {...bufferFrames} />
      </SettingRow>
      <SettingRow
        label="Sample rate"
        description={format ? `Running at ${formatSampleRate(format.sampleRate)}` : 'Not running'}>
        <Select label="Sample rate" options={RATE_OPTIONS} {...sampleRate} />
      </SettingRow>
      <Separator />
      <RoundTripRow />
    </Card>
  )
}
