import isEqual from 'fast-deep-equal'
import type {
  AudioDeviceList,
  StreamFormat,
  StreamRequest,
  StreamStatistics,
} from '../audio/audio-devices'
import type { MidiDevice } from '../midi/midi-service'
import { connectTopic, type BridgeMethod } from './bridge'

export type NativeStream = StreamFormat & { sessionId: number }

/** Neither RtAudio nor RtMidi announces a change. */
const POLL_INTERVAL_MS = 1500

export const callDevices = connectTopic<{
  list: BridgeMethod<object, AudioDeviceList & { midiInputs: MidiDevice[] }>
  openStream: BridgeMethod<StreamRequest, NativeStream>
  closeStream: BridgeMethod
  getStatistics: BridgeMethod<object, StreamStatistics>
  openMidiInput: BridgeMethod<{ deviceId: string; sourceIndex: number }>
  closeMidiInput: BridgeMethod<{ deviceId: string }>
}>('devices')

/** Calls `listener` whenever the result of `listDevices` changes. */
export function watchDevices(
  listDevices: () => Promise<unknown>,
  listener: () => void
): () => void {
  let isWatching = true

  async function pollDevices() {
    let knownDevices = await listDevices()
    while (isWatching) {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS))
      const devices = await listDevices()
      if (isWatching && !isEqual(devices, knownDevices)) listener()
      knownDevices = devices
    }
  }

  pollDevices().catch(console.error)
  return () => (isWatching = false)
}
