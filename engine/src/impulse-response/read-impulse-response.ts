import {
  MAX_IMPULSE_RESPONSE_BYTES,
  MAX_IMPULSE_RESPONSE_SECONDS,
  MEGABYTE,
} from '@tonekiln/rig/limits'
import { UserError } from '@tonekiln/rig/user-error'
import { decodeWav, type AudioData } from '../audio-file/decode-wav'
import { readWavHeader } from '../audio-file/wav-header'

export interface ImpulseResponse extends AudioData {
  /** The length of the whole file, of which `channels` may hold only the start. */
  durationSeconds: number
}

/** -160 dBFS, below the smallest step of a 24-bit file. */
const MIN_PEAK = 1e-8
/** Some programs write floats on the scale of 32-bit integers. */
const MAX_PEAK = 2 ** 31

/** Decodes the part of the file that plays: the start of its first two channels. */
export function readImpulseResponse(bytes: Uint8Array): ImpulseResponse {
  if (bytes.length > MAX_IMPULSE_RESPONSE_BYTES) {
    throw new UserError(
      `This IR file is too large. Limit: ${MAX_IMPULSE_RESPONSE_BYTES / MEGABYTE} MB.`
    )
  }
  const { frameCount, sampleRate } = readWavHeader(bytes)
  const { channels } = decodeWav(bytes, {
    maxChannelCount: 2,
    maxSeconds: MAX_IMPULSE_RESPONSE_SECONDS,
  })
  if (!exceedsLevel(channels, MIN_PEAK)) {
    throw new UserError(
      `This IR has no sound in its first ${MAX_IMPULSE_RESPONSE_SECONDS} seconds.`
    )
  }
  if (exceedsLevel(channels, MAX_PEAK)) {
    throw new UserError('This IR is damaged: its samples are far beyond full scale.')
  }
  return { sampleRate, channels, durationSeconds: frameCount / sampleRate }
}

function exceedsLevel(channels: Float32Array[], level: number): boolean {
  return channels.some((samples) => samples.some((sample) => Math.abs(sample) > level))
}
