import { getBlockDefinition } from '../catalog/catalog'
import { setBlockFile } from '../edits/block-edits'
import { addBlock } from '../edits/chain-edits'
import { createBlock } from '../model/defaults'
import { createFileReference, type ModelFile } from '../model/library'
import { getPathLayout, type BlockLocation } from '../model/path-layout'
import type { Block, Preset } from '../model/preset'
import { findBlock, getPath, listBlocks } from '../model/preset-queries'

export function getFileBlockDefinition({ kind }: ModelFile) {
  return getBlockDefinition(kind === 'ir' ? 'cab' : 'amp')
}

/** Loads `file` into the preset's first Amp Model or IR Cab block, adding one if there is none. */
export function loadFileIntoPreset(preset: Preset, file: ModelFile): Preset {
  const { type } = getFileBlockDefinition(file)
  const existingBlock = listBlocks(preset).find((block) => block.type === type)
  if (existingBlock) return setBlockFile(preset, existingBlock.id, createFileReference(file))
  const block = createBlock(type)
  const withBlock = addBlock(preset, block, findInsertLocation(preset), { isPro: false })
  return setBlockFile(withBlock, block.id, createFileReference(file))
}

/** As `loadFileIntoPreset`, but prefers the block `blockId` if it exists and can play `file`. */
export function loadFileIntoBlock(preset: Preset, file: ModelFile, blockId = ''): Preset {
  return findBlock(preset, blockId)?.type === getFileBlockDefinition(file).type
    ? setBlockFile(preset, blockId, createFileReference(file))
    : loadFileIntoPreset(preset, file)
}

/** Before the first cab, delay or reverb in the last section of path A. */
function findInsertLocation(preset: Preset): BlockLocation {
  const layout = getPathLayout(getPath(preset, 'A'))
  const section = layout.fork ? 'after' : 'before'
  const index = layout[section].findIndex(isAfterAmp)
  return { path: 'A', section, index: index < 0 ? layout[section].length : index }
}

function isAfterAmp({ type }: Block): boolean {
  const { category, hasTail = false } = getBlockDefinition(type)
  return category === 'cab' || hasTail
}
