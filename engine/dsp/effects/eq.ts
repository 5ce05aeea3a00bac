import { Equalizer } from '../equalizer/equalizer'
import { EqBand1Shape, EqParameter } from '../generated/parameters'
import { BUTTERWORTH_Q, FilterShape } from '../primitives/filter'
import { Effect, EffectOptions } from './effect'

const BAND_COUNT = 8
const PARAMETERS_PER_BAND = EqParameter.Band2Enabled - EqParameter.Band1Enabled

export function createEffect(_options: EffectOptions): Effect {
  return new ParametricEq()
}

class ParametricEq extends Effect {
  private equalizer: Equalizer = new Equalizer(BAND_COUNT)
  private values: StaticArray<f32> = new StaticArray<f32>(BAND_COUNT * PARAMETERS_PER_BAND)

  setParameter(index: i32, value: f32): void {
    this.values[index] = value
    this.updateBand(index / PARAMETERS_PER_BAND)
  }

  reset(): void {
    this.equalizer.reset()
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    this.equalizer.process(left, right, frameCount)
  }

  private updateBand(band: i32): void {
    const equalizer = this.equalizer
    const offset = band * PARAMETERS_PER_BAND
    if (this.values[offset + EqParameter.Band1Enabled] === 0) return equalizer.disableBand(band)
    const hertz = this.values[offset + EqParameter.Band1Frequency]
    const gainDb = this.values[offset + EqParameter.Band1Gain]
    const q = this.values[offset + EqParameter.Band1Q]
    switch (i32(this.values[offset + EqParameter.Band1Shape])) {
      case EqBand1Shape.Bell:
        return equalizer.setBand(band, FilterShape.Bell, hertz, q, gainDb)
      case EqBand1Shape.LowShelf:
        return equalizer.setBand(band, FilterShape.LowShelf, hertz, BUTTERWORTH_Q, gainDb)
      case EqBand1Shape.HighShelf:
        return equalizer.setBand(band, FilterShape.HighShelf, hertz, BUTTERWORTH_Q, gainDb)
      case EqBand1Shape.LowCut:
        return equalizer.setBand(band, FilterShape.HighPass, hertz, q)
      case EqBand1Shape.HighCut:
        return equalizer.setBand(band, FilterShape.LowPass, hertz, q)
    }
  }
}
