import { getMinimum } from '../../primitives/math'
import { OnePole } from '../../primitives/one-pole'
import { Ramp } from '../../primitives/ramp'

const PIVOT_HERTZ: f32 = 800

/** A tone control that only cuts, so it is safe in a feedback loop. It is exactly flat at 0.5. */
export class TiltFilter {
  private leftLowPass: OnePole = new OnePole(PIVOT_HERTZ)
  private rightLowPass: OnePole = new OnePole(PIVOT_HERTZ)
  private lowGain: Ramp = new Ramp(1)
  private highGain: Ramp = new Ramp(1)

  setTone(tone: f32): void {
    this.lowGain.setTarget(getMinimum(f32(2) - tone * 2, 1))
    this.highGain.setTarget(getMinimum(tone * 2, 1))
  }

  reset(): void {
    this.leftLowPass.reset()
    this.rightLowPass.reset()
    this.lowGain.jumpToTarget()
    this.highGain.jumpToTarget()
  }

  filterChunk(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    for (let frame = 0; frame < frameCount; frame++) {
      const highGain = this.highGain.getNextValue()
      const lowExcess = this.lowGain.getNextValue() - highGain
      const leftLows = this.leftLowPass.processLowPass(left[frame])
      const rightLows = this.rightLowPass.processLowPass(right[frame])
      left[frame] = left[frame] * highGain + leftLows * lowExcess
      right[frame] = right[frame] * highGain + rightLows * lowExcess
    }
    this.leftLowPass.flushDenormals()
    this.rightLowPass.flushDenormals()
  }
}
