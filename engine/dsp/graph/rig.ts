import { MAX_CHUNK_FRAMES } from '../../protocol/limits'
import { MappingTable } from '../midi/mapping-table'
import { convertMillisecondsToWholeFrames } from '../primitives/math'
import { Ramp } from '../primitives/ramp'
import { Lane, RigPass } from './lane'
import { Path } from './path'
import { isSettledAt, moveRamp } from './stereo-buffer'

const INPUT_RAMP_MILLISECONDS: f32 = 5
/** Keeps a preloaded preset audible within 20 ms, whatever its latency. */
const MAX_WARM_UP_MILLISECONDS: f32 = 13

const inputGains = new StaticArray<f32>(MAX_CHUNK_FRAMES)
const outputGains = new StaticArray<f32>(MAX_CHUNK_FRAMES)

/** One loaded preset. It is stopped, warms up unheard, plays, lets its tails ring, and stops. */
export class Rig {
  region: usize = 0
  readonly paths: StaticArray<Path> = [new Path(), new Path()]
  readonly pass: RigPass = new RigPass()
  readonly mappings: MappingTable = new MappingTable()
  sceneIndex: i32 = 0
  beatsPerMinute: f32 = 120
  latencyFrames: i32 = 0
  nodeCount: i32 = 0
  /** Orders rigs by when they last faded in. */
  fadeInNumber: i32 = 0
  isRemoved: bool = false
  isWarmingUp: bool = false
  private warmUpFrames: i32 = 0
  private inputGain: Ramp = new Ramp(0, INPUT_RAMP_MILLISECONDS)
  private fadeGain: Ramp = new Ramp(0)
  private outputGain: Ramp = new Ramp(0)

  constructor(public id: i32) {}

  isStopped(): bool {
    return isSettledAt(this.outputGain, 0)
  }

  /** Whether the start of the input has come out at the other end. */
  isWarm(): bool {
    const rampFrames = convertMillisecondsToWholeFrames(INPUT_RAMP_MILLISECONDS)
    const maxFrames = convertMillisecondsToWholeFrames(MAX_WARM_UP_MILLISECONDS)
    return (
      this.warmUpFrames >= min(rampFrames + this.latencyFrames + this.pass.onsetFrames, maxFrames)
    )
  }

  startWarmUp(): void {
    const wasStopped = this.isStopped()
    for (let index = 0; wasStopped && index < this.paths.length; index++) {
      this.paths[index].input.jumpToRequested()
      this.paths[index].output.jumpToRequested()
    }
    if (this.isTailOnly()) this.inputGain.jumpToValue(0)
    this.inputGain.setTarget(1)
    moveRamp(this.outputGain, 1, wasStopped)
    this.isWarmingUp = true
    this.warmUpFrames = 0
  }

  fadeIn(isImmediate: bool): void {
    this.isWarmingUp = false
    moveRamp(this.inputGain, 1, isImmediate)
    moveRamp(this.fadeGain, 1, isImmediate)
  }

  /** Leaves the tails ringing. */
  fadeOut(): void {
    this.isWarmingUp = false
    this.fadeGain.setTarget(0)
  }

  /** Ends the tails too. */
  stop(isImmediate: bool): void {
    this.isWarmingUp = false
    moveRamp(this.fadeGain, 0, isImmediate)
    moveRamp(this.outputGain, 0, isImmediate)
  }

  /** Adds one chunk to the output channels. */
  process(frameCount: i32, beatsPerMinute: f32): void {
    this.beginPass(frameCount, beatsPerMinute)
    const pathA = this.paths[0]
    const pathB = this.paths[1]
    const laneA = this.processPath(pathA, null)
    const laneB = this.processPath(pathB, laneA)
    const latencyA = laneA ? laneA.latencyFrames : 0
    const latencyB = laneB ? laneB.latencyFrames : 0
    // Paths on one input are parallel lanes. Separate instruments need not wait for each other.
    const lagFrames = pathA.input.current === pathB.input.current ? latencyB - latencyA : 0
    if (laneA) this.mixPath(pathA, max(lagFrames, 0))
    if (laneB) this.mixPath(pathB, max(-lagFrames, 0))
    this.latencyFrames = max(latencyA, latencyB)
    if (this.isWarmingUp) this.warmUpFrames += frameCount
    if (this.pass.isTailOnly && this.pass.tailCount === 0) this.stop(false)
  }

  private isTailOnly(): bool {
    return !this.isWarmingUp && isSettledAt(this.fadeGain, 0)
  }

  private beginPass(frameCount: i32, beatsPerMinute: f32): void {
    const pass = this.pass
    pass.frameCount = frameCount
    pass.isTailOnly = this.isTailOnly()
    pass.isFadedIn = isSettledAt(this.fadeGain, 1)
    // Tails keep the scene and tempo in which they were played.
    if (!pass.isTailOnly) {
      pass.sceneIndex = this.sceneIndex
      pass.beatsPerMinute = beatsPerMinute
    }
    pass.effectCount = 0
    pass.tailCount = 0
    pass.onsetFrames = 0
    if (pass.isFadedIn) return
    this.inputGain.fillBuffer(inputGains, frameCount)
    this.fadeGain.fillBuffer(pass.fadeGains, frameCount)
    this.outputGain.fillBuffer(outputGains, frameCount)
  }

  /** Returns null if the path is off. */
  private processPath(path: Path, feed: Lane | null): Lane | null {
    if (path.isOff()) return null
    path.readInput(feed, this.pass.frameCount)
    if (!path.lane.isFaded && !this.pass.isFadedIn)
      path.lane.signal.applyGains(inputGains, this.pass.frameCount)
    path.processNodes(this.pass)
    return path.lane
  }

  private mixPath(path: Path, delayFrames: i32): void {
    if (!this.pass.isFadedIn) path.lane.signal.applyGains(outputGains, this.pass.frameCount)
    path.mixOutput(delayFrames, this.pass.frameCount)
  }
}
