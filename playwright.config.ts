import { defineConfig } from '@playwright/test'
import { fileURLToPath } from 'node:url'
import { getLaunchOptions } from './e2e/support/chromium'

const port = process.env.E2E_PORT ?? '8790'
const baseURL = `http://localhost:${port}`
const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url))

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // The tests record real-time audio, which a shared CI machine can interrupt.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 1440, height: 900 },
    permissions: ['microphone'],
    launchOptions: getLaunchOptions(['--use-fake-device-for-media-stream']),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run dev --workspace server',
    url: `${baseURL}/health`,
    env: {
      PORT: port,
      DATA_DIR: resolvePath('test-results/server-data'),
      WEB_DIR: resolvePath('mobile/dev/dist'),
    },
  },
})
