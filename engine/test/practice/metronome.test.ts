import { createPreset } from '@tonekiln/rig/model/defaults'
import { createDefaultAccents } from '@tonekiln/rig/practice/meters'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { PracticeAction, PracticeEvent } from '../../protocol/practice'
import { measurePeak } from '../support/measurements'
import { findOnsets } from '../support/onsets'
import { createPracticeEngine } from '../support/practice-engine'

async function startMetronome(options = {}) {
  const engine = await createPracticeEngine(options)
  engine.perform(PracticeAction.ToggleMetronome)
  return engine
}

function listIntervals(onsets) {
  return onsets.slice(1).map((frame, index) => frame - onsets[index])
}

test('every click is on the nearest frame, at any tempo and block size', async () => {
  const tempos = fc.integer({ min: 300, max: 3000 }).map((tenths) => tenths / 10)
  const property = fc.asyncProperty(
    tempos,
    fc.integer({ min: 7, max: 4096 }),
    async (tempoBpm, blockSize) => {
      const engine = await startMetronome({ tempoBpm, blockSize })
      const onsets = findOnsets((await engine.play((3.5 * 60) / tempoBpm))[0])
      const errors = onsets.map((frame, index) =>
        Math.abs(frame - (index * 60 * 48_000) / tempoBpm)
      )
      expect(onsets).toHaveLength(4)
      expect(Math.max(...errors)).toBeLessThanOrEqual(0.5)
    }
  )
  await fc.assert(property, { numRuns: 6 })
})

test.each([
  ['5/4', 24_000, [0, 5]],
  ['6/8', 12_000, [0, 3, 6]],
  ['7/8', 12_000, [0, 2, 4, 7]],
])('%s accents its groups', async (timeSignature, pulseFrames, expectedAccents) => {
  const meter = { timeSignature, accents: createDefaultAccents(timeSignature) }
  const engine = await startMetronome({ settings: { meter } })
  const [output] = await engine.play(new Float32Array(8 * pulseFrames))
  const accents = findOnsets(output, measurePeak(output) * 0.85)
  expect(accents.map((frame) => Math.round(frame / pulseFrames))).toEqual(expectedAccents)
})

test('a silent pulse has no click and no subdivisions', async () => {
  const meter = { accents: ['strong', 'silent', 'normal', 'silent'] }
  const engine = await startMetronome({ settings: { meter, metronome: { subdivisionCount: 3 } } })
  expect(findOnsets((await engine.play(2))[0])).toEqual([0, 8000, 16_000, 48_000, 56_000, 64_000])
})

test('the trainer raises the tempo bar by bar until the target', async () => {
  const trainer = { isEnabled: true, stepBpm: 20, barInterval: 1, targetBpm: 230 }
  const engine = await startMetronome({ tempoBpm: 200, settings: { trainer } })
  const intervals = listIntervals(findOnsets((await engine.play(4.3))[0]))
  const tempos = [1, 5, 9, 13].map((index) => Math.round((60 * 48_000) / intervals[index]))
  expect(tempos).toEqual([200, 220, 230, 230])
})

test('a preset change moves the tempo without restarting the bar', async () => {
  const engine = await startMetronome()
  await engine.play(0.25)
  await engine.client.setPreset(createPreset({ tempoBpm: 60 }))
  expect(findOnsets((await engine.play(2))[0])).toEqual([
    expect.closeTo(24_000, -0.5),
    expect.closeTo(72_000, -0.5),
  ])
})

test('uneven taps set their mean tempo', async () => {
  const engine = await createPracticeEngine()
  const reportedTempos = []
  engine.client.connection.subscribe(PracticeEvent.TempoTapped, (reader) =>
    reportedTempos.push(reader.readF32())
  )
  for (const seconds of [0.62, 0.58, 0.6, 0.1]) {
    engine.perform(PracticeAction.TapTempo)
    await engine.play(seconds)
  }
  engine.perform(PracticeAction.ToggleMetronome)
  expect(reportedTempos.at(-1)).toBe(100)
  expect(findOnsets((await engine.play(1))[0])).toEqual([0, 28_800])
})

test('the mute silences the metronome', async () => {
  const engine = await startMetronome()
  engine.client.setMuted(true)
  expect(measurePeak((await engine.play(1))[0])).toBe(0)
})
