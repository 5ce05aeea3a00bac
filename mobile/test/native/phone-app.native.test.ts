import { encodeWav } from '@tonekiln/engine/audio-file/encode-wav'
import { unzipSync, zipSync } from 'fflate'
import { readdirSync, readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { basename, dirname, join } from 'node:path'
import { beforeAll, describe, expect, test } from 'vitest'
import { createSine } from '../../../engine/test/support/signals'
import { BUNDLED_SERVER_URL } from '../support/fake-phone/device'
import { BUNDLE_DIRECTORY, getBundlePath, startPhoneApp } from '../support/fake-phone/start-app'
import { CAPTURE, IMPULSE_RESPONSE } from '../support/library-fixtures'
import { APP_DIRECTORY, runProgram, runTool, TOOL_TIMEOUT_MS } from '../support/run-tool'

const PLATFORMS = ['ios', 'android']
const EMAIL = 'ada@example.com'
const HERMES_COMPILER = join(
  dirname(createRequire(import.meta.url).resolve('hermes-compiler/package.json')),
  'hermesc/linux64-bin/hermesc'
)
/** A text that only that route shows on a fresh install. */
const ROUTE_TEXTS = {
  library: 'Import your first capture',
  live: 'Tiles',
  practice: 'Speed trainer',
  settings: 'Appearance',
  'backing-tracks': 'Play along to a song',
  backup: 'Back up to the cloud',
  levelling: 'No setlist to level',
  midi: 'Set up a MIDI Captain',
  multitrack: 'Export stems',
  presets: 'Search all presets',
  pro: 'Playing inside a DAW',
  setlists: 'Plan your first gig',
  'sign-in': 'Email me a code',
  'tone-edit': 'Bass riff',
  'tone-match': 'Add some captures first',
  tuner: 'Reference pitch',
}

beforeAll(async () => {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform])
  const options = [
    '--no-bytecode',
    '--no-minify',
    '--source-maps',
    '--output-dir',
    BUNDLE_DIRECTORY,
  ]
  await runTool(APP_DIRECTORY, ['expo', 'export', ...platformOptions, ...options], {
    EXPO_PUBLIC_SERVER_URL: BUNDLED_SERVER_URL,
  })
}, TOOL_TIMEOUT_MS)

test('the route table has every screen that onboarding does not show', () => {
  const routeNames = readdirSync(join(APP_DIRECTORY, 'app'), { recursive: true })
    .map((path) => basename(path, '.tsx'))
    .filter((name) => /^[a-z]/.test(name))
  expect(new Set(routeNames)).toEqual(new Set(['index', 'onboarding', ...Object.keys(ROUTE_TEXTS)]))
})

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  test('has no browser code and no stand-in', () => {
    const { sources } = JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8'))
    const ownSources = sources.filter((path) => !path.includes('node_modules'))
    expect(ownSources).toContainEqual(expect.stringContaining('TonekilnAudioModule.ts'))
    expect(ownSources.filter((path) => /\.web\.|\/(web|wasm|dev)\//.test(path))).toEqual([])
  })

  // Hermes has no compiler for Linux on Arm.
  test.runIf(process.arch === 'x64')('compiles to Hermes bytecode', async () => {
    const bytecodePath = join(BUNDLE_DIRECTORY, `${platform}.hbc`)
    const options = ['-O0', '-w', '-emit-binary', '-out', bytecodePath]
    await runProgram(HERMES_COMPILER, [...options, getBundlePath(platform)])
    expect(readFileSync(bytecodePath).includes('TonekilnEngine')).toBe(true)
  })

  test('renders every route, with all of its classes applied', async () => {
    const app = await startPhoneApp(platform)
    for (const [route, text] of Object.entries(ROUTE_TEXTS)) {
      app.openUrl(`tonekiln://${route}`)
      await app.expectText(text)
      expect(app.listUnappliedClasses(), route).toEqual([])
    }
  })
})

describe('the Android app', () => {
  test('opens the panel of each kind of block', async () => {
    const app = await startPhoneApp('android')
    for (const name of ['Amp Model', 'IR Cab', 'EQ', 'Delay', 'Wah', 'FX Loop']) {
      await app.press('Add block to path A', name)
      await app.expectText(`${name} panel`)
    }
  })

  test('imports a file that another app opens', async () => {
    const app = await startPhoneApp('android')
    app.device.files.write('content://downloads/Cab.wav', IMPULSE_RESPONSE)
    app.openUrl('content://downloads/Cab.wav')
    await app.expectText('Options for Cab')
  })
})

describe('the iOS app', () => {
  async function importFile(app, route, buttonName, file) {
    app.device.pickedFiles.push(file)
    app.openUrl(`tonekiln://${route}`)
    await app.press(buttonName)
  }

  async function startWithCapture() {
    const app = await startPhoneApp('ios')
    const bytes = zipSync({ 'Café.nam': CAPTURE })
    await importFile(app, 'library', 'Choose files', { name: 'Pack.zip', bytes })
    await app.expectText('Options for Café')
    return app
  }

  async function signIn(app) {
    app.openUrl('tonekiln://backup')
    await app.press('Sign in')
    await app.typeText('Email', EMAIL)
    await app.press('Email me a code')
    await app.expectText('Check your email')
    await app.typeText('Code', app.server.readCode(EMAIL))
    await app.press('Sign in')
  }

  test('shares a backup file that holds an imported capture', async () => {
    const app = await startWithCapture()
    app.openUrl('tonekiln://backup')
    await app.press('Export a file')

    const { bytes } = await app.waitForValue(() => app.device.sharedFiles[0])
    expect(Object.values(unzipSync(bytes))).toContainEqual(new Uint8Array(CAPTURE))
  })

  test('restores on a second phone what the first one backed up', async () => {
    const firstApp = await startWithCapture()
    await signIn(firstApp)
    await firstApp.press('Back up now')
    await firstApp.expectText('Backed up')

    const secondApp = await startPhoneApp('ios', firstApp.server)
    await signIn(secondApp)
    await secondApp.expectText('Restored your newest backup')
    secondApp.openUrl('tonekiln://library')
    await secondApp.expectText('Options for Café')
  })

  test('draws the waveform of a track that is too large for one read', async () => {
    const app = await startPhoneApp('ios')
    const bytes = encodeWav({ sampleRate: 48_000, channels: [createSine(220, { seconds: 35 })] })
    await importFile(app, 'backing-tracks', 'Import', { name: 'Song.wav', bytes })
    await app.expectText('Zoom in')
    await app.waitForValue(() => !app.listNames().includes('Loading the waveform'))
  })

  test('refuses an Ogg track with the cause', async () => {
    const app = await startPhoneApp('ios')
    const file = { name: 'Song.ogg', bytes: Buffer.from('OggS\0\u0002') }
    await importFile(app, 'backing-tracks', 'Import', file)
    await app.expectText("This device can't play Ogg files")
  })
})
