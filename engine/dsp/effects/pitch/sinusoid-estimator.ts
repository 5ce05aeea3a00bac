import { TWO_PI } from '../../primitives/math'
import { Sinusoid, SinusoidTable } from './sinusoid-table'
import { Spectrum } from './spectrum'

/** A peak whose measured frequency is further than this from its bin is a side lobe or noise. */
const MAX_DEVIATION_BINS: f32 = 1

/** Measures a sinusoid from one bin of two consecutive spectra. */
export class SinusoidEstimator {
  current: Spectrum
  private previous: Spectrum

  constructor(
    private table: SinusoidTable,
    binCount: i32,
    private hopCycles: f32
  ) {
    this.current = new Spectrum(binCount)
    this.previous = new Spectrum(binCount)
  }

  /** Returns the spectrum into which to write the new frame. */
  beginFrame(): Spectrum {
    const spare = this.previous
    this.previous = this.current
    this.current = spare
    return spare
  }

  /** Returns false, and leaves `sinusoid` as it was, if its bin holds no steady sinusoid. */
  updateSinusoid(sinusoid: Sinusoid): bool {
    const deviation = this.measureDeviation(sinusoid.bin)
    // Written so that NaN fails too, since the frequency becomes an index.
    if (!(Mathf.abs(deviation) < MAX_DEVIATION_BINS)) return false
    sinusoid.frequency = f32(sinusoid.bin) + deviation
    this.updateAmplitude(sinusoid)
    return true
  }

  /** How far the frequency in `bin` is from the bin's centre, from its phase advance in a hop. */
  private measureDeviation(bin: i32): f32 {
    const real = this.current.getReal(bin)
    const imaginary = this.current.getImaginary(bin)
    const previousReal = this.previous.getReal(bin)
    const previousImaginary = this.previous.getImaginary(bin)
    const radians = Mathf.atan2(
      imaginary * previousReal - real * previousImaginary,
      real * previousReal + imaginary * previousImaginary
    )
    const excessCycles = radians / TWO_PI - f32(bin) * this.hopCycles
    return (excessCycles - nearest<f32>(excessCycles)) / this.hopCycles
  }

  private updateAmplitude(sinusoid: Sinusoid): void {
    const real = this.current.getReal(sinusoid.bin)
    const imaginary = this.current.getImaginary(sinusoid.bin)
    const index = this.table.getIndex(sinusoid.frequency, sinusoid.bin)
    const unitReal = this.table.rows.getReal(index)
    const unitImaginary = this.table.rows.getImaginary(index)
    const unitPower = unitReal * unitReal + unitImaginary * unitImaginary
    sinusoid.real = (real * unitReal + imaginary * unitImaginary) / unitPower
    sinusoid.imaginary = (imaginary * unitReal - real * unitImaginary) / unitPower
  }
}
