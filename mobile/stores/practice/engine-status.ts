import { encodeAction } from '@tonekiln/engine/practice/practice-commands'
import { IDLE_STATUS, type PracticeStatus } from '@tonekiln/engine/practice/practice-status'
import { PracticeAction, TempoSource } from '@tonekiln/engine/protocol/practice'
import { requireLoopTrack } from '@tonekiln/rig/practice/loop-rules'
import { requirePro } from '@tonekiln/rig/pro'
import { UserError } from '@tonekiln/rig/user-error'
import { create } from 'zustand'
import { requireEngineClient } from '../engine'
import { getEntitlement } from '../pro'
import { useTempoBpm } from '../tempo'
import { useBackingAudio } from './backing-audio'

/** Changes 30 times a second while anything plays, so select single values from it. */
export const usePracticeStatus = create<PracticeStatus>(() => IDLE_STATUS)

/** Without `trackIndex`, a looper action goes to the selected track. */
export function performAction(action: PracticeAction, trackIndex?: number): void {
  if (action === PracticeAction.ToggleBackingTrack) requirePlayableTrack()
  requireLoopTrack(trackIndex ?? 0, getEntitlement())
  requireEngineClient().connection.send([encodeAction(action, trackIndex)])
}

export function tapTempo(): void {
  performAction(PracticeAction.TapTempo)
}

/** The stored tempo, unless the trainer, a loop or a MIDI clock has taken over. */
export function usePlayingTempo(): { tempoBpm: number; source: TempoSource } {
  const storedBpm = useTempoBpm()
  const engineBpm = usePracticeStatus(({ tempoBpm }) => tempoBpm)
  const source = usePracticeStatus(({ tempoSource }) => tempoSource)
  return { tempoBpm: source === TempoSource.Rig ? storedBpm : engineBpm, source }
}

function requirePlayableTrack(): void {
  requirePro('backingTracks', getEntitlement())
  const { errorMessage } = useBackingAudio.getState()
  if (errorMessage !== undefined) throw new UserError(errorMessage)
}
