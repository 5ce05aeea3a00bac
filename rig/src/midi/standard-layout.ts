import type { MidiMapping } from '../model/midi-mapping'
import { MIDI_ACTIONS, type ActionKind } from './actions'
import { createMapping } from './mapping-edits'

/** Numbered actions count up from here. MIDI 1.0 leaves all of these controllers undefined. */
const STANDARD_CONTROLLERS: Partial<Record<ActionKind, number>> = {
  stomp: 21,
  scene: 102,
  'previous-song': 110,
  'next-song': 111,
  tuner: 112,
  'tap-tempo': 113,
  'loop-switch': 114,
  'loop-stop': 115,
  'loop-undo': 116,
  'track-play': 117,
  'stop-all': 118,
}

/** The standard mappings for the actions that `globalMappings` lack, on numbers still free. */
export function createStandardMappings(
  globalMappings: MidiMapping[],
  presetMappings: MidiMapping[]
): MidiMapping[] {
  const pedals = presetMappings.filter(({ control }) => control === 'pedal')
  const usedControllers = new Set([...globalMappings, ...pedals].map(({ cc }) => cc))
  return MIDI_ACTIONS.flatMap(({ kind, index = 0, target }) => {
    const firstController = STANDARD_CONTROLLERS[kind]
    if (firstController === undefined || usedControllers.has(firstController + index)) return []
    if (globalMappings.some((mapping) => mapping.target === target)) return []
    return createMapping({ target, cc: firstController + index })
  })
}
