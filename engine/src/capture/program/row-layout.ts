import { MEGABYTE } from '@tonekiln/rig/limits'
import { MAX_STATE_FRAMES, PASS_FRAMES } from '../../../protocol/capture'
import { createRefusal } from '../refusal'
import { INPUT_ROW, type Operation } from './program-builder'
import { getTapDelay, getTapRow, type Tap } from './signal'

export interface RowPosition {
  bufferIndex: number
  /** The offset of the current frame. The row's history precedes it. */
  frameOffset: number
  historyFrames: number
}

export interface RowLayout {
  bufferLengths: number[]
  positions: RowPosition[]
}

/** A rewind copies one buffer, so this bounds the extra cost of the slowest pass. */
const PREFERRED_BUFFER_FRAMES = 8192
const CACHE_LINE_FRAMES = 16

/** Gives each row a position. A row without history reuses the position of one that has expired. */
export function layOutRows(operations: Operation[], rowCount: number, output: Tap): RowLayout {
  const { histories, lastReads } = analyzeRows(operations, rowCount, output)
  const bufferLengths: number[] = []
  const positions = new Array<RowPosition>(rowCount)
  const freePositions: RowPosition[] = []
  positions[INPUT_ROW] = appendRow(bufferLengths, histories[INPUT_ROW])
  operations.forEach(({ inputs, outputs, addends, sums }, operationIndex) => {
    for (const row of [...outputs, ...sums]) {
      const reused = histories[row] === 0 ? freePositions.pop() : undefined
      positions[row] = reused ?? appendRow(bufferLengths, histories[row])
    }
    for (const row of new Set([...inputs, ...addends, ...outputs, ...sums].map(getTapRow))) {
      if (histories[row] === 0 && lastReads[row] <= operationIndex)
        freePositions.push(positions[row])
    }
  })
  if (bufferLengths.reduce((total, length) => total + length) > MAX_STATE_FRAMES) {
    const megabytes = (MAX_STATE_FRAMES * Float32Array.BYTES_PER_ELEMENT) / MEGABYTE
    throw createRefusal(`It needs too much memory to play. Limit: ${megabytes} MB`)
  }
  return { bufferLengths, positions }
}

function analyzeRows(operations: Operation[], rowCount: number, output: Tap) {
  const histories = new Int32Array(rowCount)
  const lastReads = new Int32Array(rowCount)
  const reads = [...operations.map(({ inputs, addends }) => [...inputs, ...addends]), [output]]
  reads.forEach((taps, operationIndex) => {
    for (const tap of taps) {
      const row = getTapRow(tap)
      histories[row] = Math.max(histories[row], getTapDelay(tap))
      lastReads[row] = operationIndex
    }
  })
  return { histories, lastReads }
}

/** An odd number of cache lines per row spreads the rows of a layer over all cache sets. */
function appendRow(bufferLengths: number[], historyFrames: number): RowPosition {
  const lineCount = Math.ceil((historyFrames + PASS_FRAMES) / CACHE_LINE_FRAMES) | 1
  if ((bufferLengths.at(-1) ?? Infinity) >= PREFERRED_BUFFER_FRAMES) bufferLengths.push(0)
  const bufferIndex = bufferLengths.length - 1
  bufferLengths[bufferIndex] += lineCount * CACHE_LINE_FRAMES
  return { bufferIndex, frameOffset: bufferLengths[bufferIndex] - PASS_FRAMES, historyFrames }
}
