import type { Preset } from '@tonekiln/rig/model/preset'
import { PRO_FEATURES, requirePro } from '@tonekiln/rig/pro'
import { followLiveChange } from '@tonekiln/rig/tone/block-changes'
import { setTrim } from '@tonekiln/rig/tone/trim'
import { UserError } from '@tonekiln/rig/user-error'
import { create } from 'zustand'
import { applyEdit, useEditorStore } from '../editor'
import { getEntitlement, useProStore } from '../pro'

export type Side = 'A' | 'B'
export type EditorSnapshot = ReturnType<typeof useEditorStore.getState>

/** A is the editor's preset. B exists only here until it is accepted. */
interface AuditionState {
  proposal?: Preset
  side: Side
  /** How much louder than A the player has asked B to be. */
  levelChangeDb: number
  /** Added to B's trim while it plays, to match A on the latest playing. */
  correctionDb: number
}

const IDLE_STATE: AuditionState = {
  proposal: undefined,
  side: 'A',
  levelChangeDb: 0,
  correctionDb: 0,
}

export const useAuditionStore = create<AuditionState>(() => IDLE_STATE)

// Subscribed on import, so that B is up to date before the engine binding hears of a change.
useEditorStore.subscribe(followEditor)
useProStore.subscribe(() => getEntitlement().isPro || stopAudition())

export function getPlayingPreset(): Preset {
  const { proposal, side, correctionDb } = useAuditionStore.getState()
  if (!proposal || side === 'A') return useEditorStore.getState().preset
  return setTrim(proposal, proposal.trimDb + correctionDb)
}

/** Plays `proposal`, which was derived from the editor as it was in `snapshot`. */
export function startAudition(proposal: Preset, snapshot: EditorSnapshot, levelChangeDb = 0): void {
  const editor = useEditorStore.getState()
  if (!hasSameHistory(editor, snapshot))
    throw new UserError('The preset changed meanwhile. Try again.')
  useAuditionStore.setState({
    proposal: followLiveChange(proposal, snapshot.preset, editor.preset),
    side: 'B',
    levelChangeDb,
    correctionDb: 0,
  })
}

export function selectSide(side: Side): void {
  useAuditionStore.setState({ side })
}

/** Makes B the open preset, as one undo step. */
export function acceptAudition(feature: 'toneEdit' | 'toneMatch'): void {
  requirePro(feature, getEntitlement())
  const { proposal } = useAuditionStore.getState()
  if (proposal) applyEdit(PRO_FEATURES[feature], () => proposal)
}

export function stopAudition(): void {
  if (useAuditionStore.getState().proposal) useAuditionStore.setState(IDLE_STATE)
}

function followEditor(editor: EditorSnapshot, previous: EditorSnapshot): void {
  const { proposal } = useAuditionStore.getState()
  if (!proposal || editor.preset === previous.preset) return
  if (!hasSameHistory(editor, previous)) return stopAudition()
  useAuditionStore.setState({
    proposal: followLiveChange(proposal, previous.preset, editor.preset),
  })
}

/** True across scene changes and pedal moves, and false after an edit or a change of preset. */
function hasSameHistory(first: EditorSnapshot, second: EditorSnapshot): boolean {
  return (
    first.preset.id === second.preset.id &&
    first.revision === second.revision &&
    first.undoStack === second.undoStack
  )
}
