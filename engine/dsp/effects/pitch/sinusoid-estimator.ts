import { interpolateLinear, TWO_PI } from '../../primitives/math'
import { Sinusoid } from './sinusoid'
import { SinusoidTable } from './sinusoid-table'
import { Spectrum } from './spectrum'

/** A frequency further than this from the expected one belongs to a side lobe or to noise. */
const MAX_DEVIATION_BINS: f32 = 1
/** A tracked partial's frequency is averaged over about one beat with its neighbour. */
const TRACKING_SMOOTHING: f32 = 0.15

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

  /** If its bin holds no steady sinusoid, clears `isSteady` and leaves the rest as it was. */
  updateSinusoid(sinusoid: Sinusoid): void {
    const measured = f32(sinusoid.bin) + this.measureDeviation(sinusoid.bin)
    const expected = sinusoid.isTracked ? sinusoid.frequency : f32(sinusoid.bin)
    // NaN fails too, which matters because the frequency becomes an index.
    sinusoid.isSteady = Mathf.abs(measured - expected) < MAX_DEVIATION_BINS
    if (!sinusoid.isSteady) return
    sinusoid.frequency = sinusoid.isTracked
      ? interpolateLinear(expected, measured, TRACKING_SMOOTHING)
      : measured
    this.updateAmplitude(sinusoid)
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
