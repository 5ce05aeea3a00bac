import { encodeFields } from '../packets'
import { runTask } from '../tasks'
import type { OfflineTransport } from '../transport'
import type { FrameSource } from './paged-audio'

/** Longer than one side of the resampler's kernel at the lowest sample rate. */
const MARGIN_SECONDS = 0.005
const MIN_PERIODS_PER_SECOND = 25

/** False for a pair such as 44,101 and 48,000 Hz, where each read converts seconds of audio. */
export function canResampleCheaply(sourceRate: number, outputRate: number): boolean {
  return findGreatestCommonDivisor(sourceRate, outputRate) >= MIN_PERIODS_PER_SECOND
}

/** Converts `source` to the transport's rate as it is read. Pieces join without a discontinuity. */
export function resampleSource(
  source: FrameSource,
  sourceRate: number,
  transport: OfflineTransport
): FrameSource {
  // The frames of both rates coincide once a period, so each conversion starts at such a frame.
  const periodsPerSecond = findGreatestCommonDivisor(sourceRate, transport.sampleRate)
  const inputPeriod = sourceRate / periodsPerSecond
  const outputPeriod = transport.sampleRate / periodsPerSecond
  const marginPeriods = Math.ceil(MARGIN_SECONDS * periodsPerSecond)
  const totalFrames = Math.ceil((source.frameCount * outputPeriod) / inputPeriod)

  async function resampleChannel(samples: Float32Array): Promise<Float32Array> {
    const bytes = new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength)
    const output = await runTask(transport, 'resample-audio', encodeFields([sourceRate, bytes]))
    return new Float32Array(output.buffer)
  }

  async function readFrames(startFrame: number, frameCount: number): Promise<Float32Array[]> {
    const firstPeriod = Math.max(0, Math.floor(startFrame / outputPeriod) - marginPeriods)
    const endPeriod = Math.ceil((startFrame + frameCount) / outputPeriod) + marginPeriods
    const inputFrames = (endPeriod - firstPeriod) * inputPeriod
    const inputs = await source.readFrames(firstPeriod * inputPeriod, inputFrames)
    const outputs = await Promise.all(inputs.map(resampleChannel))
    const offset = startFrame - firstPeriod * outputPeriod
    return outputs.map((samples) => samples.subarray(offset, offset + frameCount))
  }

  return {
    channelCount: source.channelCount,
    frameCount: totalFrames,
    original: source,
    readFrames,
  }
}

function findGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : findGreatestCommonDivisor(second, first % second)
}
