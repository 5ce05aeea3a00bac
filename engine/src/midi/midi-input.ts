import {
  ANY_MIDI_CHANNEL,
  MidiCommand,
  MidiEvent,
  type MessageOutcome,
  type MidiStatus,
  type MonitorMode,
} from '../../protocol/midi'
import type { EngineConnection } from '../client/connection'
import { encodeCommand } from '../packets'

export interface MidiMessage {
  sourceIndex: number
  kind: MidiStatus
  /** Counts from 1. */
  channel: number
  /** The controller, program or note. */
  number: number
  value: number
  outcome: MessageOutcome
}

export function sendMidiBytes(
  connection: EngineConnection,
  bytes: Uint8Array,
  { sourceIndex = 0, timeMilliseconds = 0 } = {}
): void {
  const timeMicroseconds = (timeMilliseconds * 1000) | 0
  connection.send([encodeCommand(MidiCommand.ReceiveBytes, sourceIndex, timeMicroseconds, bytes)])
}

export function resetMidiSource(connection: EngineConnection, sourceIndex: number): void {
  connection.send([encodeCommand(MidiCommand.ResetSource, sourceIndex)])
}

/** A `channel` of null passes every channel. */
export function setMidiFilter(
  connection: EngineConnection,
  channel: number | null,
  followsClock: boolean
): void {
  connection.send([encodeCommand(MidiCommand.SetFilter, channel ?? ANY_MIDI_CHANNEL, followsClock)])
}

export function setMonitorMode(connection: EngineConnection, mode: MonitorMode): void {
  connection.send([encodeCommand(MidiCommand.SetMonitorMode, mode)])
}

export function subscribeToMessages(
  connection: EngineConnection,
  listener: (message: MidiMessage) => void
) {
  return connection.subscribe(MidiEvent.MessageReceived, (reader) => {
    const sourceIndex = reader.readI32()
    const status = reader.readI32()
    listener({
      sourceIndex,
      kind: status & 0xf0,
      channel: (status & 0x0f) + 1,
      number: reader.readI32(),
      value: reader.readI32(),
      outcome: reader.readI32(),
    })
  })
}
