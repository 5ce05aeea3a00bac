import { cpSync } from 'node:fs'
import { join } from 'node:path'
import { HostParameter } from '@tonekiln/engine/protocol/automation'
import { describe, expect, test } from 'vitest'
import { measureErrorToSignalDecibels } from '../../engine/test/support/measurements'
import { parseState } from '../runtime/state'
import { WAIT_OPTIONS } from './support/jack'
import { createAmpRig, writeLibrary } from './support/library'
import { measureGain, measureGainAt, startPlugin, TONE } from './support/plugin'
import {
  createGainPreset,
  createTwoScenePreset,
  SECOND_SCENE_CONTROLLER,
  SECOND_SCENE_DECIBELS,
} from './support/presets'
import { readFirstChannel } from './support/reference-render'
import { CLAP_PATH, startScriptedHost } from './support/scripted-host'
import { HOST_STATE_V1, OUTPUT_V1_PATH, readStateText } from './support/state-fixture'

const SECOND_SCENE_MESSAGE = { midi: [0xb0, SECOND_SCENE_CONTROLLER, 127] }

let ampState

async function createState(library) {
  return (await startPlugin(library)).host.saveState()
}

async function switchProgram(host, event, expectedGain) {
  await measureGain(host, event)
  await expect.poll(() => measureGain(host), WAIT_OPTIONS).toBeCloseTo(expectedGain, 1)
}

describe('a state of version 1, on a computer with an empty library', () => {
  test('sounds as it did', async () => {
    const { host } = await startPlugin({}, HOST_STATE_V1)
    const expected = readFirstChannel(OUTPUT_V1_PATH)
    const output = (await host.process(TONE)).output.subarray(-expected.length)
    expect(measureErrorToSignalDecibels(output, expected)).toBeLessThan(-60)
  })

  test('is saved again with all of its content', async () => {
    const { host } = await startPlugin({}, HOST_STATE_V1)
    expect(JSON.parse(readStateText(await host.saveState()))).toMatchObject({
      ...JSON.parse(readStateText(HOST_STATE_V1)),
      version: expect.any(Number),
    })
  })
})

test('plays a state that arrives while it is active', async () => {
  const { host } = await startPlugin({ presets: [createGainPreset(0)] })
  await measureGain(host)
  await host.loadState(await createState({ presets: [createGainPreset(-9)] }))
  expect(await measureGain(host)).toBeCloseTo(-9, 1)
})

test('reopens in the scene that MIDI chose after automation had chosen another', async () => {
  const { host } = await startPlugin({ presets: [createTwoScenePreset()] })
  await measureGain(host, { parameter: HostParameter.Scene, value: 1 })
  await measureGain(host, SECOND_SCENE_MESSAGE)
  const reopened = await startPlugin({}, await host.saveState())
  expect(await measureGain(reopened.host)).toBeCloseTo(SECOND_SCENE_DECIBELS, 1)
})

test("does not replace a project's preset when the Preset parameter is restored", async () => {
  const { host } = await startPlugin({ presets: [createGainPreset(0), createGainPreset(-9)] })
  await switchProgram(host, { parameter: HostParameter.Program, value: 2 }, -9)
  await switchProgram(host, { midi: [0xc0, 0] }, 0)
  const reopened = await startPlugin({}, await host.saveState())
  expect(await measureGain(reopened.host)).toBeCloseTo(0, 1)
})

test('repeats a Program Change at its frame on a computer with another library', async () => {
  const { host } = await startPlugin({ presets: [createGainPreset(-3), createGainPreset(-9)] })
  await switchProgram(host, { midi: [0xc0, 1] }, -9)
  const reopened = await startPlugin({ presets: [createGainPreset(6)] }, await host.saveState())
  const { output } = await reopened.host.process(TONE, {
    events: [{ frame: 2000, midi: [0xc0, 0] }],
  })
  expect(measureGainAt(output, 1000)).toBeCloseTo(-9, 1)
  expect(measureGainAt(output, 4000)).toBeCloseTo(-3, 1)
})

test('moves the control of a macro by automation', async () => {
  const preset = createGainPreset(0)
  const target = `${preset.paths[0].blocks[0].id}.level`
  const state = (await createState({ presets: [preset] })).replace(
    '"macroTargets":[null',
    `"macroTargets":["${target}"`
  )
  const { host } = await startPlugin({}, state)
  expect(await measureGain(host, { parameter: HostParameter.FirstMacro, value: 0.25 })).toBeCloseTo(
    -15,
    1
  )
})

test('saves a readable state after a parameter value that is out of range', async () => {
  const { host } = await startPlugin({}, HOST_STATE_V1.replace('scene\x002', 'scene\x002147483647'))
  expect(parseState(readStateText(await host.saveState())).hostScene).toBe(8)
})

test('keeps names outside ASCII', async () => {
  const state = await createState({ presets: [createGainPreset(0, 'Größe "5" 🎸')] })
  const { host } = await startPlugin({}, state)
  expect(Buffer.from(await host.saveState(), 'latin1').toString()).toContain('Größe \\"5\\" 🎸')
})

describe.each([
  ['without Pro', { isPro: false }, (state) => state],
  ['where the app has never run', undefined, (state) => state],
  ['with a state from a newer version', {}, (state) => state.replace('"version":1', '"version":2')],
  ['with a damaged state', {}, (state) => state.replace('"preset":{', '"preset":')],
])('%s', (_, library, changeState) => {
  async function reopenProject() {
    ampState ??= await createState(await createAmpRig('lstm-1x16'))
    const state = changeState(ampState)
    return { state, ...(await startPlugin(library, state)) }
  }

  test('passes audio through', async () => {
    const { host } = await reopenProject()
    expect((await host.process(TONE)).output).toEqual(TONE)
  })

  test('saves the state as it came', async () => {
    const { host, state } = await reopenProject()
    expect(readPluginData(await host.saveState())).toEqual(readPluginData(state))
  })
})

test('starts to play once Pro is unlocked', async () => {
  const { sandbox, host } = await startPlugin({ presets: [createGainPreset(-9)], isPro: false })
  await writeLibrary(sandbox, { isPro: true })
  await expect.poll(() => measureGain(host), WAIT_OPTIONS).toBeCloseTo(-9, 1)
})

test('keeps its state if it was copied without its resources', async () => {
  const { sandbox, host } = await startPlugin({ presets: [createGainPreset(-9)] })
  const state = await host.saveState()
  const otherHost = startScriptedHost(sandbox)
  cpSync(CLAP_PATH, join(sandbox.home, 'Tonekiln.clap'))
  await otherHost.addInstance(join(sandbox.home, 'Tonekiln.clap'))
  await otherHost.loadState(state)
  expect(await otherHost.saveState()).toBe(state)
})

/** Ignores the order of JSON keys. */
function readPluginData(state) {
  return state.split(/[{},]/).sort()
}
