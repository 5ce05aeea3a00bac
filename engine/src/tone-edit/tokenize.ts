import { normalizeText } from '@tonekiln/rig/text-search'
import { disambiguateTokens } from './disambiguate'
import { joinQuantities, parseQuantity } from './quantities'
import { readWord, type Word } from './spelling'
import type { Token } from './tokens'
import { LEXICON } from './vocabulary/lexicon'

export interface Correction {
  typed: string
  corrected: string
}

const MAX_PHRASE_WORDS = Math.max(...[...LEXICON.keys()].map((phrase) => phrase.split(' ').length))
const PUNCTUATION_PATTERN = /^[,.;:!?\n]$/

export function tokenizeRequest(text: string): { tokens: Token[]; corrections: Correction[] } {
  const words = splitWords(text).map(readWord)
  const tokens: Token[] = []
  const corrections: Correction[] = []
  while (words.length > 0) {
    const token = readToken(words.slice(0, MAX_PHRASE_WORDS))
    const corrected = joinWords(words.splice(0, token.text.split(' ').length), 'spelling')
    if (token.role !== 'unknown' && corrected !== token.text)
      corrections.push({ typed: token.text, corrected })
    tokens.push(token)
  }
  return { tokens: disambiguateTokens(tokens), corrections }
}

/** Punctuation marks become words of their own, and a number is joined with its unit. */
function splitWords(text: string): string[] {
  const plainText = normalizeText(text).replace(/['’‘]/g, '').replace(/[−–]/g, '-')
  return joinQuantities(plainText)
    .replace(/ - |—/g, ',')
    .replace(/([a-z]{2})\/(?=[a-z])/g, '$1 and ')
    .replace(/(\w)-|-(?![\d.])|["“”()*~@]/g, '$1 ')
    .replace(/[,;:!?&\n]|\.(?!\d)/g, ' $& ')
    .split(/[^\S\n]+/)
    .filter(Boolean)
}

/** Prefers the longest phrase that `words` start with. */
function readToken(words: Word[]): Token {
  for (let length = words.length; length > 0; length--) {
    const token = findPhrase(words.slice(0, length))
    if (token) return token
  }
  const text = words[0].typed
  if (PUNCTUATION_PATTERN.test(text)) return { role: 'separator', text, phrase: text }
  return { ...(parseQuantity(text) ?? { role: 'unknown' }), text, phrase: text }
}

function findPhrase(words: Word[]): Token | undefined {
  const spelling = joinWords(words, 'spelling')
  const phrase = LEXICON.has(spelling) ? spelling : joinWords(words, 'stem')
  const term = LEXICON.get(phrase)
  if (!term) return undefined
  const token = { ...term, text: joinWords(words, 'typed'), phrase }
  const form = phrase === spelling ? undefined : (words.at(-1)?.form ?? words[0].form)
  return token.role === 'description' && form ? { ...token, form } : token
}

function joinWords(words: Word[], field: 'typed' | 'spelling' | 'stem'): string {
  return words.map((word) => word[field]).join(' ')
}
