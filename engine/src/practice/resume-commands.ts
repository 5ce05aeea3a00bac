import { LoopState, PracticeAction } from '../../protocol/practice'
import { encodeAction, encodeSeek } from './practice-commands'
import type { PracticeStatus } from './practice-status'

const RUNNING_LOOP_STATES = [LoopState.Playing, LoopState.Overdubbing, LoopState.Queued]
const TOGGLES = [
  ['isMetronomeOn', PracticeAction.ToggleMetronome],
  ['areDrumsOn', PracticeAction.ToggleDrums],
  ['isBackingPlaying', PracticeAction.ToggleBackingTrack],
] as const

/**
 * Makes an engine whose status is `current` also play what `previous` reports. Loops come first,
 * so that they start at once and the rhythm joins them on their first beat.
 */
export function encodeResumption(previous: PracticeStatus, current: PracticeStatus): Uint8Array[] {
  const toggles = TOGGLES.filter(([field]) => previous[field] && !current[field])
  return [
    ...encodeLoopResumption(previous),
    ...(previous.backingFrame > 0 ? [encodeSeek(previous.backingFrame)] : []),
    ...toggles.map(([, action]) => encodeAction(action)),
  ]
}

function encodeLoopResumption({ loops, songStepIndex, selectedTrackIndex }: PracticeStatus) {
  const playCommands = loops.flatMap(({ state }, trackIndex) =>
    RUNNING_LOOP_STATES.includes(state) ? encodeAction(PracticeAction.PlayLoop, trackIndex) : []
  )
  return [
    ...(songStepIndex >= 0 ? [encodeAction(PracticeAction.ToggleAllLoops)] : playCommands),
    encodeAction(PracticeAction.SelectLoop, selectedTrackIndex),
  ]
}
