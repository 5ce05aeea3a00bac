import { BLOCK_DEFINITIONS } from '@tonekiln/rig/catalog/catalog'
import { defineGain } from '@tonekiln/rig/catalog/definition'
import { denormalizeValue, normalizeValue } from '@tonekiln/rig/catalog/parameter-values'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { formatValue, parseValue } from '@/lib/format-value'
import { parseParameterValue, stepParameterValue } from '@/lib/parameter-input'

const RANGE_PARAMETERS = BLOCK_DEFINITIONS.flatMap(({ parameters }) => parameters).filter(
  ({ kind }) => kind === 'range'
)

test.each([
  ['decibels', 3, '+3.0 dB'],
  ['decibels', -0.01, '0.0 dB'],
  ['decibels', -12.34, '−12.3 dB'],
  ['hertz', 0.25, '0.25 Hz'],
  ['hertz', 999.7, '1.00 kHz'],
  ['milliseconds', 1500, '1.50 s'],
  ['semitones', -7, '−7 st'],
  ['pan', -30, 'L 30'],
  ['pan', 0.2, 'Center'],
])('formats %s %d as %s', (unit, value, expected) => {
  expect(formatValue(unit, value)).toBe(expected)
})

test.each([
  ['hertz', '1.2k', 1200],
  ['hertz', '1,200 Hz', 1200],
  ['decibels', ' −3,5 dB', -3.5],
  ['milliseconds', '.5s', 500],
  ['pan', '30l', -30],
])('parses %s "%s" as %d', (unit, text, expected) => {
  expect(parseValue(unit, text)).toBe(expected)
})

test.each(['', 'loud', '3 Hz', '1.2.3', '1constructor', '120', '-61'])(
  'refuses the typed level "%s" and states the range',
  (text) => {
    expect(() => parseParameterValue(defineGain('level', 'Level', -60, 12), text)).toThrow(
      'Enter a value from −60.0 dB to +12.0 dB.'
    )
  }
)

test('typing a displayed value leaves the knob within 1% of its position', () => {
  const positions = fc.double({ min: 0, max: 1, noNaN: true })
  fc.assert(
    fc.property(fc.constantFrom(...RANGE_PARAMETERS), positions, (parameter, position) => {
      const value = denormalizeValue(parameter, position)
      const parsed = parseParameterValue(parameter, formatValue(parameter.unit, value))
      const distance = normalizeValue(parameter, parsed) - normalizeValue(parameter, value)
      expect(Math.abs(distance)).toBeLessThanOrEqual(0.0101)
    }),
    { numRuns: 2000 }
  )
})

test('a fine key step moves every parameter', () => {
  const unmoved = RANGE_PARAMETERS.filter(
    (parameter) => stepParameterValue(parameter, parameter.min, 0.1) <= parameter.min
  )
  expect(unmoved).toEqual([])
})
