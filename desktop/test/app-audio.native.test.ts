import { afterAll, beforeAll, expect, test } from 'vitest'
import { createChainPreset, createTestBlock } from '../../engine/test/support/presets'
import { startDesktopApp, type DesktopApp } from './support/desktop-app'
import { PERIOD_FRAMES, startJack, WAIT_OPTIONS } from './support/jack'
import { createAmpRig, writeLibrary } from './support/library'
import {
  createGainPreset,
  createTwoScenePreset,
  SECOND_SCENE_CONTROLLER,
  SECOND_SCENE_DECIBELS,
} from './support/presets'
import { findDescendant } from './support/processes'
import { createSandbox } from './support/sandbox'

const sandbox = createSandbox()
let app: DesktopApp

beforeAll(async () => {
  const { presets, files } = await createAmpRig()
  presets.push(
    createGainPreset(-9, 'Quiet'),
    { ...createTwoScenePreset(), name: 'Two scenes' },
    createChainPreset([createTestBlock('fx-loop', { return: -6 })], { name: 'Pedals' })
  )
  await writeLibrary(sandbox, { presets, files })
  app = await startDesktopApp(sandbox)
  await app.view.click('Turn sound on')
})
afterAll(sandbox.dispose)

async function openPreset(name) {
  await app.view.click(/^Browse presets/)
  await app.view.click(name)
  await app.view.waitForElement(new RegExp(`Open now: ${name}`))
}

function expectOutputGain() {
  return expect.poll(() => app.jack.measureGain('Tonekiln:in_1', 'Tonekiln:out_1'), WAIT_OPTIONS)
}

test('plays a capture and an IR from the library', async () => {
  await openPreset('Stack')
  await app.view.click(/^Amp Model, Plexi 68/)
  await expectOutputGain().toBeGreaterThan(-30)
  await app.view.saveScreenshot('desktop-app')
  expect(await app.view.queryPage('readText')).not.toMatch(/Missing|can't be played/)
})

test('adds no frames to the one period of a JACK feedback loop', async () => {
  await openPreset('Quiet')
  const meter = sandbox.startProgram('stdbuf', '-oL', 'jack_iodelay')
  await app.jack.connectPorts('jack_delay:out', 'Tonekiln:in_1')
  await app.jack.connectPorts('Tonekiln:out_1', 'jack_delay:in')
  await expect.poll(meter.getOutput, WAIT_OPTIONS).toContain(` ${PERIOD_FRAMES}.000 frames`)
  await meter.stop()
})

test('changes scene from a MIDI port that appears while it runs', async () => {
  await openPreset('Two scenes')
  await expectOutputGain().toBeCloseTo(0, 1)
  const sendMidi = app.jack.startFootController()
  await expect
    .poll(() => sandbox.runProgram('jack_lsp', '-c', 'Foot'), WAIT_OPTIONS)
    .toContain('Tonekiln MIDI')
  sendMidi([0xb0, SECOND_SCENE_CONTROLLER, 127])
  await expectOutputGain().toBeCloseTo(SECOND_SCENE_DECIBELS, 1)
})

test('returns the FX Loop through a patched port', async () => {
  await openPreset('Pedals')
  await expectOutputGain().toBeLessThan(-90)
  await app.jack.connectPorts('Tonekiln:out_3', 'Tonekiln:in_2')
  await expectOutputGain().toBeCloseTo(-6, 1)
})

test('plays on while its page crashes, and shows the page again', async () => {
  await openPreset('Quiet')
  await expectOutputGain().toBeCloseTo(-9, 1)
  process.kill(findDescendant(app.program, 'WebKitWebProcess'), 'SIGKILL')
  expect(await app.jack.measureGain('Tonekiln:in_1', 'Tonekiln:out_1')).toBeCloseTo(-9, 1)
  await app.view.waitForElement(/Open now: Quiet/)
})

test('mutes and shows the banner while the server is stopped', async () => {
  await openPreset('Quiet')
  await app.jack.stop()
  await app.view.waitForText('JACK is unplugged')
  expect(await app.view.queryPage('listLabels')).toContain('Turn sound on')
  await app.view.saveScreenshot('desktop-app-unplugged')
  app.jack = await startJack(sandbox, () => app.view.waitForElement('Mute output'))
  await expectOutputGain().toBeCloseTo(-9, 1)
})
