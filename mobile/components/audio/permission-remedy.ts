import { runAction } from '@/lib/run-action'
import { getServices } from '@/services/services'
import { startAudio } from '@/stores/audio-stream'

/** How the player lifts a denial. A web page cannot open the browser's settings. */
export function getPermissionRemedy() {
  const { openSystemSettings } = getServices().audioDevices
  if (openSystemSettings) {
    return {
      description: 'Allow the microphone for Tonekiln in the system settings, then come back.',
      action: { label: 'Open system settings', onPress: () => runAction(openSystemSettings) },
    }
  }
  return {
    description:
      "Select the icon beside this page's address and allow the microphone. If it is already allowed, allow your browser in the system's privacy settings.",
    action: { label: 'Check again', onPress: () => startAudio() },
  }
}
