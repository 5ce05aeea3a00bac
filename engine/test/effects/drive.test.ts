import { describe, expect, it } from 'vitest'
import { measureDistortion } from '../support/distortion-measurements'
import { createPowerChord, measureLoudnessDecibels } from '../support/loudness'
import {
  findPeakIndex,
  measureErrorToSignalDecibels,
  measureResponseDecibels,
} from '../support/measurements'
import { renderBlock } from '../support/render-block'
import {
  concatenateSignals,
  createImpulse,
  createPluckedNote,
  createSine,
  sliceSeconds,
} from '../support/signals'

const CLIPPING_VOICINGS = ['overdrive', 'distortion', 'fuzz', 'bass']
const CHORD = createPowerChord()
const NOTE = createPluckedNote(196, { seconds: 0.5, amplitude: 0.15 })
const SMALL_IMPULSE = createImpulse({ seconds: 0.2, amplitude: 1e-4 })

describe('drive', () => {
  it.each(['boost', ...CLIPPING_VOICINGS])(
    '%s keeps aliasing 70 dB down at full gain',
    async (voicing) => {
      for (const sampleRate of [44_100, 48_000, 96_000]) {
        const { aliasingDb } = await measureDistortion('drive', {
          sampleRate,
          params: { voicing, gain: 100 },
        })
        expect(aliasingDb).toBeLessThan(-70)
      }
    }
  )

  it.each(CLIPPING_VOICINGS)('%s distorts heavily at full gain', async (voicing) => {
    const { harmonicsDb } = await measureDistortion('drive', {
      params: { voicing, gain: 100, blend: 100 },
    })
    expect(harmonicsDb).toBeGreaterThan(-18)
  })

  it.each(CLIPPING_VOICINGS)('%s is a little louder than bypass at any gain', async (voicing) => {
    const bypassedDb = await measureLoudnessDecibels(CHORD)
    for (const gain of [0, 50, 100]) {
      const { left } = await renderBlock('drive', CHORD, { params: { voicing, gain } })
      const boostDb = (await measureLoudnessDecibels(left)) - bypassedDb
      expect(boostDb).toBeGreaterThan(0)
      expect(boostDb).toBeLessThan(6)
    }
  })

  it('boosts by 18 dB at full gain', async () => {
    expect(await measureGainDb({ voicing: 'boost', gain: 100 }, 1000)).toBeCloseTo(18, 0)
  })

  it('gives overdrive a mid hump', async () => {
    const [low, middle, high] = await Promise.all(
      [80, 800, 10_000].map((hertz) => measureGainDb({}, hertz))
    )
    expect(middle - Math.max(low, high)).toBeGreaterThan(6)
  })

  it('brightens as the tone rises', async () => {
    const darkDb = await measureGainDb({ tone: 0 }, 5000)
    expect(await measureGainDb({ tone: 100 }, 5000)).toBeGreaterThan(darkDb + 12)
  })

  it('delays the clean blend by its reported latency', async () => {
    const { left, latencyFrames } = await renderBlock('drive', NOTE, {
      params: { voicing: 'bass', blend: 0 },
    })
    expect(
      measureErrorToSignalDecibels(left.subarray(latencyFrames), NOTE.subarray(0, -latencyFrames))
    ).toBeLessThan(-100)
  })

  it('delays the clipped signal by its reported latency', async () => {
    const { left, latencyFrames } = await renderBlock('drive', SMALL_IMPULSE, {
      params: { voicing: 'boost' },
    })
    expect(findPeakIndex(left)).toBe(latencyFrames)
  })

  describe('when a mono input turns stereo', () => {
    const rightInput = concatenateSignals(NOTE.subarray(0, 1001), createSine(330)).slice(
      0,
      NOTE.length
    )

    it('processes the right channel on its own', async () => {
      const stereo = await renderBlock('drive', [NOTE, rightInput])
      const mono = await renderBlock('drive', rightInput)
      expect(
        measureErrorToSignalDecibels(
          sliceSeconds(stereo.right, 0.25),
          sliceSeconds(mono.left, 0.25)
        )
      ).toBeLessThan(-80)
    })

    it('gives the same output at any block size', async () => {
      const first = await renderBlock('drive', [NOTE, rightInput], { blockSize: 37 })
      const second = await renderBlock('drive', [NOTE, rightInput], { blockSize: 128 })
      expect(measureErrorToSignalDecibels(first.right, second.right)).toBeLessThan(-120)
    })
  })
})

async function measureGainDb(params, hertz) {
  const { left } = await renderBlock('drive', SMALL_IMPULSE, { params })
  return measureResponseDecibels(left, hertz) - measureResponseDecibels(SMALL_IMPULSE, hertz)
}
