import { createDefaultBank, createPreset } from '@tonekiln/rig/model/defaults'
import { expect, test } from 'vitest'
import { findRequestedPresetId, keepProgram, mergeAddresses } from '../runtime/programs'
import { MAX_KEPT_PROGRAMS } from '../runtime/state'

const [first, second, foreign] = [createPreset(), createPreset(), createPreset()]
const BANKS = [{ bank: createDefaultBank(), presets: [first, second] }]

test('a kept preset that the library lacks takes its old program number', () => {
  const addresses = mergeAddresses(BANKS, [{ bankIndex: 0, program: 1, preset: foreign }])
  expect(findRequestedPresetId(addresses, first.id, { program: 1 })).toBe(foreign.id)
})

test('a kept preset that the library has follows its order', () => {
  const addresses = mergeAddresses(BANKS, [{ bankIndex: 0, program: 0, preset: second }])
  expect(findRequestedPresetId(addresses, second.id, { program: 0 })).toBe(first.id)
})

test('a program number without a preset selects nothing', () => {
  expect(findRequestedPresetId(mergeAddresses(BANKS, []), first.id, { program: 2 })).toBeUndefined()
})

test.each([
  [1, second, first],
  [-1, first, second],
])('a step of %i wraps around', (direction, start, expected) => {
  expect(findRequestedPresetId(mergeAddresses(BANKS, []), start.id, { direction })).toBe(
    expected.id
  )
})

test('the least recently used copy goes first', () => {
  const presets = Array.from({ length: MAX_KEPT_PROGRAMS }, () => createPreset())
  const kept = [...presets, presets[0], foreign].reduce(
    (programs, preset, program) => keepProgram(programs, preset, { bankIndex: 0, program }),
    []
  )
  expect(kept.map(({ preset }) => preset)).toEqual([...presets.slice(2), presets[0], foreign])
})
