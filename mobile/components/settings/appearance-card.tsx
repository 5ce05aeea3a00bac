import { Card } from '@/components/ui/card'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { SettingRow } from '@/components/ui/setting-row'
import { useSettingControl } from '@/lib/use-setting-control'
import { APPEARANCE } from '@/theme/appearance'

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const

export function AppearanceCard() {
  const appearance = useSettingControl(APPEARANCE)
  return (
    <Card title="Appearance">
      <SettingRow label="Theme" description="Live and the Tuner are always dark.">
        <SegmentedControl label="Theme" options={THEME_OPTIONS} {...appearance} />
      </SettingRow>
    </Card>
  )
}
