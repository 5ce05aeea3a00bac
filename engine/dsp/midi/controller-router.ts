import { ANY_MIDI_CHANNEL } from '../../protocol/midi'
import { activeRig } from '../graph/graph'
import { Mapping } from './mapping'
import { MappingTable } from './mapping-table'
import { Pedals } from './pedals'
import { Programs } from './programs'
import { operateSwitch } from './switches'

const MAX_CONTROLLER_VALUE: f32 = 127
const SWITCH_THRESHOLD = 64
const MAX_DEFERRED_CHANGES = 64

/** Sends Control Changes to the active rig's mappings, or else to the global ones. */
export class ControllerRouter {
  readonly globalMappings: MappingTable = new MappingTable()
  readonly pedals: Pedals = new Pedals()
  readonly programs: Programs = new Programs()
  channelFilter: i32 = ANY_MIDI_CHANNEL
  /** Channel, controller and value of the changes meant for a preset that is still loading. */
  private deferredFields: StaticArray<i32> = new StaticArray<i32>(MAX_DEFERRED_CHANGES * 3)
  private deferredFieldCount: i32 = 0

  passesFilter(channel: i32): bool {
    return this.channelFilter === ANY_MIDI_CHANNEL || this.channelFilter === channel
  }

  recordValue(sourceIndex: i32, channel: i32, controller: i32, value: i32): void {
    const position = f32(value) / MAX_CONTROLLER_VALUE
    this.pedals.recordPosition(sourceIndex, channel, controller, position)
    if (this.passesFilter(channel))
      this.pedals.recordPosition(sourceIndex, ANY_MIDI_CHANNEL, controller, position)
  }

  /** Returns whether a mapping took the change. */
  routeChange(channel: i32, controller: i32, value: i32): bool {
    const rig = activeRig
    const isLoading = this.programs.isAwaitingClient()
    const isRouted =
      (rig !== null && this.routeToTable(rig.mappings, channel, controller, value)) ||
      this.routeToTable(this.globalMappings, channel, controller, value)
    if (isLoading && !isRouted) this.deferChange(channel, controller, value)
    return isRouted
  }

  /** A controller often sends a scene with its Program Change, sooner than a preset can load. */
  routeDeferredChanges(): void {
    const fields = this.deferredFields
    const fieldCount = this.deferredFieldCount
    if (fieldCount === 0 || this.programs.isAwaitingClient()) return
    this.deferredFieldCount = 0
    for (let index = 0; index < fieldCount; index += 3) {
      this.routeChange(fields[index], fields[index + 1], fields[index + 2])
    }
    // The queue may have ended in the middle of a pedal's sweep.
    this.pedals.restorePositions()
  }

  private routeToTable(table: MappingTable, channel: i32, controller: i32, value: i32): bool {
    const isLoading = this.programs.isAwaitingClient()
    let isRouted = false
    for (let index = 0; index < table.count; index++) {
      const mapping = table.items[index]
      if (mapping.controller !== controller || !this.isListening(mapping, channel)) continue
      if (isLoading && mapping.actsOnRig() && !mapping.isPedal()) continue
      this.operateMapping(mapping, value)
      isRouted = true
    }
    return isRouted
  }

  private isListening(mapping: Mapping, channel: i32): bool {
    return mapping.channel === ANY_MIDI_CHANNEL
      ? this.passesFilter(channel)
      : mapping.channel === channel
  }

  private operateMapping(mapping: Mapping, value: i32): void {
    const rig = activeRig
    if (!mapping.isPedal()) operateSwitch(mapping, value >= SWITCH_THRESHOLD, this.programs)
    else if (rig) this.pedals.movePedal(rig, mapping, f32(value) / MAX_CONTROLLER_VALUE)
  }

  private deferChange(channel: i32, controller: i32, value: i32): void {
    if (this.deferredFieldCount === this.deferredFields.length) return
    this.deferredFields[this.deferredFieldCount++] = channel
    this.deferredFields[this.deferredFieldCount++] = controller
    this.deferredFields[this.deferredFieldCount++] = value
  }
}
