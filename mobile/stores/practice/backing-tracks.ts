import { encodeAction, encodeSeek } from '@tonekiln/engine/practice/practice-commands'
import { PracticeAction } from '@tonekiln/engine/protocol/practice'
import { parseName } from '@tonekiln/rig/model/fields'
import type { BackingTrack } from '@tonekiln/rig/model/practice'
import type { BackingTrackEdit } from '@tonekiln/rig/practice/backing-track-edits'
import { requirePro } from '@tonekiln/rig/pro'
import { create } from 'zustand'
import { releaseMedia } from '@/db/media'
import { getStreamSampleRate } from '../audio-files'
import { findEngineClient, requireEngineClient } from '../engine'
import { getEntitlement } from '../pro'
import { deleteRecord, getRecord, updateRecords, useRecords } from '../records'
import { usePracticeStatus } from './engine-status'

interface SelectionState {
  selectedId?: string
  /** The selected track with edits that sound already and are not yet stored. */
  draft?: BackingTrack
}

export const useTrackSelection = create<SelectionState>(() => ({}))

export function useSelectedTrack(): BackingTrack | undefined {
  const { selectedId = '', draft } = useTrackSelection()
  const track = useRecords('backingTrack').get(selectedId)
  return track && (draft ?? track)
}

/** The track that the engine is to hold: none without Pro. */
export function getPlayableTrack(): BackingTrack | undefined {
  const { selectedId = '', draft } = useTrackSelection.getState()
  const track = getRecord('backingTrack', selectedId)
  return track && getEntitlement().isPro ? (draft ?? track) : undefined
}

/** Loads another track, stopped at its start. `undefined` unloads the current one. */
export async function selectBackingTrack(selectedId: string | undefined): Promise<void> {
  if (selectedId !== undefined) requirePro('backingTracks', getEntitlement())
  useTrackSelection.setState({ selectedId, draft: undefined })
}

/** For a drag, which ends with `saveTrackDraft`. */
export function previewTrackEdit(edit: BackingTrackEdit): void {
  requirePro('backingTracks', getEntitlement())
  const track = getPlayableTrack()
  if (track) useTrackSelection.setState({ draft: edit(track) })
}

export async function saveTrackDraft(): Promise<void> {
  const { draft } = useTrackSelection.getState()
  if (!draft) return
  await updateTrack(draft.id, ({ name }) => ({ ...draft, name }))
  if (useTrackSelection.getState().draft === draft) useTrackSelection.setState({ draft: undefined })
}

export async function applyTrackEdit(edit: BackingTrackEdit): Promise<void> {
  previewTrackEdit(edit)
  await saveTrackDraft()
}

export async function renameBackingTrack(id: string, name: string): Promise<void> {
  requirePro('backingTracks', getEntitlement())
  await updateTrack(id, (track) => ({ ...track, name: parseName(name) }))
}

export async function deleteBackingTrack({ id, contentHash }: BackingTrack): Promise<void> {
  await deleteRecord('backingTrack', id)
  await releaseMedia(contentHash)
}

export function seekBackingTrack(seconds: number): void {
  requireEngineClient().connection.send([encodeSeek(seconds * getStreamSampleRate())])
}

/** Also stops it. */
export function rewindBackingTrack(): void {
  findEngineClient()?.connection.send([encodeAction(PracticeAction.StopBackingTrack)])
}

export function getPlayheadSeconds({ backingFrame } = usePracticeStatus.getState()): number {
  return backingFrame / getStreamSampleRate()
}

function updateTrack(id: string, edit: BackingTrackEdit): Promise<void> {
  return updateRecords((batch) => {
    const track = getRecord('backingTrack', id)
    if (track) batch.put('backingTrack', edit(track))
  })
}
