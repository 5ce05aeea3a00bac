import { JobCancelledError } from '@tonekiln/engine/jobs/job-context'
import { measureWaveformPeaks } from '@tonekiln/engine/practice/waveform-peaks'
import type { ByteSource } from '@tonekiln/rig/archive/byte-source'
import type { BackingTrack } from '@tonekiln/rig/model/practice'
import { UserError } from '@tonekiln/rig/user-error'
import isEqual from 'fast-deep-equal'
import { create } from 'zustand'
import { openMedia } from '@/db/media'
import { describeError } from '@/lib/run-action'
import { createTaskQueue } from '@/lib/task-queue'
import type { DecodedAudio } from '@/services/audio/audio-decoder'
import { yieldThreadIfDue } from '@/services/storage/yield-thread'
import { openAudioFile } from '../audio-files'

export interface AudioRequest {
  trackId: string
  contentHash: string
  sampleRate: number
}

interface BackingAudioState {
  request?: AudioRequest
  audio?: DecodedAudio
  /** Follows `audio`, which can already play. */
  peaks?: Float32Array
  errorMessage?: string
}

const PEAKS_PER_SECOND = 100

/** The decoded audio of one track at a time. */
export const useBackingAudio = create<BackingAudioState>(() => ({}))

/** Two long tracks at once might not fit in memory. */
const enqueueDecoding = createTaskQueue()

let offer: { request: AudioRequest; audio: DecodedAudio } | undefined

/** Spares the track that `selectTrack` selects a second decoding. Takes ownership of `audio`. */
export function offerDecodedAudio(
  request: AudioRequest,
  audio: DecodedAudio | undefined,
  selectTrack: () => void
) {
  offer = audio && { request, audio }
  try {
    selectTrack()
  } finally {
    offer?.audio.dispose()
    offer = undefined
  }
}

export function requestBackingAudio(request: AudioRequest | undefined): void {
  const previous = useBackingAudio.getState()
  if (isEqual(request, previous.request)) return
  useBackingAudio.setState({ request }, true)
  previous.audio?.dispose()
  if (request) startLoading(request)
}

/** Loads the requested track again if its media is `contentHash` and the last load failed. */
export function retryBackingAudio(contentHash: string): void {
  const { request, errorMessage } = useBackingAudio.getState()
  if (request?.contentHash !== contentHash || errorMessage === undefined) return
  useBackingAudio.setState({ request }, true)
  startLoading(request)
}

export function isBackingAudioLoading(): boolean {
  const { request, audio, errorMessage } = useBackingAudio.getState()
  return request !== undefined && !audio && errorMessage === undefined
}

/** Resolves once the requested track can play or has failed to load. */
export async function waitForBackingAudio(): Promise<void> {
  if (!isBackingAudioLoading()) return
  await new Promise<void>((resolve) => {
    const unsubscribe = useBackingAudio.subscribe(() => {
      if (isBackingAudioLoading()) return
      unsubscribe()
      resolve()
    })
  })
}

/** Sync and restores store a track without decoding it, and platforms differ in their codecs. */
export async function findDecodingError({
  contentHash,
}: BackingTrack): Promise<string | undefined> {
  const { request, audio } = useBackingAudio.getState()
  if (audio && request?.contentHash === contentHash) return undefined
  try {
    const decodedAudio = await enqueueDecoding(async () =>
      openAudioFile(await openTrackMedia(contentHash))
    )
    decodedAudio.dispose()
    return undefined
  } catch (error) {
    return describeError(error)
  }
}

function startLoading(request: AudioRequest): void {
  loadAudio(request).catch((error: unknown) => {
    if (isCurrent(request)) useBackingAudio.setState({ errorMessage: describeError(error) })
  })
}

async function loadAudio(request: AudioRequest): Promise<void> {
  const audio = await (takeOffer(request) ?? enqueueDecoding(() => decodeMedia(request)))
  if (!isCurrent(request)) return audio.dispose()
  useBackingAudio.setState({ audio })
  const binCount = Math.ceil((audio.frameCount / request.sampleRate) * PEAKS_PER_SECOND)
  const peaks = await measureWaveformPeaks(audio, binCount, async () => {
    await yieldThreadIfDue()
    if (!isCurrent(request)) throw new JobCancelledError()
  })
  if (isCurrent(request)) useBackingAudio.setState({ peaks })
}

function takeOffer(request: AudioRequest): DecodedAudio | undefined {
  if (!offer || !isEqual(offer.request, request)) return undefined
  const { audio } = offer
  offer = undefined
  return audio
}

async function decodeMedia(request: AudioRequest): Promise<DecodedAudio> {
  const file = await openTrackMedia(request.contentHash)
  // Stepping through a setlist must not decode every song on the way.
  if (!isCurrent(request)) throw new JobCancelledError()
  return openAudioFile(file, request.sampleRate)
}

async function openTrackMedia(contentHash: string): Promise<ByteSource> {
  const file = await openMedia(contentHash)
  if (!file) throw new UserError("This track's audio is missing. Import the file again.")
  return file
}

function isCurrent(request: AudioRequest): boolean {
  return useBackingAudio.getState().request === request
}
