import { collectChunks } from '@tonekiln/rig/archive/byte-source'
import { createPreset } from '@tonekiln/rig/model/defaults'
import { expect, test, vi } from 'vitest'
import { LoopState, PracticeAction, PracticeEvent } from '../../protocol/practice'
import { decodeWav } from '../../src/audio-file/decode-wav'
import { encodeTake } from '../../src/practice/take'
import { MAX_LOOP_UNDO_STEPS } from '../../src/practice/take-history'
import {
  CLICK_LIMIT_DECIBELS,
  CLICK_TONE_HERTZ,
  measureClickDecibels,
  measureDipDecibels,
  measureErrorToSignalDecibels,
  measurePeak,
} from '../support/measurements'
import { createImpulses, findOnsets } from '../support/onsets'
import { createPracticeEngine } from '../support/practice-engine'
import {
  concatenateSignals,
  createNoise,
  createSine,
  mixSignals,
  sliceSeconds,
} from '../support/signals'

const SNAPPED = {
  looper: { isSnappedToBars: true, countInBars: 0 },
  metronome: { levelDb: -Infinity },
}

const createTakeNoise = (seconds, seed = 1) => createNoise({ seconds, seed, amplitude: 0.1 })

function expectIdentical(actual, expected) {
  expect(measureErrorToSignalDecibels(actual, expected)).toBe(-Infinity)
}

async function startLoop(samples, options = {}) {
  const engine = await createPracticeEngine(options)
  await engine.record(samples)
  return engine
}

async function pressSwitch(engine, holdSeconds, waitSeconds) {
  engine.perform(PracticeAction.PressLoopSwitch)
  await engine.play(holdSeconds)
  engine.perform(PracticeAction.ReleaseLoopSwitch)
  await engine.play(waitSeconds)
  return engine.status.loops[0].state
}

test.each([1.3, 9.1])('a free loop of %d s repeats exactly what was played', async (seconds) => {
  const played = createTakeNoise(seconds)
  const [output] = await (await startLoop(played)).play(seconds * 2)
  expectIdentical(
    sliceSeconds(output, 0.01, seconds - 0.01),
    sliceSeconds(played, 0.01, seconds - 0.01)
  )
  expectIdentical(output.subarray(played.length, -480), played.subarray(0, -480))
})

test('an overdub is added at the position where it was played', async () => {
  const [base, overdub] = [createTakeNoise(1), createTakeNoise(1, 2)]
  const engine = await startLoop(base)
  await engine.record(overdub)
  const [output] = await engine.play(1)
  expectIdentical(
    sliceSeconds(output, 0.02, 0.98),
    sliceSeconds(mixSignals(base, overdub), 0.02, 0.98)
  )
})

test.each([0.7, 7.6])('undo and redo restore a loop of %d s bit for bit', async (seconds) => {
  const engine = await startLoop(createTakeNoise(seconds))
  const playCycle = async () => sliceSeconds((await engine.play(seconds * 2))[0], seconds)
  await engine.record(createTakeNoise(seconds * 2, 2))
  const beforeOverdub = await playCycle()
  await engine.record(createTakeNoise(seconds, 3))
  const afterOverdub = await playCycle()
  engine.perform(PracticeAction.UndoLoop)
  expectIdentical(await playCycle(), beforeOverdub)
  engine.perform(PracticeAction.RedoLoop)
  expectIdentical(await playCycle(), afterOverdub)
})

test('undo leaves no gap while the earlier take loads', async () => {
  const engine = await startLoop(createSine(CLICK_TONE_HERTZ, { seconds: 2 }))
  await engine.record(new Float32Array(24_000))
  await engine.play(0.4)
  engine.perform(PracticeAction.UndoLoop)
  expect(measureDipDecibels((await engine.play(0.8))[0])).toBeGreaterThan(-1.5)
})

