import { sampleRate } from '../context'
import { averageLanes, loadLanes, offsetLanes, scaleLanes, storeLanes } from './lane-math'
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

  /** Filters `samples` minus `offset` in place. The recursion advances four frames at a time. */
  processHighPassChunk(samples: StaticArray<f32>, frameCount: i32, offset: f32): void {
    const pole = this.pole
    const square = pole * pole
    const powers = f32x4(pole, square, square * pole, square * square)
    const zeros = f32x4.splat(0)
    let states = f32x4.splat(this.state)
    let frame = 0
    for (; frame + 4 <= frameCount; frame += 4) {
      const inputs = offsetLanes(loadLanes(samples, frame), -offset)
      let sums = scaleLanes(inputs, f32(1) - pole)
      sums = f32x4.add(sums, scaleLanes(v128.shuffle<f32>(zeros, sums, 3, 4, 5, 6), pole))
      sums = f32x4.add(sums, scaleLanes(v128.shuffle<f32>(zeros, sums, 2, 3, 4, 5), square))
      const lastState = v128.shuffle<f32>(states, states, 3, 3, 3, 3)
      states = f32x4.add(sums, f32x4.mul(lastState, powers))
      const previousStates = v128.shuffle<f32>(lastState, states, 3, 4, 5, 6)
      storeLanes(samples, frame, f32x4.sub(inputs, averageLanes(previousStates, states)))
    }
    this.state = f32x4.extract_lane(states, 3)
    for (; frame < frameCount; frame++)
      samples[frame] = this.processHighPass(samples[frame] - offset)
    this.flushDenormals()
  }

  flushDenormals(): void {
    this.state = flushDenormal(this.state)
  }

  reset(): void {
    this.state = 0
  }
}
