import type { ParameterDefinition } from '@tonekiln/rig/catalog/definition'
import { denormalizeValue, normalizeValue } from '@tonekiln/rig/catalog/parameter-values'
import type { PluginParameter } from '@tonekiln/rig/model/hosted-plugin'
import { definePluginParameter } from '@tonekiln/rig/plugins/block-definition'
import Pin from 'lucide-react-native/icons/pin'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/icon-button'
import { SettingRow } from '@/components/ui/setting-row'
import { Slider } from '@/components/ui/slider'
import { Switch } from '@/components/ui/switch'
import { formatValue } from '@/lib/format-value'
import { runAction } from '@/lib/run-action'

interface InputProps {
  value: number
  onChange: (value: number) => void
  onChangeEnd?: () => void
}

interface PluginParameterRowProps extends InputProps {
  parameter: PluginParameter
  isPinned: boolean
  onTogglePin: () => Promise<void>
}

export function PluginParameterRow(props: PluginParameterRowProps) {
  const { parameter, isPinned, onTogglePin, ...inputProps } = props
  return (
    <View className="min-h-14 flex-row items-center gap-3">
      <View className="flex-1">
        <ParameterInput
          definition={definePluginParameter(parameter.id, parameter)}
          {...inputProps}
        />
      </View>
      <IconButton
        icon={Pin}
        label={`Pin ${parameter.name}`}
        isSelected={isPinned}
        isFilled={isPinned}
        onPress={() => runAction(onTogglePin)}
      />
    </View>
  )
}

function ParameterInput(props: InputProps & { definition: ParameterDefinition }) {
  const { definition, value, onChange, onChangeEnd } = props
  if (definition.kind !== 'range') {
    const commitSwitch = (isOn: boolean) => {
      onChange(Number(isOn))
      onChangeEnd?.()
    }
    return (
      <SettingRow label={definition.label}>
        <Switch label={definition.label} value={value > 0} onChange={commitSwitch} />
      </SettingRow>
    )
  }
  // The slider holds a position, so that it can follow a logarithmic taper.
  return (
    <Slider
      label={definition.label}
      value={normalizeValue(definition, value)}
      min={0}
      max={1}
      step={definition.step && definition.step / (definition.max - definition.min)}
      formatValue={(position) => formatValue('none', denormalizeValue(definition, position))}
      onChange={(position) => onChange(denormalizeValue(definition, position))}
      onChangeEnd={() => onChangeEnd?.()}
    />
  )
}
