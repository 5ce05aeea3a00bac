import { createSignal, DEFAULT_SAMPLE_RATE, type SignalOptions } from './signals'

/** The amplitudes of the first harmonics. */
export const TIMBRES: Record<string, number[]> = {
  sine: [1],
  sawtooth: Array.from({ length: 12 }, (_, index) => 1 / (index + 1)),
  'weak fundamental': [0.1, 1, 0.17, 0.12, 0.1, 0.08],
  'no fundamental': [0, 0.5, 0.33, 0.25, 0.2],
}

export function createHarmonicTone(
  hertz: number,
  amplitudes: number[],
  options: SignalOptions = {}
) {
  const nyquistHertz = (options.sampleRate ?? DEFAULT_SAMPLE_RATE) / 2
  const audibleAmplitudes = amplitudes.slice(0, Math.floor(nyquistHertz / hertz))
  const getValue = (time: number) =>
    audibleAmplitudes.reduce(
      (sum, amplitude, index) =>
        sum + amplitude * Math.sin(2 * Math.PI * hertz * (index + 1) * time + index * index),
      0
    )
  return createSignal(getValue, options)
}

/** Spaced logarithmically over the tuner's stated range. */
export function listTestFrequencies(count: number): number[] {
  return Array.from({ length: count }, (_, index) => 27.5 * (1400 / 27.5) ** (index / (count - 1)))
}
