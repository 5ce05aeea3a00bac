import { sampleRate } from '../context'
import { PI, flushDenormal, getMinimum } from './math'

const MAX_NORMALIZED_CUTOFF: f32 = 0.49

/** The pole of a first-order bilinear filter whose -3 dB point is `cutoffHertz` at any rate. */
export function computePole(cutoffHertz: f32): f32 {
  const warped = Mathf.tan(PI * getMinimum(cutoffHertz / sampleRate, MAX_NORMALIZED_CUTOFF))
  return (f32(1) - warped) / (warped + 1)
}

/** A 6 dB per octave filter. Call `flushDenormals` once per chunk. */
export class OnePole {
  private pole: f32
  private state: f32 = 0

  constructor(cutoffHertz: f32 = 1000) {
    this.pole = computePole(cutoffHertz)
  }

  processLowPass(input: f32): f32 {
    const previous = this.state
    const next = previous * this.pole + input * (f32(1) - this.pole)
    this.state = next
    return (previous + next) * 0.5
  }

  processHighPass(input: f32): f32 {
    return input - this.processLowPass(input)
  }

  /** Filters `samples` minus `offset` in place. A local state shortens the recursion's latency. */
  processHighPassChunk(samples: StaticArray<f32>, frameCount: i32, offset: f32): void {
    const pole = this.pole
    const inputGain = f32(1) - pole
    let state = this.state
    for (let frame = 0; frame < frameCount; frame++) {
      const input = samples[frame] - offset
      const previous = state
      state = previous * pole + input * inputGain
      samples[frame] = input - (previous + state) * 0.5
    }
    this.state = flushDenormal(state)
  }

  flushDenormals(): void {
    this.state = flushDenormal(this.state)
  }

  reset(): void {
    this.state = 0
  }
}
