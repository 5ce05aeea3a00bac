import { findParameter, type BlockType, type ParameterValues } from './catalog'
import { constrainValue } from './parameter-values'

/** A string is the id of one of a choice parameter's options. */
export type NamedValues = Record<string, number | string>

/** Turns option ids into indices, and clamps numbers to their parameter's range. */
export function resolveNamedValues(type: BlockType, values: NamedValues = {}): ParameterValues {
  return Object.fromEntries(
    Object.entries(values).map(([parameterId, value]) => [
      parameterId,
      resolveValue(type, parameterId, value),
    ])
  )
}

function resolveValue(type: BlockType, parameterId: string, value: number | string): number {
  const parameter = findParameter(type, parameterId)
  if (!parameter) throw new Error(`Block type ${type} has no parameterId ${parameterId}`)
  if (typeof value === 'number') return constrainValue(parameter, value)
  const options = parameter.kind === 'choice' ? parameter.options : []
  const index = options.findIndex(({ id }) => id === value)
  if (index < 0) throw new Error(`Parameter ${type}.${parameterId} has no optionId ${value}`)
  return index
}
