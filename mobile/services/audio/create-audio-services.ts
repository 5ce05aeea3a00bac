import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio'
import { AppState, Linking } from 'react-native'
import { combineCleanups } from '@/lib/combine-cleanups'
import { audioModule, engineModule } from '@/modules/tonekiln-audio'
import { storeModule } from '@/modules/tonekiln-store'
import type { AudioServices } from './audio-services'
import { createPhoneDecoder } from './phone/decode-audio'
import { createPhoneJobRunner } from './phone/job-runner'
import { openStream } from './phone/open-stream'
import { createStorePurchases } from './phone/store-purchases'

export function createAudioServices(): AudioServices {
  const phoneAudio = { audioModule, engineModule, subscribeToForeground }
  return {
    audioDevices: {
      getPermission: async () => (await getRecordingPermissionsAsync()).status,
      requestPermission: async () => (await requestRecordingPermissionsAsync()).status,
      openSystemSettings: () => Linking.openSettings(),
      listDevices: () => audioModule.listDevices(),
      subscribeToDeviceChanges,
      openStream: (request, listener) => openStream(phoneAudio, request, listener),
    },
    audioDecoder: createPhoneDecoder(),
    jobs: createPhoneJobRunner(engineModule),
    purchases: createStorePurchases(storeModule),
  }
}

/** The player changes the permission in the system settings, while the app is in the background. */
function subscribeToDeviceChanges(listener: () => void): () => void {
  const subscription = audioModule.addListener('onDevicesChange', listener)
  return combineCleanups(() => subscription.remove(), subscribeToForeground(listener))
}

function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener()
  })
  return () => subscription.remove()
}
