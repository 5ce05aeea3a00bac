import type { RangeParameter } from '@tonekiln/rig/catalog/definition'
import {
  denormalizeValue,
  getParameterName,
  normalizeValue,
} from '@tonekiln/rig/catalog/parameter-values'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { formatValue } from '@/lib/format-value'
import { stepParameterValue } from '@/lib/parameter-input'
import type { ColorName } from '@/theme/tokens'
import { getAdjustableProps } from './adjustable'
import { KnobDial } from './knob-dial'
import { promptForParameterValue } from './parameter-prompt'
import { useKnobGesture } from './use-knob-gesture'

interface KnobProps {
  parameter: RangeParameter
  value: number
  onChange: (value: number) => void
  /** Called once after a drag, a key press, a typed value or a reset, with the final value. */
  onChangeEnd?: (value: number) => void
  color?: ColorName
  size: number
}

/** Drag vertically to turn, double-tap to reset, and press Enter to type. */
export function Knob({
  parameter,
  value,
  onChange,
  onChangeEnd,
  color = 'primary',
  size,
}: KnobProps) {
  const { min, max, unit, defaultValue } = parameter
  const name = getParameterName(parameter)
  const position = normalizeValue(parameter, value)
  const valueText = formatValue(unit, value)

  const commitValue = (nextValue: number) => {
    onChange(nextValue)
    onChangeEnd?.(nextValue)
  }
  const resetValue = () => commitValue(defaultValue)
  const typeValue = async () => {
    const typedValue = await promptForParameterValue(parameter, value)
    if (typedValue !== undefined) commitValue(typedValue)
  }

  const { gesture, dialPosition } = useKnobGesture({
    position,
    onMove: (nextPosition) => onChange(denormalizeValue(parameter, nextPosition)),
    onRelease: (lastPosition) => onChangeEnd?.(denormalizeValue(parameter, lastPosition)),
    onDoubleTap: resetValue,
  })
  const adjustableProps = getAdjustableProps({
    label: name,
    value,
    min,
    max,
    valueText,
    getSteppedValue: (stepCount) => stepParameterValue(parameter, value, stepCount),
    onCommit: commitValue,
    extraBindings: { enter: typeValue, delete: resetValue, backspace: resetValue },
  })

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="cursor-ns-resize rounded-full" {...adjustableProps}>
        <KnobDial
          position={dialPosition}
          originPosition={min < 0 && max > 0 ? normalizeValue(parameter, 0) : 0}
          color={color}
          size={size}
        />
      </View>
    </GestureDetector>
  )
}
