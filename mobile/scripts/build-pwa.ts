import { copyFileSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { generateSW } from 'workbox-build'
import { COLORS } from '../theme/tokens'

// Makes the web export installable and able to start without a network. Run after `expo export`.

const EXPORT_DIRECTORY = join(__dirname, '../dist')
const ICON_PATH = join(__dirname, '../assets/icon.png')
const API_PATH_PATTERN = /^\/(auth|backups|health|me|sync|tones)(\/|\?|$)/
const MAX_CACHED_FILE_BYTES = 32 * 1024 * 1024

const MANIFEST = {
  id: '/',
  name: 'Tonekiln',
  short_name: 'Tonekiln',
  description: 'An amp modeler, multi-effects processor and live rig for guitar, bass and vocals.',
  categories: ['music'],
  start_url: '/',
  display: 'standalone',
  background_color: COLORS.dark.background,
  theme_color: COLORS.dark.background,
  icons: [{ src: '/icon.png', sizes: '1024x1024', type: 'image/png' }],
}

const HEAD_LINKS =
  '<link rel="manifest" href="/manifest.webmanifest" />' +
  '<link rel="apple-touch-icon" href="/icon.png" />'

addManifest()
void writeServiceWorker()

function addManifest(): void {
  copyFileSync(ICON_PATH, join(EXPORT_DIRECTORY, 'icon.png'))
  writeFileSync(join(EXPORT_DIRECTORY, 'manifest.webmanifest'), JSON.stringify(MANIFEST))
  const pagePath = join(EXPORT_DIRECTORY, 'index.html')
  writeFileSync(pagePath, readFileSync(pagePath, 'utf8').replace('</head>', `${HEAD_LINKS}</head>`))
}

async function writeServiceWorker(): Promise<void> {
  const { count, warnings } = await generateSW({
    globDirectory: EXPORT_DIRECTORY,
    globPatterns: ['**/*'],
    // The default would skip the fonts and SQLite, which Expo exports under assets/node_modules.
    globIgnores: ['metadata.json'],
    swDest: join(EXPORT_DIRECTORY, 'service-worker.js'),
    importScripts: ['/plugin-files.js'],
    maximumFileSizeToCacheInBytes: MAX_CACHED_FILE_BYTES,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [API_PATH_PATTERN],
    // No skipWaiting: an update must not swap the engine's files under a page that is playing.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  })
  if (warnings.length > 0) throw new Error(warnings.join('\n'))
  console.log(`The service worker caches ${count} files`)
}
