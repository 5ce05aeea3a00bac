import { resolveNamedValues } from '@tonekiln/rig/catalog/named-values'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { parseRequest } from '../../src/tone-edit/parse-request'
import { TRAITS } from '../../src/tone-edit/qualities'
import { DESCRIPTION_ENTRIES } from '../../src/tone-edit/vocabulary/descriptions'
import { GRAMMAR_ENTRIES } from '../../src/tone-edit/vocabulary/grammar'
import { SUBJECT_ENTRIES } from '../../src/tone-edit/vocabulary/subjects'

const PHRASES = [...DESCRIPTION_ENTRIES, ...SUBJECT_ENTRIES, ...GRAMMAR_ENTRIES].map(
  ([phrase]) => phrase
)

/** Such as `-highs keep:mids`, without the side effects of words. */
function summarizeRequest(text, previousIntents = []) {
  return parseRequest(text, previousIntents)
    .intents.filter(({ isImplied }) => !isImplied)
    .map(({ kind, quality, amount }) =>
      kind === 'adjust' ? `${amount > 0 ? '+' : '-'}${quality}` : `${kind}:${quality}`
    )
    .join(' ')
}

describe('sentences', () => {
  test.each([
    ['warmer, a bit less gain', '-highs -gain'],
    ['Too fizzy!', '-top'],
    ['tighter low end but keep the mids', 'keep:mids -lows'],
    ['no reverb or delay', 'remove:reverb remove:delay'],
    ['turn the delay off', 'remove:delay'],
    ['less bass and treble', '-lows -highs'],
    ['turn the mids and presence down', '-mids -top'],
    ['more mids less gain', '+mids -gain'],
    ['more mids too', '+mids'],
    ['it sounds dark', '+highs'],
    ['make it dark', '-highs'],
    ['it’s not warm', '-highs'],
    ['the bass is not loud enough', '+lows'],
    ["don't add reverb", 'keep:reverb'],
    ['more gain but not fizzy', 'keep:top +gain'],
    ['clean up the mud', '-lowMids'],
    ['darker repeats', '-delayTone'],
    ['the reverb is too long', '-reverbLength'],
    ['I like the reverb, just a bit less', '-reverb'],
    ['turn it down', '-volume'],
    ['more gain, less gain', ''],
  ])('"%s" reads as "%s"', (text, expected) => {
    expect(summarizeRequest(text)).toBe(expected)
  })

  test.each([
    ['cut 3 dB at 400 Hz', { shape: 'bell', frequency: 400, gain: -3 }],
    ['−2,5 dB at 1.5 kHz', { shape: 'bell', frequency: 1500, gain: -2.5 }],
    ['high-pass at 90hz', { shape: 'lowCut', frequency: 90 }],
    ['add a dotted-eighth delay', { quality: 'delay', values: { sync: 'dottedEighth' } }],
    ['a 300 ms tape echo', { values: { voicing: 'tape', time: 300 } }],
    ['reverb at 30%', { quality: 'reverb', values: { mix: 30 } }],
  ])('"%s" keeps its values', (text, expected) => {
    expect(parseRequest(text).intents).toMatchObject([expected])
  })

  test('amounts grow from "a bit" to "a lot"', () => {
    const amounts = ['a bit more bass', 'more bass', 'a lot more bass'].map(
      (text) => parseRequest(text).intents[0].amount
    )
    expect(amounts).toEqual([0.5, 1, 1.6])
  })

  test.each([
    ['a bit more', '-highs'],
    ['too much', '+highs'],
  ])('after "darker", "%s" reads as "%s"', (text, expected) => {
    expect(summarizeRequest(text, parseRequest('darker').intents)).toBe(expected)
  })
})

describe('words that are not in the vocabulary', () => {
  test('a typo is corrected and reported', () => {
    expect(parseRequest('wamrer').corrections).toEqual([{ typed: 'wamrer', corrected: 'warmer' }])
  })

  test('unknown words are listed and change nothing', () => {
    expect(parseRequest('like a purple constructor')).toMatchObject({
      intents: [],
      unknownWords: ['purple', 'constructor'],
    })
  })

  test('no direction is guessed for an unknown verb', () => {
    expect(parseRequest('obliterate the reverb').intents).toEqual([])
  })

  test('the known clauses beside an unknown one still count', () => {
    expect(summarizeRequest('brighter and more purple')).toBe('+highs')
  })

  test.each([
    ['  ', 'Describe the change'],
    ['boost 30 kHz', 'from 20 Hz to 20 kHz'],
    ['cut 40 dB at 1k', 'Limit: 18 dB'],
    ['more '.repeat(100), 'Limit: 300 characters'],
  ])('request %# is refused with a reason', (text, message) => {
    expect(() => parseRequest(text)).toThrow(message)
  })
})

describe('vocabulary', () => {
  test('it has at least 150 descriptions of tone', () => {
    expect(DESCRIPTION_ENTRIES.length).toBeGreaterThanOrEqual(150)
  })

  test('no phrase is defined twice', () => {
    expect(PHRASES.filter((phrase, index) => PHRASES.indexOf(phrase) !== index)).toEqual([])
  })

  test('every value of a subject exists on its block', () => {
    for (const [, { quality, values }] of SUBJECT_ENTRIES.filter(([, subject]) => subject.values)) {
      expect(() => resolveNamedValues(TRAITS[quality].source.type, values)).not.toThrow()
    }
  })

  test('any sequence of known phrases gives finite amounts', () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...PHRASES), { minLength: 1, maxLength: 8 }),
        (phrases) =>
          parseRequest(phrases.join(' ')).intents.every(({ amount = 0 }) => Number.isFinite(amount))
      )
    )
  })
})
