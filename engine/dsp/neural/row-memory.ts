import { CaptureHeaderField, PASS_FRAMES, TapField } from '../../protocol/capture'
import { LANE_COUNT, VECTOR_BYTES, WORD_BYTES } from '../primitives/lanes'
import { readBufferFrames, readHeader, readTap, SLACK_FRAMES } from './program'

const CACHE_LINE_BYTES = 64

/** Consecutive rows that slide through one allocation. */
class SlidingBuffer {
  readonly storageStart: usize
  readonly byteLength: usize
  /** The distance from `storageStart` to the first row. */
  byteOffset: usize = 0

  constructor(frameCount: i32) {
    const byteLength = frameCount * WORD_BYTES
    const slackBytes = (SLACK_FRAMES + PASS_FRAMES) * WORD_BYTES
    const storage = new StaticArray<u8>(byteLength + slackBytes + CACHE_LINE_BYTES)
    this.storageStart = (changetype<usize>(storage) + CACHE_LINE_BYTES - 1) & -CACHE_LINE_BYTES
    this.byteLength = byteLength
  }
}

/**
 * The rows of one network. All rows slide forward together, each writing over the expired history
 * of another, so a tap's address is always its entry in the tap table plus `clock`. Kernels never
 * wrap around, and no address is computed per pass.
 */
export class RowMemory {
  /** The bytes that the rows have advanced, modulo 2^32. */
  clock: usize = 0
  private readonly program: usize
  private readonly buffers: StaticArray<SlidingBuffer>
  /** Padded to whole vectors. */
  private readonly tapTable: StaticArray<usize>

  constructor(program: usize) {
    const tapCount = readHeader(program, CaptureHeaderField.TapCount)
    this.program = program
    this.tapTable = new StaticArray<usize>((tapCount + LANE_COUNT - 1) & -LANE_COUNT)
    this.buffers = new StaticArray<SlidingBuffer>(
      readHeader(program, CaptureHeaderField.BufferCount)
    )
    for (let index = 0; index < this.buffers.length; index++) {
      const buffer = new SlidingBuffer(readBufferFrames(program, index))
      // Staggered starts put the rewinds in different passes.
      const passIndex = (index * (SLACK_FRAMES / PASS_FRAMES)) / this.buffers.length
      buffer.byteOffset = passIndex * PASS_FRAMES * WORD_BYTES
      this.buffers[index] = buffer
    }
    for (let index = 0; index < tapCount; index++) {
      const buffer = this.buffers[readTap(program, index, TapField.BufferIndex)]
      const tapOffset = readTap(program, index, TapField.FrameOffset) * WORD_BYTES
      this.tapTable[index] = buffer.storageStart + buffer.byteOffset + tapOffset
    }
  }

  locateTapEntry(tapIndex: i32): usize {
    return changetype<usize>(this.tapTable) + tapIndex * WORD_BYTES
  }

  locateSamples(tapIndex: i32): usize {
    return this.tapTable[tapIndex] + this.clock
  }

  /** Copies a tap's current frame over the history that precedes it. */
  fillHistory(tapIndex: i32): void {
    const end = this.locateSamples(tapIndex)
    const values = v128.load32_splat(end)
    let address = end - readTap(this.program, tapIndex, TapField.HistoryFrames) * WORD_BYTES
    for (; address + VECTOR_BYTES <= end; address += VECTOR_BYTES) v128.store(address, values)
    for (; address < end; address += WORD_BYTES) v128.store32_lane(address, values, 0)
  }

  /** `frameCount` is at most `PASS_FRAMES`. */
  advance(frameCount: i32): void {
    this.clock += frameCount * WORD_BYTES
    for (let index = 0; index < this.buffers.length; index++) {
      const buffer = this.buffers[index]
      buffer.byteOffset += frameCount * WORD_BYTES
      if (buffer.byteOffset >= usize(SLACK_FRAMES * WORD_BYTES)) this.rewind(buffer)
    }
  }

  private rewind(buffer: SlidingBuffer): void {
    const distance = buffer.byteOffset
    const byteLength = buffer.byteLength
    const firstEntry = i32x4.splat(i32(buffer.storageStart + distance - this.clock))
    const byteLengths = i32x4.splat(i32(byteLength))
    const distances = i32x4.splat(i32(distance))
    const tableEnd = this.locateTapEntry(this.tapTable.length)
    for (let address = this.locateTapEntry(0); address < tableEnd; address += VECTOR_BYTES) {
      const entries = v128.load(address)
      const isInBuffer = i32x4.lt_u(i32x4.sub(entries, firstEntry), byteLengths)
      v128.store(address, i32x4.sub(entries, v128.and(isInBuffer, distances)))
    }
    memory.copy(buffer.storageStart, buffer.storageStart + distance, byteLength)
    buffer.byteOffset = 0
  }
}
