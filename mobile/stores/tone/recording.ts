import { MAX_CLIP_SECONDS, type Clip } from '@tonekiln/engine/analysis/clips'
import { measureWaveformPeaks } from '@tonekiln/engine/practice/waveform-peaks'
import { ANALYSIS_SAMPLE_RATE } from '@tonekiln/engine/protocol/analysis'
import { createId } from '@tonekiln/rig/model/fields'
import { create } from 'zustand'
import type { TimeRange } from '@/components/waveform/waveform-geometry'
import type { DecodedAudio } from '@/services/audio/audio-decoder'
import { getServices } from '@/services/services'
import type { PickedFile } from '@/services/storage/storage-services'
import { decodePickedFile } from '../audio-files'
import { runAnalysisTask } from './analysis-task'
import { playPreview, stopPreview, usePreviewStore } from './preview'

export interface Recording {
  id: string
  name: string
  audio: DecodedAudio
  durationSeconds: number
  peaks: Float32Array
  region: TimeRange
}

const DEFAULT_REGION_SECONDS = 15
const PEAK_COUNT = 1500
/** -9 dBFS, at which a mastered song is about as loud as a capture. */
const PREVIEW_PEAK = 0.35

/** The recording that Tone Match aims at. It is not stored. */
export const useRecordingStore = create<{ recording?: Recording }>(() => ({}))

export function openRecording(file: PickedFile): Promise<void> {
  return runAnalysisTask('Reading the recording', async ({ signal }) => {
    const audio = await decodePickedFile(file, ANALYSIS_SAMPLE_RATE)
    const peaks = await measureWaveformPeaks(audio, PEAK_COUNT)
    if (signal.aborted) return audio.dispose()
    const durationSeconds = audio.frameCount / ANALYSIS_SAMPLE_RATE
    const region = {
      start: 0,
      end: durationSeconds <= MAX_CLIP_SECONDS ? durationSeconds : DEFAULT_REGION_SECONDS,
    }
    closeRecording()
    useRecordingStore.setState({
      recording: { id: createId(), name: file.name, audio, durationSeconds, peaks, region },
    })
  })
}

export function closeRecording(): void {
  stopPreview()
  useRecordingStore.getState().recording?.audio.dispose()
  useRecordingStore.setState({ recording: undefined })
}

/** An end that is dragged beyond the longest region pulls the other end along. */
export function setRegion({ start, end }: TimeRange): void {
  const { recording } = useRecordingStore.getState()
  if (!recording) return
  const region =
    start === recording.region.start
      ? { start: Math.max(start, end - MAX_CLIP_SECONDS), end }
      : { start, end: Math.min(end, start + MAX_CLIP_SECONDS) }
  useRecordingStore.setState({ recording: { ...recording, region } })
}

/** Plays from `startSeconds`, or from the start of the region, and then repeats the region. */
export function playRegion(startSeconds?: number): void {
  const { recording } = useRecordingStore.getState()
  if (!recording) return
  const { audio, peaks, region } = recording
  const gain = PREVIEW_PEAK / Math.max(...peaks)
  playPreview({ name: 'region', source: audio, gain, loop: region }, startSeconds)
}

export function restartPlayingRegion(): void {
  if (usePreviewStore.getState().playingName === 'region') playRegion()
}

export async function readRegion({ audio, region }: Recording, signal: AbortSignal): Promise<Clip> {
  const sampleRate = ANALYSIS_SAMPLE_RATE
  const views = await audio.readFrames(
    Math.round(region.start * sampleRate),
    Math.round((region.end - region.start) * sampleRate)
  )
  // Sending a view to a worker would copy the whole recording behind it.
  const channels = views.map((samples) => samples.slice())
  return getServices().jobs.runJob(
    'prepareClip',
    { channels, sampleRate, role: 'recording' },
    { signal }
  )
}
