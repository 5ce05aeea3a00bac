import { sampleRate } from '../context'
import { approximateSineLanes } from './lane-math'

const STEPS_PER_CYCLE: f64 = 4294967296
const CYCLES_PER_STEP = f32(1 / STEPS_PER_CYCLE)

/** A phase accumulator. It counts in integers, so it neither drifts nor depends on chunk sizes. */
export class Oscillator {
  private phase: i32 = 0
  private increment: i32 = 0

  constructor(hertz: f32 = 0) {
    this.setFrequency(hertz)
  }

  setFrequency(hertz: f32): void {
    this.increment = i32((f64(hertz) / f64(sampleRate)) * STEPS_PER_CYCLE)
  }

  /** The phase in cycles, from -0.5 to 0.5. */
  getPhase(): f32 {
    return f32(this.phase) * CYCLES_PER_STEP
  }

  /** Returns the current phase and advances by one frame. */
  getNextPhase(): f32 {
    const phase = this.getPhase()
    this.phase += this.increment
    return phase
  }

  /** The phases of the four frames that start `frameOffset` frames from now. Does not advance. */
  getPhaseLanes(frameOffset: i32): v128 {
    const steps = i32x4.mul(i32x4.splat(this.increment), i32x4(0, 1, 2, 3))
    const phases = i32x4.add(i32x4.splat(this.phase + this.increment * frameOffset), steps)
    return f32x4.mul(f32x4.convert_i32x4_s(phases), f32x4.splat(CYCLES_PER_STEP))
  }

  /** The next four sines. Advances by four frames, or by `availableFrames` if that is fewer. */
  getNextSineLanes(availableFrames: i32): v128 {
    const phases = this.getPhaseLanes(0)
    this.skipFrames(min(availableFrames, 4))
    return approximateSineLanes(phases)
  }

  skipFrames(frameCount: i32): void {
    this.phase += this.increment * frameCount
  }

  reset(phaseInCycles: f32 = 0): void {
    this.phase = i32(i64(f64(phaseInCycles) * STEPS_PER_CYCLE))
  }
}
