import { computeSpectrum, measureBandDecibels, measureRms } from './measurements'
import { DEFAULT_SAMPLE_RATE } from './signals'

const DECAY_WINDOW_FRAMES = 512
const DECAY_HOP_FRAMES = 256
/** The share of Gaussian noise that lies more than one standard deviation from zero. */
const GAUSSIAN_OUTLIER_SHARE = 0.3173

/** T30 in a band: twice the time that the remaining energy takes to fall from -5 to -35 dB. */
export function measureDecaySeconds(
  impulseResponse: Float32Array,
  { lowHertz = 400, highHertz = 2000, sampleRate = DEFAULT_SAMPLE_RATE } = {}
): number {
  const remainingEnergies: number[] = []
  let energy = 0
  for (let end = impulseResponse.length; end >= DECAY_WINDOW_FRAMES; end -= DECAY_HOP_FRAMES) {
    const spectrum = computeSpectrum(
      impulseResponse.subarray(end - DECAY_WINDOW_FRAMES, end),
      sampleRate
    )
    energy += 10 ** (measureBandDecibels(spectrum, lowHertz, highHertz) / 10)
    remainingEnergies.push(energy)
  }
  const hopCount = remainingEnergies
    .map((remaining) => 10 * Math.log10(remaining / energy))
    .filter((decibels) => decibels <= -5 && decibels > -35).length
  return (2 * hopCount * DECAY_HOP_FRAMES) / sampleRate
}

/** Abel and Huang's normalized echo density: near 0 for separate echoes, 1 for a diffuse tail. */
export function measureEchoDensity(samples: Float32Array): number {
  const rms = measureRms(samples)
  const outlierCount = samples.filter((sample) => Math.abs(sample) > rms).length
  return outlierCount / samples.length / GAUSSIAN_OUTLIER_SHARE
}

/** The strongest bin from 1 to 2 kHz relative to their mean. Noise gives about 8 dB. */
export function measureRingingDecibels(samples: Float32Array): number {
  const { powers, binHertz } = computeSpectrum(samples)
  const band = powers.subarray(1000 / binHertz, 2000 / binHertz)
  const meanPower = band.reduce((sum, power) => sum + power) / band.length
  return 10 * Math.log10(Math.max(...band) / meanPower)
}

/** 1 for equal channels, 0 for unrelated ones. */
export function measureCorrelation(left: Float32Array, right: Float32Array): number {
  const meanProduct =
    left.reduce((sum, sample, frame) => sum + sample * right[frame], 0) / left.length
  return meanProduct / (measureRms(left) * measureRms(right))
}
