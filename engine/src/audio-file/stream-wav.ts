import { createBufferedSource } from '@tonekiln/rig/archive/buffered-source'
import type { ByteSource } from '@tonekiln/rig/archive/byte-source'
import { MEGABYTE } from '@tonekiln/rig/limits'
import { clamp } from '@tonekiln/rig/numbers'
import { UserError } from '@tonekiln/rig/user-error'
import type { FrameSource } from '../streaming/paged-audio'
import { decodeSamples, hasAmbiguousPadding } from './decode-wav'
import { readWavHeader, type WavHeader } from './wav-header'

export interface WavStream {
  sampleRate: number
  /** The first two channels, at `sampleRate`. */
  source: FrameSource
}

/** Leaves room for cover art and other chunks ahead of the samples. */
const MAX_HEADER_BYTES = 4 * MEGABYTE
const MAX_CHANNEL_COUNT = 2

/**
 * Decodes `file` as it is read. Resolves to undefined for anything but a complete PCM or float WAV
 * file whose pieces can be decoded independently. A non-finite sample becomes 0.
 */
export async function openWavStream(file: ByteSource): Promise<WavStream | undefined> {
  const header = await findHeader(file)
  if (!header || hasAmbiguousPadding(header)) return undefined
  return { sampleRate: header.sampleRate, source: createSource(createBufferedSource(file), header) }
}

async function findHeader(file: ByteSource): Promise<WavHeader | undefined> {
  const bytes = await file.read(0, Math.min(file.size, MAX_HEADER_BYTES))
  try {
    return readWavHeader(bytes, file.size)
  } catch (error) {
    if (error instanceof UserError) return undefined
    throw error
  }
}

function createSource(file: ByteSource, header: WavHeader): FrameSource {
  const frameBytes = header.channelCount * header.bytesPerSample
  const channelCount = Math.min(header.channelCount, MAX_CHANNEL_COUNT)

  async function readFrames(startFrame: number, maxFrames: number): Promise<Float32Array[]> {
    const frameCount = clamp(header.frameCount - startFrame, 0, maxFrames)
    const bytes =
      frameCount === 0
        ? new Uint8Array()
        : await file.read(header.dataOffset + startFrame * frameBytes, frameCount * frameBytes)
    const channels = decodeSamples(bytes, header, { channelCount, frameCount })
    if (header.isFloat) channels.forEach(clearNonFiniteSamples)
    return channels
  }

  return { channelCount, frameCount: header.frameCount, readFrames }
}

function clearNonFiniteSamples(samples: Float32Array): void {
  for (let frame = 0; frame < samples.length; frame++) {
    if (!Number.isFinite(samples[frame])) samples[frame] = 0
  }
}
