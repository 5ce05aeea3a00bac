import { getParameterIndex } from '@tonekiln/rig/catalog/catalog'
import {
  denormalizeValue,
  getParameterRange,
  normalizeValue,
} from '@tonekiln/rig/catalog/parameter-values'
import type { ControlChange } from '@tonekiln/rig/midi/control-change'
import { findBlockControl, type BlockControl } from '@tonekiln/rig/midi/targets'
import { BYPASS_TARGET } from '@tonekiln/rig/model/midi-mapping'
import type { Preset } from '@tonekiln/rig/model/preset'
import { getActiveScene, resolveBlockState } from '@tonekiln/rig/model/preset-queries'
import { UserError } from '@tonekiln/rig/user-error'
import { AutomationCommand, MACRO_COUNT } from '../../protocol/automation'
import { SceneColumn } from '../../protocol/graph'
import { findNode, type LoadedRig } from '../compiler/rig-update'
import { encodeCommand, type CommandField } from '../packets'

/** For each macro, a block's control in the notation of a MIDI mapping's `target`. */
export type MacroTargets = (string | null)[]

export const NO_MACRO_TARGETS: MacroTargets = new Array(MACRO_COUNT).fill(null)

/** A host keeps positions as 32-bit floats. */
const POSITION_TOLERANCE = 1e-6
const UNASSIGNED_FIELDS: CommandField[] = [0, 0, false, { f32: 0 }, { f32: 0 }, { f32: 0 }]

/** Takes a free macro, or else one whose target is not in `preset`. */
export function assignMacro(targets: MacroTargets, preset: Preset, target: string): MacroTargets {
  const index = targets.includes(null)
    ? targets.indexOf(null)
    : targets.findIndex((other) => !findControl(preset, other))
  if (index < 0) throw new UserError(`Limit: ${MACRO_COUNT} automated controls`)
  return targets.map((other, otherIndex) => (otherIndex === index ? target : other))
}

export function releaseMacro(targets: MacroTargets, target: string): MacroTargets {
  return targets.map((other) => (other === target ? null : other))
}

/** Where the control stands in the active scene, from 0 to 1. A block that is on is at 1. */
export function getMacroPosition(preset: Preset, target: string | null): number | undefined {
  const control = findControl(preset, target)
  return (
    control && orientPosition(control, normalizeValue(control.parameter, getValue(preset, control)))
  )
}

/** The changes that bring `preset` to the host's `positions`. */
export function listMacroChanges(
  preset: Preset,
  targets: MacroTargets,
  positions: number[]
): ControlChange[] {
  return targets.flatMap((target, index) => {
    const control = findControl(preset, target)
    if (!control) return []
    const { block, parameter } = control
    const position = orientPosition(control, positions[index])
    const value = denormalizeValue(parameter, position)
    const currentValue = getValue(preset, control)
    const distance = Math.abs(normalizeValue(parameter, currentValue) - position)
    if (value === currentValue || distance < POSITION_TOLERANCE) return []
    const address = { presetId: preset.id, blockId: block.id, parameterId: parameter.id }
    return { ...address, sceneIndex: preset.activeScene, value }
  })
}

export function encodeMacroTargets(
  preset: Preset,
  targets: MacroTargets,
  rig: LoadedRig | undefined
): Uint8Array {
  const nodes = rig?.paths.flat() ?? []
  const fields = targets.flatMap((target) => {
    const control = findControl(preset, target)
    const node = control && findNode(nodes, control.block.id)
    return node ? [node.id, ...listRangeFields(control)] : UNASSIGNED_FIELDS
  })
  return encodeCommand(AutomationCommand.SetMacroTargets, ...fields)
}

export function encodeHostValue(parameterIndex: number, value: number): Uint8Array {
  return encodeCommand(AutomationCommand.SetHostValue, parameterIndex, { f32: value })
}

function listRangeFields({ block, parameter }: BlockControl): CommandField[] {
  if (parameter.id === BYPASS_TARGET)
    return [SceneColumn.Bypassed, false, { f32: 1 }, { f32: 0 }, { f32: 1 }]
  const column = SceneColumn.FirstParameter + getParameterIndex(block.type, parameter.id)
  const { min, max } = getParameterRange(parameter)
  const isLogarithmic = parameter.kind === 'range' && parameter.taper === 'logarithmic'
  const step = parameter.kind === 'range' ? (parameter.step ?? 0) : 1
  return [column, isLogarithmic, { f32: min }, { f32: max }, { f32: step }]
}

function findControl(preset: Preset, target: string | null): BlockControl | undefined {
  return target === null ? undefined : findBlockControl(preset, target)
}

function getValue(preset: Preset, { block, parameter }: BlockControl): number {
  const { bypassed, params } = resolveBlockState(block, getActiveScene(preset))
  return parameter.id === BYPASS_TARGET ? Number(bypassed) : params[parameter.id]
}

/** A host shows "on", and a preset stores "bypassed". */
function orientPosition({ parameter }: BlockControl, position: number): number {
  return parameter.id === BYPASS_TARGET ? 1 - position : position
}
