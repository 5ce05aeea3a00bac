import { MAX_CHUNK_FRAMES } from '../../protocol/limits'
import { DelayLine } from './delay-line'
import { VECTOR_BYTES, multiplyAdd, sumLanes } from './lanes'
import { computeWindowedSinc } from './resampler'

const KERNEL_FRAMES = 16
/** The cutoff as a fraction of the Nyquist frequency, just above which the stopband starts. */
const BANDWIDTH = 0.8
const TILE_FRAMES = 4

export const OVERSAMPLER_LATENCY_FRAMES = KERNEL_FRAMES - 1

/** Linear-phase polyphase interpolation and decimation. `factor` is a multiple of 4. */
export class Oversampler {
  /** `factor` samples per frame: written by `upsample`, read by `downsample`. */
  readonly samples: StaticArray<f32>
  readonly factor: i32
  private kernel: StaticArray<f32>
  private inputHistory: DelayLine
  private outputHistory: DelayLine

  constructor(factor: i32) {
    const spanFrames = MAX_CHUNK_FRAMES + KERNEL_FRAMES
    this.samples = new StaticArray<f32>(MAX_CHUNK_FRAMES * factor)
    this.factor = factor
    this.kernel = createKernel(factor)
    this.inputHistory = new DelayLine(spanFrames, spanFrames)
    this.outputHistory = new DelayLine(spanFrames * factor, spanFrames * factor)
  }

  upsample(input: StaticArray<f32>, frameCount: i32): void {
    this.inputHistory.writeChunk(input, frameCount)
    const chunk =
      this.inputHistory.getSpanAddress(frameCount + KERNEL_FRAMES) + (KERNEL_FRAMES << 2)
    const stride = usize(this.factor) << 2
    for (let frame = 0; frame < frameCount; frame += TILE_FRAMES) {
      const destination = changetype<usize>(this.samples) + usize(frame) * stride
      for (let phase: usize = 0; phase < stride; phase += VECTOR_BYTES) {
        const kernel = changetype<usize>(this.kernel) + phase
        interpolateTile(chunk + (usize(frame) << 2), kernel, stride, destination + phase)
      }
    }
  }

  /** Overwrites `output` up to the next multiple of 4 frames. */
  downsample(output: StaticArray<f32>, frameCount: i32): void {
    this.outputHistory.writeChunk(this.samples, frameCount * this.factor)
    const span = this.outputHistory.getSpanAddress((frameCount + KERNEL_FRAMES - 1) * this.factor)
    const stride = usize(this.factor) << 2
    const gain = f32x4.splat(f32(1) / f32(this.factor))
    for (let frame = 0; frame < frameCount; frame += TILE_FRAMES) {
      const sums = decimateTile(
        span + usize(frame) * stride,
        changetype<usize>(this.kernel),
        stride
      )
      v128.store(changetype<usize>(output) + (usize(frame) << 2), f32x4.mul(sums, gain))
    }
  }

  reset(): void {
    this.inputHistory.reset()
    this.outputHistory.reset()
  }
}

/** Each phase sums to 1, which puts a null on every image of the lowest frequencies. */
function createKernel(factor: i32): StaticArray<f32> {
  const kernel = new StaticArray<f32>(KERNEL_FRAMES * factor)
  const halfWidth = f64(KERNEL_FRAMES / 2)
  for (let phase = 0; phase < factor; phase++) {
    let sum: f32 = 0
    for (let index = phase; index < kernel.length; index += factor) {
      const offset = f64(index) / f64(factor) - halfWidth
      kernel[index] = f32(computeWindowedSinc(offset * BANDWIDTH, halfWidth * BANDWIDTH))
      sum += kernel[index]
    }
    for (let index = phase; index < kernel.length; index += factor) kernel[index] /= sum
  }
  return kernel
}

/** Four phases of four consecutive frames. */
function interpolateTile(input: usize, kernel: usize, stride: usize, destination: usize): void {
  let first = f32x4.splat(0)
  let second = first
  let third = first
  let fourth = first
  for (let tap = 0; tap < KERNEL_FRAMES; tap++, input -= 4, kernel += stride) {
    const weights = v128.load(kernel)
    first = multiplyAdd(weights, v128.load32_splat(input), first)
    second = multiplyAdd(weights, v128.load32_splat(input, 4), second)
    third = multiplyAdd(weights, v128.load32_splat(input, 8), third)
    fourth = multiplyAdd(weights, v128.load32_splat(input, 12), fourth)
  }
  v128.store(destination, first)
  v128.store(destination + stride, second)
  v128.store(destination + stride * 2, third)
  v128.store(destination + stride * 3, fourth)
}

/** Four consecutive frames. */
function decimateTile(input: usize, kernel: usize, stride: usize): v128 {
  let first = f32x4.splat(0)
  let second = first
  let third = first
  let fourth = first
  for (const end = kernel + stride * KERNEL_FRAMES; kernel < end; kernel += 16, input += 16) {
    const weights = v128.load(kernel)
    first = multiplyAdd(weights, v128.load(input), first)
    second = multiplyAdd(weights, v128.load(input + stride), second)
    third = multiplyAdd(weights, v128.load(input + stride * 2), third)
    fourth = multiplyAdd(weights, v128.load(input + stride * 3), fourth)
  }
  return f32x4(sumLanes(first), sumLanes(second), sumLanes(third), sumLanes(fourth))
}
