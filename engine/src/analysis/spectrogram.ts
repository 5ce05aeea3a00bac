import { SPECTROGRAM_STEPS_PER_DECIBEL } from '../../protocol/analysis'

/** The mean absolute difference of two results of `computeSpectrogram`, over their common length. */
export function computeSpectrogramDistanceDb(first: Uint8Array, second: Uint8Array): number {
  const length = Math.min(first.length, second.length)
  let sum = 0
  for (let index = 0; index < length; index++) sum += Math.abs(first[index] - second[index])
  return sum / length / SPECTROGRAM_STEPS_PER_DECIBEL
}
