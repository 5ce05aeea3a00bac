import { createFrameSource } from '@tonekiln/engine/streaming/paged-audio'
import type { ByteSource } from '@tonekiln/rig/archive/byte-source'
import { UserError } from '@tonekiln/rig/user-error'
import { checkDuration, type DecodedAudio, type DecodeOptions } from '../audio-decoder'

export async function decodeAudio(
  file: ByteSource,
  { sampleRate, maxDurationSeconds }: DecodeOptions
): Promise<DecodedAudio> {
  // A copy, because `decodeAudioData` detaches its argument.
  const { buffer } = new Uint8Array(await file.read(0, file.size))
  // An hour of audio decodes to over a gigabyte, so the header is checked first.
  checkDuration(await readHeaderDuration(new Blob([buffer])), maxDurationSeconds)
  const audio = await new OfflineAudioContext(1, 1, sampleRate)
    .decodeAudioData(buffer)
    .catch((cause: unknown) => {
      throw new UserError("This file can't be played. Use WAV, MP3, M4A, FLAC or Ogg.", { cause })
    })
  checkDuration(audio.duration, maxDurationSeconds)
  const channels = Array.from({ length: Math.min(2, audio.numberOfChannels) }, (_, channel) =>
    audio.getChannelData(channel)
  )
  return { ...createFrameSource(channels), dispose: () => channels.fill(new Float32Array()) }
}

/** Resolves with 0 if the header states no duration. */
async function readHeaderDuration(file: Blob): Promise<number> {
  const element = new Audio()
  await new Promise((resolve) => {
    element.onloadedmetadata = resolve
    element.onerror = resolve
    element.preload = 'metadata'
    element.src = URL.createObjectURL(file)
  })
  URL.revokeObjectURL(element.src)
  return Number.isFinite(element.duration) ? element.duration : 0
}
