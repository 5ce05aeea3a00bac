// Complex values are stored in groups: four real parts, then the four imaginary parts.

export const GROUP_BYTES: usize = 32
export const IMAGINARY_OFFSET: usize = 16

/** Treats even samples as real parts and odd samples as imaginary parts. */
export function packSamples(source: usize, destination: usize, byteLength: usize): void {
  for (let offset: usize = 0; offset < byteLength; offset += GROUP_BYTES) {
    const first = loadReal(source + offset)
    const second = loadImaginary(source + offset)
    const even = f32x4.shuffle(first, second, 0, 2, 4, 6)
    storeGroup(destination + offset, even, f32x4.shuffle(first, second, 1, 3, 5, 7))
  }
}

/** Conjugates, scales by `gain` and undoes `packSamples`. */
export function unpackSamples(
  source: usize,
  destination: usize,
  byteLength: usize,
  gain: f32
): void {
  for (let offset: usize = 0; offset < byteLength; offset += GROUP_BYTES) {
    const even = f32x4.mul(loadReal(source + offset), f32x4.splat(gain))
    const odd = f32x4.mul(loadImaginary(source + offset), f32x4.splat(-gain))
    const first = f32x4.shuffle(even, odd, 0, 4, 1, 5)
    storeGroup(destination + offset, first, f32x4.shuffle(even, odd, 2, 6, 3, 7))
  }
}

/** One Stockham pass. `twiddles` holds three groups for each run of `stride` bytes. */
export function runRadix4Pass(
  source: usize,
  destination: usize,
  byteLength: usize,
  stride: usize,
  twiddles: usize
): void {
  const quarter = byteLength >> 2
  for (const end = source + quarter; source < end; twiddles += GROUP_BYTES * 3) {
    for (const runEnd = source + stride; source < runEnd; source += GROUP_BYTES) {
      const second = source + quarter
      const third = second + quarter
      const fourth = third + quarter
      const evenSumReal = f32x4.add(loadReal(source), loadReal(third))
      const evenSumImaginary = f32x4.add(loadImaginary(source), loadImaginary(third))
      const evenDifferenceReal = f32x4.sub(loadReal(source), loadReal(third))
      const evenDifferenceImaginary = f32x4.sub(loadImaginary(source), loadImaginary(third))
      const oddSumReal = f32x4.add(loadReal(second), loadReal(fourth))
      const oddSumImaginary = f32x4.add(loadImaginary(second), loadImaginary(fourth))
      const oddDifferenceReal = f32x4.sub(loadReal(second), loadReal(fourth))
      const oddDifferenceImaginary = f32x4.sub(loadImaginary(second), loadImaginary(fourth))
      storeGroup(
        destination,
        f32x4.add(evenSumReal, oddSumReal),
        f32x4.add(evenSumImaginary, oddSumImaginary)
      )
      storeProduct(
        destination + stride,
        f32x4.add(evenDifferenceReal, oddDifferenceImaginary),
        f32x4.sub(evenDifferenceImaginary, oddDifferenceReal),
        twiddles
      )
      storeProduct(
        destination + stride * 2,
        f32x4.sub(evenSumReal, oddSumReal),
        f32x4.sub(evenSumImaginary, oddSumImaginary),
        twiddles + GROUP_BYTES
      )
      storeProduct(
        destination + stride * 3,
        f32x4.sub(evenDifferenceReal, oddDifferenceImaginary),
        f32x4.add(evenDifferenceImaginary, oddDifferenceReal),
        twiddles + GROUP_BYTES * 2
      )
      destination += GROUP_BYTES
    }
    destination += stride * 3
  }
}

/** The last pass of a length that is not a power of 4. Its twiddle factors are all 1. */
export function runRadix2Pass(source: usize, destination: usize, byteLength: usize): void {
  const half = byteLength >> 1
  for (let offset: usize = 0; offset < half; offset += sizeof<v128>()) {
    const first = v128.load(source + offset)
    const second = v128.load(source + offset + half)
    v128.store(destination + offset, f32x4.add(first, second))
    v128.store(destination + offset + half, f32x4.sub(first, second))
  }
}

