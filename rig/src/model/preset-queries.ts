import { getBlockDefinition, getDefaultParameters, type ParameterValues } from '../catalog/catalog'
import { VOICING_PARAMETER_ID } from '../catalog/definition'
import { findSelectedOption } from '../catalog/parameter-values'
import { getPathLayout, SECTIONS, type BlockLocation } from './path-layout'
import type { Block, Path, PathLabel, Preset, Scene } from './preset'

export interface BlockState {
  bypassed: boolean
  params: ParameterValues
}

export function getPath(preset: Preset, label: PathLabel): Path {
  return preset.paths[label === 'A' ? 0 : 1]
}

export function listBlocks(preset: Preset): Block[] {
  return [...preset.paths[0].blocks, ...preset.paths[1].blocks]
}

export function findBlock(preset: Preset, blockId: string): Block | undefined {
  return listBlocks(preset).find(({ id }) => id === blockId)
}

export function getBlock(preset: Preset, blockId: string): Block {
  const block = findBlock(preset, blockId)
  if (!block) throw new Error(`Preset ${preset.id} has no block with blockId ${blockId}`)
  return block
}

/** Split and Mixer blocks lie between sections, so they have no location. */
export function getBlockLocation(preset: Preset, blockId: string): BlockLocation {
  for (const path of preset.paths) {
    const layout = getPathLayout(path)
    for (const section of SECTIONS) {
      const index = layout[section].findIndex(({ id }) => id === blockId)
      if (index >= 0) return { path: path.label, section, index }
    }
  }
  throw new Error(`Preset ${preset.id} has no movable block with blockId ${blockId}`)
}

/** Outside the lanes, so that a block inserted there affects both. */
export function getLocationBefore(preset: Preset, block: Block): BlockLocation {
  const location = getBlockLocation(preset, block.id)
  if (block.lane === 0) return location
  const path = getPath(preset, location.path)
  return { ...location, section: 'before', index: getPathLayout(path).before.length }
}

export function getLocationAfter(preset: Preset, block: Block): BlockLocation {
  const location = getBlockLocation(preset, block.id)
  if (block.lane === 0) return { ...location, index: location.index + 1 }
  return { ...location, section: 'after', index: 0 }
}

export function getActiveScene(preset: Preset): Scene {
  return preset.scenes[preset.activeScene - 1]
}

/** What the block sounds like in `scene`, with a value for every parameter. */
export function resolveBlockState(block: Block, scene: Pick<Scene, 'overrides'>): BlockState {
  const override = scene.overrides[block.id]
  return {
    bypassed: override?.bypassed ?? block.bypassed,
    params: { ...getDefaultParameters(block.type), ...block.params, ...override?.params },
  }
}

export function isParameterPerScene(preset: Preset, blockId: string, parameterId: string) {
  return preset.scenes.some((scene) => scene.overrides[blockId]?.params[parameterId] !== undefined)
}

/** Whether the block plays a library file, and not a built-in voicing, with these values. */
export function usesFile(block: Block, params: ParameterValues): boolean {
  return getBlockDefinition(block.type).fileKind !== undefined && !params[VOICING_PARAMETER_ID]
}

/**
 * The name of the plug-in, file or voicing that the block plays, if it has one. `fileName` defaults
 * to the name that the file had when the block got it.
 */
export function getBlockSubtitle(
  block: Block,
  params: ParameterValues,
  fileName = block.file?.name
): string | undefined {
  if (block.plugin) return block.plugin.name
  if (usesFile(block, params)) return fileName
  return findSelectedOption(getBlockDefinition(block.type), params, VOICING_PARAMETER_ID)?.label
}

export function listContentHashes(preset: Preset): string[] {
  return [...new Set(listBlocks(preset).flatMap(({ file }) => file?.contentHash ?? []))]
}
