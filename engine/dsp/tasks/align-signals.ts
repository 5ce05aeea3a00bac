import { createFloatOutput, readSignal } from '../analysis/task-signals'
import { MIN_POWER, getBinPower, multiplyBin } from '../analysis/windowed-transform'
import { RealFft, getImaginaryIndex, getRealIndex } from '../primitives/fft'
import { PayloadReader } from '../runtime/payload-reader'
import { TaskOutput } from '../runtime/task-output'

const DECIMATION = 16
const MIN_TRANSFORM_SIZE = 32
/** Without a fade, the cut ends of two unrelated signals would correlate. */
const FADE_FRAMES: f32 = 4800

/**
 * Takes a signal and an excerpt, and cross-correlates them with the phase transform (GCC-PHAT).
 * Returns two f32: the frame of the signal at which the excerpt fits best, and the correlation
 * there, from 0 to 1.
 */
export function runTask(input: PayloadReader): TaskOutput | null {
  const signal = readSignal(input)
  const excerpt = readSignal(input)
  if (!signal || !excerpt) return null
  let size = MIN_TRANSFORM_SIZE
  while (size * DECIMATION < signal.length + excerpt.length) size <<= 1
  const correlations = correlatePhases(signal, excerpt, new RealFft(size))
  let bestLag = 0
  for (let lag = 1; lag < size; lag++) {
    if (abs(correlations[lag]) > abs(correlations[bestLag])) bestLag = lag
  }
  const isNegativeLag = bestLag * DECIMATION > signal.length
  const result = new StaticArray<f32>(2)
  result[0] = f32((isNegativeLag ? bestLag - size : bestLag) * DECIMATION)
  result[1] = abs(correlations[bestLag])
  return createFloatOutput(result)
}

function correlatePhases(
  signal: StaticArray<f32>,
  excerpt: StaticArray<f32>,
  fft: RealFft
): StaticArray<f32> {
  const spectrum = transformDecimated(signal, fft)
  const excerptSpectrum = transformDecimated(excerpt, fft)
  for (let bin = 0; bin <= fft.size >> 1; bin++) {
    multiplyBin(
      spectrum,
      bin,
      excerptSpectrum[getRealIndex(bin)],
      -excerptSpectrum[getImaginaryIndex(bin)]
    )
    multiplyBin(spectrum, bin, f32(1) / Mathf.sqrt(getBinPower(spectrum, bin) + MIN_POWER), 0)
  }
  const correlations = new StaticArray<f32>(fft.size)
  fft.inverse(spectrum, correlations)
  return correlations
}

function transformDecimated(samples: StaticArray<f32>, fft: RealFft): StaticArray<f32> {
  const decimated = new StaticArray<f32>(fft.size)
  for (let frame = 0; frame < samples.length; frame++) {
    const fade = min(f32(min(frame, samples.length - frame)) / FADE_FRAMES, 1)
    decimated[frame / DECIMATION] += fade * samples[frame]
  }
  const spectrum = fft.createSpectrum()
  fft.forward(decimated, spectrum)
  return spectrum
}
