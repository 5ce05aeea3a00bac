import {
  getBlockDefinition,
  type BlockType,
  type ParameterValues,
} from '@tonekiln/rig/catalog/catalog'
import { setBypassed, setParameters } from '@tonekiln/rig/edits/block-edits'
import {
  addBlock,
  duplicateBlock,
  mergeLanes,
  moveBlock,
  removeBlock,
  splitPath,
} from '@tonekiln/rig/edits/chain-edits'
import { selectScene } from '@tonekiln/rig/edits/scene-edits'
import { createBlock } from '@tonekiln/rig/model/defaults'
import { getPathLayout, isRoutingBlock, type BlockLocation } from '@tonekiln/rig/model/path-layout'
import type { Block, PathLabel, Preset } from '@tonekiln/rig/model/preset'
import {
  findBlock,
  getActiveScene,
  getBlock,
  getPath,
  listBlocks,
  resolveBlockState,
} from '@tonekiln/rig/model/preset-queries'
import { setSelection } from './chain-selection'
import { applyContinuousEdit, applyEdit, applyLiveChange, useEditorStore } from './editor'
import { getEntitlement } from './pro'

// Each action applies one of rig's edits to the open preset, as a labelled undo step.

export function getOpenPreset(): Preset {
  return useEditorStore.getState().preset
}

export function insertBlock(
  type: BlockType,
  location: BlockLocation,
  params?: ParameterValues
): void {
  const block = createBlock(type, params)
  applyEdit(`Add ${getLabel(block)}`, (preset) =>
    addBlock(preset, block, location, getEntitlement())
  )
  setSelection(block.id)
}

export function insertAmpAndCab(): void {
  const blocks = [createBlock('amp'), createBlock('cab')]
  const appendBlock = (preset: Preset, block: Block) =>
    addBlock(preset, block, getEndLocation(preset, 'A'), getEntitlement())
  applyEdit('Add amp and cab', (preset) => blocks.reduce(appendBlock, preset))
  setSelection(blocks[0].id)
}

export function copyBlock(block: Block): void {
  applyEdit(`Duplicate ${getLabel(block)}`, (preset) =>
    duplicateBlock(preset, block.id, getEntitlement())
  )
  selectAdjacentBlock(block.id, 1)
}

export function relocateBlock(blockId: string, destination: BlockLocation): void {
  const label = `Move ${getLabel(getBlock(getOpenPreset(), blockId))}`
  applyEdit(label, (preset) => moveBlock(preset, blockId, destination))
}

export function deleteBlock(block: Block): void {
  const index = listBlocks(getOpenPreset()).findIndex(({ id }) => id === block.id)
  const label = isRoutingBlock(block) ? 'Merge lanes' : `Remove ${getLabel(block)}`
  applyEdit(label, (preset) => removeBlock(preset, block.id))
  const blocks = listBlocks(getOpenPreset())
  const neighbor = blocks.at(index) ?? blocks.at(-1)
  if (neighbor) setSelection(neighbor.id)
}

export function toggleBypass(block: Block): void {
  const { bypassed } = resolveBlockState(block, getActiveScene(getOpenPreset()))
  const label = `Turn ${getLabel(block)} ${bypassed ? 'on' : 'off'}`
  applyEdit(label, (preset) => setBypassed(preset, block.id, !bypassed))
}

/** Ignores a `blockId` that a preset change or an undo removed during the drag. */
export function adjustParameters(label: string, blockId: string, values: ParameterValues): void {
  if (!findBlock(getOpenPreset(), blockId)) return
  applyContinuousEdit(label, (preset) => setParameters(preset, blockId, values))
}

export function splitLanes(path: PathLabel, startIndex: number, endIndex = startIndex): void {
  applyEdit(`Split path ${path}`, (preset) => splitPath(preset, path, startIndex, endIndex))
}

export function mergePathLanes(path: PathLabel): void {
  applyEdit('Merge lanes', (preset) => mergeLanes(preset, path))
}

/** Ignores a `sceneIndex` past the last scene. Adds no undo step. */
export function activateScene(sceneIndex: number): void {
  if (sceneIndex > getOpenPreset().scenes.length) return
  applyLiveChange((preset) => selectScene(preset, sceneIndex))
}

export function selectAdjacentBlock(blockId: string | undefined, direction: 1 | -1): void {
  const blocks = listBlocks(getOpenPreset())
  const index = blocks.findIndex(({ id }) => id === blockId)
  const adjacent = blocks.at(index < 0 ? 0 : (index + direction) % blocks.length)
  if (adjacent) setSelection(adjacent.id)
}

export function getEndLocation(preset: Preset, path: PathLabel): BlockLocation {
  const layout = getPathLayout(getPath(preset, path))
  const section = layout.fork ? 'after' : 'before'
  return { path, section, index: layout[section].length }
}

function getLabel({ type }: Block): string {
  return getBlockDefinition(type).label
}
