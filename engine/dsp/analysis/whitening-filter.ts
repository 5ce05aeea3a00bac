import { ANALYSIS_SAMPLE_RATE, BAND_COUNT, getBandHertz } from '../../protocol/analysis'
import { RealFft, getImaginaryIndex, getRealIndex } from '../primitives/fft'
import { clamp, interpolateLinear } from '../primitives/math'
import { MIN_POWER } from './windowed-transform'

/**
 * The spectrum of the minimum-phase filter that makes `bandPowers` flat. Equalizers and cabinets
 * are close to minimum phase, so it undoes their effect on the waveform as well as on the spectrum.
 */
export function designWhiteningFilter(
  bandPowers: StaticArray<f32>,
  fft: RealFft
): StaticArray<f32> {
  const nyquistBin = fft.size >> 1
  const spectrum = fft.createSpectrum()
  for (let bin = 0; bin <= nyquistBin; bin++) {
    const hertz = (f64(max(bin, 1)) * ANALYSIS_SAMPLE_RATE) / fft.size
    spectrum[getRealIndex(bin)] = interpolateLogDensity(bandPowers, hertz) * -0.5
  }
  addMinimumPhase(spectrum, fft)
  for (let bin = 0; bin <= nyquistBin; bin++) {
    const magnitude = Mathf.exp(spectrum[getRealIndex(bin)])
    const phase = spectrum[getImaginaryIndex(bin)]
    spectrum[getRealIndex(bin)] = magnitude * Mathf.cos(phase)
    spectrum[getImaginaryIndex(bin)] = magnitude * Mathf.sin(phase)
  }
  return spectrum
}

/** Folds the anticausal half of the cepstrum onto the causal half. */
function addMinimumPhase(logSpectrum: StaticArray<f32>, fft: RealFft): void {
  const cepstrum = new StaticArray<f32>(fft.size)
  fft.inverse(logSpectrum, cepstrum)
  for (let index = 1; index < fft.size >> 1; index++) {
    cepstrum[index] *= 2
    cepstrum[fft.size - index] = 0
  }
  fft.forward(cepstrum, logSpectrum)
}

function interpolateLogDensity(bandPowers: StaticArray<f32>, hertz: f64): f32 {
  const position = clamp(f32(10 * Math.log10(hertz / getBandHertz(0))), 0, f32(BAND_COUNT - 1))
  const band = min(i32(position), BAND_COUNT - 2)
  const fraction = position - f32(band)
  return interpolateLinear(
    getLogDensity(bandPowers, band),
    getLogDensity(bandPowers, band + 1),
    fraction
  )
}

function getLogDensity(bandPowers: StaticArray<f32>, band: i32): f32 {
  return Mathf.log(bandPowers[band] / f32(getBandHertz(band)) + MIN_POWER)
}
