import { ANALYSIS_SAMPLE_RATE } from '@tonekiln/engine/protocol/analysis'
import type { Preset } from '@tonekiln/rig/model/preset'
import type { Setlist } from '@tonekiln/rig/model/setlist'
import { requirePro } from '@tonekiln/rig/pro'
import { findReferenceIndex, type PresetLevels } from '@tonekiln/rig/tone/levelling'
import { setTrim } from '@tonekiln/rig/tone/trim'
import { UserError } from '@tonekiln/rig/user-error'
import { getServices } from '@/services/services'
import { commitDrafts, getDrafts, setDraft } from '../drafts'
import { applyEdit, useEditorStore } from '../editor'
import { findWorkingPreset } from '../preset-queries'
import { getEntitlement } from '../pro'
import { getRecord, updateRecords } from '../records'
import { loadRenderEnvironment } from '../render-environment'
import { runAnalysisTask, type TaskOptions } from './analysis-task'
import { loadRiff } from './riff'

export interface SetlistLevels {
  presets: PresetLevels[]
  skipped: { name: string; reason: string }[]
}

/** Plays the riff through every scene of the setlist's presets, with their unsaved edits. */
export async function measureSetlist({ items }: Setlist): Promise<SetlistLevels | undefined> {
  requirePro('setlists', getEntitlement())
  return runAnalysisTask('Playing every scene', async ({ signal, onProgress }) => {
    const presets = [...new Set(items.map(({ presetId }) => presetId))].flatMap(
      (id) => findWorkingPreset(id) ?? []
    )
    if (presets.length < 2)
      throw new UserError('Levelling needs at least two different presets in the setlist.')
    const { samples } = await loadRiff(signal)
    const levels: SetlistLevels = { presets: [], skipped: [] }
    for (const [index, preset] of presets.entries()) {
      const reportProgress = (fraction: number) => onProgress((index + fraction) / presets.length)
      try {
        levels.presets.push(
          await measurePreset(preset, samples, { signal, onProgress: reportProgress })
        )
      } catch (error) {
        if (!(error instanceof UserError)) throw error
        levels.skipped.push({ name: preset.name, reason: error.message })
      }
    }
    return levels
  })
}

/** Saves only the trims, by preset id. Unsaved edits stay unsaved, and get the same trim. */
export async function saveTrims(trimsDb: Map<string, number>): Promise<void> {
  requirePro('setlists', getEntitlement())
  await updateRecords((batch) => {
    for (const [presetId, trimDb] of trimsDb) {
      const stored = getRecord('preset', presetId)
      if (stored && stored.trimDb !== trimDb) batch.put('preset', setTrim(stored, trimDb))
    }
  })
  for (const [presetId, trimDb] of trimsDb) {
    const draft = getDrafts().get(presetId)
    if (presetId === useEditorStore.getState().preset.id)
      applyEdit('Preset level', (preset) => setTrim(preset, trimDb))
    else if (draft) setDraft(presetId, setTrim(draft, trimDb))
  }
  await commitDrafts()
}

async function measurePreset(
  preset: Preset,
  riff: Float32Array,
  options: TaskOptions
): Promise<PresetLevels> {
  const environment = await loadRenderEnvironment([preset], ANALYSIS_SAMPLE_RATE)
  if (Object.values(environment.resources).includes(undefined))
    throw new UserError('One of its files is missing.')
  const scenes = await getServices().jobs.runJob(
    'measureScenes',
    { ...environment, preset, riff },
    options
  )
  const referenceIndex = findReferenceIndex(scenes)
  if (referenceIndex === undefined) throw new UserError('It makes no sound.')
  return { presetId: preset.id, name: preset.name, trimDb: preset.trimDb, scenes, referenceIndex }
}
