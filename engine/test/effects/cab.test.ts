import { describe, expect, it } from 'vitest'
import { encodeWav } from '../../src/audio-file/encode-wav'
import { renderImpulseResponse } from '../support/impulse-responses'
import { measureResponseDecibels, measureRmsDecibels } from '../support/measurements'
import { renderBlock } from '../support/render-block'
import { createImpulse, createPluckedNote } from '../support/signals'

const IMPULSE = createImpulse({ seconds: 0.2 })
const FLAT_FILE = encodeWav({ sampleRate: 44_100, channels: [Float32Array.of(1)] })

describe.each(['open1x12', 'alnico2x12', 'vintage4x12', 'modern4x12', 'bass1x15', 'bass8x10'])(
  'the %s cabinet',
  (voicing) => {
    it('rolls off the highs like a speaker', async () => {
      const { left } = await renderBlock('cab', IMPULSE, { params: { voicing } })
      expect(measureResponseDecibels(left, 12_000)).toBeLessThan(
        measureResponseDecibels(left, 2000) - 24
      )
    })

    it('stays near the bypassed level', async () => {
      const note = createPluckedNote(196, { seconds: 0.3 })
      const { left } = await renderBlock('cab', note, { params: { voicing } })
      expect(Math.abs(measureRmsDecibels(left) - measureRmsDecibels(note))).toBeLessThan(3)
    })
  }
)

describe('cab controls', () => {
  it.each([
    ['lowCut', 200],
    ['highCut', 6000],
  ])('%s is 3 dB down at its frequency', async (id, hertz) => {
    const { left } = await renderImpulseResponse(FLAT_FILE, IMPULSE, { params: { [id]: hertz } })
    expect(measureResponseDecibels(left, hertz)).toBeCloseTo(-3.01, 1)
  })

  it('mix blends the response with the direct signal', async () => {
    const file = encodeWav({ sampleRate: 48_000, channels: [Float32Array.of(0, 1)] })
    const { left } = await renderImpulseResponse(file, IMPULSE, {
      isRaw: true,
      params: { mix: 25 },
    })
    expect([...left.subarray(0, 3)]).toEqual([0.75, 0.25, 0])
  })

  it('mix causes no comb filtering with a converted file', async () => {
    const { left } = await renderImpulseResponse(FLAT_FILE, IMPULSE, { params: { mix: 50 } })
    for (const hertz of [500, 1000, 3000, 8000])
      expect(measureResponseDecibels(left, hertz)).toBeCloseTo(0, 1)
  })

  it('level scales both channels', async () => {
    const { left, right } = await renderImpulseResponse(FLAT_FILE, IMPULSE, {
      params: { level: -12 },
    })
    for (const samples of [left, right])
      expect(measureResponseDecibels(samples, 1000)).toBeCloseTo(-12, 1)
  })
})
