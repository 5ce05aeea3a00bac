import { PracticeAction } from '@tonekiln/engine/protocol/practice'
import { FootSwitch, type FootSwitchProps } from '@/components/practice/foot-switch'
import { runPracticeAction } from '@/components/practice/run-practice-action'
import { useInstantPress } from '@/components/practice/use-instant-press'
import { useSharedStatus } from '@/components/practice/use-status-value'
import { LOOP_STATES, useLoopState } from './loop-states'

interface LoopSwitchProps extends Pick<FootSwitchProps, 'title' | 'size'> {
  trackIndex: number
  /** Ends the accessible name, as in "Record loop". */
  name: string
}

/** Works exactly like the one-switch MIDI action, including double press and hold. */
export function LoopSwitch({ trackIndex, name, title, size }: LoopSwitchProps) {
  const { verb, icon, color } = LOOP_STATES[useLoopState(trackIndex)]
  const progress = useSharedStatus(({ loops }) => {
    const { positionSeconds, lengthSeconds } = loops[trackIndex]
    return lengthSeconds > 0 ? positionSeconds / lengthSeconds : 1
  })
  const pressProps = useInstantPress(
    () => runPracticeAction(PracticeAction.PressLoopSwitch, trackIndex),
    () => runPracticeAction(PracticeAction.ReleaseLoopSwitch, trackIndex)
  )
  return (
    <FootSwitch
      label={`${verb} ${name}`}
      title={title}
      caption={title && verb}
      icon={icon}
      color={color}
      progress={progress}
      size={size}
      {...pressProps}
    />
  )
}
