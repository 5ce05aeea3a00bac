import { UserError } from '@tonekiln/rig/user-error'
import { readMedia, releaseMedia, storeMedia } from '@/db/media'
import type { DecodedAudio } from '@/services/audio/audio-decoder'
import type { PickedFile } from '@/services/storage/storage-services'
import { decodeAudioFile, readAudioFile } from './audio-files'
import { INPUT_FILE, INPUT_SOURCE } from './audio-settings'
import { getSetting, saveSetting } from './settings'

/** Makes `file` the input. One that cannot be played is refused before anything changes. */
export async function selectInputFile(file: PickedFile): Promise<void> {
  const bytes = await readAudioFile(file)
  const audio = await decodeAudioFile(bytes)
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
  return decodeAudioFile(bytes)
}
