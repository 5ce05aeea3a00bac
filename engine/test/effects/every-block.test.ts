import { VOICING_PARAMETER_ID } from '@tonekiln/rig/catalog/definition'
import {
  denormalizeValue,
  getParameterRange,
  listVisibleParameters,
} from '@tonekiln/rig/catalog/parameter-values'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { MIN_SAMPLE_RATE } from '../../protocol/limits'
import {
  CLICK_LIMIT_DECIBELS,
  CLICK_TONE_HERTZ,
  computeSpectrum,
  measureBandDecibels,
  measureClickDecibels,
  measureErrorToSignalDecibels,
  measurePeak,
} from '../support/measurements'
import { createChainPreset, createTestBlock } from '../support/presets'
import { renderBlock } from '../support/render-block'
import {
  DEFAULT_SAMPLE_RATE,
  concatenateSignals,
  createNoise,
  createSignal,
  createSilence,
  sliceSeconds,
} from '../support/signals'
import { createTestEngine } from '../support/test-engine'
import { VOICINGS } from '../support/voicings'

const EQUAL_OUTPUT_DECIBELS = -100
const SILENT_PEAK = 1e-5
const RANDOM_EXTREME_COUNT = 14
/** Not a whole number of the tone's periods, so that the changes fall on different phases. */
const CHANGE_INTERVAL_FRAMES = 1601
const SETTLING_FRAMES = 9600
const BAND_EDGES_HERTZ = [60, 500, 2000, 6000]

const noise = createNoise({ seconds: 0.2 })

describe.each(VOICINGS)('$name', ({ definition, params: voicing }) => {
  const { type, hasTail, category } = definition
  const controls = listVisibleParameters(definition, voicing).filter(
    ({ id }) => id !== VOICING_PARAMETER_ID
  )
  const knobs = controls.filter(({ kind }) => kind === 'range')
  // Many defaults are neutral, and would leave parts of an effect out of the test.
  const params = { ...voicing, ...setPositions(knobs, () => 0.4) }
  const turnedKnobs = setPositions(knobs, () => 0.45)

  test.each([MIN_SAMPLE_RATE, DEFAULT_SAMPLE_RATE, 192_000])(
    'stays finite at parameter extremes at %i Hz',
    async (sampleRate) => {
      const changes = scheduleChanges(
        listExtremes(controls).map((params) => ({ params })),
        0
      )
      // Eight stacked resonances would take a full-scale input past the engine's overload guard.
      const amplitude = type === 'eq' ? 1e-6 : 1
      const input = createNoise({ seconds: getDurationSeconds(changes), amplitude })
      const { left, right } = await renderBlock(type, input, { params, changes, sampleRate })
      expect(measurePeak(left) + measurePeak(right)).toBeLessThan(Infinity)
    }
  )

  test('decays to silence', async () => {
    const seconds = hasTail ? 5 : 1
    const input = concatenateSignals(noise, createSilence({ seconds }))
    const { left } = await renderBlock(type, input, { params: voicing })
    expect(measurePeak(left)).toBeGreaterThan(0.01)
    expect(measurePeak(sliceSeconds(left, seconds))).toBeLessThan(SILENT_PEAK)
  })

  test('gives the same output at any block size', async () => {
    const options = { params, changes: [{ frame: 5003, params: turnedKnobs }] }
    const expected = await renderBlock(type, noise, { ...options, blockSize: 4096 })
    for (const blockSize of [1, 37]) {
      const { left, right } = await renderBlock(type, noise, { ...options, blockSize })
      expect(measureErrorToSignalDecibels(left, expected.left)).toBeLessThan(EQUAL_OUTPUT_DECIBELS)
      expect(measureErrorToSignalDecibels(right, expected.right)).toBeLessThan(
        EQUAL_OUTPUT_DECIBELS
      )
    }
  })

  test('has the same tone and level at 44.1, 48 and 96 kHz', async () => {
    // A shifter's frames fall on different parts of the sweep at each rate.
    const toleranceDb = category === 'pitch' ? 2 : 1
    const expectedLevels = await measureBandLevels(type, params, 48_000)
    for (const sampleRate of [44_100, 96_000]) {
      const levels = await measureBandLevels(type, params, sampleRate)
      const errors = levels.map((level, band) => Math.abs(level - expectedLevels[band]))
      expect(Math.max(...errors), `decibels at ${sampleRate} Hz`).toBeLessThan(toleranceDb)
    }
  })

  test('uses no more memory after processing', async () => {
    const engine = await createTestEngine(createChainPreset([createTestBlock(type, params)]))
    const initialBytes = await engine.getArenaBytesInUse()
    await engine.render(noise)
    expect(await engine.getArenaBytesInUse()).toBe(initialBytes)
  })

  test('keeps no signal state after a reset', async () => {
    const engine = await createTestEngine(createChainPreset([createTestBlock(type, params)]))
    const expected = concatenateSignals(...(await engine.render(noise)))
    engine.client.restartStream()
    const actual = concatenateSignals(...(await engine.render(noise)))
    expect(measureErrorToSignalDecibels(actual, expected)).toBeLessThan(EQUAL_OUTPUT_DECIBELS)
  })

  test('does not click when a control jumps', async () => {
    // The octaves that a shimmer adds are above 4 kHz by design.
    const clean = 'shimmer' in params ? { ...params, shimmer: 0 } : params
    const jumps = controls.flatMap((control) => {
      const { min, max } = getParameterRange(control)
      const initial = clean[control.id] ?? control.defaultValue
      return [max, min, max, initial].map((value) => ({ params: { [control.id]: value } }))
    })
    const changes = scheduleChanges(
      [{ bypassed: true }, { bypassed: false }, ...jumps],
      SETTLING_FRAMES
    )
    // A distorting block is clean only for a very quiet tone.
    const amplitude = category === 'amp' || category === 'drive' ? 3e-4 : 0.25
    const input = createClickTone({ seconds: getDurationSeconds(changes), amplitude })
    const { left } = await renderBlock(type, input, { params: clean, changes })
    for (const { frame, ...change } of changes) {
      const excerpt = left.subarray(frame - 500, frame + CHANGE_INTERVAL_FRAMES)
      expect
        .soft(measureClickDecibels(excerpt), JSON.stringify(change))
        .toBeLessThan(CLICK_LIMIT_DECIBELS)
    }
  })
})

