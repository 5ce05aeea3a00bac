import { OperationKind } from '../../protocol/capture'
import {
  computeFastTanh,
  computePiecewiseLinear,
  computeSoftsign,
  computeTanh,
} from './activations'
import { VECTOR_BYTES, WORD_BYTES } from '../primitives/lanes'
import { locateRow, Operation } from './operation'

/** Rounds `frameCount` up to whole vectors. */
export function runElementwise(operation: Operation, clock: usize, frameCount: i32): void {
  const kind = operation.kind
  const firstInput = locateRow(operation.inputTaps, 0, clock)
  const lastInput = locateRow(operation.inputTaps, operation.inputCount - 1, clock)
  const output = locateRow(operation.outputTaps, 0, clock)
  for (let offset = 0; offset < frameCount * WORD_BYTES; offset += VECTOR_BYTES) {
    let values = v128.load(firstInput + offset)
    if (kind === OperationKind.Tanh) values = inline.always(computeTanh(values))
    else if (kind === OperationKind.Multiply)
      values = f32x4.mul(values, v128.load(lastInput + offset))
    else if (kind === OperationKind.FastTanh) values = computeFastTanh(values)
    else if (kind === OperationKind.Softsign) values = computeSoftsign(values)
    else values = computePiecewiseLinear(values, operation.weights)
    v128.store(output + offset, values)
  }
}
