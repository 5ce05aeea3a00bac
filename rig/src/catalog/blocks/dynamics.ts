import { defineBlock, defineChoice, defineGain, definePercent, defineVoicing } from '../definition'
import { defineDecibels, defineLogarithmic, showForVoicings } from '../effect-parameters'

const volume = defineBlock({
  type: 'volume',
  label: 'Volume',
  description: 'A volume pedal for swells, or a clean boost for solos.',
  category: 'utility',
  icon: 'M3 19h18V6z',
  pedal: { parameterId: 'position', cc: 11 },
  parameters: [
    definePercent('position', 'Position', 100),
    definePercent('minimum', 'Heel', 0),
    defineGain('level', 'Level', -24, 12),
  ],
})

const gate = defineBlock({
  type: 'gate',
  label: 'Noise Gate',
  description: 'Silences hum and hiss between notes.',
  category: 'dynamics',
  icon: 'M2 12h4M6 5v14M9 12l2-5 2 10 2-5M18 5v14M18 12h4',
  parameters: [
    defineDecibels('threshold', 'Threshold', { min: -90, max: -10, defaultValue: -54 }),
    defineLogarithmic('release', 'Release', 'milliseconds', {
      min: 5,
      max: 1000,
      defaultValue: 90,
    }),
    defineLogarithmic('hold', 'Hold', 'milliseconds', { min: 5, max: 500, defaultValue: 25 }),
    defineDecibels('hysteresis', 'Hysteresis', { min: 0, max: 18, defaultValue: 6 }),
    defineDecibels('floor', 'Floor', { min: -90, max: -3, defaultValue: -90 }),
    defineChoice('key', 'Listens to', [
      { id: 'instrument', label: 'Instrument', description: 'Your playing, before any block.' },
      { id: 'block', label: 'This block', description: 'The sound that arrives at the gate.' },
    ]),
  ],
})

const studioOnly = showForVoicings('studio')

const compressor = defineBlock({
  type: 'compressor',
  label: 'Compressor',
  description: 'Evens out loud and soft notes, and adds sustain.',
  category: 'dynamics',
  icon: 'M12 2v5M9 4l3 3 3-3M12 22v-5M9 20l3-3 3 3M2 12q2.5-3 5 0t5 0 5 0 5 0',
  parameters: [
    defineVoicing([
      { id: 'pedal', label: 'Sustainer', description: 'A squashy pedal with a pop on each note.' },
      { id: 'optical', label: 'Optical', description: 'Smooth levelling for bass and voice.' },
      { id: 'limiter', label: 'Limiter', description: 'Fast and firm. Catches slaps and peaks.' },
      { id: 'studio', label: 'Studio', description: 'Transparent, with every control.' },
    ]),
    definePercent('amount', 'Amount', 45, showForVoicings('pedal', 'optical', 'limiter')),
    defineDecibels('threshold', 'Threshold', {
      min: -60,
      max: 0,
      defaultValue: -20,
      ...studioOnly,
    }),
    defineLogarithmic('ratio', 'Ratio', 'ratio', {
      min: 1,
      max: 20,
      defaultValue: 3,
      ...studioOnly,
    }),
    defineLogarithmic('attack', 'Attack', 'milliseconds', {
      min: 0.1,
      max: 100,
      defaultValue: 10,
      ...studioOnly,
    }),
    defineLogarithmic('release', 'Release', 'milliseconds', {
      min: 20,
      max: 2000,
      defaultValue: 150,
      ...studioOnly,
    }),
    definePercent('mix', 'Mix', 100),
    defineGain('level', 'Level', -18, 18),
  ],
})

const deEsser = defineBlock({
  type: 'de-esser',
  label: 'De-esser',
  description: 'Softens sharp S sounds in a voice, or string squeak.',
  category: 'dynamics',
  icon: 'M13 7c-1-3-9-3-9 1 0 5 9 3 9 8 0 4-8 4-9 1M19 7v10M16 14l3 3 3-3',
  parameters: [
    defineLogarithmic('frequency', 'Frequency', 'hertz', {
      min: 2500,
      max: 12000,
      defaultValue: 7000,
    }),
    defineDecibels('threshold', 'Threshold', { min: -60, max: 0, defaultValue: -36 }),
    defineDecibels('range', 'Range', { min: -24, max: 0, defaultValue: -12 }),
  ],
})

export const DYNAMICS_BLOCKS = [gate, compressor, deEsser, volume]
