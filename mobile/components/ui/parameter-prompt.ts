import type { RangeParameter } from '@tonekiln/rig/catalog/definition'
import { getParameterName } from '@tonekiln/rig/catalog/parameter-values'
import { Platform } from 'react-native'
import { formatValue } from '@/lib/format-value'
import { describeParameterRange, parseParameterValue } from '@/lib/parameter-input'
import { promptForValue } from '@/stores/dialogs'

export function promptForParameterValue(parameter: RangeParameter, value: number) {
  return promptForValue({
    title: getParameterName(parameter),
    label: 'Value',
    hint: describeParameterRange(parameter),
    initialValue: formatValue(parameter.unit, value),
    confirmLabel: 'Set',
    // The numeric keypad of iOS has no minus sign.
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
    parse: (text) => parseParameterValue(parameter, text),
  })
}
