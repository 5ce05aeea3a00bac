import { AMBIENCE_BLOCKS } from './blocks/ambience'
import { AMP_BLOCKS } from './blocks/amps'
import { DRIVE_BLOCKS } from './blocks/drives'
import { DYNAMICS_BLOCKS } from './blocks/dynamics'
import { FILTER_BLOCKS } from './blocks/filters'
import { HOSTED_PLUGIN_BLOCK } from './blocks/hosted-plugin'
import { MODULATION_BLOCKS } from './blocks/modulation'
import { PITCH_BLOCKS } from './blocks/pitch'
import { ROUTING_BLOCKS } from './blocks/routing'
import type { BlockDefinition, ParameterDefinition } from './definition'

const DEFINITIONS = [
  ...AMP_BLOCKS,
  ...DRIVE_BLOCKS,
  ...FILTER_BLOCKS,
  ...DYNAMICS_BLOCKS,
  ...MODULATION_BLOCKS,
  ...PITCH_BLOCKS,
  ...AMBIENCE_BLOCKS,
  ...ROUTING_BLOCKS,
  HOSTED_PLUGIN_BLOCK,
]

export type BlockType = (typeof DEFINITIONS)[number]['type']
export type ParameterValues = Record<string, number>

export const BLOCK_DEFINITIONS: readonly BlockDefinition<BlockType>[] = DEFINITIONS
export const BLOCK_TYPES = BLOCK_DEFINITIONS.map((definition) => definition.type)

/** Computed once, because every frame of a drag reads them for each block. */
const DEFAULT_PARAMETERS = BLOCK_DEFINITIONS.map(({ parameters }) =>
  Object.fromEntries(parameters.map(({ id, defaultValue }) => [id, defaultValue]))
)

export function getBlockDefinition(type: BlockType): BlockDefinition<BlockType> {
  return BLOCK_DEFINITIONS[BLOCK_TYPES.indexOf(type)]
}

export function findParameter(type: BlockType, id: string): ParameterDefinition | undefined {
  return getBlockDefinition(type).parameters.find((parameter) => parameter.id === id)
}

/** The engine's index of the parameter, or -1. */
export function getParameterIndex(type: BlockType, id: string): number {
  return getBlockDefinition(type).parameters.findIndex((parameter) => parameter.id === id)
}

export function getDefaultParameters(type: BlockType): Readonly<ParameterValues> {
  return DEFAULT_PARAMETERS[BLOCK_TYPES.indexOf(type)]
}
