// Arithmetic on vectors of four f32 lanes, which usually hold four consecutive frames.
import { MAX_CHUNK_FRAMES } from '../../protocol/limits'

const MANTISSA_BITS = 23
const MANTISSA_MASK = (1 << MANTISSA_BITS) - 1
const EXPONENT_BIAS = 127

export function createChunkBuffer(): StaticArray<f32> {
  return new StaticArray<f32>(MAX_CHUNK_FRAMES)
}

export function loadLanes(values: StaticArray<f32>, index: i32): v128 {
  return v128.load(changetype<usize>(values) + (usize(index) << 2))
}

export function storeLanes(values: StaticArray<f32>, index: i32, lanes: v128): void {
  v128.store(changetype<usize>(values) + (usize(index) << 2), lanes)
}

export function scaleLanes(values: v128, factor: f32): v128 {
  return f32x4.mul(values, f32x4.splat(factor))
}

export function offsetLanes(values: v128, offset: f32): v128 {
  return f32x4.add(values, f32x4.splat(offset))
}

export function averageLanes(first: v128, second: v128): v128 {
  return scaleLanes(f32x4.add(first, second), 0.5)
}

export function clampLanes(values: v128, minimum: f32, maximum: f32): v128 {
  return f32x4.pmin(f32x4.pmax(values, f32x4.splat(minimum)), f32x4.splat(maximum))
}

export function interpolateLanes(start: v128, end: v128, fractions: v128): v128 {
  return f32x4.add(start, f32x4.mul(f32x4.sub(end, start), fractions))
}

/** An equal-power crossfade, which keeps the loudness of two unrelated signals. */
export function crossfadeLanes(start: v128, end: v128, fractions: v128): v128 {
  // The absolute values guard against a fraction that rounding has left just outside 0 to 1.
  const startGains = f32x4.sqrt(f32x4.abs(offsetLanes(fractions, -1)))
  return f32x4.add(f32x4.mul(start, startGains), f32x4.mul(end, f32x4.sqrt(f32x4.abs(fractions))))
}

/** x / √(1 + x²): unity gain near 0, approaching ±1. */
export function saturateLanes(values: v128): v128 {
  return f32x4.div(values, f32x4.sqrt(offsetLanes(f32x4.mul(values, values), 1)))
}

/** sin(2π · phase) for phases in cycles; the absolute error is under 1e-6. */
export function approximateSineLanes(phases: v128): v128 {
  const shifted = offsetLanes(phases, -0.25)
  const folded = f32x4.sub(f32x4.splat(0.25), f32x4.abs(f32x4.sub(shifted, f32x4.nearest(shifted))))
  const square = f32x4.mul(folded, folded)
  return f32x4.mul(folded, evaluateCubic(square, 6.283164, -41.337142, 81.340769, -70.993433))
}

/** For positive values; the error is under 0.001 dB. Zero gives -127. */
export function approximateLog2Lanes(values: v128): v128 {
  const exponents = i32x4.sub(i32x4.shr_u(values, MANTISSA_BITS), i32x4.splat(EXPONENT_BIAS))
  const mantissas = v128.or(v128.and(values, i32x4.splat(MANTISSA_MASK)), f32x4.splat(1))
  const fractions = offsetLanes(mantissas, -1)
  const slopes = evaluateCubic(fractions, 1.4387257, -0.6777832, 0.3211879, -0.0821304)
  return f32x4.add(f32x4.convert_i32x4_s(exponents), f32x4.mul(fractions, slopes))
}

/** For exponents from -126 to 127; the relative error is under 1e-5. */
export function approximateExp2Lanes(exponents: v128): v128 {
  const wholeParts = f32x4.floor(exponents)
  const fractions = f32x4.sub(exponents, wholeParts)
  const slopes = evaluateCubic(fractions, 0.6930321, 0.2413797, 0.0520324, 0.0135558)
  const mantissas = offsetLanes(f32x4.mul(fractions, slopes), 1)
  return i32x4.add(mantissas, i32x4.shl(i32x4.trunc_sat_f32x4_s(wholeParts), MANTISSA_BITS))
}

function evaluateCubic(values: v128, constant: f32, linear: f32, square: f32, cube: f32): v128 {
  const upperTerms = f32x4.mul(offsetLanes(scaleLanes(values, cube), square), values)
  return offsetLanes(f32x4.mul(offsetLanes(upperTerms, linear), values), constant)
}
