import fc from 'fast-check'
import { expect, test } from 'vitest'
import { findReferenceIndex, proposeTrims } from '../../src/tone/levelling'

const createScene = (loudnessLufs, peakDb = -30) => ({ name: 'Scene', loudnessLufs, peakDb })
const createLevels = (...scenes) => ({
  trimDb: 0,
  scenes,
  referenceIndex: findReferenceIndex(scenes),
})

test.each([
  ['a solo boost', [-14, -18], 1],
  ['a quiet intro and a solo boost', [-30, -18, -14], 1],
  ['a silent scene', [undefined, -18], 1],
])('the reference scene is not %s', (_description, loudnesses, expectedIndex) => {
  expect(findReferenceIndex(loudnesses.map((lufs) => createScene(lufs)))).toBe(expectedIndex)
})

test('the trims bring any presets within 0.1 LU of the target', () => {
  fc.assert(
    fc.property(
      fc.array(fc.double({ min: -30, max: -10, noNaN: true }), { minLength: 2 }),
      (loudnesses) => {
        const { targetLufs, proposals } = proposeTrims(
          loudnesses.map((lufs) => createLevels(createScene(lufs)))
        )
        return proposals.every(
          ({ proposedTrimDb }, index) =>
            Math.abs(loudnesses[index] + proposedTrimDb - targetLufs) < 0.1
        )
      }
    )
  )
})

test('the target leaves a clean preset room for its peaks', () => {
  const presets = [createScene(-12), createScene(-12), createScene(-22, -4)].map((scene) =>
    createLevels(scene)
  )
  expect(proposeTrims(presets).targetLufs).toBe(-18)
})

test('a preset that needs more than the trim’s range is marked', () => {
  const presets = [createScene(-15), createScene(-15), createScene(-50, -45)].map((scene) =>
    createLevels(scene)
  )
  expect(proposeTrims(presets).proposals[2]).toMatchObject({
    proposedTrimDb: 24,
    reachesTarget: false,
  })
})
