import type { ParameterValues } from '../catalog/catalog'
import { setParameters } from '../edits/block-edits'
import { MAX_NAME_LENGTH, MAX_PLUGIN_CONTROLS } from '../limits'
import { pluginParameterSchema, type PluginParameter } from '../model/hosted-plugin'
import type { Preset } from '../model/preset'
import { clamp } from '../numbers'
import { assignPluginControl, findControlId, getPlugin, setPluginState } from './plugin-edits'

export interface PluginSettings {
  state: string
  /** By the plug-in's parameter id. */
  values: Record<string, number>
}

/** A plug-in's settings, and the values that its block had at that moment. */
export interface PluginReading extends PluginSettings {
  blockValues: ParameterValues
}

/** The block has a bypass of its own, and DPF plug-ins publish their buffer format. */
const HOST_PARAMETER_NAME = /^(bypass|enabled?|buffer size|sample rate)$/i

/** Repairs what plug-ins commonly get wrong, and leaves out parameters that have no range. */
export function listUsableParameters(declared: PluginParameter[]): PluginParameter[] {
  return declared.flatMap((parameter) => {
    const { id, name, min, max, defaultValue, scale } = parameter
    const result = pluginParameterSchema.safeParse({
      ...parameter,
      name: (name.trim() || id).slice(0, MAX_NAME_LENGTH),
      defaultValue: clamp(defaultValue, min, max),
      scale: scale === 'logarithmic' && min <= 0 ? 'linear' : scale,
    })
    return result.data ?? []
  })
}

/** Stores the settings with which a newly chosen plug-in starts, and pins its first parameters. */
export function initializePlugin(
  preset: Preset,
  blockId: string,
  parameters: PluginParameter[],
  { state, values }: PluginSettings
): Preset {
  return parameters
    .filter(({ name }) => !HOST_PARAMETER_NAME.test(name))
    .slice(0, MAX_PLUGIN_CONTROLS)
    .reduce(
      (edited, parameter) => assignPluginControl(edited, blockId, parameter, values[parameter.id]),
      setPluginState(preset, blockId, state)
    )
}

/**
 * Stores what the player changed in the plug-in between two readings. Changes that the block itself
 * made, by knob, scene or pedal, are no edit, so `preset` is returned for them.
 */
export function capturePluginEdit(
  preset: Preset,
  blockId: string,
  previous: PluginReading,
  current: PluginReading
): Preset {
  const plugin = getPlugin(preset, blockId)
  const changes = Object.entries(current.values)
    .filter(([id, value]) => value !== previous.values[id])
    .map(([id, value]) => ({ controlId: findControlId(plugin, id), value }))
  const isMadeByBlock = (controlId: string, value: number) =>
    current.blockValues[controlId] !== previous.blockValues[controlId] ||
    Math.fround(current.blockValues[controlId]) === Math.fround(value)
  const edits = changes.filter(
    ({ controlId, value }) => !(controlId && isMadeByBlock(controlId, value))
  )
  const isEdited = changes.length > 0 ? edits.length > 0 : current.state !== previous.state
  if (!isEdited) return preset
  const controlValues = edits.flatMap(({ controlId, value }) =>
    controlId ? [[controlId, value]] : []
  )
  return setParameters(
    setPluginState(preset, blockId, current.state),
    blockId,
    Object.fromEntries(controlValues)
  )
}
