import { expect, test } from 'vitest'
import { resolveChange } from '../src/sync/merge'

const NOW = Date.UTC(2027, 0, 1)
const YEAR_MS = 365 * 24 * 60 * 60 * 1000
const CLOCK_ERRORS = [0, YEAR_MS, -YEAR_MS]
const current = { revision: 5, replicaId: 'other', editedAt: NOW - 60_000 }

function pushEdit({ ageMs, clockErrorMs = 0, cursor = 0, replicaId = 'own' }) {
  const sentAt = NOW + clockErrorMs
  return resolveChange(sentAt - ageMs, current, { replicaId, cursor, sentAt, receivedAt: NOW })
}

test.each(CLOCK_ERRORS)(
  'a later concurrent edit wins with a clock error of %d ms',
  (clockErrorMs) => {
    expect(pushEdit({ ageMs: 30_000, clockErrorMs })).toBe(NOW - 30_000)
  }
)

test.each(CLOCK_ERRORS)(
  'an earlier concurrent edit loses with a clock error of %d ms',
  (clockErrorMs) => {
    expect(pushEdit({ ageMs: 90_000, clockErrorMs })).toBeUndefined()
  }
)

test('an edit of the pulled version wins whatever its stamp', () => {
  expect(pushEdit({ ageMs: YEAR_MS, cursor: 5 })).toBe(current.editedAt)
})

test("an edit of the replica's own version wins whatever its stamp", () => {
  expect(pushEdit({ ageMs: YEAR_MS, replicaId: 'other' })).toBe(current.editedAt)
})

test('a stamp in the future counts as now', () => {
  expect(pushEdit({ ageMs: -YEAR_MS })).toBe(NOW)
})

test('stamp 0 never replaces a stored record', () => {
  expect(
    resolveChange(0, current, { replicaId: 'own', cursor: 9, sentAt: NOW, receivedAt: NOW })
  ).toBeUndefined()
})
