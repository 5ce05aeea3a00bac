import {
  CaptureHeaderField,
  FIRST_OPERATION_TAP_INDEX,
  INPUT_TAP_INDEX,
  OperationField,
  OperationKind,
  OUTPUT_TAP_INDEX,
  PASS_FRAMES,
} from '../../protocol/capture'
import { runConvolution } from './convolution'
import { runElementwise } from './elementwise'
import { WORD_BYTES } from '../primitives/lanes'
import { copySpan } from '../primitives/samples'
import { allocateLstmState, restoreLstmState, runLstm, saveLstmState } from './lstm'
import { countTaps, countWeights, isConvolution, Operation } from './operation'
import { locateWeights, readHeader, readOperation } from './program'
import { RowMemory } from './row-memory'

/** One instance of a capture's program, at the capture's own sample rate. */
export class Network {
  /** The output while the input is silent. */
  idleOutput: f32 = 0
  private readonly rows: RowMemory
  private readonly operations: StaticArray<Operation>

  /** `program` has passed `measureCapture`. The network starts settled. */
  constructor(program: usize) {
    const rows = new RowMemory(program)
    this.rows = rows
    this.operations = bindOperations(program, rows)
    this.reset()
  }

  /**
   * Enters the state that follows a long silence. Every row is constant then, so one frame of each
   * operation gives its whole history. An LSTM's state was settled when the resource was prepared.
   */
  reset(): void {
    const rows = this.rows
    store<f32>(rows.locateSamples(INPUT_TAP_INDEX), 0)
    rows.fillHistory(INPUT_TAP_INDEX)
    let firstTap = FIRST_OPERATION_TAP_INDEX
    for (let index = 0; index < this.operations.length; index++) {
      const operation = this.operations[index]
      const tapCount = i32(countTaps(operation.kind, operation.inputCount, operation.outputCount))
      if (operation.kind === OperationKind.Lstm) restoreLstmState(operation)
      runOperation(operation, rows.clock, 1)
      for (let tap = operation.inputCount; tap < tapCount; tap++) rows.fillHistory(firstTap + tap)
      firstTap += tapCount
    }
    this.idleOutput = load<f32>(rows.locateSamples(OUTPUT_TAP_INDEX))
  }

  /** Processes any number of frames in place. */
  process(samples: StaticArray<f32>, frameCount: i32): void {
    for (let frame = 0; frame < frameCount; frame += PASS_FRAMES) {
      const address = changetype<usize>(samples) + frame * WORD_BYTES
      this.runPass(address, min(PASS_FRAMES, frameCount - frame))
    }
  }

  /** Makes the current state of each LSTM its initial state, by writing to the program. */
  saveRecurrentState(): void {
    for (let index = 0; index < this.operations.length; index++) {
      if (this.operations[index].kind === OperationKind.Lstm) saveLstmState(this.operations[index])
    }
  }

  private runPass(samples: usize, frameCount: i32): void {
    const rows = this.rows
    const clock = rows.clock
    const operations = this.operations
    const operationCount = operations.length
    copySpan(rows.locateSamples(INPUT_TAP_INDEX), samples, frameCount)
    for (let index = 0; index < operationCount; index++) {
      runOperation(operations[index], clock, frameCount)
    }
    copySpan(samples, rows.locateSamples(OUTPUT_TAP_INDEX), frameCount)
    rows.advance(frameCount)
  }
}

function bindOperations(program: usize, rows: RowMemory): StaticArray<Operation> {
  const operations = new StaticArray<Operation>(
    readHeader(program, CaptureHeaderField.OperationCount)
  )
  let firstTap = FIRST_OPERATION_TAP_INDEX
  let weights = locateWeights(program)
  for (let index = 0; index < operations.length; index++) {
    const operation = new Operation()
    operation.kind = readOperation(program, index, OperationField.Kind)
    operation.inputCount = readOperation(program, index, OperationField.InputCount)
    operation.outputCount = readOperation(program, index, OperationField.OutputCount)
    operation.inputTaps = rows.locateTapEntry(firstTap)
    operation.outputTaps = rows.locateTapEntry(firstTap + operation.inputCount)
    operation.weights = weights
    if (operation.kind === OperationKind.Lstm) operation.state = allocateLstmState(operation)
    operations[index] = operation
    const weightCount = countWeights(operation.kind, operation.inputCount, operation.outputCount)
    firstTap += i32(countTaps(operation.kind, operation.inputCount, operation.outputCount))
    weights += usize(weightCount) * WORD_BYTES
  }
  return operations
}

function runOperation(operation: Operation, clock: usize, frameCount: i32): void {
  if (isConvolution(operation.kind)) runConvolution(operation, clock, frameCount)
  else if (operation.kind === OperationKind.Lstm) runLstm(operation, clock, frameCount)
  else runElementwise(operation, clock, frameCount)
}
