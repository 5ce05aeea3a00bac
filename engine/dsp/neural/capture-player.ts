import { CaptureHeaderField } from '../../protocol/capture'
import { sampleRate } from '../context'
import { Network } from './network'
import { readHeader } from './program'
import { ResampledNetwork } from './resampled-network'

/** Plays a capture resource at the device's sample rate. It starts settled. */
export class CapturePlayer {
  private readonly program: usize
  private readonly network: Network
  private readonly resampled: ResampledNetwork | null
  private isSettled: bool = true

  /** The resource at `program` has passed `measureCapture`. */
  constructor(program: usize) {
    const network = new Network(program)
    const networkRate = readHeader(program, CaptureHeaderField.SampleRate)
    const deviceRate = i32(sampleRate)
    this.program = program
    this.network = network
    this.resampled =
      networkRate === deviceRate ? null : new ResampledNetwork(network, networkRate, deviceRate)
  }

  /** Processes up to `MAX_CHUNK_FRAMES` mono frames in place. */
  process(samples: StaticArray<f32>, frameCount: i32): void {
    const resampled = this.resampled
    if (resampled) resampled.process(samples, frameCount)
    else this.network.process(samples, frameCount)
    this.isSettled = false
  }

  reset(): void {
    if (this.isSettled) return
    const resampled = this.resampled
    this.network.reset()
    if (resampled) resampled.resetResamplers()
    this.isSettled = true
  }

  getLatencyFrames(): i32 {
    const resampled = this.resampled
    return resampled ? resampled.latencyFrames : 0
  }

  /** The constant output while the input is silent. */
  getIdleOutput(): f32 {
    return this.network.idleOutput
  }

  /** Whether the resource was prepared without levelling. */
  getIsRaw(): bool {
    return readHeader(this.program, CaptureHeaderField.IsRaw) !== 0
  }
}
