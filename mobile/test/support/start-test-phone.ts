import { EngineClient } from '@tonekiln/engine/client/engine-client'
import { expect, onTestFinished } from 'vitest'
import { startDriver, type DriverName } from '../../../engine/native/test/driver'
import { createChainPreset } from '../../../engine/test/support/presets'
import { createTestPhone, type TestPhone } from './phone-modules'

export const NATIVE_TARGETS = ['host', 'aarch64'] as const

/** Fails the test if the native code crashes, leaks or trips a sanitizer. */
export function startTestPhone(driverName: DriverName = 'address') {
  const driver = startDriver(driverName)
  onTestFinished(async () => expect(await driver.stop(), 'exit code of the driver').toBe(0))
  return createTestPhone(driver)
}

/** An unmuted stream that plays `preset`. */
export async function startPlayingStream(
  phone: TestPhone,
  { preset = createChainPreset([]), ...device } = {}
) {
  const stream = await phone.openStream(device)
  onTestFinished(stream.close)
  const client = new EngineClient(stream.transport)
  await stream.runSuspended(async () => {
    client.setMuted(false)
    await client.setPreset(preset)
    await client.connection.request([])
  })
  return { ...stream, client }
}
