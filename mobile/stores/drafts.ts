import type { Preset } from '@tonekiln/rig/model/preset'
import { hasEqualContent } from '@tonekiln/rig/presets/preset-metadata'
import { create } from 'zustand'
import { runTransaction } from '@/db/client'
import { deleteDraft, readDrafts, writeDraft } from '@/db/drafts'
import { isDawEditor } from '@/lib/is-daw-editor'
import { createTaskQueue } from '@/lib/task-queue'
import { getRecord } from './records'

export type DraftMap = ReadonlyMap<string, Preset>

const enqueueWrite = createTaskQueue()
let committedDrafts: DraftMap = new Map()

/** The working copy of every preset that has unsaved edits, by preset id. */
export const useDraftsStore = create<{ drafts: DraftMap }>(() => ({ drafts: committedDrafts }))

export async function loadDrafts(): Promise<void> {
  const storedDrafts = isDawEditor() ? [] : await readDrafts()
  committedDrafts = new Map(storedDrafts.map((draft) => [draft.id, draft]))
  useDraftsStore.setState({ drafts: committedDrafts })
  // The app can close after a save has committed and before its draft is deleted.
  for (const draft of storedDrafts.filter(isAlreadySaved)) setDraft(draft.id, undefined)
}

export function getDrafts(): DraftMap {
  return useDraftsStore.getState().drafts
}

/** Changes memory only; `commitDrafts` writes. An undefined `draft` removes it. */
export function setDraft(presetId: string, draft: Preset | undefined): void {
  if (getDrafts().get(presetId) === draft) return
  const drafts = new Map(getDrafts())
  if (draft) drafts.set(presetId, draft)
  else drafts.delete(presetId)
  useDraftsStore.setState({ drafts })
}

/** Writes whatever differs from the last successful commit, so a failed write is retried. */
export function commitDrafts(): Promise<void> {
  return enqueueWrite(async () => {
    const drafts = getDrafts()
    if (drafts === committedDrafts) return
    await runTransaction(async (database) => {
      for (const presetId of committedDrafts.keys()) {
        if (!drafts.has(presetId)) await deleteDraft(database, presetId)
      }
      for (const draft of drafts.values()) {
        if (committedDrafts.get(draft.id) !== draft) await writeDraft(database, draft)
      }
    })
    committedDrafts = drafts
  })
}

function isAlreadySaved(draft: Preset): boolean {
  const savedPreset = getRecord('preset', draft.id)
  return savedPreset !== undefined && hasEqualContent(savedPreset, draft)
}
