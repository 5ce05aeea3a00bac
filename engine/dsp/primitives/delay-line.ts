import { MAX_CHUNK_FRAMES } from '../../protocol/limits'
import { scaleLanes } from './lane-math'
import { convertMillisecondsToWholeFrames } from './math'
import { copySpan } from './samples'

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
  private isEmpty: bool = true

  constructor(maxDelayFrames: i32, maxSpanFrames: i32 = MAX_CHUNK_FRAMES) {
    const mirrorFrames = maxSpanFrames + INTERPOLATION_FRAMES
    const capacity = max(maxDelayFrames + INTERPOLATION_FRAMES, mirrorFrames)
    this.samples = new StaticArray<f32>(capacity + mirrorFrames)
    this.capacity = capacity
    this.mirrorFrames = mirrorFrames
  }

  writeSample(sample: f32): void {
    const index = this.writeIndex
    this.isEmpty = false
    this.samples[index] = sample
    if (index < this.mirrorFrames) this.samples[index + this.capacity] = sample
    this.writeIndex = index + 1 === this.capacity ? 0 : index + 1
  }

  /** `frameCount` is at most `maxSpanFrames`. */
  writeChunk(source: StaticArray<f32>, frameCount: i32): void {
    const index = this.writeIndex
    this.isEmpty = false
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

  /** The sample at `delayFrames` and the three newer ones. */
  readLanes(delayFrames: i32): v128 {
    return v128.load(this.getSpanAddress(delayFrames))
  }

  /** Copies the span that starts at `delayFrames`, which is at least `frameCount`. */
  readChunk(delayFrames: i32, destination: StaticArray<f32>, frameCount: i32): void {
    const source = this.getSpanAddress(delayFrames)
    copySpan(changetype<usize>(destination), source, frameCount)
  }

  /**
   * Reads four consecutive frames, each at its own delay, with Catmull-Rom interpolation. The first
   * is `frameOffset` frames after the next one to be written. A fractional delay also reads the
   * two samples newer than itself, so those must have been written.
   */
  readCubicLanes(delayFrames: v128, frameOffset: i32): v128 {
    const wholeFrames = f32x4.floor(delayFrames)
    const spanStarts = i32x4.sub(i32x4(2, 1, 0, -1), i32x4.splat(frameOffset))
    const delays = i32x4.add(i32x4.trunc_sat_f32x4_s(wholeFrames), spanStarts)
    const first = this.readLanes(i32x4.extract_lane(delays, 0))
    const second = this.readLanes(i32x4.extract_lane(delays, 1))
    const third = this.readLanes(i32x4.extract_lane(delays, 2))
    const fourth = this.readLanes(i32x4.extract_lane(delays, 3))
    const earlyOlder = v128.shuffle<f32>(first, second, 0, 4, 1, 5)
    const lateOlder = v128.shuffle<f32>(third, fourth, 0, 4, 1, 5)
    const earlyNewer = v128.shuffle<f32>(first, second, 2, 6, 3, 7)
    const lateNewer = v128.shuffle<f32>(third, fourth, 2, 6, 3, 7)
    return interpolateCubic(
      v128.shuffle<f32>(earlyNewer, lateNewer, 2, 3, 6, 7),
      v128.shuffle<f32>(earlyNewer, lateNewer, 0, 1, 4, 5),
      v128.shuffle<f32>(earlyOlder, lateOlder, 2, 3, 6, 7),
      v128.shuffle<f32>(earlyOlder, lateOlder, 0, 1, 4, 5),
      f32x4.sub(delayFrames, wholeFrames)
    )
  }

  reset(): void {
    // The audio thread would otherwise clear each new line a second time.
    if (this.isEmpty) return
    this.isEmpty = true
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
    copySpan(destination, source, frameCount)
  }
}

/** A line from which every frame of a chunk just written can be read `maxMilliseconds` late. */
export function createDelayLine(maxMilliseconds: f32): DelayLine {
  return new DelayLine(convertMillisecondsToWholeFrames(maxMilliseconds) + MAX_CHUNK_FRAMES)
}

/** Interpolates from `start` to `end`, whose outer neighbours are `before` and `after`. */
export function interpolateCubic(
  before: v128,
  start: v128,
  end: v128,
  after: v128,
  fractions: v128
): v128 {
  const difference = f32x4.sub(end, start)
  const linear = scaleLanes(f32x4.sub(end, before), 0.5)
  const cubic = f32x4.sub(scaleLanes(f32x4.sub(after, before), 0.5), scaleLanes(difference, 1.5))
  const quadratic = f32x4.sub(f32x4.sub(difference, linear), cubic)
  const curvature = f32x4.add(quadratic, f32x4.mul(fractions, cubic))
  return f32x4.add(start, f32x4.mul(fractions, f32x4.add(linear, f32x4.mul(fractions, curvature))))
}
