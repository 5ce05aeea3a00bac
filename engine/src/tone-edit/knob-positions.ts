import type { RangeParameter, Unit } from '@tonekiln/rig/catalog/definition'
import { denormalizeValue, isValidValue } from '@tonekiln/rig/catalog/parameter-values'
import { UserError } from '@tonekiln/rig/user-error'
import type { Quantity } from './vocabulary/terms'

export type KnobPosition = Pick<Quantity, 'value' | 'unit' | 'isSigned'>

/** The scale that is printed around an amp's knobs. */
const MAX_DIAL_POSITION = 10

/** The factor from a quantity's unit to each parameter unit that it can set. */
const UNIT_FACTORS: Record<Exclude<Quantity['unit'], 'none'>, Partial<Record<Unit, number>>> = {
  decibels: { decibels: 1 },
  hertz: { hertz: 1 },
  seconds: { seconds: 1, milliseconds: 1000 },
  percent: { percent: 1 },
}
/** A bare number is a value in these units, and never a position on the dial. */
const LITERAL_UNITS: Unit[] = ['seconds', 'milliseconds', 'ratio']
const UNIT_SUFFIXES: Partial<Record<Unit, string>> = {
  percent: '%',
  decibels: ' dB',
  hertz: ' Hz',
  milliseconds: ' ms',
  seconds: ' s',
}

/**
 * The value of `parameter` at `position`, or undefined if their units do not fit.
 * Throws a `UserError` if the value is out of range.
 */
export function resolveKnobValue(
  parameter: RangeParameter,
  position: KnobPosition
): number | undefined {
  const value = convertPosition(parameter, position)
  if (value === undefined || isValidValue(parameter, value)) return value
  const { label, min, max, unit } = parameter
  throw new UserError(`${label} goes from ${min} to ${max}${UNIT_SUFFIXES[unit] ?? ''}.`)
}

function convertPosition(parameter: RangeParameter, { value, unit, isSigned }: KnobPosition) {
  if (unit === 'none') {
    const isOnDial = !isSigned && value <= MAX_DIAL_POSITION
    return isOnDial && !LITERAL_UNITS.includes(parameter.unit)
      ? getValueAtFraction(parameter, value / MAX_DIAL_POSITION)
      : value
  }
  const factor = UNIT_FACTORS[unit][parameter.unit]
  if (factor !== undefined) return value * factor
  return unit === 'percent' && value >= 0 && value <= 100
    ? getValueAtFraction(parameter, value / 100)
    : undefined
}

function getValueAtFraction(parameter: RangeParameter, fraction: number): number {
  return Math.round(denormalizeValue(parameter, fraction) * 100) / 100
}
