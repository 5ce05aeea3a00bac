import { MAX_BACKING_TRACK_SECONDS, MEGABYTE } from '@tonekiln/rig/limits'
import { UserError } from '@tonekiln/rig/user-error'
import { readMedia, releaseMedia, storeMedia } from '@/db/media'
import type { DecodedAudio } from '@/services/audio/audio-decoder'
import { getServices } from '@/services/services'
import type { PickedFile } from '@/services/storage/storage-services'
import { useAudioStore } from './audio'
import { INPUT_FILE, INPUT_SOURCE } from './audio-settings'
import { getSetting, saveSetting } from './settings'

const MAX_FILE_MEGABYTES = 400
/** For checking a file while no stream is open. */
const DEFAULT_SAMPLE_RATE = 48_000

/** Makes `file` the input. One that cannot be played is refused before anything changes. */
export async function selectInputFile(file: PickedFile): Promise<void> {
  if (file.size > MAX_FILE_MEGABYTES * MEGABYTE) {
    throw new UserError(`This file is too large. Limit: ${MAX_FILE_MEGABYTES} MB`)
  }
  const bytes = await file.read(0, file.size)
  const audio = await decodeFile(bytes)
  audio.dispose()
  const previousFile = getSetting(INPUT_FILE)
  const { contentHash } = await storeMedia([bytes])
  await saveSetting(INPUT_FILE, { name: file.name, contentHash })
  await saveSetting(INPUT_SOURCE, 'file')
  if (previousFile) await releaseMedia(previousFile.contentHash)
}

export async function loadInputFile(): Promise<DecodedAudio> {
  const file = getSetting(INPUT_FILE)
  const bytes = file && (await readMedia(file.contentHash))
  if (!bytes) throw new UserError('The input file is gone. Choose it again in Settings.')
  return decodeFile(bytes)
}

function decodeFile(bytes: Uint8Array): Promise<DecodedAudio> {
  return getServices().audioDecoder.decodeAudio(bytes, {
    sampleRate: useAudioStore.getState().format?.sampleRate ?? DEFAULT_SAMPLE_RATE,
    maxDurationSeconds: MAX_BACKING_TRACK_SECONDS,
  })
}
