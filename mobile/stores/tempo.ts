import { editPreset } from '@tonekiln/rig/edits/edit-preset'
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@tonekiln/rig/limits'
import { GLOBAL_BPM, TEMPO_MODE } from '@tonekiln/rig/model/settings'
import { clamp } from '@tonekiln/rig/numbers'
import { applyContinuousEdit, useEditorStore } from './editor'
import { getSetting, saveSetting, useSetting } from './settings'

export function useTempoBpm(): number {
  const presetBpm = useEditorStore(({ preset }) => preset.tempoBpm)
  const globalBpm = useSetting(GLOBAL_BPM)
  return useSetting(TEMPO_MODE) === 'global' ? globalBpm : presetBpm
}

/** Writes the global tempo or the open preset's, whichever the tempo mode plays. */
export async function setTempoBpm(bpm: number): Promise<void> {
  const tempoBpm = clamp(bpm, MIN_TEMPO_BPM, MAX_TEMPO_BPM)
  if (getSetting(TEMPO_MODE) === 'global') return saveSetting(GLOBAL_BPM, tempoBpm)
  // A run of taps or steps is one undo step.
  applyContinuousEdit('Tempo', (preset) =>
    editPreset(preset, (draft) => (draft.tempoBpm = tempoBpm))
  )
}
