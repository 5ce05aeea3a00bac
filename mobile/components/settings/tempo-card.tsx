import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@tonekiln/rig/limits'
import { GLOBAL_BPM, TEMPO_MODE } from '@tonekiln/rig/model/settings'
import { Card } from '@/components/ui/card'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { SettingRow } from '@/components/ui/setting-row'
import { Slider } from '@/components/ui/slider'
import { useSettingControl } from '@/lib/use-setting-control'

const MODE_OPTIONS = [
  { value: 'per_preset', label: 'Per preset' },
  { value: 'global', label: 'Global' },
] as const

export function TempoCard() {
  const mode = useSettingControl(TEMPO_MODE)
  const globalBpm = useSettingControl(GLOBAL_BPM)
  const isGlobal = mode.value === 'global'
  return (
    <Card title="Tempo">
      <SettingRow
        label="Tempo mode"
        description={isGlobal ? 'One tempo for every preset.' : 'Each preset has its own tempo.'}>
        <SegmentedControl label="Tempo mode" options={MODE_OPTIONS} {...mode} />
      </SettingRow>
      {isGlobal && (
        <Slider
          label="Global tempo"
          min={MIN_TEMPO_BPM}
          max={MAX_TEMPO_BPM}
          step={1}
          formatValue={(bpm) => `${Math.round(bpm)} BPM`}
          {...globalBpm}
        />
      )}
    </Card>
  )
}
