import { WET_DUCK } from '@tonekiln/rig/model/settings'
import { Slider } from '@/components/ui/slider'
import { Switch } from '@/components/ui/switch'
import { formatValue } from '@/lib/format-value'
import { useSettingFields } from '@/lib/use-setting-control'
import { ProSettingCard } from './pro-setting-card'

export function WetDuckCard() {
  const [{ isEnabled, depthDb, releaseMs }, saveFields] = useSettingFields(WET_DUCK, 'wetDuck')
  return (
    <ProSettingCard
      feature="wetDuck"
      action={
        <Switch
          label="Wet Duck"
          value={isEnabled}
          onChange={(value) => saveFields({ isEnabled: value })}
        />
      }>
      {isEnabled && (
        <>
          <Slider
            label="Depth"
            min={0}
            max={40}
            step={1}
            value={depthDb}
            formatValue={(value) => `${value} dB`}
            onChange={(value) => saveFields({ depthDb: value })}
          />
          <Slider
            label="Release"
            min={50}
            max={2000}
            step={10}
            value={releaseMs}
            formatValue={(value) => formatValue('milliseconds', value)}
            onChange={(value) => saveFields({ releaseMs: value })}
          />
        </>
      )}
    </ProSettingCard>
  )
}
