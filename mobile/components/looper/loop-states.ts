import { LoopState } from '@tonekiln/engine/protocol/practice'
import { getLoopId } from '@tonekiln/rig/model/practice'
import type { LucideIcon } from 'lucide-react-native'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import CirclePlus from 'lucide-react-native/icons/circle-plus'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Play from 'lucide-react-native/icons/play'
import { useAudioStore } from '@/stores/audio'
import { usePracticeStatus } from '@/stores/practice/engine-status'
import { useRecord } from '@/stores/records'
import type { ColorName } from '@/theme/tokens'

interface StateAppearance {
  name: string
  color?: ColorName
  /** What a press of the switch does next. */
  verb: string
  icon: LucideIcon
}

/** Red, green and amber are what looper pedals show for record, play and overdub. */
export const LOOP_STATES: Record<LoopState, StateAppearance> = {
  [LoopState.Empty]: { name: 'Empty', verb: 'Record', icon: CircleDot },
  [LoopState.Armed]: { name: 'Get ready', color: 'warning', verb: 'Cancel', icon: Hourglass },
  [LoopState.Recording]: { name: 'Recording', color: 'destructive', verb: 'Play', icon: Play },
  [LoopState.Closing]: {
    name: 'Finishing',
    color: 'destructive',
    verb: 'Finishing',
    icon: Hourglass,
  },
  [LoopState.Playing]: { name: 'Playing', color: 'success', verb: 'Overdub', icon: CirclePlus },
  [LoopState.Overdubbing]: { name: 'Overdubbing', color: 'warning', verb: 'Play', icon: Play },
  [LoopState.Queued]: { name: 'Up next', color: 'success', verb: 'Overdub', icon: Hourglass },
  [LoopState.Stopped]: { name: 'Stopped', verb: 'Play', icon: Play },
}

/** Without running audio no engine reports a stored loop, which must not look lost. */
export function useLoopState(trackIndex: number): LoopState {
  const state = usePracticeStatus(({ loops }) => loops[trackIndex].state)
  const isAudioRunning = useAudioStore(({ status }) => status === 'running')
  const isStored = useRecord('loop', getLoopId(trackIndex + 1)) !== undefined
  return isStored && !isAudioRunning ? LoopState.Stopped : state
}

export function isLoopActive(state: LoopState): boolean {
  return state !== LoopState.Empty && state !== LoopState.Stopped
}
