import { distance } from 'fastest-levenshtein'
import { GRAMMAR_ENTRIES } from './vocabulary/grammar'
import { LEXICON } from './vocabulary/lexicon'
import { FREQUENT_WORDS, LOOKALIKES, RESPELLINGS, SUFFIXES } from './vocabulary/spellings'
import type { Form } from './vocabulary/terms'

export interface Word {
  typed: string
  /** `typed`, with any typo corrected. */
  spelling: string
  /** `spelling` without its suffix. */
  stem: string
  /** The form that the suffix gives a description. */
  form?: Form
}

/** Shorter words lie too close to other English words to be corrected by a letter. */
const MIN_ONE_EDIT_LENGTH = 5
const MIN_TWO_EDIT_LENGTH = 9
const MIN_RARE_TARGET_LENGTH = 8
const MIN_TRANSPOSED_LENGTH = 4
const MIN_STEM_LENGTH = 3
const GRAMMAR_SUFFIXES = ['s', 'es', 'ing', 'in']

const KNOWN_WORDS = new Set([...LEXICON.keys()].flatMap((phrase) => phrase.split(' ')))
const GRAMMAR_WORDS = new Set(GRAMMAR_ENTRIES.map(([phrase]) => phrase))
const PHRASES_BY_SKELETON = new Map(
  [...LEXICON.keys()].reverse().map((phrase) => [getSkeleton(phrase), phrase])
)
/** A rare short word is no target, since "boring" is not a typo of "boing". */
const CORRECTION_TARGETS = [
  ...FREQUENT_WORDS,
  ...[...KNOWN_WORDS].filter(({ length }) => length >= MIN_RARE_TARGET_LENGTH),
]

export function readWord(typed: string): Word {
  const isKnown = !RESPELLINGS.has(typed) && (KNOWN_WORDS.has(typed) || findStem(typed))
  const spelling = isKnown ? typed : correctSpelling(typed)
  return { typed, spelling, stem: spelling, ...findStem(spelling) }
}

function findStem(word: string): Pick<Word, 'stem' | 'form'> | undefined {
  if (LEXICON.has(word) || LOOKALIKES.has(word)) return undefined
  for (const [suffix, form] of SUFFIXES.filter(([suffix]) => word.endsWith(suffix))) {
    const base = word.slice(0, -suffix.length)
    const stem = [base, `${base}e`, base.replace(/(.)\1$/, '$1')].find(
      (candidate) =>
        KNOWN_WORDS.has(candidate) &&
        (GRAMMAR_SUFFIXES.includes(suffix) || !GRAMMAR_WORDS.has(candidate))
    )
    if (stem && base.length >= MIN_STEM_LENGTH) return { stem, form }
  }
  return undefined
}

function correctSpelling(word: string): string {
  if (!/^[a-z]{3,}$/.test(word) || LOOKALIKES.has(word)) return RESPELLINGS.get(word) ?? word
  return (
    RESPELLINGS.get(word) ??
    PHRASES_BY_SKELETON.get(getSkeleton(word)) ??
    listTranspositions(word).find((variant) => KNOWN_WORDS.has(variant)) ??
    findNearestWord(word) ??
    word
  )
}

/** Equal for "mudy" and "muddy", "waaay" and "way", and "topend" and "top end". */
function getSkeleton(phrase: string): string {
  return phrase.replaceAll(' ', '').replace(/(.)\1+/g, '$1')
}

function listTranspositions(word: string): string[] {
  if (word.length < MIN_TRANSPOSED_LENGTH) return []
  return Array.from(word.slice(1), (letter, index) =>
    [word.slice(0, index), letter, word[index], word.slice(index + 2)].join('')
  )
}

/** The first letter has to match, since typos rarely change it and rhymes always do. */
function findNearestWord(word: string): string | undefined {
  if (word.length < MIN_ONE_EDIT_LENGTH) return undefined
  const candidates = CORRECTION_TARGETS.filter((known) => known[0] === word[0])
  const findWithinEdits = (editCount: number) =>
    candidates.find((known) => distance(word, known) <= editCount)
  return findWithinEdits(1) ?? (word.length >= MIN_TWO_EDIT_LENGTH ? findWithinEdits(2) : undefined)
}
