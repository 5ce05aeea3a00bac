import { getParameterIndex } from '@tonekiln/rig/catalog/catalog'
import { denormalizeValue } from '@tonekiln/rig/catalog/parameter-values'
import { listTiles } from '@tonekiln/rig/live/tiles'
import { findAction, type ActionKind, type MidiAction } from '@tonekiln/rig/midi/actions'
import { isControlPerScene } from '@tonekiln/rig/midi/control-change'
import { isDuplicate } from '@tonekiln/rig/midi/mapping-edits'
import { findBlockControl, type BlockControl } from '@tonekiln/rig/midi/targets'
import { BYPASS_TARGET, type MidiMapping } from '@tonekiln/rig/model/midi-mapping'
import type { Preset } from '@tonekiln/rig/model/preset'
import { SceneColumn } from '../../protocol/graph'
import {
  ANY_MIDI_CHANNEL,
  ControlMode,
  GLOBAL_MAPPINGS_ID,
  MAX_MAPPINGS,
  MidiCommand,
  MidiTarget,
  STOMP_COUNT,
} from '../../protocol/midi'
import { PracticeAction, SELECTED_LOOP_TRACK } from '../../protocol/practice'
import { findNode, type LoadedRig } from '../compiler/rig-update'
import { encodeCommand, encodeFields } from '../packets'

interface Route {
  mode: ControlMode
  target: MidiTarget
  argument: number
  column: number
  isPerScene?: boolean
  isDiscrete?: boolean
  isLogarithmic?: boolean
  heelValue?: number
  toeValue?: number
}

const SWITCH_MODES: Record<MidiMapping['switchMode'], ControlMode> = {
  trigger: ControlMode.Trigger,
  latching: ControlMode.Latching,
  momentary: ControlMode.Momentary,
}

/** The target and its argument, which is otherwise the action's index. */
const ACTION_ROUTES: Record<ActionKind, [MidiTarget, number?]> = {
  scene: [MidiTarget.Scene],
  'previous-scene': [MidiTarget.SceneStep, -1],
  'next-scene': [MidiTarget.SceneStep, 1],
  stomp: [MidiTarget.Stomp],
  'previous-preset': [MidiTarget.PresetStep, -1],
  'next-preset': [MidiTarget.PresetStep, 1],
  'previous-song': [MidiTarget.SongStep, -1],
  'next-song': [MidiTarget.SongStep, 1],
  tuner: [MidiTarget.Tuner],
  'tap-tempo': [MidiTarget.Practice, PracticeAction.TapTempo],
  metronome: [MidiTarget.Practice, PracticeAction.ToggleMetronome],
  drums: [MidiTarget.Practice, PracticeAction.ToggleDrums],
  'drum-fill': [MidiTarget.Practice, PracticeAction.PlayFill],
  'track-play': [MidiTarget.Practice, PracticeAction.ToggleBackingTrack],
  'track-stop': [MidiTarget.Practice, PracticeAction.StopBackingTrack],
  'stop-all': [MidiTarget.Practice, PracticeAction.StopAll],
  'loop-switch': [MidiTarget.Practice, PracticeAction.PressLoopSwitch],
  'loop-record': [MidiTarget.Practice, PracticeAction.RecordLoop],
  'loop-play': [MidiTarget.Practice, PracticeAction.PlayLoop],
  'loop-stop': [MidiTarget.Practice, PracticeAction.StopLoop],
  'loop-undo': [MidiTarget.Practice, PracticeAction.UndoLoop],
  'loop-redo': [MidiTarget.Practice, PracticeAction.RedoLoop],
  'loop-clear': [MidiTarget.Practice, PracticeAction.ClearLoop],
  'loop-track': [MidiTarget.Practice, PracticeAction.PressLoopSwitch],
  'loop-select': [MidiTarget.Practice, PracticeAction.SelectLoop],
  'loop-select-next': [MidiTarget.Practice, PracticeAction.SelectNextLoop],
  'loop-all': [MidiTarget.Practice, PracticeAction.ToggleAllLoops],
}

/** Leaves out the duplicates and the excess that sync can merge from two devices. */
export function encodeGlobalMappings(mappings: MidiMapping[]): Uint8Array {
  const stompNodeIds = new Array<number>(STOMP_COUNT).fill(0)
  const entries = mappings
    .filter((mapping) => mappings.find((other) => isDuplicate(other, mapping)) === mapping)
    .flatMap(encodeActionMapping)
    .slice(0, MAX_MAPPINGS)
  return encodeCommand(MidiCommand.SetMappings, GLOBAL_MAPPINGS_ID, 1, ...stompNodeIds, ...entries)
}

export function encodePresetMappings(preset: Preset, rig: LoadedRig): Uint8Array {
  const nodes = rig.paths.flat()
  const getNodeId = (blockId?: string) => findNode(nodes, blockId)?.id ?? 0
  const stomps = listTiles(preset, 'stomp')
  const stompNodeIds = Array.from({ length: STOMP_COUNT }, (_, index) =>
    getNodeId(stomps.at(index)?.id)
  )
  const entries = preset.mappings.flatMap((mapping) => {
    const control = findBlockControl(preset, mapping.target)
    if (!control) return encodeActionMapping(mapping)
    return encodeMapping(
      mapping,
      routeControl(preset, mapping, control, getNodeId(control.block.id))
    )
  })
  return encodeCommand(
    MidiCommand.SetMappings,
    rig.id,
    preset.scenes.length,
    ...stompNodeIds,
    ...entries
  )
}

/** An action from a later version is left out. */
function encodeActionMapping(mapping: MidiMapping): Uint8Array[] {
  const action = findAction(mapping.target)
  return action ? [encodeMapping(mapping, routeAction(mapping, action))] : []
}

function routeAction({ switchMode }: MidiMapping, { kind, index }: MidiAction): Route {
  const [target, argument = index ?? 0] = ACTION_ROUTES[kind]
  return { mode: SWITCH_MODES[switchMode], target, argument, column: index ?? SELECTED_LOOP_TRACK }
}

function routeControl(
  preset: Preset,
  mapping: MidiMapping,
  { block, parameter }: BlockControl,
  nodeId: number
): Route {
  const isBypass = parameter.id === BYPASS_TARGET
  const parameterIndex = getParameterIndex(block.type, parameter.id)
  const getValue = (position: number) =>
    denormalizeValue(parameter, isBypass ? 1 - position : position)
  return {
    mode: mapping.control === 'pedal' ? ControlMode.Pedal : SWITCH_MODES[mapping.switchMode],
    target: MidiTarget.NodeValue,
    argument: nodeId,
    column: isBypass ? SceneColumn.Bypassed : SceneColumn.FirstParameter + parameterIndex,
    isPerScene: isControlPerScene(preset, block.id, parameter.id),
    isDiscrete: parameter.kind !== 'range',
    isLogarithmic: parameter.kind === 'range' && parameter.taper === 'logarithmic',
    heelValue: getValue(mapping.heel),
    toeValue: getValue(mapping.toe),
  }
}

function encodeMapping({ cc, channel, smoothingMs }: MidiMapping, route: Route): Uint8Array {
  const { isPerScene = false, isDiscrete = false, isLogarithmic = false } = route
  const source = [cc, channel ?? ANY_MIDI_CHANNEL, route.mode]
  const destination = [route.target, route.argument, route.column]
  const values = [route.heelValue ?? 0, route.toeValue ?? 0, smoothingMs].map((f32) => ({ f32 }))
  return encodeFields([...source, ...destination, isPerScene, isDiscrete, isLogarithmic, ...values])
}
