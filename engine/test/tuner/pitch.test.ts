import { findNearestNote, formatNote } from '@tonekiln/rig/tuner/note'
import { describe, expect, test } from 'vitest'
import { createOfflineTransport } from '../../node/offline-transport'
import { measurePitch } from '../../src/tuner/measure-pitch'
import { measureCents } from '../support/measurements'
import {
  concatenateSignals,
  createNoise,
  createPluckedNote,
  createSignal,
  createSilence,
  createSine,
  mixSignals,
} from '../support/signals'
import { createHarmonicTone, listTestFrequencies, TIMBRES } from '../support/tuner-signals'

describe.each([44_100, 48_000, 96_000])('at %d Hz', (sampleRate) => {
  test.each(Object.keys(TIMBRES))(
    'a steady %s reads within 0.2 cent from 27.5 to 1,400 Hz',
    async (timbre) => {
      const transport = await createOfflineTransport(sampleRate)
      for (const hertz of listTestFrequencies(14)) {
        const readings = await measurePitch(
          transport,
          createHarmonicTone(hertz, TIMBRES[timbre], { sampleRate, seconds: 0.35 })
        )
        expect(Math.abs(measureCents(readings.at(-1).hertz, hertz)), `${hertz} Hz`).toBeLessThan(
          0.2
        )
      }
    }
  )
})

describe('the tuner', () => {
  test.each([
    [30.87, 0.25],
    [82.41, 0.15],
    [1318.5, 0.15],
  ])('names a plucked %d Hz within %d s', async (hertz, seconds) => {
    expect(await listNotes(createPluckedNote(hertz, { seconds }))).toEqual([
      formatNote(findNearestNote(hertz).noteNumber),
    ])
  })

  test.each([
    ['silence', createSilence()],
    ['a constant offset', createSignal(() => 1)],
    ['white noise', createNoise({ seconds: 5 })],
    ['rumble', createRumble()],
    ['faint mains hum', createSine(60, { amplitude: 0.0005 })],
  ])('shows nothing for %s', async (_, samples) => {
    expect(await listNotes(samples)).toEqual([])
  })

  test('keeps the octave when the fundamental dies before the second harmonic', async () => {
    const fundamental = createSignal(
      (time) => Math.exp(-6 * time) * Math.sin(2 * Math.PI * 110 * time),
      { seconds: 2 }
    )
    const harmonic = createSignal((time) => Math.exp(-time) * Math.sin(2 * Math.PI * 220 * time), {
      seconds: 2,
    })
    expect(await listNotes(mixSignals(fundamental, harmonic))).toEqual(['A2'])
  })

  test('follows an octave leap that has no new attack', async () => {
    const tones = [110, 220].map((hertz) =>
      createHarmonicTone(hertz, TIMBRES.sawtooth, { seconds: 0.5 })
    )
    expect(await listNotes(concatenateSignals(...tones))).toEqual(['A2', 'A3'])
  })

  test('ignores another string that rings 18 dB lower', async () => {
    const lowString = createHarmonicTone(82.41, TIMBRES.sawtooth, { amplitude: 0.03 })
    expect(
      await listNotes(mixSignals(createHarmonicTone(246.94, TIMBRES.sawtooth), lowString))
    ).toEqual(['B3'])
  })
})

async function listNotes(samples) {
  const readings = await measurePitch(await createOfflineTransport(48_000), samples)
  return [
    ...new Set(
      readings.flatMap(({ hertz }) => (hertz ? formatNote(findNearestNote(hertz).noteNumber) : []))
    ),
  ]
}

function createRumble() {
  let state = 0
  return createNoise({ seconds: 5, amplitude: 0.02 }).map(
    (sample) => (state = state * 0.995 + sample)
  )
}
