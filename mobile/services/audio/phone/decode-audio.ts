import { readChunks, type ByteSource } from '@tonekiln/rig/archive/byte-source'
import { UserError } from '@tonekiln/rig/user-error'
import { File, type Directory } from 'expo-file-system'
import { Platform } from 'react-native'
import { audioModule, engineModule } from '@/modules/tonekiln-audio'
import {
  createFileSource,
  createScratchDirectory,
  removeDirectory,
  writeChunks,
} from '../../storage/native-files'
import type { AudioDecoder } from '../audio-decoder'
import { openDecodedAudio, type ChannelFiles } from './decoded-audio'
import { explainFailure } from '../../explain-failure'

const FAILURE_MESSAGE =
  "This file can't be played. Use WAV, MP3, M4A or FLAC, and check that this device has free space."
const OGG_MESSAGE =
  "This device can't play Ogg files. Convert the file to M4A, MP3, FLAC or WAV, and import that."
const OGG_SIGNATURE = 'OggS'

export function createPhoneDecoder(): AudioDecoder {
  return {
    async decodeAudio(source, options) {
      const directory = createScratchDirectory()
      try {
        const files = await decodeToFiles(source, directory, options.maxDurationSeconds)
        return await openDecodedAudio(engineModule, files, options)
      } catch (error) {
        removeDirectory(directory)
        throw error
      }
    },
  }
}

async function decodeToFiles(
  source: ByteSource,
  directory: Directory,
  maxSeconds: number
): Promise<ChannelFiles> {
  const encodedFile = new File(directory, 'encoded')
  await explainFailure(writeChunks(encodedFile, readChunks(source)), FAILURE_MESSAGE)
  const failureMessage = await describeDecodingFailure(source)
  const decoding = audioModule.decodeFile(encodedFile.uri, directory.uri, maxSeconds)
  const sampleRate = await explainFailure(decoding, failureMessage)
  encodedFile.delete()
  const channels = ['0', '1']
    .map((name) => new File(directory, name))
    .filter((file) => file.exists && file.size > 0)
    .map(createFileSource)
  if (channels.length === 0) throw new UserError(FAILURE_MESSAGE)
  return { channels, sampleRate, remove: () => removeDirectory(directory) }
}

async function describeDecodingFailure(source: ByteSource): Promise<string> {
  const signature = String.fromCharCode(...(await source.read(0, OGG_SIGNATURE.length)))
  return Platform.OS === 'ios' && signature === OGG_SIGNATURE ? OGG_MESSAGE : FAILURE_MESSAGE
}
