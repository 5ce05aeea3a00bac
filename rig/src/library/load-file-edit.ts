import { getBlockDefinition } from '../catalog/catalog'
import { setBlockFile } from '../edits/block-edits'
import { addBlock } from '../edits/chain-edits'
import { createBlock } from '../model/defaults'
import { createFileReference, type ModelFile } from '../model/library'
import { getPathLayout, type BlockLocation } from '../model/path-layout'
import type { Preset } from '../model/preset'
import {
  findBlock,
  getLocationAfter,
  getLocationBefore,
  getPath,
  listBlocks,
} from '../model/preset-queries'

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

/** For the amp or cab that `preset` lacks: beside the other of the two, if it has that. */
function findInsertLocation(preset: Preset): BlockLocation {
  const blocks = listBlocks(preset)
  const lastAmp = blocks.filter(({ type }) => type === 'amp').at(-1)
  if (lastAmp) return getLocationAfter(preset, lastAmp)
  const firstCab = blocks.find(({ type }) => type === 'cab')
  return firstCab ? getLocationBefore(preset, firstCab) : findLocationBeforeTails(preset)
}

/** Before the first delay or reverb in the last section of path A. */
function findLocationBeforeTails(preset: Preset): BlockLocation {
  const layout = getPathLayout(getPath(preset, 'A'))
  const section = layout.fork ? 'after' : 'before'
  const index = layout[section].findIndex(({ type }) => getBlockDefinition(type).hasTail)
  return { path: 'A', section, index: index < 0 ? layout[section].length : index }
}