function setPositions(controls, getPosition) {
  return Object.fromEntries(
    controls.map((control, index) => [control.id, denormalizeValue(control, getPosition(index))])
  )
}

/** Everything at its minimum, everything at its maximum, and random mixtures of the two. */
function listExtremes(controls) {
  const anyCorner = fc.tuple(...controls.map(() => fc.constantFrom(0, 1)))
  const corners = [
    controls.map(() => 0),
    controls.map(() => 1),
    ...fc.sample(anyCorner, RANDOM_EXTREME_COUNT),
  ]
  return corners.map((positions) => setPositions(controls, (index) => positions[index]))
}

function scheduleChanges(changes, startFrame) {
  return changes.map((change, index) => ({
    ...change,
    frame: startFrame + index * CHANGE_INTERVAL_FRAMES,
  }))
}

function getDurationSeconds(changes) {
  return (changes.at(-1).frame + CHANGE_INTERVAL_FRAMES) / DEFAULT_SAMPLE_RATE
}

/** Fades in, because a delay or a reverb would repeat the click of an abrupt start. */
function createClickTone(options) {
  const getFade = (time) => Math.sin((Math.PI / 2) * Math.min(1, time / 0.05)) ** 2
  return createSignal(
    (time) => getFade(time) * Math.sin(2 * Math.PI * CLICK_TONE_HERTZ * time),
    options
  )
}

/** The response to a tone that sweeps between 0 and 6.5 kHz 26 times a second. */
async function measureBandLevels(type, params, sampleRate) {
  const sweep = createSignal((time) => Math.sin(500 * Math.sin(2 * Math.PI * 13 * time)), {
    seconds: 0.33,
    sampleRate,
  })
  const { left } = await renderBlock(type, sweep, { params, sampleRate })
  const spectrum = computeSpectrum(left, sampleRate)
  return BAND_EDGES_HERTZ.slice(1).map((highHertz, band) =>
    measureBandDecibels(spectrum, BAND_EDGES_HERTZ[band], highHertz)
  )
}
