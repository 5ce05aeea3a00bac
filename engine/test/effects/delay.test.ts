import fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  estimateFrequency,
  findPeakIndex,
  measureCents,
  measureErrorToSignalDecibels,
  measurePeak,
  measureResponseDecibels,
} from '../support/measurements'
import { measurePitchSwingCents } from '../support/pitch-measurements'
import { renderBlock } from '../support/render-block'
import {
  concatenateSignals,
  createImpulse,
  createNoise,
  createSilence,
  createSine,
  sliceSeconds,
} from '../support/signals'

const impulse = createImpulse({ seconds: 0.35, amplitude: 0.01 })

test('the digital delay is an exact copy, late by the nearest whole number of samples', async () => {
  const anyTime = fc.integer({ min: 10, max: 2000 })
  const anyRate = fc.constantFrom(44_100, 48_000, 96_000)
  const burst = createNoise({ seconds: 0.02 })
  await fc.assert(
    fc.asyncProperty(anyTime, anyRate, async (time, sampleRate) => {
      const gap = new Float32Array(Math.round((time * sampleRate) / 1000))
      const { left } = await renderDelay(concatenateSignals(burst, gap), { time }, { sampleRate })
      expect(measureErrorToSignalDecibels(left, concatenateSignals(gap, burst))).toBeLessThan(-130)
    }),
    { numRuns: 15 }
  )
})

test.each([
  ['whole', 150, 1600],
  ['half', 100, 1200],
  ['dottedQuarter', 100, 900],
  ['quarter', 100, 600],
  ['quarterTriplet', 100, 400],
  ['dottedEighth', 100, 450],
  ['eighth', 100, 300],
  ['eighthTriplet', 100, 200],
  ['sixteenth', 100, 150],
])('a %s note at %i BPM delays by %i ms', async (sync, tempoBpm, milliseconds) => {
  const { left } = await renderDelay(createImpulse({ seconds: 2 }), { sync }, { tempoBpm })
  expect(findPeakIndex(left)).toBe(milliseconds * 48)
})

test('a note value longer than 2 s is halved', async () => {
  const { left } = await renderDelay(
    createImpulse({ seconds: 2 }),
    { sync: 'whole' },
    { tempoBpm: 80 }
  )
  expect(findPeakIndex(left)).toBe(1500 * 48)
})

test('a synced delay follows a tempo change', async () => {
  const input = concatenateSignals(new Float32Array(4800), impulse)
  const changes = [{ frame: 1000, tempoBpm: 200 }]
  const { left } = await renderDelay(input, { sync: 'quarter' }, { changes })
  expect(findPeakIndex(left)).toBe(4800 + 300 * 48)
})

test('each repeat is the one before times the feedback', async () => {
  const { left } = await renderDelay(createImpulse(), { time: 100, feedback: 50 })
  expect(listRepeatLevels(left)).toEqual([1, 0.5, 0.25, 0.125])
})

test('ping-pong repeats alternate between left and right', async () => {
  const { left, right } = await renderDelay(createImpulse(), {
    voicing: 'pingPong',
    time: 100,
    feedback: 50,
  })
  expect(listRepeatLevels(left)).toEqual([1, 0, 0.25, 0])
  expect(listRepeatLevels(right)).toEqual([0, 0.5, 0, 0.125])
})

test('the reverse delay plays a phrase backwards', async () => {
  const phrase = createNoise({ seconds: 0.08 })
  const input = concatenateSignals(phrase, createSilence({ seconds: 0.2 }))
  const { left } = await renderDelay(input, { voicing: 'reverse', time: 100 })
  const endFrame = 2 * 4800 + 1
  const repeat = left.slice(endFrame - phrase.length, endFrame)
  expect(measureErrorToSignalDecibels(repeat.reverse(), phrase)).toBeLessThan(-130)
})

test.each([
  [{ voicing: 'analog' }, 5000, 500],
  [{ voicing: 'tape' }, 9000, 500],
  [{ voicing: 'tape' }, 60, 500],
  [{ tone: 0 }, 5000, 100],
  [{ tone: 100 }, 100, 5000],
])('with %o each repeat loses more at %i Hz than at %i Hz', async (params, cutHertz, keptHertz) => {
  const { left } = await renderDelay(impulse, { ...params, time: 100, feedback: 50 })
  const [firstLoss, secondLoss] = [0.09, 0.19].map((start) => {
    const repeat = sliceSeconds(left, start, start + 0.1)
    return measureResponseDecibels(repeat, keptHertz) - measureResponseDecibels(repeat, cutHertz)
  })
  expect(firstLoss).toBeGreaterThan(8)
  expect(secondLoss).toBeGreaterThan(firstLoss + 8)
})

test.each(['analog', 'tape'])('Wobble varies the pitch of %s repeats', async (voicing) => {
  const steady = await renderDelay(createSine(1000), { voicing, time: 20, modulation: 0 })
  const wobbly = await renderDelay(createSine(1000), { voicing, time: 20, modulation: 100 })
  expect(measurePitchSwingCents(steady.left, 1000)).toBeLessThan(1)
  expect(measurePitchSwingCents(wobbly.left, 1000)).toBeGreaterThan(10)
})

test('a small time change bends the pitch of tape repeats', async () => {
  expect(await measureBendCents('tape', 130)).toBeLessThan(-100)
})

test.each([
  ['digital', 130],
  ['tape', 400],
])('a %s delay keeps its pitch when the time goes from 100 to %i ms', async (voicing, time) => {
  expect(await measureBendCents(voicing, time)).toBeCloseTo(0, 0)
})

test.each(['digital', 'analog', 'tape'])(
  '%s repeats die away at full feedback',
  async (voicing) => {
    const { left } = await renderDelay(createImpulse({ seconds: 3 }), {
      voicing,
      time: 10,
      feedback: 95,
    })
    expect(measurePeak(sliceSeconds(left, 2.9))).toBeLessThan(1e-5)
  }
)

function renderDelay(input, params, options = {}) {
  return renderBlock('delay', input, { params: { mix: 100, feedback: 0, ...params }, ...options })
}

function listRepeatLevels(samples) {
  return [1, 2, 3, 4].map((repeat) => Number(samples[repeat * 4800].toFixed(5)))
}

async function measureBendCents(voicing, time) {
  const changes = [{ frame: 24_000, params: { time } }]
  const { left } = await renderDelay(
    createSine(1000),
    { voicing, time: 100, modulation: 0 },
    { changes }
  )
  return measureCents(estimateFrequency(sliceSeconds(left, 0.58, 0.68)), 1000)
}
