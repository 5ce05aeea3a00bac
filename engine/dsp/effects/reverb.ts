import { ReverbParameter, ReverbVoicing } from '../generated/parameters'
import { FilterShape } from '../primitives/filter'
import { convertMillisecondsToWholeFrames } from '../primitives/math'
import { Ramp } from '../primitives/ramp'
import { TunableFilter } from '../primitives/tunable-filter'
import { StereoDelay } from './delay/stereo-delay'
import { Effect, EffectOptions } from './effect'
import { NetworkTank, SpaceDesign } from './reverb/network-tank'
import { ShimmerLoop } from './reverb/shimmer-loop'
import { SpringTank } from './reverb/spring-tank'
import { Tank } from './reverb/tank'

/** The Decay knob is the time that the tail takes to fall this far. */
const DECAY_RANGE_DB: f32 = 60
const MAX_PRE_DELAY_MILLISECONDS: f32 = 250
const MAX_TANK_GAP_MILLISECONDS: f32 = 100

const ROOM: SpaceDesign = {
  diffusionSeconds: 0.019,
  shortestLineSeconds: 0.014,
  longestLineSeconds: 0.062,
  earlyGain: 1.3,
  maxDamping: 6,
}
const HALL: SpaceDesign = {
  diffusionSeconds: 0.052,
  shortestLineSeconds: 0.041,
  longestLineSeconds: 0.157,
  earlyGain: 0.6,
  maxDamping: 6,
}
const PLATE: SpaceDesign = {
  diffusionSeconds: 0.011,
  shortestLineSeconds: 0.008,
  longestLineSeconds: 0.135,
  earlyGain: 0.7,
  maxDamping: 3,
}

export function createEffect(options: EffectOptions): Effect {
  switch (options.voicing) {
    case ReverbVoicing.Room:
      return new Reverb(new NetworkTank(ROOM))
    case ReverbVoicing.Plate:
      return new Reverb(new NetworkTank(PLATE))
    case ReverbVoicing.Spring:
      return new Reverb(new SpringTank())
    case ReverbVoicing.Shimmer:
      return new Reverb(new NetworkTank(HALL, new ShimmerLoop()))
    default:
      return new Reverb(new NetworkTank(HALL))
  }
}

class Reverb extends Effect {
  private lowCut: TunableFilter = new TunableFilter(FilterShape.HighPass)
  private highCut: TunableFilter = new TunableFilter(FilterShape.LowPass)
  private preDelay: StereoDelay = new StereoDelay(MAX_PRE_DELAY_MILLISECONDS)
  private decibelsPerSecond: Ramp = new Ramp()
  private damping: Ramp = new Ramp()
  private shimmer: Ramp = new Ramp()

  constructor(private tank: Tank) {
    super()
  }

  setParameter(index: i32, value: f32): void {
    if (index === ReverbParameter.Decay) this.decibelsPerSecond.setTarget(DECAY_RANGE_DB / value)
    else if (index === ReverbParameter.PreDelay) this.setPreDelay(value)
    else if (index === ReverbParameter.Damping) this.damping.setTarget(value / 100)
    else if (index === ReverbParameter.LowCut) this.lowCut.setFrequency(value)
    else if (index === ReverbParameter.HighCut) this.highCut.setFrequency(value)
    else if (index === ReverbParameter.Modulation) this.tank.setModulation(value / 100)
    else if (index === ReverbParameter.Shimmer) this.shimmer.setTarget(value / 100)
  }

  getLongestGapFrames(): i32 {
    return convertMillisecondsToWholeFrames(MAX_PRE_DELAY_MILLISECONDS + MAX_TANK_GAP_MILLISECONDS)
  }

  reset(): void {
    this.decibelsPerSecond.jumpToTarget()
    this.damping.jumpToTarget()
    this.shimmer.jumpToTarget()
    this.advanceDecay()
    this.lowCut.reset()
    this.highCut.reset()
    this.preDelay.reset()
    this.tank.reset()
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    this.preDelay.writeChunk(left, right, frameCount)
    this.preDelay.readChunk(left, right, frameCount, -frameCount)
    this.lowCut.filterChunk(left, right, left, right, frameCount)
    this.highCut.filterChunk(left, right, left, right, frameCount)
    let frame = 0
    for (; frame < frameCount && this.isDecayMoving(); frame++) {
      this.advanceDecay()
      this.tank.processFrames(left, right, frame, frame + 1)
    }
    this.tank.processFrames(left, right, frame, frameCount)
  }

  private setPreDelay(milliseconds: f32): void {
    this.preDelay.setDelay(convertMillisecondsToWholeFrames(milliseconds))
  }

  private isDecayMoving(): bool {
    return this.decibelsPerSecond.isMoving() || this.damping.isMoving() || this.shimmer.isMoving()
  }

  private advanceDecay(): void {
    this.tank.setShimmer(this.shimmer.getNextValue())
    this.tank.setDecay(this.decibelsPerSecond.getNextValue(), this.damping.getNextValue())
  }
}
