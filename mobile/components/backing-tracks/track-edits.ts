import type { BackingTrack } from '@tonekiln/rig/model/practice'
import type { BackingTrackEdit } from '@tonekiln/rig/practice/backing-track-edits'
import { runAction } from '@/lib/run-action'
import { applyTrackEdit, previewTrackEdit, saveTrackDraft } from '@/stores/practice/backing-tracks'

export function runTrackEdit(edit: BackingTrackEdit): void {
  void runAction(() => applyTrackEdit(edit))
}

export function dragTrackFields(fields: Partial<BackingTrack>): void {
  void runAction(() => previewTrackEdit((track) => ({ ...track, ...fields })))
}

export function finishTrackDrag(): void {
  void runAction(saveTrackDraft)
}
