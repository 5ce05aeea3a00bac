import { getBlockDefinition } from '../catalog/catalog'
import { createId } from '../model/fields'
import { formatBlockTarget, midiMappingSchema, parseBlockTarget } from '../model/midi-mapping'
import type { Block, Preset } from '../model/preset'
import { listBlocks } from '../model/preset-queries'

/**
 * Maps each Volume and Wah block to its expression pedal, unless a mapping targets the block or a
 * switch has the pedal's number.
 */
export function addDefaultMappings(preset: Preset, blocks = listBlocks(preset)): Preset {
  const mappedIds = new Set(preset.mappings.map(({ target }) => parseBlockTarget(target)?.blockId))
  const switches = preset.mappings.filter(({ control }) => control === 'switch')
  const additions = blocks
    .filter(({ id }) => !mappedIds.has(id))
    .flatMap(createPedalMappings)
    .filter(({ cc }) => !switches.some((mapping) => mapping.cc === cc))
  if (additions.length === 0) return preset
  return { ...preset, mappings: [...preset.mappings, ...additions] }
}

function createPedalMappings(block: Block) {
  const { pedal } = getBlockDefinition(block.type)
  if (!pedal) return []
  return [
    midiMappingSchema.parse({
      id: createId(),
      target: formatBlockTarget(block.id, pedal.parameterId),
      cc: pedal.cc,
      control: 'pedal',
      userMade: false,
    }),
  ]
}
