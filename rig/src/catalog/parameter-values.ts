import { clamp } from '../numbers'
import type { ParameterValues } from './catalog'
import type { BlockDefinition, ParameterDefinition } from './definition'

export function getParameterName({ group, label }: Pick<ParameterDefinition, 'group' | 'label'>) {
  return group ? `${group} ${label}` : label
}

export function getParameterRange(parameter: ParameterDefinition): { min: number; max: number } {
  if (parameter.kind === 'range') return parameter
  return { min: 0, max: parameter.kind === 'choice' ? parameter.options.length - 1 : 1 }
}

export function isValidValue(parameter: ParameterDefinition, value: number): boolean {
  const { min, max } = getParameterRange(parameter)
  return value >= min && value <= max && (parameter.kind === 'range' || Number.isInteger(value))
}

/** Snaps `value` to the parameter's step and clamps it to its range. */
export function constrainValue(parameter: ParameterDefinition, value: number): number {
  if (Number.isNaN(value)) return parameter.defaultValue
  const { min, max } = getParameterRange(parameter)
  const step = parameter.kind === 'range' ? parameter.step : 1
  const snapped = step ? Math.round(value / step) * step : value
  // Adding zero turns -0, which JSON cannot store, into 0.
  return clamp(snapped, min, max) + 0
}

/** Maps a value to a control position from 0 to 1 along the parameter's taper. */
export function normalizeValue(parameter: ParameterDefinition, value: number): number {
  const { min, max } = getParameterRange(parameter)
  if (isLogarithmic(parameter)) return Math.log(value / min) / Math.log(max / min)
  return (value - min) / (max - min)
}

export function denormalizeValue(parameter: ParameterDefinition, position: number): number {
  const { min, max } = getParameterRange(parameter)
  const value = isLogarithmic(parameter)
    ? min * (max / min) ** position
    : min + (max - min) * position
  return constrainValue(parameter, value)
}

export function listVisibleParameters(definition: BlockDefinition, values: ParameterValues) {
  return definition.parameters.filter(({ visibleWhen }) => {
    if (!visibleWhen) return true
    const optionId = findOptionId(definition, values, visibleWhen.id)
    return optionId !== undefined && visibleWhen.options.includes(optionId)
  })
}

export function findSelectedOption(
  definition: BlockDefinition,
  values: ParameterValues,
  parameterId: string
) {
  const parameter = definition.parameters.find(({ id }) => id === parameterId)
  if (parameter?.kind !== 'choice') return undefined
  return parameter.options[values[parameterId] ?? parameter.defaultValue]
}

function findOptionId(definition: BlockDefinition, values: ParameterValues, parameterId: string) {
  const parameter = definition.parameters.find(({ id }) => id === parameterId)
  if (parameter?.kind !== 'toggle') return findSelectedOption(definition, values, parameterId)?.id
  return (values[parameterId] ?? parameter.defaultValue) ? 'on' : 'off'
}

function isLogarithmic(parameter: ParameterDefinition): boolean {
  return parameter.kind === 'range' && parameter.taper === 'logarithmic'
}
