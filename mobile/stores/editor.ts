import { applyControlChange, type ControlChange } from '@tonekiln/rig/midi/control-change'
import { addDefaultMappings } from '@tonekiln/rig/midi/default-mappings'
import { createDefaultPreset, createPreset } from '@tonekiln/rig/model/defaults'
import { createId, parseName } from '@tonekiln/rig/model/fields'
import { OPEN_PRESET_ID } from '@tonekiln/rig/model/install-settings'
import type { Preset } from '@tonekiln/rig/model/preset'
import {
  amendLastStep,
  createHistory,
  pushStep,
  redoStep,
  undoStep,
  type EditHistory,
} from '@tonekiln/rig/presets/edit-history'
import { copyMetadata, hasEqualContent } from '@tonekiln/rig/presets/preset-metadata'
import { getNextPosition } from '@tonekiln/rig/presets/preset-order'
import { create } from 'zustand'
import { isDawEditor } from '@/lib/is-daw-editor'
import { commitDrafts, getDrafts, loadDrafts, setDraft } from './drafts'
import {
  applyRecordedPedalMoves,
  clearPedalMoves,
  commitPedalMoves,
  loadPedalMoves,
  recordPedalMove,
  removeEditedPedalMoves,
} from './pedal-moves'
import { findWorkingPreset, getBankContents, listOrderedPresets } from './preset-queries'
import type { RecordMap } from './record-map'
import { getRecord, subscribeToRecords, updateRecords } from './records'
import { getSetting, saveSetting } from './settings'

export type PresetEdit = (preset: Preset) => Preset

interface EditorState extends EditHistory {
  /** The revision that the stored preset holds, or null if it is none in this history. */
  savedRevision: number | null
  isDirty: boolean
  /** The label of the drag in progress, whose edits share one undo step. */
  continuousLabel?: string
  /** Why unsaved edits are currently not protected against a crash. */
  draftError?: string
}

/** Drags and pedals write their draft at most this often. */
const DRAFT_INTERVAL_MS = 500

let pendingSaveCount = 0
let draftTimer: ReturnType<typeof setTimeout> | undefined
let unsubscribeFromPresets: (() => void) | undefined

export const useEditorStore = create<EditorState>(() => ({
  ...createHistory(createDefaultPreset()),
  savedRevision: 0,
  isDirty: false,
}))

/** Call after records and settings have loaded. */
export async function loadEditor(): Promise<void> {
  await loadDrafts()
  loadPedalMoves()
  startHistory(findWorkingPreset(getSetting(OPEN_PRESET_ID)) ?? getFallbackPreset())
  unsubscribeFromPresets = subscribeToRecords('preset', followStoredPreset)
}

export function unloadEditor(): void {
  unsubscribeFromPresets?.()
  cancelDraftTimer()
}

export function applyEdit(label: string, edit: PresetEdit): void {
  const state = useEditorStore.getState()
  finishChange(pushStep(state, label, edit(state.preset)))
}

/** Calls with the same `label` share one undo step until `finishContinuousEdit`. */
export function applyContinuousEdit(label: string, edit: PresetEdit): void {
  const state = useEditorStore.getState()
  const preset = edit(state.preset)
  const history =
    state.continuousLabel === label ? amendLastStep(state, preset) : pushStep(state, label, preset)
  if (history.preset === state.preset) return
  updateState({ ...history, continuousLabel: label })
  scheduleDraftWrite()
}

export function finishContinuousEdit(): void {
  finishChange({})
}

/** For scene selection and pedals: adds no undo step and does not make the preset dirty. */
export function applyLiveChange(edit: PresetEdit): void {
  const { preset, isDirty } = useEditorStore.getState()
  updateState({ preset: edit(preset) })
  if (isDirty) scheduleDraftWrite()
}

/** Follows a value that a pedal or switch has set in the engine. Ignores one of another preset. */
export function followControlChange(change: ControlChange): void {
  if (!isOpen(change.presetId)) return
  recordPedalMove(useEditorStore.getState().preset, change)
  applyLiveChange((preset) => applyControlChange(preset, change))
}

