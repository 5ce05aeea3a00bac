import { StereoBuffer } from '../graph/stereo-buffer'
import {
  computeDecayFactor,
  convertMillisecondsToWholeFrames,
  getMaximum,
} from '../primitives/math'

/** -1 dBFS, rounded down so that rounding errors cannot exceed it. */
const CEILING: f32 = 0.89125
/** Longer than half a cycle of the lowest note, so that a steady tone gets a steady gain. */
const HOLD_MILLISECONDS: f32 = 25
const RELEASE_MILLISECONDS: f32 = 80
/** Peaks within 0.1 dB of the ceiling renew the hold. */
const HOLD_THRESHOLD: f32 = CEILING * 0.99
const NEGLIGIBLE_REDUCTION: f64 = 1e-5

/** A peak limiter for a channel pair. Its attack is instant, so it needs no look-ahead. */
export class Limiter {
  /** In f32, the release would stall before it reaches 1. */
  private gain: f64 = 1
  private remainingHoldFrames: i32 = 0
  private holdFrames: i32 = convertMillisecondsToWholeFrames(HOLD_MILLISECONDS)
  private releaseFactor: f64 = computeDecayFactor(RELEASE_MILLISECONDS)

  reset(): void {
    this.gain = 1
    this.remainingHoldFrames = 0
  }

  /** Returns whether the chunk exceeded the ceiling. A non-finite chunk becomes silence. */
  process(signal: StereoBuffer, frameCount: i32): bool {
    const isOverCeiling = !signal.isWithin(CEILING, frameCount)
    if (!isOverCeiling && this.gain === 1) return false
    if (!signal.isUsable(frameCount)) signal.clear(frameCount)
    for (let frame = 0; frame < frameCount; frame++) {
      this.updateGain(getMaximum(Mathf.abs(signal.left[frame]), Mathf.abs(signal.right[frame])))
      signal.left[frame] *= f32(this.gain)
      signal.right[frame] *= f32(this.gain)
    }
    return isOverCeiling
  }

  private updateGain(peak: f32): void {
    if (this.remainingHoldFrames > 0) {
      this.remainingHoldFrames--
    } else {
      const reduction = (1 - this.gain) * this.releaseFactor
      this.gain = reduction < NEGLIGIBLE_REDUCTION ? 1 : 1 - reduction
    }
    const outputPeak = peak * f32(this.gain)
    if (outputPeak > CEILING) this.gain = CEILING / peak
    if (outputPeak > HOLD_THRESHOLD) this.remainingHoldFrames = this.holdFrames
  }
}
