import { WINDOW_HOP_FRAMES } from '../../protocol/analysis'
import { RealFft, getImaginaryIndex, getRealIndex } from '../primitives/fft'
import { clamp } from '../primitives/math'
import { MIN_POWER, WindowedTransform, getBinPower } from './windowed-transform'

/** 12 kHz. The filter is flat from here on, where lossy files have nothing. */
const LAST_BIN = 512
/** Smoothing spans a third of an octave, but at most 120 Hz, to follow a cabinet's notches. */
const SMOOTHING_FRACTION: f32 = 0.23
const MIN_SMOOTHING_BINS: f32 = 1.5
const MAX_SMOOTHING_BINS = 5

/**
 * The spectrum of the minimum-phase filter that makes the mean spectrum of `samples` flat. EQs and
 * cabinets are close to minimum phase, so it also undoes their effect on the waveform.
 */
export function designWhiteningFilter(
  samples: StaticArray<f32>,
  transform: WindowedTransform
): StaticArray<f32> {
  const fft = transform.fft
  const nyquistBin = fft.size >> 1
  const magnitudes = measureMeanMagnitudes(samples, transform)
  const spectrum = fft.createSpectrum()
  for (let bin = 0; bin <= nyquistBin; bin++) {
    spectrum[getRealIndex(bin)] = -Mathf.log(smoothMagnitude(magnitudes, min(bin, LAST_BIN)))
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

function measureMeanMagnitudes(
  samples: StaticArray<f32>,
  transform: WindowedTransform
): StaticArray<f32> {
  const magnitudes = new StaticArray<f32>(LAST_BIN + MAX_SMOOTHING_BINS + 1)
  const weight = f32(WINDOW_HOP_FRAMES) / f32(samples.length)
  for (let start = 0; start + transform.fft.size <= samples.length; start += WINDOW_HOP_FRAMES) {
    transform.transformWindow(samples, start)
    for (let bin = 0; bin < magnitudes.length; bin++) {
      magnitudes[bin] += weight * Mathf.sqrt(getBinPower(transform.spectrum, bin) + MIN_POWER)
    }
  }
  return magnitudes
}

/** A triangular average around `centreBin`. */
function smoothMagnitude(magnitudes: StaticArray<f32>, centreBin: i32): f32 {
  const radius = clamp(
    f32(centreBin) * SMOOTHING_FRACTION,
    MIN_SMOOTHING_BINS,
    f32(MAX_SMOOTHING_BINS)
  )
  let sum: f32 = 0
  let weightSum: f32 = 0
  for (let bin = max(0, centreBin - i32(radius)); bin <= centreBin + i32(radius); bin++) {
    const weight = f32(1) - f32(abs(bin - centreBin)) / radius
    sum += weight * magnitudes[bin]
    weightSum += weight
  }
  return sum / weightSum
}
