import Cable from 'lucide-react-native/icons/cable'
import { Banner } from '@/components/ui/banner'
import { runAction } from '@/lib/run-action'
import type { MidiAccess } from '@/services/midi/midi-service'
import { useAudioStore } from '@/stores/audio'
import { requestMidiAccess, useMidiStore } from '@/stores/midi/devices'

const NOTICES: Record<MidiAccess, { title: string; description: string; actionLabel?: string }> = {
  undetermined: {
    title: 'Use a foot controller',
    description: 'Tonekiln needs your permission to see MIDI devices.',
    actionLabel: 'Allow MIDI',
  },
  denied: {
    title: 'MIDI is blocked',
    description: "Allow it in this site's or app's settings.",
    actionLabel: 'Try again',
  },
  unsupported: {
    title: "MIDI isn't available here",
    description: 'Use the Tonekiln app, or Chrome, Edge or Firefox. Page-turner pedals still work.',
  },
  granted: {
    title: 'No controller is connected',
    description: 'Plug one in by USB, or pair it by Bluetooth.',
    actionLabel: 'Look again',
  },
}

/** Says why no MIDI message can arrive, if none can. */
export function ConnectionNotice() {
  const { access, devices } = useMidiStore()
  const hasStream = useAudioStore(({ format, status }) => format !== null || status === 'starting')
  if (devices.some(({ isOpen }) => isOpen)) {
    return !hasStream && <Banner tone="warning" title="MIDI works once audio is running" />
  }
  const { actionLabel, ...text } = NOTICES[access]
  const action = actionLabel
    ? { label: actionLabel, onPress: () => runAction(requestMidiAccess) }
    : undefined
  return <Banner icon={Cable} action={action} {...text} />
}
