import { DRUM_PATTERNS } from '@tonekiln/rig/practice/drum-patterns'
import { createDefaultAccents } from '@tonekiln/rig/practice/meters'
import { expect, test } from 'vitest'
import { PracticeAction } from '../../protocol/practice'
import { encodeDrumPattern } from '../../src/practice/practice-commands'
import {
  computeSpectrum,
  measureBandDecibels,
  measurePeak,
  measureRmsDecibels,
} from '../support/measurements'
import { findOnsets } from '../support/onsets'
import { createPracticeEngine } from '../support/practice-engine'
import { sliceSeconds } from '../support/signals'

async function startDrums(lines, drums = {}, options = {}) {
  const engine = await createPracticeEngine({
    ...options,
    settings: { drums: { fillInterval: 0, ...drums } },
  })
  engine.client.connection.send([encodeDrumPattern({ swungNote: 'eighth', lines })])
  engine.perform(PracticeAction.ToggleDrums)
  return engine
}

function measureTreble(samples, startSeconds) {
  const spectrum = computeSpectrum(sliceSeconds(samples, startSeconds, startSeconds + 0.2))
  return measureBandDecibels(spectrum, 4000, 12_000)
}

test('every pattern plays at a usable level, below the limiter', async () => {
  const engine = await createPracticeEngine({ tempoBpm: 200 })
  engine.perform(PracticeAction.ToggleDrums)
  for (const { id, timeSignature } of DRUM_PATTERNS) {
    const meter = { timeSignature, accents: createDefaultAccents(timeSignature) }
    engine.configure({ meter, drums: { patternId: id, fillInterval: 4 } })
    const peak = measurePeak((await engine.play(1.8))[0])
    expect(peak, id).toBeGreaterThan(0.08)
    expect(peak, id).toBeLessThan(0.85)
  }
})

test.each([
  ['kick', 35, 160],
  ['floorTom', 60, 200],
  ['snare', 150, 9000],
  ['hat', 3000, 20_000],
  ['ride', 2000, 20_000],
])('most of the %s lies between %i and %i Hz', async (name, lowHertz, highHertz) => {
  const engine = await startDrums({ [name]: '.X.. .... .... ....' })
  const spectrum = computeSpectrum((await engine.play(0.3))[0])
  expect(measureBandDecibels(spectrum, lowHertz, highHertz)).toBeGreaterThan(
    measureBandDecibels(spectrum, 0, 24_000) - 1
  )
})

test('a ghost note is far softer than an accent', async () => {
  const [output] = await (await startDrums({ snare: 'g... .... X... ....' })).play(2)
  const accentDecibels = measureRmsDecibels(sliceSeconds(output, 1, 1.1))
  expect(measureRmsDecibels(sliceSeconds(output, 0, 0.1))).toBeLessThan(accentDecibels - 12)
})

test('swing delays the second eighth of a beat', async () => {
  const engine = await startDrums({ stick: '..X. .... .... ....' }, { swingPercent: 62.5 })
  expect(findOnsets((await engine.play(0.5))[0], 0)).toEqual([15_000])
})

test('a closed hi-hat chokes the open one', async () => {
  const openHat = 'X... .... .... ....'
  const [ringing] = await (await startDrums({ openHat })).play(0.8)
  const [choked] = await (await startDrums({ openHat, hat: '..g. .... .... ....' })).play(0.8)
  expect(measureTreble(choked, 0.5)).toBeLessThan(measureTreble(ringing, 0.5) - 20)
})

test('a requested fill ends the bar, and a crash starts the next', async () => {
  const engine = await startDrums({ kick: 'X... .... .... ....' })
  engine.perform(PracticeAction.PlayFill)
  const [output] = await engine.play(3)
  expect(measureRmsDecibels(sliceSeconds(output, 1, 2))).toBeGreaterThan(-30)
  expect(measureTreble(output, 2.5)).toBeGreaterThan(measureTreble(output, 0.5) + 40)
})

test('automatic fills come in the last bar of each phrase', async () => {
  const engine = await startDrums({ kick: 'X... .... .... ....' }, { fillInterval: 4 })
  const [output] = await engine.play(8)
  const hasFill = (bar) => measureRmsDecibels(sliceSeconds(output, bar * 2 + 1, bar * 2 + 2)) > -40
  expect([0, 1, 2, 3].map(hasFill)).toEqual([false, false, false, true])
})

test('the kit is equally loud at 44.1 and 96 kHz', async () => {
  const levels = []
  for (const sampleRate of [44_100, 96_000]) {
    const engine = await startDrums(
      { hat: 'XXXX XXXX XXXX XXXX', snare: '.... o... .... o...' },
      {},
      { sampleRate }
    )
    levels.push(measureRmsDecibels((await engine.play(2))[0]))
  }
  expect(Math.abs(levels[0] - levels[1])).toBeLessThan(1)
})
