import { expect, test } from 'vitest'
import { createId } from '../../src/model/fields'
import { parsePreset } from '../../src/model/preset'
import { createChain } from '../support/chains'

const preset = createChain('volume', 'amp')

test('a preset survives a JSON round trip', () => {
  expect(parsePreset(JSON.parse(JSON.stringify(preset)))).toEqual(preset)
})

test.each([
  ['block type that this version does not know', { type: 'theremin' }],
  ['Volume Position is 900, but must be from 0 to 100', { params: { position: 900 } }],
  ['Volume has no setting "sparkle"', { params: { sparkle: 1 } }],
  ['paths.0.blocks.0.params.position', { params: { position: 'loud' } }],
  ['The lanes of path A do not join up', { lane: 2 }],
  ['Two blocks have the same id', { id: preset.paths[0].blocks[1].id }],
  ['CC 11 is mapped to a control that is not in the preset', { id: createId() }],
])('a damaged block is refused with "%s"', (expectedReason, changes) => {
  const damaged = structuredClone(preset)
  Object.assign(damaged.paths[0].blocks[0], changes)
  expect(() => parsePreset(damaged)).toThrow(expectedReason)
})

test('an active scene that does not exist is refused', () => {
  expect(() => parsePreset({ ...preset, activeScene: 3 })).toThrow('There is no scene 3')
})
