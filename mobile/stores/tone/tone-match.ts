import { getExcerpt } from '@tonekiln/engine/analysis/clips'
import { ANALYSIS_SAMPLE_RATE } from '@tonekiln/engine/protocol/analysis'
import { matchTone, type MatchResult } from '@tonekiln/engine/tone-match/match-tone'
import { createFileReference } from '@tonekiln/rig/model/library'
import type { FileReference } from '@tonekiln/rig/model/preset'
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
import { getSetting } from '../settings'
import { cancelAnalysisTask, runAnalysisTask, type TaskOptions } from './analysis-task'
import { startAudition, stopAudition } from './audition'
import { openProfileCache } from './profile-cache'
import { readRegion, useRecordingStore } from './recording'
import { loadRiff, RIFF_SOURCE } from './riff'

interface ToneMatchState {
  result?: MatchResult & { riffExcerpt: Float32Array }
  selectedIndex: number
}

export const useToneMatchStore = create<ToneMatchState>(() => ({ selectedIndex: 0 }))

/** Ranks the library's captures against the open recording, and plays the closest. */
export async function findMatches(): Promise<void> {
  requirePro('toneMatch', getEntitlement())
  const result = await runAnalysisTask('Listening to your captures', rankLibrary)
  if (!result) return
  useToneMatchStore.setState({ result })
  await auditionCandidate(0)
}

export async function auditionCandidate(index: number): Promise<void> {
  requirePro('toneMatch', getEntitlement())
  const { result } = useToneMatchStore.getState()
  if (!result) return
  await runAnalysisTask('Matching the volume', async (options) => {
    const snapshot = useEditorStore.getState()
    const matched = applyMatchedTone(snapshot.preset, result.candidates[index])
    const environment = await loadRenderEnvironment(
      [snapshot.preset, matched],
      ANALYSIS_SAMPLE_RATE
    )
    const differenceDb = await getServices().jobs.runJob(
      'compareLevels',
      {
        ...environment,
        presets: [snapshot.preset, matched],
        input: result.riffExcerpt,
        sampleRate: ANALYSIS_SAMPLE_RATE,
      },
      options
    )
    startAudition(setTrim(matched, matched.trimDb - (differenceDb ?? 0)), snapshot)
    useToneMatchStore.setState({ selectedIndex: index })
  })
}

export function discardMatches(): void {
  cancelAnalysisTask()
  stopAudition()
  useToneMatchStore.setState({ result: undefined, selectedIndex: 0 })
}

async function rankLibrary({ signal, onProgress }: TaskOptions) {
  const { recording } = useRecordingStore.getState()
  if (!recording) throw new UserError('Choose a recording first.')
  const riffSource = getSetting(RIFF_SOURCE)
  const [clip, riff] = await Promise.all([readRegion(recording, signal), loadRiff(signal)])
  const settings = readEngineSettings()
  const captures = listRecords('modelFile')
    .filter(({ kind }) => kind !== 'ir')
    .map(createFileReference)
  const result = await matchTone(
    { recording: clip, riff, captures, settings },
    {
      runJob: (name, input) => getServices().jobs.runJob(name, input, { signal }),
      getProfiles: await openProfileCache(riffSource, riff, settings),
      readCapture,
      onProgress,
    }
  )
  return { ...result, riffExcerpt: getExcerpt(riff) }
}

async function readCapture({ contentHash }: FileReference) {
  const bytes = await readMedia(contentHash)
  if (!bytes) throw new UserError('Its data is not on this device.')
  return { bytes, details: findLibraryFile(contentHash) }
}
