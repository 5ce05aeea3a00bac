import { findParameter, type BlockType, type ParameterValues } from '../../catalog/catalog'
import { addDefaultMappings } from '../../midi/default-mappings'
import { createBlock, createPreset } from '../../model/defaults'
import { createId } from '../../model/fields'
import type { Block, Preset, Scene } from '../../model/preset'

/** A string is the id of one of a choice parameter's options. */
type StarterValues = Record<string, number | string>

interface StarterBlock {
  type: BlockType
  values?: StarterValues
  lane?: Block['lane']
  /** The names of the scenes in which the block is on. Without it, the block is always on. */
  activeScenes?: string[]
}

/** A starting point for a new preset. It uses built-in blocks only, so it needs no files. */
export interface Starter {
  name: string
  description: string
  /** Brings the first scene to the loudness of the other starters. */
  trimDb: number
  sceneNames: string[]
  blocks: StarterBlock[]
}

export function createStarterPreset(starter: Starter): Preset {
  const { name, trimDb, sceneNames } = starter
  const blocks = starter.blocks.map((block) => ({
    ...createBlock(block.type, resolveValues(block)),
    lane: block.lane ?? 0,
    bypassed: isBypassed(block, sceneNames[0]),
  }))
  const scenes = sceneNames.map((sceneName) => createScene(starter, blocks, sceneName))
  const preset = createPreset({ name, trimDb, scenes })
  preset.paths[0].blocks = blocks
  return addDefaultMappings(preset)
}

function createScene(starter: Starter, blocks: Block[], name: string): Scene {
  const overrides: Scene['overrides'] = {}
  blocks.forEach((block, index) => {
    const bypassed = isBypassed(starter.blocks[index], name)
    if (bypassed !== block.bypassed) overrides[block.id] = { bypassed, params: {} }
  })
  return { id: createId(), name, overrides }
}

function isBypassed({ activeScenes }: StarterBlock, sceneName: string): boolean {
  return activeScenes !== undefined && !activeScenes.includes(sceneName)
}

function resolveValues({ type, values = {} }: StarterBlock): ParameterValues {
  return Object.fromEntries(
    Object.entries(values).map(([parameterId, value]) => [
      parameterId,
      typeof value === 'number' ? value : getOptionIndex(type, parameterId, value),
    ])
  )
}

function getOptionIndex(type: BlockType, parameterId: string, optionId: string): number {
  const parameter = findParameter(type, parameterId)
  const options = parameter?.kind === 'choice' ? parameter.options : []
  const index = options.findIndex(({ id }) => id === optionId)
  if (index < 0) throw new Error(`Parameter ${type}.${parameterId} has no optionId ${optionId}`)
  return index
}
