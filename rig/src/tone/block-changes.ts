import { getBlockDefinition } from '../catalog/catalog'
import type { ParameterDefinition } from '../catalog/definition'
import { listVisibleParameters } from '../catalog/parameter-values'
import { setBypassed, setParameters } from '../edits/block-edits'
import { createBlock } from '../model/defaults'
import type { Block, Preset } from '../model/preset'
import { findBlock } from '../model/preset-queries'
import { copyMetadata } from '../presets/preset-metadata'
import { resolveBlocks } from './instrument-chain'

export interface BlockChange {
  /** With its values in the active scene. */
  block: Block
  status: 'added' | 'turnedOn' | 'turnedOff' | 'changed'
  /** For an added block, `before` is the default. */
  parameters: { parameter: ParameterDefinition; before: number; after: number }[]
}

/** How the blocks of `edited` differ from those of `original`, each in its active scene. */
export function listBlockChanges(original: Preset, edited: Preset): BlockChange[] {
  const originalBlocks = resolveBlocks(original, original.paths)
  return resolveBlocks(edited, edited.paths).flatMap((block) => {
    const previous = originalBlocks.find(({ id }) => id === block.id)
    const status = getStatus(previous, block)
    const parameters = listParameterChanges(previous ?? createBlock(block.type), block)
    const hasNewFile = previous?.file?.contentHash !== block.file?.contentHash
    return status !== 'changed' || parameters.length > 0 || hasNewFile
      ? [{ block, status, parameters }]
      : []
  })
}

/** Makes `proposal` follow the scene, pedals and switches that took `previous` to `current`. */
export function followLiveChange(proposal: Preset, previous: Preset, current: Preset): Preset {
  const { activeScene, tempoBpm } = current
  const following = { ...copyMetadata(proposal, current), activeScene, tempoBpm }
  return listBlockChanges({ ...previous, activeScene }, current)
    .filter(({ block }) => findBlock(proposal, block.id))
    .reduce(applyBlockChange, following)
}

function applyBlockChange(preset: Preset, { block, status, parameters }: BlockChange): Preset {
  const values = Object.fromEntries(parameters.map(({ parameter, after }) => [parameter.id, after]))
  const edited = setParameters(preset, block.id, values)
  return status === 'changed' ? edited : setBypassed(edited, block.id, block.bypassed)
}

function getStatus(previous: Block | undefined, block: Block): BlockChange['status'] {
  if (!previous) return 'added'
  if (previous.bypassed === block.bypassed) return 'changed'
  return block.bypassed ? 'turnedOff' : 'turnedOn'
}

function listParameterChanges(previous: Block, { type, params }: Block) {
  return listVisibleParameters(getBlockDefinition(type), params)
    .map((parameter) => ({
      parameter,
      before: previous.params[parameter.id],
      after: params[parameter.id],
    }))
    .filter(({ before, after }) => before !== after)
}
