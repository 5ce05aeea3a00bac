import { DelayLine } from '../../primitives/delay-line'
import {
  computeSmoothStep,
  convertMillisecondsToWholeFrames,
  interpolateLinear,
} from '../../primitives/math'
import { StereoDelay } from './stereo-delay'

const REVERSE_FADE_MILLISECONDS: f32 = 10

/** Plays each segment of a delay's recording backwards while the next one is being recorded. */
export class ReverseReader {
  segmentFrames: i32 = 0
  private fadeFrames: i32 = convertMillisecondsToWholeFrames(REVERSE_FADE_MILLISECONDS)
  private elapsedFrames: i32 = 0
  private previousSegmentFrames: i32 = 0

  reset(): void {
    this.elapsedFrames = 0
    this.previousSegmentFrames = 0
  }

  /** Call after the chunk has been written. */
  readChunk(
    delay: StereoDelay,
    left: StaticArray<f32>,
    right: StaticArray<f32>,
    frameCount: i32
  ): void {
    for (let frame = 0; frame < frameCount; frame++) {
      if (this.elapsedFrames >= max(this.segmentFrames, this.fadeFrames)) {
        this.previousSegmentFrames = this.elapsedFrames
        this.elapsedFrames = 0
      }
      // The write position moves forward as the read position moves back.
      const delayFrames = frameCount - frame + 2 * this.elapsedFrames
      left[frame] = this.readSample(delay.leftLine, delayFrames)
      right[frame] = this.readSample(delay.rightLine, delayFrames)
      this.elapsedFrames++
    }
  }

  private readSample(line: DelayLine, delayFrames: i32): f32 {
    const current = line.readSample(delayFrames)
    if (this.elapsedFrames >= this.fadeFrames) return current
    const previous = line.readSample(delayFrames + 2 * this.previousSegmentFrames)
    const progress = f32(this.elapsedFrames) / f32(this.fadeFrames)
    return interpolateLinear(previous, current, computeSmoothStep(progress))
  }
}
