import { SIGMOID_INPUT_SCALE, TANH_INPUT_SCALE } from '../../protocol/capture'
import { multiplyAdd } from '../primitives/lanes'

const TANH_INPUT_LIMIT = f32(7 * TANH_INPUT_SCALE)
const SIGMOID_INPUT_LIMIT = f32(20 * SIGMOID_INPUT_SCALE)

/**
 * tanh(`scaled` / `TANH_INPUT_SCALE`) as a minimax rational function of degree 7/6. The relative
 * error is about 1e-6.
 */
export function computeTanh(scaled: v128): v128 {
  const input = inline.always(limitMagnitude(scaled, TANH_INPUT_LIMIT))
  const square = f32x4.mul(input, input)
  let numerator = f32x4.add(square, f32x4.splat(0.44197851595595394))
  let denominator = f32x4.add(square, f32x4.splat(0.1131409186437383))
  numerator = multiplyAdd(numerator, square, f32x4.splat(0.018291748770414087))
  denominator = multiplyAdd(denominator, square, f32x4.splat(0.0018808435205429053))
  numerator = multiplyAdd(numerator, square, f32x4.splat(1.1433084626790032e-4))
  denominator = multiplyAdd(denominator, square, f32x4.splat(3.1729245450446176e-6))
  return f32x4.div(f32x4.mul(numerator, input), denominator)
}

/**
 * sigmoid(`scaled` / `SIGMOID_INPUT_SCALE`), from the degree 4/4 Padé approximant of the
 * exponential, raised to the fourth power. Unlike a form based on tanh, it keeps the distance from
 * 1 accurate, which sets the time constant of an LSTM's cell.
 */
export function computeSigmoid(scaled: v128): v128 {
  const input = inline.always(limitMagnitude(scaled, SIGMOID_INPUT_LIMIT))
  const square = f32x4.mul(input, input)
  const even = multiplyAdd(f32x4.add(square, f32x4.splat(180)), square, f32x4.splat(1680))
  const odd = f32x4.mul(multiplyAdd(square, f32x4.splat(20), f32x4.splat(840)), input)
  const numerator = squareLanes(squareLanes(f32x4.add(even, odd)))
  const complementRoot = squareLanes(f32x4.sub(even, odd))
  return f32x4.div(numerator, multiplyAdd(complementRoot, complementRoot, numerator))
}

export function computeRectifier(input: v128, factor: v128): v128 {
  return multiplyAdd(f32x4.abs(input), factor, input)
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

function squareLanes(values: v128): v128 {
  return f32x4.mul(values, values)
}

/**
 * As integers, positive floats are ordered when signed and negative floats when unsigned. Integer
 * minima leave the multiply-add units free, and are one instruction on both x86 and Arm.
 */
function limitMagnitude(values: v128, limit: f32): v128 {
  return i32x4.min_u(i32x4.min_s(values, f32x4.splat(limit)), f32x4.splat(-limit))
}
