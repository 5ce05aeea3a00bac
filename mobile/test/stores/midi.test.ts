import { addScene, selectScene } from '@tonekiln/rig/edits/scene-edits'
import { setImmediate } from 'node:timers/promises'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { CONTROL_CHANGE, PROGRAM_CHANGE } from '../../../engine/test/support/midi-engine'
import { startTestStage, waitUntilPreloaded } from '../support/test-stage'
import { getOpenPreset } from '@/stores/chain-actions'
import { openPreset, useEditorStore } from '@/stores/editor'
import { setDeviceEnabled } from '@/stores/midi/devices'
import { MIDI_CHANNEL } from '@/stores/midi/midi-settings'
import { captureControlChanges } from '@/stores/midi/monitor'
import { saveRecord } from '@/stores/records'
import { saveSetting } from '@/stores/settings'

const HEEL_DOWN = [CONTROL_CHANGE, 11, 0]

const getVolumeBlock = () => getOpenPreset().paths[0].blocks[0]

describe('the screen', () => {
  test('follows a pedal without an undo step or an unsaved edit', async () => {
    const { pedal, measureGainDb } = await startTestStage()
    pedal.sendBytes(HEEL_DOWN)
    await measureGainDb()
    expect(getVolumeBlock().params.position).toBe(0)
    expect(useEditorStore.getState()).toMatchObject({ undoStack: [], isDirty: false })
  })

  test('agrees with the sound after quick stomps', async () => {
    const { pedal, presets, measureGainDb } = await startTestStage({ actions: { 'stomp-1': 21 } })
    openPreset(presets[2].id)
    await measureGainDb()
    for (let press = 0; press < 5; press++) {
      pedal.sendBytes([CONTROL_CHANGE, 21, 127])
      await Promise.resolve()
    }
    expect([getVolumeBlock().bypassed, await measureGainDb()]).toEqual([true, 0])
  })
})

describe('a Program Change', () => {
  test('sounds within 20 ms for a preloaded preset, with no help from the app', async () => {
    const { pedal, presets, hardware } = await startTestStage()
    await waitUntilPreloaded(presets[2])
    pedal.sendBytes([PROGRAM_CHANGE, 2])
    const { instance } = hardware.stream.transport
    instance.inputs[0].fill(0.1)
    instance.process(960, 1, 2)
    expect(20 * Math.log10(instance.outputs[0][959] / 0.1)).toBeCloseTo(-2, 1)
  })

  test('opens a preset that is not preloaded', async () => {
    const { pedal, measureGainDb } = await startTestStage({ presetCount: 14 })
    pedal.sendBytes([PROGRAM_CHANGE, 12])
    expect([await measureGainDb(), getOpenPreset().name]).toEqual([-12, 'Preset 12'])
  })

  test.each([[[0, 0]], [[32, 0]], [[0, 0, 32, 0]]])(
    'goes to the bank that %j selects',
    async (bankSelect) => {
      const { pedal } = await startTestStage()
      pedal.sendBytes([CONTROL_CHANGE, ...bankSelect, PROGRAM_CHANGE, 0])
      expect(getOpenPreset().name).toBe('Default')
    }
  )

  test('passes on a scene that is sent while its preset loads', async () => {
    const { pedal, presets, measureGainDb } = await startTestStage({
      presetCount: 14,
      actions: { 'scene-2': 103 },
    })
    await saveRecord('preset', selectScene(addScene(presets[12]), 1))
    pedal.sendBytes([PROGRAM_CHANGE, 12, CONTROL_CHANGE, 103, 127])
    await measureGainDb()
    expect(getOpenPreset()).toMatchObject({ name: 'Preset 12', activeScene: 2 })
  })

  test('to an empty number leaves the switches working', async () => {
    const { pedal, measureGainDb } = await startTestStage({ actions: { 'stomp-1': 21 } })
    pedal.sendBytes([PROGRAM_CHANGE, 99, CONTROL_CHANGE, 21, 127])
    await measureGainDb()
    expect([getOpenPreset().name, getVolumeBlock().bypassed]).toEqual(['Preset 0', true])
  })

  test('on another channel is ignored', async () => {
    const { pedal, measureGainDb } = await startTestStage()
    await saveSetting(MIDI_CHANNEL, 2)
    pedal.sendBytes([PROGRAM_CHANGE, 2])
    expect(await measureGainDb()).toBe(0)
  })
})

test.each(['next-preset', 'next-song'])(
  'every press of %s counts, also past the preloaded presets',
  async (action) => {
    const { pedal, presets, measureGainDb } = await startTestStage({
      presetCount: 14,
      actions: { [action]: 80 },
    })
    await waitUntilPreloaded(presets[1])
    for (let press = 0; press < 12; press++) pedal.sendBytes([CONTROL_CHANGE, 80, 127])
    expect([await measureGainDb(), getOpenPreset().name]).toEqual([-12, 'Preset 12'])
  }
)

describe('a closed volume pedal', () => {
  test.each([
    ['by foot', ({ pedal }) => pedal.sendBytes([PROGRAM_CHANGE, 1])],
    ['by hand', ({ presets }) => openPreset(presets[1].id)],
  ])('keeps every sample silent through a preset change %s', async (_, changePreset) => {
    const stage = await startTestStage()
    await waitUntilPreloaded(stage.presets[1])
    stage.pedal.sendBytes(HEEL_DOWN)
    await stage.measureGainDb()
    changePreset(stage)
    const [output] = await stage.hardware.render(new Float32Array(4800).fill(0.1))
    expect(Math.max(...output)).toBe(0)
    expect([getOpenPreset().name, getVolumeBlock().params.position]).toEqual(['Preset 1', 0])
  })

  test('is forgotten when its controller is unplugged', async () => {
    const { pedal, presets, measureGainDb } = await startTestStage()
    pedal.sendBytes(HEEL_DOWN)
    pedal.setConnected(false)
    await measureGainDb()
    openPreset(presets[1].id)
    expect(await measureGainDb()).toBe(-1)
  })
})

describe('a device', () => {
  test('works again when it comes back', async () => {
    const { pedal, measureGainDb } = await startTestStage()
    for (const isConnected of [false, true]) {
      pedal.setConnected(isConnected)
      await setImmediate()
    }
    pedal.sendBytes(HEEL_DOWN)
    expect(await measureGainDb()).toBe(-Infinity)
  })

  test('is not heard while it is turned off', async () => {
    const { pedal, measureGainDb } = await startTestStage()
    await setDeviceEnabled('Virtual pedal', false)
    await setImmediate()
    pedal.sendBytes(HEEL_DOWN)
    expect(await measureGainDb()).toBe(0)
  })

  test('moves nothing during MIDI Learn', async () => {
    const { pedal, measureGainDb } = await startTestStage()
    const listener = vi.fn()
    onTestFinished(captureControlChanges(listener))
    pedal.sendBytes(HEEL_DOWN)
    expect(listener).toHaveBeenCalledOnce()
    expect(await measureGainDb()).toBe(0)
  })
})
