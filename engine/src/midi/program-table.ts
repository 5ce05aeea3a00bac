import type { ProgramAddress } from '@tonekiln/rig/midi/programs'
import { CURRENT_BANK, MidiCommand, MidiEvent } from '../../protocol/midi'
import type { EngineClient } from '../client/engine-client'
import { encodeCommand, type PayloadReader } from '../packets'

export interface ProgramTable {
  /** The address of every preset, by its id. */
  addresses: Map<string, ProgramAddress>
  /** The presets that the engine may select by itself, as far as they are loaded. */
  presetIds: string[]
  previousSongPresetId?: string
  nextSongPresetId?: string
}

/** After each request, send the table again as soon as the requested preset plays. */
export interface ProgramRequestListener {
  onProgram(request: { bankIndex?: number; program: number }): void
  onPresetStep(direction: 1 | -1): void
  /** `isApplied` tells that the engine has already selected the preset. */
  onSongStep(direction: 1 | -1, isApplied: boolean): void
}

/** Once this resolves, every selection that the engine made from the last table has been reported. */
export function sendProgramTable(client: EngineClient, table: ProgramTable): Promise<void> {
  const getRigId = (presetId = '') => client.getLoadedRig(presetId)?.id ?? 0
  const entries = table.presetIds.flatMap((presetId) => {
    const address = table.addresses.get(presetId)
    return address
      ? [getRigId(presetId), address.bankIndex, address.program, address.presetIndex]
      : []
  })
  const presetCount = Math.max(1, table.addresses.size)
  const songRigIds = [getRigId(table.previousSongPresetId), getRigId(table.nextSongPresetId)]
  return client.connection.request([
    encodeCommand(MidiCommand.SetPrograms, presetCount, ...songRigIds, ...entries),
  ])
}

export function subscribeToProgramRequests(
  { connection }: EngineClient,
  listener: ProgramRequestListener
) {
  const subscriptions = [
    connection.subscribe(MidiEvent.ProgramRequested, (reader) => {
      const bank = reader.readI32()
      listener.onProgram({
        bankIndex: bank === CURRENT_BANK ? undefined : bank,
        program: reader.readI32(),
      })
    }),
    connection.subscribe(MidiEvent.PresetStepRequested, (reader) =>
      listener.onPresetStep(readDirection(reader))
    ),
    connection.subscribe(MidiEvent.SongStepped, (reader) =>
      listener.onSongStep(readDirection(reader), reader.readBool())
    ),
  ]
  return () => subscriptions.forEach((unsubscribe) => unsubscribe())
}

function readDirection(reader: PayloadReader): 1 | -1 {
  return reader.readI32() > 0 ? 1 : -1
}
