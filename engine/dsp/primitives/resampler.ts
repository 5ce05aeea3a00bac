import { sumLanes } from './lanes'

/** About 80 dB of stopband attenuation. */
const KAISER_BETA: f64 = 8
const KAISER_PEAK = computeBesselI0(KAISER_BETA)
/** Kernels per zero crossing. Linear interpolation between them is accurate to about -80 dB. */
const PHASES_PER_ZERO_CROSSING: f64 = 64
const OFFLINE_ZERO_CROSSINGS = 32
const OFFLINE_CHUNK_FRAMES = 4096

/** A streaming windowed-sinc converter between two sample rates, with linear phase. */
export class Resampler {
  /** May change between reads. The cutoff stays at that of the constructor's rates. */
  inputRate: i32
  private readonly outputRate: i32
  private readonly delayFrames: f64
  private readonly tapCount: i32
  private readonly phaseCount: i32
  private readonly kernels: StaticArray<f32>
  private readonly buffer: StaticArray<f32>
  private bufferedFrames: i32 = 0
  /** The next output's distance past an input frame, in units of 1 / `outputRate` frames. */
  private remainder: i32 = 0

  /**
   * The kernel spans `zeroCrossingCount` frames of the lower rate on each side. The output lags by
   * `delayFrames` input frames; from `getResamplerLookahead` up, it keeps pace with the input. At
   * most `capacityFrames` input frames may be written and not yet read.
   */
  constructor(
    inputRate: i32,
    outputRate: i32,
    zeroCrossingCount: i32,
    delayFrames: f64,
    capacityFrames: i32
  ) {
    const tapCount = 2 * getResamplerLookahead(inputRate, outputRate, zeroCrossingCount)
    const bandwidth = getBandwidth(inputRate, outputRate)
    const phaseCount = i32(Math.ceil(PHASES_PER_ZERO_CROSSING * bandwidth))
    this.inputRate = inputRate
    this.outputRate = outputRate
    this.delayFrames = delayFrames
    this.tapCount = tapCount
    this.phaseCount = phaseCount
    this.kernels = createKernels(tapCount, phaseCount, bandwidth)
    this.buffer = new StaticArray<f32>(tapCount + i32(Math.ceil(delayFrames)) + capacityFrames)
    this.reset(0)
  }

  /** Restarts as if the input had always been `level`. */
  reset(level: f32): void {
    const wholeDelay = Math.ceil(this.delayFrames)
    this.remainder = i32(Math.round((wholeDelay - this.delayFrames) * this.outputRate))
    this.bufferedFrames = this.tapCount / 2 - 1 + i32(wholeDelay)
    this.buffer.fill(level, 0, this.bufferedFrames)
  }

  write(samples: usize, frameCount: i32): void {
    const destination = changetype<usize>(this.buffer) + this.bufferedFrames * sizeof<f32>()
    memory.copy(destination, samples, frameCount * sizeof<f32>())
    this.bufferedFrames += frameCount
  }

  /** Produces as many frames as the input allows, up to `maxFrames`, and returns their count. */
  read(samples: usize, maxFrames: i32): i32 {
    const buffer = changetype<usize>(this.buffer)
    let firstTap = 0
    let frame = 0
    for (; frame < maxFrames && firstTap + this.tapCount <= this.bufferedFrames; frame++) {
      const value = this.interpolate(buffer + firstTap * sizeof<f32>())
      store<f32>(samples + frame * sizeof<f32>(), value)
      this.remainder += this.inputRate
      for (; this.remainder >= this.outputRate; this.remainder -= this.outputRate) firstTap++
    }
    this.bufferedFrames -= firstTap
    memory.copy(buffer, buffer + firstTap * sizeof<f32>(), this.bufferedFrames * sizeof<f32>())
    return frame
  }

