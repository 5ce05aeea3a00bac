import { MAX_CHUNK_FRAMES, MAX_LATENCY_FRAMES } from '../../protocol/limits'
import { DelayLine } from '../primitives/delay-line'
import { Selector } from './selector'
import { StereoBuffer } from './stereo-buffer'

const previousTap = new StereoBuffer()

/** Delays a signal to match another's latency, and crossfades when that latency changes. */
export class AlignmentDelay {
  private left: DelayLine
  private right: DelayLine
  private delay: Selector = new Selector(0)
  /** Anything older is left over from before a pause and counts as silence. */
  private historyFrames: i32 = 0

  constructor(private maxDelayFrames: i32 = MAX_LATENCY_FRAMES) {
    this.left = new DelayLine(maxDelayFrames + MAX_CHUNK_FRAMES)
    this.right = new DelayLine(maxDelayFrames + MAX_CHUNK_FRAMES)
  }

  isTransparent(): bool {
    return this.delay.isSettledAt(0)
  }

  process(signal: StereoBuffer, delayFrames: i32, frameCount: i32, isResuming: bool): void {
    const delay = this.delay
    const limitedFrames = min(delayFrames, this.maxDelayFrames)
    // A tap that reaches past the history would start with a step.
    if (isResuming || limitedFrames <= this.historyFrames) delay.requested = limitedFrames
    if (isResuming) {
      delay.jumpToRequested()
      this.historyFrames = 0
    }
    this.left.writeChunk(signal.left, frameCount)
    this.right.writeChunk(signal.right, frameCount)
    const isCrossfading = delay.advance(frameCount)
    if (delay.current > 0) this.readTap(signal, delay.current, frameCount)
    if (isCrossfading) {
      this.readTap(previousTap, delay.previous, frameCount)
      signal.blendWith(previousTap, delay.weights, frameCount)
    }
    this.historyFrames = min(this.historyFrames + frameCount, this.maxDelayFrames)
  }

  private readTap(target: StereoBuffer, delayFrames: i32, frameCount: i32): void {
    this.left.readChunk(delayFrames + frameCount, target.left, frameCount)
    this.right.readChunk(delayFrames + frameCount, target.right, frameCount)
    const staleFrames = min(delayFrames - this.historyFrames, frameCount)
    if (staleFrames <= 0) return
    target.left.fill(0, 0, staleFrames)
    target.right.fill(0, 0, staleFrames)
  }
}
