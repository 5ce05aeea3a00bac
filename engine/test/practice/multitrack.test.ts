import fc from 'fast-check'
import { expect, test } from 'vitest'
import { LoopState, PracticeAction, PracticeCommand } from '../../protocol/practice'
import { encodeCommand } from '../../src/packets'
import { encodeDrumPattern } from '../../src/practice/practice-commands'
import { measurePeak } from '../support/measurements'
import { createImpulses, findOnsets } from '../support/onsets'
import { createPracticeEngine } from '../support/practice-engine'
import { createNoise } from '../support/signals'

const SNAPPED = {
  looper: { isSnappedToBars: true, countInBars: 0 },
  metronome: { levelDb: -Infinity },
}
const TRACK_INDICES = [0, 1, 2, 3]

function createSoloMixes(soloIndex, pan = 0) {
  return TRACK_INDICES.map((index) => ({ levelDb: 0, pan, isMuted: index !== soloIndex }))
}

/** Track 1 lasts 1 s and is marked by 0.1; track 2 lasts 0.5 s and is marked by 0.2. */
async function recordSong(parts) {
  const engine = await createPracticeEngine({
    settings: { loopSong: { isSongOrder: true, parts } },
  })
  engine.perform(PracticeAction.RecordLoop, 0)
  await engine.play(createImpulses(48_000, [1000], 0.1))
  await engine.record(createImpulses(24_000, [1000], 0.2), 1)
  engine.perform(PracticeAction.ToggleAllLoops)
  await engine.play(0.5)
  return engine
}

function listMarks(output) {
  return findOnsets(output).map((frame) => [
    (frame - 1000) / 48_000,
    Math.round(output[frame] * 10),
  ])
}

test('after an hour at 133.3 BPM and 44.1 kHz, click, drums and four loops are within a sample', async () => {
  const barFrames = (4 * 60 * 44_100) / 133.3
  const engine = await createPracticeEngine({
    sampleRate: 44_100,
    tempoBpm: 133.3,
    settings: SNAPPED,
  })
  let frame = 0
  async function playUntilBar(bar, impulseBars = []) {
    const startFrame = frame
    frame = Math.round(bar * barFrames)
    const impulseFrames = impulseBars.map((index) => Math.round(index * barFrames) - startFrame)
    const [output] = await engine.play(createImpulses(frame - startFrame, impulseFrames))
    return findOnsets(output, 1e-4, 10_000).map((onset) => onset + startFrame)
  }
  function setMix(metronomeDb, drumsDb, loopMixes) {
    engine.configure({
      meter: { accents: ['strong', 'silent', 'silent', 'silent'] },
      metronome: { levelDb: metronomeDb },
      drums: { levelDb: drumsDb, fillInterval: 0 },
      loopMixes,
    })
    engine.client.connection.send([
      encodeDrumPattern({ swungNote: 'none', lines: { stick: 'X|.|.|.' } }),
    ])
  }

  setMix(-6, -6, undefined)
  engine.perform(PracticeAction.ToggleMetronome)
  engine.perform(PracticeAction.ToggleDrums)
  for (const [trackIndex, barCount] of [1, 2, 4, 3].entries()) {
    const startBar = 8 * (trackIndex + 1)
    await playUntilBar(startBar - 0.5)
    engine.perform(PracticeAction.RecordLoop, trackIndex)
    await playUntilBar(startBar + barCount - 0.5, [startBar])
    engine.perform(PracticeAction.RecordLoop, trackIndex)
  }
  await playUntilBar(40.5)
  const { instance } = engine.transport
  for (const endFrame = frame + 3600 * 44_100; frame < endFrame; frame += 4096) {
    instance.process(4096, 0, 2)
    instance.drainEvents(() => {})
  }

  const silence = createSoloMixes(-1)
  const solos = TRACK_INDICES.map((index) => [-Infinity, -Infinity, createSoloMixes(index)])
  for (const mix of [[0, -Infinity, silence], [-Infinity, 0, silence], ...solos]) {
    setMix(...mix)
    const bar = Math.ceil(frame / barFrames) + 0.7
    await playUntilBar(bar)
    const [onset] = await playUntilBar(bar + 4)
    expect(Math.abs(onset - Math.round(onset / barFrames) * barFrames)).toBeLessThanOrEqual(1)
  }
})

test('in sync, a new track starts with the first and lasts a multiple of it', async () => {
  const engine = await createPracticeEngine()
  await engine.record(new Float32Array(50_000))
  await engine.play(new Float32Array(30_000))
  await engine.record(createImpulses(95_000, [20_777]), 1)
  expect(findOnsets((await engine.play(4))[0])).toEqual([25_777, 125_777])
})

