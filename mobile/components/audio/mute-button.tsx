import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { isDawEditor } from '@/lib/is-daw-editor'
import { runAction } from '@/lib/run-action'
import { useIsWide } from '@/lib/use-layout'
import { setMuted, useAudioStore } from '@/stores/audio'

/** `isBesideTitle` drops the label on a phone, where it would wrap a long screen title. */
export function MuteButton({ isBesideTitle = false }: { isBesideTitle?: boolean }) {
  const UnmuteButton = !useIsWide() && isBesideTitle ? IconButton : Button
  const isMuted = useAudioStore((state) => state.isMuted)
  const hasStream = useAudioStore((state) => state.format !== null)
  const toggleMute = () => runAction(() => setMuted(!isMuted))

  // The DAW's track has its own mute.
  if (isDawEditor()) return null
  if (!hasStream) return <IconButton icon={VolumeX} label="Turn sound on" disabled />
  if (isMuted)
    return (
      <UnmuteButton variant="primary" icon={VolumeX} label="Turn sound on" onPress={toggleMute} />
    )
  return <IconButton icon={Volume2} label="Mute output" color="success" onPress={toggleMute} />
}
