import { MAX_BACKING_TRACK_SECONDS, MEGABYTE } from '@tonekiln/rig/limits'
import { UserError } from '@tonekiln/rig/user-error'
import type { DecodedAudio } from '@/services/audio/audio-decoder'
import { getServices } from '@/services/services'
import type { PickedFile } from '@/services/storage/storage-services'
import { useAudioStore } from './audio'

const MAX_FILE_MEGABYTES = 400
/** For checking a file while no stream is open. */
const DEFAULT_SAMPLE_RATE = 48_000

export async function readAudioFile(file: PickedFile): Promise<Uint8Array> {
  if (file.size > MAX_FILE_MEGABYTES * MEGABYTE) {
    throw new UserError(`This file is too large. Limit: ${MAX_FILE_MEGABYTES} MB`)
  }
  return file.read(0, file.size)
}

export function decodeAudioFile(
  bytes: Uint8Array,
  sampleRate = getStreamSampleRate()
): Promise<DecodedAudio> {
  return getServices().audioDecoder.decodeAudio(bytes, {
    sampleRate,
    maxDurationSeconds: MAX_BACKING_TRACK_SECONDS,
  })
}

export function getStreamSampleRate(): number {
  return useAudioStore.getState().format?.sampleRate ?? DEFAULT_SAMPLE_RATE
}
