import { GLOBAL_EQ } from '@tonekiln/rig/model/settings'
import { EqEditor } from '@/components/eq/eq-editor'
import { Button } from '@/components/ui/button'
import { Switch } from '@/components/ui/switch'
import { useSettingFields } from '@/lib/use-setting-control'
import { showToast } from '@/stores/toasts'
import { ProSettingCard } from './pro-setting-card'

export function GlobalEqCard() {
  const [{ isEnabled, params }, saveFields] = useSettingFields(GLOBAL_EQ, 'globalEq')

  function resetBands() {
    saveFields({ params: {} })
    showToast('The Global EQ is flat.', {
      action: { label: 'Undo', onPress: () => saveFields({ params }) },
    })
  }

  return (
    <ProSettingCard
      feature="globalEq"
      action={
        <Switch
          label="Global EQ"
          value={isEnabled}
          onChange={(value) => saveFields({ isEnabled: value })}
        />
      }>
      {isEnabled && (
        <>
          <EqEditor
            params={params}
            spectrumTarget="output"
            onChange={(changedParams) => saveFields({ params: { ...params, ...changedParams } })}
          />
          <Button
            variant="secondary"
            label="Reset to flat"
            className="self-start"
            disabled={Object.keys(params).length === 0}
            onPress={resetBands}
          />
        </>
      )}
    </ProSettingCard>
  )
}
