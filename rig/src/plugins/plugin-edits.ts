import { CONTROL_IDS } from '../catalog/blocks/hosted-plugin'
import { constrainValue } from '../catalog/parameter-values'
import { editPreset } from '../edits/edit-preset'
import { MAX_PLUGIN_CONTROLS, MAX_PLUGIN_STATE_LENGTH } from '../limits'
import {
  STATE_LIMIT_MESSAGE,
  type HostedPlugin,
  type PluginParameter,
} from '../model/hosted-plugin'
import { formatBlockTarget } from '../model/midi-mapping'
import type { Preset } from '../model/preset'
import { getActiveScene, getBlock, resolveBlockState } from '../model/preset-queries'
import { UserError } from '../user-error'
import { definePluginParameter } from './block-definition'

/** The earlier plug-in's state, scene values and MIDI mappings mean nothing to the new one. */
export function setBlockPlugin(
  preset: Preset,
  blockId: string,
  { id, name }: Pick<HostedPlugin, 'id' | 'name'>
): Preset {
  if (getBlock(preset, blockId).plugin?.id === id) return preset
  return editPreset(preset, (draft) => {
    getBlock(draft, blockId).plugin = { id, name, controls: [] }
    for (const controlId of CONTROL_IDS) removeControlReferences(draft, blockId, controlId)
  })
}

export function setPluginState(preset: Preset, blockId: string, state: string): Preset {
  if (state.length > MAX_PLUGIN_STATE_LENGTH) throw new UserError(STATE_LIMIT_MESSAGE)
  return editPreset(preset, (draft) => (getPlugin(draft, blockId).state = state))
}

/** Puts `parameter` on the first free control, at its current `value`. */
export function assignPluginControl(
  preset: Preset,
  blockId: string,
  parameter: PluginParameter,
  value = parameter.defaultValue
): Preset {
  const plugin = getPlugin(preset, blockId)
  if (findControlId(plugin, parameter.id)) return preset
  const index = CONTROL_IDS.findIndex((_, controlIndex) => !plugin.controls[controlIndex])
  if (index < 0) throw new UserError(`Limit: ${MAX_PLUGIN_CONTROLS} pinned parameters`)
  const definition = definePluginParameter(CONTROL_IDS[index], parameter)
  return editPreset(preset, (draft) => {
    getPlugin(draft, blockId).controls[index] = parameter
    getBlock(draft, blockId).params[definition.id] = constrainValue(definition, value)
  })
}

/** Leaves a gap, so that the other controls keep their scene values and MIDI mappings. */
export function releasePluginControl(preset: Preset, blockId: string, parameterId: string): Preset {
  const controlId = findControlId(getPlugin(preset, blockId), parameterId)
  if (!controlId) return preset
  return editPreset(preset, (draft) => {
    getPlugin(draft, blockId).controls[CONTROL_IDS.indexOf(controlId)] = null
    removeControlReferences(draft, blockId, controlId)
  })
}

export function findControlId({ controls }: HostedPlugin, parameterId: string): string | undefined {
  return CONTROL_IDS.find((_, index) => controls[index]?.id === parameterId)
}

export function getPlugin(preset: Preset, blockId: string): HostedPlugin {
  const { plugin } = getBlock(preset, blockId)
  if (!plugin) throw new Error(`The block with blockId ${blockId} holds no plug-in`)
  return plugin
}

/** Keeps the value that is heard, since the host lets go of the control only after the edit. */
function removeControlReferences(draft: Preset, blockId: string, controlId: string): void {
  const block = getBlock(draft, blockId)
  block.params[controlId] = resolveBlockState(block, getActiveScene(draft)).params[controlId]
  for (const { overrides } of draft.scenes) {
    if (blockId in overrides) Reflect.deleteProperty(overrides[blockId].params, controlId)
  }
  const controlTarget = formatBlockTarget(blockId, controlId)
  draft.mappings = draft.mappings.filter(({ target }) => target !== controlTarget)
}
