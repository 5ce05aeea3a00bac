import { FUSED_LAYER_CHANNELS } from '../../protocol/capture'
import { loadSplat, multiplyAdd, WORD_BYTES } from '../primitives/lanes'
import { computeRectifier } from './activations'
import { SLOT_BYTES } from './convolution-output'
import { locateRow } from './operation'

const PROJECTION_ROW_BYTES = FUSED_LAYER_CHANNELS * WORD_BYTES

/** Finishes a tile of a `ConvolveLayer`, four vectors of each output, within the registers. */
// prettier-ignore
export function storeLayer(
  outputTaps: usize, biases: usize, projection: usize, time: usize,
  first0: v128, first1: v128, first2: v128, first3: v128,
  second0: v128, second1: v128, second2: v128, second3: v128,
  third0: v128, third1: v128, third2: v128, third3: v128
): void {
  let factor = loadSplat(biases, FUSED_LAYER_CHANNELS)
  first0 = computeRectifier(first0, factor)
  first1 = computeRectifier(first1, factor)
  first2 = computeRectifier(first2, factor)
  first3 = computeRectifier(first3, factor)
  inline.always(storeSums(outputTaps, 0, time, first0, first1, first2, first3))
  factor = loadSplat(biases, FUSED_LAYER_CHANNELS + 1)
  second0 = computeRectifier(second0, factor)
  second1 = computeRectifier(second1, factor)
  second2 = computeRectifier(second2, factor)
  second3 = computeRectifier(second3, factor)
  inline.always(storeSums(outputTaps, 1, time, second0, second1, second2, second3))
  factor = loadSplat(biases, FUSED_LAYER_CHANNELS + 2)
  third0 = computeRectifier(third0, factor)
  third1 = computeRectifier(third1, factor)
  third2 = computeRectifier(third2, factor)
  third3 = computeRectifier(third3, factor)
  inline.always(storeSums(outputTaps, 2, time, third0, third1, third2, third3))

  let addend = locateRow(outputTaps, 3 * FUSED_LAYER_CHANNELS, time)
  let destination = locateRow(outputTaps, 0, time)
  inline.always(storeResidual(projection, addend, destination,
    first0, first1, second0, second1, third0, third1))
  inline.always(storeResidual(projection, addend + SLOT_BYTES, destination + SLOT_BYTES,
    first2, first3, second2, second3, third2, third3))
  projection += PROJECTION_ROW_BYTES
  addend = locateRow(outputTaps, 3 * FUSED_LAYER_CHANNELS + 1, time)
  destination = locateRow(outputTaps, 1, time)
  inline.always(storeResidual(projection, addend, destination,
    first0, first1, second0, second1, third0, third1))
  inline.always(storeResidual(projection, addend + SLOT_BYTES, destination + SLOT_BYTES,
    first2, first3, second2, second3, third2, third3))
  projection += PROJECTION_ROW_BYTES
  addend = locateRow(outputTaps, 3 * FUSED_LAYER_CHANNELS + 2, time)
  destination = locateRow(outputTaps, 2, time)
  inline.always(storeResidual(projection, addend, destination,
    first0, first1, second0, second1, third0, third1))
  inline.always(storeResidual(projection, addend + SLOT_BYTES, destination + SLOT_BYTES,
    first2, first3, second2, second3, third2, third3))
}

function storeSums(
  outputTaps: usize,
  output: i32,
  time: usize,
  values0: v128,
  values1: v128,
  values2: v128,
  values3: v128
): void {
  const sum = locateRow(outputTaps, FUSED_LAYER_CHANNELS + output, time)
  const addend = locateRow(outputTaps, 2 * FUSED_LAYER_CHANNELS + output, time)
  v128.store(sum, f32x4.add(values0, v128.load(addend)))
  v128.store(sum, f32x4.add(values1, v128.load(addend, 16)), 16)
  v128.store(sum, f32x4.add(values2, v128.load(addend, 32)), 32)
  v128.store(sum, f32x4.add(values3, v128.load(addend, 48)), 48)
}

/** Computes one slot of one output. Beside the tile, the registers have no room for more. */
function storeResidual(
  weights: usize,
  addend: usize,
  destination: usize,
  early0: v128,
  late0: v128,
  early1: v128,
  late1: v128,
  early2: v128,
  late2: v128
): void {
  let weight = v128.load32_splat(weights)
  let early = multiplyAdd(weight, early0, v128.load(addend))
  let late = multiplyAdd(weight, late0, v128.load(addend, 16))
  weight = v128.load32_splat(weights, 4)
  early = multiplyAdd(weight, early1, early)
  late = multiplyAdd(weight, late1, late)
  weight = v128.load32_splat(weights, 8)
  v128.store(destination, multiplyAdd(weight, early2, early))
  v128.store(destination, multiplyAdd(weight, late2, late), 16)
}
