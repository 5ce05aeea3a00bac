import { addScene } from '@tonekiln/rig/edits/scene-edits'
import { setImmediate } from 'node:timers/promises'
import { describe, expect, test, vi } from 'vitest'
import { CONTROL_CHANGE, PROGRAM_CHANGE } from '../../../engine/test/support/midi-engine'
import { startTestStage, waitUntilPreloaded } from '../support/test-stage'
import { activateScene, getOpenPreset } from '@/stores/chain-actions'
import { applyEdit, openPreset } from '@/stores/editor'
import { requireEngineClient } from '@/stores/engine'

describe('a footswitch whose report crosses a tap on the screen', () => {
  test('leaves the preset that is shown sounding', async () => {
    const { pedal, presets, hardware, measureGainDb } = await startTestStage()
    await waitUntilPreloaded(presets[2])
    await runWithDelayedCommands(hardware, () => {
      pedal.sendBytes([PROGRAM_CHANGE, 1])
      openPreset(presets[2].id)
    })
    expect([getOpenPreset().name, await measureGainDb()]).toEqual(['Preset 1', -1])
  })

  test('leaves the scene that is shown sounding', async () => {
    const { pedal, hardware } = await startTestStage({ actions: { 'scene-1': 102 } })
    applyEdit('Add scenes', (preset) => addScene(addScene(preset)))
    await runWithDelayedCommands(hardware, () => {
      pedal.sendBytes([CONTROL_CHANGE, 102, 127])
      activateScene(2)
    })
    const status = await requireEngineClient().getStatus()
    expect([getOpenPreset().activeScene, status.activeScene]).toEqual([1, 1])
  })
})

/** Holds back the commands that `action` causes, as the wait for the next audio buffer does. */
async function runWithDelayedCommands({ stream: { transport } }, action) {
  await setImmediate()
  const packets = []
  const sendSpy = vi
    .spyOn(transport, 'sendCommands')
    .mockImplementation((packet) => packets.push(packet))
  action()
  await setImmediate()
  const { instance } = transport
  for (const packet of packets) instance.applyCommands(packet)
  sendSpy.mockRestore()
  await requireEngineClient().connection.request([])
  await setImmediate()
}
