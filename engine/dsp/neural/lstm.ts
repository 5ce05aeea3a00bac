import { LSTM_GATE_COUNT, LSTM_GROUP_UNITS, TANH_INPUT_SCALE } from '../../protocol/capture'
import { computeSigmoid, computeTanh } from './activations'
import { multiplyAdd, VECTOR_BYTES, WORD_BYTES } from '../primitives/lanes'
import { locateRow, Operation } from './operation'

// Each frame depends on the previous one, so vectors run across hidden units. The state is the
// hidden values, the cell values and the operands: one frame's inputs and previous hidden values.
// Gate weights and cell values are stored multiplied by their activation's input scale.

const GATE_BYTES = LSTM_GATE_COUNT * VECTOR_BYTES
/** Keeps a decaying cell value and its square out of the denormal range. */
const CELL_OFFSET: f32 = 1e-15

export function allocateLstmState(operation: Operation): usize {
  return changetype<usize>(new StaticArray<f32>(operation.inputCount + 3 * operation.outputCount))
}

export function restoreLstmState(operation: Operation): void {
  memory.copy(operation.state, operation.weights, 2 * operation.outputCount * WORD_BYTES)
}

export function saveLstmState(operation: Operation): void {
  memory.copy(operation.weights, operation.state, 2 * operation.outputCount * WORD_BYTES)
}

export function runLstm(operation: Operation, clock: usize, frameCount: i32): void {
  for (let frame = 0; frame < frameCount; frame++) {
    const time = clock + frame * WORD_BYTES
    inline.always(gatherOperands(operation, time))
    inline.always(updateUnits(operation, time))
  }
}

function gatherOperands(operation: Operation, time: usize): void {
  const hiddenBytes = operation.outputCount * WORD_BYTES
  let operand = operation.state + 2 * hiddenBytes
  for (let input = 0; input < operation.inputCount; input++, operand += WORD_BYTES) {
    store<f32>(operand, load<f32>(locateRow(operation.inputTaps, input, time)))
  }
  for (let offset = 0; offset < hiddenBytes; offset += VECTOR_BYTES) {
    v128.store(operand + offset, v128.load(operation.state + offset))
  }
}

function updateUnits(operation: Operation, time: usize): void {
  const hiddenBytes = operation.outputCount * WORD_BYTES
  const operands = operation.state + 2 * hiddenBytes
  const operandsEnd = operands + operation.inputCount * WORD_BYTES + hiddenBytes
  let weights = operation.weights + 2 * hiddenBytes
  for (let unit = 0; unit < operation.outputCount; unit += LSTM_GROUP_UNITS) {
    // Separate sums for even and odd operands hide the latency of the multiply-add.
    let inputEven = v128.load(weights)
    let forgetEven = v128.load(weights, 16)
    let candidateEven = v128.load(weights, 32)
    let outputEven = v128.load(weights, 48)
    let inputOdd = f32x4.splat(0)
    let forgetOdd = inputOdd
    let candidateOdd = inputOdd
    let outputOdd = inputOdd
    let operand = operands
    weights += GATE_BYTES
    do {
      const even = v128.load32_splat(operand)
      inputEven = multiplyAdd(even, v128.load(weights), inputEven)
      forgetEven = multiplyAdd(even, v128.load(weights, 16), forgetEven)
      candidateEven = multiplyAdd(even, v128.load(weights, 32), candidateEven)
      outputEven = multiplyAdd(even, v128.load(weights, 48), outputEven)
      const odd = v128.load32_splat(operand, 4)
      inputOdd = multiplyAdd(odd, v128.load(weights, 64), inputOdd)
      forgetOdd = multiplyAdd(odd, v128.load(weights, 80), forgetOdd)
      candidateOdd = multiplyAdd(odd, v128.load(weights, 96), candidateOdd)
      outputOdd = multiplyAdd(odd, v128.load(weights, 112), outputOdd)
      weights += 2 * GATE_BYTES
      operand += 2 * WORD_BYTES
    } while (operand !== operandsEnd)
    const inputGate = inline.always(computeSigmoid(f32x4.add(inputEven, inputOdd)))
    const forgetGate = inline.always(computeSigmoid(f32x4.add(forgetEven, forgetOdd)))
    const candidate = inline.always(computeTanh(f32x4.add(candidateEven, candidateOdd)))
    const outputGate = inline.always(computeSigmoid(f32x4.add(outputEven, outputOdd)))
    const hiddenAddress = operation.state + unit * WORD_BYTES
    const cellAddress = hiddenAddress + hiddenBytes
    const retained = multiplyAdd(forgetGate, v128.load(cellAddress), f32x4.splat(CELL_OFFSET))
    const cell = multiplyAdd(
      inputGate,
      f32x4.mul(candidate, f32x4.splat(f32(TANH_INPUT_SCALE))),
      retained
    )
    const hidden = f32x4.mul(outputGate, inline.always(computeTanh(cell)))
    v128.store(cellAddress, cell)
    v128.store(hiddenAddress, hidden)
    scatterLanes(hidden, operation.outputTaps + unit * WORD_BYTES, time)
  }
}

function scatterLanes(values: v128, taps: usize, time: usize): void {
  v128.store32_lane(locateRow(taps, 0, time), values, 0)
  v128.store32_lane(locateRow(taps, 1, time), values, 1)
  v128.store32_lane(locateRow(taps, 2, time), values, 2)
  v128.store32_lane(locateRow(taps, 3, time), values, 3)
}
