import { expect, type Page } from '@playwright/test'

declare global {
  /** See mobile/dev/virtual-pedal.ts. */
  const virtualPedal: {
    setConnected(isConnected: boolean): void
    isOpen(): boolean
    sendBytes(bytes: number[]): void
  }
  /** See `installWebMidiPort`. */
  const webMidiPort: {
    connection: string
    setState(state: string): void
    sendBytes(bytes: number[]): void
  }
}

export async function connectPedal(page: Page) {
  await page.evaluate(() => virtualPedal.setConnected(true))
  await expect
    .poll(() => page.evaluate(() => virtualPedal.isOpen() && audioHarness.isEngineRunning()))
    .toBe(true)
  const sendBytes = (bytes: number[]) =>
    page.evaluate((data) => virtualPedal.sendBytes(data), bytes)
  return {
    sendControlChange: (cc: number, value = 127) => sendBytes([0xb0, cc, value]),
    sendProgramChange: (program: number) => sendBytes([0xc0, program]),
  }
}

/** Gives the page a Web MIDI API with one input, named "Floor Board". Call before navigating. */
export async function installWebMidiPort(page: Page): Promise<void> {
  await page.context().grantPermissions(['midi', 'midi-sysex', 'microphone'])
  await page.addInitScript({ path: `${import.meta.dirname}/web-midi-port.js` })
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click()
}

export async function openMidiScreen(page: Page): Promise<void> {
  await openTab(page, 'Settings')
  await page.getByRole('button', { name: /^MIDI Foot/ }).click()
}

/** Needs the Chain Editor on screen, and leaves the new preset open in it. */
export async function addStarterPreset(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Browse presets' }).click()
  await page.getByRole('button', { name: 'New preset' }).click()
  await page.getByRole('dialog').getByRole('button', { name }).click()
  await expect(page.getByRole('button', { name: 'Browse presets' })).toContainText(name)
}
