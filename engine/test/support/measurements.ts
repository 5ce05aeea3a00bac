import { convertGainToDecibels } from '@tonekiln/rig/numbers'
import { computeSum } from '@tonekiln/rig/statistics'
import { getWindow, transformInPlace } from './fourier'
import { DEFAULT_SAMPLE_RATE } from './signals'

/** `measureClickDecibels` must not exceed this for a change to count as free of clicks. */
export const CLICK_LIMIT_DECIBELS = -60
export const CLICK_TONE_HERTZ = 220

const CLICK_CUTOFF_HERTZ = 4000
const CLICK_FILTER_ORDER = 8
const SHORT_WINDOW_SECONDS = 0.005

export interface Spectrum {
  /** The mean-square value in each bin, from 0 Hz to the Nyquist frequency. */
  powers: Float64Array
  binHertz: number
}

export function measureRms(samples: Float32Array): number {
  let energy = 0
  for (let frame = 0; frame < samples.length; frame++) energy += samples[frame] * samples[frame]
  return Math.sqrt(energy / samples.length)
}

export function measureRmsDecibels(samples: Float32Array): number {
  return convertGainToDecibels(measureRms(samples))
}

/** The largest magnitude; NaN if any sample is NaN. */
export function measurePeak(samples: Float32Array): number {
  let peak = 0
  for (let frame = 0; frame < samples.length; frame++) {
    peak = Math.max(peak, Math.abs(samples[frame]))
  }
  return peak
}

export function findPeakIndex(values: Float32Array | Float64Array): number {
  let peakIndex = 0
  for (let index = 1; index < values.length; index++) {
    if (Math.abs(values[index]) > Math.abs(values[peakIndex])) peakIndex = index
  }
  return peakIndex
}

/** The level of `actual - expected` relative to `expected`; -Infinity if they are equal. */
export function measureErrorToSignalDecibels(actual: Float32Array, expected: Float32Array): number {
  if (actual.length !== expected.length) {
    throw new Error(`actual.length is ${actual.length} but expected.length is ${expected.length}`)
  }
  const error = actual.map((sample, frame) => sample - expected[frame])
  return measureRmsDecibels(error) - measureRmsDecibels(expected)
}

/** The RMS value of each whole window of `windowFrames`, one every `hopFrames`. */
export function measureEnvelope(
  samples: Float32Array,
  windowFrames: number,
  hopFrames = windowFrames
): Float32Array {
  const windowCount = Math.floor((samples.length - windowFrames) / hopFrames) + 1
  return new Float32Array(windowCount).map((_, index) =>
    measureRms(samples.subarray(index * hopFrames, index * hopFrames + windowFrames))
  )
}

/** The windowed power spectrum of a steady signal. The powers add up to its mean square. */
export function computeSpectrum(samples: Float32Array, sampleRate = DEFAULT_SAMPLE_RATE): Spectrum {
  const size = 2 ** Math.ceil(Math.log2(samples.length))
  const weights = getWindow(samples.length)
  const real = new Float64Array(size)
  const imaginary = new Float64Array(size)
  let windowEnergy = 0
  for (let frame = 0; frame < samples.length; frame++) {
    real[frame] = samples[frame] * weights[frame]
    windowEnergy += weights[frame] ** 2
  }
  transformInPlace(real, imaginary)
  const powers = new Float64Array(size / 2 + 1).map((_, bin) => {
    const sideCount = bin === 0 || bin === size / 2 ? 1 : 2
    return (sideCount * (real[bin] ** 2 + imaginary[bin] ** 2)) / (size * windowEnergy)
  })
  return { powers, binHertz: sampleRate / size }
}

/** The RMS level in dBFS between two frequencies. */
export function measureBandDecibels(spectrum: Spectrum, lowHertz: number, highHertz: number) {
  const { powers, binHertz } = spectrum
  const band = powers.subarray(Math.ceil(lowHertz / binHertz), Math.ceil(highHertz / binHertz))
  return 10 * Math.log10(computeSum(band))
}

/** The peak level in dBFS of the steady sine component at `hertz`. */
export function measureToneDecibels(
  samples: Float32Array,
  hertz: number,
  sampleRate = DEFAULT_SAMPLE_RATE
): number {
  const weights = getWindow(samples.length)
  const scale = 2 / computeSum(weights)
  const windowed = weights.map((weight, frame) => weight * samples[frame] * scale)
  return measureResponseDecibels(windowed, hertz, sampleRate)
}

