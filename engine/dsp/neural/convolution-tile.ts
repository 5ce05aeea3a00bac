import { MAX_NARROW_OUTPUTS, OperationKind } from '../../protocol/capture'
import { loadSplat, multiplyAdd, VECTOR_BYTES, WORD_BYTES } from '../primitives/lanes'
import { getSlotOutput, SLOT_BYTES, storeSlot } from './convolution-output'
import { storeLayer } from './layer-output'
import { locateRow, Operation } from './operation'

/**
 * Computes `width` outputs, rounding `frameCount` up to whole tiles. Vectors run along time and
 * weights are splatted, so this one loop serves every channel count, kernel size and dilation.
 *
 * A tile has up to six slots, each an early and a late vector of one output. With the two inputs
 * and the weight, they fill the 15 registers that V8 has on x86. A narrow operation would leave the
 * multiply-add units idle, so it uses a second slot per output, for the next eight frames.
 */
export function convolveTiles(
  operation: Operation,
  kind: i32,
  width: i32,
  clock: usize,
  frameCount: i32
): void {
  const slotsPerOutput = width <= MAX_NARROW_OUTPUTS ? 2 : 1
  const slotCount = width * slotsPerOutput
  const inputTaps = operation.inputTaps
  const outputTaps = operation.outputTaps
  const biases = operation.weights
  const tileBytes = slotsPerOutput * SLOT_BYTES
  const endTime = clock + ((frameCount * WORD_BYTES + tileBytes - 1) & -tileBytes)
  for (let time = clock; time !== endTime; time += tileBytes) {
    const lateTime = time + VECTOR_BYTES
    let early0 = inline.always(loadInitialSum(kind, width, 0, outputTaps, biases, time))
    let late0 = inline.always(loadInitialSum(kind, width, 0, outputTaps, biases, lateTime))
    let early1 = inline.always(loadInitialSum(kind, width, 1, outputTaps, biases, time))
    let late1 = inline.always(loadInitialSum(kind, width, 1, outputTaps, biases, lateTime))
    let early2 = inline.always(loadInitialSum(kind, width, 2, outputTaps, biases, time))
    let late2 = inline.always(loadInitialSum(kind, width, 2, outputTaps, biases, lateTime))
    let early3 = inline.always(loadInitialSum(kind, width, 3, outputTaps, biases, time))
    let late3 = inline.always(loadInitialSum(kind, width, 3, outputTaps, biases, lateTime))
    let early4 = inline.always(loadInitialSum(kind, width, 4, outputTaps, biases, time))
    let late4 = inline.always(loadInitialSum(kind, width, 4, outputTaps, biases, lateTime))
    let early5 = inline.always(loadInitialSum(kind, width, 5, outputTaps, biases, time))
    let late5 = inline.always(loadInitialSum(kind, width, 5, outputTaps, biases, lateTime))
    let weights = biases + 2 * width * WORD_BYTES
    let tap = inputTaps
    do {
      const input = load<usize>(tap) + time
      let earlyInput = v128.load(input)
      let lateInput = v128.load(input, 16)
      let weight = v128.load32_splat(weights)
      early0 = multiplyAdd(weight, earlyInput, early0)
      late0 = multiplyAdd(weight, lateInput, late0)
      if (width === 1) {
        earlyInput = v128.load(input, 32)
        lateInput = v128.load(input, 48)
      } else {
        weight = v128.load32_splat(weights, 4)
      }
      early1 = multiplyAdd(weight, earlyInput, early1)
      late1 = multiplyAdd(weight, lateInput, late1)
      if (slotCount > 2) {
        if (width === 2) {
          earlyInput = v128.load(input, 32)
          lateInput = v128.load(input, 48)
        } else {
          weight = v128.load32_splat(weights, 8)
        }
        early2 = multiplyAdd(weight, earlyInput, early2)
        late2 = multiplyAdd(weight, lateInput, late2)
      }
      if (slotCount > 3) {
        if (width === 3) {
          earlyInput = v128.load(input, 32)
          lateInput = v128.load(input, 48)
        } else {
          weight = v128.load32_splat(weights, 12)
        }
        early3 = multiplyAdd(weight, earlyInput, early3)
        late3 = multiplyAdd(weight, lateInput, late3)
      }
      if (slotCount > 4) {
        weight = v128.load32_splat(weights, 16)
        early4 = multiplyAdd(weight, earlyInput, early4)
        late4 = multiplyAdd(weight, lateInput, late4)
      }
      if (slotCount > 5) {
        weight = v128.load32_splat(weights, 20)
        early5 = multiplyAdd(weight, earlyInput, early5)
        late5 = multiplyAdd(weight, lateInput, late5)
      }
      weights += slotCount * WORD_BYTES
      tap += WORD_BYTES
    } while (tap !== outputTaps)
    if (kind === OperationKind.ConvolveLayer) {
      // prettier-ignore
      inline.always(storeLayer(
        outputTaps, biases, weights, time,
        early0, late0, early5, late5,
        early1, late1, early4, late4,
        early2, late2, early3, late3
      ))
      continue
    }
    inline.always(storeSlot(kind, width, 0, outputTaps, biases, time, early0, late0))
    inline.always(storeSlot(kind, width, 1, outputTaps, biases, time, early1, late1))
    if (slotCount > 2)
      inline.always(storeSlot(kind, width, 2, outputTaps, biases, time, early2, late2))
    if (slotCount > 3)
      inline.always(storeSlot(kind, width, 3, outputTaps, biases, time, early3, late3))
    if (slotCount > 4)
      inline.always(storeSlot(kind, width, 4, outputTaps, biases, time, early4, late4))
    if (slotCount > 5)
      inline.always(storeSlot(kind, width, 5, outputTaps, biases, time, early5, late5))
  }
}

function loadInitialSum(
  kind: i32,
  width: i32,
  slot: i32,
  outputTaps: usize,
  biases: usize,
  tileTime: usize
): v128 {
  if (slot >= width * (width <= MAX_NARROW_OUTPUTS ? 2 : 1)) return f32x4.splat(0)
  const output = getSlotOutput(slot, width)
  if (kind !== OperationKind.ConvolveResidual) return loadSplat(biases, output)
  return v128.load(locateRow(outputTaps, width + output, tileTime + (slot / width) * SLOT_BYTES))
}
