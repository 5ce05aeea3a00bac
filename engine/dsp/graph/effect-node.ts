import { SceneColumn } from '../../protocol/graph'
import { getMinimum } from '../primitives/math'
import { Ramp } from '../primitives/ramp'
import { AlignmentDelay } from './alignment-delay'
import { EffectInstance } from './effect-instance'
import { Lane, RigPass } from './lane'
import { Node } from './node'
import { isSettledAt, moveRamp, StereoBuffer } from './stereo-buffer'

const input = new StereoBuffer()
const wet = new StereoBuffer()

/** A block whose output is its latency-matched dry signal plus each of its sounding instances. */
export class EffectNode extends Node {
  private firstInstance: EffectInstance | null = null
  private dryGain: Ramp = new Ramp(1)
  private dryDelay: AlignmentDelay = new AlignmentDelay()
  private appliesFade: bool = false

  addInstance(instance: EffectInstance): void {
    instance.next = this.firstInstance
    this.firstInstance = instance
  }

  findInstance(id: i32): EffectInstance | null {
    let instance = this.firstInstance
    while (instance) {
      if (instance.id === id && !instance.isRemoved) return instance
      instance = instance.next
    }
    return null
  }

  process(main: Lane, pass: RigPass): void {
    const lane = this.getOutputLane(main)
    // A reverberant instance builds up unheard while its rig warms up, and takes the fade later.
    if (pass.isFadedIn) this.appliesFade = this.spec.hasTail || this.hasSoundingTail()
    else if (!this.continuity.isRunning()) this.appliesFade = this.spec.hasTail
    if (this.appliesFade) pass.applyFade(lane)
    if (!pass.isAudible(lane)) return
    const isResuming = this.continuity.recordRun(pass.frameCount)
    const instanceId = i32(this.getSceneValue(pass.sceneIndex, SceneColumn.InstanceId))
    const selected = this.findInstance(this.isRemoved ? 0 : instanceId)
    const processesTails = this.spec.processesTails || (selected !== null && selected.hasTail)
    const isEnabled = this.isEnabled(pass.sceneIndex) && (!pass.isTailOnly || processesTails)
    if (selected && selected.isRunning()) selected.applyValues(pass.sceneIndex, pass.beatsPerMinute)
    if (selected && isEnabled) pass.onsetFrames += selected.effect.getOnsetFrames()
    this.updateGains(isEnabled ? selected : null, pass, isResuming)
    const latencyFrames = selected ? selected.effect.getLatencyFrames() : 0
    lane.latencyFrames += latencyFrames
    if (selected && this.isOnlySource(selected) && !isResuming) {
      this.dryDelay.recordHistory(lane.signal, latencyFrames, pass.frameCount)
      return selected.process(lane.signal, pass)
    }
    input.copyFrom(lane.signal, pass.frameCount)
    this.dryDelay.process(lane.signal, latencyFrames, pass.frameCount, isResuming)
    lane.signal.applyRamp(this.dryGain, pass.frameCount)
    this.mixInstances(lane.signal, pass)
  }

  isTransparent(): bool {
    return (
      this.areOthersSilent(null) && isSettledAt(this.dryGain, 1) && this.dryDelay.isTransparent()
    )
  }

  override getOutputLane(main: Lane): Lane {
    const fork = this.fork
    return fork ? fork.lane : main
  }

  override collectInstances(): void {
    let instance = this.firstInstance
    let lastKept: EffectInstance | null = null
    while (instance) {
      const next = instance.next
      if (instance.isRemoved && !instance.isRunning()) {
        if (lastKept) lastKept.next = next
        else this.firstInstance = next
        instance.destroy()
      } else {
        lastKept = instance
      }
      instance = next
    }
  }

  override resetIdleEffects(): void {
    let instance = this.firstInstance
    while (instance) {
      if (!instance.isRunning()) instance.resetIfUsed()
      instance = instance.next
    }
  }

  override destroy(): void {
    while (this.firstInstance) {
      const instance = this.firstInstance!
      this.firstInstance = instance.next
      instance.destroy()
    }
    super.destroy()
  }

  private updateGains(enabled: EffectInstance | null, pass: RigPass, isResuming: bool): void {
    let dryLevel: f32 = 1
    if (enabled) {
      moveRamp(enabled.sendGain, 1, isResuming)
      const buildUpGain = enabled.updateBuildUpGain(pass)
      // Whatever sounds now goes on until the new instance has output to fade to.
      if (!isResuming && !enabled.hasReachedOnset()) return
      const spec = this.spec
      const mix: f32 = spec.hasTail ? this.getParameter(pass.sceneIndex, spec.mixIndex) / 100 : 1
      moveRamp(enabled.returnGain, getMinimum(mix * 2, 1) * buildUpGain, isResuming)
      dryLevel = getMinimum(2 - mix * 2, 1)
    }
    moveRamp(this.dryGain, dryLevel, isResuming)
    let instance = this.firstInstance
    while (instance) {
      if (instance !== enabled) instance.fadeOut(isResuming)
      instance = instance.next
    }
  }

  /** Whether `source` can process the lane in place, because nothing is mixed with it. */
  private isOnlySource(source: EffectInstance): bool {
    return isSettledAt(this.dryGain, 0) && !source.isSilent() && this.areOthersSilent(source)
  }

  private hasSoundingTail(): bool {
    let instance = this.firstInstance
    while (instance) {
      if (instance.hasTail && !instance.isSilent()) return true
      instance = instance.next
    }
    return false
  }

  private areOthersSilent(source: EffectInstance | null): bool {
    let instance = this.firstInstance
    while (instance) {
      if (instance !== source && !instance.isSilent()) return false
      instance = instance.next
    }
    return true
  }

  private mixInstances(output: StereoBuffer, pass: RigPass): void {
    let instance = this.firstInstance
    while (instance) {
      if (!instance.isSilent()) {
        wet.copyFrom(input, pass.frameCount)
        instance.process(wet, pass)
        output.addBuffer(wet, pass.frameCount)
      }
      instance = instance.next
    }
  }
}
