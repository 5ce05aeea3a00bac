import { createFileReference } from '@tonekiln/rig/model/library'
import { expect, test, vi } from 'vitest'
import { generateCapture } from '../../../engine/test/support/captures'
import {
  measureErrorToSignalDecibels,
  measurePeak,
} from '../../../engine/test/support/measurements'
import { createChainPreset, createTestBlock } from '../../../engine/test/support/presets'
import { createSine, sliceSeconds } from '../../../engine/test/support/signals'
import { createFakeHardware } from '../support/fake-hardware'
import { startTestAudio } from '../support/test-audio'
import { setMuted } from '@/stores/audio'
import { requireEngineClient } from '@/stores/engine'
import { importLibraryFile } from '@/stores/library'

let nextSeed = 1

/** The capture is one that no other test has warmed up. */
async function startWithCapture({ needsWarmUp }) {
  const audio = await startTestAudio(createFakeHardware({ needsWarmUp }))
  const bytes = generateCapture('a1-feather', { seed: nextSeed++ })
  const { file } = await importLibraryFile({ name: 'Amp.nam', bytes })
  const block = createTestBlock('amp', { voicing: 0 }, { file: createFileReference(file) })
  const playCapture = () => requireEngineClient().setPreset(createChainPreset([block]))
  return { ...audio, playCapture }
}

function countWarmUps(runJob) {
  return runJob.mock.calls.filter(([name]) => name === 'warmUpCapture').length
}

test('a capture is warmed up once, also when the engine restarts', async () => {
  const { jobs, playCapture, restart } = await startWithCapture({ needsWarmUp: true })
  const runJob = vi.spyOn(jobs, 'runJob')
  await playCapture()
  await restart()
  await playCapture()
  expect(countWarmUps(runJob)).toBe(1)
  expect(runJob.mock.settledResults.map(({ type }) => type)).not.toContain('rejected')
})

test('a native engine gets a capture without a warm-up', async () => {
  const { jobs, playCapture } = await startWithCapture({ needsWarmUp: false })
  const runJob = vi.spyOn(jobs, 'runJob')
  await playCapture()
  expect(countWarmUps(runJob)).toBe(0)
})

test('a capture plays when its warm-up fails', async () => {
  const { jobs, hardware, playCapture } = await startWithCapture({ needsWarmUp: true })
  const { runJob } = jobs
  vi.spyOn(jobs, 'runJob').mockImplementation((name, input) =>
    name === 'warmUpCapture' ? Promise.reject(new Error('No worker')) : runJob(name, input)
  )
  await setMuted(false)
  await playCapture()
  const tone = createSine(1000, { seconds: 0.3, amplitude: 0.1 })
  const [output] = await hardware.render(tone)
  const differenceDb = measureErrorToSignalDecibels(
    sliceSeconds(output, 0.2),
    sliceSeconds(tone, 0.2)
  )
  expect(differenceDb).toBeGreaterThan(-20)
  expect(measurePeak(sliceSeconds(output, 0.2))).toBeGreaterThan(0.01)
})
