import type { ProFeature } from '../pro'

export type Unit =
  | 'none'
  | 'percent'
  | 'decibels'
  | 'hertz'
  | 'milliseconds'
  | 'seconds'
  | 'semitones'
  | 'cents'
  | 'ratio'
  | 'pan'

export type BlockCategory =
  | 'amp'
  | 'cab'
  | 'drive'
  | 'dynamics'
  | 'filter'
  | 'modulation'
  | 'pitch'
  | 'delay'
  | 'reverb'
  | 'utility'
  | 'routing'

/** Shows a parameter only while parameter `id` has one of `options`: a toggle has `off` and `on`. */
export interface VisibilityRule {
  id: string
  options: readonly string[]
}

interface ParameterBase {
  /** camelCase key under which presets store the value. Never renamed once released. */
  id: string
  label: string
  defaultValue: number
  /** Parameters with the same group are drawn together, under this heading. */
  group?: string
  visibleWhen?: VisibilityRule
}

export interface RangeParameter extends ParameterBase {
  kind: 'range'
  min: number
  max: number
  unit: Unit
  taper: 'linear' | 'logarithmic'
  /** Values set by hand snap to multiples of this. Pedals sweep continuously. */
  step?: number
}

export interface ChoiceOption {
  id: string
  label: string
  description?: string
}

/** The value is an index into `options`, so released options are only ever appended to. */
export interface ChoiceParameter extends ParameterBase {
  kind: 'choice'
  options: readonly ChoiceOption[]
}

/** The value is 0 or 1. */
export interface ToggleParameter extends ParameterBase {
  kind: 'toggle'
}

export type ParameterDefinition = RangeParameter | ChoiceParameter | ToggleParameter

export interface BlockDefinition<Type extends string = string> {
  /** kebab-case name of the type, and of its file in `engine/dsp/effects/`. */
  type: Type
  label: string
  /** Printed on the pedal, where `label` does not fit. */
  shortLabel?: string
  description: string
  category: BlockCategory
  /** SVG path data for a 24 x 24 stroked icon. */
  icon: string
  /** The order gives the engine's parameter indices. */
  parameters: readonly ParameterDefinition[]
  /** The kind of library file that voicing 0 plays. */
  fileKind?: 'capture' | 'impulse-response'
  /**
   * The effect outputs only its wet signal and has a `mix` parameter in percent. The graph adds the
   * dry signal, ducks the wet one, and lets it ring out after a bypass or a preset change.
   */
  hasTail?: boolean
  /** The effect exchanges audio with something outside the engine. */
  usesSendReturn?: boolean
  /** A new block gets this expression pedal mapping. */
  pedal?: { parameterId: string; cc: number }
  /** Without this feature the block stays in the preset and passes audio through. */
  proFeature?: ProFeature
}

/** The choice parameter that picks the algorithm. An effect instance never changes voicing. */
export const VOICING_PARAMETER_ID = 'voicing'

type Extras = Pick<ParameterBase, 'group' | 'visibleWhen'>
type RangeOptions = Omit<RangeParameter, 'kind' | 'id' | 'label' | 'taper'> &
  Partial<Pick<RangeParameter, 'taper'>>

export function defineBlock<Type extends string>(definition: BlockDefinition<Type>) {
  return definition
}

export function defineRange(id: string, label: string, options: RangeOptions): RangeParameter {
  return { kind: 'range', id, label, taper: 'linear', ...options }
}

export function definePercent(id: string, label: string, defaultValue: number, extras?: Extras) {
  return defineRange(id, label, { min: 0, max: 100, unit: 'percent', defaultValue, ...extras })
}

/** A gain that is neutral by default. */
export function defineGain(id: string, label: string, min: number, max: number, extras?: Extras) {
  return defineRange(id, label, { min, max, unit: 'decibels', defaultValue: 0, ...extras })
}

export function defineChoice(
  id: string,
  label: string,
  options: readonly ChoiceOption[],
  extras?: Extras & { defaultValue?: number }
): ChoiceParameter {
  return { kind: 'choice', id, label, options, defaultValue: 0, ...extras }
}

export function defineVoicing(options: readonly ChoiceOption[], defaultValue = 0) {
  return defineChoice(VOICING_PARAMETER_ID, 'Type', options, { defaultValue })
}

export function defineToggle(
  id: string,
  label: string,
  isOnByDefault: boolean,
  extras?: Extras
): ToggleParameter {
  return { kind: 'toggle', id, label, defaultValue: Number(isOnByDefault), ...extras }
}
