const DEFAULT_SEED: u32 = 0x9e3779b9
const INTEGER_TO_BIPOLAR = f32(1.0 / 2147483648.0)

/** Marsaglia's xorshift32. It is seeded, so that renders repeat exactly. */
export class Random {
  private seed: u32
  private state: u32

  /** `seed` must not be 0. */
  constructor(seed: u32 = DEFAULT_SEED) {
    this.seed = seed
    this.state = seed
  }

  /** Uniform from -1 to 1. */
  getNextBipolar(): f32 {
    let state = this.state
    state ^= state << 13
    state ^= state >> 17
    state ^= state << 5
    this.state = state
    return f32(i32(state)) * INTEGER_TO_BIPOLAR
  }

  reset(): void {
    this.state = this.seed
  }
}
