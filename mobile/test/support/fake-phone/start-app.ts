import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, onTestFinished, vi } from 'vitest'
import { startTestServer } from '../../../../server/test/support/test-server'
import { startTestPhone } from '../start-test-phone'
import { createDevice } from './device'
import { runBundle } from './run-bundle'

export const BUNDLE_DIRECTORY = join(import.meta.dirname, '../../../../build/phone-bundles')

const POLLING = { timeout: 60_000, interval: 20 }

export function getBundlePath(platform): string {
  const metadata = JSON.parse(readFileSync(join(BUNDLE_DIRECTORY, 'metadata.json'), 'utf8'))
  return join(BUNDLE_DIRECTORY, metadata.fileMetadata[platform].bundle)
}

/** A fresh install with Pro, past onboarding. An error that the app logs fails the test. */
export async function startPhoneApp(platform, sharedServer?) {
  const server = sharedServer ?? (await startTestServer())
  const device = createDevice(startTestPhone('host'), server.url)
  const app = runBundle(getBundlePath(platform), device)
  onTestFinished(() => {
    app.stop()
    device.turnOff()
    expect(device.errors).toEqual([])
  })

  async function press(...names) {
    for (const name of names) await vi.waitFor(() => app.press(name), POLLING)
  }
  const waitForValue = (getValue) => vi.waitUntil(getValue, POLLING)
  const typeText = (name, text) => vi.waitFor(() => app.typeText(name, text), POLLING)
  const expectText = (text) =>
    expect.poll(app.listNames, POLLING).toContainEqual(expect.stringContaining(text))

  await press('Allow audio', 'Continue', 'Start playing')
  await expectText('Build your tone')
  return { ...app, server, device, press, typeText, expectText, waitForValue }
}
