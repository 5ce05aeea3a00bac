import {
  FUSED_LAYER_CHANNELS,
  LSTM_GATE_COUNT,
  LSTM_GROUP_UNITS,
  MAX_CONVOLUTION_OUTPUTS,
  MAX_NARROW_OUTPUTS,
  MIN_LSTM_UNITS,
  OperationKind,
  WEIGHT_ALIGNMENT,
} from '../../protocol/capture'
import { WORD_BYTES } from '../primitives/lanes'

const PIECEWISE_LINEAR_WEIGHT_COUNT = 4

/** One operation of a program, bound to the memory of one network. */
export class Operation {
  kind: i32 = 0
  inputCount: i32 = 0
  outputCount: i32 = 0
  /** The addresses of the first input's and the first output's entry in the tap table. */
  inputTaps: usize = 0
  outputTaps: usize = 0
  weights: usize = 0
  /** The address of an LSTM's recurrent state. */
  state: usize = 0
}

export function isConvolution(kind: i32): bool {
  return kind <= OperationKind.ConvolveLayer
}

export function isValidShape(kind: i32, inputCount: i32, outputCount: i32): bool {
  if (kind < 0 || kind >= OperationKind.Count || inputCount < 1 || outputCount < 1) return false
  if (kind === OperationKind.ConvolveLayer) return outputCount === FUSED_LAYER_CHANNELS
  if (isConvolution(kind)) return outputCount <= MAX_CONVOLUTION_OUTPUTS
  if (kind === OperationKind.Lstm)
    return outputCount >= MIN_LSTM_UNITS && outputCount % LSTM_GROUP_UNITS === 0
  return outputCount === 1 && inputCount === (kind === OperationKind.Multiply ? 2 : 1)
}

export function countTaps(kind: i32, inputCount: i64, outputCount: i64): i64 {
  if (kind === OperationKind.ConvolveResidual) return inputCount + 2 * outputCount
  if (kind === OperationKind.ConvolveLayer) return inputCount + 4 * outputCount
  const hasSums = kind === OperationKind.ConvolveTanh || kind === OperationKind.ConvolveRectifier
  return inputCount + (hasSums ? 3 * outputCount : outputCount)
}

/** Includes the padding. */
export function countWeights(kind: i32, inputCount: i64, outputCount: i64): i64 {
  return (
    (countUsedWeights(kind, inputCount, outputCount) + WEIGHT_ALIGNMENT - 1) & -WEIGHT_ALIGNMENT
  )
}

/** The samples at `time` of the tap whose entry is `index` entries past `taps` in a tap table. */
export function locateRow(taps: usize, index: i32, time: usize): usize {
  return load<usize>(taps + index * WORD_BYTES) + time
}

function countUsedWeights(kind: i32, inputCount: i64, outputCount: i64): i64 {
  if (isConvolution(kind)) {
    const copyCount = outputCount <= MAX_NARROW_OUTPUTS ? 2 : 1
    const projectedCount = kind === OperationKind.ConvolveLayer ? outputCount : 0
    return (2 + inputCount * copyCount + projectedCount) * outputCount
  }
  if (kind === OperationKind.Lstm) {
    return (2 + LSTM_GATE_COUNT * (1 + inputCount + outputCount)) * outputCount
  }
  return kind === OperationKind.PiecewiseLinear ? PIECEWISE_LINEAR_WEIGHT_COUNT : 0
}
