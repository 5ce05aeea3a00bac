import { computeSum } from '@tonekiln/rig/statistics'
import { computeSpectrum, estimateFrequency, measureCents } from './measurements'
import { DEFAULT_SAMPLE_RATE } from './signals'

const SEMITONE = 2 ** (1 / 12)
const MAIN_LOBE_BINS = 4
const SWING_WINDOW_FRAMES = 0.02 * DEFAULT_SAMPLE_RATE

export function transposeFrequency(hertz: number, semitones: number): number {
  return hertz * SEMITONE ** semitones
}

/** How far the strongest component within a semitone of `expectedHertz` is from it. */
export function measureTuningErrorCents(samples: Float32Array, expectedHertz: number): number {
  const band = { lowHertz: expectedHertz / SEMITONE, highHertz: expectedHertz * SEMITONE }
  return Math.abs(measureCents(estimateFrequency(samples, band), expectedHertz))
}

/** The energy that is not at a harmonic of one of `fundamentals`, relative to all energy. */
export function measureInharmonicDecibels(samples: Float32Array, fundamentals: number[]): number {
  const { powers, binHertz } = computeSpectrum(samples)
  const toleranceHertz = (MAIN_LOBE_BINS * DEFAULT_SAMPLE_RATE) / samples.length
  const isHarmonic = (hertz: number) =>
    fundamentals.some(
      (fundamental) =>
        Math.abs(hertz - Math.round(hertz / fundamental) * fundamental) <= toleranceHertz
    )
  const inharmonicPowers = powers.filter((_, bin) => !isHarmonic(bin * binHertz))
  return 10 * Math.log10(computeSum(inharmonicPowers) / computeSum(powers))
}

/** The largest distance of a tone from `hertz` in any 20 ms after the first 100 ms. */
export function measurePitchSwingCents(samples: Float32Array, hertz: number): number {
  let swing = 0
  for (let end = 6 * SWING_WINDOW_FRAMES; end <= samples.length; end += SWING_WINDOW_FRAMES) {
    const actualHertz = estimateFrequency(samples.subarray(end - SWING_WINDOW_FRAMES, end))
    swing = Math.max(swing, Math.abs(measureCents(actualHertz, hertz)))
  }
  return swing
}

/** The mean time of the signal's energy. */
export function measureCentroidMilliseconds(samples: Float32Array): number {
  const energies = Float64Array.from(samples, (sample) => sample * sample)
  const meanFrame =
    computeSum(energies.map((energy, frame) => energy * frame)) / computeSum(energies)
  return (meanFrame * 1000) / DEFAULT_SAMPLE_RATE
}
