import { PracticeAction } from '@tonekiln/engine/protocol/practice'
import Drum from 'lucide-react-native/icons/drum'
import Metronome from 'lucide-react-native/icons/metronome'
import { IconButton } from '@/components/ui/icon-button'
import { usePracticeStatus } from '@/stores/practice/engine-status'
import { FootSwitch } from './foot-switch'
import { runPracticeAction } from './run-practice-action'
import { useInstantPress } from './use-instant-press'

interface RhythmSwitchProps {
  source: keyof typeof SOURCES
}

const SOURCES = {
  metronome: {
    title: 'Metronome',
    icon: Metronome,
    action: PracticeAction.ToggleMetronome,
    field: 'isMetronomeOn',
  },
  drums: { title: 'Drums', icon: Drum, action: PracticeAction.ToggleDrums, field: 'areDrumsOn' },
} as const

export function RhythmSwitch({ source, size }: RhythmSwitchProps & { size: number }) {
  const { title, icon, action, field } = SOURCES[source]
  const isOn = usePracticeStatus((status) => status[field])
  const caption = isOn ? 'Stop' : 'Start'
  return (
    <FootSwitch
      label={`${caption} ${source}`}
      title={title}
      caption={caption}
      icon={icon}
      color={isOn ? 'primary' : undefined}
      size={size}
      {...useInstantPress(() => runPracticeAction(action))}
    />
  )
}

export function RhythmToggle({ source }: RhythmSwitchProps) {
  const { title, icon, action, field } = SOURCES[source]
  return (
    <IconButton
      variant="secondary"
      icon={icon}
      label={title}
      isSelected={usePracticeStatus((status) => status[field])}
      onPress={() => runPracticeAction(action)}
    />
  )
}
