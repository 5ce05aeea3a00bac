import { LoopState, PracticeAction } from '@tonekiln/engine/protocol/practice'
import Eraser from 'lucide-react-native/icons/eraser'
import Redo2 from 'lucide-react-native/icons/redo-2'
import Share from 'lucide-react-native/icons/share'
import Square from 'lucide-react-native/icons/square'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { runPracticeAction } from '@/components/practice/run-practice-action'
import { Banner } from '@/components/ui/banner'
import { IconButton, type IconButtonProps } from '@/components/ui/icon-button'
import { MenuButton } from '@/components/ui/menu-button'
import { exportLoop, storedLoops, useLoopSummary } from '@/stores/practice/loops'
import { isLoopActive, useLoopState } from './loop-states'

interface LoopButtonsProps extends Pick<IconButtonProps, 'variant' | 'className'> {
  trackIndex: number
  /** Ends the accessible names, as in "Stop loop". */
  name: string
}

const RECORDING_STATES = [
  LoopState.Armed,
  LoopState.Recording,
  LoopState.Closing,
  LoopState.Overdubbing,
]

export function LoopButtons({ trackIndex, name, ...buttonProps }: LoopButtonsProps) {
  const state = useLoopState(trackIndex)
  const { take, canUndo, canRedo } = useLoopSummary(trackIndex)
  const isRecording = RECORDING_STATES.includes(state)
  const createHandler = (action: PracticeAction) => () => runPracticeAction(action, trackIndex)
  const menuItems = [
    {
      label: 'Export as WAV',
      icon: Share,
      disabled: !take,
      onSelect: () => exportLoop(trackIndex),
    },
    {
      label: 'Clear',
      description: 'Undo brings it back.',
      icon: Eraser,
      isDestructive: true,
      disabled: !take,
      onSelect: createHandler(PracticeAction.ClearLoop),
    },
  ]
  return (
    <>
      <IconButton
        icon={Square}
        isFilled
        label={`Stop ${name}`}
        disabled={!isLoopActive(state)}
        onPress={createHandler(PracticeAction.StopLoop)}
        {...buttonProps}
      />
      <IconButton
        icon={Undo2}
        label={`Undo ${name}`}
        disabled={!canUndo && !isRecording}
        onPress={createHandler(PracticeAction.UndoLoop)}
        {...buttonProps}
      />
      <IconButton
        icon={Redo2}
        label={`Redo ${name}`}
        disabled={!canRedo || isRecording}
        onPress={createHandler(PracticeAction.RedoLoop)}
        {...buttonProps}
      />
      <MenuButton label={`Options for ${name}`} items={menuItems} {...buttonProps} />
    </>
  )
}

export function LoopSaveBanner({ trackIndex }: { trackIndex: number }) {
  const { saveError } = useLoopSummary(trackIndex)
  if (saveError === undefined) return null
  return (
    <Banner
      tone="destructive"
      title="This loop isn't saved"
      description={saveError}
      action={{ label: 'Try again', onPress: () => storedLoops[trackIndex].save() }}
    />
  )
}
