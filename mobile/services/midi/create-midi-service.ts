import { UserError } from '@tonekiln/rig/user-error'
import { PermissionsAndroid, Platform } from 'react-native'
import { midiModule } from '@/modules/tonekiln-audio'
import { explainFailure } from '../explain-failure'
import type { MidiService } from './midi-service'

const PAIRING_FAILURE = Platform.select({
  android: 'Turn on Bluetooth and Location, then try again.',
  default: "Bluetooth isn't available right now.",
})

/** Neither system has a permission for MIDI itself. */
export function createMidiService(): MidiService {
  return {
    getAccess: async () => 'granted',
    requestAccess: async () => 'granted',
    listDevices: () => midiModule.listDevices(),
    subscribeToDeviceChanges(listener) {
      const subscription = midiModule.addListener('onDevicesChange', listener)
      return () => subscription.remove()
    },
    async openInput({ deviceId, sourceIndex }) {
      await explainFailure(midiModule.openInput(deviceId, sourceIndex), 'Connect it again.')
      return () => void midiModule.closeInput(deviceId)
    },
    pairBluetoothDevice,
  }
}

async function pairBluetoothDevice(): Promise<void> {
  // The picker of iOS asks for its permission itself.
  if (Platform.OS === 'android') {
    const results = await PermissionsAndroid.requestMultiple([
      'android.permission.BLUETOOTH_CONNECT',
      'android.permission.BLUETOOTH_SCAN',
    ])
    if (Object.values(results).some((result) => result !== 'granted'))
      throw new UserError('Allow "Nearby devices" for Tonekiln in the system settings.')
  }
  await explainFailure(midiModule.pairBluetoothDevice(), PAIRING_FAILURE)
}
