import { sampleRate } from '../context'
import { FilterCoefficients, FilterPrototype } from '../primitives/filter'
import { PI, flushDenormalLanes, interpolateLinear } from '../primitives/math'
import { VECTOR_BYTES, multiplyAdd } from '../primitives/lanes'

const GAIN_MATCH_HERTZ: f32 = 200

/**
 * One band of an equalizer, with a channel in each SIMD lane. Its poles and zeros come from the
 * matched z-transform, so a band keeps its width near the Nyquist frequency, and its remaining
 * error is smooth enough for a short FIR filter to cancel.
 */
export class MatchedSection extends FilterCoefficients {
  /** The requested response, which takes effect at `startTransition`. */
  readonly analog: FilterPrototype = new FilterPrototype()
  // These three have their frequencies warped: tan(π · hertz / sample rate).
  private start: FilterPrototype = new FilterPrototype()
  private current: FilterPrototype = new FilterPrototype()
  private target: FilterPrototype = new FilterPrototype()
  private bandState: v128 = f32x4.splat(0)
  private lowState: v128 = f32x4.splat(0)

  isActive(): bool {
    return !this.start.isNeutral() || !this.target.isNeutral()
  }

  /** A band that turns on or off fades with its poles fixed. */
  startTransition(): void {
    if (this.analog.isNeutral()) this.target.setGains(1, 1, 1)
    else matchPolesAndZeros(this.analog, this.target)
    if (!this.start.isNeutral()) return
    this.start.copyFrom(this.target)
    this.start.setGains(1, 1, 1)
    this.reset()
  }

  setTransitionProgress(progress: f32): void {
    const start = this.start
    const target = this.target
    this.current.damping = interpolateGeometric(start.damping, target.damping, progress)
    this.current.setGains(
      interpolateLinear(start.lowGain, target.lowGain, progress),
      interpolateLinear(start.bandGain, target.bandGain, progress),
      interpolateLinear(start.highGain, target.highGain, progress)
    )
    const cutoff = interpolateGeometric(start.poleFrequency, target.poleFrequency, progress)
    this.setCoefficients(this.current, cutoff)
  }

  finishTransition(): void {
    this.start.copyFrom(this.target)
    this.setCoefficients(this.target, this.target.poleFrequency)
  }

  /** The gain that would make the target response equal the analog one at `hertz`. */
  computeCorrection(hertz: f32): f32 {
    return computeMagnitudeRatio(this.analog, this.target, hertz)
  }

  /** `frames` holds one vector per frame. */
  process(frames: usize, frameCount: i32): void {
    const bandFeedback = f32x4.splat(this.bandFeedback)
    const crossCoupling = f32x4.splat(this.crossCoupling)
    const lowCoupling = f32x4.splat(this.lowCoupling)
    const inputMix = f32x4.splat(this.inputMix)
    const bandMix = f32x4.splat(this.bandMix)
    const lowMix = f32x4.splat(this.lowMix)
    let band = this.bandState
    let low = this.lowState
    for (const end = frames + (usize(frameCount) << 4); frames < end; frames += VECTOR_BYTES) {
      const input = v128.load(frames)
      const difference = f32x4.sub(input, low)
      const nextBand = multiplyAdd(difference, crossCoupling, f32x4.mul(band, bandFeedback))
      const nextLow = multiplyAdd(difference, lowCoupling, multiplyAdd(band, crossCoupling, low))
      const upper = multiplyAdd(f32x4.add(band, nextBand), bandMix, f32x4.mul(input, inputMix))
      v128.store(frames, multiplyAdd(f32x4.add(low, nextLow), lowMix, upper))
      band = nextBand
      low = nextLow
    }
    this.bandState = flushDenormalLanes(band)
    this.lowState = flushDenormalLanes(low)
  }

  reset(): void {
    this.bandState = f32x4.splat(0)
    this.lowState = f32x4.splat(0)
  }
}

/**
 * Maps each root s to z = exp(s). In the warped domain, the pair -decay ± iω then has the
 * polynomial (cosh decay + cos ω) · s² + 2 sinh decay · s + (cosh decay - cos ω).
 * `analog` is a low-pass filter or has two finite zeros.
 */
function matchPolesAndZeros(analog: FilterPrototype, warped: FilterPrototype): void {
  const radians = (2 * Math.PI * f64(analog.poleFrequency)) / f64(sampleRate)
  const decay = (radians * f64(analog.damping)) / 2
  const cosine = computeRootCosine(decay, radians * radians)
  const quadratic = Math.cosh(decay) + cosine
  const linear = 2 * Math.sinh(decay)
  const constant = Math.cosh(decay) - cosine
  warped.poleFrequency = f32(Math.sqrt(constant / quadratic))
  warped.damping = f32(linear / Math.sqrt(constant * quadratic))

  if (analog.highGain === 0) {
    warped.setGains(f32(1 / constant), f32(2 / linear), f32(1 / quadratic))
  } else {
    const zeroDecay = decay * f64(analog.bandGain / analog.highGain)
    const zeroProduct = radians * radians * f64(analog.lowGain / analog.highGain)
    const zeroCosine = computeRootCosine(zeroDecay, zeroProduct)
    warped.setGains(
      f32((Math.cosh(zeroDecay) - zeroCosine) / constant),
      f32((2 * Math.sinh(zeroDecay)) / linear),
      f32((Math.cosh(zeroDecay) + zeroCosine) / quadratic)
    )
  }
  const gain = computeMagnitudeRatio(analog, warped, GAIN_MATCH_HERTZ)
  warped.setGains(warped.lowGain * gain, warped.bandGain * gain, warped.highGain * gain)
}

/** cos ω for the roots of s² + 2 · decay · s + product; ω is imaginary when the roots are real. */
function computeRootCosine(decay: f64, product: f64): f64 {
  const square = product - decay * decay
  if (square < 0) return Math.cosh(Math.sqrt(-square))
  // A root above the Nyquist frequency would fold back into the audible range.
  return Math.cos(Math.min(Math.sqrt(square), Math.PI))
}

function computeMagnitudeRatio(analog: FilterPrototype, warped: FilterPrototype, hertz: f32): f32 {
  return (
    analog.computeMagnitude(hertz) / warped.computeMagnitude(Mathf.tan((PI * hertz) / sampleRate))
  )
}

function interpolateGeometric(start: f32, end: f32, fraction: f32): f32 {
  return start === end ? start : start * Mathf.pow(end / start, fraction)
}
