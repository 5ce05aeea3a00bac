import {
  BLOCK_TYPES,
  findParameter,
  getBlockDefinition,
  type BlockType,
} from '@tonekiln/rig/catalog/catalog'
import {
  getParameterRange,
  isValidValue,
  listVisibleParameters,
} from '@tonekiln/rig/catalog/parameter-values'
import { createBlock } from '@tonekiln/rig/model/defaults'
import { isRoutingBlock } from '@tonekiln/rig/model/path-layout'
import type { Block } from '@tonekiln/rig/model/preset'
import { usesFile } from '@tonekiln/rig/model/preset-queries'
import { UserError } from '@tonekiln/rig/user-error'
import { parseNumber } from './parse-number'

const EFFECT_TYPES = BLOCK_TYPES.filter(
  (type) => !isRoutingBlock({ type }) && !getBlockDefinition(type).usesSendReturn
)

/** Parses the value of `--fx`, as in `delay:voicing=tape,mix=30`. */
export function parseEffect(text: string): Block {
  const [typeName, assignments] = splitOnce(text, ':')
  const type = EFFECT_TYPES.find((candidate) => candidate === typeName)
  if (!type)
    throw new UserError(`Unknown effect "${typeName}". Effects: ${EFFECT_TYPES.join(', ')}`)
  const pairs = assignments === '' ? [] : assignments.split(',').map((pair) => splitOnce(pair, '='))
  const values = Object.fromEntries(
    pairs.map(([id, value]) => [id, parseParameterValue(type, id, value)])
  )
  const block = createBlock(type, values)
  if (usesFile(block, block.params)) {
    throw new UserError(`--fx ${text} has no file to play. Use --model or --ir.`)
  }
  refuseInactiveParameters(block, Object.keys(values))
  return block
}

/** `text` is a number in the parameter's unit, or the id of one of its options. */
export function parseParameterValue(type: BlockType, id: string, text: string): number {
  const parameter = findParameter(type, id)
  if (!parameter) {
    const ids = getBlockDefinition(type).parameters.map((candidate) => candidate.id)
    throw new UserError(`${type} has no parameter "${id}". Parameters: ${ids.join(', ')}`)
  }
  const optionIds = parameter.kind === 'choice' ? parameter.options.map((option) => option.id) : []
  const value = optionIds.includes(text) ? optionIds.indexOf(text) : parseNumber(text)
  if (isValidValue(parameter, value)) return value
  const { min, max } = getParameterRange(parameter)
  const expected = {
    choice: `one of ${optionIds.join(', ')}`,
    toggle: `${min} or ${max}`,
    range: `from ${min} to ${max}`,
  }[parameter.kind]
  throw new UserError(`${type}:${id} is "${text}", but must be ${expected}`)
}

/** The engine ignores a parameter that the block's choices hide. */
function refuseInactiveParameters({ type, params }: Block, assignedIds: string[]): void {
  const definition = getBlockDefinition(type)
  const activeIds = listVisibleParameters(definition, params).map(({ id }) => id)
  for (const { id, visibleWhen } of definition.parameters) {
    if (!visibleWhen || !assignedIds.includes(id) || activeIds.includes(id)) continue
    const assignments = visibleWhen.options.map((option) => `${visibleWhen.id}=${option}`)
    throw new UserError(`${type}:${id} has no effect without ${assignments.join(' or ')}`)
  }
}

function splitOnce(text: string, separator: string): [string, string] {
  const [first, ...rest] = text.split(separator)
  return [first.trim(), rest.join(separator).trim()]
}