test('a cleared loop comes back with undo', async () => {
  const engine = await startLoop(createTakeNoise(1))
  await engine.play(0.5)
  const recorded = await engine.readLoop()
  engine.perform(PracticeAction.ClearLoop)
  expect(measurePeak(sliceSeconds((await engine.play(0.2))[0], 0.01))).toBe(0)
  engine.perform(PracticeAction.UndoLoop)
  await engine.play(0.1)
  expectIdentical(await engine.readLoop(), recorded)
})

test.each([
  ['a free loop', {}],
  ['a loop of a fractional bar length', SNAPPED],
])('%s has no click at its joins, its stop or its restart', async (_, settings) => {
  const engine = await createPracticeEngine({ tempoBpm: 133.3, settings })
  const tone = createSine(CLICK_TONE_HERTZ, { seconds: 2.2, amplitude: 0.3 })
  await engine.play(tone.subarray(0, 10_000))
  await engine.record(tone.subarray(10_000, 96_000))
  await engine.play(concatenateSignals(tone.subarray(96_000), new Float32Array(1000)))
  const [cycles] = await engine.play(8)
  engine.perform(PracticeAction.StopLoop)
  const [stop] = await engine.play(0.1)
  engine.perform(PracticeAction.PlayLoop)
  const [restart] = await engine.play(0.1)
  expect(measureClickDecibels(concatenateSignals(cycles, stop, restart))).toBeLessThan(
    CLICK_LIMIT_DECIBELS
  )
})

test('a count-in clicks for a bar before recording starts', async () => {
  const engine = await createPracticeEngine({ settings: { looper: { isSnappedToBars: true } } })
  engine.perform(PracticeAction.RecordLoop)
  expect(findOnsets((await engine.play(1.9))[0])).toEqual([0, 24_000, 48_000, 72_000])
  expect(engine.status.loops[0].state).toBe(LoopState.Armed)
  await engine.play(0.2)
  expect(engine.status.loops[0].state).toBe(LoopState.Recording)
})

test.each([1.4, 2.15])('a snapped take that is ended after %d s lasts one bar', async (seconds) => {
  const engine = await startLoop(createTakeNoise(seconds), { settings: SNAPPED })
  await engine.play(1)
  expect(engine.loops[0].history.current).toMatchObject({ frameCount: 96_000, lengthBeats: 4 })
})

test('notes that arrive a round trip late are recorded on the beat', async () => {
  const roundTripFrames = 1234
  const engine = await createPracticeEngine({ roundTripFrames, settings: SNAPPED })
  await engine.record(createImpulses(96_000, [roundTripFrames]))
  await engine.record(createImpulses(96_000, [48_000 + roundTripFrames]))
  expect(findOnsets((await engine.play(2))[0])).toEqual([0, 48_000])
})

test('metronome and drums stay out of the loop', async () => {
  const engine = await createPracticeEngine()
  engine.perform(PracticeAction.ToggleMetronome)
  engine.perform(PracticeAction.ToggleDrums)
  await engine.record(new Float32Array(48_000))
  await engine.play(0.5)
  expect(measurePeak(await engine.readLoop())).toBe(0)
})

test('the metronome takes its tempo from a free loop', async () => {
  const engine = await startLoop(new Float32Array(110_000))
  engine.perform(PracticeAction.ToggleMetronome)
  expect(findOnsets((await engine.play(2.4))[0])).toEqual([0, 27_500, 55_000, 82_500, 110_000])
})

test('a loop keeps its length through a change to a preset with another tempo', async () => {
  const engine = await startLoop(createImpulses(96_000, [100]), { settings: SNAPPED })
  await engine.client.setPreset(createPreset({ tempoBpm: 171 }))
  expect(findOnsets((await engine.play(5))[0])).toEqual([100, 96_100, 192_100])
})

test('a long loop plays on while the client is busy for 5 s at a time', async () => {
  const played = createTakeNoise(16)
  const [output] = await (await startLoop(played)).play(15, 240_000)
  expectIdentical(sliceSeconds(output, 0.01), sliceSeconds(played, 0.01, 15))
})

