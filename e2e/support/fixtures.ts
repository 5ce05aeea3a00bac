import { test as baseTest, expect } from '@playwright/test'
import { join } from 'node:path'
import { createApp, type App } from './app'
import { writeMicrophoneFile } from './microphone'

export { expect }

/** Every test gets a steady tone as its microphone, and fails on a console error. */
export const test = baseTest.extend<{ app: App }>({
  launchOptions: [
    async ({ launchOptions }, use, { project, workerIndex }) => {
      const path = join(project.outputDir, `microphone-${workerIndex}.wav`)
      writeMicrophoneFile(path)
      const args = [...(launchOptions.args ?? []), `--use-file-for-fake-audio-capture=${path}`]
      await use({ ...launchOptions, args })
    },
    { scope: 'worker' },
  ],

  app: [
    async ({ page }, use) => {
      const app = await createApp(page)
      await use(app)
      expect(app.listUnexpectedErrors(), 'console errors').toEqual([])
    },
    { auto: true },
  ],
})
