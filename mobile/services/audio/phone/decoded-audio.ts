import type { FrameSource } from '@tonekiln/engine/streaming/paged-audio'
import { resampleSource } from '@tonekiln/engine/streaming/resample-source'
import type { ByteSource } from '@tonekiln/rig/archive/byte-source'
import type { TonekilnEngineModule } from '@/modules/tonekiln-audio'
import { checkDuration, type DecodedAudio, type DecodeOptions } from '../audio-decoder'
import { openOfflineTransport } from './offline-transport'

/** A file of f32 samples for each channel. */
export interface ChannelFiles {
  channels: ByteSource[]
  sampleRate: number
  remove(): void
}

const SAMPLE_BYTES = Float32Array.BYTES_PER_ELEMENT

/** Reads and resamples on demand, so that a long track costs no memory. */
export async function openDecodedAudio(
  engineModule: TonekilnEngineModule,
  files: ChannelFiles,
  { sampleRate, maxDurationSeconds }: DecodeOptions
): Promise<DecodedAudio> {
  const source = createFileFrameSource(files.channels)
  checkDuration(source.frameCount / files.sampleRate, maxDurationSeconds)
  if (files.sampleRate === sampleRate) return { ...source, dispose: files.remove }
  const transport = await openOfflineTransport(engineModule, sampleRate, console.error)
  return {
    ...resampleSource(source, files.sampleRate, transport),
    dispose() {
      transport.dispose()
      files.remove()
    },
  }
}

function createFileFrameSource(channels: ByteSource[]): FrameSource {
  const totalFrames = channels[0].size / SAMPLE_BYTES

  async function readChannel(channel: ByteSource, startFrame: number, frameCount: number) {
    const samples = new Float32Array(Math.max(0, Math.min(frameCount, totalFrames - startFrame)))
    if (samples.length === 0) return samples
    const bytes = await channel.read(startFrame * SAMPLE_BYTES, samples.byteLength)
    new Uint8Array(samples.buffer).set(bytes)
    return samples
  }

  return {
    channelCount: channels.length,
    frameCount: totalFrames,
    readFrames: (startFrame, frameCount) =>
      Promise.all(channels.map((channel) => readChannel(channel, startFrame, frameCount))),
  }
}
