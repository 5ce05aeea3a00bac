import { readChunks } from '@tonekiln/rig/archive/byte-source'
import { UserError } from '@tonekiln/rig/user-error'
import { openMedia, releaseMedia, storeMedia } from '@/db/media'
import type { DecodedAudio } from '@/services/audio/audio-decoder'
import type { PickedFile } from '@/services/storage/storage-services'
import { checkPickedFile, openAudioFile } from './audio-files'
import { INPUT_FILE, INPUT_SOURCE } from './audio-settings'
import { getSetting, saveSetting } from './settings'

/** Makes `file` the input. One that cannot be played is refused before anything changes. */
export async function selectInputFile(file: PickedFile): Promise<void> {
  const { audio } = await checkPickedFile(file)
  audio?.dispose()
  const previousFile = getSetting(INPUT_FILE)
  const { contentHash } = await storeMedia(readChunks(file))
  await saveSetting(INPUT_FILE, { name: file.name, contentHash })
  await saveSetting(INPUT_SOURCE, 'file')
  if (previousFile) await releaseMedia(previousFile.contentHash)
}

export async function loadInputFile(): Promise<DecodedAudio> {
  const file = getSetting(INPUT_FILE)
  const media = file && (await openMedia(file.contentHash))
  if (!media) throw new UserError('The input file is gone. Choose it again in Settings.')
  return openAudioFile(media)
}
