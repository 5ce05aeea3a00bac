import { dirname } from 'node:path'
import { afterAll, describe, expect, test } from 'vitest'
import { findPeakIndex } from '../../engine/test/support/measurements'
import { createChainPreset, createTestBlock } from '../../engine/test/support/presets'
import { installTestPlugins } from './support/hosting-driver'
import { WAIT_OPTIONS } from './support/jack'
import { measureGain, startPlugin } from './support/plugin'
import { createHostedBlock, createMakeupPreset, MAKEUP_DECIBELS } from './support/presets'
import { findDescendant } from './support/processes'
import { createSandbox } from './support/sandbox'
import { CLAP_PATH } from './support/scripted-host'
import { createTestSandbox } from './support/test-sandbox'

const RACK_LATENCY_FRAMES = 128
const LIMITER_LATENCY_FRAMES = 480

// Each new cache would scan all of the system's CLAP plug-ins again.
const cache = createSandbox()
afterAll(cache.dispose)

function startHostingPlugin(library, state?) {
  const sandbox = createTestSandbox()
  installTestPlugins(sandbox, ['ZamComp', 'ZaMaximX2'])
  Object.assign(sandbox.environment, { XDG_CACHE_HOME: cache.home, CLAP_PATH: dirname(CLAP_PATH) })
  return startPlugin(library, state, sandbox)
}

describe.each([
  ['lv2:urn:zamaudio:', 'mak'],
  ['clap:com.zamaudio.', '5'],
])('%s', (idPrefix, makeupId) => {
  test('plays from the first block of a saved project, with the editor never opened', async () => {
    const preset = createMakeupPreset(`${idPrefix}ZamComp`, makeupId)
    const { host } = await startPlugin({ presets: [preset], isPro: false })
    const reopened = await startHostingPlugin({}, await host.saveState())
    expect(await measureGain(reopened.host)).toBeCloseTo(MAKEUP_DECIBELS, 1)
  })
})

test('reports the delay of a hosted plug-in to the DAW', async () => {
  const presets = [createChainPreset([createHostedBlock('lv2:urn:zamaudio:ZaMaximX2')])]
  const { host } = await startHostingPlugin({ presets })
  const latencyFrames = await host.getLatency()
  const { output } = await host.process(new Float32Array(2000).fill(0.1, 0, 1), { blockSize: 61 })
  const expected = RACK_LATENCY_FRAMES + LIMITER_LATENCY_FRAMES
  expect([latencyFrames, findPeakIndex(output)]).toEqual([expected, expected])
})

test('loads a hosted plug-in again after a rate change', async () => {
  const { host } = await startHostingPlugin({ presets: [createMakeupPreset()] })
  await host.activate(44_100)
  expect(await measureGain(host)).toBeCloseTo(MAKEUP_DECIBELS, 1)
})

test.each([
  ['crashes', 'SIGKILL'],
  ['hangs', 'SIGSTOP'],
])('passes audio through when a hosted plug-in %s', async (_, signal) => {
  const { host } = await startHostingPlugin({ presets: [createMakeupPreset()] })
  process.kill(findDescendant(host.program, 'tonekiln-rack'), signal)
  await expect.poll(() => measureGain(host), WAIT_OPTIONS).toBeCloseTo(0, 1)
})

test('a hosted Tonekiln does not host further plug-ins', async () => {
  const blocks = [
    createTestBlock('volume', { level: -6 }),
    createHostedBlock('clap:app.tonekiln.rig'),
  ]
  const { host } = await startHostingPlugin({ presets: [createChainPreset(blocks)] })
  expect(await measureGain(host)).toBeCloseTo(-12, 1)
})
