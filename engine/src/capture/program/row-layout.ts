import { MEGABYTE } from '@tonekiln/rig/limits'
import { MAX_OVERRUN_FRAMES, MAX_STATE_FRAMES, PASS_FRAMES } from '../../../protocol/capture'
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

/** Rows that are not live at the same time in a pass, each placed before the previous one. */
interface RowStack {
  /** The distance from the first row's current frame back to that of the next row to be placed. */
  depthFrames: number
  rows: { row: number; depthFrames: number }[]
}

/** A rewind copies one buffer, so this bounds the extra cost of the slowest pass. */
const PREFERRED_BUFFER_FRAMES = 8192
const CACHE_LINE_FRAMES = 16

/**
 * Gives each row a position. After a row's last read in a pass, as many of its oldest frames as the
 * pass computes have expired. A later row is written over them while they are still in the cache.
 */
export function layOutRows(operations: Operation[], rowCount: number, output: Tap): RowLayout {
  const { histories, lastReads } = analyzeRows(operations, rowCount, output)
  const bufferLengths: number[] = []
  const positions = new Array<RowPosition>(rowCount)
  for (const stack of stackRows(operations, histories, lastReads)) {
    const { bufferIndex, frameOffset } = appendStack(bufferLengths, stack)
    for (const { row, depthFrames } of stack.rows) {
      positions[row] = {
        bufferIndex,
        frameOffset: frameOffset - depthFrames,
        historyFrames: histories[row],
      }
    }
  }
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

function stackRows(operations: Operation[], histories: Int32Array, lastReads: Int32Array) {
  const stacksByRow: Record<number, RowStack> = {}
  const freeStacks: RowStack[] = []

  function placeRow(row: number): void {
    const stack = freeStacks.pop() ?? { depthFrames: 0, rows: [] }
    stack.rows.push({ row, depthFrames: stack.depthFrames })
    if (histories[row] > 0) {
      stack.depthFrames += countCacheLines(histories[row] + MAX_OVERRUN_FRAMES) * CACHE_LINE_FRAMES
    }
    stacksByRow[row] = stack
  }

  placeRow(INPUT_ROW)
  operations.forEach(({ inputs, outputs, addends, sums }, operationIndex) => {
    for (const row of [...outputs, ...sums]) placeRow(row)
    for (const row of new Set([...inputs, ...addends, ...outputs, ...sums].map(getTapRow))) {
      const stack = stacksByRow[row]
      if (lastReads[row] <= operationIndex && stack.depthFrames < PREFERRED_BUFFER_FRAMES) {
        freeStacks.push(stack)
      }
    }
  })
  return new Set(Object.values(stacksByRow))
}

/** An odd number of cache lines per stack spreads the rows of a layer over all cache sets. */
function appendStack(bufferLengths: number[], { depthFrames }: RowStack) {
  const lineCount = countCacheLines(depthFrames + PASS_FRAMES) | 1
  if ((bufferLengths.at(-1) ?? Infinity) >= PREFERRED_BUFFER_FRAMES) bufferLengths.push(0)
  const bufferIndex = bufferLengths.length - 1
  bufferLengths[bufferIndex] += lineCount * CACHE_LINE_FRAMES
  return { bufferIndex, frameOffset: bufferLengths[bufferIndex] - PASS_FRAMES }
}

function countCacheLines(frameCount: number): number {
  return Math.ceil(frameCount / CACHE_LINE_FRAMES)
}
