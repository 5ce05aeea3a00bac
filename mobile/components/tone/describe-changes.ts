import { getBlockDefinition } from '@tonekiln/rig/catalog/catalog'
import { getParameterName, listVisibleParameters } from '@tonekiln/rig/catalog/parameter-values'
import { isRoutingBlock } from '@tonekiln/rig/model/path-layout'
import type { Preset } from '@tonekiln/rig/model/preset'
import { usesFile } from '@tonekiln/rig/model/preset-queries'
import type { BlockChange } from '@tonekiln/rig/tone/block-changes'
import { formatParameterValue, formatValue } from '@/lib/format-value'

export function describeBlockChange(change: BlockChange): string[] {
  const { block, status, parameters } = change
  if (block.type === 'eq') return describeBands(change)
  const lines = parameters.map(({ parameter, before, after }) => {
    const values = status === 'added' ? [after] : [before, after]
    return `${getParameterName(parameter)} ${values.map((value) => formatParameterValue(parameter, value)).join(' → ')}`
  })
  return block.file && usesFile(block, block.params) ? [block.file.name, ...lines] : lines
}

export function describePresetChanges(original: Preset, edited: Preset): string[] {
  const lines = original.paths.flatMap(({ label, input, blocks }, index) => {
    const path = edited.paths[index]
    if (path.input.source !== input.source) return `Path ${label} is turned off.`
    const isMerged = blocks.some(isRoutingBlock) && !path.blocks.some(isRoutingBlock)
    return isMerged ? `The lanes of path ${label} are merged.` : []
  })
  if (edited.trimDb === original.trimDb) return lines
  return [
    ...lines,
    `Preset level ${formatValue('decibels', original.trimDb)} → ${formatValue('decibels', edited.trimDb)}`,
  ]
}

/** One line for each band that changed, with its new settings. */
function describeBands({ block, parameters }: BlockChange): string[] {
  const settings = listVisibleParameters(getBlockDefinition('eq'), block.params).filter(
    ({ kind }) => kind !== 'toggle'
  )
  return [...new Set(parameters.map(({ parameter }) => parameter.group))].map((band) =>
    settings
      .filter(({ group }) => group === band)
      .map(
        (parameter) =>
          `${parameter.label === 'Q' ? 'Q ' : ''}${formatParameterValue(parameter, block.params[parameter.id])}`
      )
      .join(' ')
  )
}
