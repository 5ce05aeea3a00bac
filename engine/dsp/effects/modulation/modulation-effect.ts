import {
  createChunkBuffer,
  crossfadeLanes,
  loadLanes,
  offsetLanes,
  scaleLanes,
  storeLanes,
} from '../../primitives/lane-math'
import { Oscillator } from '../../primitives/oscillator'
import { RAMP_MILLISECONDS, Ramp } from '../../primitives/ramp'
import { SyncedPeriod } from '../../primitives/synced-period'
import { Effect } from '../effect'

/** For parameters that move a delay time, where the usual ramp would be heard as a chirp. */
export const GLIDE_MILLISECONDS: f32 = 100

/**
 * What the LFO effects share: a rate that can follow the tempo, depth, mix, and a stereo width
 * that advances the right channel's LFO by up to half a cycle.
 */
export abstract class ModulationEffect extends Effect {
  protected depth: Ramp
  protected mix: Ramp = new Ramp(1)
  /** Added to the gain at an even mix, for circuits whose notches take much of the signal. */
  protected makeUpGain: f32 = 0
  protected rateHertz: f32 = 1
  /** The values for each frame of the chunk, as written by `advanceControls`. */
  protected depths: StaticArray<f32> = createChunkBuffer()
  protected leftPhases: StaticArray<f32> = createChunkBuffer()
  protected rightPhases: StaticArray<f32> = createChunkBuffer()
  private mixes: StaticArray<f32> = createChunkBuffer()
  private phaseOffset: Ramp = new Ramp(0, GLIDE_MILLISECONDS)
  private period: SyncedPeriod = new SyncedPeriod()
  private oscillator: Oscillator = new Oscillator()

  constructor(depthRampMilliseconds: f32 = RAMP_MILLISECONDS) {
    super()
    this.depth = new Ramp(0, depthRampMilliseconds)
  }

  setTempo(beatsPerMinute: f32): void {
    this.period.beatsPerMinute = beatsPerMinute
    this.updateRate()
  }

  protected setRate(hertz: f32): void {
    this.period.freeMilliseconds = f32(1000) / hertz
    this.updateRate()
  }

  protected setNoteValue(noteValue: i32): void {
    this.period.noteValue = noteValue
    this.updateRate()
  }

  protected setWidth(width: f32): void {
    this.phaseOffset.setTarget(width / 2)
  }

  protected handleRateChange(): void {}

  protected resetControls(): void {
    this.depth.jumpToTarget()
    this.mix.jumpToTarget()
    this.phaseOffset.jumpToTarget()
    this.oscillator.reset()
  }

  protected advanceControls(frameCount: i32): void {
    this.depth.fillBuffer(this.depths, frameCount)
    this.mix.fillBuffer(this.mixes, frameCount)
    for (let frame = 0; frame < frameCount; frame += 4) {
      const phases = this.oscillator.getPhaseLanes(frame)
      const offsets = this.phaseOffset.getNextLanes(frameCount - frame)
      storeLanes(this.leftPhases, frame, phases)
      storeLanes(this.rightPhases, frame, f32x4.add(phases, offsets))
    }
    this.oscillator.skipFrames(frameCount)
  }

  /** Mixes `wet` into the four frames of `samples` that start at `frame`. */
  protected mixLanes(samples: StaticArray<f32>, frame: i32, wet: v128): void {
    const mixes = loadLanes(this.mixes, frame)
    const evenness = scaleLanes(f32x4.mul(mixes, offsetLanes(mixes, -1)), -4)
    const gains = offsetLanes(scaleLanes(evenness, this.makeUpGain), 1)
    const mixed = crossfadeLanes(loadLanes(samples, frame), wet, mixes)
    storeLanes(samples, frame, f32x4.mul(mixed, gains))
  }

  private updateRate(): void {
    this.rateHertz = f32(1000) / this.period.getMilliseconds()
    this.oscillator.setFrequency(this.rateHertz)
    this.handleRateChange()
  }
}
