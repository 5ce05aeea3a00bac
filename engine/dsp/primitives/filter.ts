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
 * with s normalized to `poleFrequency`.
 */
export class FilterPrototype {
  poleFrequency: f32 = 1000
  damping: f32 = 1
  lowGain: f32 = 1
  bandGain: f32 = 1
  highGain: f32 = 1

  configure(shape: FilterShape, hertz: f32, q: f32, gainDb: f32): void {
    const gain: f32 = gainDb === 0 ? 1 : convertDecibelsToGain(gainDb)
    const midpointGain = Mathf.sqrt(gain)
    this.poleFrequency = hertz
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
        this.poleFrequency /= Mathf.sqrt(midpointGain)
        return this.setGains(gain, midpointGain, 1)
      case FilterShape.HighShelf:
        this.poleFrequency *= Mathf.sqrt(midpointGain)
        return this.setGains(1, midpointGain, gain)
    }
  }

  setGains(lowGain: f32, bandGain: f32, highGain: f32): void {
    this.lowGain = lowGain
    this.bandGain = bandGain
    this.highGain = highGain
  }

  copyFrom(other: FilterPrototype): void {
    this.poleFrequency = other.poleFrequency
    this.damping = other.damping
    this.setGains(other.lowGain, other.bandGain, other.highGain)
  }

  computeMagnitude(frequency: f32): f32 {
    const ratio = frequency / this.poleFrequency
    const imaginary = ratio * this.damping
    const real = this.lowGain - this.highGain * ratio * ratio
    return Mathf.hypot(real, imaginary * this.bandGain) / Mathf.hypot(ratio * ratio - 1, imaginary)
  }

  isNeutral(): bool {
    return this.lowGain === 1 && this.bandGain === 1 && this.highGain === 1
  }
}

/** A state-variable filter with trapezoidal integrators (Zavalishin; Simper), in state-space form. */
export class FilterCoefficients {
  bandFeedback: f32 = 0
  crossCoupling: f32 = 0
  lowCoupling: f32 = 0
  inputMix: f32 = 1
  bandMix: f32 = 0
  lowMix: f32 = 0

  /** `warpedCutoff` is tan(π · cutoff / sample rate). */
  setCoefficients(prototype: FilterPrototype, warpedCutoff: f32): void {
    const scale = f32(2) / (warpedCutoff * (warpedCutoff + prototype.damping) + 1)
    this.bandFeedback = scale - 1
    this.crossCoupling = scale * warpedCutoff
    this.lowCoupling = scale * warpedCutoff * warpedCutoff
    this.inputMix = prototype.highGain
    this.bandMix = (prototype.bandGain - prototype.highGain) * prototype.damping * 0.5
    this.lowMix = (prototype.lowGain - prototype.highGain) * 0.5
  }

  /** Tunes a second channel for less than `configure` costs. */
  copyCoefficients(other: FilterCoefficients): void {
    this.bandFeedback = other.bandFeedback
    this.crossCoupling = other.crossCoupling
    this.lowCoupling = other.lowCoupling
    this.inputMix = other.inputMix
    this.bandMix = other.bandMix
    this.lowMix = other.lowMix
  }
}

/** Stays stable when `configure` is called on every sample; passes audio through until then. */
export class Filter extends FilterCoefficients {
  private analog: FilterPrototype = new FilterPrototype()
  private bandState: f32 = 0
  private lowState: f32 = 0

  /** `gainDb` applies to bells and shelves. A shelf has half of its gain at `hertz`. */
  configure(shape: FilterShape, hertz: f32, q: f32 = BUTTERWORTH_Q, gainDb: f32 = 0): void {
    this.analog.configure(shape, hertz, q, gainDb)
    const cutoff = this.analog.poleFrequency / sampleRate
    const warpedCutoff = Mathf.tan(PI * clamp(cutoff, MIN_NORMALIZED_CUTOFF, MAX_NORMALIZED_CUTOFF))
    this.setCoefficients(this.analog, warpedCutoff)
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

/** A fixed filter in a table of voicings. The default is neutral. */
export class FilterDesign {
  shape: FilterShape = FilterShape.Bell
  hertz: f32 = 1000
  q: f32 = BUTTERWORTH_Q
  gainDb: f32 = 0
}

export function createFilter(design: FilterDesign): Filter {
  const filter = new Filter()
  filter.configure(design.shape, design.hertz, design.q, design.gainDb)
  return filter
}
