import fc from 'fast-check'
import { expect, test } from 'vitest'
import { BLOCK_DEFINITIONS, getBlockDefinition } from '../../src/catalog/catalog'
import {
  constrainValue,
  denormalizeValue,
  isValidValue,
  listVisibleParameters,
  normalizeValue,
} from '../../src/catalog/parameter-values'

const parameters = BLOCK_DEFINITIONS.flatMap((definition) => definition.parameters)
const anyParameter = fc.constantFrom(...parameters)
const anyPosition = fc.double({ min: 0, max: 1, noNaN: true })

test('every default value is valid', () => {
  const invalid = parameters.filter((parameter) => !isValidValue(parameter, parameter.defaultValue))
  expect(invalid).toEqual([])
})

test('constrainValue makes any number valid', () => {
  fc.assert(
    fc.property(anyParameter, fc.double(), (parameter, value) => {
      expect(isValidValue(parameter, constrainValue(parameter, value))).toBe(true)
    })
  )
})

test('normalizeValue inverts denormalizeValue', () => {
  fc.assert(
    fc.property(anyParameter, anyPosition, (parameter, position) => {
      const value = denormalizeValue(parameter, position)
      expect(denormalizeValue(parameter, normalizeValue(parameter, value))).toBeCloseTo(value, 6)
    })
  )
})

test.each([
  [{}, ['crossover']],
  [{ crossover: 1 }, ['crossover', 'frequency']],
])('a Split with the values %j shows %j', (values, expectedIds) => {
  const visibleParameters = listVisibleParameters(getBlockDefinition('split'), values)
  expect(visibleParameters.map(({ id }) => id)).toEqual(expectedIds)
})
