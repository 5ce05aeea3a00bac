import { readChunks, type Chunks } from '@tonekiln/rig/archive/byte-source'
import { HASH_BLOCK_BYTES } from '@tonekiln/rig/content-hash'
import { createBackingTrack, MIN_REGION_SECONDS } from '@tonekiln/rig/practice/backing-track-edits'
import { createUniqueName } from '@tonekiln/rig/presets/preset-names'
import { requirePro } from '@tonekiln/rig/pro'
import { UserError } from '@tonekiln/rig/user-error'
import { create } from 'zustand'
import { storeMedia } from '@/db/media'
import { describeError } from '@/lib/run-action'
import { createTaskQueue } from '@/lib/task-queue'
import { getServices } from '@/services/services'
import type { PickedFile } from '@/services/storage/storage-services'
import { checkPickedFile, getStreamSampleRate } from '../audio-files'
import { getEntitlement } from '../pro'
import { listRecords, saveRecord } from '../records'
import { offerDecodedAudio } from './backing-audio'
import { useTrackSelection } from './backing-tracks'
import { usePracticeStatus } from './engine-status'

interface ImportState {
  progress?: { fileName: string; fraction: number }
  refusals: { fileName: string; reason: string }[]
}

/** Platform decoders report no progress, so a whole file's decoding counts as one step of this size. */
const DECODED_FRACTION = 0.7

const enqueueImport = createTaskQueue()

export const useTrackImport = create<ImportState>(() => ({ refusals: [] }))

export async function pickAndImportTracks(): Promise<void> {
  requirePro('backingTracks', getEntitlement())
  await importTracks(await getServices().fileExchange.pickFiles({ multiple: true }))
}

/** A refused file is listed with its reason, and the others are still imported. */
export async function importTracks(files: PickedFile[]): Promise<void> {
  requirePro('backingTracks', getEntitlement())
  dismissRefusals()
  await enqueueImport(async () => {
    const { selectedId } = useTrackSelection.getState()
    for (const file of files) {
      await importTrack(file, selectedId).catch((error: unknown) => {
        const refusal = { fileName: file.name, reason: describeError(error) }
        useTrackImport.setState(({ refusals }) => ({ refusals: [...refusals, refusal] }))
      })
    }
    useTrackImport.setState({ progress: undefined })
  })
}

export function dismissRefusals(): void {
  useTrackImport.setState({ refusals: [] })
}

/** Selects the new track only while the selection is still `initialSelectedId`, and is stopped. */
async function importTrack(file: PickedFile, initialSelectedId: string | undefined): Promise<void> {
  const sampleRate = getStreamSampleRate()
  reportProgress(file, 0)
  const { frameCount, audio } = await checkPickedFile(file, sampleRate)
  const chunks = readWithProgress(file, audio ? DECODED_FRACTION : 0)
  const { id, contentHash } = await storeTrack(file.name, chunks, frameCount / sampleRate).catch(
    (error: unknown) => {
      audio?.dispose()
      throw error
    }
  )
  offerDecodedAudio({ trackId: id, contentHash, sampleRate }, audio, () => {
    if (useTrackSelection.getState().selectedId !== initialSelectedId) return
    if (usePracticeStatus.getState().isBackingPlaying) return
    useTrackSelection.setState({ selectedId: id, draft: undefined })
  })
}

async function storeTrack(fileName: string, chunks: Chunks, durationSec: number) {
  if (durationSec < MIN_REGION_SECONDS)
    throw new UserError('This file is too short to play along to.')
  const { contentHash } = await storeMedia(chunks)
  const track = createBackingTrack(fileName, contentHash, durationSec)
  const name = createUniqueName(track.name, listRecords('backingTrack'))
  await saveRecord('backingTrack', { ...track, name })
  return { id: track.id, contentHash }
}

async function* readWithProgress(
  file: PickedFile,
  startFraction: number
): AsyncGenerator<Uint8Array> {
  let readBytes = 0
  for await (const chunk of readChunks(file, HASH_BLOCK_BYTES)) {
    reportProgress(file, startFraction + ((1 - startFraction) * readBytes) / file.size)
    readBytes += chunk.length
    yield chunk
  }
}

function reportProgress({ name }: PickedFile, fraction: number): void {
  useTrackImport.setState({ progress: { fileName: name, fraction } })
}
