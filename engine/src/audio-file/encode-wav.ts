import { clamp } from '@tonekiln/rig/numbers'
import type { AudioData } from './decode-wav'
import { BASIC_FORMAT_BYTES, CHUNK_HEADER_BYTES, FLOAT_FORMAT, PCM_FORMAT } from './wav-header'

export type SampleFormat = keyof typeof SAMPLE_FORMATS

export interface WavLayout {
  sampleRate: number
  channelCount: number
  frameCount: number
}

export const WAV_HEADER_BYTES = 44
const SAMPLE_FORMATS = {
  float32: { formatCode: FLOAT_FORMAT, bytesPerSample: 4, writeSample: writeFloat32 },
  int16: { formatCode: PCM_FORMAT, bytesPerSample: 2, writeSample: writeInt16 },
}

export function encodeWav({ sampleRate, channels }: AudioData, format: SampleFormat = 'float32') {
  const { bytesPerSample, writeSample } = SAMPLE_FORMATS[format]
  const bytesPerFrame = channels.length * bytesPerSample
  const frameCount = channels[0].length
  const bytes = new Uint8Array(WAV_HEADER_BYTES + frameCount * bytesPerFrame)
  const file = new DataView(bytes.buffer)
  bytes.set(encodeWavHeader({ sampleRate, channelCount: channels.length, frameCount }, format))
  channels.forEach((samples, channel) => {
    const start = WAV_HEADER_BYTES + channel * bytesPerSample
    for (let frame = 0; frame < samples.length; frame++) {
      writeSample(file, start + frame * bytesPerFrame, samples[frame])
    }
  })
  return bytes
}

/** The interleaved samples follow it directly. */
export function encodeWavHeader(layout: WavLayout, format: SampleFormat): Uint8Array {
  const { sampleRate, channelCount, frameCount } = layout
  const { formatCode, bytesPerSample } = SAMPLE_FORMATS[format]
  const bytesPerFrame = channelCount * bytesPerSample
  const dataBytes = frameCount * bytesPerFrame
  const file = new DataView(new ArrayBuffer(WAV_HEADER_BYTES))
  writeTag(file, 0, 'RIFF')
  file.setUint32(4, WAV_HEADER_BYTES + dataBytes - CHUNK_HEADER_BYTES, true)
  writeTag(file, 8, 'WAVE')
  writeTag(file, 12, 'fmt ')
  file.setUint32(16, BASIC_FORMAT_BYTES, true)
  file.setUint16(20, formatCode, true)
  file.setUint16(22, channelCount, true)
  file.setUint32(24, sampleRate, true)
  file.setUint32(28, sampleRate * bytesPerFrame, true)
  file.setUint16(32, bytesPerFrame, true)
  file.setUint16(34, bytesPerSample * 8, true)
  writeTag(file, 36, 'data')
  file.setUint32(40, dataBytes, true)
  return new Uint8Array(file.buffer)
}

function writeTag(file: DataView, offset: number, tag: string) {
  for (let index = 0; index < tag.length; index++)
    file.setUint8(offset + index, tag.charCodeAt(index))
}

function writeFloat32(file: DataView, offset: number, sample: number) {
  file.setFloat32(offset, sample, true)
}

function writeInt16(file: DataView, offset: number, sample: number) {
  file.setInt16(offset, clamp(Math.round(sample * 2 ** 15), -(2 ** 15), 2 ** 15 - 1), true)
}
