import { sampleRate } from '../context'
import { PI, clamp, convertDecibelsToGain, flushDenormal } from './math'

export enum FilterShape {
  LowPass,
  HighPass,
  /** Unity gain at the centre frequency. */
  BandPass,
  Notch,
  AllPass,
  Bell,
  LowShelf,
  HighShelf,
}

export const BUTTERWORTH_Q: f32 = Mathf.SQRT1_2

const MIN_NORMALIZED_CUTOFF: f32 = 1e-5
const MAX_NORMALIZED_CUTOFF: f32 = 0.49

/**
 * The analog second-order filter
 * (highGain · s² + bandGain · damping · s + lowGain) / (s² + damping · s + 1),
 * with s normalized to `poleHertz`.
 */
export class FilterPrototype {
  poleHertz: f32 = 1000
  damping: f32 = 1
  lowGain: f32 = 1
  bandGain: f32 = 1
  highGain: f32 = 1

  configure(shape: FilterShape, hertz: f32, q: f32, gainDb: f32): void {
    const gain: f32 = gainDb === 0 ? 1 : convertDecibelsToGain(gainDb)
    const midpointGain = Mathf.sqrt(gain)
    this.poleHertz = hertz
    this.damping = f32(1) / q
    switch (shape) {
      case FilterShape.LowPass:
        return this.setGains(1, 0, 0)
      case FilterShape.HighPass:
        return this.setGains(0, 0, 1)
      case FilterShape.BandPass:
        return this.setGains(0, 1, 0)
      case FilterShape.Notch:
        return this.setGains(1, 0, 1)
      case FilterShape.AllPass:
        return this.setGains(1, -1, 1)
      case FilterShape.Bell:
        this.damping /= midpointGain
        return this.setGains(1, gain, 1)
      case FilterShape.LowShelf:
        this.poleHertz /= Mathf.sqrt(midpointGain)
        return this.setGains(gain, midpointGain, 1)
      case FilterShape.HighShelf:
        this.poleHertz *= Mathf.sqrt(midpointGain)
        return this.setGains(1, midpointGain, gain)
    }
  }

  setGains(lowGain: f32, bandGain: f32, highGain: f32): void {
    this.lowGain = lowGain
    this.bandGain = bandGain
    this.highGain = highGain
  }

  isNeutral(): bool {
    return this.lowGain === 1 && this.bandGain === 1 && this.highGain === 1
  }
}

/**
 * A state-variable filter with trapezoidal integrators (Zavalishin; Simper). It stays stable when
 * `configure` is called on every sample, and passes audio through until the first call.
 */
export class Filter {
  private analog: FilterPrototype = new FilterPrototype()
  private bandFeedback: f32 = 0
  private crossCoupling: f32 = 0
  private lowCoupling: f32 = 0
  private inputMix: f32 = 1
  private bandMix: f32 = 0
  private lowMix: f32 = 0
  private bandState: f32 = 0
  private lowState: f32 = 0

  /** `gainDb` applies to bells and shelves. A shelf has half of its gain at `hertz`. */
  configure(shape: FilterShape, hertz: f32, q: f32 = BUTTERWORTH_Q, gainDb: f32 = 0): void {
    const prototype = this.analog
    prototype.configure(shape, hertz, q, gainDb)
    const cutoff = prototype.poleHertz / sampleRate
    const warped = Mathf.tan(PI * clamp(cutoff, MIN_NORMALIZED_CUTOFF, MAX_NORMALIZED_CUTOFF))
    const scale = f32(2) / (warped * (warped + prototype.damping) + 1)
    this.bandFeedback = scale - 1
    this.crossCoupling = scale * warped
    this.lowCoupling = scale * warped * warped
    this.inputMix = prototype.highGain
    this.bandMix = (prototype.bandGain - prototype.highGain) * prototype.damping * 0.5
    this.lowMix = (prototype.lowGain - prototype.highGain) * 0.5
  }

  process(input: f32): f32 {
    const band = this.bandState
    const low = this.lowState
    const nextBand = band * this.bandFeedback + (input - low) * this.crossCoupling
    const nextLow = low + band * this.crossCoupling + (input - low) * this.lowCoupling
    this.bandState = flushDenormal(nextBand)
    this.lowState = flushDenormal(nextLow)
    return input * this.inputMix + (band + nextBand) * this.bandMix + (low + nextLow) * this.lowMix
  }

  reset(): void {
    this.bandState = 0
    this.lowState = 0
  }
}
