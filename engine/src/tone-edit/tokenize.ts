import { normalizeText } from '@tonekiln/rig/text-search'
import { distance } from 'fastest-levenshtein'
import { DERIVED_ENTRIES, DESCRIPTION_ENTRIES } from './vocabulary/descriptions'
import { GRAMMAR_ENTRIES } from './vocabulary/grammar'
import { SUBJECT_ENTRIES } from './vocabulary/subjects'
import type { Quantity, Term } from './vocabulary/terms'

export type Token = (Term | { role: 'unknown' }) & { text: string }

export interface Correction {
  typed: string
  corrected: string
}

/** Where phrases collide, the later entry wins: "lower" is a verb before it is a comparative. */
const VOCABULARY = new Map([
  ...DERIVED_ENTRIES,
  ...DESCRIPTION_ENTRIES,
  ...SUBJECT_ENTRIES,
  ...GRAMMAR_ENTRIES,
])
const KNOWN_WORDS = new Set([...VOCABULARY.keys()].reverse().flatMap((phrase) => phrase.split(' ')))
const MAX_PHRASE_WORDS = 3
/** Shorter words lie too close to other English words to be corrected by a letter. */
const MIN_ONE_EDIT_LENGTH = 5
const MIN_TWO_EDIT_LENGTH = 9
/** Reading another word as one of these, such as "lover" as "lower", could reverse a request. */
const SHORT_GRAMMAR_WORDS = new Set(
  GRAMMAR_ENTRIES.map(([phrase]) => phrase).filter(({ length }) => length <= MIN_ONE_EDIT_LENGTH)
)

const QUANTITY_PATTERN = /^([+-])?(\d*\.?\d+)([a-z%]*)$/
const PUNCTUATION_PATTERN = /^[,.;:!?\n]$/
const UNITS = new Map<string, [Quantity['unit'], scale: number]>([
  ['db', ['decibels', 1]],
  ['hz', ['hertz', 1]],
  ['k', ['hertz', 1000]],
  ['khz', ['hertz', 1000]],
  ['ms', ['seconds', 0.001]],
  ['s', ['seconds', 1]],
  ['sec', ['seconds', 1]],
  ['second', ['seconds', 1]],
  ['seconds', ['seconds', 1]],
  ['%', ['percent', 1]],
  ['percent', ['percent', 1]],
])
const SPACED_UNIT_PATTERN = new RegExp(`(\\d) +(${[...UNITS.keys()].join('|')})(?![a-z])`, 'g')

export function tokenizeRequest(text: string): { tokens: Token[]; corrections: Correction[] } {
  const typedWords = splitWords(text)
  const words = typedWords.map(correctWord)
  const tokens: Token[] = []
  const corrections: Correction[] = []
  for (let index = 0; index < words.length;) {
    const token = readToken(words.slice(index, index + MAX_PHRASE_WORDS))
    const endIndex = index + token.text.split(' ').length
    const typed = typedWords.slice(index, endIndex).join(' ')
    const isCorrected = token.role !== 'unknown' && ![token.text, `${token.text}s`].includes(typed)
    if (isCorrected) corrections.push({ typed, corrected: token.text })
    tokens.push({ ...token, text: typed })
    index = endIndex
  }
  return { tokens, corrections }
}

/** Punctuation marks become words of their own, and a number is joined with its unit. */
function splitWords(text: string): string[] {
  return normalizeText(text)
    .replace(/['’‘]/g, '')
    .replace(/[−–—]/g, '-')
    .replace(/(\d),(\d{3})/g, '$1$2')
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(/ - /g, ',')
    .replace(/(\w)-|-(?![\d.])|["“”()]/g, '$1 ')
    .replace(SPACED_UNIT_PATTERN, '$1$2')
    .replace(/[,;:!?&\n]|\.(?!\d)/g, ' $& ')
    .split(/[^\S\n]+/)
    .filter(Boolean)
}

/** Prefers the longest phrase that `words` start with. */
function readToken(words: string[]): Token {
  for (let length = words.length; length > 0; length--) {
    const text = words.slice(0, length).join(' ')
    const term = VOCABULARY.get(text)
    if (term) return { ...term, text }
  }
  const [text] = words
  if (PUNCTUATION_PATTERN.test(text)) return { role: 'separator', text }
  return { ...(parseQuantity(text) ?? { role: 'unknown' }), text }
}

function parseQuantity(word: string): Quantity | undefined {
  const [, sign, digits, suffix] = QUANTITY_PATTERN.exec(word) ?? []
  const unitAndScale = UNITS.get(suffix)
  if (!unitAndScale) return undefined
  const [unit, scale] = unitAndScale
  const value = Number(digits) * scale * (sign === '-' ? -1 : 1)
  return { role: 'quantity', value, unit, isSigned: sign !== undefined }
}

function correctWord(word: string): string {
  if (KNOWN_WORDS.has(word) || !/^[a-z]{4,}$/.test(word)) return word
  const variants = [word.replace(/s$/, ''), ...listTranspositions(word)]
  return variants.find((variant) => KNOWN_WORDS.has(variant)) ?? findNearestWord(word) ?? word
}

function listTranspositions(word: string): string[] {
  return Array.from(word.slice(1), (letter, index) =>
    [word.slice(0, index), letter, word[index], word.slice(index + 2)].join('')
  )
}

/** The first letter has to match, since typos rarely change it and rhymes always do. */
function findNearestWord(word: string): string | undefined {
  if (word.length < MIN_ONE_EDIT_LENGTH) return undefined
  const candidates = [...KNOWN_WORDS].filter(
    (known) => known[0] === word[0] && !SHORT_GRAMMAR_WORDS.has(known)
  )
  const findWithinEdits = (editCount: number) =>
    candidates.find((known) => distance(word, known) <= editCount)
  return findWithinEdits(1) ?? (word.length >= MIN_TWO_EDIT_LENGTH ? findWithinEdits(2) : undefined)
}
