import { expect, test } from 'vitest'
import { findParameter } from '../../src/catalog/catalog'
import { isValidValue } from '../../src/catalog/parameter-values'
import releasedBlocks from '../fixtures/released-parameters.json'

// Stored presets hold these ids, values and option indices. Add to the fixture; never remove.
const releasedParameters = Object.entries(releasedBlocks).flatMap(([type, parameters]) =>
  Object.entries(parameters).map(([id, fields]) => ({ type, id, ...fields }))
)

test('every released range is still accepted', () => {
  for (const { type, id, min, max } of releasedParameters.filter(({ options }) => !options)) {
    const acceptedValues = [min, max].filter((value) =>
      isValidValue(findParameter(type, id), value)
    )
    expect(acceptedValues, `${type}.${id}`).toEqual([min, max])
  }
})

test('every released option keeps its index', () => {
  for (const { type, id, options } of releasedParameters.filter(({ options }) => options)) {
    const optionIds = findParameter(type, id).options.map((option) => option.id)
    expect(optionIds.slice(0, options.length), `${type}.${id}`).toEqual(options)
  }
})
