import { MAX_CHUNK_FRAMES } from '../../protocol/limits'
import { interpolateLinear } from './math'

const INTERPOLATION_FRAMES = 4

/**
 * A ring buffer in which a delay of 1 is the sample written last, so a read before the frame's
 * write delays by exactly `delayFrames`. The start of the ring is mirrored after its end, so that
 * any span of up to `maxSpanFrames` is contiguous in memory. Delays are not range-checked.
 */
export class DelayLine {
  private samples: StaticArray<f32>
  private capacity: i32
  private mirrorFrames: i32
  private writeIndex: i32 = 0

  constructor(maxDelayFrames: i32, maxSpanFrames: i32 = MAX_CHUNK_FRAMES) {
    const mirrorFrames = maxSpanFrames + INTERPOLATION_FRAMES
    const capacity = max(maxDelayFrames + INTERPOLATION_FRAMES, mirrorFrames)
    this.samples = new StaticArray<f32>(capacity + mirrorFrames)
    this.capacity = capacity
    this.mirrorFrames = mirrorFrames
  }

  writeSample(sample: f32): void {
    const index = this.writeIndex
    unchecked((this.samples[index] = sample))
    if (index < this.mirrorFrames) unchecked((this.samples[index + this.capacity] = sample))
    this.writeIndex = index + 1 === this.capacity ? 0 : index + 1
  }

  /** `frameCount` is at most `maxSpanFrames`. */
  writeChunk(source: StaticArray<f32>, frameCount: i32): void {
    const index = this.writeIndex
    if (index < this.mirrorFrames || index + frameCount >= this.capacity) {
      this.writeWrappedChunk(changetype<usize>(source), frameCount)
      return
    }
    this.copyFrames(index, changetype<usize>(source), frameCount)
    this.writeIndex = index + frameCount
  }

  /** The address of the sample at `delayFrames`; newer samples follow it. */
  getSpanAddress(delayFrames: i32): usize {
    const index = this.writeIndex - delayFrames
    return changetype<usize>(this.samples) + (usize(index + (this.capacity & (index >> 31))) << 2)
  }

  readSample(delayFrames: i32): f32 {
    return load<f32>(this.getSpanAddress(delayFrames))
  }

  /** Copies the span that starts at `delayFrames`, which is at least `frameCount`. */
  readChunk(delayFrames: i32, destination: StaticArray<f32>, frameCount: i32): void {
    const source = this.getSpanAddress(delayFrames)
    memory.copy(changetype<usize>(destination), source, usize(frameCount) << 2)
  }

  /** `delayFrames` is at least 1. Loses up to 3 dB at a quarter of the sample rate. */
  readLinear(delayFrames: f32): f32 {
    const wholeFrames = i32(delayFrames)
    const address = this.getSpanAddress(wholeFrames + 1)
    const fraction = delayFrames - f32(wholeFrames)
    return interpolateLinear(load<f32>(address, 4), load<f32>(address), fraction)
  }

  /** Catmull-Rom. `delayFrames` is at least 2. Loses up to 1.1 dB at a quarter of the rate. */
  readCubic(delayFrames: f32): f32 {
    const wholeFrames = i32(delayFrames)
    const fraction = delayFrames - f32(wholeFrames)
    const address = this.getSpanAddress(wholeFrames + 2)
    const oldest = load<f32>(address)
    const older = load<f32>(address, 4)
    const newer = load<f32>(address, 8)
    const newest = load<f32>(address, 12)
    const linear = (older - newest) * 0.5
    const cubic = (oldest - newest) * 0.5 + (newer - older) * 1.5
    const quadratic = older - newer - linear - cubic
    return newer + fraction * (linear + fraction * (quadratic + fraction * cubic))
  }

  reset(): void {
    memory.fill(changetype<usize>(this.samples), 0, usize(this.samples.length) << 2)
    this.writeIndex = 0
  }

  private writeWrappedChunk(source: usize, frameCount: i32): void {
    const index = this.writeIndex
    const wrappedFrames = index + frameCount - this.capacity
    // Frames past the end of the ring land in the mirror, which is where their copies belong.
    this.copyFrames(index, source, frameCount)
    if (index < this.mirrorFrames) {
      this.copyFrames(index + this.capacity, source, min(frameCount, this.mirrorFrames - index))
    }
    if (wrappedFrames > 0) {
      this.copyFrames(0, source + (usize(frameCount - wrappedFrames) << 2), wrappedFrames)
    }
    this.writeIndex = wrappedFrames >= 0 ? wrappedFrames : index + frameCount
  }

  private copyFrames(index: i32, source: usize, frameCount: i32): void {
    const destination = changetype<usize>(this.samples) + (usize(index) << 2)
    memory.copy(destination, source, usize(frameCount) << 2)
  }
}
