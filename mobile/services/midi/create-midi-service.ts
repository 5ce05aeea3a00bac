import { UserError } from '@tonekiln/rig/user-error'
import type { MidiService } from './midi-service'

export function createMidiService(): MidiService {
  return {
    getAccess: async () => 'unsupported',
    requestAccess: async () => 'unsupported',
    listDevices: async () => [],
    subscribeToDeviceChanges: () => () => undefined,
    openInput: () => Promise.reject(new UserError('MIDI is not available in this build.')),
  }
}
