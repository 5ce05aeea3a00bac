import {
  CAPTURE_HEADER_WORDS,
  CaptureHeaderField,
  FIRST_OPERATION_TAP_INDEX,
  MAX_CAPTURE_SAMPLE_RATE,
  MAX_STATE_FRAMES,
  MIN_CAPTURE_SAMPLE_RATE,
  OperationField,
  PASS_FRAMES,
  TapField,
} from '../../protocol/capture'
import { WORD_BYTES } from '../primitives/lanes'
import { countTaps, countWeights, isValidShape } from './operation'

/** How far a buffer slides before it is rewound. */
export const SLACK_FRAMES = 4096

/** Upper bounds that include object headers, alignment and an LSTM's recurrent state. */
const BYTES_PER_BUFFER = (SLACK_FRAMES + PASS_FRAMES) * WORD_BYTES + 256
const BYTES_PER_TAP = 16
const BYTES_PER_OPERATION = 128

/**
 * Checks every size and offset of a capture resource. Returns an upper bound of the bytes that a
 * network allocates for it, or -1 if it is malformed. Everything else here assumes that it passed.
 */
export function measureCapture(program: usize, byteLength: i32): i32 {
  if (!hasValidHeader(program, byteLength)) return -1
  const stateFrames = countStateFrames(program)
  if (stateFrames > MAX_STATE_FRAMES) return -1
  if (!hasValidTaps(program) || !hasValidOperations(program)) return -1
  const byteCount =
    stateFrames * WORD_BYTES +
    i64(readHeader(program, CaptureHeaderField.BufferCount)) * BYTES_PER_BUFFER +
    i64(readHeader(program, CaptureHeaderField.TapCount)) * BYTES_PER_TAP +
    i64(readHeader(program, CaptureHeaderField.OperationCount)) * BYTES_PER_OPERATION
  return byteCount > i32.MAX_VALUE / 2 ? -1 : i32(byteCount)
}

export function readHeader(program: usize, field: CaptureHeaderField): i32 {
  return load<i32>(program + field * WORD_BYTES)
}

export function readBufferFrames(program: usize, index: i32): i32 {
  return load<i32>(locateBufferLengths(program) + index * WORD_BYTES)
}

export function readTap(program: usize, index: i32, field: TapField): i32 {
  return load<i32>(locateTaps(program) + (index * TapField.Count + field) * WORD_BYTES)
}

export function readOperation(program: usize, index: i32, field: OperationField): i32 {
  return load<i32>(locateOperations(program) + (index * OperationField.Count + field) * WORD_BYTES)
}

export function locateWeights(program: usize): usize {
  return program + CAPTURE_HEADER_WORDS * WORD_BYTES
}

function locateBufferLengths(program: usize): usize {
  return locateWeights(program) + readHeader(program, CaptureHeaderField.WeightCount) * WORD_BYTES
}

function locateTaps(program: usize): usize {
  const bufferCount = readHeader(program, CaptureHeaderField.BufferCount)
  return locateBufferLengths(program) + bufferCount * WORD_BYTES
}

function locateOperations(program: usize): usize {
  const tapCount = readHeader(program, CaptureHeaderField.TapCount)
  return locateTaps(program) + tapCount * TapField.Count * WORD_BYTES
}

function hasValidHeader(program: usize, byteLength: i32): bool {
  if (byteLength < CAPTURE_HEADER_WORDS * WORD_BYTES) return false
  const captureRate = readHeader(program, CaptureHeaderField.SampleRate)
  if (captureRate < MIN_CAPTURE_SAMPLE_RATE || captureRate > MAX_CAPTURE_SAMPLE_RATE) return false
  const wordCount =
    i64(CAPTURE_HEADER_WORDS) +
    widenUnsigned(readHeader(program, CaptureHeaderField.BufferCount)) +
    widenUnsigned(readHeader(program, CaptureHeaderField.TapCount)) * TapField.Count +
    widenUnsigned(readHeader(program, CaptureHeaderField.OperationCount)) * OperationField.Count +
    widenUnsigned(readHeader(program, CaptureHeaderField.WeightCount))
  return wordCount * WORD_BYTES === byteLength
}

function countStateFrames(program: usize): i64 {
  let frameCount: i64 = 0
  for (let index = 0; index < readHeader(program, CaptureHeaderField.BufferCount); index++) {
    frameCount += widenUnsigned(readBufferFrames(program, index))
  }
  return frameCount
}

function hasValidTaps(program: usize): bool {
  const bufferCount = readHeader(program, CaptureHeaderField.BufferCount)
  for (let index = 0; index < readHeader(program, CaptureHeaderField.TapCount); index++) {
    const bufferIndex = readTap(program, index, TapField.BufferIndex)
    const frameOffset = readTap(program, index, TapField.FrameOffset)
    const historyFrames = readTap(program, index, TapField.HistoryFrames)
    if (bufferIndex < 0 || bufferIndex >= bufferCount) return false
    if (historyFrames < 0 || historyFrames > frameOffset) return false
    if (frameOffset > readBufferFrames(program, bufferIndex) - PASS_FRAMES) return false
  }
  return true
}

function hasValidOperations(program: usize): bool {
  let remainingTaps: i64 = readHeader(program, CaptureHeaderField.TapCount)
  let remainingWeights: i64 = readHeader(program, CaptureHeaderField.WeightCount)
  remainingTaps -= FIRST_OPERATION_TAP_INDEX
  for (let index = 0; index < readHeader(program, CaptureHeaderField.OperationCount); index++) {
    const kind = readOperation(program, index, OperationField.Kind)
    const inputCount = readOperation(program, index, OperationField.InputCount)
    const outputCount = readOperation(program, index, OperationField.OutputCount)
    if (!isValidShape(kind, inputCount, outputCount)) return false
    remainingTaps -= countTaps(kind, inputCount, outputCount)
    remainingWeights -= countWeights(kind, inputCount, outputCount)
    if (remainingTaps < 0 || remainingWeights < 0) return false
  }
  return remainingTaps === 0 && remainingWeights === 0
}

/** A negative count becomes a huge one, which then fails its upper limit. */
function widenUnsigned(count: i32): i64 {
  return i64(count) & 0xffffffff
}