/** Transposes every four groups, which sorts the output of the first radix-4 pass. */
export function transposeGroups(source: usize, destination: usize, byteLength: usize): void {
  for (let offset: usize = 0; offset < byteLength; offset += GROUP_BYTES * 4) {
    transposeVectors(source + offset, destination + offset)
    transposeVectors(source + offset + IMAGINARY_OFFSET, destination + offset + IMAGINARY_OFFSET)
  }
}

/**
 * Converts the spectrum of the packed samples to that of the real signal (`direction` 1), or back
 * to its conjugate (`direction` -1). Bin k becomes m + weight · (bin k - m), where m is the
 * conjugate of the mirrored bin. Reads one group past `byteLength`.
 */
export function combineMirroredBins(
  source: usize,
  destination: usize,
  byteLength: usize,
  twiddles: usize,
  direction: f32
): void {
  const half = f32x4.splat(0.5)
  const signedHalf = f32x4.splat(direction * -0.5)
  for (let offset: usize = 0; offset < byteLength; offset += GROUP_BYTES) {
    const upper = source + byteLength - offset
    const lower = upper - GROUP_BYTES
    const mirrorReal = reverseLanes(loadReal(upper), loadReal(lower))
    const mirrorImaginary = reverseLanes(loadImaginary(upper), loadImaginary(lower))
    const real = f32x4.sub(loadReal(source + offset), mirrorReal)
    const imaginary = f32x4.add(loadImaginary(source + offset), mirrorImaginary)
    const weightReal = f32x4.add(half, f32x4.mul(half, loadImaginary(twiddles + offset)))
    const weightImaginary = f32x4.mul(signedHalf, loadReal(twiddles + offset))
    const productReal = f32x4.sub(
      f32x4.mul(real, weightReal),
      f32x4.mul(imaginary, weightImaginary)
    )
    const productImaginary = f32x4.add(
      f32x4.mul(real, weightImaginary),
      f32x4.mul(imaginary, weightReal)
    )
    storeGroup(
      destination + offset,
      f32x4.add(productReal, mirrorReal),
      f32x4.mul(f32x4.sub(productImaginary, mirrorImaginary), f32x4.splat(direction))
    )
  }
}

export function loadReal(group: usize): v128 {
  return v128.load(group)
}

export function loadImaginary(group: usize): v128 {
  return v128.load(group, IMAGINARY_OFFSET)
}

export function storeGroup(group: usize, real: v128, imaginary: v128): void {
  v128.store(group, real)
  v128.store(group, imaginary, IMAGINARY_OFFSET)
}

function storeProduct(group: usize, real: v128, imaginary: v128, factor: usize): void {
  const factorReal = loadReal(factor)
  const factorImaginary = loadImaginary(factor)
  storeGroup(
    group,
    f32x4.sub(f32x4.mul(real, factorReal), f32x4.mul(imaginary, factorImaginary)),
    f32x4.add(f32x4.mul(real, factorImaginary), f32x4.mul(imaginary, factorReal))
  )
}

/** Lane 0 of `upper`, then lanes 3, 2 and 1 of `lower`. */
function reverseLanes(upper: v128, lower: v128): v128 {
  return f32x4.shuffle(upper, lower, 0, 7, 6, 5)
}

function transposeVectors(source: usize, destination: usize): void {
  const first = v128.load(source)
  const second = v128.load(source, GROUP_BYTES)
  const third = v128.load(source, GROUP_BYTES * 2)
  const fourth = v128.load(source, GROUP_BYTES * 3)
  const topLeft = f32x4.shuffle(first, second, 0, 4, 1, 5)
  const topRight = f32x4.shuffle(first, second, 2, 6, 3, 7)
  const bottomLeft = f32x4.shuffle(third, fourth, 0, 4, 1, 5)
  const bottomRight = f32x4.shuffle(third, fourth, 2, 6, 3, 7)
  v128.store(destination, f64x2.shuffle(topLeft, bottomLeft, 0, 2))
  v128.store(destination, f64x2.shuffle(topLeft, bottomLeft, 1, 3), GROUP_BYTES)
  v128.store(destination, f64x2.shuffle(topRight, bottomRight, 0, 2), GROUP_BYTES * 2)
  v128.store(destination, f64x2.shuffle(topRight, bottomRight, 1, 3), GROUP_BYTES * 3)
}
