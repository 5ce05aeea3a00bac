import { chromium } from '@playwright/test'
import { join } from 'node:path'
import { getLaunchOptions } from '../../e2e/support/chromium'
import {
  MARK_ARCH_PATH,
  MARK_SIZE,
  MARK_WAVE_PATH,
  MARK_WAVE_WIDTH,
} from '../components/brand/mark-paths'
import { COLORS } from '../theme/tokens'

interface IconSpecification {
  fileName: string
  sizePixels: number
  /** The mark's share of the image's width. */
  markScale: number
  backgroundColor?: string
}

const ICONS: IconSpecification[] = [
  {
    fileName: 'icon.png',
    sizePixels: 1024,
    markScale: 0.72,
    backgroundColor: COLORS.dark.background,
  },
  { fileName: 'adaptive-icon.png', sizePixels: 1024, markScale: 0.5 },
  { fileName: 'splash-icon.png', sizePixels: 512, markScale: 0.8 },
  { fileName: 'favicon.png', sizePixels: 96, markScale: 1.1 },
]

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions())
  const page = await browser.newPage()
  for (const icon of ICONS) {
    await page.setViewportSize({ width: icon.sizePixels, height: icon.sizePixels })
    await page.setContent(createIconPage(icon))
    await page.screenshot({
      path: join(__dirname, '../assets', icon.fileName),
      omitBackground: true,
    })
  }
  await browser.close()
}

function createIconPage({ markScale, backgroundColor = 'none' }: IconSpecification): string {
  const extent = MARK_SIZE / markScale
  const origin = (MARK_SIZE - extent) / 2
  return `<body style="margin: 0; background: ${backgroundColor}">
    <svg viewBox="${origin} ${origin} ${extent} ${extent}" style="display: block">
      <radialGradient id="glow" cy="1" r="1">
        <stop stop-color="${COLORS.dark.warning}" />
        <stop offset="0.8" stop-color="${COLORS.dark.primary}" />
      </radialGradient>
      <path d="${MARK_ARCH_PATH}" fill="url(#glow)" />
      <path d="${MARK_WAVE_PATH}" fill="none" stroke="${COLORS.dark.background}"
        stroke-width="${MARK_WAVE_WIDTH}" stroke-linecap="round" />
    </svg>
  </body>`
}

void renderIcons()
