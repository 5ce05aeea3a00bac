import NativeSlider from '@react-native-community/slider'
import { clamp } from '@tonekiln/rig/numbers'
import { View } from 'react-native'
import { mergeClasses } from '@/lib/merge-classes'
import { useColors } from '@/theme/theme-scope'
import type { ColorName } from '@/theme/tokens'
import { getAdjustableProps, type RangeProps } from './adjustable'
import { Text } from './text'

interface SliderProps extends RangeProps {
  /** Called once after a drag or a key press, with the final value. */
  onChangeEnd?: (value: number) => void
  color?: ColorName
  /** False leaves out the row with the label and the value. */
  hasHeader?: boolean
}

const CONTINUOUS_KEY_STEP_COUNT = 100

export function Slider({
  label,
  value,
  min,
  max,
  step,
  formatValue = String,
  onChange,
  onChangeEnd,
  color = 'primary',
  hasHeader = true,
  disabled = false,
  className,
}: SliderProps) {
  const colors = useColors()
  // The native slider treats a value of 0 as unset, so it is given the offset from `min`.
  const convertOffset = (offset: number) => clamp(Number((min + offset).toFixed(4)), min, max)
  const keyStep = step ?? (max - min) / CONTINUOUS_KEY_STEP_COUNT
  const adjustableProps = getAdjustableProps({
    label,
    value,
    min,
    max,
    disabled,
    valueText: formatValue(value),
    getSteppedValue: (stepCount) =>
      clamp(value + Math.sign(stepCount) * Math.ceil(Math.abs(stepCount)) * keyStep, min, max),
    onCommit: (nextValue) => {
      onChange(nextValue)
      onChangeEnd?.(nextValue)
    },
  })

  return (
    <View aria-disabled={disabled} className={mergeClasses(disabled && 'opacity-40', className)}>
      {hasHeader && (
        <View className="flex-row items-center justify-between gap-3">
          <Text className="shrink font-medium">{label}</Text>
          <Text variant="reading">{formatValue(value)}</Text>
        </View>
      )}
      <View className="cursor-pointer rounded-lg" {...adjustableProps}>
        <View aria-hidden>
          <NativeSlider
            tapToSeek
            value={value - min}
            maximumValue={max - min}
            step={step}
            disabled={disabled}
            onValueChange={(offset) => onChange(convertOffset(offset))}
            onSlidingComplete={(offset) => onChangeEnd?.(convertOffset(offset))}
            minimumTrackTintColor={colors[color]}
            maximumTrackTintColor={colors.border}
            thumbTintColor={colors[color]}
            style={{ height: 44 }}
          />
        </View>
      </View>
    </View>
  )
}
