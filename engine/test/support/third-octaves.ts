import { computeStandardDeviation, subtractValues } from '@tonekiln/rig/statistics'
import { transformInPlace } from './fourier'
import { measureBandDecibels } from './measurements'
import { DEFAULT_SAMPLE_RATE } from './signals'

const FADE_FRAMES = 1000

export const THIRD_OCTAVE_CENTRES = Array.from(
  { length: 21 },
  (_, index) => 1000 * 2 ** ((index - 11) / 3)
)

/** From 80 Hz to 8 kHz. */
export function measureThirdOctavesDb(samples: Float32Array): number[] {
  const spectrum = computeWholeSpectrum(samples)
  return THIRD_OCTAVE_CENTRES.map((hertz) =>
    measureBandDecibels(spectrum, hertz / 2 ** (1 / 6), hertz * 2 ** (1 / 6))
  )
}

export function measureSpectrumErrorDb(first: Float32Array, second: Float32Array): number {
  return computeStandardDeviation(
    subtractValues(measureThirdOctavesDb(first), measureThirdOctavesDb(second))
  )
}

/** One transform of the whole signal, with only its cut ends faded, so that all of it counts. */
function computeWholeSpectrum(samples: Float32Array) {
  const real = new Float64Array(2 ** Math.ceil(Math.log2(samples.length)))
  const imaginary = new Float64Array(real.length)
  const getFade = (frame: number) =>
    Math.min(frame, samples.length - frame, FADE_FRAMES) / FADE_FRAMES
  real.set(samples.map((sample, frame) => sample * getFade(frame)))
  transformInPlace(real, imaginary)
  return {
    powers: real.map((value, bin) => value ** 2 + imaginary[bin] ** 2),
    binHertz: DEFAULT_SAMPLE_RATE / real.length,
  }
}
