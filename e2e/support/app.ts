import { expect, type Page } from '@playwright/test'
import { join } from 'node:path'
import { MICROPHONE_HERTZ } from './microphone'
import { measureSteadyTone } from './sound'

export interface OpenOptions {
  path?: string
  isPro?: boolean
  /** Needs a screen with the mute button: the Chain Editor or Settings. */
  isSoundOn?: boolean
}

export interface Recording {
  /** The first channel. */
  samples: Float32Array
  channels: Float32Array[]
  sampleRate: number
}

/** See audio-harness.js. */
interface AudioHarness {
  isEngineRunning(): boolean
  listOpenInputs(): (MediaTrackSettings & { label: string })[]
  /** Resolves with undefined if the engine is replaced meanwhile. */
  recordOutput(seconds: number): Promise<Recording | undefined>
  suspendEngine(): Promise<void>
  unplugInput(): void
  replugInput(): void
  connectLoopback(delaySeconds: number): void
  setUnderrunning(isUnderrunning: boolean): void
}

declare global {
  const audioHarness: AudioHarness
}

export type App = Awaited<ReturnType<typeof createApp>>

/** These two localStorage keys steer mobile/dev/purchases.ts. */
export const OWNS_PRO_KEY = 'dev.store.ownsPro'
export const STORE_REFUSES_KEY = 'dev.store.refuses'

const ONBOARDING_KEY = 'tonekiln.hasOnboarded'

/** Call before the page's first navigation. */
export async function createApp(page: Page) {
  const consoleErrors: string[] = []
  const allowedPatterns: RegExp[] = []
  page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message))
  page.on('console', (message) => {
    if (message.type() === 'error')
      consoleErrors.push(`${message.text()} ${message.location().url}`)
  })
  await page.addInitScript({ path: join(import.meta.dirname, 'audio-harness.js') })

  async function turnSoundOn() {
    await page.getByRole('button', { name: 'Turn sound on' }).click()
    await expect(page.getByRole('button', { name: 'Mute output' })).toBeVisible()
  }

  /** Records what leaves the engine's worklet, from now on. */
  async function recordOutput(seconds = 0.5): Promise<Recording> {
    await expect.poll(() => page.evaluate(() => audioHarness.isEngineRunning())).toBe(true)
    const recording = await page.evaluate(
      (duration) => audioHarness.recordOutput(duration),
      seconds
    )
    return recording ?? recordOutput(seconds)
  }

  return {
    turnSoundOn,
    recordOutput,

    /** Opens the app past onboarding. */
    async open({ path = '/', isPro = false, isSoundOn = false }: OpenOptions = {}) {
      const flags = isPro ? [ONBOARDING_KEY, OWNS_PRO_KEY] : [ONBOARDING_KEY]
      await page.addInitScript((keys) => {
        for (const key of keys) localStorage[key] ??= crypto.randomUUID()
      }, flags)
      await page.goto(path)
      await page.getByRole('heading').first().waitFor()
      if (isSoundOn) await turnSoundOn()
    },

    /** The output's level at `hertz`, in dBFS. Poll it, as a change takes a moment to sound. */
    measureOutputTone: async (hertz = MICROPHONE_HERTZ) =>
      measureSteadyTone(await recordOutput(), hertz),

    allowConsoleError(pattern: RegExp) {
      allowedPatterns.push(pattern)
    },

    listUnexpectedErrors: () =>
      consoleErrors.filter((text) => !allowedPatterns.some((pattern) => pattern.test(text))),
  }
}
