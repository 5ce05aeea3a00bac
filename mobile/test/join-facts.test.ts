import { expect, test } from 'vitest'
import { joinFacts } from '@/lib/join-facts'

test('a number and its unit are joined by a no-break space', () => {
  expect(joinFacts(['Mono IR', '48 kHz'])).toBe('Mono IR · 48\u00a0kHz')
})

test('a missing fact leaves no separator', () => {
  expect(joinFacts(['A2', null, 'Combo'])).toBe('A2 · Combo')
})
