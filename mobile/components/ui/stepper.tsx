import { clamp } from '@tonekiln/rig/numbers'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { View } from 'react-native'
import { mergeClasses } from '@/lib/merge-classes'
import type { RangeProps } from './adjustable'
import { IconButton } from './icon-button'
import { Text } from './text'

export function Stepper(props: RangeProps) {
  const { label, value, min, max, step = 1, formatValue = String, onChange, disabled } = props
  const changeBy = (offset: number) => onChange(clamp(value + offset, min, max))
  return (
    <View
      role="group"
      aria-label={label}
      className={mergeClasses('flex-row items-center rounded-lg bg-muted', props.className)}>
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={disabled || value <= min}
        onPress={() => changeBy(-step)}
      />
      <Text variant="reading" aria-live="polite" className="min-w-16 grow px-1 text-center">
        {formatValue(value)}
      </Text>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        disabled={disabled || value >= max}
        onPress={() => changeBy(step)}
      />
    </View>
  )
}
