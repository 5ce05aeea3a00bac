import { PracticeAction } from '@tonekiln/engine/protocol/practice'
import {
  DRUMS,
  FILL_INTERVALS,
  MAX_SWING_PERCENT,
  STRAIGHT_SWING_PERCENT,
} from '@tonekiln/rig/practice/practice-settings'
import Zap from 'lucide-react-native/icons/zap'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Select } from '@/components/ui/select'
import { SettingRow } from '@/components/ui/setting-row'
import { Slider } from '@/components/ui/slider'
import { useSettingFields } from '@/lib/use-setting-control'
import { usePracticeStatus } from '@/stores/practice/engine-status'
import { useDrumPattern } from '@/stores/practice/rhythm'
import { DrumGrid } from './drum-grid'
import { LevelSlider } from './level-slider'
import { PatternPicker } from './pattern-picker'
import { runPracticeAction } from './run-practice-action'

const FILL_OPTIONS = FILL_INTERVALS.map((value) => ({
  value,
  label: value === 0 ? 'Never' : `Every ${value} bars`,
}))

export function DrumsCard() {
  const [drums, saveFields] = useSettingFields(DRUMS)
  const pattern = useDrumPattern()
  return (
    <Card title="Drums" action={<FillButton />} className="grow">
      <DrumGrid pattern={pattern} />
      <PatternPicker pattern={pattern} />
      <LevelSlider
        label="Drums level"
        value={drums.levelDb}
        onChange={(levelDb) => saveFields({ levelDb })}
      />
      {pattern.swungNote !== 'none' && (
        <Slider
          label="Swing"
          value={drums.swingPercent}
          min={STRAIGHT_SWING_PERCENT}
          max={MAX_SWING_PERCENT}
          step={1}
          formatValue={(percent) =>
            percent === STRAIGHT_SWING_PERCENT ? 'Straight' : `${percent}%`
          }
          onChange={(swingPercent) => saveFields({ swingPercent })}
        />
      )}
      <SettingRow label="Automatic fill">
        <Select
          label="Automatic fill"
          options={FILL_OPTIONS}
          value={drums.fillInterval}
          onChange={(fillInterval) => saveFields({ fillInterval })}
        />
      </SettingRow>
    </Card>
  )
}

function FillButton() {
  const areDrumsOn = usePracticeStatus((status) => status.areDrumsOn)
  const isFillPlaying = usePracticeStatus((status) => status.isFillPlaying)
  return (
    <Button
      icon={Zap}
      label="Fill"
      variant={isFillPlaying ? 'primary' : 'secondary'}
      disabled={!areDrumsOn}
      onPress={() => runPracticeAction(PracticeAction.PlayFill)}
    />
  )
}
