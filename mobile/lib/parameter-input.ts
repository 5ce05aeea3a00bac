import type { RangeParameter } from '@tonekiln/rig/catalog/definition'
import {
  constrainValue,
  denormalizeValue,
  normalizeValue,
} from '@tonekiln/rig/catalog/parameter-values'
import { clamp } from '@tonekiln/rig/numbers'
import { UserError } from '@tonekiln/rig/user-error'
import { formatValue, parseValue } from './format-value'

const POSITION_PER_STEP = 0.01

/** Moves `value` along the taper. A stepped parameter moves by at least one of its own steps. */
export function stepParameterValue(parameter: RangeParameter, value: number, stepCount: number) {
  const position = normalizeValue(parameter, value) + stepCount * POSITION_PER_STEP
  const steppedValue = denormalizeValue(parameter, clamp(position, 0, 1))
  if (steppedValue !== value || !parameter.step) return steppedValue
  return constrainValue(parameter, value + Math.sign(stepCount) * parameter.step)
}

export function describeParameterRange({ unit, min, max }: RangeParameter): string {
  return `${formatValue(unit, min)} to ${formatValue(unit, max)}`
}

/** Refuses an out-of-range value instead of clamping it: a typo must not set a gain to maximum. */
export function parseParameterValue(parameter: RangeParameter, text: string): number {
  const value = parseValue(parameter.unit, text)
  if (value === undefined || value < parameter.min || value > parameter.max) {
    throw new UserError(`Enter a value from ${describeParameterRange(parameter)}.`)
  }
  return constrainValue(parameter, value)
}
