import { afterAll, beforeAll, expect, test } from 'vitest'
import {
  createChainPreset,
  createSplitBlocks,
  createTestBlock,
} from '../../engine/test/support/presets'
import { startDesktopApp, type DesktopApp } from './support/desktop-app'
import { installTestPlugins } from './support/hosting-driver'
import { WAIT_OPTIONS } from './support/jack'
import { writeLibrary } from './support/library'
import { createHostedBlock } from './support/presets'
import { createSandbox } from './support/sandbox'
import { runOnWindow } from './support/windows'

const FORMATS = [
  { name: 'LV2', idPrefix: 'lv2:urn:zamaudio:' },
  { name: 'CLAP', idPrefix: 'clap:com.zamaudio.' },
]
/** Of the blocks around the compressor. */
const CHAIN_GAIN_DB = -36
const MAX_MAKEUP_DB = 30
/** In ZamComp's window. */
const MAKEUP_KNOB = { x: 660, y: 82 }

const sandbox = createSandbox()
let app: DesktopApp

beforeAll(async () => {
  installTestPlugins(sandbox, ['ZamComp'])
  await writeLibrary(sandbox, {
    presets: [createParallelPreset(), ...FORMATS.map(createSeriesPreset)],
  })
  app = await startDesktopApp(sandbox)
  await app.view.click('Turn sound on')
})
afterAll(sandbox.dispose)

function createCompressorBlock(idPrefix) {
  return createHostedBlock(`${idPrefix}ZamComp`)
}

function createSeriesPreset({ name, idPrefix }) {
  const createVolume = () => createTestBlock('volume', { level: CHAIN_GAIN_DB / 2 })
  return createChainPreset([createVolume(), createCompressorBlock(idPrefix), createVolume()], {
    name,
  })
}

function createParallelPreset() {
  const lane1 = FORMATS.map(({ idPrefix }) => createCompressorBlock(idPrefix))
  return createChainPreset(createSplitBlocks({ lane1 }, { mixer: { invert2: 1 } }), {
    name: 'Parallel',
  })
}

async function openPluginBlock(presetName) {
  await app.view.click(/^Browse presets/)
  await app.view.click(presetName)
  await app.view.waitForElement(new RegExp(`Open now: ${presetName}`))
  await app.view.click(/^Hosted Plug-in, ZamComp/)
  await app.view.waitForElement('Open plug-in')
}

function expectOutputGain() {
  return expect.poll(() => app.jack.measureGain('Tonekiln:in_1', 'Tonekiln:out_1'), WAIT_OPTIONS)
}

function runOnPluginWindow(...commands) {
  return runOnWindow(sandbox, '^ZamComp$', ...commands)
}

test('a lane of two idle plug-ins cancels against an inverted lane', async () => {
  await openPluginBlock('Parallel')
  await expectOutputGain().toBeLessThan(-90)
})

test.each(FORMATS)(
  "$name: a change in the plug-in's window is heard, and comes back with the block",
  async ({ name }) => {
    await openPluginBlock(name)
    await app.view.click('Open plug-in')
    await expectOutputGain().toBeCloseTo(CHAIN_GAIN_DB, 1)
    await runOnPluginWindow('windowmove', '%1', 400, 400)
    await runOnPluginWindow(
      'mousemove',
      '--window',
      '%1',
      MAKEUP_KNOB.x,
      MAKEUP_KNOB.y,
      'mousedown',
      1
    )
    await sandbox.runProgram('xdotool', 'mousemove_relative', '--', 0, -300, 'mouseup', 1)
    await expectOutputGain().toBeCloseTo(CHAIN_GAIN_DB + MAX_MAKEUP_DB, 1)
    await app.view.waitForElement('Undo Plug-in settings')
    await app.view.saveScreenshot(`hosted-${name.toLowerCase()}`)

    await app.view.click('Block options')
    await app.view.click('Remove')
    await expectOutputGain().toBeCloseTo(CHAIN_GAIN_DB, 1)
    await app.view.click(/^Undo Remove/)
    await expectOutputGain().toBeCloseTo(CHAIN_GAIN_DB + MAX_MAKEUP_DB, 1)
  }
)

test('the plug-in list names the one that crashed', async () => {
  await openPluginBlock('Parallel')
  await app.view.click('Plug-in: ZamComp')
  await expect
    .poll(() => app.view.queryPage('readText'), WAIT_OPTIONS)
    .toMatch(/Crasher\.clap\s+It crashed/)
  await app.view.saveScreenshot('hosted-list')
})
