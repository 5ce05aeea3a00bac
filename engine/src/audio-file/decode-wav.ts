import { UserError } from '@tonekiln/rig/user-error'
import { readWavHeader, type WavHeader } from './wav-header'

export interface AudioData {
  sampleRate: number
  /** Arrays of equal length, with full scale at ±1. */
  channels: Float32Array[]
}

export interface DecodeLimits {
  maxChannelCount?: number
  maxSeconds?: number
}

type SampleReader = (offset: number) => number

/** Channels and frames beyond `limits` are skipped without being read. */
export function decodeWav(bytes: Uint8Array, limits: DecodeLimits = {}): AudioData {
  const { maxChannelCount = Infinity, maxSeconds = Infinity } = limits
  const header = readWavHeader(bytes)
  const { sampleRate, channelCount, bytesPerSample } = header
  const frameCount = Math.min(header.frameCount, Math.round(maxSeconds * sampleRate))
  const readSample = createSampleReader(header)
  const channels = Array.from({ length: Math.min(channelCount, maxChannelCount) }, (_, channel) =>
    readChannel(readSample, channel * bytesPerSample, channelCount * bytesPerSample, frameCount)
  )
  return { sampleRate, channels }
}

function readChannel(readSample: SampleReader, start: number, stride: number, frameCount: number) {
  const samples = new Float32Array(frameCount)
  for (let frame = 0; frame < frameCount; frame++) {
    samples[frame] = readSample(start + frame * stride)
    if (!Number.isFinite(samples[frame])) {
      throw new UserError('This WAV file is damaged: it holds samples that are not numbers.')
    }
  }
  return samples
}

function createSampleReader({ data, isFloat, bytesPerSample, validBits }: WavHeader): SampleReader {
  if (bytesPerSample === 8) return (offset) => data.getFloat64(offset, true)
  if (isFloat) return (offset) => data.getFloat32(offset, true)
  if (bytesPerSample === 1) return (offset) => data.getUint8(offset) / 2 ** 7 - 1
  if (bytesPerSample === 2) return (offset) => data.getInt16(offset, true) / 2 ** 15
  if (bytesPerSample === 3 || (validBits === 24 && isPaddedAbove(data))) {
    return (offset) => ((data.getInt8(offset + 2) << 16) | data.getUint16(offset, true)) / 2 ** 23
  }
  return (offset) => data.getInt32(offset, true) / 2 ** 31
}

/** The standard pads 24 bits to 32 with a zero low byte; ALSA's recorder pads the high byte. */
function isPaddedAbove(data: DataView): boolean {
  let isLowByteUsed = false
  for (let offset = 0; offset + 4 <= data.byteLength; offset += 4) {
    const highByte = data.getInt8(offset + 3)
    if (highByte !== 0 && highByte !== -1) return false
    isLowByteUsed ||= data.getUint8(offset) !== 0
  }
  return isLowByteUsed
}
