import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

const OFFLINE_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
]

const DISABLED_FEATURES = [
  // The address bar's pages cost a second of CPU time in every browser context.
  ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'WebUIOmniboxFullPopup', 'PreloadTopChromeWebUI'],
  // Chromium reads only the last --disable-features, so these repeat Playwright's defaults.
  ['AvoidUnnecessaryBeforeUnloadCheckSync', 'DestroyProfileOnBrowserClose', 'PaintHolding'],
  ['AimEnabled', 'HttpsUpgrades', 'LensOverlay', 'MediaRouter', 'NetworkTimeServiceQuerying'],
  ['HttpsFirstBalancedModeAutoEnable', 'OptimizationHints', 'PreconnectToSearch'],
].flat()

export function getLaunchOptions(extraArguments: string[] = []) {
  return {
    executablePath: findChromium(),
    args: [
      ...OFFLINE_ARGUMENTS,
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      ...extraArguments,
    ],
  }
}

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter)
  const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((path) => join(path, name)))
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path))
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.')
  return executablePath
}
