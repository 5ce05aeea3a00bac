import { createTaskQueue } from '@/lib/task-queue'
import { explainFailure } from '../explain-failure'
import type { MidiDevice, MidiService } from '../midi/midi-service'
import { callDevices, watchDevices } from './devices'

/** Keeps the close of a device ahead of its reopening. */
const enqueueCall = createTaskQueue()

export const midiService: MidiService = {
  getAccess: async () => 'granted',
  requestAccess: async () => 'granted',
  listDevices,
  subscribeToDeviceChanges: (listener) => watchDevices(listDevices, listener),

  async openInput({ deviceId, sourceIndex }) {
    await explainFailure(
      enqueueCall(() => callDevices('openMidiInput', { deviceId, sourceIndex })),
      "This device couldn't be opened. Close other apps that use it, or plug it in again."
    )
    return () => void enqueueCall(() => callDevices('closeMidiInput', { deviceId }))
  },
}

async function listDevices(): Promise<MidiDevice[]> {
  return (await callDevices('list', {})).midiInputs
}
