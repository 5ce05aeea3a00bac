import type { MidiMapping } from '../model/midi-mapping'
import type { Preset } from '../model/preset'
import { findAction, MIDI_ACTIONS, type MidiAction } from './actions'
import { describeTarget } from './targets'

/** One footswitch of a Paint Audio MIDI Captain. */
export interface CaptainKey {
  mapping: MidiMapping
  label: string
  action?: MidiAction
}

/** The top row, then the bottom row. An unused switch is undefined. */
export type CaptainPage = (CaptainKey | undefined)[]

export const KEYS_PER_ROW = 5
const KEYS_PER_PAGE = 2 * KEYS_PER_ROW
/** Eight scenes or stomps fill the left four columns, and two more actions the right one. */
const KEY_ORDER = [0, 1, 2, 3, 8, 4, 5, 6, 7, 9]
const LEADING_KINDS = ['scene', 'previous-song', 'next-song', 'stomp', 'tuner', 'tap-tempo']
const TARGET_ORDER = [
  ...LEADING_KINDS.flatMap((kind) => MIDI_ACTIONS.filter((action) => action.kind === kind)),
  ...MIDI_ACTIONS,
].map(({ target }) => target)

/** Gives a switch to each controller number that a global or a preset's switch mapping uses. */
export function layOutCaptain(globalMappings: MidiMapping[], presets: Preset[]): CaptainPage[] {
  const keysByController = new Map<string, CaptainKey>()
  for (const key of [...listGlobalKeys(globalMappings), ...presets.flatMap(listPresetKeys)]) {
    const controller = `${key.mapping.channel}:${key.mapping.cc}`
    if (!keysByController.has(controller)) keysByController.set(controller, key)
  }
  const keys = [...keysByController.values()]
  const pageCount = Math.max(1, Math.ceil(keys.length / KEYS_PER_PAGE))
  return Array.from({ length: pageCount }, (_, pageIndex) =>
    KEY_ORDER.map((offset) => keys.at(pageIndex * KEYS_PER_PAGE + offset))
  )
}

function listGlobalKeys(mappings: MidiMapping[]): CaptainKey[] {
  return [...mappings]
    .sort((left, right) => TARGET_ORDER.indexOf(left.target) - TARGET_ORDER.indexOf(right.target))
    .flatMap((mapping) => {
      const action = findAction(mapping.target)
      return action ? { mapping, action, label: action.label } : []
    })
}

function listPresetKeys(preset: Preset): CaptainKey[] {
  return preset.mappings
    .filter(({ control }) => control === 'switch')
    .map((mapping) => ({
      mapping,
      action: findAction(mapping.target),
      label: describeTarget(preset, mapping.target),
    }))
}
