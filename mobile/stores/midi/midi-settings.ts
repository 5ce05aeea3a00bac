import { midiChannelSchema } from '@tonekiln/rig/model/midi-mapping'
import { defineSetting } from '@tonekiln/rig/model/settings'
import { z } from 'zod'

/** null listens on every channel. */
export const MIDI_CHANNEL = defineSetting('midiChannel', 'install', midiChannelSchema, null)
export const FOLLOWS_MIDI_CLOCK = defineSetting('followsMidiClock', 'install', z.boolean(), true)
/** Names, since a device can come back with another id. */
export const IGNORED_MIDI_DEVICES = defineSetting(
  'ignoredMidiDevices',
  'install',
  z.array(z.string()),
  []
)
