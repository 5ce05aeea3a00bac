import { computeSpectrum, estimateFrequency, measureCents, measurePeak } from './measurements'
import { DEFAULT_SAMPLE_RATE } from './signals'

const SEMITONE = 2 ** (1 / 12)
const MAIN_LOBE_BINS = 4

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
  return 10 * Math.log10(sumValues(inharmonicPowers) / sumValues(powers))
}

/** The time at which the signal first reaches half of its peak. */
export function measureOnsetMilliseconds(samples: Float32Array): number {
  const threshold = measurePeak(samples) / 2
  return (samples.findIndex((sample) => Math.abs(sample) >= threshold) * 1000) / DEFAULT_SAMPLE_RATE
}

function sumValues(values: Float64Array): number {
  return values.reduce((sum, value) => sum + value, 0)
}
