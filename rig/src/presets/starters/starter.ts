import type { BlockType } from '../../catalog/catalog'
import { resolveNamedValues, type NamedValues } from '../../catalog/named-values'
import { addDefaultMappings } from '../../midi/default-mappings'
import { createBlock, createPreset } from '../../model/defaults'
import { createId } from '../../model/fields'
import type { Block, Preset, Scene } from '../../model/preset'

interface StarterBlock {
  type: BlockType
  values?: NamedValues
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
    ...createBlock(block.type, resolveNamedValues(block.type, block.values)),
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
