import { getExcerpt } from '@tonekiln/engine/analysis/clips'
import { ANALYSIS_SAMPLE_RATE } from '@tonekiln/engine/protocol/analysis'
import { createFrameSource } from '@tonekiln/engine/streaming/paged-audio'
import {
  fitCandidate,
  matchTone,
  type Candidate,
  type FitServices,
  type MatchResult,
} from '@tonekiln/engine/tone-match/match-tone'
import { createFileReference } from '@tonekiln/rig/model/library'
import type { FileReference } from '@tonekiln/rig/model/preset'
import { convertDecibelsToGain } from '@tonekiln/rig/numbers'
import { requirePro } from '@tonekiln/rig/pro'
import { applyMatchedTone } from '@tonekiln/rig/tone/apply-match'
import { setTrim } from '@tonekiln/rig/tone/trim'
import { UserError } from '@tonekiln/rig/user-error'
import { create } from 'zustand'
import { readMedia } from '@/db/media'
import { getServices } from '@/services/services'
import { useEditorStore } from '../editor'
import { readEngineSettings } from '../engine-bindings/settings-binding'
import { findLibraryFile } from '../library-queries'
import { getEntitlement } from '../pro'
import { listRecords } from '../records'
import { loadRenderEnvironment } from '../render-environment'
import { cancelAnalysisTask, runAnalysisTask, type TaskOptions } from './analysis-task'
import { startAudition, stopAudition } from './audition'
import { withCabinetCache } from './cabinet-cache'
import { playPreview, stopPreview, usePreviewStore } from './preview'
import { openProfileCache } from './profile-cache'
import { readRegion, useRecordingStore } from './recording'
import { loadRiff } from './riff'

interface ToneMatchState {
  result?: MatchResult & { riffExcerpt: Float32Array }
  /** By index in the ranking. A capture is fitted when it is first selected. */
  candidates: Partial<Record<number, Candidate>>
  selectedIndex: number
}

/** The RMS level at which both the recording and the match are played. */
const COMPARISON_LEVEL_DB = -21

export const useToneMatchStore = create<ToneMatchState>(() => ({
  candidates: {},
  selectedIndex: 0,
}))

/** Ranks the library's captures against the open recording, and plays the closest. */
export async function findMatches(): Promise<void> {
  requirePro('toneMatch', getEntitlement())
  const result = await runAnalysisTask('Listening to your captures', rankLibrary)
  if (!result) return
  discardMatches()
  useToneMatchStore.setState({ result })
  await auditionCandidate(0)
}

export async function auditionCandidate(index: number): Promise<void> {
  requirePro('toneMatch', getEntitlement())
  const { result, candidates } = useToneMatchStore.getState()
  if (!result) return
  await runAnalysisTask('Fitting the cabinet and EQ', async (options) => {
    const candidate =
      candidates[index] ?? (await fitCandidate(result, index, createFitServices(options)))
    await auditionAtEqualLevel(candidate, result.riffExcerpt, options.signal)
    useToneMatchStore.setState({
      candidates: { ...candidates, [index]: candidate },
      selectedIndex: index,
    })
    if (usePreviewStore.getState().playingName === 'match') playComparison('match')
  })
}

/** Plays the recording, or the riff through the selected candidate, at the same level. */
export function playComparison(name: 'recording' | 'match'): void {
  const { result, candidates, selectedIndex } = useToneMatchStore.getState()
  const candidate = candidates[selectedIndex]
  if (!result || !candidate) return
  const { target } = result
  const { channels, levelDb } =
    name === 'match' ? candidate : { channels: [target.recordingSamples], levelDb: target.levelDb }
  const gain = convertDecibelsToGain(COMPARISON_LEVEL_DB - levelDb)
  const { playingName, positionSeconds } = usePreviewStore.getState()
  const isSamePerformance = playingName === name || (playingName !== undefined && target.isSameTake)
  playPreview(
    { name, source: createFrameSource(channels), gain },
    isSamePerformance ? positionSeconds : 0
  )
}

export function discardMatches(): void {
  cancelAnalysisTask()
  stopAudition()
  stopPreview()
  useToneMatchStore.setState({ result: undefined, candidates: {}, selectedIndex: 0 })
}

async function rankLibrary(options: TaskOptions) {
  const { recording } = useRecordingStore.getState()
  if (!recording) throw new UserError('Choose a recording first.')
  const { signal } = options
  const [clip, riff] = await Promise.all([readRegion(recording, signal), loadRiff(signal)])
  const settings = readEngineSettings()
  const files = listRecords('modelFile')
  const captures = files.filter(({ kind }) => kind !== 'ir').map(createFileReference)
  const impulseResponses = files.filter(({ kind }) => kind === 'ir').map(createFileReference)
  const result = await withCabinetCache((getCabinetResponse) =>
    matchTone(
      { recording: clip, riff, captures, impulseResponses, settings },
      {
        ...createFitServices(options),
        openProfileCache: (target) => openProfileCache(target, settings),
        getCabinetResponse,
      }
    )
  )
  return { ...result, riffExcerpt: getExcerpt(riff) }
}

async function auditionAtEqualLevel(
  candidate: Candidate,
  input: Float32Array,
  signal: AbortSignal
) {
  const snapshot = useEditorStore.getState()
  const matched = applyMatchedTone(snapshot.preset, candidate)
  const environment = await loadRenderEnvironment([snapshot.preset, matched], ANALYSIS_SAMPLE_RATE)
  const differenceDb = await getServices().jobs.runJob(
    'compareLevels',
    {
      ...environment,
      presets: [snapshot.preset, matched],
      input,
      sampleRate: ANALYSIS_SAMPLE_RATE,
    },
    { signal }
  )
  startAudition(setTrim(matched, matched.trimDb - (differenceDb ?? 0)), snapshot)
}

function createFitServices({ signal, onProgress }: TaskOptions): FitServices {
  return {
    runJob: (name, input) => getServices().jobs.runJob(name, input, { signal }),
    readFile: readLibraryFile,
    onProgress,
  }
}

async function readLibraryFile({ contentHash }: FileReference) {
  const bytes = await readMedia(contentHash)
  if (!bytes) throw new UserError('Its data is not on this device.')
  return { bytes, details: findLibraryFile(contentHash) }
}
