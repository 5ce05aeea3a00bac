import { approximateSine } from '../../primitives/math'

/** A frequency in bins, and a complex amplitude at the analysis window's peak. */
export class Sinusoid {
  /** The bin in which it is measured, less than one bin from `frequency`. */
  bin: i32 = 0
  frequency: f32 = 0
  real: f32 = 0
  imaginary: f32 = 0
  /** Whether it continues a partial of the previous frame, instead of coming from a peak. */
  isTracked: bool = false
  /** Whether its last measurement succeeded. */
  isSteady: bool = false

  getPower(): f32 {
    return this.real * this.real + this.imaginary * this.imaginary
  }

  getNearestBin(): i32 {
    return i32(this.frequency + 0.5)
  }

  copyFrom(source: Sinusoid): void {
    this.bin = source.bin
    this.frequency = source.frequency
    this.real = source.real
    this.imaginary = source.imaginary
    this.isTracked = source.isTracked
  }

  advancePhase(cycles: f32): void {
    const cosine = approximateSine(cycles + 0.25)
    const sine = approximateSine(cycles)
    const real = this.real
    this.real = real * cosine - this.imaginary * sine
    this.imaginary = real * sine + this.imaginary * cosine
  }
}

export function createSinusoids(count: i32): StaticArray<Sinusoid> {
  const sinusoids = new StaticArray<Sinusoid>(count)
  for (let index = 0; index < count; index++) sinusoids[index] = new Sinusoid()
  return sinusoids
}
