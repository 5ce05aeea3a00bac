import { findParameter, getBlockDefinition, type ParameterValues } from '../catalog/catalog'
import { getParameterRange, isValidValue } from '../catalog/parameter-values'
import {
  MAX_AMP_BLOCKS,
  MAX_BLOCKS,
  MAX_HOSTED_PLUGINS,
  MAX_PRESET_MAPPINGS,
  MAX_SCENES,
} from '../limits'
import { BYPASS_TARGET, parseBlockTarget } from './midi-mapping'
import { flattenLayout, getPathLayout, isRoutingBlock } from './path-layout'
import type { Block, Path, Preset } from './preset'
import { findBlock, listBlocks } from './preset-queries'

/** The first rule across fields that the preset breaks, in the player's words. */
export function findPresetViolation(preset: Preset): string | undefined {
  const [violation] = listViolations(preset)
  return violation
}

function* listViolations(preset: Preset): Generator<string> {
  yield* checkLimits(preset)
  yield* checkPaths(preset)
  for (const block of listBlocks(preset)) yield* checkParameters(block, block.params)
  yield* checkScenes(preset)
  yield* checkMappings(preset)
}

function* checkLimits(preset: Preset) {
  const blocks = listBlocks(preset).filter((block) => !isRoutingBlock(block))
  const countType = (type: Block['type']) => blocks.filter((block) => block.type === type).length
  if (countType('amp') > MAX_AMP_BLOCKS) yield `Limit: ${MAX_AMP_BLOCKS} amp models`
  if (countType('fx-loop') > 1) yield 'Limit: 1 FX Loop'
  if (countType('hosted-plugin') > MAX_HOSTED_PLUGINS) {
    yield `Limit: ${MAX_HOSTED_PLUGINS} hosted plug-ins`
  }
  if (blocks.length > MAX_BLOCKS) yield `Limit: ${MAX_BLOCKS} blocks`
  if (preset.scenes.length > MAX_SCENES) yield `Limit: ${MAX_SCENES} scenes`
  if (preset.mappings.length > MAX_PRESET_MAPPINGS) {
    yield `Limit: ${MAX_PRESET_MAPPINGS} MIDI mappings`
  }
}

function* checkPaths(preset: Preset) {
  const [pathA, pathB] = preset.paths
  if (pathA.label !== 'A' || pathB.label !== 'B') yield 'The paths must be A and B'
  if (pathA.input.source === 'path-a') yield 'Path A cannot feed itself'
  const blockIds = listBlocks(preset).map(({ id }) => id)
  if (new Set(blockIds).size < blockIds.length) yield 'Two blocks have the same id'
  if (listBlocks(preset).some(({ type, plugin }) => plugin && type !== 'hosted-plugin')) {
    yield 'Only a Hosted Plug-in block can hold a plug-in'
  }
  for (const path of preset.paths) {
    if (!hasValidLayout(path)) yield `The lanes of path ${path.label} do not join up`
  }
}

function hasValidLayout(path: Path): boolean {
  const layout = getPathLayout(path)
  const expectedRoutingCount = layout.fork ? 2 : 0
  return (
    path.blocks.filter(isRoutingBlock).length === expectedRoutingCount &&
    flattenLayout(layout).every((block, index) => block === path.blocks[index])
  )
}

function* checkParameters(block: Block, values: ParameterValues) {
  const { label } = getBlockDefinition(block.type)
  for (const [parameterId, value] of Object.entries(values)) {
    const parameter = findParameter(block.type, parameterId)
    if (!parameter) {
      yield `${label} has no setting "${parameterId}"`
    } else if (!isValidValue(parameter, value)) {
      const { min, max } = getParameterRange(parameter)
      yield `${label} ${parameter.label} is ${value}, but must be from ${min} to ${max}`
    }
  }
}

function* checkScenes(preset: Preset) {
  if (preset.activeScene > preset.scenes.length) yield `There is no scene ${preset.activeScene}`
  for (const scene of preset.scenes) {
    for (const [blockId, override] of Object.entries(scene.overrides)) {
      const block = findBlock(preset, blockId)
      if (block) yield* checkParameters(block, override.params)
      else yield `Scene "${scene.name}" changes a block that is not in the preset`
    }
  }
}

function* checkMappings(preset: Preset) {
  for (const mapping of preset.mappings) {
    const target = parseBlockTarget(mapping.target)
    if (!target) continue
    const block = findBlock(preset, target.blockId)
    const isBypass = target.parameterId === BYPASS_TARGET
    if (!block || !(isBypass || findParameter(block.type, target.parameterId))) {
      yield `CC ${mapping.cc} is mapped to a control that is not in the preset`
    }
  }
}
