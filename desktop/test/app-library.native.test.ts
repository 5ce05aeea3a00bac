import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { createByteSource } from '@tonekiln/rig/archive/byte-source'
import { openPresetFile } from '@tonekiln/rig/presets/preset-file'
import { afterAll, beforeAll, expect, test, vi } from 'vitest'
import { WaveFile } from 'wavefile'
import { generateCapture } from '../../engine/test/support/captures'
import { createSine } from '../../engine/test/support/signals'
import { startTestServer } from '../../server/test/support/test-server'
import { startDesktopApp, type DesktopApp } from './support/desktop-app'
import { WAIT_OPTIONS } from './support/jack'
import { queryLibrary, writeLibrary } from './support/library'
import { createGainPreset } from './support/presets'
import { createSandbox } from './support/sandbox'
import { runOnWindow } from './support/windows'

const SHOW_DESKTOP_KEY = 'alt+d'
const OPEN_FIRST_ROW = 'mousemove --window %1 400 85 click --repeat 2 1'
/** `WAVE_FORMAT_EXTENSIBLE`, with integer samples. */
const CENTRE_CHANNEL_FORMAT = {
  chunkSize: 40,
  audioFormat: 0xfffe,
  cbSize: 22,
  validBitsPerSample: 16,
  dwChannelMask: 4,
  subformat: [1, 0x10_0000, 0xaa00_0080, 0x719b_3800],
}

const sandbox = createSandbox()
const preset = createGainPreset(0)
let app: DesktopApp

beforeAll(async () => {
  await writeLibrary(sandbox, { presets: [preset] })
  mkdirSync(join(sandbox.home, 'Desktop'))
  app = await startDesktopApp(sandbox)
})
afterAll(sandbox.dispose)

function focusWindow(title) {
  return runOnWindow(sandbox, title, 'windowactivate', '--sync')
}

/** Repeats an xdotool command until the dialog has closed. GTK would drop a path typed quickly. */
async function acceptDialog(title, command) {
  const sendInput = () =>
    sandbox.runProgram('xdotool', 'search', '--onlyvisible', '--name', title, ...command.split(' '))
  await vi.waitUntil(
    () =>
      sendInput().then(
        () => false,
        () => true
      ),
    { ...WAIT_OPTIONS, interval: 1000 }
  )
}

async function importFile(name, bytes, expectedText) {
  const path = join(sandbox.home, 'Desktop', name)
  writeFileSync(path, bytes)
  await focusWindow('^Select Files$')
  await sandbox.runProgram('xdotool', 'key', SHOW_DESKTOP_KEY)
  await acceptDialog('^Select Files$', OPEN_FIRST_ROW)
  await app.view.waitForText(expectedText)
  rmSync(path)
}

test('imports a mono WAV file whose channel is marked as the centre', async () => {
  const file = new WaveFile()
  file.fromScratch(1, 48_000, '16', createSine(440, { seconds: 3, amplitude: 10_000 }))
  Object.assign(file.fmt, CENTRE_CHANNEL_FORMAT)
  await app.view.click('Practice')
  await app.view.click('Backing Tracks')
  await app.view.click(/^Import/)
  await importFile('Take.wav', file.toBuffer(), '0:03')
  await app.view.click('Back')
})

test("imports a capture through the system's file dialog", async () => {
  await app.view.click('Library')
  await app.view.click('Import')
  await importFile('Tweed.nam', generateCapture('a2-lite'), 'Imported 1 file.')
  expect(
    queryLibrary(sandbox, "SELECT body ->> 'name' FROM records WHERE kind = 'modelFile'")
  ).toEqual(['Tweed'])
})

test("exports a preset through the system's file dialog", async () => {
  const path = join(sandbox.home, 'Gain.tonekiln')
  await app.view.click('Chain')
  await app.view.click(/^Browse presets/)
  await app.view.click(/^Options for Gain/)
  await app.view.click(/^Export/)
  await focusWindow('^Export$')
  // The bridge feeds backing tracks, so it must answer while the dialog is open.
  await app.view.waitForText('Presets')
  await acceptDialog('^Export$', 'key --window 0 alt+s')
  const exported = await vi.waitFor(
    () => openPresetFile(createByteSource(readFileSync(path))),
    WAIT_OPTIONS
  )
  expect(exported.preset.id).toBe(preset.id)
  await app.view.click('Gain')
})

test('shows what another process writes to the library', async () => {
  await app.view.click('Chain')
  await writeLibrary(sandbox, { presets: [{ ...preset, name: 'Renamed elsewhere' }] })
  await app.view.waitForElement(/Open now: Renamed elsewhere/)
})

test.each(['../escaped', 'media/../../../../../escaped', '/escaped', 'escaped'])(
  'refuses the file store path %s',
  async (path) => {
    expect(await app.view.queryPage('callBridge', 'files.append', { path })).toHaveProperty('error')
    expect(existsSync(join(sandbox.home, 'escaped'))).toBe(false)
  }
)

test('neither opens nor calls a server that is not its own', async () => {
  const server = await startTestServer()
  const handleRequest = vi.fn()
  server.httpServer.on('request', handleRequest)
  await app.view.queryPage('navigate', `${server.url}/health`)
  expect(await app.view.queryPage('fetchUrl', `${server.url}/health`)).toBe('refused')
  await app.view.waitForElement('Library')
  expect(handleRequest).not.toHaveBeenCalled()
})

test('exits cleanly when its window is closed', async () => {
  await focusWindow('^Tonekiln$')
  await sandbox.runProgram('xdotool', 'key', 'alt+F4')
  expect(await app.program.exitCode).toBe(0)
  expect(app.program.getOutput()).not.toMatch(/CONSOLE (JS )?ERROR/)
})
