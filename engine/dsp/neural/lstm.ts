import { LSTM_GATE_COUNT } from '../../protocol/capture'
import { multiplyAdd, VECTOR_BYTES, WORD_BYTES } from '../primitives/lanes'
import { computePreciseSigmoid, computePreciseTanh } from './activations'
import { locateRow, Operation } from './operation'

// Each frame depends on the previous one, so vectors run across hidden units. The state is one
// frame's inputs, the hidden values, the cell values and the gate sums. Each step is a loop of its
// own, because independent iterations hide the latency of the activations.

const GATE_BYTES = LSTM_GATE_COUNT * VECTOR_BYTES
/** Keeps a decaying cell value and its square out of the denormal range. */
const CELL_OFFSET: f32 = 1e-15

/** Returns the address of the hidden values. */
export function allocateLstmState(operation: Operation): usize {
  const inputBytes = (operation.inputCount * WORD_BYTES + VECTOR_BYTES - 1) & -VECTOR_BYTES
  const unitBytes = operation.outputCount * (2 + LSTM_GATE_COUNT) * WORD_BYTES
  return changetype<usize>(new StaticArray<u8>(inputBytes + unitBytes)) + inputBytes
}

export function restoreLstmState(operation: Operation): void {
  memory.copy(operation.state, operation.weights, 2 * operation.outputCount * WORD_BYTES)
}

export function saveLstmState(operation: Operation): void {
  memory.copy(operation.weights, operation.state, 2 * operation.outputCount * WORD_BYTES)
}

export function runLstm(operation: Operation, clock: usize, frameCount: i32): void {
  const inputCount = operation.inputCount
  const outputTaps = operation.outputTaps
  const hiddenBytes = operation.outputCount * WORD_BYTES
  const hidden = operation.state
  const inputs = hidden - inputCount * WORD_BYTES
  const cells = hidden + hiddenBytes
  const gates = cells + hiddenBytes
  const weights = operation.weights + 2 * hiddenBytes
  for (let frame = 0; frame < frameCount; frame++) {
    const time = clock + frame * WORD_BYTES
    for (let input = 0; input < inputCount; input++) {
      store<f32>(
        inputs + input * WORD_BYTES,
        load<f32>(locateRow(operation.inputTaps, input, time))
      )
    }
    inline.always(sumGates(weights, inputs, cells, gates, hiddenBytes))
    inline.always(updateCells(gates, cells, hiddenBytes))
    inline.always(updateHidden(gates, cells, hidden, hiddenBytes, outputTaps, time))
  }
}

function sumGates(
  weights: usize,
  operands: usize,
  operandsEnd: usize,
  gates: usize,
  hiddenBytes: i32
): void {
  for (let offset = 0; offset < hiddenBytes; offset += VECTOR_BYTES, gates += GATE_BYTES) {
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
    v128.store(gates, f32x4.add(inputEven, inputOdd))
    v128.store(gates, f32x4.add(forgetEven, forgetOdd), 16)
    v128.store(gates, f32x4.add(candidateEven, candidateOdd), 32)
    v128.store(gates, f32x4.add(outputEven, outputOdd), 48)
  }
}

function updateCells(gates: usize, cells: usize, hiddenBytes: i32): void {
  for (let offset = 0; offset < hiddenBytes; offset += VECTOR_BYTES, gates += GATE_BYTES) {
    const candidate = inline.always(computePreciseTanh(v128.load(gates, 32)))
    const forgetGate = inline.always(computePreciseSigmoid(v128.load(gates, 16)))
    const inputGate = inline.always(computePreciseSigmoid(v128.load(gates)))
    const retained = multiplyAdd(forgetGate, v128.load(cells + offset), f32x4.splat(CELL_OFFSET))
    v128.store(cells + offset, multiplyAdd(inputGate, candidate, retained))
  }
}

function updateHidden(
  gates: usize,
  cells: usize,
  hidden: usize,
  hiddenBytes: i32,
  outputTaps: usize,
  time: usize
): void {
  for (let offset = 0; offset < hiddenBytes; offset += VECTOR_BYTES, gates += GATE_BYTES) {
    const outputGate = inline.always(computePreciseSigmoid(v128.load(gates, 48)))
    const values = f32x4.mul(
      outputGate,
      inline.always(computePreciseTanh(v128.load(cells + offset)))
    )
    v128.store(hidden + offset, values)
    scatterLanes(values, outputTaps + offset, time)
  }
}

function scatterLanes(values: v128, taps: usize, time: usize): void {
  v128.store32_lane(locateRow(taps, 0, time), values, 0)
  v128.store32_lane(locateRow(taps, 1, time), values, 1)
  v128.store32_lane(locateRow(taps, 2, time), values, 2)
  v128.store32_lane(locateRow(taps, 3, time), values, 3)
}
