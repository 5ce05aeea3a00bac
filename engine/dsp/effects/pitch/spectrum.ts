import { getImaginaryIndex, getRealIndex } from '../../primitives/fft'
import { loadLanes, scaleLanes, storeLanes } from '../../primitives/lane-math'

/** Room on each side for the part of a partial that lies below 0 Hz or above the last bin. */
export const PADDING_BINS = 12

/** Complex bins in two plain rows, so that a run of them can be moved by any number of bins. */
export class Spectrum {
  private real: StaticArray<f32>
  private imaginary: StaticArray<f32>

  constructor(readonly binCount: i32) {
    this.real = new StaticArray<f32>(binCount + 2 * PADDING_BINS)
    this.imaginary = new StaticArray<f32>(binCount + 2 * PADDING_BINS)
  }

  getReal(bin: i32): f32 {
    return this.real[bin + PADDING_BINS]
  }

  getImaginary(bin: i32): f32 {
    return this.imaginary[bin + PADDING_BINS]
  }

  setBin(bin: i32, real: f32, imaginary: f32): void {
    this.real[bin + PADDING_BINS] = real
    this.imaginary[bin + PADDING_BINS] = imaginary
  }

  getPowerLanes(bin: i32): v128 {
    const real = loadLanes(this.real, bin + PADDING_BINS)
    const imaginary = loadLanes(this.imaginary, bin + PADDING_BINS)
    return f32x4.add(f32x4.mul(real, real), f32x4.mul(imaginary, imaginary))
  }

  clearBins(): void {
    memory.fill(changetype<usize>(this.real), 0, usize(this.real.length) << 2)
    memory.fill(changetype<usize>(this.imaginary), 0, usize(this.imaginary.length) << 2)
  }

  copyBins(source: Spectrum): void {
    const byteLength = usize(this.real.length) << 2
    memory.copy(changetype<usize>(this.real), changetype<usize>(source.real), byteLength)
    memory.copy(changetype<usize>(this.imaginary), changetype<usize>(source.imaginary), byteLength)
  }

  /** Reads the layout of `RealFft`. Half of bin 0 belongs to the negative frequencies. */
  unpackBins(packed: StaticArray<f32>): void {
    for (let bin = 0; bin < this.binCount; bin += 4) {
      storeLanes(this.real, bin + PADDING_BINS, loadLanes(packed, getRealIndex(bin)))
      storeLanes(this.imaginary, bin + PADDING_BINS, loadLanes(packed, getImaginaryIndex(bin)))
    }
    this.setBin(0, this.getReal(0) / 2, 0)
  }

  /** Writes the layout of `RealFft`. */
  packBins(packed: StaticArray<f32>): void {
    for (let bin = 0; bin < this.binCount; bin += 4) {
      storeLanes(packed, getRealIndex(bin), loadLanes(this.real, bin + PADDING_BINS))
      storeLanes(packed, getImaginaryIndex(bin), loadLanes(this.imaginary, bin + PADDING_BINS))
    }
    packed[getRealIndex(0)] *= 2
    packed[getImaginaryIndex(0)] = 0
    packed[getRealIndex(this.binCount)] = 0
  }

  /** In a real signal, a negative frequency is the conjugate of the positive one. */
  foldNegativeBins(): void {
    for (let bin = 1; bin <= PADDING_BINS; bin++) {
      const real = this.getReal(bin) + this.getReal(-bin)
      this.setBin(bin, real, this.getImaginary(bin) - this.getImaginary(-bin))
      this.setBin(-bin, 0, 0)
    }
  }

  /** Adds the bins of `source` from `startBin` up to `endBin`, moved and times a complex gain. */
  addBins(
    source: Spectrum,
    startBin: i32,
    endBin: i32,
    shiftBins: i32,
    gainReal: f32,
    gainImaginary: f32
  ): void {
    for (let bin = startBin; bin < endBin; bin += 4) {
      const mask = i32x4.lt_s(i32x4(0, 1, 2, 3), i32x4.splat(endBin - bin))
      const real = v128.and(loadLanes(source.real, bin + PADDING_BINS), mask)
      const imaginary = v128.and(loadLanes(source.imaginary, bin + PADDING_BINS), mask)
      const addedReal = f32x4.sub(scaleLanes(real, gainReal), scaleLanes(imaginary, gainImaginary))
      const addedImaginary = f32x4.add(
        scaleLanes(real, gainImaginary),
        scaleLanes(imaginary, gainReal)
      )
      const index = bin + shiftBins + PADDING_BINS
      storeLanes(this.real, index, f32x4.add(loadLanes(this.real, index), addedReal))
      storeLanes(this.imaginary, index, f32x4.add(loadLanes(this.imaginary, index), addedImaginary))
    }
  }
}
