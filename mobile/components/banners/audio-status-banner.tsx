import MicOff from 'lucide-react-native/icons/mic-off'
import Pointer from 'lucide-react-native/icons/pointer'
import Unplug from 'lucide-react-native/icons/unplug'
import { getPermissionRemedy } from '@/components/audio/permission-remedy'
import { Banner } from '@/components/ui/banner'
import { runAction } from '@/lib/run-action'
import { useAudioStore, type AudioStatus } from '@/stores/audio'
import { resumeAudio, startAudio } from '@/stores/audio-stream'

const PROBLEM_STATUSES: AudioStatus[] = ['suspended', 'denied', 'disconnected', 'failed']

export function useHasAudioProblem(): boolean {
  return useAudioStore(({ status }) => PROBLEM_STATUSES.includes(status))
}

/** Says why there is no audio, and what brings it back. */
export function AudioStatusBanner() {
  const status = useAudioStore((state) => state.status)
  const missingDeviceName = useAudioStore((state) => state.missingDeviceName)
  const errorMessage = useAudioStore((state) => state.errorMessage)
  const retryAction = { label: 'Try again', onPress: startAudio }

  switch (status) {
    case 'suspended':
      return (
        <Banner
          icon={Pointer}
          title="Audio is waiting for a tap"
          action={{ label: 'Start audio', onPress: () => runAction(resumeAudio) }}
        />
      )
    case 'denied':
      return (
        <Banner
          tone="destructive"
          icon={MicOff}
          title="Audio input is blocked"
          {...getPermissionRemedy()}
        />
      )
    case 'disconnected':
      return (
        <Banner
          tone="warning"
          icon={Unplug}
          title={`${missingDeviceName ?? 'Your audio device'} is unplugged`}
          description="Muted until it's back, or you pick another in Settings."
          action={retryAction}
        />
      )
    case 'failed':
      return (
        <Banner
          tone="destructive"
          title="Audio isn't running"
          description={errorMessage}
          action={retryAction}
        />
      )
    default:
      return null
  }
}
