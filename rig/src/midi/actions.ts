import { MAX_LOOP_TRACKS, MAX_SCENES } from '../limits'

/** A switch can reach this many of the first STOMP tiles without a mapping in the preset. */
const STOMP_SWITCH_COUNT = 8

/** `count` makes that many numbered actions. */
const ACTION_DEFINITIONS = [
  { kind: 'scene', label: 'Scene', group: 'Scenes', count: MAX_SCENES },
  { kind: 'previous-scene', label: 'Previous scene', group: 'Scenes' },
  { kind: 'next-scene', label: 'Next scene', group: 'Scenes' },
  { kind: 'stomp', label: 'Stomp', group: 'Stomp tiles', count: STOMP_SWITCH_COUNT },
  { kind: 'previous-preset', label: 'Previous preset', group: 'Presets and songs' },
  { kind: 'next-preset', label: 'Next preset', group: 'Presets and songs' },
  { kind: 'previous-song', label: 'Previous song', group: 'Presets and songs' },
  { kind: 'next-song', label: 'Next song', group: 'Presets and songs' },
  { kind: 'tuner', label: 'Tuner', group: 'Tuner and tempo' },
  { kind: 'tap-tempo', label: 'Tap tempo', group: 'Tuner and tempo' },
  { kind: 'metronome', label: 'Metronome', group: 'Rhythm and tracks' },
  { kind: 'drums', label: 'Drums', group: 'Rhythm and tracks' },
  { kind: 'drum-fill', label: 'Drum fill', group: 'Rhythm and tracks' },
  { kind: 'track-play', label: 'Play or pause track', group: 'Rhythm and tracks' },
  { kind: 'track-stop', label: 'Stop track', group: 'Rhythm and tracks' },
  { kind: 'stop-all', label: 'Stop everything', group: 'Rhythm and tracks' },
  { kind: 'loop-switch', label: 'One-switch looper', group: 'Looper' },
  { kind: 'loop-record', label: 'Record or overdub', group: 'Looper' },
  { kind: 'loop-play', label: 'Play loop', group: 'Looper' },
  { kind: 'loop-stop', label: 'Stop loop', group: 'Looper' },
  { kind: 'loop-undo', label: 'Undo overdub', group: 'Looper' },
  { kind: 'loop-redo', label: 'Redo overdub', group: 'Looper' },
  { kind: 'loop-clear', label: 'Clear loop', group: 'Looper' },
  { kind: 'loop-track', label: 'Loop track', group: 'Multitrack Looper', count: MAX_LOOP_TRACKS },
  {
    kind: 'loop-select',
    label: 'Select track',
    group: 'Multitrack Looper',
    count: MAX_LOOP_TRACKS,
  },
  { kind: 'loop-select-next', label: 'Select next track', group: 'Multitrack Looper' },
  { kind: 'loop-all', label: 'Start or stop all loops', group: 'Multitrack Looper' },
] as const

export type ActionKind = (typeof ACTION_DEFINITIONS)[number]['kind']
export type ActionGroup = (typeof ACTION_DEFINITIONS)[number]['group']

export interface MidiAction {
  /** What a mapping stores. Never renamed once released. */
  target: string
  kind: ActionKind
  /** Counts from 0 among the numbered actions of one kind. */
  index?: number
  label: string
  group: ActionGroup
}

export const MIDI_ACTIONS = ACTION_DEFINITIONS.flatMap((definition): MidiAction[] => {
  const { kind, label, group } = definition
  if (!('count' in definition)) return [{ target: kind, kind, label, group }]
  return Array.from({ length: definition.count }, (_, index) => ({
    target: `${kind}-${index + 1}`,
    label: `${label} ${index + 1}`,
    kind,
    index,
    group,
  }))
})

export function findAction(target: string): MidiAction | undefined {
  return MIDI_ACTIONS.find((action) => action.target === target)
}