export function undoEdit(): void {
  finishChange(undoStep(useEditorStore.getState()))
}

export function redoEdit(): void {
  finishChange(redoStep(useEditorStore.getState()))
}

export async function savePreset(): Promise<void> {
  const { preset, revision } = useEditorStore.getState()
  removeEditedPedalMoves(preset)
  pendingSaveCount++
  await updateRecords((batch) =>
    batch.put('preset', copyMetadata(preset, getRecord('preset', preset.id) ?? preset))
  ).finally(() => pendingSaveCount--)
  if (!isOpen(preset.id)) removeSavedDraft(preset)
  else if (useEditorStore.getState().isDirty) updateState({ savedRevision: revision })
  await writeDrafts()
}

/** Continues in a new preset, with the undo history. The original keeps its last saved state. */
export async function savePresetAs(name: string): Promise<void> {
  const { preset, revision } = useEditorStore.getState()
  const fields = { id: createId(), name: parseName(name), favorite: false }
  const copy = await updateRecords((batch) => {
    const { bank, presets } = getBankContents(preset.bankId)
    const record = { ...preset, ...fields, bankId: bank.id, position: getNextPosition(presets) }
    batch.put('preset', record)
    return record
  })
  if (isOpen(preset.id)) {
    setDraft(preset.id, undefined)
    const workingPreset = copyMetadata(useEditorStore.getState().preset, copy)
    updateState({ preset: workingPreset, savedRevision: revision })
  } else {
    removeSavedDraft(preset)
  }
  await writeDrafts()
}

/** Returns to the saved state, as a step that can be undone. */
export function revertPreset(): void {
  const state = useEditorStore.getState()
  const savedPreset =
    getRecord('preset', state.preset.id) ?? copyMetadata(createPreset(), state.preset)
  const preset = addDefaultMappings(applyRecordedPedalMoves(savedPreset))
  const history = pushStep(state, 'Revert', preset)
  finishChange({ ...history, savedRevision: history.revision })
}

/** The unsaved edits of the preset that closes stay in its draft. Ignores an unknown `presetId`. */
export function openPreset(presetId: string): void {
  const preset = findWorkingPreset(presetId)
  if (preset && !isOpen(presetId)) startHistory(preset)
}

/** Opens the copy that a DAW project holds. It counts as unsaved where it differs from the library. */
export function openWorkingCopy(preset: Preset): void {
  const stored = getRecord('preset', preset.id)
  setDraft(
    preset.id,
    stored && hasEqualContent(addDefaultMappings(stored), preset) ? undefined : preset
  )
  clearPedalMoves(preset.id)
  startHistory(preset)
}

/** The next or previous preset across banks, wrapping at the ends. */
export function findAdjacentPreset(direction: 1 | -1): Preset | undefined {
  const presets = listOrderedPresets()
  const openIndex = presets.findIndex(({ id }) => isOpen(id))
  const adjacent = presets.at((openIndex + direction) % presets.length)
  return adjacent && !isOpen(adjacent.id) ? findWorkingPreset(adjacent.id) : undefined
}

export function openAdjacentPreset(direction: 1 | -1): void {
  const preset = findAdjacentPreset(direction)
  if (preset) startHistory(preset)
}

export function hasUnsavedEdits(): boolean {
  return getDrafts().size > 0
}

/** Drops the draft of a preset that the player deleted, and leaves the preset if it is open. */
export async function closeDeletedPreset(presetId: string): Promise<void> {
  setDraft(presetId, undefined)
  if (isOpen(presetId)) startHistory(getFallbackPreset())
  await writeDrafts()
}

/** Drops every unsaved edit in favour of `drafts`, and the undo history with them. */
export async function replaceDrafts(drafts: Preset[]): Promise<void> {
  for (const presetId of getDrafts().keys()) setDraft(presetId, undefined)
  for (const draft of drafts) setDraft(draft.id, draft)
  startHistory(findWorkingPreset(useEditorStore.getState().preset.id) ?? getFallbackPreset())
  await writeDrafts()
}

