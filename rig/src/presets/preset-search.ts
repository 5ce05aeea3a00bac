import { getBlockDefinition } from '../catalog/catalog'
import type { ModelFile } from '../model/library'
import { isRoutingBlock } from '../model/path-layout'
import type { Block, Preset } from '../model/preset'
import { getBlockSubtitle, listBlocks } from '../model/preset-queries'
import { createTextSearch } from '../text-search'

type FilesByHash = ReadonlyMap<string, Pick<ModelFile, 'name'>>

/** Searches names, and the blocks and files that presets use. */
export function createPresetSearch(files: FilesByHash) {
  return createTextSearch((preset: Preset) => {
    const fileNames = listBlocks(preset).flatMap((block) => findFileName(block, files) ?? [])
    return [preset.name, ...listBlockNames(preset, files), ...fileNames].join(' ')
  })
}

/** In signal order. An amp goes by its capture or voicing, which is how players know a preset. */
export function listBlockNames(preset: Preset, files: FilesByHash): string[] {
  return listBlocks(preset)
    .filter((block) => !isRoutingBlock(block))
    .map((block) => findAmpName(block, files) ?? getBlockDefinition(block.type).label)
}

function findAmpName(block: Block, files: FilesByHash): string | undefined {
  if (block.type !== 'amp') return undefined
  return getBlockSubtitle(block, block.params, findFileName(block, files))
}

/** A block keeps the name that its file had when it was loaded, for when the library lacks the file. */
function findFileName({ file }: Block, files: FilesByHash): string | undefined {
  return file && (files.get(file.contentHash) ?? file).name
}
