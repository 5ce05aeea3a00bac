import { MAX_CHUNK_FRAMES, MAX_LATENCY_FRAMES } from '../../protocol/limits'
import { DelayLine } from '../primitives/delay-line'
import { Selector } from './selector'
import { StereoBuffer } from './stereo-buffer'

const CAPACITY_FRAMES = MAX_LATENCY_FRAMES + MAX_CHUNK_FRAMES

const previousTap = new StereoBuffer()

/** Delays a signal to match another's latency, and crossfades when that latency changes. */
export class AlignmentDelay {
  private left: DelayLine = new DelayLine(CAPACITY_FRAMES)
  private right: DelayLine = new DelayLine(CAPACITY_FRAMES)
  private delay: Selector = new Selector(0)
  /** Anything older is left over from before a pause and counts as silence. */
  private historyFrames: i32 = 0

  isTransparent(): bool {
    return this.delay.isSettledAt(0)
  }

  process(signal: StereoBuffer, delayFrames: i32, frameCount: i32, isResuming: bool): void {
    if (delayFrames === 0 && this.isTransparent()) return this.discardHistory()
    const delay = this.delay
    const limitedFrames = min(delayFrames, MAX_LATENCY_FRAMES)
    // A tap that reaches past the history would start with a step.
    if (isResuming || limitedFrames <= this.historyFrames) delay.requested = limitedFrames
    if (isResuming) {
      delay.jumpToRequested()
      this.historyFrames = 0
    }
    this.writeChunk(signal, frameCount)
    const isCrossfading = delay.advance(frameCount)
    if (delay.current > 0) this.readTap(signal, delay.current, frameCount)
    if (isCrossfading) {
      this.readTap(previousTap, delay.previous, frameCount)
      signal.blendWith(previousTap, delay.weights, frameCount)
    }
  }

  /** For a signal whose delayed copy is not heard now, but may fade in with the next chunk. */
  recordHistory(signal: StereoBuffer, delayFrames: i32, frameCount: i32): void {
    this.delay.requested = min(delayFrames, MAX_LATENCY_FRAMES)
    this.delay.jumpToRequested()
    if (delayFrames === 0) this.discardHistory()
    else this.writeChunk(signal, frameCount)
  }

  /** Most signals need no delay, and their history would only displace other data from the cache. */
  private discardHistory(): void {
    this.historyFrames = 0
  }

  private writeChunk(signal: StereoBuffer, frameCount: i32): void {
    this.left.writeChunk(signal.left, frameCount)
    this.right.writeChunk(signal.right, frameCount)
    this.historyFrames = min(this.historyFrames + frameCount, CAPACITY_FRAMES)
  }

  private readTap(target: StereoBuffer, delayFrames: i32, frameCount: i32): void {
    this.left.readChunk(delayFrames + frameCount, target.left, frameCount)
    this.right.readChunk(delayFrames + frameCount, target.right, frameCount)
    const staleFrames = min(delayFrames + frameCount - this.historyFrames, frameCount)
    if (staleFrames <= 0) return
    target.left.fill(0, 0, staleFrames)
    target.right.fill(0, 0, staleFrames)
  }
}
