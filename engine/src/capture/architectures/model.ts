import type { ProgramBuilder } from '../program/program-builder'
import type { Signal } from '../program/signal'
import type { WeightReader } from './weight-reader'

/** A validated network of any architecture. */
export interface Model {
  /** As shown to the player. */
  label: string
  isA2?: boolean
  isSlimmable?: boolean
  inputCount: number
  outputCount: number
  /** The age of the oldest input frame that its convolutions read. */
  lookbackFrames: number
  /** Adds the operations that compute its output. `size` is from 0 to 1. */
  lower(builder: ProgramBuilder, input: Signal, size: number): Signal
}

export interface ModelSource {
  config: unknown
  weights: WeightReader
  readSubmodel(data: unknown): Model
}
