import { convertDecibelsToGain } from '@tonekiln/rig/numbers'
import { describe, expect, test } from 'vitest'
import {
  measureErrorToSignalDecibels,
  measureRmsDecibels,
  measureToneDecibels,
} from '../support/measurements'
import { createChainPreset, createTestBlock } from '../support/presets'
import { renderBlock } from '../support/render-block'
import { concatenateSignals, createSine, mixSignals, sliceSeconds } from '../support/signals'
import { createTestEngine } from '../support/test-engine'

describe('volume', () => {
  test.each([
    [{ position: 100 }, 0],
    [{ position: 50 }, -12],
    [{ position: 0 }, -Infinity],
    [{ position: 0, minimum: 50 }, -12],
    [{ position: 100, level: 6 }, 6],
  ])('with %o has a gain of %d dB', async (params, expectedGain) => {
    const getGain = await renderLevels('volume', params, [[-12, 0.1]])
    expect(getGain(0, 0.1)).toBeCloseTo(expectedGain, 1)
  })
})

describe('noise gate', () => {
  const params = { threshold: -40, hysteresis: 6, hold: 20, release: 20 }

  test('stays closed for a signal just under the threshold', async () => {
    const getGain = await renderLevels('gate', params, [[-43, 0.3]])
    expect(getGain(0, 0.3)).toBeCloseTo(-90, 0)
  })

  test('stays open when a note decays to just under the threshold', async () => {
    const getGain = await renderLevels('gate', params, [
      [-30, 0.1],
      [-43, 0.3],
    ])
    expect(getGain(0.3, 0.4)).toBeCloseTo(0)
  })

  test('closes to its floor below the hysteresis band', async () => {
    const getGain = await renderLevels('gate', { ...params, floor: -20 }, [
      [-30, 0.1],
      [-48, 0.3],
    ])
    expect(getGain(0.3, 0.4)).toBeCloseTo(-20)
  })

  test('is fully open 2 ms after an attack', async () => {
    const getGain = await renderLevels('gate', params, [
      [-60, 0.1],
      [-20, 0.1],
    ])
    expect(getGain(0.102, 0.103)).toBeCloseTo(0)
  })

  test('stays open for the hold time', async () => {
    const getGain = await renderLevels('gate', { ...params, hold: 200 }, [
      [-30, 0.1],
      [-60, 0.3],
    ])
    expect(getGain(0.28, 0.3)).toBeCloseTo(0)
    expect(getGain(0.35, 0.4)).toBeLessThan(-80)
  })

  test.each([
    ['instrument', 12 - 90],
    ['block', 12],
  ])('keyed from the %s passes boosted hum with a gain of %d dB', async (key, expectedGain) => {
    const blocks = [
      createTestBlock('volume', { level: 12 }),
      createTestBlock('gate', { ...params, key }),
    ]
    const engine = await createTestEngine(createChainPreset(blocks))
    const hum = createSine(100, { seconds: 0.2, amplitude: convertDecibelsToGain(-46) })
    const [output] = await engine.render(hum)
    expect(measureRmsDecibels(output) - measureRmsDecibels(hum)).toBeCloseTo(expectedGain, 0)
  })
})

describe('compressor', () => {
  const studio = { voicing: 'studio', threshold: -30, ratio: 4, attack: 10, release: 200 }

  test.each([
    [-40, 0],
    [-22, -6],
    [-10, -15],
  ])('at 4:1 above -30 dB gives a tone at %d dB a gain of %d dB', async (level, expectedGain) => {
    const getGain = await renderLevels('compressor', studio, [[level, 0.3]])
    expect(getGain(0.2, 0.3)).toBeCloseTo(expectedGain, 1)
  })

  test('reaches 63% of its reduction in the attack time', async () => {
    const getGain = await renderLevels('compressor', { ...studio, attack: 50 }, [[-10, 0.1]])
    expect(getGain(0.049, 0.051)).toBeCloseTo(-15 * 0.63, 0)
  })

  test('keeps 37% of its reduction after the release time', async () => {
    const getGain = await renderLevels('compressor', studio, [
      [-10, 0.2],
      [-50, 0.3],
    ])
    expect(getGain(0.399, 0.401)).toBeCloseTo(-15 * 0.37, 0)
  })

  test.each(['pedal', 'optical', 'limiter'])(
    '%s raises soft notes and lowers loud ones',
    async (voicing) => {
      const getGain = await renderLevels('compressor', { voicing }, [
        [-36, 1],
        [-6, 0.2],
      ])
      expect(getGain(0.9, 1)).toBeGreaterThan(3)
      expect(getGain(1.1, 1.2)).toBeLessThan(-6)
    }
  )

  test('optical recovers more slowly after a long note than after a short one', async () => {
    const params = { voicing: 'optical' }
    const getGainAfterShort = await renderLevels('compressor', params, [
      [-50, 1.9],
      [-6, 0.1],
      [-50, 0.4],
    ])
    const getGainAfterLong = await renderLevels('compressor', params, [
      [-6, 2],
      [-50, 0.4],
    ])
    expect(getGainAfterLong(2.3, 2.4)).toBeLessThan(getGainAfterShort(2.3, 2.4) - 2)
  })

  test('reduces both channels when one is loud', async () => {
    const quiet = createSine(1000, { amplitude: 0.001 })
    const loud = createSine(1000, { amplitude: convertDecibelsToGain(-10) })
    const { left } = await renderBlock('compressor', [quiet, loud], { params: studio })
    expect(measureToneDecibels(left, 1000)).toBeCloseTo(-60 - 15, 0)
  })
})

describe('de-esser', () => {
  const vowel = createSine(500, { seconds: 0.3, amplitude: 0.5 })
  const sibilant = mixSignals(vowel, createSine(7000, { seconds: 0.3, amplitude: 0.1 }))

  test('cuts a sibilant by its range', async () => {
    const { left } = await renderBlock('de-esser', sibilant, { params: { range: -9 } })
    expect(measureToneDecibels(left, 7000)).toBeCloseTo(-20 - 9, 1)
  })

  test('keeps the level of the vowel under a sibilant', async () => {
    const { left } = await renderBlock('de-esser', sibilant)
    expect(measureToneDecibels(left, 500)).toBeCloseTo(-6, 0)
  })

  test('leaves a loud vowel unchanged', async () => {
    const { left } = await renderBlock('de-esser', vowel)
    expect(measureErrorToSignalDecibels(left, vowel)).toBeLessThan(-80)
  })
})

/** Plays a tone in steps of [dBFS, seconds]. Returns a function for the gain between two times. */
async function renderLevels(type, params, steps) {
  const input = concatenateSignals(
    ...steps.map(([level, seconds]) =>
      createSine(1000, { seconds, amplitude: convertDecibelsToGain(level) })
    )
  )
  const { left } = await renderBlock(type, input, { params })
  return (start, end) =>
    measureRmsDecibels(sliceSeconds(left, start, end)) -
    measureRmsDecibels(sliceSeconds(input, start, end))
}
