import { machine } from 'node:os'
import { HostParameter } from '@tonekiln/engine/protocol/automation'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { findPeakIndex, measureErrorToSignalDecibels } from '../../engine/test/support/measurements'
import { createChainPreset, createTestBlock } from '../../engine/test/support/presets'
import { createImpulse, createPluckedNote } from '../../engine/test/support/signals'
import { createAmpRig } from './support/library'
import { measureGain, measureGainAt, startPlugin, TONE } from './support/plugin'
import {
  createGainPreset,
  createTwoScenePreset,
  SECOND_SCENE_CONTROLLER,
  SECOND_SCENE_DECIBELS,
} from './support/presets'
import { findDescendant, readResidentMegabytes } from './support/processes'
import { renderReference } from './support/reference-render'
import { createSandbox } from './support/sandbox'
import { CLAP_PATH } from './support/scripted-host'
import { createTestSandbox } from './support/test-sandbox'

const NOTE = createPluckedNote(110, { seconds: 0.5 })
const EVENT_FRAME = 30_001

let rig

beforeAll(async () => {
  rig = await createAmpRig()
})

async function measureRenderError({ sandbox, host }, { sampleRate = 48_000, blockSize = 128 }) {
  const latencyFrames = await host.getLatency()
  const { output } = await host.process(NOTE, { blockSize })
  const expected = await renderReference(sandbox, rig, NOTE, sampleRate)
  return measureErrorToSignalDecibels(
    output.subarray(latencyFrames),
    expected.subarray(0, NOTE.length - latencyFrames)
  )
}

test("Qtractor's scanner accepts the CLAP", async () => {
  const scanner = createTestSandbox().startProgram(
    `/usr/lib/${machine()}-linux-gnu/qtractor/qtractor_plugin_scan`
  )
  scanner.child.stdin.end(`CLAP:${CLAP_PATH}\n\n`)
  await expect
    .poll(scanner.getOutput, { timeout: 60_000 })
    .toMatch(/^CLAP\|Tonekiln\|2:2\|1:0\|.*GUI/m)
})

test.each([1, 61, 10_000])('matches the render command in blocks of %i', async (blockSize) => {
  expect(await measureRenderError(await startPlugin(rig), { blockSize })).toBeLessThan(-80)
})

test.each([44_100, 96_000])(
  'follows a change to %i Hz, and reports the new latency',
  async (sampleRate) => {
    const plugin = await startPlugin(rig)
    await plugin.host.process(NOTE)
    await plugin.host.activate(sampleRate)
    expect(await measureRenderError(plugin, { sampleRate })).toBeLessThan(-80)
  }
)

test('starts without the tails of its last activation', async () => {
  const plugin = await startPlugin(rig)
  await plugin.host.process(NOTE)
  await plugin.host.activate()
  expect(await measureRenderError(plugin, {})).toBeLessThan(-80)
})

test("times a synced delay by the host's tempo", async () => {
  const delay = createTestBlock('delay', {
    voicing: 'digital',
    sync: 'quarter',
    mix: 100,
    feedback: 0,
  })
  const { host } = await startPlugin({ presets: [createChainPreset([delay])] })
  const { output } = await host.process(createImpulse({ seconds: 1 }), { tempo: 150 })
  expect(findPeakIndex(output) / 48_000).toBeCloseTo(60 / 150, 3)
})

test('changes scene at the frame of a MIDI message, inside a long block', async () => {
  const { host } = await startPlugin({ presets: [createTwoScenePreset()] })
  const events = [{ frame: EVENT_FRAME, midi: [0xb0, SECOND_SCENE_CONTROLLER, 127] }]
  const { output } = await host.process(TONE, { blockSize: 16_384, events })
  expect(measureGainAt(output, EVENT_FRAME - 500)).toBeCloseTo(0, 1)
  expect(measureGainAt(output, EVENT_FRAME + 1000)).toBeCloseTo(SECOND_SCENE_DECIBELS, 1)
})

test('changes scene by automation', async () => {
  const { host } = await startPlugin({ presets: [createTwoScenePreset()] })
  const gain = await measureGain(host, { parameter: HostParameter.Scene, value: 2 })
  expect(gain).toBeCloseTo(SECOND_SCENE_DECIBELS, 1)
})

test.each([
  ['a Program Change', { midi: [0xc0, 1] }],
  ['the Preset parameter', { parameter: HostParameter.Program, value: 2 }],
])('loads a preset of the library on %s', async (_, event) => {
  const { host } = await startPlugin({ presets: [createGainPreset(0), createGainPreset(-9)] })
  await measureGain(host, event)
  await expect.poll(() => measureGain(host), { timeout: 60_000 }).toBeCloseTo(-9, 1)
})

describe('the audio thread, while a Program Change loads a large preset in real time', () => {
  const sandbox = createSandbox()
  let host
  let countViolations

  beforeAll(async () => {
    const library = { ...rig, presets: [createGainPreset(0), ...rig.presets] }
    host = (await startPlugin(library, undefined, sandbox)).host
    await host.process(NOTE.subarray(0, 128))
    const events = [{ frame: 1000, midi: [0xc0, 1] }]
    const passes = [await host.process(NOTE, { events, isRealTime: true })]
    while (measureErrorToSignalDecibels(passes.at(-1).output, NOTE) < -3) {
      passes.push(await host.process(NOTE, { isRealTime: true }))
    }
    countViolations = (name) => passes.reduce((total, pass) => total + pass.violations[name], 0)
  })
  afterAll(sandbox.dispose)

  test('allocates nothing', () => expect(countViolations('allocationCount')).toBe(0))

  test('takes no lock', () => expect(countViolations('lockCount')).toBe(0))

  // The preset fills about 600 pages. The kernel causes a few faults by moving pages.
  test('finds its memory committed', () =>
    expect(countViolations('pageFaultCount')).toBeLessThan(20))

  test('is watched by a probe that detects all three', async () => {
    await host.addInstance()
    expect(Math.min(...Object.values(await host.activate()))).toBeGreaterThan(0)
  })
})

test('keeps instances apart', async () => {
  const { host } = await startPlugin({ presets: [createTwoScenePreset()] })
  await measureGain(host, { parameter: HostParameter.Scene, value: 2 })
  await host.addInstance()
  await host.activate()
  expect(await measureGain(host)).toBeCloseTo(0, 1)
})

test('holds under 64 MB with its editor closed, the host included', async () => {
  const { host } = await startPlugin(rig)
  await host.process(NOTE)
  expect(readResidentMegabytes(findDescendant(host.program, 'scripted-host'))).toBeLessThan(64)
})
