import {
  EQ_BAND_NUMBERS,
  EQ_SHAPES,
  MAX_EQ_FREQUENCY,
  MAX_EQ_GAIN_DB,
  MAX_EQ_Q,
  MIN_EQ_FREQUENCY,
  MIN_EQ_Q,
  getEqParameterId,
  hasGain,
  hasQ,
  type EqShape,
} from '../../eq/bands'
import {
  VOICING_PARAMETER_ID,
  defineBlock,
  defineChoice,
  defineGain,
  definePercent,
  defineRange,
  defineToggle,
  defineVoicing,
} from '../definition'

const SHAPE_LABELS: Record<EqShape, string> = {
  bell: 'Bell',
  lowShelf: 'Low shelf',
  highShelf: 'High shelf',
  lowCut: 'Low cut',
  highCut: 'High cut',
}
const SHAPE_OPTIONS = EQ_SHAPES.map((id) => ({ id, label: SHAPE_LABELS[id] }))

/** The outer bands have the Q that gives a cut no resonance. */
const BAND_DEFAULTS: { shape: EqShape; frequency: number; q: number }[] = [
  { shape: 'lowShelf', frequency: 80, q: 0.71 },
  { shape: 'bell', frequency: 160, q: 1 },
  { shape: 'bell', frequency: 320, q: 1 },
  { shape: 'bell', frequency: 640, q: 1 },
  { shape: 'bell', frequency: 1250, q: 1 },
  { shape: 'bell', frequency: 2500, q: 1 },
  { shape: 'bell', frequency: 5000, q: 1 },
  { shape: 'highShelf', frequency: 10_000, q: 0.71 },
]

const PEDAL_VOICINGS = [
  { id: 'classic', label: 'Classic', description: 'A wide, sharp inductor sweep.' },
  { id: 'vocal', label: 'Vocal', description: 'A shorter, rounder vintage sweep.' },
  { id: 'bass', label: 'Bass', description: 'Sweeps lower and keeps the fundamental.' },
]
const ENVELOPE_VOICINGS = [
  { id: 'envelope', label: 'Envelope', description: 'Opens as you play harder.' },
  { id: 'envelopeDown', label: 'Envelope Down', description: 'Closes as you play harder.' },
]
const WHEN_PEDAL = { id: VOICING_PARAMETER_ID, options: PEDAL_VOICINGS.map(({ id }) => id) }
const WHEN_ENVELOPE = { id: VOICING_PARAMETER_ID, options: ENVELOPE_VOICINGS.map(({ id }) => id) }

const eq = defineBlock({
  type: 'eq',
  label: 'EQ',
  description: 'Eight parametric bands with shelves and cuts, over a live spectrum.',
  category: 'filter',
  icon: 'M5 4v16M12 4v16M19 4v16M3 14h4M10 8h4M17 16h4',
  parameters: EQ_BAND_NUMBERS.flatMap(defineBand),
})

const wah = defineBlock({
  type: 'wah',
  label: 'Wah',
  description: 'A resonant sweep that follows your pedal or your picking.',
  category: 'filter',
  icon: 'M3 16h18v4H3zM3 12l17-7M10 9.5V16',
  pedal: { parameterId: 'position', cc: 1 },
  parameters: [
    defineVoicing([...PEDAL_VOICINGS, ...ENVELOPE_VOICINGS]),
    definePercent('position', 'Position', 50, { visibleWhen: WHEN_PEDAL }),
    definePercent('sensitivity', 'Sensitivity', 50, { visibleWhen: WHEN_ENVELOPE }),
    defineRange('release', 'Release', {
      min: 30,
      max: 600,
      unit: 'milliseconds',
      taper: 'logarithmic',
      defaultValue: 120,
      visibleWhen: WHEN_ENVELOPE,
    }),
    definePercent('resonance', 'Resonance', 50),
    definePercent('mix', 'Mix', 100),
    defineGain('level', 'Level', -24, 12),
  ],
})

export const FILTER_BLOCKS = [eq, wah]

function defineBand(bandNumber: number) {
  const defaults = BAND_DEFAULTS[bandNumber - 1]
  const group = `Band ${bandNumber}`
  const shapeId = getEqParameterId(bandNumber, 'Shape')
  return [
    defineToggle(getEqParameterId(bandNumber, 'Enabled'), 'On', true, { group }),
    defineChoice(shapeId, 'Shape', SHAPE_OPTIONS, {
      group,
      defaultValue: EQ_SHAPES.indexOf(defaults.shape),
    }),
    defineRange(getEqParameterId(bandNumber, 'Frequency'), 'Frequency', {
      min: MIN_EQ_FREQUENCY,
      max: MAX_EQ_FREQUENCY,
      unit: 'hertz',
      taper: 'logarithmic',
      defaultValue: defaults.frequency,
      group,
    }),
    defineGain(getEqParameterId(bandNumber, 'Gain'), 'Gain', -MAX_EQ_GAIN_DB, MAX_EQ_GAIN_DB, {
      group,
      visibleWhen: { id: shapeId, options: EQ_SHAPES.filter(hasGain) },
    }),
    defineRange(getEqParameterId(bandNumber, 'Q'), 'Q', {
      min: MIN_EQ_Q,
      max: MAX_EQ_Q,
      unit: 'none',
      taper: 'logarithmic',
      defaultValue: defaults.q,
      group,
      visibleWhen: { id: shapeId, options: EQ_SHAPES.filter(hasQ) },
    }),
  ]
}
