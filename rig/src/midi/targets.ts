import { getBlockDefinition } from '../catalog/catalog'
import { defineToggle, VOICING_PARAMETER_ID, type ParameterDefinition } from '../catalog/definition'
import { getParameterName } from '../catalog/parameter-values'
import { BYPASS_TARGET, formatBlockTarget, parseBlockTarget } from '../model/midi-mapping'
import { isRoutingBlock } from '../model/path-layout'
import type { Block, Preset } from '../model/preset'
import { findBlock, listBlocks } from '../model/preset-queries'
import { resolveBlockDefinition } from '../plugins/block-definition'
import { findAction } from './actions'

export interface BlockControl {
  target: string
  block: Block
  parameter: ParameterDefinition
}

const ON_OFF_PARAMETER = defineToggle(BYPASS_TARGET, 'On/Off', true)

/** Leaves out the choices that load another effect or file, which is what scenes are for. */
export function listBlockControls(block: Block): BlockControl[] {
  const { parameters, fileKind } = resolveBlockDefinition(block)
  const fixedIds = fileKind ? [VOICING_PARAMETER_ID, 'size'] : [VOICING_PARAMETER_ID]
  return [...(isRoutingBlock(block) ? [] : [ON_OFF_PARAMETER]), ...parameters]
    .filter(({ id }) => !fixedIds.includes(id))
    .map((parameter) => ({ target: formatBlockTarget(block.id, parameter.id), block, parameter }))
}

export function findBlockControl(preset: Preset, target: string): BlockControl | undefined {
  const blockId = parseBlockTarget(target)?.blockId
  const block = blockId === undefined ? undefined : findBlock(preset, blockId)
  return block && listBlockControls(block).find((control) => control.target === target)
}

/** Numbers the blocks of a type that the preset has several of. */
export function getBlockName(preset: Preset, block: Block): string {
  const { label } = getBlockDefinition(block.type)
  const siblings = listBlocks(preset).filter(({ type }) => type === block.type)
  if (siblings.length < 2) return label
  return `${label} ${siblings.findIndex(({ id }) => id === block.id) + 1}`
}

export function describeTarget(preset: Preset, target: string): string {
  const control = findBlockControl(preset, target)
  if (!control) return findAction(target)?.label ?? 'Unknown control'
  return `${getBlockName(preset, control.block)}: ${getParameterName(control.parameter)}`
}
