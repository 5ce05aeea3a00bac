import { FUSED_LAYER_CHANNELS, OperationKind } from '../../protocol/capture'
import { convolveTiles } from './convolution-tile'
import { Operation } from './operation'

/**
 * Each `inline.always` call passes constants, so the optimizer emits a loop without branches for
 * every pair of kind and output count.
 */
export function runConvolution(operation: Operation, clock: usize, frameCount: i32): void {
  const kind = operation.kind
  if (kind === OperationKind.Convolve) convolveLinear(operation, clock, frameCount)
  else if (kind === OperationKind.ConvolveResidual) convolveResidual(operation, clock, frameCount)
  else if (kind === OperationKind.ConvolveTanh) convolveTanh(operation, clock, frameCount)
  else if (kind === OperationKind.ConvolveLayer) convolveLayer(operation, clock, frameCount)
  else convolveRectifier(operation, clock, frameCount)
}

function convolveLinear(operation: Operation, clock: usize, frameCount: i32): void {
  inline.always(convolve(operation, OperationKind.Convolve, clock, frameCount))
}

function convolveResidual(operation: Operation, clock: usize, frameCount: i32): void {
  inline.always(convolve(operation, OperationKind.ConvolveResidual, clock, frameCount))
}

function convolveTanh(operation: Operation, clock: usize, frameCount: i32): void {
  inline.always(convolve(operation, OperationKind.ConvolveTanh, clock, frameCount))
}

function convolveRectifier(operation: Operation, clock: usize, frameCount: i32): void {
  inline.always(convolve(operation, OperationKind.ConvolveRectifier, clock, frameCount))
}

function convolveLayer(operation: Operation, clock: usize, frameCount: i32): void {
  inline.always(
    convolveTiles(operation, OperationKind.ConvolveLayer, FUSED_LAYER_CHANNELS, clock, frameCount)
  )
}

function convolve(operation: Operation, kind: i32, clock: usize, frameCount: i32): void {
  const outputCount = operation.outputCount
  if (outputCount === 4) inline.always(convolveTiles(operation, kind, 4, clock, frameCount))
  else if (outputCount === 5) inline.always(convolveTiles(operation, kind, 5, clock, frameCount))
  else if (outputCount === 6) inline.always(convolveTiles(operation, kind, 6, clock, frameCount))
  else if (outputCount === 3) inline.always(convolveTiles(operation, kind, 3, clock, frameCount))
  else if (outputCount === 2) inline.always(convolveTiles(operation, kind, 2, clock, frameCount))
  else inline.always(convolveTiles(operation, kind, 1, clock, frameCount))
}
