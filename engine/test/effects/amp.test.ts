import { describe, expect, it } from 'vitest'
import { createOfflineTransport } from '../../node/offline-transport'
import { inspectCapture } from '../../src/capture/inspect-capture'
import { TARGET_LOUDNESS_DB, prepareCapture } from '../../src/capture/prepare-capture'
import { generateCapture } from '../support/captures'
import { measureDistortion } from '../support/distortion-measurements'
import { createPowerChord, measureLoudnessDecibels } from '../support/loudness'
import {
  measureErrorToSignalDecibels,
  measurePeak,
  measureToneDecibels,
} from '../support/measurements'
import { renderBlock } from '../support/render-block'
import {
  createPluckedNote,
  createSilence,
  createSine,
  scaleSignal,
  sliceSeconds,
} from '../support/signals'

const VOICES = ['clean', 'chime', 'crunch', 'lead', 'highGain', 'bass']
const TONE_CONTROLS = [
  ['bass', 60],
  ['middle', 550],
  ['treble', 6000],
  ['presence', 9000],
] as const
const CHORD = createPowerChord()
const NOTE = createPluckedNote(196, { seconds: 0.4, amplitude: 0.14 })

const captureBytes = generateCapture('a2-lite')
const { loudnessDb } = await inspectCapture(captureBytes, createOfflineTransport)
const resource = await prepareCapture(captureBytes, { size: 1, loudnessDb }, createOfflineTransport)

describe('a built-in amp', () => {
  it.each(VOICES)('%s keeps aliasing 70 dB down at full gain', async (voicing) => {
    for (const sampleRate of [44_100, 48_000, 96_000]) {
      const { aliasingDb } = await measureDistortion('amp', {
        sampleRate,
        params: { voicing, gain: 100 },
      })
      expect(aliasingDb).toBeLessThan(-70)
    }
  })

  it.each(VOICES)('%s is within 4 dB of the captures’ loudness at any gain', async (voicing) => {
    for (const gain of [0, 50, 100]) {
      const { left } = await renderBlock('amp', CHORD, { params: { voicing, gain } })
      expect(Math.abs((await measureLoudnessDecibels(left)) - TARGET_LOUDNESS_DB)).toBeLessThan(4)
    }
  })

  it('distorts more with each voice from clean to high gain', async () => {
    let previousDb = -Infinity
    for (const voicing of ['clean', 'chime', 'crunch', 'lead', 'highGain']) {
      const { harmonicsDb } = await measureDistortion('amp', { params: { voicing, input: -18 } })
      expect(harmonicsDb, voicing).toBeGreaterThan(previousDb)
      previousDb = harmonicsDb
    }
  })

  it.each(TONE_CONTROLS)('raises %s around %i Hz', async (id, hertz) => {
    expect(await measureBoostDb({ params: { voicing: 'clean' } }, id, hertz)).toBeGreaterThan(6)
  })

  it('plays the average of a stereo input on both channels', async () => {
    const stereo = await renderBlock('amp', [scaleSignal(NOTE, 2), createSilence({ seconds: 0.4 })])
    const mono = await renderBlock('amp', NOTE)
    expect(measureErrorToSignalDecibels(stereo.right, mono.left)).toBe(-Infinity)
  })
})

describe('an amp with a capture', () => {
  it('passes audio through while its file is absent', async () => {
    const { left } = await renderBlock('amp', NOTE, { params: { voicing: 'capture' } })
    expect(measureErrorToSignalDecibels(left, NOTE)).toBe(-Infinity)
  })

  it('is silent from its first frame without input', async () => {
    expect(measurePeak(await renderCapture(createSilence({ seconds: 0.05 })))).toBeLessThan(1e-5)
  })

  it('removes the offset that distortion adds', async () => {
    const output = await renderCapture(createSine(200, { seconds: 0.6 }))
    expect(measureToneDecibels(sliceSeconds(output, 0.4), 0)).toBeLessThan(-90)
  })

  it('applies its input gain before the capture and its level after', async () => {
    const actual = await renderCapture(NOTE, { input: 20, level: -20 })
    const expected = scaleSignal(await renderCapture(scaleSignal(NOTE, 10)), 0.1)
    expect(measureErrorToSignalDecibels(actual, expected)).toBeLessThan(-90)
  })

  it.each(TONE_CONTROLS)('raises %s by its setting at %i Hz', async (id, hertz) => {
    const boostDb = await measureBoostDb({ resource, params: { voicing: 'capture' } }, id, hertz)
    expect(Math.abs(boostDb - 12)).toBeLessThan(1)
  })
})

async function renderCapture(input, params = {}) {
  return (await renderBlock('amp', input, { resource, params: { voicing: 'capture', ...params } }))
    .left
}

/** The level change at `hertz` when the parameter `id` goes from 0 to 12 dB. */
async function measureBoostDb(options, id, hertz) {
  const input = createSine(hertz, { seconds: 0.6, amplitude: 0.01 })
  const { left } = await renderBlock('amp', input, {
    ...options,
    changes: [{ frame: input.length / 2, params: { [id]: 12 } }],
  })
  return (
    measureToneDecibels(sliceSeconds(left, 0.45), hertz) -
    measureToneDecibels(sliceSeconds(left, 0.15, 0.3), hertz)
  )
}
