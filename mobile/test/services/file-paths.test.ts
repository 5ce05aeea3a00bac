import { expect, test } from 'vitest'
import { sanitizeFileName } from '@/services/storage/file-paths'

test.each([
  ['Größe 1.5.tonekiln', 'Größe 1.5.tonekiln'],
  ['AC/DC: "Live"?.tonekiln', 'AC-DC- -Live--.tonekiln'],
  ['../secret.wav', '-secret.wav'],
  ['...tonekiln', 'Untitled.tonekiln'],
])('the file name %s becomes %s', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName)
})

test('a long file name fits in 255 bytes and keeps its extension', () => {
  const name = sanitizeFileName(`${'🎸'.repeat(100)}.tonekiln`)
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255)
  expect(name).toMatch(/🎸\.tonekiln$/)
})
