import { approximateSine, convertMillisecondsToWholeFrames } from '../../primitives/math'

const RISE_MILLISECONDS: f32 = 69
const FALL_MILLISECONDS: f32 = 16
const HOP_MILLISECONDS: f32 = 4

/**
 * The analysis window rises along a long quarter sine, which separates the notes of a chord, and
 * falls along a short half Hann window, which alone adds delay. Its peak is the transform's time 0.
 */
export class FrameLayout {
  readonly riseFrames: i32 = convertToAlignedFrames(RISE_MILLISECONDS)
  readonly fallFrames: i32 = convertToAlignedFrames(FALL_MILLISECONDS)
  readonly hopFrames: i32 = convertToAlignedFrames(HOP_MILLISECONDS)
  readonly fftSize: i32 = roundUpToPowerOfTwo(
    convertToAlignedFrames(RISE_MILLISECONDS + FALL_MILLISECONDS)
  )

  /** `time` is in frames from the window's peak. */
  getWindowValue(time: i32): f32 {
    if (time >= 0) return computeHannHalf(time, this.fallFrames)
    return approximateSine(f32(time + this.riseFrames) / f32(this.riseFrames * 4))
  }
}

/** Falls from 1 at time 0 to 0 at ±`halfFrames`. */
export function computeHannHalf(time: i32, halfFrames: i32): f32 {
  return approximateSine(f32(time) / f32(halfFrames * 2) + 0.25) * 0.5 + 0.5
}

function convertToAlignedFrames(milliseconds: f32): i32 {
  return convertMillisecondsToWholeFrames(milliseconds) & ~3
}

function roundUpToPowerOfTwo(value: i32): i32 {
  return 1 << (32 - clz(value - 1))
}
