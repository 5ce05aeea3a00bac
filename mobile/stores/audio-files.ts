import type { ByteSource } from '@tonekiln/rig/archive/byte-source'
import { MAX_BACKING_TRACK_SECONDS, MEGABYTE } from '@tonekiln/rig/limits'
import { UserError } from '@tonekiln/rig/user-error'
import type { DecodedAudio, DecodeOptions } from '@/services/audio/audio-decoder'
import { getServices } from '@/services/services'
import type { PickedFile } from '@/services/storage/storage-services'
import { useAudioStore } from './audio'

const MAX_FILE_MEGABYTES = 400
/** For checking a file while no stream is open. */
const DEFAULT_SAMPLE_RATE = 48_000

/** The result no longer depends on `file`, which the player may move or delete. */
export async function decodePickedFile(
  file: PickedFile,
  sampleRate: number
): Promise<DecodedAudio> {
  checkFileSize(file)
  return decodeAudioFile(file, sampleRate)
}

/**
 * Rejects a file that cannot be played. Resolves with its length and, if the check had to decode
 * all of it, with audio that the caller must dispose of.
 */
export async function checkPickedFile(
  file: PickedFile,
  sampleRate = getStreamSampleRate()
): Promise<{ frameCount: number; audio?: DecodedAudio }> {
  checkFileSize(file)
  const stream = await findAudioStream(file, sampleRate)
  stream?.dispose()
  if (stream) return { frameCount: stream.frameCount }
  const audio = await decodeAudioFile(file, sampleRate)
  return { frameCount: audio.frameCount, audio }
}

/** For stored media: `file` must stay readable until the result is disposed of. */
export async function openAudioFile(
  file: ByteSource,
  sampleRate = getStreamSampleRate()
): Promise<DecodedAudio> {
  return (await findAudioStream(file, sampleRate)) ?? decodeAudioFile(file, sampleRate)
}

export function decodeAudioFile(file: ByteSource, sampleRate: number): Promise<DecodedAudio> {
  return getServices().audioDecoder.decodeAudio(file, createDecodeOptions(sampleRate))
}

export function getStreamSampleRate(): number {
  return useAudioStore.getState().format?.sampleRate ?? DEFAULT_SAMPLE_RATE
}

async function findAudioStream(file: ByteSource, sampleRate: number) {
  return getServices().audioDecoder.streamAudio?.(file, createDecodeOptions(sampleRate))
}

function createDecodeOptions(sampleRate: number): DecodeOptions {
  return { sampleRate, maxDurationSeconds: MAX_BACKING_TRACK_SECONDS }
}

function checkFileSize({ size }: PickedFile): void {
  if (size <= MAX_FILE_MEGABYTES * MEGABYTE) return
  throw new UserError(`This file is too large. Limit: ${MAX_FILE_MEGABYTES} MB`)
}
