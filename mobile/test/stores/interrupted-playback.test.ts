import { LoopState, PracticeAction } from '@tonekiln/engine/protocol/practice'
import { expect, test, vi } from 'vitest'
import { BUFFER_FRAMES, SAMPLE_RATE } from '@/stores/audio-settings'
import { getPlayheadSeconds, seekBackingTrack } from '@/stores/practice/backing-tracks'
import { performAction, usePracticeStatus } from '@/stores/practice/engine-status'
import { saveSetting } from '@/stores/settings'
import { INTERFACE, MICROPHONE } from '../support/fake-hardware'
import { startPractice } from '../support/test-practice'

const getStatus = usePracticeStatus.getState

async function changeStream({ hardware }, setting, value) {
  const previousStream = hardware.stream
  await saveSetting(setting, value)
  await vi.waitUntil(() => hardware.stream && hardware.stream !== previousStream)
}

test.each([
  ['the metronome', PracticeAction.ToggleMetronome, { isMetronomeOn: true, areDrumsOn: false }],
  ['the drums', PracticeAction.ToggleDrums, { isMetronomeOn: false, areDrumsOn: true }],
])('a buffer change resumes %s', async (_, action, expectedStatus) => {
  const app = await startPractice()
  performAction(action)
  await app.waitUntil((peak) => peak > 0.01)
  await changeStream(app, BUFFER_FRAMES, 512)
  await app.waitUntil((peak) => peak > 0.01)
  expect(getStatus()).toMatchObject(expectedStatus)
})

test('a buffer change resumes only the loops that were playing', async () => {
  const app = await startPractice({ isPro: true })
  await app.record(0)
  await app.record(1)
  await app.waitForState(1, LoopState.Playing)
  performAction(PracticeAction.StopLoop, 0)
  await app.waitForState(0, LoopState.Stopped)
  await changeStream(app, BUFFER_FRAMES, 512)
  await app.waitForState(1, LoopState.Playing)
  expect(getStatus().loops[0].state).toBe(LoopState.Stopped)
})

test('a rate change resumes the backing track at the same time', async () => {
  const app = await startPractice({ isPro: true })
  await app.playSong()
  seekBackingTrack(0.25)
  await app.waitUntil(() => getPlayheadSeconds() >= 0.25)
  await changeStream(app, SAMPLE_RATE, 96_000)
  await app.waitUntil(() => getStatus().isBackingPlaying)
  expect(getPlayheadSeconds()).toBeCloseTo(0.29, 1)
})

test('the drums stay off when an unplugged interface returns', async () => {
  const app = await startPractice()
  performAction(PracticeAction.ToggleDrums)
  await app.waitUntil((peak) => peak > 0.01)
  await app.hardware.applyChange({ inputs: [MICROPHONE] })
  await app.hardware.applyChange({ inputs: [INTERFACE, MICROPHONE] })
  await app.hardware.render(new Float32Array(4800))
  expect(getStatus().areDrumsOn).toBe(false)
})
