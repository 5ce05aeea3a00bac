import { writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { findPeakIndex, measureErrorToSignalDecibels } from '../../engine/test/support/measurements'
import { createPluckedNote } from '../../engine/test/support/signals'
import { installTestPlugins, startHostingDriver } from './support/hosting-driver'
import { WAIT_OPTIONS } from './support/jack'
import { createAmpRig, writeLibrary } from './support/library'
import { measureGainAt, TONE } from './support/plugin'
import { renderReference } from './support/reference-render'
import { createSandbox } from './support/sandbox'
import { CLAP_PATH } from './support/scripted-host'
import { connectToView, startDisplay } from './support/view'

const SETTLED_FRAME = 4000
const MAX_EMPTY_WINDOW_COLORS = 500

const sandbox = createSandbox()
let driver
let list

beforeAll(async () => {
  installTestPlugins(sandbox, ['mda', 'ZamComp', 'ZaMaximX2', 'ZamVerb'])
  writeFileSync(join(sandbox.home, '.clap/Empty.clap'), '')
  sandbox.environment.CLAP_PATH = dirname(CLAP_PATH)
  await startDisplay(sandbox)
  driver = startHostingDriver(sandbox)
  list = await driver.scanPlugins()
})
afterAll(sandbox.dispose)

async function measureGain(plugin) {
  return measureGainAt(await plugin.process(TONE.subarray(0, 2 * SETTLED_FRAME)), SETTLED_FRAME)
}

async function countScreenColors() {
  return Number(await sandbox.runProgram('import', '-window', 'root', '-format', '%k', 'info:'))
}

describe('a scan', () => {
  test('lists the plug-ins that crash or cannot start as failed', () => {
    expect(new Set(list.failures)).toEqual(
      new Set([
        { name: 'Crasher.clap', cause: 'crash' },
        { name: 'Empty.clap', cause: 'refused' },
      ])
    )
  })

  test('lists effects and leaves out instruments', () => {
    const names = list.plugins.map(({ name }) => name)
    expect(names).toContain('MDA Overdrive')
    expect(names).not.toContain('MDA Piano')
  })

  test('gives the same list from its cache', async () => {
    expect(await driver.scanPlugins()).toEqual(list)
  })
})

test('an id that is a path loads nothing', async () => {
  expect(await driver.loadPlugin('clap:/usr/lib/clap/ZamComp.clap')).toBeNull()
})

describe.each(['lv2:urn:zamaudio:', 'clap:com.zamaudio.'])('%s', (idPrefix) => {
  async function loadCompressor() {
    const plugin = await driver.loadPlugin(`${idPrefix}ZamComp`)
    return { ...plugin, makeupId: plugin.getParameterId('Makeup') }
  }

  test('a control drives its parameter, within its range', async () => {
    const plugin = await loadCompressor()
    await plugin.callMethod('assignControls', { parameterIds: [null, plugin.makeupId] })
    await plugin.setControl(1, 1000)
    expect(await measureGain(plugin)).toBeCloseTo(30, 1)
  })

  test('a new instance sounds like the one whose state it is given', async () => {
    const first = await loadCompressor()
    await first.callMethod('setParameter', { parameterId: first.makeupId, value: 6 })
    await measureGain(first)
    const { state } = await first.callMethod('readSnapshot')
    const second = await loadCompressor()
    await second.callMethod('restoreState', { state })
    expect(await measureGain(second)).toBeCloseTo(6, 1)
  })

  test.each(['', 'not a state', '<a> a <http://lv2plug.in/ns/ext/presets#Preset> .'])(
    'the state "%s" leaves it playing',
    async (text) => {
      const plugin = await loadCompressor()
      await plugin.callMethod('restoreState', { state: btoa(text) })
      expect(await measureGain(plugin)).toBeCloseTo(0, 1)
    }
  )

  test('its own interface is drawn in a window', async () => {
    const plugin = await loadCompressor()
    expect(await plugin.callMethod('showWindow')).toEqual({})
    await expect.poll(countScreenColors, WAIT_OPTIONS).toBeGreaterThan(MAX_EMPTY_WINDOW_COLORS)
    await connectToView(sandbox, 'hosting-driver').saveScreenshot(
      `hosted-${idPrefix.split(':')[0]}`
    )
    await plugin.callMethod('unload')
    await expect.poll(countScreenColors, WAIT_OPTIONS).toBe(1)
  })

  test('the latency that it reports is the delay of its output', async () => {
    const plugin = await driver.loadPlugin(`${idPrefix}ZaMaximX2`)
    const output = await plugin.process(new Float32Array(2000).fill(0.1, 0, 1))
    const { latencyFrames } = await plugin.callMethod('readSnapshot')
    expect([latencyFrames, findPeakIndex(output)]).toEqual([480, 480])
  })
})

test('an LV2 plug-in with a worker and message ports plays after a restore', async () => {
  const plugin = await driver.loadPlugin('lv2:urn:zamaudio:ZamVerb')
  const { state } = await plugin.callMethod('readSnapshot')
  expect(await plugin.callMethod('restoreState', { state })).toEqual({})
  expect(await measureGain(plugin)).toBeGreaterThan(-30)
})

test('our own CLAP, hosted as a block, matches the render command', async () => {
  const rig = await createAmpRig()
  await writeLibrary(sandbox, rig)
  const note = createPluckedNote(110, { seconds: 0.5 })
  const plugin = await driver.loadPlugin(list.plugins.find(({ name }) => name === 'Tonekiln').id)
  const { latencyFrames } = await plugin.callMethod('readSnapshot')
  const output = (await plugin.process(note)).subarray(latencyFrames)
  const expected = (await renderReference(sandbox, rig, note)).subarray(0, output.length)
  expect(measureErrorToSignalDecibels(output, expected)).toBeLessThan(-80)
})