test('in sync, a stopped track rejoins in phase', async () => {
  const engine = await createPracticeEngine()
  await engine.record(createImpulses(48_000, [40_000]))
  await engine.record(new Float32Array(48_000), 1)
  engine.perform(PracticeAction.StopLoop, 0)
  await engine.play(1.5)
  engine.perform(PracticeAction.PlayLoop, 0)
  expect(findOnsets((await engine.play(1))[0])).toEqual([16_000])
})

test('a track that is panned left is silent on the right', async () => {
  const engine = await createPracticeEngine({ settings: { loopMixes: createSoloMixes(0, -100) } })
  await engine.record(createImpulses(24_000, [5000]))
  expect((await engine.play(0.5)).map(measurePeak)).toEqual([expect.closeTo(0.2 * Math.SQRT2), 0])
})

test('the song order plays its parts back to back, and skips empty tracks', async () => {
  const engine = await recordSong([
    { trackNumber: 2, repeatCount: 2 },
    { trackNumber: 3, repeatCount: 1 },
    { trackNumber: 1, repeatCount: 1 },
  ])
  engine.perform(PracticeAction.ToggleAllLoops)
  expect(listMarks((await engine.play(2.4))[0])).toEqual([
    [0, 2],
    [0.5, 2],
    [1, 1],
    [2, 2],
  ])
})

test('in song order, a chosen track takes over at the end of the playing one', async () => {
  const engine = await recordSong([])
  engine.perform(PracticeAction.PlayLoop, 0)
  await engine.play(0.5)
  engine.perform(PracticeAction.PlayLoop, 1)
  expect(listMarks((await engine.play(1.9))[0])).toEqual([
    [0.5, 2],
    [1, 2],
    [1.5, 2],
  ])
})

test('without Pro, only the first track records', async () => {
  const engine = await createPracticeEngine({ isPro: false })
  await engine.record(createNoise({ seconds: 0.5 }), 1)
  expect(measurePeak((await engine.play(0.5))[0])).toBe(0)
})

test('after any actions, each track plays exactly the take that the client holds', async () => {
  const steps = fc.array(
    fc.record({
      action: fc.oneof(
        fc.constant(PracticeAction.RecordLoop),
        fc.integer({ min: PracticeAction.PressLoopSwitch, max: PracticeAction.ToggleAllLoops })
      ),
      trackIndex: fc.integer({ min: 0, max: 1 }),
      seconds: fc.constantFrom(0, 0.05, 0.3, 1.1),
    }),
    { minLength: 8, maxLength: 30 }
  )
  const engine = await createPracticeEngine({
    sampleRate: 8000,
    tempoBpm: 240,
    roundTripFrames: 90,
  })
  const property = fc.asyncProperty(
    steps,
    fc.boolean(),
    fc.boolean(),
    async (sequence, isSnappedToBars, isSongOrder) => {
      engine.loops.forEach((loop) => loop.replaceTake(undefined))
      engine.configure({ ...SNAPPED, looper: { isSnappedToBars }, loopSong: { isSongOrder } })
      for (const { action, trackIndex, seconds } of sequence) {
        engine.perform(action, trackIndex)
        await engine.play(createNoise({ seconds, sampleRate: 8000, amplitude: 0.01 }))
      }
      for (const trackIndex of [0, 1]) {
        engine.perform(PracticeAction.StopAll)
        await engine.play(20)
        const take = engine.loops[trackIndex].history.current
        expect(engine.status.loops[trackIndex].state).toBe(
          take ? LoopState.Stopped : LoopState.Empty
        )
        if (!take) continue
        const stored = await engine.readLoop(trackIndex)
        engine.perform(PracticeAction.PlayLoop, trackIndex)
        const [output] = await engine.play(new Float32Array(stored.length - 200))
        expect(
          measurePeak(output.map((sample, index) => sample - stored[index]).subarray(100))
        ).toBe(0)
      }
    }
  )
  await fc.assert(property, { numRuns: 30 })
})

test('arbitrary practice commands never trap the engine or make it output a non-finite sample', async () => {
  const engine = await createPracticeEngine({ allowsRefusals: true, sampleRate: 8000 })
  const codes = fc.integer({
    min: PracticeCommand.PerformAction,
    max: PracticeCommand.SeekBackingTrack,
  })
  const field = fc.oneof(
    fc.integer({ min: -1, max: 18 }),
    fc.integer(),
    fc.record({ f32: fc.float() })
  )
  const property = fc.asyncProperty(
    codes,
    fc.array(field, { maxLength: 16, size: 'max' }),
    async (code, fields) => {
      engine.client.connection.send([encodeCommand(code, ...fields)])
      expect(measurePeak((await engine.play(0.02))[0])).toBeLessThan(1)
    }
  )
  await fc.assert(property, { numRuns: 500 })
})
