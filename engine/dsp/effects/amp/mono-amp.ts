import { Equalizer } from '../../equalizer/equalizer'
import { AmpParameter } from '../../generated/parameters'
import { DecibelGain } from '../../primitives/decibel-gain'
import { BUTTERWORTH_Q, FilterShape } from '../../primitives/filter'
import { averageSamples, copySamples } from '../../primitives/samples'
import { Effect } from '../effect'

export enum ToneBand {
  Bass,
  Middle,
  Treble,
  Presence,
}

const PRESENCE_HERTZ: f32 = 4000

/** What captures and built-in voices share: the mono sum, both gains and the output filters. */
export abstract class MonoAmp extends Effect {
  protected equalizer: Equalizer = new Equalizer(ToneBand.Presence + 1)
  protected calibrationDb: f32 = 0
  private inputGain: DecibelGain = new DecibelGain()
  private level: DecibelGain = new DecibelGain()

  setParameter(index: i32, value: f32): void {
    switch (index) {
      case AmpParameter.Input:
        return this.inputGain.setTarget(value + this.calibrationDb)
      case AmpParameter.Presence:
        return this.setToneBand(ToneBand.Presence, FilterShape.HighShelf, PRESENCE_HERTZ, value)
      case AmpParameter.Level:
        return this.level.setTarget(value)
    }
  }

  reset(): void {
    this.inputGain.jumpToTarget()
    this.level.jumpToTarget()
    this.equalizer.reset()
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    averageSamples(left, left, right, frameCount)
    this.inputGain.process(left, frameCount)
    this.amplifySamples(left, frameCount)
    this.level.process(left, frameCount)
    copySamples(right, left, frameCount)
    this.equalizer.process(left, right, frameCount)
  }

  protected abstract amplifySamples(samples: StaticArray<f32>, frameCount: i32): void

  protected setToneBand(band: ToneBand, shape: FilterShape, hertz: f32, gainDb: f32): void {
    this.equalizer.setBand(band, shape, hertz, BUTTERWORTH_Q, gainDb)
  }
}
