/** A part of an amp or pedal that runs at the oversampled rate. */
export abstract class CircuitStage {
  /** Processes the samples between two addresses in place; their count is a multiple of 4. */
  abstract process(start: usize, end: usize): void

  abstract reset(): void
}
