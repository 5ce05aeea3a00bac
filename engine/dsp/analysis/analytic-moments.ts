import { RealFft, getImaginaryIndex, getRealIndex } from '../primitives/fft'
import { MIN_POWER, multiplyBin } from './windowed-transform'

/**
 * The normalized moments of the analytic signal z of a frequency band. The third, the mean of
 * |z|² · z, measures uneven clipping. A constant phase shift turns it but keeps its magnitude.
 */
export class AnalyticMoments {
  skewnessReal: f32 = 0
  skewnessImaginary: f32 = 0
  kurtosis: f32 = 0
  private spectrum: StaticArray<f32>
  private realPart: StaticArray<f32>
  private imaginaryPart: StaticArray<f32>

  constructor(private fft: RealFft) {
    this.spectrum = fft.createSpectrum()
    this.realPart = new StaticArray<f32>(fft.size)
    this.imaginaryPart = new StaticArray<f32>(fft.size)
  }

  /** `spectrum` is white. It is tilted to pink, so that each octave counts equally. */
  measureBins(spectrum: StaticArray<f32>, lowBin: i32, highBin: i32): void {
    this.spectrum.fill(0)
    for (let bin = lowBin; bin < highBin; bin++) {
      const gain = f32(1) / Mathf.sqrt(f32(bin))
      this.spectrum[getRealIndex(bin)] = spectrum[getRealIndex(bin)] * gain
      this.spectrum[getImaginaryIndex(bin)] = spectrum[getImaginaryIndex(bin)] * gain
    }
    this.fft.inverse(this.spectrum, this.realPart)
    for (let bin = lowBin; bin < highBin; bin++) multiplyBin(this.spectrum, bin, 0, -1)
    this.fft.inverse(this.spectrum, this.imaginaryPart)
    this.measureMoments()
  }

  private measureMoments(): void {
    const frameCount = this.fft.size
    let powerSum: f64 = MIN_POWER
    let realSum: f64 = 0
    let imaginarySum: f64 = 0
    let squaredPowerSum: f64 = 0
    for (let frame = 0; frame < frameCount; frame++) {
      const real = f64(this.realPart[frame])
      const imaginary = f64(this.imaginaryPart[frame])
      const power = real * real + imaginary * imaginary
      powerSum += power
      realSum += power * real
      imaginarySum += power * imaginary
      squaredPowerSum += power * power
    }
    const scale = Math.sqrt(f64(frameCount) / powerSum) / powerSum
    this.skewnessReal = f32(realSum * scale)
    this.skewnessImaginary = f32(imaginarySum * scale)
    this.kurtosis = f32((squaredPowerSum * frameCount) / (powerSum * powerSum))
  }
}
