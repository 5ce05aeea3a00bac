import { createPreset } from '@tonekiln/rig/model/defaults'
import { convertGainToDecibels } from '@tonekiln/rig/numbers'
import { beforeAll, describe, expect, test } from 'vitest'
import { createOfflineTransport } from '../../node/offline-transport'
import { InputSource, RIFF_SECONDS } from '../../protocol/input'
import { setInputSource } from '../../src/input/input-source'
import { renderRiff } from '../../src/input/render-riff'
import {
  CLICK_LIMIT_DECIBELS,
  CLICK_TONE_HERTZ,
  computeSpectrum,
  estimateFrequency,
  measureBandDecibels,
  measureCents,
  measureClickDecibels,
  measureErrorToSignalDecibels,
  measurePeak,
  measureRmsDecibels,
} from '../support/measurements'
import { concatenateSignals, createSilence, createSine, sliceSeconds } from '../support/signals'
import { createTestEngine } from '../support/test-engine'

async function startSource(source, { channel = 0, ...options } = {}) {
  const engine = await createTestEngine(createPreset(), options)
  setInputSource(engine.client.connection, source, channel)
  return engine
}

describe.each([
  { name: 'guitar', source: InputSource.GuitarRiff, lowEHertz: 82.41 },
  { name: 'bass', source: InputSource.BassRiff, lowEHertz: 41.2 },
])('the $name riff', ({ source, lowEHertz }) => {
  let riff
  beforeAll(async () => {
    riff = await renderRiff(source, 48_000, createOfflineTransport)
  })

  test('peaks at the level of a well-set instrument input', () => {
    const peakDb = convertGainToDecibels(measurePeak(riff))
    expect(peakDb).toBeGreaterThan(-12)
    expect(peakDb).toBeLessThan(-5)
  })

  test('sustains a low E in tune in its last bar', () => {
    const hertz = estimateFrequency(sliceSeconds(riff, 6.6, 7.3), { highHertz: lowEHertz * 1.2 })
    expect(Math.abs(measureCents(hertz, lowEHertz))).toBeLessThan(5)
  })

  test('is silent at the loop point', () => {
    expect(measurePeak(sliceSeconds(riff, RIFF_SECONDS - 0.005))).toBeLessThan(1e-4)
  })

  test.each([44_100, 96_000])('has the same level at %i Hz', async (sampleRate) => {
    const resampled = await renderRiff(source, sampleRate, createOfflineTransport)
    expect(Math.abs(measureRmsDecibels(resampled) - measureRmsDecibels(riff))).toBeLessThan(0.5)
  })

  test('repeats exactly, at any block size', async () => {
    const engine = await startSource(source, { blockSize: 37 })
    const [output] = await engine.render(createSilence({ seconds: RIFF_SECONDS + 1 }))
    const secondPass = sliceSeconds(output, RIFF_SECONDS)
    expect(measureErrorToSignalDecibels(secondPass, sliceSeconds(riff, 0, 1))).toBe(-Infinity)
  })
})

test('the guitar riff bends an A up to a B', async () => {
  const riff = await renderRiff(InputSource.GuitarRiff, 48_000, createOfflineTransport)
  const hertz = estimateFrequency(sliceSeconds(riff, 4.25, 4.45), { highHertz: 700 })
  expect(Math.abs(measureCents(hertz, 493.88))).toBeLessThan(5)
})

test('a ringing chord loses its highs before its lows', async () => {
  const riff = await renderRiff(InputSource.GuitarRiff, 48_000, createOfflineTransport)
  const measureBrightness = (seconds) => {
    const spectrum = computeSpectrum(sliceSeconds(riff, seconds, seconds + 0.25))
    return measureBandDecibels(spectrum, 2000, 6000) - measureBandDecibels(spectrum, 60, 600)
  }
  expect(measureBrightness(7.5)).toBeLessThan(measureBrightness(6.45) - 10)
})

test('a riff replaces what the device delivers on its channel', async () => {
  const engine = await startSource(InputSource.BassRiff)
  const [output] = await engine.render(createSine(1000, { seconds: 0.2 }))
  const riff = await renderRiff(InputSource.BassRiff, 48_000, createOfflineTransport)
  expect(measureErrorToSignalDecibels(output, sliceSeconds(riff, 0, 0.2))).toBe(-Infinity)
})

test('a riff leaves the other channels alone', async () => {
  const engine = await startSource(InputSource.GuitarRiff, { channel: 1 })
  const tone = createSine(1000, { seconds: 0.2 })
  const [output] = await engine.render(tone, tone)
  expect(measureErrorToSignalDecibels(output, tone)).toBeLessThan(-120)
})

test('leaving the device input and returning to it does not click', async () => {
  const engine = await startSource(InputSource.Device)
  const tone = createSine(CLICK_TONE_HERTZ, { seconds: 0.3 })
  const [before] = await engine.render(sliceSeconds(tone, 0, 0.101))
  setInputSource(engine.client.connection, InputSource.File, 0)
  const [during] = await engine.render(sliceSeconds(tone, 0.101, 0.201))
  setInputSource(engine.client.connection, InputSource.Device, 0)
  const [after] = await engine.render(sliceSeconds(tone, 0.201))

  expect(measurePeak(sliceSeconds(during, 0.05))).toBe(0)
  expect(measureClickDecibels(concatenateSignals(before, during, after))).toBeLessThan(
    CLICK_LIMIT_DECIBELS
  )
})

test.each([
  { source: 99, channel: 0 },
  { source: InputSource.GuitarRiff, channel: 16 },
])('source $source on channel $channel is refused', async ({ source, channel }) => {
  const { faults } = await startSource(source, { channel })
  expect(faults).toMatchObject([{ kind: 'refused-command' }])
})
