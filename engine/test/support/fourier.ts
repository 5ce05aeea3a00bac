// Measurements use their own double-precision transform, so that they do not depend on the engine.

const BLACKMAN_HARRIS_TERMS = [0.35875, -0.48829, 0.14128, -0.01168]

const windowsByLength = new Map<number, Float64Array>()

/** A Blackman-Harris window: side lobes at -92 dB, and a main lobe of ±4 bins. */
export function getWindow(length: number): Float64Array {
  const cached = windowsByLength.get(length)
  if (cached) return cached
  const weights = new Float64Array(length).map((_, index) =>
    BLACKMAN_HARRIS_TERMS.reduce(
      (sum, term, order) => sum + term * Math.cos((2 * Math.PI * order * (index + 0.5)) / length),
      0
    )
  )
  windowsByLength.set(length, weights)
  return weights
}

/** An in-place radix-2 FFT. The length must be a power of two. */
export function transformInPlace(real: Float64Array, imaginary: Float64Array): void {
  reverseIndexBits(real)
  reverseIndexBits(imaginary)
  for (let half = 1; half < real.length; half *= 2) {
    for (let offset = 0; offset < half; offset++) {
      const cosine = Math.cos((Math.PI * offset) / half)
      const sine = -Math.sin((Math.PI * offset) / half)
      for (let even = offset; even < real.length; even += 2 * half) {
        const odd = even + half
        const rotatedReal = real[odd] * cosine - imaginary[odd] * sine
        const rotatedImaginary = real[odd] * sine + imaginary[odd] * cosine
        real[odd] = real[even] - rotatedReal
        imaginary[odd] = imaginary[even] - rotatedImaginary
        real[even] += rotatedReal
        imaginary[even] += rotatedImaginary
      }
    }
  }
}

function reverseIndexBits(values: Float64Array): void {
  for (let index = 1, reversed = 0; index < values.length; index++) {
    let bit = values.length >> 1
    for (; reversed & bit; bit >>= 1) reversed ^= bit
    reversed ^= bit
    if (index >= reversed) continue
    const value = values[index]
    values[index] = values[reversed]
    values[reversed] = value
  }
}
