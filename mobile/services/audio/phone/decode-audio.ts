import { createId } from '@tonekiln/rig/model/fields'
import { UserError } from '@tonekiln/rig/user-error'
import { Directory, File, Paths } from 'expo-file-system'
import { audioModule, engineModule } from '@/modules/tonekiln-audio'
import { createFileSource, writeChunks } from '../../storage/native-files'
import type { AudioDecoder } from '../audio-decoder'
import { openDecodedAudio, type ChannelFiles } from './decoded-audio'
import { explainFailure } from '../../explain-failure'

const FAILURE_MESSAGE =
  "This file can't be played. Use WAV, MP3, M4A or FLAC, and check that this device has free space."

export function createPhoneDecoder(): AudioDecoder {
  const rootDirectory = new Directory(Paths.cache, 'decoded')
  // The system ends an app without notice, so the last run's files are still there.
  removeDirectory(rootDirectory)
  return {
    async decodeAudio(fileBytes, options) {
      const directory = new Directory(rootDirectory, createId())
      try {
        const files = await decodeToFiles(fileBytes, directory, options.maxDurationSeconds)
        return await openDecodedAudio(engineModule, files, options)
      } catch (error) {
        removeDirectory(directory)
        throw error
      }
    },
  }
}

async function decodeToFiles(
  fileBytes: Uint8Array,
  directory: Directory,
  maxSeconds: number
): Promise<ChannelFiles> {
  const encodedFile = new File(directory, 'encoded')
  await explainFailure(writeChunks(encodedFile, [fileBytes]), FAILURE_MESSAGE)
  const decoding = audioModule.decodeFile(encodedFile.uri, directory.uri, maxSeconds)
  const sampleRate = await explainFailure(decoding, FAILURE_MESSAGE)
  encodedFile.delete()
  const channels = ['0', '1']
    .map((name) => new File(directory, name))
    .filter((file) => file.exists && file.size > 0)
    .map(createFileSource)
  if (channels.length === 0) throw new UserError(FAILURE_MESSAGE)
  return { channels, sampleRate, remove: () => removeDirectory(directory) }
}

function removeDirectory(directory: Directory): void {
  if (directory.exists) directory.delete()
}
