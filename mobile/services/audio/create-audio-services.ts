import { UserError } from '@tonekiln/rig/user-error'
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio'
import { AppState, Linking } from 'react-native'
import type { AudioServices } from './audio-services'
import { createInlineJobRunner } from './inline-job-runner'

export function createAudioServices(): AudioServices {
  return {
    audioDevices: {
      getPermission: async () => (await getRecordingPermissionsAsync()).status,
      requestPermission: async () => (await requestRecordingPermissionsAsync()).status,
      openSystemSettings: () => Linking.openSettings(),
      listDevices: rejectWithoutNativeModule,
      subscribeToDeviceChanges: subscribeToForeground,
      openStream: rejectWithoutNativeModule,
    },
    audioDecoder: { decodeAudio: rejectWithoutNativeModule },
    jobs: createInlineJobRunner(rejectWithoutNativeModule),
    purchases: null,
  }
}

/** The player changes the permission in the system settings, while the app is in the background. */
function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener()
  })
  return () => subscription.remove()
}

async function rejectWithoutNativeModule(): Promise<never> {
  throw new UserError('Audio is not available in this build of Tonekiln.')
}
