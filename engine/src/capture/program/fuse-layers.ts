import { FUSED_LAYER_CHANNELS, OperationKind } from '../../../protocol/capture'
import type { Operation } from './program-builder'
import { getTapRow, type Tap } from './signal'

/** Merges each narrow rectifier with the residual projection that alone reads it. */
export function fuseLayers(operations: Operation[], output: Tap): Operation[] {
  const readCounts: number[] = []
  for (const tap of [
    output,
    ...operations.flatMap(({ inputs, addends }) => [...inputs, ...addends]),
  ]) {
    readCounts[getTapRow(tap)] = (readCounts[getTapRow(tap)] ?? 0) + 1
  }
  const fused: Operation[] = []
  for (const operation of operations) {
    const previous = fused.at(-1)
    if (
      previous &&
      isLayer(previous, operation) &&
      previous.outputs.every((row) => readCounts[row] === 1)
    ) {
      fused[fused.length - 1] = mergeOperations(previous, operation)
    } else {
      fused.push(operation)
    }
  }
  return fused
}

function isLayer(rectifier: Operation, projection: Operation): boolean {
  return (
    rectifier.kind === OperationKind.ConvolveRectifier &&
    projection.kind === OperationKind.ConvolveResidual &&
    [rectifier.outputs, projection.inputs, projection.outputs].every(
      ({ length }) => length === FUSED_LAYER_CHANNELS
    ) &&
    projection.inputs.every((tap, index) => tap === rectifier.outputs[index])
  )
}

function mergeOperations(rectifier: Operation, projection: Operation): Operation {
  // The biases with the factors, and then each input's two copies, take this many weights each.
  const stride = 2 * FUSED_LAYER_CHANNELS
  const projectionWeights = projection.outputs.flatMap((_, output) =>
    projection.inputs.map((_, input) => projection.weights[(1 + input) * stride + output])
  )
  return {
    ...rectifier,
    kind: OperationKind.ConvolveLayer,
    outputs: projection.outputs,
    addends: [...rectifier.addends, ...projection.addends],
    weights: [...rectifier.weights, ...projectionWeights],
  }
}
