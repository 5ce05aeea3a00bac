import { OperationKind } from '../../protocol/capture'
import { loadSplat, VECTOR_BYTES } from '../primitives/lanes'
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
