import plist from '@expo/plist'
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { beforeAll, describe, expect, test } from 'vitest'
import { listModuleFiles, MODULES_DIRECTORY } from '../support/module-surfaces'
import { APP_DIRECTORY, runTool, TOOL_TIMEOUT_MS } from '../support/run-tool'

const OUTPUT_DIRECTORY = join(APP_DIRECTORY, '../build/phones')

const readOutput = (path) => readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8')

beforeAll(() => {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
})

test.each([
  ['apple', '.swift'],
  ['android', '.kt'],
])('autolinking finds every %s module', async (platform, extension) => {
  const output = await runTool(APP_DIRECTORY, [
    'expo-modules-autolinking',
    'resolve',
    '--platform',
    platform,
    '--json',
  ])
  const expectedNames = listModuleFiles(`Module${extension}`).map(({ name }) => `${name}Module`)
  expect(new Set(output.match(/Tonekiln\w+Module/g))).toEqual(new Set(expectedNames))
})

describe('prebuild of the staging variant', () => {
  // A project root of its own leaves a developer's ios/ and android/ alone.
  beforeAll(async () => {
    const { dependencies } = JSON.parse(readFileSync(join(APP_DIRECTORY, 'package.json'), 'utf8'))
    writeFileSync(join(OUTPUT_DIRECTORY, 'package.json'), JSON.stringify({ dependencies }))
    writeFileSync(
      join(OUTPUT_DIRECTORY, 'app.config.js'),
      "module.exports = require('../../mobile/app.config')"
    )
    await runTool(OUTPUT_DIRECTORY, ['expo', 'prebuild', '--no-install'], {
      APP_VARIANT: 'staging',
    })
  }, TOOL_TIMEOUT_MS)

  test('gives iOS its purpose strings, background mode, file types and landscape', () => {
    expect(plist.parse(readOutput('ios/TonekilnBeta/Info.plist'))).toMatchObject({
      NSMicrophoneUsageDescription: expect.stringContaining('instrument'),
      NSBluetoothAlwaysUsageDescription: expect.stringContaining('MIDI'),
      UIBackgroundModes: ['audio'],
      UTExportedTypeDeclarations: [{ UTTypeIdentifier: 'app.tonekiln.preset' }],
      UISupportedInterfaceOrientations: expect.arrayContaining([
        'UIInterfaceOrientationLandscapeLeft',
      ]),
    })
  })

  test('adopts the scene life cycle, which iOS 27 requires at launch', () => {
    expect(plist.parse(readOutput('ios/TonekilnBeta/Info.plist'))).toHaveProperty(
      'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication'
    )
  })

  test("has the entitlement that lists other makers' Audio Units", () => {
    expect(plist.parse(readOutput('ios/TonekilnBeta/TonekilnBeta.entitlements'))).toMatchObject({
      'inter-app-audio': true,
    })
  })

  test('targets iPhone and iPad', () => {
    expect(readOutput('ios/TonekilnBeta.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"'
    )
  })

  test('copies the engine into the pod', () => {
    expect(
      existsSync(join(MODULES_DIRECTORY, 'tonekiln-audio/ios/generated/generated/dsp_0.c'))
    ).toBe(true)
  })

  test.each([
    'android.permission.RECORD_AUDIO',
    'android.permission.BLUETOOTH_CONNECT',
    'android.permission.FOREGROUND_SERVICE_MICROPHONE',
    'android:mimeType="audio/wav"',
  ])('puts %s in the Android manifest', (entry) => {
    expect(readOutput('android/app/src/main/AndroidManifest.xml')).toContain(entry)
  })

  test('lets Android scan for Bluetooth devices without the location', () => {
    expect(readOutput('android/app/src/main/AndroidManifest.xml')).toContain(
      '"android.permission.BLUETOOTH_SCAN" android:usesPermissionFlags="neverForLocation"'
    )
  })

  test.each(['android.minSdkVersion=31', 'reactNativeArchitectures=arm64-v8a,x86_64'])(
    'sets the Gradle property %s',
    (property) => {
      expect(readOutput('android/gradle.properties').split('\n')).toContain(property)
    }
  )

  test('keeps the Android activity when a keyboard connects', () => {
    expect(readOutput('android/app/src/main/AndroidManifest.xml')).toMatch(
      /android:configChanges="[^"]*\bnavigation\b/
    )
  })

  test("uses the variant's application id", () => {
    expect(readOutput('android/app/build.gradle')).toContain("applicationId 'app.tonekiln.staging'")
  })
})
