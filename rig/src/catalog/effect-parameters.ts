import {
  VOICING_PARAMETER_ID,
  defineChoice,
  defineRange,
  type RangeParameter,
  type Unit,
} from './definition'

type Bounds = Pick<RangeParameter, 'min' | 'max' | 'defaultValue' | 'group' | 'visibleWhen'>

const SYNC = defineChoice('sync', 'Tempo sync', [
  { id: 'off', label: 'Off' },
  { id: 'whole', label: '1/1' },
  { id: 'half', label: '1/2' },
  { id: 'dottedQuarter', label: '1/4 dotted' },
  { id: 'quarter', label: '1/4' },
  { id: 'quarterTriplet', label: '1/4 triplet' },
  { id: 'dottedEighth', label: '1/8 dotted' },
  { id: 'eighth', label: '1/8' },
  { id: 'eighthTriplet', label: '1/8 triplet' },
  { id: 'sixteenth', label: '1/16' },
])

export function defineDecibels(id: string, label: string, bounds: Bounds) {
  return defineRange(id, label, { unit: 'decibels', ...bounds })
}

export function defineLogarithmic(id: string, label: string, unit: Unit, bounds: Bounds) {
  return defineRange(id, label, { unit, taper: 'logarithmic', ...bounds })
}

/** A time or rate, and the choice of a note value that replaces it. */
export function addTempoSync(parameter: RangeParameter) {
  return [SYNC, { ...parameter, visibleWhen: { id: SYNC.id, options: ['off'] } }]
}

export function showForVoicings(...options: string[]) {
  return { visibleWhen: { id: VOICING_PARAMETER_ID, options } }
}
