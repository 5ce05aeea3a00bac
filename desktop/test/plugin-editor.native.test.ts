import { afterAll, beforeAll, expect, test } from 'vitest'
import { createChainPreset, createTestBlock } from '../../engine/test/support/presets'
import { installTestPlugins } from './support/hosting-driver'
import { startJack, WAIT_OPTIONS } from './support/jack'
import { createAmpRig, queryLibrary, writeLibrary } from './support/library'
import { createGainPreset, createMakeupPreset, MAKEUP_DECIBELS } from './support/presets'
import { findDescendant } from './support/processes'
import { createSandbox } from './support/sandbox'
import { connectToView, installWithProbe, startDisplay } from './support/view'

const sandbox = createSandbox()
const view = connectToView(sandbox, 'tonekiln-editor')
let jack
let host

beforeAll(async () => {
  const { presets, files } = await createAmpRig()
  presets.push(
    createMakeupPreset(),
    createChainPreset([createTestBlock('fx-loop')], { name: 'Pedals' })
  )
  await writeLibrary(sandbox, { presets: [createGainPreset(-3), ...presets], files })
  jack = await startJack(sandbox)
  await startDisplay(sandbox)
  installTestPlugins(sandbox, ['ZamComp'])
  sandbox.environment.LV2_PATH = `${installWithProbe(sandbox, 'lv2')}:${sandbox.environment.LV2_PATH}`
  host = sandbox.startProgram(
    'stdbuf',
    '-oL',
    'jalv.gtk3',
    '--jack-name',
    'host',
    'urn:tonekiln:rig'
  )
  await view.waitForElement('Level options')
})
afterAll(sandbox.dispose)

function measureGain() {
  return jack.measureGain('host:lv2_audio_in_1', 'host:lv2_audio_out_1')
}

async function setLevel(decibels) {
  await view.click('Level options')
  await view.click('Type a value')
  await view.waitForElement('Cancel')
  await view.submitText(String(decibels))
  await expect.poll(measureGain, WAIT_OPTIONS).toBeCloseTo(decibels, 1)
}

test("an edit by mouse and keyboard changes the instance's sound, and not the library", async () => {
  await setLevel(-12)
  expect(queryLibrary(sandbox, 'SELECT body FROM drafts')).toEqual([])
})

test('an automated control keeps its value, and still follows the editor', async () => {
  await setLevel(-7)
  await view.click('Level options')
  await view.click('Automate Level')
  await view.waitForText('Macro 1')
  expect(await measureGain()).toBeCloseTo(-7, 1)
  await setLevel(-14)
})

test('the host plays on when the editor crashes, and the editor returns with the edit', async () => {
  await setLevel(-20)
  process.kill(findDescendant(host, 'tonekiln-editor'), 'SIGKILL')
  expect(await measureGain()).toBeCloseTo(-20, 1)
  await view.waitForElement(/Open now: Gain, edited/)
})

test('the Preset Browser opens a preset of the library', async () => {
  const previousGain = await measureGain()
  await view.click(/^Browse presets/)
  await view.waitForElement('Stack')
  await view.saveScreenshot('plugin-preset-browser')
  await view.click('Stack')
  await view.click(/^Amp Model, Plexi 68/)
  await expect.poll(measureGain, WAIT_OPTIONS).not.toBeCloseTo(previousGain, 0)
  await view.saveScreenshot('plugin-editor')
})

test('the FX Loop says that it does not work in a DAW', async () => {
  await view.click(/^Browse presets/)
  await view.click('Pedals')
  await view.waitForText('Not in a DAW')
})

test('a hosted plug-in that crashes is shown as failed, and plays again on request', async () => {
  await view.click(/^Browse presets/)
  await view.click('Hosted')
  await view.click(/^Hosted Plug-in, ZamComp/)
  await view.waitForElement('Open plug-in')
  process.kill(findDescendant(host, 'tonekiln-rack'), 'SIGKILL')
  await view.click('Try again')
  await expect.poll(measureGain, WAIT_OPTIONS).toBeCloseTo(MAKEUP_DECIBELS, 1)
})

test("the editor follows the size of the host's window", async () => {
  await sandbox.runProgram(
    'xdotool',
    'search',
    '--onlyvisible',
    '--name',
    '^Tonekiln$',
    'windowsize',
    500,
    760
  )
  await expect
    .poll(async () => (await view.waitForElement('Preset options'))[0], WAIT_OPTIONS)
    .toBeLessThan(500)
  await view.saveScreenshot('plugin-editor-narrow')
})

test('without Pro it shows the upsell and passes audio through', async () => {
  await writeLibrary(sandbox, { isPro: false })
  await view.waitForElement('See Tonekiln Pro')
  await expect.poll(measureGain, WAIT_OPTIONS).toBeCloseTo(0, 1)
  await view.saveScreenshot('plugin-upsell')
})
