import { setParameterPerScene, setParameters } from '@tonekiln/rig/edits/block-edits'
import { addScene, removeScene } from '@tonekiln/rig/edits/scene-edits'
import { MAX_SCENES } from '@tonekiln/rig/limits'
import { getActiveScene, listBlocks, resolveBlockState } from '@tonekiln/rig/model/preset-queries'
import fc from 'fast-check'
import { setImmediate } from 'node:timers/promises'
import { describe, expect, test, vi } from 'vitest'
import { CONTROL_CHANGE, PROGRAM_CHANGE } from '../../../engine/test/support/midi-engine'
import { startTestStage, waitUntilPreloaded } from '../support/test-stage'
import { activateScene, getOpenPreset, toggleBypass } from '@/stores/chain-actions'
import { applyEdit, openPreset, redoEdit, revertPreset, undoEdit } from '@/stores/editor'
import { requireEngineClient } from '@/stores/engine'

const SWITCHES = { 'stomp-1': 21, 'scene-1': 102, 'scene-2': 103, 'scene-3': 104 }
const VOLUME_CC = 11
const SILENCE_DB = -60

/** Each takes the stage and an index from 0 to 2. */
const ACTIONS = {
  sendProgram: ({ pedal }, index) => pedal.sendBytes([PROGRAM_CHANGE, index]),
  pressStomp: ({ pedal }) => pedal.sendBytes([CONTROL_CHANGE, SWITCHES['stomp-1'], 127]),
  pressScene: ({ pedal }, index) =>
    pedal.sendBytes([CONTROL_CHANGE, SWITCHES['scene-1'] + index, 127]),
  movePedal: ({ pedal }, index) => pedal.sendBytes([CONTROL_CHANGE, VOLUME_CC, index ? 127 : 0]),
  tapPreset: ({ presets }, index) => openPreset(presets[index].id),
  tapScene: (_, index) => activateScene(Math.min(index + 1, getSceneCount())),
  tapBypass: () => toggleBypass(getVolume()),
  setLevel: (_, index) =>
    applyEdit('Level', (preset) => setParameters(preset, getVolume().id, { level: -5 - index })),
  setPerScene: (_, index) =>
    applyEdit('Scope', (preset) =>
      setParameterPerScene(preset, getVolume().id, 'level', index > 0)
    ),
  addScene: () => getSceneCount() < MAX_SCENES && applyEdit('Add', addScene),
  removeScene: () => getSceneCount() > 1 && applyEdit('Remove', (preset) => removeScene(preset, 1)),
  undoEdit,
  redoEdit,
  revertPreset,
}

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

test('the level that is shown sounds after any burst of foot and screen actions', async () => {
  const stage = await startTestStage({ actions: SWITCHES })
  await waitUntilPreloaded(stage.presets[2])
  const action = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(2))
  for (const burst of fc.sample(fc.array(action, { minLength: 2, maxLength: 3 }), 500)) {
    await runWithDelayedCommands(stage.hardware, () => {
      for (const [name, index] of burst) ACTIONS[name](stage, index)
    })
    // A pedal reports its position during the first render.
    await stage.measureGainDb()
    await setImmediate()
    expect(Math.max(SILENCE_DB, await stage.measureGainDb()), burst.join(' ')).toBe(
      getShownGainDb()
    )
  }
})

function getVolume() {
  return listBlocks(getOpenPreset())[0]
}

function getSceneCount() {
  return getOpenPreset().scenes.length
}

function getShownGainDb() {
  const { bypassed, params } = resolveBlockState(getVolume(), getActiveScene(getOpenPreset()))
  if (bypassed) return 0
  return params.position === 0 ? SILENCE_DB : params.level + 0
}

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
