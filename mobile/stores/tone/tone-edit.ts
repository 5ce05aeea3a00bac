import { getExcerpt } from '@tonekiln/engine/analysis/clips'
import { ANALYSIS_SAMPLE_RATE } from '@tonekiln/engine/protocol/analysis'
import type { Intent, Outcome } from '@tonekiln/engine/tone-edit/intents'
import { parseRequest, type ParsedRequest } from '@tonekiln/engine/tone-edit/parse-request'
import { hasEqualContent } from '@tonekiln/rig/presets/preset-metadata'
import { requirePro } from '@tonekiln/rig/pro'
import { create } from 'zustand'
import { getServices } from '@/services/services'
import { useEditorStore } from '../editor'
import { getEntitlement } from '../pro'
import { loadRenderEnvironment } from '../render-environment'
import { cancelAnalysisTask, runAnalysisTask, type TaskOptions } from './analysis-task'
import { startAudition, stopAudition, useAuditionStore } from './audition'
import { loadRiff } from './riff'

export interface RequestReport extends ParsedRequest {
  text: string
  outcomes: Outcome[]
}

/** The requests behind the current B, oldest first. */
export const useToneEditStore = create<{ reports: RequestReport[] }>(() => ({ reports: [] }))

useAuditionStore.subscribe(({ proposal }) => {
  if (!proposal) useToneEditStore.setState({ reports: [] })
})

/** Proposes a B for `text`, or refines the B that there is. Resolves to whether it was understood. */
export async function requestToneEdit(text: string): Promise<boolean> {
  requirePro('toneEdit', getEntitlement())
  const parsed = parseRequest(text, getLastNamedIntents())
  const isUnderstood = parsed.intents.length > 0
  const outcomes = isUnderstood
    ? await runAnalysisTask('Trying it out', (options) => proposeEdit(parsed.intents, options))
    : []
  if (!outcomes) return false
  useToneEditStore.setState(({ reports }) => ({
    reports: [...reports, { ...parsed, text: text.trim(), outcomes }],
  }))
  return isUnderstood
}

export function rejectToneEdit(): void {
  cancelAnalysisTask()
  stopAudition()
  useToneEditStore.setState({ reports: [] })
}

/** Skips follow-ups, so that a second "too much" retreats further instead of reversing the first. */
function getLastNamedIntents(): Intent[] | undefined {
  const { reports } = useToneEditStore.getState()
  return reports.filter(({ intents, isFollowUp }) => intents.length > 0 && !isFollowUp).at(-1)
    ?.intents
}

async function proposeEdit(intents: Intent[], options: TaskOptions): Promise<Outcome[]> {
  const snapshot = useEditorStore.getState()
  const { proposal: preset = snapshot.preset, levelChangeDb } = useAuditionStore.getState()
  const environment = await loadRenderEnvironment([preset], ANALYSIS_SAMPLE_RATE)
  const riff = getExcerpt(await loadRiff(options.signal))
  const result = await getServices().jobs.runJob(
    'editTone',
    { ...environment, preset, intents, riff },
    options
  )
  if (!hasEqualContent(result.preset, preset))
    startAudition(result.preset, snapshot, levelChangeDb + result.levelChangeDb)
  return result.outcomes
}
