import { OperationKind } from '../../protocol/capture'
import { computeRectifier, computeTanh } from './activations'
import { loadSplat, multiplyAdd, VECTOR_BYTES, WORD_BYTES } from '../primitives/lanes'
import { locateRow, Operation } from './operation'

// Vectors run along time and weights are splatted, so one kernel serves every channel count, kernel
// size and dilation. A tile's accumulators stay in registers, of which V8 has 15 on x86. In their
// names the digit is the output and the letter is the group of four frames.

const WIDE_TILE_FRAMES = 8
const NARROW_TILE_FRAMES = 16

/** Computes 4 to 6 outputs. Rounds `frameCount` up to whole tiles. */
export function convolveWide(
  operation: Operation,
  kind: i32,
  width: i32,
  clock: usize,
  frameCount: i32
): void {
  const inputTaps = operation.inputTaps
  const outputTaps = operation.outputTaps
  const biases = operation.weights
  for (let frame = 0; frame < frameCount; frame += WIDE_TILE_FRAMES) {
    const timeA = clock + frame * WORD_BYTES
    const timeB = timeA + VECTOR_BYTES
    let sum0A = inline.always(loadInitialSum(kind, width, 0, outputTaps, biases, timeA))
    let sum0B = inline.always(loadInitialSum(kind, width, 0, outputTaps, biases, timeB))
    let sum1A = inline.always(loadInitialSum(kind, width, 1, outputTaps, biases, timeA))
    let sum1B = inline.always(loadInitialSum(kind, width, 1, outputTaps, biases, timeB))
    let sum2A = inline.always(loadInitialSum(kind, width, 2, outputTaps, biases, timeA))
    let sum2B = inline.always(loadInitialSum(kind, width, 2, outputTaps, biases, timeB))
    let sum3A = inline.always(loadInitialSum(kind, width, 3, outputTaps, biases, timeA))
    let sum3B = inline.always(loadInitialSum(kind, width, 3, outputTaps, biases, timeB))
    let sum4A = inline.always(loadInitialSum(kind, width, 4, outputTaps, biases, timeA))
    let sum4B = inline.always(loadInitialSum(kind, width, 4, outputTaps, biases, timeB))
    let sum5A = inline.always(loadInitialSum(kind, width, 5, outputTaps, biases, timeA))
    let sum5B = inline.always(loadInitialSum(kind, width, 5, outputTaps, biases, timeB))
    let weights = biases + 2 * width * WORD_BYTES
    let tap = inputTaps
    do {
      const input = load<usize>(tap) + timeA
      const inputA = v128.load(input)
      const inputB = v128.load(input, 16)
      let weight = v128.load32_splat(weights)
      sum0A = multiplyAdd(weight, inputA, sum0A)
      sum0B = multiplyAdd(weight, inputB, sum0B)
      weight = v128.load32_splat(weights, 4)
      sum1A = multiplyAdd(weight, inputA, sum1A)
      sum1B = multiplyAdd(weight, inputB, sum1B)
      weight = v128.load32_splat(weights, 8)
      sum2A = multiplyAdd(weight, inputA, sum2A)
      sum2B = multiplyAdd(weight, inputB, sum2B)
      weight = v128.load32_splat(weights, 12)
      sum3A = multiplyAdd(weight, inputA, sum3A)
      sum3B = multiplyAdd(weight, inputB, sum3B)
      if (width > 4) {
        weight = v128.load32_splat(weights, 16)
        sum4A = multiplyAdd(weight, inputA, sum4A)
        sum4B = multiplyAdd(weight, inputB, sum4B)
      }
      if (width > 5) {
        weight = v128.load32_splat(weights, 20)
        sum5A = multiplyAdd(weight, inputA, sum5A)
        sum5B = multiplyAdd(weight, inputB, sum5B)
      }
      weights += width * WORD_BYTES
      tap += WORD_BYTES
    } while (tap !== outputTaps)
    inline.always(storeOutput(kind, width, 0, outputTaps, biases, timeA, sum0A, sum0B))
    inline.always(storeOutput(kind, width, 1, outputTaps, biases, timeA, sum1A, sum1B))
    inline.always(storeOutput(kind, width, 2, outputTaps, biases, timeA, sum2A, sum2B))
    inline.always(storeOutput(kind, width, 3, outputTaps, biases, timeA, sum3A, sum3B))
    inline.always(storeOutput(kind, width, 4, outputTaps, biases, timeA, sum4A, sum4B))
    inline.always(storeOutput(kind, width, 5, outputTaps, biases, timeA, sum5A, sum5B))
  }
}

