import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { measurePeak } from '../../../engine/test/support/measurements'
import { CONTROL_CHANGE, PROGRAM_CHANGE } from '../../../engine/test/support/midi-engine'
import { createSine } from '../../../engine/test/support/signals'
import { startTestStage } from '../support/test-stage'
import { setMuted } from '@/stores/audio'
import { INPUT_CHANNEL, SAMPLE_RATE } from '@/stores/audio-settings'
import { resumeAudio } from '@/stores/audio-stream'
import { saveSetting } from '@/stores/settings'
import {
  setTunerOpen,
  subscribeToNote,
  TUNER_MODE,
  TUNER_REFERENCE,
  useIsTunerOpen,
} from '@/stores/tuner'

const TONE = createSine(440, { seconds: 0.5 })

describe('the tuner on Mute', () => {
  test.each([
    ['a Program Change', ({ pedal }) => pedal.sendBytes([PROGRAM_CHANGE, 1])],
    ['a resume', ({ hardware }) => hardware.reportState('suspended').then(resumeAudio)],
    ['a new sample rate', () => saveSetting(SAMPLE_RATE, 44_100)],
    ['an engine crash', ({ hardware }) => hardware.reportState('crashed')],
    ['the sound being turned off and on', () => setMuted(true).then(() => setMuted(false))],
  ])('leaks no sample through %s', async (_, disturb) => {
    const stage = await startTestStage()
    setTunerOpen(true)
    await stage.measureGainDb()
    await disturb(stage)
    expect(measurePeak((await stage.hardware.render(TONE))[0])).toBe(0)
    setTunerOpen(false)
    expect(await stage.measureGainDb()).toBeGreaterThan(-2)
  })

  test('is opened by a footswitch', async () => {
    const { pedal, measureGainDb } = await startTestStage({ actions: { tuner: 112 } })
    pedal.sendBytes([CONTROL_CHANGE, 112, 127])
    expect([useIsTunerOpen.getState(), await measureGainDb()]).toEqual([true, -Infinity])
  })
})

describe('the tuner', () => {
  test('lets the sound through on Pass-through', async () => {
    const { measureGainDb } = await startTestStage()
    setTunerOpen(true)
    await saveSetting(TUNER_MODE, 'pass')
    expect(await measureGainDb()).toBe(0)
  })

  test("reads the instrument's channel against the reference pitch", async () => {
    const { hardware } = await startTestStage()
    const listener = vi.fn()
    onTestFinished(subscribeToNote(listener))
    await saveSetting(INPUT_CHANNEL, 1)
    await saveSetting(TUNER_REFERENCE, 442)
    setTunerOpen(true)
    await hardware.render(createSine(100, { seconds: 0.5 }), TONE)
    expect(listener).toHaveBeenLastCalledWith({ noteNumber: 69, cents: expect.closeTo(-7.85, 1) })
  })

  test('measures nothing while it is closed', async () => {
    const { hardware } = await startTestStage()
    const listener = vi.fn()
    onTestFinished(subscribeToNote(listener))
    await hardware.render(TONE)
    expect(listener).not.toHaveBeenCalled()
  })
})
