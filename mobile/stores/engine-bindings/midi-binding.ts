import type { EngineClient } from '@tonekiln/engine/client/engine-client'
import { encodeGlobalMappings } from '@tonekiln/engine/midi/compile-mappings'
import { setMidiFilter } from '@tonekiln/engine/midi/midi-input'
import { combineCleanups } from '@/lib/combine-cleanups'
import { followControlChange } from '../editor'
import { FOLLOWS_MIDI_CLOCK, MIDI_CHANNEL } from '../midi/midi-settings'
import { listRecords, subscribeToRecords } from '../records'
import { getSetting, subscribeToSetting } from '../settings'

/** A preset's own mappings reach the engine with the preset. */
export function bindMidi(client: EngineClient): () => void {
  const { connection } = client
  const sendFilter = () =>
    setMidiFilter(connection, getSetting(MIDI_CHANNEL), getSetting(FOLLOWS_MIDI_CLOCK))
  const sendGlobalMappings = () =>
    connection.send([encodeGlobalMappings(listRecords('midiMapping'))])

  sendFilter()
  sendGlobalMappings()
  return combineCleanups(
    subscribeToSetting(MIDI_CHANNEL, sendFilter),
    subscribeToSetting(FOLLOWS_MIDI_CLOCK, sendFilter),
    subscribeToRecords('midiMapping', sendGlobalMappings),
    client.on('control', followControlChange)
  )
}
