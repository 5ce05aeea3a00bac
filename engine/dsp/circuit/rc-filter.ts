import { TWO_PI, flushDenormal } from '../primitives/math'
import { multiplyAdd } from '../primitives/lanes'

/** A one-pole low-pass filter for oversampled signals, four consecutive samples at a time. */
export class RcFilter {
  private inputGain: v128
  private pole: v128
  private poleSquared: v128
  private polePowers: v128
  private state: f32 = 0

  constructor(cutoffHertz: f32, rate: f32) {
    const pole = Mathf.exp((-TWO_PI * cutoffHertz) / rate)
    const square = pole * pole
    this.inputGain = f32x4.splat(f32(1) - pole)
    this.pole = f32x4.splat(pole)
    this.poleSquared = f32x4.splat(square)
    this.polePowers = f32x4(pole, square, square * pole, square * square)
  }

  /** Unrolls the recursion as a prefix sum across the lanes. */
  process(input: v128): v128 {
    const zero = f32x4.splat(0)
    let sum = f32x4.mul(input, this.inputGain)
    sum = multiplyAdd(f32x4.shuffle(zero, sum, 3, 4, 5, 6), this.pole, sum)
    sum = multiplyAdd(f32x4.shuffle(zero, sum, 2, 3, 4, 5), this.poleSquared, sum)
    sum = multiplyAdd(f32x4.splat(this.state), this.polePowers, sum)
    this.state = f32x4.extract_lane(sum, 3)
    return sum
  }

  flushDenormals(): void {
    this.state = flushDenormal(this.state)
  }

  reset(): void {
    this.state = 0
  }
}
