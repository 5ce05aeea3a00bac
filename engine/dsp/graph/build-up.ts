import { Effect } from '../effects/effect'
import { convertMillisecondsToWholeFrames, getMaximum } from '../primitives/math'
import { frameIndex, isStreamStart } from '../runtime/stream-clock'

/** Limits the gain to 12 dB. */
const MIN_ENERGY_SHARE: f32 = 1.0 / 16
const MAX_ONSET_MILLISECONDS: f32 = 100
/** Longer than any response. */
const MAX_AGE_FRAMES: i64 = i32.MAX_VALUE

/**
 * A reverberant effect that starts in the middle of a note reaches its level only when the input
 * has filled its response. `gain` makes up for the missing energy, so that the level does not dip.
 */
export class BuildUp {
  gain: f32 = 1
  /** Whether the effect is loud enough to replace another sound, or has had long enough. */
  isReady: bool = false
  private maxOnsetFrames: i64 = convertMillisecondsToWholeFrames(MAX_ONSET_MILLISECONDS)
  /** The latest span of time in which the effect had no input. */
  private pauseStartFrame: i64 = 0
  private pauseEndFrame: i64 = 0
  private nextFrame: i64 = -MAX_AGE_FRAMES

  constructor(private effect: Effect) {}

  /** Called for every chunk in which the effect gets input. */
  recordInput(frameCount: i32): void {
    if (this.nextFrame < frameIndex) {
      // Nothing was played before the stream's start, so nothing is missing then.
      this.pauseStartFrame = isStreamStart ? frameIndex : this.nextFrame
      this.pauseEndFrame = frameIndex
    }
    this.nextFrame = frameIndex + frameCount
    const missingShare =
      this.getShareSince(this.pauseStartFrame) - this.getShareSince(this.pauseEndFrame)
    const share = f32(1) - missingShare
    this.gain = f32(1) / Mathf.sqrt(getMaximum(share, MIN_ENERGY_SHARE))
    this.isReady =
      share >= MIN_ENERGY_SHARE || frameIndex - this.pauseEndFrame >= this.maxOnsetFrames
  }

  private getShareSince(frame: i64): f32 {
    return this.effect.getEnergyShare(i32(min(frameIndex - frame, MAX_AGE_FRAMES)))
  }
}
