import { CONTROL_IDS } from '../catalog/blocks/hosted-plugin'
import { getBlockDefinition, type BlockType } from '../catalog/catalog'
import {
  defineRange,
  defineToggle,
  type BlockDefinition,
  type ParameterDefinition,
} from '../catalog/definition'
import type { HostedPlugin, PluginParameter } from '../model/hosted-plugin'
import type { Block } from '../model/preset'

const NO_CONTROLS: HostedPlugin['controls'] = []

/** Keeps each parameter's identity stable, which memoized components rely on. */
const definitions = new WeakMap<HostedPlugin['controls'], BlockDefinition<BlockType>>()

/** The catalogue's entry, with a hosted plug-in's names and ranges on its assigned controls. */
export function resolveBlockDefinition(block: Block): BlockDefinition<BlockType> {
  const entry = getBlockDefinition(block.type)
  if (block.type !== 'hosted-plugin') return entry
  const controls = block.plugin?.controls ?? NO_CONTROLS
  const definition = definitions.get(controls) ?? {
    ...entry,
    parameters: [
      ...controls.flatMap((parameter, index) =>
        parameter ? definePluginParameter(CONTROL_IDS[index], parameter) : []
      ),
      ...entry.parameters.filter(({ id }) => !CONTROL_IDS.includes(id)),
    ],
  }
  definitions.set(controls, definition)
  return definition
}

export function definePluginParameter(id: string, parameter: PluginParameter): ParameterDefinition {
  const { name, min, max, defaultValue, scale } = parameter
  if (scale === 'integer' && min === 0 && max === 1) return defineToggle(id, name, defaultValue > 0)
  return defineRange(id, name, {
    min,
    max,
    defaultValue,
    unit: 'none',
    taper: scale === 'logarithmic' ? scale : 'linear',
    step: scale === 'integer' ? 1 : undefined,
  })
}
