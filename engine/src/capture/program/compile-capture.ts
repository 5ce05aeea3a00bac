import {
  CAPTURE_HEADER_WORDS,
  CaptureHeaderField,
  OperationField,
  OperationKind,
  TapField,
  WEIGHT_ALIGNMENT,
} from '../../../protocol/capture'
import type { Capture } from '../read-capture'
import { fuseLayers } from './fuse-layers'
import { INPUT_ROW, ProgramBuilder, type Operation } from './program-builder'
import { layOutRows, type RowPosition } from './row-layout'
import { createChannel, getTapDelay, getTapRow, scaleSignal, type Tap } from './signal'

export interface CompiledCapture {
  /** In the format of protocol/capture.ts. */
  program: Uint8Array
  sampleRate: number
  /** Whether it has state that settles only by running. */
  isRecurrent: boolean
}

/** `size` is from 0 to 1. Without `outputGain`, the program is marked as raw. */
export function compileCapture(
  capture: Capture,
  size: number,
  outputGain?: number
): CompiledCapture {
  const builder = new ProgramBuilder()
  const signal = capture.model.lower(builder, [createChannel(INPUT_ROW)], size)
  const [output] = builder.evaluate(scaleSignal(signal, outputGain ?? 1))
  const operations = fuseLayers(builder.operations, output)
  const { bufferLengths, positions } = layOutRows(operations, builder.rowCount, output)
  const taps = [INPUT_ROW, output, ...operations.flatMap(listOperationTaps)]
  const weights = Float32Array.from(operations.flatMap(listPaddedWeights))

  const header = new Int32Array(CAPTURE_HEADER_WORDS)
  header[CaptureHeaderField.SampleRate] = capture.sampleRate
  header[CaptureHeaderField.IsRaw] = Number(outputGain === undefined)
  header[CaptureHeaderField.BufferCount] = bufferLengths.length
  header[CaptureHeaderField.TapCount] = taps.length
  header[CaptureHeaderField.OperationCount] = operations.length
  header[CaptureHeaderField.WeightCount] = weights.length
  return {
    program: concatenateWords([
      header,
      new Int32Array(weights.buffer),
      Int32Array.from(bufferLengths),
      encodeTaps(taps, positions),
      encodeOperations(operations),
    ]),
    sampleRate: capture.sampleRate,
    isRecurrent: operations.some(({ kind }) => kind === OperationKind.Lstm),
  }
}

function listOperationTaps({ inputs, outputs, addends, sums }: Operation): Tap[] {
  return [...inputs, ...outputs, ...sums, ...addends]
}

function listPaddedWeights({ weights }: Operation): number[] {
  const paddedLength = Math.ceil(weights.length / WEIGHT_ALIGNMENT) * WEIGHT_ALIGNMENT
  return weights.concat(Array(paddedLength - weights.length).fill(0))
}

function encodeTaps(taps: Tap[], positions: RowPosition[]): Int32Array {
  const words = new Int32Array(taps.length * TapField.Count)
  taps.forEach((tap, index) => {
    const { bufferIndex, frameOffset, historyFrames } = positions[getTapRow(tap)]
    const start = index * TapField.Count
    words[start + TapField.BufferIndex] = bufferIndex
    words[start + TapField.FrameOffset] = frameOffset - getTapDelay(tap)
    words[start + TapField.HistoryFrames] = historyFrames - getTapDelay(tap)
  })
  return words
}

function encodeOperations(operations: Operation[]): Int32Array {
  const words = new Int32Array(operations.length * OperationField.Count)
  operations.forEach(({ kind, inputs, outputs }, index) => {
    const start = index * OperationField.Count
    words[start + OperationField.Kind] = kind
    words[start + OperationField.InputCount] = inputs.length
    words[start + OperationField.OutputCount] = outputs.length
  })
  return words
}

function concatenateWords(sections: Int32Array[]): Uint8Array {
  const words = new Int32Array(sections.reduce((total, { length }) => total + length, 0))
  let offset = 0
  for (const section of sections) {
    words.set(section, offset)
    offset += section.length
  }
  return new Uint8Array(words.buffer)
}
