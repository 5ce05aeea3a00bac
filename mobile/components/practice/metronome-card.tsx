import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@tonekiln/rig/limits'
import {
  MAX_TRAINER_BARS,
  MAX_TRAINER_STEP_BPM,
  METRONOME,
  TEMPO_TRAINER,
} from '@tonekiln/rig/practice/practice-settings'
import { Card } from '@/components/ui/card'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Separator } from '@/components/ui/separator'
import { SettingRow } from '@/components/ui/setting-row'
import { Slider } from '@/components/ui/slider'
import { Stepper } from '@/components/ui/stepper'
import { Switch } from '@/components/ui/switch'
import { formatCount } from '@/lib/format-count'
import { useSettingFields } from '@/lib/use-setting-control'
import { LevelSlider } from './level-slider'

const SUBDIVISION_OPTIONS = [1, 2, 3, 4].map((value) => ({ value, label: String(value) }))

export function MetronomeCard() {
  const [{ subdivisionCount, levelDb }, saveFields] = useSettingFields(METRONOME)
  return (
    <Card
      title="Metronome"
      description="Press a beat's lamp to accent or silence it."
      className="grow">
      <SettingRow label="Clicks per beat">
        <SegmentedControl
          label="Clicks per beat"
          className="grow"
          options={SUBDIVISION_OPTIONS}
          value={subdivisionCount}
          onChange={(value) => saveFields({ subdivisionCount: value })}
        />
      </SettingRow>
      <LevelSlider
        label="Metronome level"
        value={levelDb}
        onChange={(value) => saveFields({ levelDb: value })}
      />
      <Separator />
      <TrainerRows />
    </Card>
  )
}

function TrainerRows() {
  const [trainer, saveFields] = useSettingFields(TEMPO_TRAINER)
  return (
    <>
      <SettingRow label="Speed trainer" description="Raises the tempo as you play.">
        <Switch
          label="Speed trainer"
          value={trainer.isEnabled}
          onChange={(isEnabled) => saveFields({ isEnabled })}
        />
      </SettingRow>
      {trainer.isEnabled && (
        <>
          <SettingRow label="Raise by">
            <Stepper
              label="Tempo step"
              value={trainer.stepBpm}
              min={1}
              max={MAX_TRAINER_STEP_BPM}
              formatValue={formatBpm}
              onChange={(stepBpm) => saveFields({ stepBpm })}
            />
          </SettingRow>
          <SettingRow label="Every">
            <Stepper
              label="Bars per step"
              value={trainer.barInterval}
              min={1}
              max={MAX_TRAINER_BARS}
              formatValue={(count) => formatCount(count, 'bar')}
              onChange={(barInterval) => saveFields({ barInterval })}
            />
          </SettingRow>
          <Slider
            label="Target tempo"
            value={trainer.targetBpm}
            min={MIN_TEMPO_BPM}
            max={MAX_TEMPO_BPM}
            step={1}
            formatValue={formatBpm}
            onChange={(targetBpm) => saveFields({ targetBpm })}
          />
        </>
      )}
    </>
  )
}

function formatBpm(bpm: number): string {
  return `${bpm} BPM`
}
