import { LSTM_GATE_COUNT, LSTM_GROUP_UNITS } from '../../protocol/capture'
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
  const inputTaps = operation.inputTaps
  const outputTaps = operation.outputTaps
  const inputBytes = operation.inputCount * WORD_BYTES
  const hiddenBytes = operation.outputCount * WORD_BYTES
  const groupCount = operation.outputCount / LSTM_GROUP_UNITS
  const hidden = operation.state
  const inputs = hidden - inputBytes
  const cells = hidden + hiddenBytes
  const gates = cells + hiddenBytes
  const weights = operation.weights + 2 * hiddenBytes
  for (let frame = 0; frame < frameCount; frame++) {
    const time = clock + frame * WORD_BYTES
    for (let offset = 0; offset < inputBytes; offset += WORD_BYTES) {
      store<f32>(inputs + offset, load<f32>(locateRow(inputTaps + offset, 0, time)))
    }
    inline.always(sumGates(groupCount, weights, inputs, cells, gates))
    inline.always(updateCells(gates, cells, hiddenBytes))
    inline.always(updateHidden(gates, cells, hidden, hiddenBytes, outputTaps, time))
  }
}

/** A tile of one group would leave the multiply-add units waiting for their own results. */
function sumGates(
  groupCount: i32,
  weights: usize,
  operands: usize,
  operandsEnd: usize,
  gates: usize
): void {
  if (groupCount & 1) {
    weights = inline.always(sumTile(3, weights, operands, operandsEnd, gates))
    gates += 3 * GATE_BYTES
    groupCount -= 3
  }
  for (; groupCount > 0; groupCount -= 2, gates += 2 * GATE_BYTES) {
    weights = inline.always(sumTile(2, weights, operands, operandsEnd, gates))
  }
}

/** Sums the gates of two or three groups in registers. Returns the next tile's weights. */
function sumTile(
  groupCount: i32,
  weights: usize,
  operand: usize,
  operandsEnd: usize,
  gates: usize
): usize {
  let input0 = v128.load(weights)
  let forget0 = v128.load(weights, 16)
  let candidate0 = v128.load(weights, 32)
  let output0 = v128.load(weights, 48)
  let input1 = v128.load(weights, 64)
  let forget1 = v128.load(weights, 80)
  let candidate1 = v128.load(weights, 96)
  let output1 = v128.load(weights, 112)
  let input2 = groupCount > 2 ? v128.load(weights, 128) : input0
  let forget2 = groupCount > 2 ? v128.load(weights, 144) : input0
  let candidate2 = groupCount > 2 ? v128.load(weights, 160) : input0
  let output2 = groupCount > 2 ? v128.load(weights, 176) : input0
  do {
    weights += groupCount * GATE_BYTES
    const value = v128.load32_splat(operand)
    input0 = multiplyAdd(value, v128.load(weights), input0)
    forget0 = multiplyAdd(value, v128.load(weights, 16), forget0)
    candidate0 = multiplyAdd(value, v128.load(weights, 32), candidate0)
    output0 = multiplyAdd(value, v128.load(weights, 48), output0)
    input1 = multiplyAdd(value, v128.load(weights, 64), input1)
    forget1 = multiplyAdd(value, v128.load(weights, 80), forget1)
    candidate1 = multiplyAdd(value, v128.load(weights, 96), candidate1)
    output1 = multiplyAdd(value, v128.load(weights, 112), output1)
    if (groupCount > 2) {
      input2 = multiplyAdd(value, v128.load(weights, 128), input2)
      forget2 = multiplyAdd(value, v128.load(weights, 144), forget2)
      candidate2 = multiplyAdd(value, v128.load(weights, 160), candidate2)
      output2 = multiplyAdd(value, v128.load(weights, 176), output2)
    }
    operand += WORD_BYTES
  } while (operand !== operandsEnd)
  v128.store(gates, input0)
  v128.store(gates, forget0, 16)
  v128.store(gates, candidate0, 32)
  v128.store(gates, output0, 48)
  v128.store(gates, input1, 64)
  v128.store(gates, forget1, 80)
  v128.store(gates, candidate1, 96)
  v128.store(gates, output1, 112)
  if (groupCount > 2) {
    v128.store(gates, input2, 128)
    v128.store(gates, forget2, 144)
    v128.store(gates, candidate2, 160)
    v128.store(gates, output2, 176)
  }
  return weights + groupCount * GATE_BYTES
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
