import { MAX_CHUNK_FRAMES } from '../../protocol/limits'
import { Ramp } from '../primitives/ramp'
import {
  addSamples,
  blendSamples,
  clearSamples,
  copySamples,
  isUsableSignal,
  measurePeak,
  multiplySamples,
} from '../primitives/samples'

const rampValues = new StaticArray<f32>(MAX_CHUNK_FRAMES)

/** One chunk of a stereo signal. */
export class StereoBuffer {
  constructor(
    public left: StaticArray<f32> = new StaticArray<f32>(MAX_CHUNK_FRAMES),
    public right: StaticArray<f32> = new StaticArray<f32>(MAX_CHUNK_FRAMES)
  ) {}

  clear(frameCount: i32): void {
    clearSamples(this.left, frameCount)
    clearSamples(this.right, frameCount)
  }

  copyFrom(source: StereoBuffer, frameCount: i32): void {
    this.copyChannels(source.left, source.right, frameCount)
  }

  copyChannels(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    copySamples(this.left, left, frameCount)
    copySamples(this.right, right, frameCount)
  }

  addBuffer(source: StereoBuffer, frameCount: i32): void {
    addSamples(this.left, source.left, frameCount)
    addSamples(this.right, source.right, frameCount)
  }

  /** Keeps the share of this buffer that `weights` gives, and takes the rest from `other`. */
  blendWith(other: StereoBuffer, weights: StaticArray<f32>, frameCount: i32): void {
    blendSamples(this.left, other.left, weights, frameCount)
    blendSamples(this.right, other.right, weights, frameCount)
  }

  applyGains(gains: StaticArray<f32>, frameCount: i32): void {
    multiplySamples(this.left, gains, frameCount)
    multiplySamples(this.right, gains, frameCount)
  }

  /** Advances `gain` by `frameCount`. */
  applyRamp(gain: Ramp, frameCount: i32): void {
    if (isSettledAt(gain, 1)) return
    gain.fillBuffer(rampValues, frameCount)
    this.applyGains(rampValues, frameCount)
  }

  /** False if any sample is NaN. */
  isWithin(maxPeak: f32, frameCount: i32): bool {
    return (
      measurePeak(this.left, frameCount) <= maxPeak &&
      measurePeak(this.right, frameCount) <= maxPeak
    )
  }

  isUsable(frameCount: i32): bool {
    return isUsableSignal(this.left, frameCount) && isUsableSignal(this.right, frameCount)
  }
}

export function isSettledAt(ramp: Ramp, value: f32): bool {
  return !ramp.isMoving() && ramp.value === value
}

/** `isImmediate` skips the ramp, for a signal that was not sounding. */
export function moveRamp(ramp: Ramp, target: f32, isImmediate: bool): void {
  if (isImmediate) ramp.jumpToValue(target)
  else ramp.setTarget(target)
}
