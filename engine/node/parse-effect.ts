import {
  BLOCK_TYPES,
  findParameter,
  getBlockDefinition,
  type BlockType,
} from '@tonekiln/rig/catalog/catalog'
import { getParameterRange, isValidValue } from '@tonekiln/rig/catalog/parameter-values'
import { createBlock } from '@tonekiln/rig/model/defaults'
import { isRoutingBlock } from '@tonekiln/rig/model/path-layout'
import type { Block } from '@tonekiln/rig/model/preset'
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
  return createBlock(
    type,
    Object.fromEntries(pairs.map(([id, value]) => [id, parseParameterValue(type, id, value)]))
  )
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
  const expected = optionIds.length > 0 ? `one of ${optionIds.join(', ')}` : `from ${min} to ${max}`
  throw new UserError(`${type}:${id} is "${text}", but must be ${expected}`)
}

function splitOnce(text: string, separator: string): [string, string] {
  const [first, ...rest] = text.split(separator)
  return [first, rest.join(separator)]
}