/** The gain at `hertz` of the linear system that has this impulse response. */
export function measureResponseDecibels(
  impulseResponse: Float32Array | Float64Array,
  hertz: number,
  sampleRate = DEFAULT_SAMPLE_RATE
): number {
  // The Goertzel recurrence.
  const radians = (2 * Math.PI * hertz) / sampleRate
  const cosine = Math.cos(radians)
  let current = 0
  let previous = 0
  for (let frame = 0; frame < impulseResponse.length; frame++) {
    const next = impulseResponse[frame] + 2 * cosine * current - previous
    previous = current
    current = next
  }
  return convertGainToDecibels(
    Math.hypot(current - previous * cosine, previous * Math.sin(radians))
  )
}

/** The frequency of the strongest component between `lowHertz` and `highHertz`. */
export function estimateFrequency(
  samples: Float32Array,
  { sampleRate = DEFAULT_SAMPLE_RATE, lowHertz = 20, highHertz = 20_000 } = {}
): number {
  const { powers, binHertz } = computeSpectrum(samples, sampleRate)
  const firstBin = Math.max(1, Math.ceil(lowHertz / binHertz))
  const endBin = Math.min(powers.length - 1, Math.ceil(highHertz / binHertz))
  const bin = firstBin + findPeakIndex(powers.subarray(firstBin, endBin))
  // The window's main lobe is nearly Gaussian, so its logarithm is nearly a parabola.
  const [below, peak, above] = powers.slice(bin - 1, bin + 2).map(Math.log)
  return (bin + (0.5 * (below - above)) / (below - 2 * peak + above)) * binHertz
}

export function measureCents(actualHertz: number, expectedHertz: number): number {
  return 1200 * Math.log2(actualHertz / expectedHertz)
}

/**
 * For a recording of a 220 Hz tone: the energy above 4 kHz in its worst 5 ms, relative to the tone
 * in its loudest 5 ms. The first 5 ms, in which the measuring filter settles, are ignored.
 */
export function measureClickDecibels(samples: Float32Array, sampleRate = DEFAULT_SAMPLE_RATE) {
  const settlingFrames = Math.round(SHORT_WINDOW_SECONDS * sampleRate)
  const highBand = extractClickBand(samples, sampleRate).subarray(settlingFrames)
  const clickLevel = measurePeak(measureShortEnvelope(highBand, sampleRate))
  return convertGainToDecibels(clickLevel / measurePeak(measureShortEnvelope(samples, sampleRate)))
}

/** The quietest 5 ms relative to the loudest 5 ms. A silent gap gives a large negative value. */
export function measureDipDecibels(samples: Float32Array, sampleRate = DEFAULT_SAMPLE_RATE) {
  const envelope = measureShortEnvelope(samples, sampleRate)
  return convertGainToDecibels(Math.min(...envelope) / measurePeak(envelope))
}

function measureShortEnvelope(samples: Float32Array, sampleRate: number): Float32Array {
  const windowFrames = Math.round(SHORT_WINDOW_SECONDS * sampleRate)
  return measureEnvelope(samples, windowFrames, Math.floor(windowFrames / 2))
}

/** A Butterworth high-pass filter, as a cascade of second-order sections. */
function extractClickBand(samples: Float32Array, sampleRate: number): Float32Array {
  const output = samples.slice()
  const warped = Math.tan((Math.PI * CLICK_CUTOFF_HERTZ) / sampleRate)
  for (let section = 0; section < CLICK_FILTER_ORDER / 2; section++) {
    const damping = 2 * Math.sin((Math.PI * (2 * section + 1)) / (2 * CLICK_FILTER_ORDER))
    const gain = 1 / (1 + damping * warped + warped ** 2)
    const firstFeedback = 2 * (warped ** 2 - 1) * gain
    const secondFeedback = (1 - damping * warped + warped ** 2) * gain
    let firstState = 0
    let secondState = 0
    for (let frame = 0; frame < output.length; frame++) {
      const input = output[frame] * gain
      const result = input + firstState
      firstState = secondState - 2 * input - firstFeedback * result
      secondState = input - secondFeedback * result
      output[frame] = result
    }
  }
  return output
}
