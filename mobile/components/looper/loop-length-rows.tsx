import { LOOPER } from '@tonekiln/rig/practice/practice-settings'
import { SettingRow } from '@/components/ui/setting-row'
import { Stepper } from '@/components/ui/stepper'
import { Switch } from '@/components/ui/switch'
import { formatCount } from '@/lib/format-count'
import { useSettingFields } from '@/lib/use-setting-control'

export function LoopLengthRows() {
  const [{ isSnappedToBars, countInBars }, saveFields] = useSettingFields(LOOPER)
  return (
    <>
      <SettingRow
        label="Snap to bars"
        description={
          isSnappedToBars
            ? 'A loop starts and ends on a bar line.'
            : 'Off: a loop is as long as you play it.'
        }>
        <Switch
          label="Snap to bars"
          value={isSnappedToBars}
          onChange={(value) => saveFields({ isSnappedToBars: value })}
        />
      </SettingRow>
      {isSnappedToBars && (
        <SettingRow label="Count-in">
          <Stepper
            label="Count-in"
            value={countInBars}
            min={0}
            max={2}
            formatValue={(count) => (count === 0 ? 'None' : formatCount(count, 'bar'))}
            onChange={(value) => saveFields({ countInBars: value })}
          />
        </SettingRow>
      )}
    </>
  )
}
