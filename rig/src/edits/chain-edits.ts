import { getBlockDefinition } from '../catalog/catalog'
import { addDefaultMappings } from '../midi/default-mappings'
import { createBlock } from '../model/defaults'
import { createId } from '../model/fields'
import { parseBlockTarget } from '../model/midi-mapping'
import {
  flattenLayout,
  getPathLayout,
  isRoutingBlock,
  SECTIONS,
  type BlockLocation,
} from '../model/path-layout'
import type { Block, Path, PathLabel, Preset } from '../model/preset'
import { getBlock, getBlockLocation, getPath } from '../model/preset-queries'
import { requirePro, type Entitlement } from '../pro'
import { UserError } from '../user-error'
import { editPreset } from './edit-preset'

export type PathSettings = Pick<Path, 'input' | 'outputPair' | 'levelDb' | 'pan'>

export function addBlock(
  preset: Preset,
  block: Block,
  location: BlockLocation,
  entitlement: Entitlement
): Preset {
  const { proFeature } = getBlockDefinition(block.type)
  if (proFeature) requirePro(proFeature, entitlement)
  return editChain(preset, (draft) => {
    insertBlock(draft, block, location)
    draft.mappings = addDefaultMappings(preset, [block]).mappings
  })
}

/** Inserts a copy, with the same scene values, after the original. */
export function duplicateBlock(preset: Preset, blockId: string, entitlement: Entitlement): Preset {
  const copy = { ...getBlock(preset, blockId), id: createId() }
  const location = getBlockLocation(preset, blockId)
  const withCopy = addBlock(preset, copy, { ...location, index: location.index + 1 }, entitlement)
  return editPreset(withCopy, (draft) => {
    preset.scenes.forEach(({ overrides }, sceneIndex) => {
      if (blockId in overrides) draft.scenes[sceneIndex].overrides[copy.id] = overrides[blockId]
    })
  })
}

/** `destination.index` counts the section's blocks without the moved one. */
export function moveBlock(preset: Preset, blockId: string, destination: BlockLocation): Preset {
  const block = getBlock(preset, blockId)
  return editChain(preset, (draft) => {
    detachBlock(draft, blockId)
    insertBlock(draft, block, destination)
  })
}

/** Removing a Split or a Mixer merges the lanes and keeps their blocks, in series. */
export function removeBlock(preset: Preset, blockId: string): Preset {
  const block = getBlock(preset, blockId)
  if (isRoutingBlock(block)) {
    return mergeLanes(preset, preset.paths[0].blocks.includes(block) ? 'A' : 'B')
  }
  return editChain(preset, (draft) => {
    detachBlock(draft, blockId)
    removeReferences(draft, blockId)
  })
}

/** Puts the blocks from `startIndex` up to `endIndex` in lane 1, beside an empty lane 2. */
export function splitPath(
  preset: Preset,
  label: PathLabel,
  startIndex: number,
  endIndex = startIndex
): Preset {
  const { before: blocks, fork } = getPathLayout(getPath(preset, label))
  if (fork) throw new UserError(`Path ${label} is already split.`)
  return editChain(preset, (draft) => {
    getPath(draft, label).blocks = flattenLayout({
      before: blocks.slice(0, startIndex),
      lane1: blocks.slice(startIndex, endIndex),
      lane2: [],
      after: blocks.slice(endIndex),
      fork: { split: createBlock('split'), mixer: createBlock('mixer') },
    })
  })
}

export function mergeLanes(preset: Preset, label: PathLabel): Preset {
  const layout = getPathLayout(getPath(preset, label))
  const { fork } = layout
  if (!fork) return preset
  const before = SECTIONS.flatMap((section) => layout[section])
  return editChain(preset, (draft) => {
    getPath(draft, label).blocks = flattenLayout({ before, lane1: [], lane2: [], after: [] })
    removeReferences(draft, fork.split.id)
    removeReferences(draft, fork.mixer.id)
  })
}

export function updatePath(preset: Preset, label: PathLabel, changes: Partial<PathSettings>) {
  return editPreset(preset, (draft) => Object.assign(getPath(draft, label), changes))
}

/**
 * Path B turns on with its first block. It turns off with its last, since an empty path on the
 * instrument input would add the dry signal to path A.
 */
function editChain(preset: Preset, mutate: (draft: Preset) => void): Preset {
  const wasEmpty = getPath(preset, 'B').blocks.length === 0
  return editPreset(preset, (draft) => {
    mutate(draft)
    const path = getPath(draft, 'B')
    const isEmpty = path.blocks.length === 0
    if (wasEmpty && !isEmpty && path.input.source === 'off') path.input = { source: 'instrument' }
    if (!wasEmpty && isEmpty && path.input.source === 'instrument') path.input = { source: 'off' }
  })
}

function insertBlock(draft: Preset, block: Block, location: BlockLocation): void {
  const path = getPath(draft, location.path)
  const layout = getPathLayout(path)
  if (!layout.fork && location.section !== 'before') {
    throw new Error(`Path ${location.path} is not split, so it has no section ${location.section}`)
  }
  layout[location.section].splice(location.index, 0, block)
  path.blocks = flattenLayout(layout)
}

function detachBlock(draft: Preset, blockId: string): void {
  const path = getPath(draft, getBlockLocation(draft, blockId).path)
  path.blocks = path.blocks.filter(({ id }) => id !== blockId)
}

function removeReferences(draft: Preset, blockId: string): void {
  for (const scene of draft.scenes) Reflect.deleteProperty(scene.overrides, blockId)
  draft.mappings = draft.mappings.filter(
    ({ target }) => parseBlockTarget(target)?.blockId !== blockId
  )
  draft.tileOrder = draft.tileOrder.filter((id) => id !== blockId)
}
