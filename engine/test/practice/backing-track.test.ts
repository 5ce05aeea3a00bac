import { addScene } from '@tonekiln/rig/edits/scene-edits'
import { createPreset } from '@tonekiln/rig/model/defaults'
import { expect, test, vi } from 'vitest'
import { PAGE_FRAMES } from '../../protocol/paged-audio'
import { PracticeAction } from '../../protocol/practice'
import { encodeSeek } from '../../src/practice/practice-commands'
import {
  CLICK_LIMIT_DECIBELS,
  CLICK_TONE_HERTZ,
  measureClickDecibels,
  measureErrorToSignalDecibels,
} from '../support/measurements'
import { createImpulses, findOnsets } from '../support/onsets'
import { createPracticeEngine, STRETCH_WARM_UP_FRAMES } from '../support/practice-engine'
import { concatenateSignals, createNoise, createSilence, createSine } from '../support/signals'

const CUES = [
  { timeSec: 0.501, sceneIndex: 2 },
  { timeSec: 1.5, sceneIndex: 3 },
]
const REGION = { isLooping: true, loopStart: 0.3, loopEnd: 0.8013 }
const TONE = createSine(CLICK_TONE_HERTZ, { seconds: 4 })

async function startTrack(samples, fields = {}) {
  const engine = await createPracticeEngine({
    preset: { ...addScene(addScene(createPreset())), activeScene: 1 },
  })
  const scenes = []
  engine.client.on('selection', ({ activeScene }) => scenes.push(activeScene))
  const changeTrack = await engine.openTrack([samples], fields)
  const seek = (seconds) => engine.client.connection.send([encodeSeek(seconds * 48_000)])
  engine.perform(PracticeAction.ToggleBackingTrack)
  return { engine, scenes, changeTrack, seek }
}

const startCuedTrack = (fields) =>
  startTrack(createSilence({ seconds: 3 }), { cues: CUES, ...fields })

test.each([{}, { keyShift: 2, tempoPct: 85 }])(
  'the loop point has no click with %o',
  async (fields) => {
    const { engine } = await startTrack(TONE, { ...REGION, ...fields })
    await engine.play(0.3)
    expect(measureClickDecibels((await engine.play(2))[0])).toBeLessThan(CLICK_LIMIT_DECIBELS)
  }
)

test('a loop region repeats at exactly its length', async () => {
  const { engine } = await startTrack(createImpulses(96_000, [14_400]), REGION)
  expect(findOnsets((await engine.play(1.5))[0])).toEqual([14_400, 38_462, 62_524])
})

test('live changes, a seek and a pause do not click', async () => {
  const { engine, changeTrack, seek } = await startTrack(TONE)
  const togglePlayback = () => engine.perform(PracticeAction.ToggleBackingTrack)
  const changes = [
    () => changeTrack({}),
    () => changeTrack({ tempoPct: 60 }),
    () => changeTrack({ keyShift: 1 }),
    () => seek(1.234),
    () => changeTrack({ keyShift: 0, tempoPct: 100 }),
    togglePlayback,
    togglePlayback,
  ]
  const slices = []
  for (const change of changes) {
    change()
    slices.push((await engine.play(0.3))[0])
  }
  expect(measureClickDecibels(concatenateSignals(...slices).subarray(4800))).toBeLessThan(
    CLICK_LIMIT_DECIBELS
  )
})

test.each([100, 73, 150])(
  'a cue fires in the buffer that holds its time at %i%',
  async (tempoPct) => {
    const { engine, scenes } = await startCuedTrack({ tempoPct })
    const cueFrame =
      (0.501 * 48_000) / (tempoPct / 100) + (tempoPct === 100 ? 0 : STRETCH_WARM_UP_FRAMES)
    await engine.play(new Float32Array(Math.floor(cueFrame / 128) * 128))
    expect(scenes).toEqual([])
    await engine.play(new Float32Array(128))
    expect(scenes).toEqual([2])
  }
)

test('a cue stays on its time after a tempo change', async () => {
  const { engine, scenes, changeTrack } = await startCuedTrack()
  await engine.play(1)
  changeTrack({ tempoPct: 50 })
  await engine.play(0.998)
  expect(scenes).toEqual([2])
  await engine.play(0.004)
  expect(scenes).toEqual([2, 3])
})

test('a seek selects the scene that belongs to the new position', async () => {
  const { engine, scenes, seek } = await startCuedTrack()
  for (const seconds of [2, 1, 0]) {
    seek(seconds)
    await engine.play(0.1)
  }
  expect(scenes).toEqual([3, 2, 1])
})

test('each pass of a loop region repeats its scene changes', async () => {
  const { engine, scenes } = await startCuedTrack({ isLooping: true, loopStart: 1, loopEnd: 2 })
  await engine.play(3.2)
  expect(scenes).toEqual([2, 3, 2, 3, 2])
})

test('a cue for a scene that the preset lacks does nothing', async () => {
  const { engine, scenes } = await startCuedTrack({ cues: [{ timeSec: 0.1, sceneIndex: 7 }] })
  await engine.play(0.3)
  expect(scenes).toEqual([])
})

test('a track stops at its end and returns to its start', async () => {
  const { engine } = await startTrack(createNoise({ seconds: 0.3 }))
  await engine.play(0.5)
  expect(engine.status).toMatchObject({ isBackingPlaying: false, backingFrame: 0 })
})

test('a track plays on while the client is busy for 10 s at a time', async () => {
  const track = createNoise({ seconds: 30 })
  const [output] = await (await startTrack(track)).engine.play(30, 480_000)
  expect(measureErrorToSignalDecibels(output, track)).toBe(-Infinity)
})

test('the engine takes under 16 MB of a 20-minute track', async () => {
  const engine = await createPracticeEngine()
  const readFrames = vi.fn(async (_, frameCount) => [0, 1].map(() => new Float32Array(frameCount)))
  await engine.openTrack({ channelCount: 2, frameCount: 20 * 60 * 48_000, readFrames })
  await engine.play(1)
  const megabytes = (readFrames.mock.calls.length * PAGE_FRAMES * 8) / 2 ** 20
  expect(megabytes).toBeGreaterThan(1)
  expect(megabytes).toBeLessThan(16)
})
