import { expect, test } from 'vitest'
import {
  computeSpectrum,
  estimateFrequency,
  findPeakIndex,
  measureBandDecibels,
  measureCents,
  measureDipDecibels,
  measureErrorToSignalDecibels,
  measurePeak,
  measureRmsDecibels,
} from '../support/measurements'
import { createImpulses } from '../support/onsets'
import { renderTrack } from '../support/practice-engine'
import { createNoise, createSine, mixSignals, scaleSignal, sliceSeconds } from '../support/signals'

const SETTINGS = [
  { keyShift: -12, tempoPct: 150 },
  { keyShift: -5, tempoPct: 100 },
  { keyShift: 0, tempoPct: 50 },
  { keyShift: 0, tempoPct: 137 },
  { keyShift: 3, tempoPct: 80 },
  { keyShift: 12, tempoPct: 50 },
]

/** Bursts of noise with a 10 ms decay, every half second from 0.5 s on. */
function createHits() {
  return createNoise({ seconds: 1.5, amplitude: 0.3 }).map((sample, frame) =>
    frame < 24_000 ? 0 : sample * Math.exp(-(frame % 24_000) / 480)
  )
}

test('at 0 semitones and 100% the track is untouched', async () => {
  const channels = [1, 2].map((seed) => createNoise({ seconds: 1, seed }))
  const output = await renderTrack(channels)
  expect(
    output.map((samples, index) => measureErrorToSignalDecibels(samples, channels[index]))
  ).toEqual([-Infinity, -Infinity])
})

test.each(SETTINGS)(
  'each note of a chord is within 3 cents at $keyShift st and $tempoPct%',
  async (fields) => {
    const notes = [55, 196, 246.9, 1318.5]
    const chord = mixSignals(
      ...notes.map((hertz) => createSine(hertz, { seconds: 2, amplitude: 0.1 }))
    )
    const output = sliceSeconds((await renderTrack([chord], fields))[0], 0.3, 0.98)
    for (const hertz of notes.map((note) => note * 2 ** (fields.keyShift / 12))) {
      const actualHertz = estimateFrequency(output, {
        lowHertz: hertz * 0.9,
        highHertz: hertz * 1.1,
      })
      expect(Math.abs(measureCents(actualHertz, hertz))).toBeLessThan(3)
    }
  }
)

test.each(SETTINGS)(
  'the duration is within 0.1% at $keyShift st and $tempoPct%',
  async (fields) => {
    const [output] = await renderTrack([createImpulses(130_000, [120_000])], fields)
    expect(Math.abs(findPeakIndex(output) / (120_000 / (fields.tempoPct / 100)) - 1)).toBeLessThan(
      0.001
    )
  }
)

test.each(SETTINGS)(
  'a drum hit has no pre-echo and no double at $keyShift st and $tempoPct%',
  async (fields) => {
    const [output] = await renderTrack([createHits()], fields)
    const hitSeconds = 100 / fields.tempoPct
    const measureAround = (start, end) =>
      measureRmsDecibels(sliceSeconds(output, hitSeconds + start, hitSeconds + end))
    const attackDecibels = measureAround(0, 0.01)
    expect(attackDecibels).toBeGreaterThan(-27)
    expect(measureAround(-0.06, -0.004)).toBeLessThan(attackDecibels - 40)
    expect(measureAround(0.08, 0.2)).toBeLessThan(attackDecibels - 25)
  }
)

test('a held note keeps its level through drum hits', async () => {
  const track = mixSignals(createHits(), createSine(400, { seconds: 1.5, amplitude: 0.4 }))
  const [output] = await renderTrack([track], { tempoPct: 70 })
  expect(measureDipDecibels(sliceSeconds(output, 0.3, 1.8))).toBeGreaterThan(-2)
})

test('each instrument keeps its level and phase difference between the channels', async () => {
  const [low, high] = [330, 2500].map((hertz) => createSine(hertz, { amplitude: 0.2 }))
  const channels = [mixSignals(low, high), scaleSignal(low, -0.5)]
  const [left, right] = await renderTrack(channels, { keyShift: 4, tempoPct: 75 })
  const measureBand = (samples, lowHertz, highHertz) =>
    measureBandDecibels(computeSpectrum(sliceSeconds(samples, 0.3, 0.9)), lowHertz, highHertz)
  expect(measureBand(left, 300, 600)).toBeCloseTo(-17, 0)
  expect(measureBand(mixSignals(left, scaleSignal(right, 2)), 300, 600)).toBeLessThan(-90)
  expect(measureBand(right, 2000, 4000)).toBeLessThan(-90)
})

test('treble that is shifted past the Nyquist frequency does not alias', async () => {
  const [output] = await renderTrack([createSine(15_000)], { keyShift: 12 })
  expect(measurePeak(sliceSeconds(output, 0.2, 0.8))).toBeLessThan(1e-4)
})
