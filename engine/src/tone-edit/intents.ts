import type { NamedValues } from '@tonekiln/rig/catalog/named-values'
import type { KnobPosition } from './knob-positions'
import type { Quality, Trait } from './qualities'

/** An `amount` of 1 is a clearly audible step up, and -1 the same step down. */
export interface AdjustIntent {
  kind: 'adjust'
  quality: Quality
  amount: number
  /** A side effect of a word. It adds no block, and gives way to anything that was asked for. */
  isImplied?: boolean
}

export interface EnableIntent {
  kind: 'enable'
  quality: Trait
  values: NamedValues
  /** How much more of the effect is asked for. With 0, it only has to play with `values`. */
  amount: number
}

export interface FilterIntent {
  kind: 'filter'
  shape: 'bell' | 'lowShelf' | 'highShelf' | 'lowCut' | 'highCut'
  frequency: number
  /** Ignored by a cut. */
  gain: number
}

export interface SetIntent {
  kind: 'set'
  quality: Quality
  position: KnobPosition
}

export type Intent =
  | AdjustIntent
  | EnableIntent
  | FilterIntent
  | SetIntent
  /** The `quality` is the effect to make mono, or `width` for the whole preset. */
  | { kind: 'mono'; quality: Trait }
  | { kind: 'remove'; quality: Trait }
  | { kind: 'keep'; quality: Quality }

/** What rendering showed for one intent. */
export interface Outcome {
  label: string
  status: 'raised' | 'lowered' | 'set' | 'removed' | 'kept' | 'failed'
  changeDb?: number
  /** For the player: why it failed, or why it was needed. */
  reason?: string
}

/** The size of a step in a zone of the spectrum or in volume. */
export const DECIBELS_PER_AMOUNT = 3
/** For "no bass" and "no gain", which cannot be turned off. */
export const REMOVAL_AMOUNT = 2.5
