import { MAX_CHUNK_FRAMES } from '../../protocol/limits'
import { getResamplerLookahead, Resampler } from '../primitives/resampler'
import { Network } from './network'

/** A short kernel: flat to 16 kHz at 44.1 kHz, and it rings for less than 0.25 ms. */
const ZERO_CROSSINGS = 10

/** Runs a network at its own rate inside a stream at the device's rate. */
export class ResampledNetwork {
  /** In device frames. The conversion back is delayed so that this is a whole number. */
  readonly latencyFrames: i32
  private readonly network: Network
  private readonly inputResampler: Resampler
  private readonly outputResampler: Resampler
  private readonly networkSamples: StaticArray<f32>

  constructor(network: Network, networkRate: i32, deviceRate: i32) {
    const inputDelay = getResamplerLookahead(deviceRate, networkRate, ZERO_CROSSINGS)
    const outputLookahead = getResamplerLookahead(networkRate, deviceRate, ZERO_CROSSINGS)
    const outputLatency = Math.ceil(f64(outputLookahead * deviceRate) / networkRate)
    const outputDelay = (outputLatency * networkRate) / deviceRate
    const networkFrames = (MAX_CHUNK_FRAMES * networkRate) / deviceRate + 1
    this.latencyFrames = inputDelay + i32(outputLatency)
    this.network = network
    this.networkSamples = new StaticArray<f32>(networkFrames)
    this.inputResampler = new Resampler(
      deviceRate,
      networkRate,
      ZERO_CROSSINGS,
      inputDelay,
      MAX_CHUNK_FRAMES
    )
    this.outputResampler = new Resampler(
      networkRate,
      deviceRate,
      ZERO_CROSSINGS,
      outputDelay,
      networkFrames
    )
    this.resetResamplers()
  }

  resetResamplers(): void {
    this.inputResampler.reset(0)
    this.outputResampler.reset(this.network.idleOutput)
  }

  process(samples: StaticArray<f32>, frameCount: i32): void {
    const networkSamples = changetype<usize>(this.networkSamples)
    this.inputResampler.write(changetype<usize>(samples), frameCount)
    const networkFrames = this.inputResampler.read(networkSamples, this.networkSamples.length)
    this.network.process(this.networkSamples, networkFrames)
    this.outputResampler.write(networkSamples, networkFrames)
    this.outputResampler.read(changetype<usize>(samples), frameCount)
  }
}
