import type { NamedValues } from '@tonekiln/rig/catalog/named-values'
import type { Quality } from '../qualities'

/** How far a word moves each quality. Only a weight of 1 or -1 may add a block. */
export type Moves = Partial<Record<Quality, number>>

/** What an adjective measures when it describes a subject, as "long" does in "long reverb". */
export type Aspect = readonly ['level' | 'length' | 'speed', direction: 1 | -1]

/** The name of a quality, such as "bass" or "spring reverb". */
export interface Subject {
  role: 'subject'
  quality: Quality
  values?: NamedValues
  /** Notes, not frequencies: "fatter high notes" does not ask for more highs. */
  isRegister?: boolean
}

export type Form = 'adjective' | 'comparative' | 'noun' | 'verb'

/** A word for how something sounds, such as "warm", "warmer", "warmth" or "darken". */
export interface Description {
  role: 'description'
  moves: Moves
  form: Form
  /** Naming a fault, such as "muddy", asks for less of it. */
  isFault?: boolean
  aspect?: Aspect
}

export type Cue =
  | 'raise'
  | 'lower'
  | 'up'
  | 'down'
  | 'less'
  | 'remove'
  | 'replace'
  | 'remedy'
  | 'excess'
  | 'lack'
  | 'enough'
  | 'negation'
  | 'denial'
  | 'without'
  | 'keep'
  | 'praise'
  | 'change'
  | 'adjust'
  | 'wish'
  | 'statement'
  | 'resemblance'
  | 'purpose'
  | 'condition'
  | 'below'
  | 'above'
  | 'lowCut'
  | 'highCut'
  | 'conjunction'
  | 'separator'
  | 'definite'
  | 'indefinite'
  | 'pronoun'
  | 'preposition'
  | 'context'
  | 'bystander'
  | 'filler'
  | 'parameter'
  | 'style'
  | 'unknown'

export interface Size {
  role: 'size'
  amount: number
  /** "A bit dark" is a complaint, whereas "very dark" is a wish. */
  isHedge?: boolean
}

export interface Quantity {
  role: 'quantity'
  value: number
  unit: 'decibels' | 'hertz' | 'seconds' | 'percent' | 'none'
  /** Whether the number was typed with a plus or a minus. */
  isSigned: boolean
}

export type Term = Subject | Description | Size | Quantity | { role: Cue }
export type Entry = [phrase: string, term: Term]

/** The words are "adjectives | nouns | verbs". The first of `moves` is the main one. */
export type DescriptionRow = [moves: Moves, words: string, aspect?: Aspect]

/** `phrases` is a comma-separated list. */
export function defineEntries(phrases: string, term: Term): Entry[] {
  return phrases.split(',').map((phrase) => [phrase.trim().replace(/\s+/g, ' '), term])
}

export function defineDescriptions(rows: DescriptionRow[], isFault: boolean): Entry[] {
  const forms: Form[] = ['adjective', 'noun', 'verb']
  return rows
    .flatMap(([moves, words, aspect]) =>
      words.split('|').flatMap((phrases, index) =>
        defineEntries(phrases, {
          role: 'description',
          moves,
          form: forms[index],
          isFault,
          aspect,
        })
      )
    )
    .filter(([phrase]) => phrase !== '')
}

export function listMoves(moves: Moves) {
  return Object.entries(moves) as [Quality, number][]
}
