import { measureImpulseResponse } from '../convolution/impulse-response'
import { Equalizer } from '../equalizer/equalizer'
import { CabParameter, CabVoicing } from '../generated/parameters'
import { DecibelGain } from '../primitives/decibel-gain'
import { DryBlend } from '../primitives/dry-blend'
import { FilterShape } from '../primitives/filter'
import { convertMillisecondsToWholeFrames } from '../primitives/math'
import { RAMP_MILLISECONDS } from '../primitives/ramp'
import { CABINETS } from './cab/cabinets'
import { ConvolvedSpeaker } from './cab/convolved-speaker'
import { FilteredSpeaker } from './cab/filtered-speaker'
import { Speaker } from './cab/speaker'
import { Effect, EffectOptions } from './effect'
import { PassThrough } from './pass-through'

const LOW_CUT_BAND = 0
const HIGH_CUT_BAND = 1
/** A cut at the edge of the audible range is off. */
const LOW_CUT_OFF_HERTZ: f32 = 20
const HIGH_CUT_OFF_HERTZ: f32 = 20000

export function createEffect(options: EffectOptions): Effect {
  if (options.voicing !== CabVoicing.File) {
    return new Cab(new FilteredSpeaker(CABINETS[options.voicing - CabVoicing.Open1x12]))
  }
  if (options.resource === 0) return new PassThrough()
  return new Cab(new ConvolvedSpeaker(options.resource))
}

export function measureResource(resource: usize, byteLength: i32): i32 {
  return measureImpulseResponse(resource, byteLength)
}

class Cab extends Effect {
  private speaker: Speaker
  private cuts: Equalizer = new Equalizer(HIGH_CUT_BAND + 1)
  private leftBlend: DryBlend
  private rightBlend: DryBlend
  private leftLevel: DecibelGain = new DecibelGain()
  private rightLevel: DecibelGain = new DecibelGain()

  constructor(speaker: Speaker) {
    super()
    this.speaker = speaker
    this.leftBlend = new DryBlend(speaker.latencyFrames)
    this.rightBlend = new DryBlend(speaker.latencyFrames)
  }

  setParameter(index: i32, value: f32): void {
    switch (index) {
      case CabParameter.LowCut:
        if (value <= LOW_CUT_OFF_HERTZ) return this.cuts.disableBand(LOW_CUT_BAND)
        return this.cuts.setBand(LOW_CUT_BAND, FilterShape.HighPass, value)
      case CabParameter.HighCut:
        if (value >= HIGH_CUT_OFF_HERTZ) return this.cuts.disableBand(HIGH_CUT_BAND)
        return this.cuts.setBand(HIGH_CUT_BAND, FilterShape.LowPass, value)
      case CabParameter.Mix:
        this.leftBlend.wetShare.setTarget(value / 100)
        return this.rightBlend.wetShare.setTarget(value / 100)
      case CabParameter.Level:
        this.leftLevel.setTarget(value)
        return this.rightLevel.setTarget(value)
    }
  }

  reset(): void {
    this.speaker.reset()
    this.cuts.reset()
    this.leftBlend.reset()
    this.rightBlend.reset()
    this.leftLevel.jumpToTarget()
    this.rightLevel.jumpToTarget()
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    this.leftBlend.writeDry(left, frameCount)
    this.rightBlend.writeDry(right, frameCount)
    this.speaker.process(left, right, frameCount)
    this.leftBlend.blendInto(left, frameCount)
    this.rightBlend.blendInto(right, frameCount)
    this.cuts.process(left, right, frameCount)
    this.leftLevel.process(left, frameCount)
    this.rightLevel.process(right, frameCount)
  }

  getLatencyFrames(): i32 {
    return this.speaker.latencyFrames
  }

  isReverberant(): bool {
    return this.speaker.tailFrames > 0
  }

  /** The graph ramps a reverberant effect's input before its output. */
  getOnsetFrames(): i32 {
    return this.isReverberant() ? convertMillisecondsToWholeFrames(RAMP_MILLISECONDS) : 0
  }

  getLongestGapFrames(): i32 {
    return this.speaker.tailFrames
  }

  getEnergyShare(frameCount: i32): f32 {
    const wetGain = this.leftBlend.wetShare.target
    const dryGain = f32(1) - wetGain
    const wetEnergyShare = (wetGain * wetGain) / (wetGain * wetGain + dryGain * dryGain)
    return f32(1) - wetEnergyShare * (f32(1) - this.speaker.getEnergyShare(frameCount))
  }
}