test('an overdub loses nothing while the client is busy for longer than the cache lasts', async () => {
  const [base, overdub] = [createTakeNoise(10), createTakeNoise(10, 2)]
  const engine = await startLoop(base)
  engine.perform(PracticeAction.RecordLoop)
  await engine.play(overdub, 9 * 48_000)
  engine.perform(PracticeAction.RecordLoop)
  const [output] = await engine.play(10)
  expectIdentical(
    sliceSeconds(output, 0.02, 9.98),
    sliceSeconds(mixSignals(base, overdub), 0.02, 9.98)
  )
})

test('one switch steps through record, play, overdub and play', async () => {
  const engine = await createPracticeEngine()
  const states = []
  for (let index = 0; index < 4; index++) states.push(await pressSwitch(engine, 0.1, 0.5))
  expect(states).toEqual([
    LoopState.Recording,
    LoopState.Playing,
    LoopState.Overdubbing,
    LoopState.Playing,
  ])
})

test('a double press stops the loop without adding an overdub', async () => {
  const engine = await startLoop(createTakeNoise(1))
  await engine.play(0.5)
  const take = engine.loops[0].history.current
  await pressSwitch(engine, 0.1, 0.1)
  expect(await pressSwitch(engine, 0.1, 0.5)).toBe(LoopState.Stopped)
  expect(engine.loops[0].history.current).toBe(take)
})

test('holding the switch undoes the last overdub', async () => {
  const engine = await startLoop(createTakeNoise(1))
  await engine.play(0.5)
  const firstTake = engine.loops[0].history.current
  await engine.record(createTakeNoise(1, 2))
  await engine.play(0.5)
  expect(await pressSwitch(engine, 1.2, 0.3)).toBe(LoopState.Playing)
  expect(engine.loops[0].history.current).toBe(firstTake)
})

test('holding the switch clears a stopped loop', async () => {
  const engine = await startLoop(createTakeNoise(1))
  engine.perform(PracticeAction.StopLoop)
  expect(await pressSwitch(engine, 1.2, 0.1)).toBe(LoopState.Empty)
})

test('a take closes at 5 minutes and is kept, without the engine growing', async () => {
  const engine = await createPracticeEngine({ sampleRate: 8000 })
  const onLimit = vi.fn()
  engine.client.connection.subscribe(PracticeEvent.LoopLimitReached, onLimit)
  // Growing the memory would detach this buffer, and make its length 0.
  const { buffer } = engine.transport.instance.inputs[0]
  const memoryBytes = buffer.byteLength
  const played = createNoise({ seconds: 300, sampleRate: 8000, amplitude: 0.1 })
  engine.perform(PracticeAction.RecordLoop)
  await engine.play(played)
  expectIdentical((await engine.play(1))[0], played.subarray(0, 8000))
  expect(engine.loops[0].history.current.frameCount).toBe(played.length)
  expect(onLimit).toHaveBeenCalledOnce()
  expect(buffer.byteLength).toBe(memoryBytes)
})

test('a take is kept when the engine goes away during it', async () => {
  const engine = await createPracticeEngine()
  const played = createTakeNoise(2)
  engine.perform(PracticeAction.RecordLoop)
  await engine.play(played)
  engine.disconnectLoops[0]()
  expectIdentical(sliceSeconds(await engine.readLoop(), 0, 1.7), sliceSeconds(played, 0, 1.7))
})

test('audio that leaves the undo history is freed', async () => {
  const engine = await startLoop(createTakeNoise(0.5))
  for (let index = 0; index < MAX_LOOP_UNDO_STEPS + 5; index++)
    await engine.record(new Float32Array(60_000))
  await engine.play(0.6)
  expect(engine.storedBlockCount).toBe(MAX_LOOP_UNDO_STEPS + 1)
})

test('the exported WAV file holds the loop', async () => {
  const engine = await startLoop(createTakeNoise(3))
  await engine.play(0.5)
  const { channels, sampleRate } = decodeWav(
    await collectChunks(encodeTake(engine.loops[0].history.current))
  )
  expect(sampleRate).toBe(48_000)
  expectIdentical(channels[1], await engine.readLoop())
})
