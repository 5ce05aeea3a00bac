import { getBlockDefinition } from '../catalog/catalog'
import { isRoutingBlock } from '../model/path-layout'
import type { Block, Preset } from '../model/preset'
import { getBlockSubtitle, listBlocks } from '../model/preset-queries'
import { createTextSearch } from '../text-search'

/** Searches names, and the blocks and files that presets use. */
export const searchPresets = createTextSearch((preset: Preset) => {
  const fileNames = listBlocks(preset).flatMap(({ file }) => file?.name ?? [])
  return [preset.name, ...listBlockNames(preset), ...fileNames].join(' ')
})

/** In signal order. An amp goes by its capture or voicing, which is how players know a preset. */
export function listBlockNames(preset: Preset): string[] {
  return listBlocks(preset)
    .filter((block) => !isRoutingBlock(block))
    .map(getBlockName)
}

function getBlockName(block: Block): string {
  const ampName = block.type === 'amp' ? getBlockSubtitle(block, block.params) : undefined
  return ampName ?? getBlockDefinition(block.type).label
}
