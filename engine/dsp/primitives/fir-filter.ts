import { MAX_CHUNK_FRAMES } from '../../protocol/limits'
import { DelayLine } from './delay-line'
import { multiplyAdd } from './lanes'

const TILE_FRAMES = 16

/** Direct convolution. One written chunk can be read through several sets of taps. */
export class FirFilter {
  private history: DelayLine
  private tapCount: i32

  constructor(tapCount: i32) {
    this.history = new DelayLine(tapCount + MAX_CHUNK_FRAMES, tapCount + MAX_CHUNK_FRAMES)
    this.tapCount = tapCount
  }

  writeChunk(input: StaticArray<f32>, frameCount: i32): void {
    this.history.writeChunk(input, frameCount)
  }

  /** Filters the chunk written last. Overwrites `output` up to the next multiple of 16 frames. */
  readChunk(taps: usize, output: StaticArray<f32>, frameCount: i32): void {
    const tapBytes = usize(this.tapCount) << 2
    const chunk = this.history.getSpanAddress(frameCount + this.tapCount) + tapBytes
    for (let frame = 0; frame < frameCount; frame += TILE_FRAMES) {
      let first = f32x4.splat(0)
      let second = first
      let third = first
      let fourth = first
      let input = chunk + (usize(frame) << 2)
      for (let tap = taps; tap < taps + tapBytes; tap += 4, input -= 4) {
        const weight = v128.load32_splat(tap)
        first = multiplyAdd(weight, v128.load(input), first)
        second = multiplyAdd(weight, v128.load(input, 16), second)
        third = multiplyAdd(weight, v128.load(input, 32), third)
        fourth = multiplyAdd(weight, v128.load(input, 48), fourth)
      }
      const destination = changetype<usize>(output) + (usize(frame) << 2)
      v128.store(destination, first)
      v128.store(destination, second, 16)
      v128.store(destination, third, 32)
      v128.store(destination, fourth, 48)
    }
  }

  reset(): void {
    this.history.reset()
  }
}
