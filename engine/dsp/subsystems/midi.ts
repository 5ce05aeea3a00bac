import {
  ANY_MIDI_CHANNEL,
  GLOBAL_MAPPINGS_ID,
  MessageOutcome,
  MIDI_SOURCE_COUNT,
  MidiCommand,
  MidiEvent,
  MidiStatus,
  MonitorMode,
} from '../../protocol/midi'
import { rigs } from '../graph/graph'
import { Rig } from '../graph/rig'
import { ClockInput } from '../midi/clock-input'
import { ControllerRouter } from '../midi/controller-router'
import { CHANNEL_COUNT } from '../midi/mapping'
import { MappingTable } from '../midi/mapping-table'
import { FIRST_REAL_TIME_STATUS } from '../midi/message-reader'
import { MidiSource } from '../midi/midi-source'
import { reportPedals } from '../midi/pedals'
import { beginEvent, writeI32 } from '../runtime/events'
import { PayloadReader } from '../runtime/payload-reader'
import { Subsystem } from '../runtime/subsystem'

/** Acts on each MIDI message as its bytes arrive, so that it sounds in the next buffer. */
class MidiSubsystem extends Subsystem {
  private sources: StaticArray<MidiSource> = new StaticArray<MidiSource>(MIDI_SOURCE_COUNT)
  private router: ControllerRouter = new ControllerRouter()
  private clockInput: ClockInput = new ClockInput()
  private validationTable: MappingTable = new MappingTable()
  private monitorMode: MonitorMode = MonitorMode.Off
  private followsClock: bool = false

  constructor() {
    super()
    for (let index = 0; index < MIDI_SOURCE_COUNT; index++)
      this.sources[index] = new MidiSource(index)
  }

  handleCommand(code: i32, payload: PayloadReader): bool {
    if (code === MidiCommand.ReceiveBytes) this.receiveBytes(payload)
    else if (code === MidiCommand.SetFilter) this.setFilter(payload)
    else if (code === MidiCommand.SetMonitorMode) this.setMonitorMode(payload)
    else if (code === MidiCommand.SetMappings) this.setMappings(payload)
    else if (code === MidiCommand.SetPrograms) this.router.programs.readTable(payload)
    else if (code === MidiCommand.ResetSource) this.resetSource(payload)
    else return false
    return true
  }

  readInput(frameCount: i32): void {
    this.router.routeDeferredChanges()
    this.router.pedals.process(frameCount)
  }

  private receiveBytes(payload: PayloadReader): void {
    const source = this.sources[payload.readIndex(MIDI_SOURCE_COUNT)]
    const timeMicroseconds = payload.readI32()
    while (payload.isValid && payload.remainingBytes > 0) {
      const byte = i32(load<u8>(payload.readBytes(1)))
      if (byte < FIRST_REAL_TIME_STATUS) {
        if (source.reader.readByte(byte)) this.handleMessage(source)
      } else if (this.followsClock) {
        this.clockInput.receiveByte(source.index, byte, timeMicroseconds)
      }
    }
  }

  private handleMessage(source: MidiSource): void {
    const message = source.reader
    const isRouted = this.routeMessage(source)
    // The client must learn of a new preset and of its pedal positions in one packet.
    this.router.pedals.followActiveRig()
    if (this.monitorMode === MonitorMode.Off) return
    const isOnChannel = this.router.passesFilter(message.channel)
    const missOutcome = isOnChannel ? MessageOutcome.Unmapped : MessageOutcome.OtherChannel
    beginEvent(MidiEvent.MessageReceived, 20)
    writeI32(source.index)
    writeI32(message.status)
    writeI32(message.firstData)
    writeI32(message.secondData)
    writeI32(isRouted ? MessageOutcome.Routed : missOutcome)
  }

  /** Returns whether the message had an effect. */
  private routeMessage(source: MidiSource): bool {
    const message = source.reader
    if (message.kind === MidiStatus.ControlChange) return this.routeControlChange(source)
    if (message.kind !== MidiStatus.ProgramChange) return false
    if (!this.router.passesFilter(message.channel)) return false
    this.router.programs.selectProgram(source.takeBankIndex(), message.firstData)
    return true
  }

  private routeControlChange(source: MidiSource): bool {
    const channel = source.reader.channel
    const controller = source.reader.firstData
    const value = source.reader.secondData
    this.router.recordValue(source.index, channel, controller, value)
    if (this.monitorMode === MonitorMode.Learn) return false
    if (this.router.routeChange(channel, controller, value)) return true
    return this.router.passesFilter(channel) && source.recordBankSelect(controller, value)
  }

  private setFilter(payload: PayloadReader): void {
    const channel = payload.readI32InRange(ANY_MIDI_CHANNEL, CHANNEL_COUNT)
    const followsClock = payload.readBool()
    if (!payload.isValid) return
    this.router.channelFilter = channel
    this.followsClock = followsClock
  }

  private setMonitorMode(payload: PayloadReader): void {
    const mode = payload.readI32InRange(MonitorMode.Off, MonitorMode.Learn)
    if (payload.isValid) this.monitorMode = mode
  }

  /** Reads the table twice, so that a refused one changes nothing. */
  private setMappings(payload: PayloadReader): void {
    const rigId = payload.readI32()
    const rig: Rig | null = rigId === GLOBAL_MAPPINGS_ID ? null : rigs.requireItem(rigId, payload)
    const byteLength = payload.remainingBytes
    const start = payload.readBytes(0)
    this.validationTable.readFields(payload)
    if (!payload.isValid) return
    if (rig) reportPedals(rig)
    const table = rig ? rig.mappings : this.router.globalMappings
    payload.open(start, byteLength)
    table.readFields(payload)
  }

  private resetSource(payload: PayloadReader): void {
    const sourceIndex = payload.readIndex(MIDI_SOURCE_COUNT)
    if (!payload.isValid) return
    this.sources[sourceIndex].reset()
    this.router.pedals.forgetSource(sourceIndex)
  }
}

export function createSubsystem(): Subsystem {
  return new MidiSubsystem()
}
