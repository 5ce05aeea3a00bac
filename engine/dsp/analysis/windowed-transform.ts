import { RealFft, getImaginaryIndex, getRealIndex } from '../primitives/fft'
import { TWO_PI } from '../primitives/math'

/** Keeps logarithms and quotients of silence finite. */
export const MIN_POWER: f32 = 1e-18

/** The spectrum of one Hann window of a signal at a time. */
export class WindowedTransform {
  readonly fft: RealFft
  readonly spectrum: StaticArray<f32>
  private window: StaticArray<f32>
  private windowed: StaticArray<f32>

  constructor(size: i32) {
    const fft = new RealFft(size)
    this.fft = fft
    this.spectrum = fft.createSpectrum()
    this.window = createWindow(size)
    this.windowed = new StaticArray<f32>(size)
  }

  /** Frames outside `samples` are silent. */
  transformWindow(samples: StaticArray<f32>, startFrame: i32): void {
    const window = this.window
    const windowed = this.windowed
    for (let index = 0; index < window.length; index++) {
      const frame = startFrame + index
      windowed[index] = frame >= 0 && frame < samples.length ? samples[frame] * window[index] : 0
    }
    this.fft.forward(windowed, this.spectrum)
  }
}

export function getBinPower(spectrum: StaticArray<f32>, bin: i32): f32 {
  const real = spectrum[getRealIndex(bin)]
  const imaginary = spectrum[getImaginaryIndex(bin)]
  return real * real + imaginary * imaginary
}

export function multiplyBin(spectrum: StaticArray<f32>, bin: i32, real: f32, imaginary: f32): void {
  const binReal = spectrum[getRealIndex(bin)]
  const binImaginary = spectrum[getImaginaryIndex(bin)]
  spectrum[getRealIndex(bin)] = binReal * real - binImaginary * imaginary
  spectrum[getImaginaryIndex(bin)] = binReal * imaginary + binImaginary * real
}

export function convertPowerToDecibels(power: f32): f32 {
  return Mathf.log10(power + MIN_POWER) * 10
}

/** Scaled so that the powers of the bins add up to the mean square of a steady signal. */
function createWindow(size: i32): StaticArray<f32> {
  const window = new StaticArray<f32>(size)
  const scale = f32(2) / (Mathf.sqrt(3) * f32(size))
  for (let index = 0; index < size; index++) {
    window[index] = scale * (f32(1) - Mathf.cos((TWO_PI * f32(index)) / f32(size)))
  }
  return window
}
