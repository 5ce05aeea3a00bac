import { createTaskQueue } from '@/lib/task-queue'
import { explainFailure } from '../explain-failure'
import type { MidiDevice, MidiService } from '../midi/midi-service'
import { createDeviceWatcher } from './device-watcher'
import { callDevices } from './devices'

/** Keeps the close of a device ahead of its reopening. */
const enqueueCall = createTaskQueue()

export const midiService: MidiService = {
  getAccess: async () => 'granted',
  requestAccess: async () => 'granted',
  ...createDeviceWatcher(fetchDevices),

  async openInput({ deviceId, sourceIndex }) {
    await explainFailure(
      enqueueCall(() => callDevices('openMidiInput', { deviceId, sourceIndex })),
      "This device couldn't be opened. Close other apps that use it, or plug it in again."
    )
    return () => void enqueueCall(() => callDevices('closeMidiInput', { deviceId }))
  },
}

async function fetchDevices(): Promise<MidiDevice[]> {
  return (await callDevices('list', {})).midiInputs
}
