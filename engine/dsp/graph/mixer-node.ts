import { MixerParameter } from '../generated/parameters'
import { convertDecibelsToGain } from '../primitives/math'
import { AlignmentDelay } from './alignment-delay'
import { Lane, RigPass } from './lane'
import { Node } from './node'
import { Panner } from './panner'

const PARAMETERS_PER_LANE = MixerParameter.Level2 - MixerParameter.Level1

/** Aligns and merges the two lanes. Bypassed, it mixes them at its default settings. */
export class MixerNode extends Node {
  private mainDelay: AlignmentDelay = new AlignmentDelay()
  private sideDelay: AlignmentDelay = new AlignmentDelay()
  private mainPanner: Panner = new Panner(1)
  private sidePanner: Panner = new Panner(0)

  process(main: Lane, pass: RigPass): void {
    const side = this.fork!.lane
    if (main.isFaded || side.isFaded) {
      pass.applyFade(main)
      pass.applyFade(side)
    }
    if (!pass.isAudible(main)) return
    const frameCount = pass.frameCount
    const isResuming = this.continuity.recordRun(frameCount)
    const sideLagFrames = this.isRemoved ? 0 : side.latencyFrames - main.latencyFrames
    this.mainDelay.process(main.signal, max(sideLagFrames, 0), frameCount, isResuming)
    this.sideDelay.process(side.signal, max(-sideLagFrames, 0), frameCount, isResuming)
    main.latencyFrames += max(sideLagFrames, 0)
    this.updatePanner(this.mainPanner, 0, pass.sceneIndex, isResuming)
    this.updatePanner(this.sidePanner, 1, pass.sceneIndex, isResuming)
    this.mainPanner.process(main.signal, frameCount)
    this.sidePanner.process(side.signal, frameCount)
    main.signal.addBuffer(side.signal, frameCount)
  }

  isTransparent(): bool {
    return (
      this.mainPanner.isSettledAt(1) &&
      this.sidePanner.isSettledAt(0) &&
      this.mainDelay.isTransparent()
    )
  }

  private updatePanner(panner: Panner, laneIndex: i32, sceneIndex: i32, isImmediate: bool): void {
    // The bands of a crossover add up to the input, and two copies to twice the input.
    const unityGain: f32 = this.fork!.isCrossover ? 1 : 0.5
    if (this.isRemoved) return panner.setTarget(f32(laneIndex === 0), 0, isImmediate)
    if (!this.isEnabled(sceneIndex)) return panner.setTarget(unityGain, 0, isImmediate)
    const offset = laneIndex * PARAMETERS_PER_LANE
    const levelDb = this.getParameter(sceneIndex, MixerParameter.Level1 + offset)
    const pan = this.getParameter(sceneIndex, MixerParameter.Pan1 + offset)
    const isInverted = this.getParameter(sceneIndex, MixerParameter.Invert1 + offset) !== 0
    const isOff = levelDb === this.spec.parameters[MixerParameter.Level1].minimum
    const gain: f32 = isOff ? 0 : unityGain * convertDecibelsToGain(levelDb)
    panner.setTarget(isInverted ? -gain : gain, pan, isImmediate)
  }
}
