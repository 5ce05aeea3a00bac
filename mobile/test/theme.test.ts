import { BLOCK_DEFINITIONS } from '@tonekiln/rig/catalog/catalog'
import { describe, expect, test } from 'vitest'
import { COLORS, parseColorChannels } from '@/theme/tokens'

const SURFACES = ['background', 'card', 'muted', 'accent']
const CATEGORIES = new Set(BLOCK_DEFINITIONS.map(({ category }) => category))
const FILLS = ['primary', 'success', 'warning', 'destructive', ...CATEGORIES]

describe.each(Object.entries(COLORS))('the %s scheme', (_scheme, colors) => {
  const listPairsBelow = (minContrast, foregrounds, backgrounds) =>
    foregrounds.flatMap((foreground) =>
      backgrounds
        .filter((background) => getContrast(colors[foreground], colors[background]) < minContrast)
        .map((background) => `${foreground} on ${background}`)
    )

  test('text has a contrast of 4.5 on every surface', () => {
    expect(listPairsBelow(4.5, ['foreground', 'muted-foreground', ...FILLS], SURFACES)).toEqual([])
  })

  test('text has a contrast of 4.5 on every fill', () => {
    expect(listPairsBelow(4.5, ['primary-foreground'], FILLS)).toEqual([])
  })

  test('control outlines have a contrast of 3', () => {
    expect(listPairsBelow(3, ['input'], SURFACES)).toEqual([])
  })
})

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05)
  return Math.max(...luminances) / Math.min(...luminances)
}

function getLuminance(color) {
  const [red, green, blue] = parseColorChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}
