import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import {
  CLICK_LIMIT_DECIBELS,
  CLICK_TONE_HERTZ,
  measureClickDecibels,
  measureDipDecibels,
  measureErrorToSignalDecibels,
  measureRmsDecibels,
  measureToneDecibels,
} from '../support/measurements'
import {
  measureCentroidMilliseconds,
  measureInharmonicDecibels,
  measureTuningErrorCents,
  transposeFrequency,
} from '../support/pitch-measurements'
import { renderBlock } from '../support/render-block'
import {
  concatenateSignals,
  createPluckedNote,
  createSilence,
  createSine,
  createToneBurst,
  mixSignals,
  sliceSeconds,
} from '../support/signals'

const LOW_E_HERTZ = 82.407
/** In semitones from the low E. The lowest notes of the last two are about 25 Hz apart. */
const CHORDS = {
  'an open E chord': [0, 7, 12, 16, 19, 24],
  'an open G chord': [3, 7, 10, 15, 19, 27],
  'an open Bm7 chord': [7, 10, 17, 19, 26],
}
const tone = createSine(440, { seconds: 0.5, amplitude: 0.1 })

describe('shift', () => {
  test('is within 3 cents for any guitar note and any interval', async () => {
    const anyNote = fc
      .integer({ min: 0, max: 48 })
      .map((fret) => transposeFrequency(LOW_E_HERTZ, fret))
    await fc.assert(
      fc.asyncProperty(anyNote, fc.integer({ min: -24, max: 24 }), async (hertz, semitones) => {
        const { left } = await renderPitch(createPluckedNote(hertz), { semitones })
        expect(measureTuningErrorCents(left, transposeFrequency(hertz, semitones))).toBeLessThan(3)
      }),
      { numRuns: 20 }
    )
  })

  test.each([-12, -2, 7, 24])('moves the low E of a bass by %i semitones', async (semitones) => {
    const { left } = await renderPitch(createPluckedNote(LOW_E_HERTZ / 2), { semitones })
    expect(
      measureTuningErrorCents(left, transposeFrequency(LOW_E_HERTZ / 2, semitones))
    ).toBeLessThan(3)
  })

  describe.each(Object.entries(CHORDS))('on %s', (_name, intervals) => {
    const notes = intervals.map((interval) => transposeFrequency(LOW_E_HERTZ, interval))
    const chord = mixSignals(...notes.map((hertz) => createPluckedNote(hertz)))

    test.each([-12, -2, 7])('moves every note by %i semitones', async (semitones) => {
      const { left } = await renderPitch(chord, { semitones })
      const errors = notes.map((hertz) =>
        measureTuningErrorCents(left, transposeFrequency(hertz, semitones))
      )
      expect(Math.max(...errors)).toBeLessThan(3)
    })

    test('leaves under 1% of the energy off the harmonics', async () => {
      const { left } = await renderPitch(chord, { semitones: 7 })
      const expected = notes.map((hertz) => transposeFrequency(hertz, 7))
      expect(measureInharmonicDecibels(left, expected)).toBeLessThan(-20)
    })
  })

  test('keeps the level of a cluster whose notes are too close to separate', async () => {
    const cluster = mixSignals(
      ...Array.from({ length: 12 }, (_, index) => createSine(30 + 13 * index, { seconds: 2 }))
    )
    const { left } = await renderPitch(cluster, { semitones: 7 })
    expect(Math.abs(measureRmsDecibels(left) - measureRmsDecibels(cluster))).toBeLessThan(3)
  })

  test('gives the shifted note alone', async () => {
    const { left } = await renderPitch(createPluckedNote(196), { semitones: 7 })
    expect(measureInharmonicDecibels(left, [transposeFrequency(196, 7)])).toBeLessThan(-40)
  })

  test.each([-24, -5, 7, 24])('keeps the level at %i semitones', async (semitones) => {
    const { left } = await renderPitch(tone, { semitones })
    expect(measureToneDecibels(left, transposeFrequency(440, semitones))).toBeCloseTo(-20, 0)
  })

  test.each([-24, -5, 7, 24])('delays by at most 25 ms at %i semitones', async (semitones) => {
    const input = concatenateSignals(
      createToneBurst(330, { seconds: 0.06 }),
      createSilence({ seconds: 0.2 })
    )
    const { left } = await renderPitch(input, { semitones })
    expect(measureCentroidMilliseconds(left) - measureCentroidMilliseconds(input)).toBeLessThan(25)
  })

  test('scales the interval and its fine tuning by the pedal position', async () => {
    const { left } = await renderPitch(tone, { semitones: 12, cents: 50, position: 40 })
    expect(measureTuningErrorCents(left, transposeFrequency(440, 5))).toBeLessThan(1)
  })

  test('passes the undelayed input with the pedal at its heel', async () => {
    const { left } = await renderPitch(tone, { position: 0 })
    expect(measureErrorToSignalDecibels(left, tone)).toBeLessThan(-120)
  })

  test('follows a pedal sweep without a click or a dip', async () => {
    const changes = Array.from({ length: 50 }, (_, step) => ({
      frame: 9600 + step * 256,
      params: { position: 2 * (step + 1) },
    }))
    const { left } = await renderPitch(
      createSine(CLICK_TONE_HERTZ),
      { semitones: 24, position: 1 },
      changes
    )
    expect(measureClickDecibels(sliceSeconds(left, 0.15))).toBeLessThan(CLICK_LIMIT_DECIBELS)
    expect(measureDipDecibels(sliceSeconds(left, 0.15))).toBeGreaterThan(-2)
  })

  test('drops partials that would alias', async () => {
    const { left } = await renderPitch(createToneBurst(9000, { seconds: 0.3 }), { semitones: 24 })
    expect(measureRmsDecibels(left)).toBeLessThan(-80)
  })
})

test('the octave voicing has a level for each of its three notes', async () => {
  const { left } = await renderPitch(tone, {
    voicing: 'octave',
    lowerLevel: 100,
    dryLevel: 50,
    upperLevel: 10,
  })
  const levels = [220, 440, 880].map((hertz) => Math.round(measureToneDecibels(left, hertz)))
  expect(levels).toEqual([-20, -26, -40])
})

test('the doubler is sharp on the left and flat on the right', async () => {
  const { left, right } = await renderPitch(tone, { voicing: 'doubler', detune: 20, blend: 100 })
  expect(measureTuningErrorCents(left, transposeFrequency(440, 0.2))).toBeLessThan(1)
  expect(measureTuningErrorCents(right, transposeFrequency(440, -0.2))).toBeLessThan(1)
})

function renderPitch(input, params, changes = []) {
  return renderBlock('pitch', input, { params, changes })
}
