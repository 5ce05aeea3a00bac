import type {
  AudioDeviceList,
  StreamFormat,
  StreamRequest,
  StreamStatistics,
} from '../audio/audio-devices'
import type { MidiDevice } from '../midi/midi-service'
import { connectTopic, type BridgeMethod } from './bridge'

export type NativeStream = StreamFormat & { sessionId: number }

export const callDevices = connectTopic<{
  list: BridgeMethod<object, AudioDeviceList & { midiInputs: MidiDevice[] }>
  openStream: BridgeMethod<StreamRequest, NativeStream>
  closeStream: BridgeMethod
  getStatistics: BridgeMethod<object, StreamStatistics>
  openMidiInput: BridgeMethod<{ deviceId: string; sourceIndex: number }>
  closeMidiInput: BridgeMethod<{ deviceId: string }>
}>('devices')
