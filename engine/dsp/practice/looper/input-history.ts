import { MAX_CHUNK_FRAMES } from '../../../protocol/limits'
import { StereoBuffer } from '../../graph/stereo-buffer'
import { DelayLine } from '../../primitives/delay-line'
import { convertMillisecondsToWholeFrames } from '../../primitives/math'

/** A switch pressed this long after a bar line still acts on that bar line. */
const DELAY_MILLISECONDS: f32 = 200

/** Recorders hear the rig late, so that a take can start or end in the recent past. */
export class InputHistory {
  readonly delayFrames: i32 = convertMillisecondsToWholeFrames(DELAY_MILLISECONDS)
  private left: DelayLine = createLine()
  private right: DelayLine = createLine()

  writeChunk(signal: StereoBuffer, frameCount: i32): void {
    this.left.writeChunk(signal.left, frameCount)
    this.right.writeChunk(signal.right, frameCount)
  }

  readChunk(signal: StereoBuffer, frameCount: i32): void {
    this.left.readChunk(this.delayFrames + frameCount, signal.left, frameCount)
    this.right.readChunk(this.delayFrames + frameCount, signal.right, frameCount)
  }
}

function createLine(): DelayLine {
  return new DelayLine(convertMillisecondsToWholeFrames(DELAY_MILLISECONDS) + MAX_CHUNK_FRAMES)
}
