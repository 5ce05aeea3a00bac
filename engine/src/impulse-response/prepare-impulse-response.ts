import { MAX_IMPULSE_RESPONSE_SECONDS } from '@tonekiln/rig/limits'
import { encodeFields } from '../packets'
import { runTask } from '../tasks'
import type { CreateOfflineTransport } from '../transport'
import { readImpulseResponse } from './read-impulse-response'

export interface ImpulseResponseOptions {
  /** The rate of the engine that will play the resource. */
  sampleRate: number
  /** Keeps the file's level, leading silence and abrupt end. */
  isRaw?: boolean
}

const TRIM_FADE_SECONDS = 0.05

/** Converts a WAV file to the resource that a cab block plays. */
export async function prepareImpulseResponse(
  bytes: Uint8Array,
  { sampleRate, isRaw = false }: ImpulseResponseOptions,
  createTransport: CreateOfflineTransport
): Promise<Uint8Array<ArrayBuffer>> {
  const input = encodeTaskInput(bytes, isRaw)
  const transport = await createTransport(sampleRate)
  try {
    return await runTask(transport, 'prepare-impulse-response', input)
  } finally {
    transport.dispose()
  }
}

function encodeTaskInput(bytes: Uint8Array, isRaw: boolean): Uint8Array {
  const response = readImpulseResponse(bytes)
  const channels = removeDuplicateChannel(response.channels)
  if (!isRaw && response.durationSeconds > MAX_IMPULSE_RESPONSE_SECONDS) {
    for (const samples of channels)
      fadeOutEnd(samples, Math.round(TRIM_FADE_SECONDS * response.sampleRate))
  }
  const channelBytes = channels.map((samples) => new Uint8Array(samples.buffer))
  return encodeFields([
    response.sampleRate,
    isRaw,
    channels.length,
    channels[0].length,
    ...channelBytes,
  ])
}

/** Many cabinet files are mono saved as stereo, and one channel costs half as much to play. */
function removeDuplicateChannel(channels: Float32Array[]): Float32Array[] {
  const [left, right] = channels
  return right?.every((sample, frame) => sample === left[frame]) ? [left] : channels
}

function fadeOutEnd(samples: Float32Array, fadeFrames: number): void {
  for (let distance = 0; distance < fadeFrames; distance++) {
    samples[samples.length - 1 - distance] *= distance / fadeFrames
  }
}
