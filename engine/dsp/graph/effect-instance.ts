import { GraphEvent } from '../../protocol/graph'
import { MAX_CHUNK_FRAMES } from '../../protocol/limits'
import { sampleRate } from '../context'
import { Effect } from '../effects/effect'
import { Ramp, RAMP_MILLISECONDS } from '../primitives/ramp'
import { releaseRegion } from '../runtime/arena'
import { beginEvent, writeI32 } from '../runtime/events'
import { Resource } from '../runtime/resources'
import { Continuity, frameIndex } from '../runtime/stream-clock'
import { BuildUp } from './build-up'
import { RigPass } from './lane'
import { Node } from './node'
import { isSettledAt, moveRamp, StereoBuffer } from './stereo-buffer'

const SEND_RAMP_MILLISECONDS: f32 = 5
/** -100 dBFS. */
const SILENCE_THRESHOLD: f32 = 1e-5
const SILENCE_SECONDS: f32 = 0.05
/** Ends the tail of a delay that oscillates by itself. */
const MAX_TAIL_SECONDS: f32 = 60

/** An effect with the gains that fade it in and out of its node. It costs nothing while idle. */
export class EffectInstance {
  region: usize = 0
  next: EffectInstance | null = null
  isRemoved: bool = false
  readonly hasTail: bool
  readonly sendGain: Ramp
  readonly returnGain: Ramp = new Ramp(0)
  private buildUp: BuildUp | null
  private continuity: Continuity = new Continuity()
  private appliedValues: StaticArray<f32>
  private appliedTempo: f32 = 0
  /** Frames processed since the last reset. */
  private processedFrames: i64 = 0
  private tailFrames: i32 = 0
  private silentFrames: i32 = 0
  private nextFaultFrame: i64 = 0

  constructor(
    public id: i32,
    public effect: Effect,
    private node: Node,
    private resource: Resource | null
  ) {
    const isReverberant = effect.isReverberant()
    this.hasTail = node.spec.hasTail || isReverberant
    // A reverberant effect's send is its half of the crossfade to the dry signal.
    this.sendGain = new Ramp(0, isReverberant ? RAMP_MILLISECONDS : SEND_RAMP_MILLISECONDS)
    this.buildUp = isReverberant ? new BuildUp(effect) : null
    this.appliedValues = new StaticArray<f32>(node.spec.parameters.length).fill(NaN)
  }

  isSilent(): bool {
    return isSettledAt(this.sendGain, 0) && isSettledAt(this.returnGain, 0)
  }

  isRunning(): bool {
    return this.continuity.isRunning()
  }

  /** Called for every chunk in which the instance is the node's enabled one. */
  updateBuildUpGain(pass: RigPass): f32 {
    const buildUp = this.buildUp
    if (!buildUp) return 1
    if (!pass.isTailOnly) buildUp.recordInput(pass.frameCount)
    return buildUp.gain
  }

  hasReachedOnset(): bool {
    const buildUp = this.buildUp
    if (buildUp && !buildUp.isReady) return false
    const onsetFrames = this.effect.getLatencyFrames() + this.effect.getOnsetFrames()
    // A start that lies within one chunk is hidden by the slow start of the crossfade.
    return (this.isRunning() ? this.processedFrames : 0) + MAX_CHUNK_FRAMES >= i64(onsetFrames)
  }

  /** Brings the effect to rest with the values of a scene. */
  prepare(sceneIndex: i32, beatsPerMinute: f32): void {
    if (this.applyValues(sceneIndex, beatsPerMinute) || this.processedFrames > 0) this.reset()
  }

  resetIfUsed(): void {
    if (this.processedFrames > 0) this.reset()
  }

  /** Called for every chunk in which the instance is not the node's enabled one. */
  fadeOut(isImmediate: bool): void {
    const keepsTail = this.hasTail && !isImmediate
    if (!keepsTail || this.hasTailEnded()) moveRamp(this.returnGain, 0, isImmediate)
    if (keepsTail || isSettledAt(this.returnGain, 0)) moveRamp(this.sendGain, 0, isImmediate)
  }

  process(signal: StereoBuffer, pass: RigPass): void {
    const frameCount = pass.frameCount
    if (this.continuity.recordRun(frameCount)) this.prepare(pass.sceneIndex, pass.beatsPerMinute)
    signal.applyRamp(this.sendGain, frameCount)
    this.effect.process(signal.left, signal.right, frameCount)
    this.processedFrames += frameCount
    if (!signal.isUsable(frameCount)) this.recoverFromFault(signal, frameCount)
    if (this.hasTail) this.trackTail(signal, pass)
    signal.applyRamp(this.returnGain, frameCount)
    if (this.node.spec.hasTail && pass.duckGains) signal.applyGains(pass.duckGains!, frameCount)
    pass.effectCount++
  }

  /** Passes on the values that differ from the effect's. Returns whether any did. */
  applyValues(sceneIndex: i32, beatsPerMinute: f32): bool {
    let hasChanged = beatsPerMinute !== this.appliedTempo
    if (hasChanged) this.effect.setTempo(beatsPerMinute)
    this.appliedTempo = beatsPerMinute
    for (let index = 0; index < this.appliedValues.length; index++) {
      const value = this.node.getParameter(sceneIndex, index)
      if (value === this.appliedValues[index]) continue
      this.appliedValues[index] = value
      this.effect.setParameter(index, value)
      hasChanged = true
    }
    return hasChanged
  }

  destroy(): void {
    const resource = this.resource
    if (resource) resource.release()
    releaseRegion(this.region)
  }

  private reset(): void {
    this.effect.reset()
    this.processedFrames = 0
    this.tailFrames = 0
    this.silentFrames = 0
  }

  private trackTail(wet: StereoBuffer, pass: RigPass): void {
    const isTrailing = pass.isTailOnly || isSettledAt(this.sendGain, 0)
    const isSilent = isTrailing && wet.isWithin(SILENCE_THRESHOLD, pass.frameCount)
    this.tailFrames = isTrailing ? this.tailFrames + pass.frameCount : 0
    this.silentFrames = isSilent ? this.silentFrames + pass.frameCount : 0
    if (!this.hasTailEnded()) pass.tailCount++
  }

  private hasTailEnded(): bool {
    const silenceLimit = this.effect.getLongestGapFrames() + i32(SILENCE_SECONDS * sampleRate)
    return this.silentFrames > silenceLimit || this.tailFrames > i32(MAX_TAIL_SECONDS * sampleRate)
  }

  /** Reports at most once a second. */
  private recoverFromFault(signal: StereoBuffer, frameCount: i32): void {
    signal.clear(frameCount)
    this.reset()
    if (frameIndex < this.nextFaultFrame) return
    this.nextFaultFrame = frameIndex + i64(sampleRate)
    beginEvent(GraphEvent.NodeFault, 4)
    writeI32(this.node.id)
  }
}
