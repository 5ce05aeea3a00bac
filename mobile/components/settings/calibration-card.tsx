import {
  INPUT_CALIBRATION,
  MAX_LEVEL_DBU,
  MIN_LEVEL_DBU,
} from '@tonekiln/rig/model/install-settings'
import { Card } from '@/components/ui/card'
import { SettingRow } from '@/components/ui/setting-row'
import { Stepper } from '@/components/ui/stepper'
import { Switch } from '@/components/ui/switch'
import { formatValue } from '@/lib/format-value'
import { useSettingFields } from '@/lib/use-setting-control'

export function CalibrationCard() {
  const [{ isEnabled, levelDbu }, saveFields] = useSettingFields(INPUT_CALIBRATION)
  return (
    <Card
      title="Input calibration"
      description="Drives a capture as hard as the real amp was driven, if the capture states its level."
      action={
        <Switch
          label="Input calibration"
          value={isEnabled}
          onChange={(value) => saveFields({ isEnabled: value })}
        />
      }>
      {isEnabled && (
        <SettingRow
          label="Maximum input level"
          description="From your interface's manual, less any gain you have dialled in.">
          <Stepper
            label="Maximum input level"
            min={MIN_LEVEL_DBU}
            max={MAX_LEVEL_DBU}
            step={0.5}
            value={levelDbu}
            formatValue={(value) => `${formatValue('decibels', value)}u`}
            onChange={(value) => saveFields({ levelDbu: value })}
          />
        </SettingRow>
      )}
    </Card>
  )
}
