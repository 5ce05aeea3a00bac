import { FUSED_LAYER_CHANNELS, OperationKind } from '../../protocol/capture'
import { loadSplat, multiplyAdd, VECTOR_BYTES } from '../primitives/lanes'
import { computeRectifier, computeTanh } from './activations'
import { locateRow } from './operation'

/** A slot is eight frames of one output, in an early and a late vector. */
export const SLOT_BYTES = 2 * VECTOR_BYTES

/** The second slots are in reverse order, so that the two middle ones share a weight. */
export function getSlotOutput(slot: i32, width: i32): i32 {
  return slot < width ? slot : 2 * width - 1 - slot
}

export function storeSlot(
  kind: i32,
  width: i32,
  slot: i32,
  outputTaps: usize,
  biases: usize,
  tileTime: usize,
  early: v128,
  late: v128
): void {
  const output = getSlotOutput(slot, width)
  const time = tileTime + (slot / width) * SLOT_BYTES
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
    inline.always(storeSum(outputTaps, width, output, time, early, late))
  }
}

/** Finishes one slot of each output of a `ConvolveLayer`, without leaving the registers. */
export function storeLayer(
  outputTaps: usize,
  biases: usize,
  projection: usize,
  time: usize,
  early0: v128,
  late0: v128,
  early1: v128,
  late1: v128,
  early2: v128,
  late2: v128
): void {
  const factor0 = loadSplat(biases, FUSED_LAYER_CHANNELS)
  early0 = computeRectifier(early0, factor0)
  late0 = computeRectifier(late0, factor0)
  inline.always(storeSum(outputTaps, FUSED_LAYER_CHANNELS, 0, time, early0, late0))
  const factor1 = loadSplat(biases, FUSED_LAYER_CHANNELS + 1)
  early1 = computeRectifier(early1, factor1)
  late1 = computeRectifier(late1, factor1)
  inline.always(storeSum(outputTaps, FUSED_LAYER_CHANNELS, 1, time, early1, late1))
  const factor2 = loadSplat(biases, FUSED_LAYER_CHANNELS + 2)
  early2 = computeRectifier(early2, factor2)
  late2 = computeRectifier(late2, factor2)
  inline.always(storeSum(outputTaps, FUSED_LAYER_CHANNELS, 2, time, early2, late2))
  inline.always(
    storeResidual(outputTaps, projection, 0, time, early0, late0, early1, late1, early2, late2)
  )
  inline.always(
    storeResidual(outputTaps, projection, 1, time, early0, late0, early1, late1, early2, late2)
  )
  inline.always(
    storeResidual(outputTaps, projection, 2, time, early0, late0, early1, late1, early2, late2)
  )
}

function storeSum(
  outputTaps: usize,
  width: i32,
  output: i32,
  time: usize,
  early: v128,
  late: v128
): void {
  const sum = locateRow(outputTaps, width + output, time)
  const addend = locateRow(outputTaps, 2 * width + output, time)
  v128.store(sum, f32x4.add(early, v128.load(addend)))
  v128.store(sum, f32x4.add(late, v128.load(addend, 16)), 16)
}

function storeResidual(
  outputTaps: usize,
  projection: usize,
  output: i32,
  time: usize,
  early0: v128,
  late0: v128,
  early1: v128,
  late1: v128,
  early2: v128,
  late2: v128
): void {
  const firstWeight = output * FUSED_LAYER_CHANNELS
  const addend = locateRow(outputTaps, 3 * FUSED_LAYER_CHANNELS + output, time)
  const destination = locateRow(outputTaps, output, time)
  let weight = loadSplat(projection, firstWeight)
  let early = multiplyAdd(weight, early0, v128.load(addend))
  let late = multiplyAdd(weight, late0, v128.load(addend, 16))
  weight = loadSplat(projection, firstWeight + 1)
  early = multiplyAdd(weight, early1, early)
  late = multiplyAdd(weight, late1, late)
  weight = loadSplat(projection, firstWeight + 2)
  v128.store(destination, multiplyAdd(weight, early2, early))
  v128.store(destination, multiplyAdd(weight, late2, late), 16)
}
