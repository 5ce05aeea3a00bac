/** What is fixed for the life of one effect instance. */
export class EffectOptions {
  /** Index into the options of the `voicing` parameter, or a send-and-return block's port index. */
  voicing: i32 = 0
  /** Read-only prepared capture or impulse response, shared between instances; 0 if absent. */
  resource: usize = 0
  resourceByteLength: i32 = 0
  /** The input gain that gives a capture the analog level at which it was recorded. */
  calibrationDb: f32 = 0
}

/**
 * One voicing of a block type. An effect allocates in its constructor and nowhere else; the arena
 * releases those allocations together when the instance is destroyed. The graph calls
 * `setParameter` for every parameter and then `reset` before the first `process`.
 */
export abstract class Effect {
  /** `value` is in the catalogue's unit and range. The effect ramps to it without a click. */
  abstract setParameter(index: i32, value: f32): void

  /** Clears the signal state and moves every ramp to its target. */
  abstract reset(): void

  /**
   * Processes 1 to `MAX_CHUNK_FRAMES` frames in place. The output must not depend on how the
   * stream is divided into chunks.
   */
  abstract process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void

  /** Called before the first `reset` and whenever the tempo changes. */
  setTempo(_beatsPerMinute: f32): void {}

  /** The constant delay that a parallel lane must match. */
  getLatencyFrames(): i32 {
    return 0
  }

  /** The delay before the first output after `reset` that lanes do not match. */
  getOnsetFrames(): i32 {
    return 0
  }

  /** The longest silence that can precede more output after the input has stopped. */
  getLongestGapFrames(): i32 {
    return 0
  }

  /**
   * Whether this instance has a tail although its block type has none. The graph lets it ring out
   * and compensates its build-up, but does not mix or duck it.
   */
  isReverberant(): bool {
    return false
  }

  /** The share of a reverberant instance's impulse energy that arrives within `frameCount`. */
  getEnergyShare(_frameCount: i32): f32 {
    return 1
  }
}