/** Hands a preset's draft to its copy, in which the editor continues if the preset is open. */
export async function moveWorkingCopy(presetId: string, copyId: string): Promise<void> {
  const draft = getDrafts().get(presetId)
  setDraft(copyId, draft && { ...draft, id: copyId })
  setDraft(presetId, undefined)
  if (isOpen(presetId)) updateState({ preset: { ...useEditorStore.getState().preset, id: copyId } })
  await writeDrafts()
}

function isOpen(presetId: string): boolean {
  return useEditorStore.getState().preset.id === presetId
}

function getFallbackPreset(): Preset {
  const { bank, presets } = getBankContents(useEditorStore.getState().preset.bankId)
  const firstPreset = presets.at(0) ?? listOrderedPresets().at(0)
  return (firstPreset && findWorkingPreset(firstPreset.id)) ?? createPreset({ bankId: bank.id })
}

/** Keeps a draft that was edited further while `savedPreset` was being written. */
function removeSavedDraft(savedPreset: Preset): void {
  const draft = getDrafts().get(savedPreset.id)
  if (draft && hasEqualContent(draft, savedPreset)) setDraft(savedPreset.id, undefined)
}

/** Revisions count on across histories, so that a pending save cannot match one of a later history. */
function startHistory(preset: Preset): void {
  const hasDraft = getDrafts().has(preset.id)
  // The engine reports the position of each connected pedal to a preset that opens.
  if (!hasDraft && !isOpen(preset.id)) clearPedalMoves(preset.id)
  const history = createHistory(addDefaultMappings(preset), useEditorStore.getState().nextRevision)
  finishChange({ ...history, savedRevision: hasDraft ? null : history.revision })
}

/** Unsaved edits and a DAW project's copy take precedence over a version that sync or restore brings in. */
function followStoredPreset(presets: RecordMap<'preset'>, previousPresets: RecordMap<'preset'>) {
  const { preset, isDirty, revision } = useEditorStore.getState()
  const keepsOwnVersion = isDirty || pendingSaveCount > 0 || isDawEditor()
  const stored = presets.get(preset.id)
  const previous = previousPresets.get(preset.id)
  if (!stored) {
    if (keepsOwnVersion) updateState({ savedRevision: null })
    else startHistory(getFallbackPreset())
    return
  }
  if (stored === previous) return
  const renamed = copyMetadata(preset, stored)
  if (hasEqualContent(stored, preset)) finishChange({ preset: renamed, savedRevision: revision })
  else if (previous && hasEqualContent(stored, previous)) updateState({ preset: renamed })
  else if (keepsOwnVersion) updateState({ preset: renamed, savedRevision: null })
  else startHistory(applyRecordedPedalMoves(stored))
}

function finishChange(changes: Partial<EditorState>): void {
  updateState({ ...changes, continuousLabel: undefined })
  void writeDrafts()
}

function updateState(changes: Partial<EditorState>): void {
  const { preset, revision, savedRevision } = { ...useEditorStore.getState(), ...changes }
  const isDirty = revision !== savedRevision
  setDraft(preset.id, isDirty ? preset : undefined)
  useEditorStore.setState({ ...changes, isDirty })
}

function scheduleDraftWrite(): void {
  draftTimer ??= setTimeout(writeDrafts, DRAFT_INTERVAL_MS)
}

function cancelDraftTimer(): void {
  clearTimeout(draftTimer)
  draftTimer = undefined
}

/** Stores what a restart needs: the drafts and which preset is open. */
async function writeDrafts(): Promise<void> {
  cancelDraftTimer()
  // The project stores an instance's edits, which must not appear in the app or another instance.
  if (isDawEditor()) return
  try {
    await commitDrafts()
    await commitPedalMoves()
    const { preset, draftError } = useEditorStore.getState()
    if (getSetting(OPEN_PRESET_ID) !== preset.id) await saveSetting(OPEN_PRESET_ID, preset.id)
    if (draftError) useEditorStore.setState({ draftError: undefined })
  } catch (error) {
    useEditorStore.setState({ draftError: (error as Error).message })
  }
}
