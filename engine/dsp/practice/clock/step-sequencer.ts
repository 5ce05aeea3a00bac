import { StereoBuffer } from '../../graph/stereo-buffer'
import { transport } from './transport'

/** Divides each bar into steps, and splits a chunk at the exact frame of each. */
export abstract class StepSequencer {
  isOn: bool = false

  protected abstract getStepsPerBar(): i32

  protected abstract playStep(barIndex: i32, stepIndex: i32): void

  /** Adds the frames from `startFrame` up to `endFrame` to `output`. */
  protected abstract renderSpan(output: StereoBuffer, startFrame: i32, endFrame: i32): void

  /** The step's distance from the start of its bar, in steps. */
  protected getStepPosition(stepIndex: i32): f64 {
    return f64(stepIndex)
  }

  protected renderSteps(output: StereoBuffer, frameCount: i32): void {
    const stepCount = this.isOn ? this.getStepsPerBar() : 0
    const stepBeats = transport.barBeats / f64(stepCount)
    const endBeat = transport.getEndBeat(frameCount)
    let barIndex = transport.getBarIndex(transport.getBeatAt(-1))
    let frame = 0
    for (let stepIndex = 0; stepCount > 0; stepIndex++) {
      if (stepIndex === stepCount) {
        stepIndex = 0
        barIndex++
      }
      const stepBeat = transport.getBarStart(barIndex) + this.getStepPosition(stepIndex) * stepBeats
      if (stepBeat >= endBeat) break
      if (stepBeat < transport.beat) continue
      const stepFrame = min(transport.countFramesUntil(stepBeat), frameCount - 1)
      this.renderSpan(output, frame, stepFrame)
      this.playStep(barIndex, stepIndex)
      frame = stepFrame
    }
    this.renderSpan(output, frame, frameCount)
  }
}
