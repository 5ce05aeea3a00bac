import {
  GROUP_BYTES,
  IMAGINARY_OFFSET,
  combineMirroredBins,
  loadImaginary,
  loadReal,
  packSamples,
  runRadix2Pass,
  runRadix4Pass,
  storeGroup,
  transposeGroups,
  unpackSamples,
} from './fft-passes'

/** The number of floats that hold bins 0 to `size` / 2 inclusive. */
export function getSpectrumLength(size: i32): i32 {
  return size + 8
}

export function getRealIndex(bin: i32): i32 {
  return ((bin & ~3) << 1) + (bin & 3)
}

export function getImaginaryIndex(bin: i32): i32 {
  return getRealIndex(bin) + 4
}

/**
 * The FFT of `size` real samples, a power of 2 from 32 up. `inverse` undoes `forward`, scale
 * included. A transform can also run one pass at a time, to spread its cost over audio blocks.
 */
export class RealFft {
  readonly size: i32
  readonly passCount: i32
  private buffers: StaticArray<StaticArray<f32>>
  private radix4Twiddles: StaticArray<StaticArray<f32>>
  private mirrorTwiddles: StaticArray<f32>

  constructor(size: i32) {
    const exponent = ctz(size >> 1)
    const buffers = new StaticArray<StaticArray<f32>>(2)
    buffers[0] = new StaticArray<f32>(getSpectrumLength(size))
    buffers[1] = new StaticArray<f32>(getSpectrumLength(size))
    this.size = size
    // Packing, transposition and mirroring come on top of the butterfly passes.
    this.passCount = ((exponent + 1) >> 1) + 3
    this.buffers = buffers
    this.radix4Twiddles = createRadix4Twiddles(size >> 1)
    this.mirrorTwiddles = new StaticArray<f32>(size)
    writeTwiddles(changetype<usize>(this.mirrorTwiddles), GROUP_BYTES, size >> 1, 1 / f64(size), 1)
  }

  createSpectrum(): StaticArray<f32> {
    return new StaticArray<f32>(getSpectrumLength(this.size))
  }

  forward(samples: StaticArray<f32>, spectrum: StaticArray<f32>): void {
    for (let pass = 0; pass < this.passCount; pass++) {
      this.runForwardPass(pass, changetype<usize>(samples), changetype<usize>(spectrum))
    }
  }

  inverse(spectrum: StaticArray<f32>, samples: StaticArray<f32>): void {
    for (let pass = 0; pass < this.passCount; pass++) {
      this.runInversePass(pass, changetype<usize>(spectrum), changetype<usize>(samples))
    }
  }

  /** Writes the unscaled squared magnitudes of bins 0 to `size` / 2 - 1. */
  computePowerSpectrum(samples: StaticArray<f32>, powers: StaticArray<f32>): void {
    const spectrum = this.buffers[(this.passCount - 1) & 1]
    this.forward(samples, spectrum)
    for (let offset: usize = 0; offset < this.getByteLength(); offset += GROUP_BYTES) {
      const real = loadReal(changetype<usize>(spectrum) + offset)
      const imaginary = loadImaginary(changetype<usize>(spectrum) + offset)
      const power = f32x4.add(f32x4.mul(real, real), f32x4.mul(imaginary, imaginary))
      v128.store(changetype<usize>(powers) + (offset >> 1), power)
    }
  }

  /** Only the first pass reads `samples`, and only the last writes `spectrum`. */
  runForwardPass(pass: i32, samples: usize, spectrum: usize): void {
    const byteLength = this.getByteLength()
    if (pass === 0) return packSamples(samples, this.getPassOutput(0), byteLength)
    if (pass < this.passCount - 1) return this.runComplexPass(pass)
    const source = this.getPassOutput(pass - 1)
    storeGroup(source + byteLength, loadReal(source), loadImaginary(source))
    combineMirroredBins(source, spectrum, byteLength, changetype<usize>(this.mirrorTwiddles), 1)
    const nyquist = load<f32>(source) - load<f32>(source, IMAGINARY_OFFSET)
    storeGroup(spectrum + byteLength, f32x4(nyquist, 0, 0, 0), f32x4.splat(0))
  }

  /** Only the first pass reads `spectrum`, and only the last writes `samples`. */
  runInversePass(pass: i32, spectrum: usize, samples: usize): void {
    const byteLength = this.getByteLength()
    if (pass === 0) {
      const twiddles = changetype<usize>(this.mirrorTwiddles)
      return combineMirroredBins(spectrum, this.getPassOutput(0), byteLength, twiddles, -1)
    }
    if (pass < this.passCount - 1) return this.runComplexPass(pass)
    unpackSamples(this.getPassOutput(pass - 1), samples, byteLength, f32(2) / f32(this.size))
  }

  private runComplexPass(pass: i32): void {
    const source = this.getPassOutput(pass - 1)
    const destination = this.getPassOutput(pass)
    const byteLength = this.getByteLength()
    if (pass === 2) return transposeGroups(source, destination, byteLength)
    const depth = max(pass - 2, 0)
    if (depth === this.radix4Twiddles.length) return runRadix2Pass(source, destination, byteLength)
    const stride = GROUP_BYTES << usize(max(depth - 1, 0) * 2)
    const twiddles = changetype<usize>(this.radix4Twiddles[depth])
    runRadix4Pass(source, destination, byteLength, stride, twiddles)
  }

  private getPassOutput(pass: i32): usize {
    return changetype<usize>(this.buffers[pass & 1])
  }

  private getByteLength(): usize {
    return usize(this.size) << 2
  }
}

function createRadix4Twiddles(complexCount: i32): StaticArray<StaticArray<f32>> {
  const tables = new StaticArray<StaticArray<f32>>(ctz(complexCount) >> 1)
  for (let depth = 0; depth < tables.length; depth++) {
    const length = complexCount >> (depth * 2)
    // In the first pass each lane has its own factor; later, a group's four lanes share one.
    const repeatCount = depth === 0 ? 1 : 4
    const laneCount = (length >> 2) * repeatCount
    tables[depth] = new StaticArray<f32>(laneCount * 6)
    for (let power = 1; power <= 3; power++) {
      const address = changetype<usize>(tables[depth]) + usize(power - 1) * GROUP_BYTES
      writeTwiddles(address, GROUP_BYTES * 3, laneCount, f64(power) / f64(length), repeatCount)
    }
  }
  return tables
}

/** Rotates a phasor instead of calling sin and cos, because the audio thread constructs effects. */
function writeTwiddles(
  destination: usize,
  groupStride: usize,
  laneCount: i32,
  cyclesPerStep: f64,
  repeatCount: i32
): void {
  const stepReal = Math.cos(2 * Math.PI * cyclesPerStep)
  const stepImaginary = -Math.sin(2 * Math.PI * cyclesPerStep)
  let real: f64 = 1
  let imaginary: f64 = 0
  for (let firstLane = 0; firstLane < laneCount; firstLane += repeatCount) {
    for (let lane = firstLane; lane < firstLane + repeatCount; lane++) {
      const address = destination + usize(lane >> 2) * groupStride + (usize(lane & 3) << 2)
      store<f32>(address, f32(real))
      store<f32>(address, f32(imaginary), IMAGINARY_OFFSET)
    }
    const nextReal = real * stepReal - imaginary * stepImaginary
    imaginary = real * stepImaginary + imaginary * stepReal
    real = nextReal
  }
}
