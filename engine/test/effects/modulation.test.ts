import { describe, expect, test } from 'vitest'
import {
  estimateFrequency,
  findPeakIndex,
  measureDipDecibels,
  measureEnvelope,
  measureErrorToSignalDecibels,
  measureResponseDecibels,
  measureRmsDecibels,
} from '../support/measurements'
import { measurePitchSwingCents } from '../support/pitch-measurements'
import { renderBlock } from '../support/render-block'
import { measureCorrelation } from '../support/reverb-measurements'
import {
  createImpulse,
  createNoise,
  createPluckedNote,
  createSine,
  mixSignals,
  sliceSeconds,
} from '../support/signals'
import { VOICINGS } from '../support/voicings'

const ENVELOPE_RATE = 200
const tone = createSine(1000)
const impulse = createImpulse({ seconds: 0.05 })
const chord = mixSignals(...[110, 165, 262, 392].map((hertz) => createPluckedNote(hertz)))

test.each(VOICINGS.filter(({ definition }) => definition.category === 'modulation'))(
  '$name keeps the loudness of a chord within 3 dB',
  async ({ definition: { type }, params }) => {
    const speed = type === 'rotary' ? { speed: 'fast' } : { rate: 4 }
    const { left } = await renderBlock(type, chord, { params: { ...params, ...speed } })
    expect(Math.abs(measureRmsDecibels(left) - measureRmsDecibels(chord))).toBeLessThan(3)
  }
)

test.each(['chorus', 'flanger', 'phaser', 'tremolo', 'rotary'])(
  'Width takes the %s from mono to stereo',
  async (type) => {
    const narrow = await renderBlock(type, chord, { params: { width: 0 } })
    const wide = await renderBlock(type, chord, { params: { width: 100 } })
    expect(measureErrorToSignalDecibels(narrow.left, narrow.right)).toBeLessThan(-120)
    expect(measureErrorToSignalDecibels(wide.left, wide.right)).toBeGreaterThan(-10)
  }
)

describe('tremolo', () => {
  test.each(['bias', 'optical', 'harmonic', 'square'])('%s pulses at its rate', async (voicing) => {
    const { left } = await renderBlock('tremolo', createSine(4000), {
      params: { voicing, rate: 7 },
    })
    expect(measurePulseHertz(left)).toBeCloseTo(7, 1)
  })

  test('follows the tempo', async () => {
    const { left } = await renderBlock('tremolo', tone, {
      params: { sync: 'sixteenth' },
      tempoBpm: 90,
    })
    expect(measurePulseHertz(left)).toBeCloseTo(6, 1)
  })

  test('halves the level at half depth', async () => {
    const { left } = await renderBlock('tremolo', tone, { params: { depth: 50 } })
    expect(measureDipDecibels(left)).toBeCloseTo(-6, 0)
  })

  test('harmonic pulses lows and highs in turn', async () => {
    const params = { voicing: 'harmonic' }
    const lows = await renderBlock('tremolo', createSine(100), { params })
    const highs = await renderBlock('tremolo', createSine(4000), { params })
    expect(measureCorrelation(extractPulses(lows.left), extractPulses(highs.left))).toBeLessThan(
      -0.9
    )
  })
})

test.each([3, 6])('vibrato at half depth bends by 50 cents at a rate of %i Hz', async (rate) => {
  const { left } = await renderBlock('vibrato', tone, { params: { rate, depth: 50 } })
  expect(measurePitchSwingCents(left, 1000)).toBeCloseTo(50, -1)
})

test.each([
  ['analog', 1],
  ['spatial', 2],
  ['ensemble', 3],
])('the %s chorus has %i delayed voices', async (voicing, voiceCount) => {
  const { left } = await renderBlock('chorus', impulse, { params: { voicing, depth: 0, mix: 100 } })
  expect(countRunsAbove(left, 0.1)).toBe(voiceCount)
})

test('the chorus detunes its voice by 5 to 25 cents by default', async () => {
  const { left } = await renderBlock('chorus', tone, { params: { mix: 100 } })
  expect(measurePitchSwingCents(left, 1000)).toBeGreaterThan(5)
  expect(measurePitchSwingCents(left, 1000)).toBeLessThan(25)
})

describe('flanger', () => {
  test('has the notches of a 2 ms comb filter at the middle of its range', async () => {
    const { left } = await renderBlock('flanger', impulse, { params: { depth: 0, feedback: 0 } })
    const isNotched = [250, 500, 750, 1000].map(
      (hertz) => measureResponseDecibels(left, hertz) < -40
    )
    expect(isNotched).toEqual([true, false, true, false])
  })

  test.each([60, -60])(
    'with feedback of %i percent scales each pass by as much',
    async (feedback) => {
      const { left } = await renderBlock('flanger', impulse, {
        params: { depth: 0, feedback, mix: 100 },
      })
      const delayFrames = findPeakIndex(left)
      expect(left[2 * delayFrames] / left[delayFrames]).toBeCloseTo(feedback / 100)
    }
  )

  test('tape cancels every frequency as it passes through zero', async () => {
    const { left } = await renderBlock('flanger', createNoise(), { params: { voicing: 'tape' } })
    expect(measureDipDecibels(left)).toBeLessThan(-10)
  })
})

test.each([
  ['fourStage', 2],
  ['eightStage', 4],
])('the %s phaser has %i notches', async (voicing, notchCount) => {
  const { left } = await renderBlock('phaser', impulse, {
    params: { voicing, depth: 0, feedback: 0 },
  })
  const losses = Array.from(
    { length: 200 },
    (_, step) => -measureResponseDecibels(left, 40 * 1.03 ** step)
  )
  expect(countRunsAbove(losses, 15)).toBe(notchCount)
})

describe('rotary', () => {
  test.each([
    ['horn', 3000, 6.7],
    ['drum', 100, 5.7],
  ])('at the fast speed the %s pulses a %i Hz tone at %d Hz', async (_, hertz, expectedHertz) => {
    const { left } = await renderBlock('rotary', createSine(hertz), { params: { speed: 'fast' } })
    expect(measurePulseHertz(left)).toBeCloseTo(expectedHertz, 1)
  })

  test('the horn reaches its speed before the drum', async () => {
    const changes = [{ frame: 128, params: { speed: 'fast' } }]
    const horn = await renderBlock('rotary', createSine(3000, { seconds: 2 }), { changes })
    const drum = await renderBlock('rotary', createSine(100, { seconds: 2 }), { changes })
    expect(measurePulseHertz(sliceSeconds(horn.left, 1))).toBeGreaterThan(0.95 * 6.7)
    expect(measurePulseHertz(sliceSeconds(drum.left, 1))).toBeLessThan(0.75 * 5.7)
  })
})

/** The envelope, less its mean. */
function extractPulses(samples) {
  const envelope = measureEnvelope(samples, 48_000 / ENVELOPE_RATE)
  const mean = envelope.reduce((sum, level) => sum + level) / envelope.length
  return envelope.map((level) => level - mean)
}

function measurePulseHertz(samples) {
  return estimateFrequency(extractPulses(samples), { sampleRate: ENVELOPE_RATE, lowHertz: 1 })
}

function countRunsAbove(values, threshold) {
  return values.filter((value, index) => value > threshold && !(values[index - 1] > threshold))
    .length
}
