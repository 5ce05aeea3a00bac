import { SplitParameter } from '../generated/parameters'
import { interpolateLinear } from '../primitives/math'
import { Ramp } from '../primitives/ramp'
import { Continuity } from '../runtime/stream-clock'
import { Crossover } from './crossover'
import { Lane, RigPass } from './lane'
import { Fork, Node } from './node'
import { isSettledAt, moveRamp, StereoBuffer } from './stereo-buffer'

/** Starts lane 2 with a copy of the signal, or with its highs. Bypassed, it is a plain split. */
export class SplitNode extends Node {
  readonly ownFork: Fork = new Fork()
  private crossoverAmount: Ramp = new Ramp(0)
  private logFrequency: Ramp = new Ramp(0)
  private crossoverContinuity: Continuity = new Continuity()
  private left: Crossover = new Crossover()
  private right: Crossover = new Crossover()

  process(main: Lane, pass: RigPass): void {
    const side = this.ownFork.lane
    side.signal.copyFrom(main.signal, pass.frameCount)
    side.latencyFrames = main.latencyFrames
    side.isFaded = main.isFaded
    const isCrossover =
      this.isEnabled(pass.sceneIndex) &&
      this.getParameter(pass.sceneIndex, SplitParameter.Crossover) !== 0
    this.ownFork.isCrossover = isCrossover
    if (!pass.isAudible(main)) return
    moveRamp(this.crossoverAmount, f32(isCrossover), this.continuity.recordRun(pass.frameCount))
    if (this.isTransparent()) return
    this.updateFrequency(
      this.getParameter(pass.sceneIndex, SplitParameter.Frequency),
      pass.frameCount
    )
    this.splitBands(main.signal, side.signal, pass.frameCount)
  }

  isTransparent(): bool {
    return isSettledAt(this.crossoverAmount, 0)
  }

  override isReferenced(): bool {
    return this.ownFork.userCount > 0
  }

  private updateFrequency(hertz: f32, frameCount: i32): void {
    const isResuming = this.crossoverContinuity.recordRun(frameCount)
    moveRamp(this.logFrequency, Mathf.log(hertz), isResuming)
    if (!isResuming) return
    this.setFrequency(hertz)
    this.left.reset()
    this.right.reset()
  }

  private setFrequency(hertz: f32): void {
    this.left.setFrequency(hertz)
    this.right.setFrequency(hertz)
  }

  private splitBands(lows: StereoBuffer, highs: StereoBuffer, frameCount: i32): void {
    for (let frame = 0; frame < frameCount; frame++) {
      if (this.logFrequency.isMoving())
        this.setFrequency(Mathf.exp(this.logFrequency.getNextValue()))
      const amount = this.crossoverAmount.getNextValue()
      splitFrame(this.left, lows.left, highs.left, frame, amount)
      splitFrame(this.right, lows.right, highs.right, frame, amount)
    }
  }
}

function splitFrame(
  crossover: Crossover,
  lows: StaticArray<f32>,
  highs: StaticArray<f32>,
  frame: i32,
  amount: f32
): void {
  const input = lows[frame]
  crossover.splitSample(input)
  lows[frame] = interpolateLinear(input, crossover.low, amount)
  highs[frame] = interpolateLinear(input, crossover.high, amount)
}