/** Computes 1 to 3 outputs. Rounds `frameCount` up to whole tiles. */
export function convolveNarrow(
  operation: Operation,
  kind: i32,
  width: i32,
  clock: usize,
  frameCount: i32
): void {
  const inputTaps = operation.inputTaps
  const outputTaps = operation.outputTaps
  const biases = operation.weights
  for (let frame = 0; frame < frameCount; frame += NARROW_TILE_FRAMES) {
    const timeA = clock + frame * WORD_BYTES
    const timeB = timeA + VECTOR_BYTES
    const timeC = timeB + VECTOR_BYTES
    const timeD = timeC + VECTOR_BYTES
    let sum0A = inline.always(loadInitialSum(kind, width, 0, outputTaps, biases, timeA))
    let sum0B = inline.always(loadInitialSum(kind, width, 0, outputTaps, biases, timeB))
    let sum0C = inline.always(loadInitialSum(kind, width, 0, outputTaps, biases, timeC))
    let sum0D = inline.always(loadInitialSum(kind, width, 0, outputTaps, biases, timeD))
    let sum1A = inline.always(loadInitialSum(kind, width, 1, outputTaps, biases, timeA))
    let sum1B = inline.always(loadInitialSum(kind, width, 1, outputTaps, biases, timeB))
    let sum1C = inline.always(loadInitialSum(kind, width, 1, outputTaps, biases, timeC))
    let sum1D = inline.always(loadInitialSum(kind, width, 1, outputTaps, biases, timeD))
    let sum2A = inline.always(loadInitialSum(kind, width, 2, outputTaps, biases, timeA))
    let sum2B = inline.always(loadInitialSum(kind, width, 2, outputTaps, biases, timeB))
    let sum2C = inline.always(loadInitialSum(kind, width, 2, outputTaps, biases, timeC))
    let sum2D = inline.always(loadInitialSum(kind, width, 2, outputTaps, biases, timeD))
    let weights = biases + 2 * width * WORD_BYTES
    let tap = inputTaps
    do {
      const input = load<usize>(tap) + timeA
      const inputA = v128.load(input)
      const inputB = v128.load(input, 16)
      if (width > 2) {
        const weight = v128.load32_splat(weights, 8)
        sum2A = multiplyAdd(weight, inputA, sum2A)
        sum2B = multiplyAdd(weight, inputB, sum2B)
      }
      if (width > 1) {
        const weight = v128.load32_splat(weights, 4)
        sum1A = multiplyAdd(weight, inputA, sum1A)
        sum1B = multiplyAdd(weight, inputB, sum1B)
      }
      const firstWeight = v128.load32_splat(weights)
      sum0A = multiplyAdd(firstWeight, inputA, sum0A)
      sum0B = multiplyAdd(firstWeight, inputB, sum0B)
      const inputC = v128.load(input, 32)
      const inputD = v128.load(input, 48)
      sum0C = multiplyAdd(firstWeight, inputC, sum0C)
      sum0D = multiplyAdd(firstWeight, inputD, sum0D)
      if (width > 1) {
        const weight = v128.load32_splat(weights, 4)
        sum1C = multiplyAdd(weight, inputC, sum1C)
        sum1D = multiplyAdd(weight, inputD, sum1D)
      }
      if (width > 2) {
        const weight = v128.load32_splat(weights, 8)
        sum2C = multiplyAdd(weight, inputC, sum2C)
        sum2D = multiplyAdd(weight, inputD, sum2D)
      }
      weights += width * WORD_BYTES
      tap += WORD_BYTES
    } while (tap !== outputTaps)
    inline.always(storeOutput(kind, width, 0, outputTaps, biases, timeA, sum0A, sum0B))
    inline.always(storeOutput(kind, width, 0, outputTaps, biases, timeC, sum0C, sum0D))
    inline.always(storeOutput(kind, width, 1, outputTaps, biases, timeA, sum1A, sum1B))
    inline.always(storeOutput(kind, width, 1, outputTaps, biases, timeC, sum1C, sum1D))
    inline.always(storeOutput(kind, width, 2, outputTaps, biases, timeA, sum2A, sum2B))
    inline.always(storeOutput(kind, width, 2, outputTaps, biases, timeC, sum2C, sum2D))
  }
}

function loadInitialSum(
  kind: i32,
  width: i32,
  output: i32,
  outputTaps: usize,
  biases: usize,
  time: usize
): v128 {
  if (output >= width) return f32x4.splat(0)
  if (kind !== OperationKind.ConvolveResidual) return loadSplat(biases, output)
  return v128.load(locateRow(outputTaps, width + output, time))
}

/** Applies the activation to eight frames of one output, and stores them. */
function storeOutput(
  kind: i32,
  width: i32,
  output: i32,
  outputTaps: usize,
  biases: usize,
  time: usize,
  early: v128,
  late: v128
): void {
  if (output >= width) return
  if (kind === OperationKind.ConvolveTanh) {
    early = inline.always(computeTanh(early))
    late = inline.always(computeTanh(late))
  } else if (kind === OperationKind.ConvolveRectifier) {
    const factor = loadSplat(biases, width + output)
    early = computeRectifier(early, factor)
    late = computeRectifier(late, factor)
  }
  const destination = locateRow(outputTaps, output, time)
  v128.store(destination, early)
  v128.store(destination, late, 16)
  if (kind === OperationKind.ConvolveTanh || kind === OperationKind.ConvolveRectifier) {
    const addend = locateRow(outputTaps, width + output, time)
    const sum = locateRow(outputTaps, 2 * width + output, time)
    v128.store(sum, f32x4.add(early, v128.load(addend)))
    v128.store(sum, f32x4.add(late, v128.load(addend, 16)), 16)
  }
}
