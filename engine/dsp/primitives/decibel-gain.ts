import { convertDecibelsToGain } from './math'
import { Ramp } from './ramp'

/** A gain that ramps in decibels, so that a boost and its compensation cancel throughout a change. */
export class DecibelGain {
  private decibels: Ramp = new Ramp()
  private targetGain: f32 = 1

  setTarget(decibels: f32): void {
    this.decibels.setTarget(decibels)
    this.targetGain = convertDecibelsToGain(decibels)
  }

  jumpToTarget(): void {
    this.decibels.jumpToTarget()
  }

  process(samples: StaticArray<f32>, frameCount: i32): void {
    let frame = 0
    for (; frame < frameCount && this.decibels.isMoving(); frame++) {
      samples[frame] *= convertDecibelsToGain(this.decibels.getNextValue())
    }
    const gain = this.targetGain
    if (gain === 1) return
    for (; frame < frameCount; frame++) samples[frame] *= gain
  }
}
