import { UserError } from '@tonekiln/rig/user-error'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { MAX_REQUEST_LENGTH, parseRequest } from '../../src/tone-edit/parse-request'

const FRAGMENT = fc.oneof(
  fc.constantFrom('cut', 'boost', 'less', 'no', 'at', 'to', 'by', 'above', 'high pass', 'warmer'),
  fc.constantFrom('gain', 'delay', 'reverb', 'mids', 'constructor', '__proto__', ',', '\n'),
  fc
    .tuple(
      fc.constantFrom('0', '-3', '+.5', '1,000', '2,5', '1e9', '9'.repeat(40)),
      fc.constantFrom('', 'dB', ' Hz', 'k', 'ms', ' s', '%')
    )
    .map((parts) => parts.join('')),
  fc.string({ unit: 'binary', maxLength: 6 })
)
const REQUEST = fc
  .array(FRAGMENT, { minLength: 1 })
  .map((fragments) => fragments.join(' ').slice(0, MAX_REQUEST_LENGTH))
  .filter((text) => text.trim() !== '')

test('any text parses to intents with finite numbers, or is refused with a reason', () => {
  const property = fc.property(REQUEST, (text) => {
    const values = parseIntents(text).flatMap(Object.values)
    expect(values.filter((value) => typeof value === 'number' && !isFinite(value))).toEqual([])
  })
  fc.assert(property, { numRuns: 1000 })
})

function parseIntents(text) {
  try {
    return parseRequest(text).intents
  } catch (error) {
    if (error instanceof UserError) return []
    throw error
  }
}
