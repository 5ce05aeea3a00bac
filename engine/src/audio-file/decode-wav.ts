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
  const { sampleRate, dataOffset, bytesPerSample } = header
  const dataEnd = dataOffset + header.frameCount * header.channelCount * bytesPerSample
  const channels = decodeSamples(bytes.subarray(dataOffset, dataEnd), header, {
    channelCount: Math.min(header.channelCount, maxChannelCount),
    frameCount: Math.min(header.frameCount, Math.round(maxSeconds * sampleRate)),
  })
  if (header.isFloat && !channels.every((samples) => samples.every(Number.isFinite))) {
    throw new UserError('This WAV file is damaged: it holds samples that are not numbers.')
  }
  return { sampleRate, channels }
}

/** Reads the first `channelCount` channels and `frameCount` frames of interleaved `bytes`. */
export function decodeSamples(
  bytes: Uint8Array,
  header: WavHeader,
  { channelCount, frameCount }: { channelCount: number; frameCount: number }
): Float32Array[] {
  const data = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  const readSample = createSampleReader(data, header)
  const frameBytes = header.channelCount * header.bytesPerSample
  return Array.from({ length: channelCount }, (_, channel) =>
    readChannel(readSample, channel * header.bytesPerSample, frameBytes, frameCount)
  )
}

/** Whether only the samples themselves show which of their bytes is padding. */
export function hasAmbiguousPadding({ isFloat, bytesPerSample, validBits }: WavHeader): boolean {
  return !isFloat && bytesPerSample === 4 && validBits === 24
}

function readChannel(readSample: SampleReader, start: number, stride: number, frameCount: number) {
  const samples = new Float32Array(frameCount)
  for (let frame = 0; frame < frameCount; frame++) {
    samples[frame] = readSample(start + frame * stride)
  }
  return samples
}

function createSampleReader(data: DataView, header: WavHeader): SampleReader {
  const { isFloat, bytesPerSample } = header
  if (bytesPerSample === 8) return (offset) => data.getFloat64(offset, true)
  if (isFloat) return (offset) => data.getFloat32(offset, true)
  if (bytesPerSample === 1) return (offset) => data.getUint8(offset) / 2 ** 7 - 1
  if (bytesPerSample === 2) return (offset) => data.getInt16(offset, true) / 2 ** 15
  if (bytesPerSample === 3 || (hasAmbiguousPadding(header) && isPaddedAbove(data))) {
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