  private interpolate(taps: usize): f32 {
    const phase = f64(this.remainder * this.phaseCount) / this.outputRate
    const kernelBytes = usize(this.tapCount) * sizeof<f32>()
    const kernel = changetype<usize>(this.kernels) + usize(i32(phase)) * kernelBytes
    let earlier = f32x4.splat(0)
    let later = earlier
    for (let offset: usize = 0; offset < kernelBytes; offset += sizeof<v128>()) {
      const samples = v128.load(taps + offset)
      earlier = f32x4.add(earlier, f32x4.mul(samples, v128.load(kernel + offset)))
      later = f32x4.add(later, f32x4.mul(samples, v128.load(kernel + kernelBytes + offset)))
    }
    const fraction = f32x4.splat(f32(phase - Math.floor(phase)))
    return sumLanes(f32x4.add(earlier, f32x4.mul(f32x4.sub(later, earlier), fraction)))
  }
}

/** The input frames that the kernel reaches ahead. It is even, so kernels are whole vectors. */
export function getResamplerLookahead(
  inputRate: i32,
  outputRate: i32,
  zeroCrossingCount: i32
): i32 {
  return 2 * i32(Math.ceil(f64(zeroCrossingCount) / getBandwidth(inputRate, outputRate) / 2))
}

/** Converts a whole signal with a long kernel and no delay. It allocates, so it is for tasks. */
export function resampleSignal(
  input: StaticArray<f32>,
  inputRate: i32,
  outputRate: i32
): StaticArray<f32> {
  const output = new StaticArray<f32>(i32(Math.ceil((f64(input.length) * outputRate) / inputRate)))
  const chunk = new StaticArray<f32>(OFFLINE_CHUNK_FRAMES)
  const resampler = new Resampler(inputRate, outputRate, OFFLINE_ZERO_CROSSINGS, 0, chunk.length)
  for (let inputFrame = 0, outputFrame = 0; outputFrame < output.length;) {
    for (let index = 0; index < chunk.length; index++, inputFrame++) {
      chunk[index] = inputFrame < input.length ? input[inputFrame] : 0
    }
    resampler.write(changetype<usize>(chunk), chunk.length)
    const destination = changetype<usize>(output) + outputFrame * sizeof<f32>()
    outputFrame += resampler.read(destination, output.length - outputFrame)
  }
  return output
}

/** sinc(`position`) under a Kaiser window that ends `zeroCrossingCount` to each side of 0. */
export function computeWindowedSinc(position: f64, zeroCrossingCount: f64): f64 {
  if (position === 0) return 1
  const ratio = position / zeroCrossingCount
  if (Math.abs(ratio) > 1) return 0
  const window = computeBesselI0(KAISER_BETA * Math.sqrt(1 - ratio * ratio)) / KAISER_PEAK
  return (window * Math.sin(Math.PI * position)) / (Math.PI * position)
}

/** The cutoff as a fraction of the input's Nyquist frequency. */
function getBandwidth(inputRate: i32, outputRate: i32): f64 {
  return Math.min(1, f64(outputRate) / inputRate)
}

/** Each kernel sums to 1, so that a constant input does not become a tone. */
function createKernels(tapCount: i32, phaseCount: i32, bandwidth: f64): StaticArray<f32> {
  const kernels = new StaticArray<f32>((phaseCount + 1) * tapCount)
  const zeroCrossingCount = f64(tapCount / 2) * bandwidth
  for (let phase = 0; phase <= phaseCount; phase++) {
    const start = phase * tapCount
    const center = f64(tapCount / 2 - 1) + f64(phase) / phaseCount
    let sum: f64 = 0
    for (let tap = 0; tap < tapCount; tap++) {
      const value = computeWindowedSinc((f64(tap) - center) * bandwidth, zeroCrossingCount)
      kernels[start + tap] = f32(value)
      sum += value
    }
    for (let tap = 0; tap < tapCount; tap++) kernels[start + tap] /= f32(sum)
  }
  return kernels
}

function computeBesselI0(value: f64): f64 {
  const quarterSquare = (value * value) / 4
  let sum: f64 = 1
  for (let order = 1, term: f64 = 1; term > sum * 1e-9; order++) {
    term *= quarterSquare / f64(order * order)
    sum += term
  }
  return sum
}
