import { StereoBuffer } from '../graph/stereo-buffer'
import { createChunkBuffer, loadLanes, storeLanes } from '../primitives/lane-math'
import {
  computeDecayFactor,
  convertMillisecondsToWholeFrames,
  getMinimum,
} from '../primitives/math'

/** -1 dBFS, rounded down so that rounding errors cannot exceed it. */
const CEILING: f32 = 0.89125
/** Longer than half a cycle of the lowest note, so that a steady tone gets a steady gain. */
const HOLD_MILLISECONDS: f32 = 25
const RELEASE_MILLISECONDS: f32 = 80
/** Peaks within 0.1 dB of the ceiling renew the hold. */
const HOLD_THRESHOLD: f32 = CEILING * 0.99
const NEGLIGIBLE_REDUCTION: f64 = 1e-5

const peaks = createChunkBuffer()
const gains = createChunkBuffer()

/** A peak limiter for a channel pair. Its attack is instant, so it needs no look-ahead. */
export class Limiter {
  /** 1 minus the gain. Unlike the gain, it keeps its precision to the end of the release. */
  private reduction: f64 = 0
  private remainingHoldFrames: i32 = 0
  private holdFrames: i32 = convertMillisecondsToWholeFrames(HOLD_MILLISECONDS)
  private releaseFactor: f64 = computeDecayFactor(RELEASE_MILLISECONDS)

  reset(): void {
    this.reduction = 0
    this.remainingHoldFrames = 0
  }

  /** Returns whether the chunk exceeded the ceiling. A non-finite chunk becomes silence. */
  process(signal: StereoBuffer, frameCount: i32): bool {
    const isOverCeiling = !signal.isWithin(CEILING, frameCount)
    if (!isOverCeiling && this.reduction === 0) return false
    if (!signal.isUsable(frameCount)) signal.clear(frameCount)
    for (let frame = 0; frame < frameCount; frame += 4) {
      const left = f32x4.abs(loadLanes(signal.left, frame))
      storeLanes(peaks, frame, f32x4.pmax(left, f32x4.abs(loadLanes(signal.right, frame))))
    }
    this.computeGains(frameCount)
    signal.applyGains(gains, frameCount)
    return isOverCeiling
  }

  /** A local state shortens the recursion's latency. */
  private computeGains(frameCount: i32): void {
    const releaseFactor = this.releaseFactor
    let reduction = this.reduction
    let releaseFrame = this.remainingHoldFrames
    let gain = f32(1 - reduction)
    for (let frame = 0; frame < frameCount; frame++) {
      if (frame >= releaseFrame) {
        reduction *= releaseFactor
        if (reduction < NEGLIGIBLE_REDUCTION) reduction = 0
        gain = f32(1 - reduction)
      }
      const peak = peaks[frame]
      if (peak * gain > HOLD_THRESHOLD) {
        releaseFrame = frame + 1 + this.holdFrames
        gain = getMinimum(gain, CEILING / peak)
        reduction = 1 - f64(gain)
      }
      gains[frame] = gain
    }
    this.reduction = reduction
    this.remainingHoldFrames = max(releaseFrame - frameCount, 0)
  }
}
