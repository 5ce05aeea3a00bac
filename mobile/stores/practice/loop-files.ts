import type { BlockFile } from '@tonekiln/engine/practice/sample-block'
import {
  encodeTake,
  openTake,
  readRetainedTake,
  storeFrames,
  type Take,
} from '@tonekiln/engine/practice/take'
import { collectChunks, createByteSource } from '@tonekiln/rig/archive/byte-source'
import type { Loop } from '@tonekiln/rig/model/practice'
import { UserError } from '@tonekiln/rig/user-error'
import { hasMedia, openMedia, releaseMedia, storeMedia } from '@/db/media'
import { getServices } from '@/services/services'
import { createTemporaryPath } from '@/services/storage/file-paths'
import { decodeAudioFile } from '../audio-files'

/** Takes in an undo history read from these files, so they stay until the next start. */
const openedHashes = new Set<string>()

/** A block that cannot be written stays in memory. The save that follows reports the failure. */
export async function storeBlock(bytes: Uint8Array): Promise<BlockFile> {
  const { files } = getServices()
  const path = createTemporaryPath()
  const file = await files
    .write(path, [bytes])
    .then(() => files.open(path))
    .catch(logFileError)
  if (!file) return createByteSource(bytes)
  return { ...file, remove: () => void files.remove(path).catch(logFileError) }
}

export async function openLoopMedia(loop: Loop): Promise<Take> {
  const file = (await hasMedia(loop.contentHash)) && (await openMedia(loop.contentHash))
  if (!file) throw new UserError(`The audio of loop track ${loop.trackIndex} is missing.`)
  openedHashes.add(loop.contentHash)
  return openTake(file, loop)
}

/** Resolves with the content hash. */
export async function storeLoopMedia(take: Take): Promise<string> {
  const { contentHash } = await readRetainedTake(take, () => storeMedia(encodeTake(take)))
  return contentHash
}

export async function releaseLoopMedia(contentHash: string): Promise<void> {
  if (!openedHashes.has(contentHash)) await releaseMedia(contentHash)
}

export async function resampleTake(take: Take, sampleRate: number): Promise<Take> {
  if (take.sampleRate === sampleRate) return take
  const file = createByteSource(await collectChunks(encodeTake(take)))
  const audio = await decodeAudioFile(file, sampleRate)
  try {
    const blocks = await storeFrames(audio, storeBlock)
    return { ...take, sampleRate, frameCount: audio.frameCount, blocks }
  } finally {
    audio.dispose()
  }
}

function logFileError(error: unknown): undefined {
  console.warn('A temporary loop file could not be written or removed', error)
}
