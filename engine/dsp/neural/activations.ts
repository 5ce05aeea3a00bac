import { TANH_INPUT_SCALE } from '../../protocol/capture'
import { loadSplat, multiplyAdd } from '../primitives/lanes'

const TANH_INPUT_LIMIT = f32(7 * TANH_INPUT_SCALE)

// V8 builds a vector literal from immediates. In an LSTM's short loops, a load is faster.
const EXPONENT_LIMITS = memory.data<f32>([-20, 20])
const EVEN_COEFFICIENTS = memory.data<f32>([2880, 430080])
const ODD_COEFFICIENTS = memory.data<f32>([80, 53760])

/**
 * tanh(`scaled` / `TANH_INPUT_SCALE`) as a minimax rational function of degree 7/6. The relative
 * error is about 1e-6.
 */
export function computeTanh(scaled: v128): v128 {
  const input = limitMagnitude(
    scaled,
    f32x4.splat(-TANH_INPUT_LIMIT),
    f32x4.splat(TANH_INPUT_LIMIT)
  )
  const square = squareLanes(input)
  const numerator = inline.always(
    evaluateMonicCubic(square, 0.441978516, 0.0182917488, 1.14330846e-4)
  )
  const denominator = inline.always(
    evaluateMonicCubic(square, 0.113140919, 0.00188084352, 3.17292455e-6)
  )
  return f32x4.div(f32x4.mul(numerator, input), denominator)
}

/**
 * An LSTM integrates the errors of its activations, so it needs them as small as rounding errors.
 * (even + odd) / (even - odd) is the degree 4/4 Padé approximant of exp(`input` / 4).
 */
export function computePreciseSigmoid(input: v128): v128 {
  const exponent = limitExponent(input)
  const even = inline.always(evaluateEvenTerms(exponent))
  const odd = inline.always(evaluateOddTerms(exponent))
  const numerator = squareLanes(squareLanes(f32x4.add(even, odd)))
  const complementRoot = squareLanes(f32x4.sub(even, odd))
  return f32x4.div(numerator, multiplyAdd(complementRoot, complementRoot, numerator))
}

/** odd / even is tanh(`input` / 4), to which this applies the double-angle formula twice. */
export function computePreciseTanh(input: v128): v128 {
  const exponent = limitExponent(f32x4.add(input, input))
  const even = inline.always(evaluateEvenTerms(exponent))
  const odd = inline.always(evaluateOddTerms(exponent))
  const sinh = f32x4.mul(f32x4.add(odd, odd), even)
  const cosh = multiplyAdd(odd, odd, squareLanes(even))
  return f32x4.div(
    f32x4.mul(f32x4.add(sinh, sinh), cosh),
    multiplyAdd(cosh, cosh, squareLanes(sinh))
  )
}

/** `factor` is the negative slope minus 1. A float is negative when its bits are. */
export function computeRectifier(input: v128, factor: v128): v128 {
  return multiplyAdd(i32x4.min_s(input, i32x4.splat(0)), factor, input)
}

/** The activation that the format calls Fasttanh. Its coefficients are part of the format. */
export function computeFastTanh(input: v128): v128 {
  const magnitude = f32x4.abs(input)
  const square = f32x4.mul(input, input)
  const linearFactor = f32x4.splat(2.45550750702956)
  const offset = f32x4.splat(2.44506634652299)
  const numerator = multiplyAdd(
    multiplyAdd(magnitude, f32x4.splat(0.821226666969744), f32x4.splat(0.893229853513558)),
    square,
    multiplyAdd(magnitude, linearFactor, linearFactor)
  )
  const denominator = multiplyAdd(
    f32x4.add(square, offset),
    multiplyAdd(square, f32x4.splat(0.814642734961073), magnitude),
    offset
  )
  return f32x4.div(f32x4.mul(numerator, input), denominator)
}

export function computeSoftsign(input: v128): v128 {
  return f32x4.div(input, f32x4.add(f32x4.abs(input), f32x4.splat(1)))
}

/** `parameters` addresses the weights of an `OperationKind.PiecewiseLinear`. */
export function computePiecewiseLinear(input: v128, parameters: usize): v128 {
  const lowerKnee = v128.load32_splat(parameters)
  const upperKnee = v128.load32_splat(parameters, 4)
  const lowerSlope = v128.load32_splat(parameters, 8)
  const upperSlope = v128.load32_splat(parameters, 12)
  const clamped = f32x4.pmin(f32x4.pmax(input, lowerKnee), upperKnee)
  const slope = v128.bitselect(lowerSlope, upperSlope, f32x4.lt(input, lowerKnee))
  return multiplyAdd(f32x4.sub(input, clamped), slope, clamped)
}

function evaluateMonicCubic(input: v128, second: f32, first: f32, constant: f32): v128 {
  const linear = f32x4.add(input, f32x4.splat(second))
  const quadratic = multiplyAdd(linear, input, f32x4.splat(first))
  return multiplyAdd(quadratic, input, f32x4.splat(constant))
}

function evaluateEvenTerms(exponent: v128): v128 {
  const square = squareLanes(exponent)
  const linear = f32x4.add(square, loadSplat(EVEN_COEFFICIENTS, 0))
  return multiplyAdd(linear, square, loadSplat(EVEN_COEFFICIENTS, 1))
}

function evaluateOddTerms(exponent: v128): v128 {
  const factor = multiplyAdd(
    squareLanes(exponent),
    loadSplat(ODD_COEFFICIENTS, 0),
    loadSplat(ODD_COEFFICIENTS, 1)
  )
  return f32x4.mul(factor, exponent)
}

function limitExponent(exponent: v128): v128 {
  return limitMagnitude(exponent, loadSplat(EXPONENT_LIMITS, 0), loadSplat(EXPONENT_LIMITS, 1))
}

function squareLanes(values: v128): v128 {
  return f32x4.mul(values, values)
}

/**
 * As integers, positive floats are ordered when signed and negative floats when unsigned. Integer
 * minima leave the multiply-add units free, and are one instruction on both x86 and Arm.
 */
function limitMagnitude(values: v128, negativeLimit: v128, positiveLimit: v128): v128 {
  return i32x4.min_u(i32x4.min_s(values, positiveLimit), negativeLimit)
}
