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
}

/** A word for how something sounds, such as "warm", "warmer" or "warmth". */
export interface Description {
  role: 'description'
  moves: Moves
  /** A verb counts as a comparative: "brighten" means "brighter". */
  form: 'adjective' | 'comparative' | 'noun'
  /** Naming a fault, such as "muddy", asks for less of it. */
  isFault?: boolean
  aspect?: Aspect
}

export type Cue =
  | 'raise'
  | 'lower'
  | 'up'
  | 'down'
  | 'remove'
  | 'excess'
  | 'lack'
  | 'enough'
  | 'negation'
  | 'without'
  | 'keep'
  | 'change'
  | 'wish'
  | 'statement'
  | 'below'
  | 'above'
  | 'lowCut'
  | 'highCut'
  | 'conjunction'
  | 'separator'
  | 'filler'

export interface Size {
  role: 'size'
  amount: number
  /** "A bit dark" is a complaint, whereas "very dark" is a wish. */
  isHedge?: boolean
}

export interface Quantity {
  role: 'quantity'
  value: number
  unit: 'decibels' | 'hertz' | 'seconds' | 'percent'
  /** Whether the number was typed with a plus or a minus. */
  isSigned: boolean
}

export type Term = Subject | Description | Size | Quantity | { role: Cue }
export type Entry = [phrase: string, term: Term]

/** `phrases` is a comma-separated list. */
export function defineEntries(phrases: string, term: Term): Entry[] {
  return phrases.split(',').map((phrase) => [phrase.trim().replace(/\s+/g, ' '), term])
}
