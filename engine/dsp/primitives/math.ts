import { sampleRate } from '../context'
import { approximateSineLanes } from './lane-math'

export const PI: f32 = Mathf.PI
export const TWO_PI: f32 = 2 * Mathf.PI
/** The level change of a gain of 2, which converts between decibels and base-2 logarithms. */
export const DECIBELS_PER_DOUBLING: f32 = 6.0205999

/** -300 dB. The square of this value is still a normal number. */
const DENORMAL_THRESHOLD: f32 = 1e-15

// WebAssembly's min and max propagate NaN, which costs several branches on x86. The
// pseudo-minimum and pseudo-maximum are one instruction each.
export function getMinimum(first: f32, second: f32): f32 {
  return f32x4.extract_lane(f32x4.pmin(f32x4.splat(first), f32x4.splat(second)), 0)
}

export function getMaximum(first: f32, second: f32): f32 {
  return f32x4.extract_lane(f32x4.pmax(f32x4.splat(first), f32x4.splat(second)), 0)
}

export function clamp(value: f32, minimum: f32, maximum: f32): f32 {
  return getMinimum(getMaximum(value, minimum), maximum)
}

export function interpolateLinear(start: f32, end: f32, fraction: f32): f32 {
  return start + (end - start) * fraction
}

/** An S-curve from 0 to 1 that is flat at both ends. */
export function computeSmoothStep(fraction: f32): f32 {
  return fraction * fraction * (f32(3) - fraction * 2)
}

export function convertDecibelsToGain(decibels: f32): f32 {
  return Mathf.pow(10, decibels / 20)
}

export function convertGainToDecibels(gain: f32): f32 {
  return Mathf.log10(getMaximum(gain, DENORMAL_THRESHOLD)) * 20
}

export function convertMillisecondsToFrames(milliseconds: f32): f32 {
  return f32((f64(milliseconds) * f64(sampleRate)) / 1000)
}

export function convertMillisecondsToWholeFrames(milliseconds: f32): i32 {
  return i32(Mathf.round(convertMillisecondsToFrames(milliseconds)))
}

/** The per-frame factor of an exponential decay with a time constant of `milliseconds`. */
export function computeDecayFactor(milliseconds: f32): f32 {
  return Mathf.exp(f32(-1) / convertMillisecondsToFrames(milliseconds))
}

export function flushDenormal(value: f32): f32 {
  return Mathf.abs(value) < DENORMAL_THRESHOLD ? 0 : value
}

export function flushDenormalLanes(values: v128): v128 {
  return v128.andnot(values, f32x4.lt(f32x4.abs(values), f32x4.splat(DENORMAL_THRESHOLD)))
}

/** sin(2π · `phase`) for a phase in cycles; the absolute error is under 1e-6. */
export function approximateSine(phase: f32): f32 {
  return f32x4.extract_lane(approximateSineLanes(f32x4.splat(phase)), 0)
}
