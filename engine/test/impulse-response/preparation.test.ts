import { MAX_IMPULSE_RESPONSE_BYTES } from '@tonekiln/rig/limits'
import { describe, expect, it } from 'vitest'
import { encodeWav } from '../../src/audio-file/encode-wav'
import { inspectImpulseResponse } from '../../src/impulse-response/inspect-impulse-response'
import { renderImpulseResponse } from '../support/impulse-responses'
import {
  findPeakIndex,
  measureErrorToSignalDecibels,
  measurePeak,
  measureResponseDecibels,
  measureRmsDecibels,
} from '../support/measurements'
import {
  concatenateSignals,
  createImpulse,
  createNoise,
  createSilence,
  sliceSeconds,
} from '../support/signals'

const IMPULSE = createImpulse({ seconds: 0.05 })

describe('inspectImpulseResponse', () => {
  it('reports the rate and the length before trimming', () => {
    const samples = createImpulse({ seconds: 3, sampleRate: 8000 })
    expect(inspectImpulseResponse(createFile([samples, samples, samples], 8000))).toEqual({
      kind: 'ir',
      architecture: 'Stereo IR',
      sampleRate: 8000,
      durationSeconds: 3,
    })
  })

  it.each([
    ['Limit: 100 MB', () => new Uint8Array(MAX_IMPULSE_RESPONSE_BYTES + 1)],
    ['no sound', () => createFile([createSilence()])],
    ['beyond full scale', () => createFile([Float32Array.of(1e30)])],
  ])('refuses a file with the reason "%s"', (reason, createBytes) => {
    expect(() => inspectImpulseResponse(createBytes())).toThrow(reason)
  })
})

describe('a prepared impulse response', () => {
  it.each([0.001, 1, 30_000])('of one tap at %d plays at unity gain', async (amplitude) => {
    const { left } = await renderImpulseResponse(createFile([Float32Array.of(amplitude)]), IMPULSE)
    expect(measureErrorToSignalDecibels(left, IMPULSE)).toBeLessThan(-100)
  })

  it('of a long room keeps the level of noise', async () => {
    const input = createNoise({ seed: 7 })
    const { left } = await renderImpulseResponse(createFile([createNoise({ seconds: 0.5 })]), input)
    expect(
      Math.abs(measureRmsDecibels(sliceSeconds(left, 0.5)) - measureRmsDecibels(input))
    ).toBeLessThan(1)
  })

  it('loses its leading silence but keeps the delay between its channels', async () => {
    const channels = [500, 520].map((onset) =>
      concatenateSignals(new Float32Array(onset), IMPULSE).slice(0, 600)
    )
    const { left, right } = await renderImpulseResponse(createFile(channels), IMPULSE)
    expect([findPeakIndex(left), findPeakIndex(right)]).toEqual([0, 20])
  })

  it('ends after 2 s', async () => {
    const file = createFile([createNoise({ seconds: 3 })])
    const { left } = await renderImpulseResponse(file, createImpulse({ seconds: 2.2 }))
    expect(measurePeak(sliceSeconds(left, 1.9, 1.95))).toBeGreaterThan(1e-3)
    expect(measurePeak(sliceSeconds(left, 2))).toBeLessThan(1e-7)
  })

  it.each([44_100, 48_000, 96_000, 44_101])(
    'from a %i Hz file has one tone and level at any rate',
    async (fileRate) => {
      const file = createFile([Float32Array.of(1, 0.6, -0.2, 0.1)], fileRate)
      const expected = await measureResponse(file, fileRate)
      for (const sampleRate of [44_100, 48_000, 96_000]) {
        const actual = await measureResponse(file, sampleRate)
        expect(
          measurePeak(actual.map((decibels, index) => decibels - expected[index]))
        ).toBeLessThan(0.1)
      }
    }
  )

  it('reports the pre-ring of a rate conversion as latency', async () => {
    const { left, latencyFrames } = await renderImpulseResponse(
      createFile([Float32Array.of(1)], 44_100),
      IMPULSE
    )
    expect(findPeakIndex(left)).toBe(latencyFrames)
  })
})

function createFile(channels, sampleRate = 48_000) {
  return encodeWav({ sampleRate, channels })
}

async function measureResponse(file, sampleRate) {
  const { left } = await renderImpulseResponse(file, createImpulse({ seconds: 0.01, sampleRate }), {
    sampleRate,
  })
  return Float32Array.of(50, 1000, 5000, 10_000, 15_000).map((hertz) =>
    measureResponseDecibels(left, hertz, sampleRate)
  )
}
