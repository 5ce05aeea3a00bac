import { DeEsserParameter } from '../generated/parameters'
import { EnvelopeFollower } from '../primitives/envelope-follower'
import { FilterShape } from '../primitives/filter'
import { createChunkBuffer } from '../primitives/lane-math'
import { convertDecibelsToGain, getMaximum } from '../primitives/math'
import { Ramp } from '../primitives/ramp'
import { TunableFilter } from '../primitives/tunable-filter'
import { Effect, EffectOptions } from './effect'

const ATTACK_MILLISECONDS: f32 = 0.5
const RELEASE_MILLISECONDS: f32 = 30

export function createEffect(_options: EffectOptions): Effect {
  return new DeEsser()
}

/** A bell cut that deepens just enough to hold its band at the threshold. */
class DeEsser extends Effect {
  private bandFilter: TunableFilter = new TunableFilter(FilterShape.BandPass)
  /** Steepens the band's lower slope for the detector, so that loud vowels do not trigger it. */
  private keyFilter: TunableFilter = new TunableFilter(FilterShape.HighPass)
  private detector: EnvelopeFollower = new EnvelopeFollower(
    ATTACK_MILLISECONDS,
    RELEASE_MILLISECONDS
  )
  private threshold: Ramp = new Ramp(1)
  private minimumGain: Ramp = new Ramp(1)
  private leftBand: StaticArray<f32> = createChunkBuffer()
  private rightBand: StaticArray<f32> = createChunkBuffer()
  private leftKey: StaticArray<f32> = createChunkBuffer()
  private rightKey: StaticArray<f32> = createChunkBuffer()

  setParameter(index: i32, value: f32): void {
    if (index === DeEsserParameter.Frequency) {
      this.bandFilter.setFrequency(value)
      this.keyFilter.setFrequency(value / 2)
    } else if (index === DeEsserParameter.Threshold) {
      this.threshold.setTarget(convertDecibelsToGain(value))
    } else if (index === DeEsserParameter.Range) {
      this.minimumGain.setTarget(convertDecibelsToGain(value))
    }
  }

  reset(): void {
    this.bandFilter.reset()
    this.keyFilter.reset()
    this.detector.reset()
    this.threshold.jumpToTarget()
    this.minimumGain.jumpToTarget()
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    this.bandFilter.filterChunk(left, right, this.leftBand, this.rightBand, frameCount)
    this.keyFilter.filterChunk(
      this.leftBand,
      this.rightBand,
      this.leftKey,
      this.rightKey,
      frameCount
    )
    for (let frame = 0; frame < frameCount; frame++) {
      const key = getMaximum(Mathf.abs(this.leftKey[frame]), Mathf.abs(this.rightKey[frame]))
      const threshold = this.threshold.getNextValue()
      const gain = threshold / getMaximum(this.detector.processSample(key), threshold)
      const cut = f32(1) - getMaximum(gain, this.minimumGain.getNextValue())
      left[frame] -= this.leftBand[frame] * cut
      right[frame] -= this.rightBand[frame] * cut
    }
    this.detector.flushDenormals()
  }
}
