import { MAX_CHUNK_FRAMES } from '../../protocol/limits'
import { Ramp } from '../primitives/ramp'
import { multiplySamples } from '../primitives/samples'
import { isSettledAt, moveRamp, StereoBuffer } from './stereo-buffer'

const gains = new StaticArray<f32>(MAX_CHUNK_FRAMES)

/** A ramped gain and constant-power pan, with unity gain at the centre. */
export class Panner {
  private left: Ramp
  private right: Ramp

  constructor(gain: f32) {
    this.left = new Ramp(gain)
    this.right = new Ramp(gain)
  }

  /** `pan` runs from -100 to 100. A negative `gain` inverts the polarity. */
  setTarget(gain: f32, pan: f32, isImmediate: bool): void {
    moveRamp(this.left, gain * Mathf.sqrt(1 - pan / 100), isImmediate)
    moveRamp(this.right, gain * Mathf.sqrt(1 + pan / 100), isImmediate)
  }

  isSettledAt(gain: f32): bool {
    return isSettledAt(this.left, gain) && isSettledAt(this.right, gain)
  }

  process(signal: StereoBuffer, frameCount: i32): void {
    if (this.isSettledAt(1)) return
    this.left.fillBuffer(gains, frameCount)
    multiplySamples(signal.left, gains, frameCount)
    this.right.fillBuffer(gains, frameCount)
    multiplySamples(signal.right, gains, frameCount)
  }
}
