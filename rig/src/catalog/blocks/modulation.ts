import { defineBlock, defineChoice, definePercent, defineRange, defineVoicing } from '../definition'
import { addTempoSync, defineLogarithmic, showForVoicings } from '../effect-parameters'

const chorus = defineBlock({
  type: 'chorus',
  label: 'Chorus',
  description: 'Thickens and widens, as if several of you were playing.',
  category: 'modulation',
  icon: 'M3 6q4.5-5 9 0t9 0M3 12q4.5-5 9 0t9 0M3 18q4.5-5 9 0t9 0',
  parameters: [
    defineVoicing([
      { id: 'analog', label: 'Analog', description: 'One warm, watery voice.' },
      { id: 'spatial', label: 'Spatial', description: 'Two opposed voices: width without wobble.' },
      { id: 'ensemble', label: 'Ensemble', description: 'Three glossy, shimmering voices.' },
    ]),
    ...defineRate(0.1, 8, 0.8),
    definePercent('depth', 'Depth', 50),
    definePercent('width', 'Width', 70),
    definePercent('mix', 'Mix', 50),
  ],
})

const flanger = defineBlock({
  type: 'flanger',
  label: 'Flanger',
  description: 'A hollow sweep, from gentle swirl to jet plane.',
  category: 'modulation',
  icon: 'M2 19C3 1 9 1 10 19c.7-14 4.8-14 5.5 0 .5-11 3.3-11 3.8 0 .3-8 2.4-8 2.7 0',
  parameters: [
    defineVoicing([
      { id: 'analog', label: 'Analog', description: 'A pedal with a ringing, metallic sweep.' },
      { id: 'tape', label: 'Tape', description: 'Two reels that cancel as they pass each other.' },
    ]),
    ...defineRate(0.05, 8, 0.25),
    definePercent('depth', 'Depth', 70),
    definePercent('manual', 'Manual', 50),
    defineRange('feedback', 'Feedback', {
      min: -90,
      max: 90,
      unit: 'percent',
      defaultValue: 50,
      ...showForVoicings('analog'),
    }),
    definePercent('width', 'Width', 25),
    definePercent('mix', 'Mix', 50),
  ],
})

const phaser = defineBlock({
  type: 'phaser',
  label: 'Phaser',
  description: 'Moving notches that swirl and chew.',
  category: 'modulation',
  icon: 'M2 12q5-14 10 0t10 0M2 12q5 14 10 0t10 0',
  parameters: [
    defineVoicing([
      { id: 'fourStage', label: '4-stage', description: 'The classic smooth pedal.' },
      { id: 'eightStage', label: '8-stage', description: 'Deep and vocal.' },
      { id: 'vibe', label: 'Vibe', description: 'The lopsided throb of a lamp and photocells.' },
    ]),
    ...defineRate(0.05, 10, 0.7),
    definePercent('depth', 'Depth', 70),
    defineLogarithmic('frequency', 'Centre', 'hertz', { min: 200, max: 2000, defaultValue: 650 }),
    defineRange('feedback', 'Feedback', { min: 0, max: 85, unit: 'percent', defaultValue: 25 }),
    definePercent('width', 'Width', 0),
    definePercent('mix', 'Mix', 50),
  ],
})

const tremolo = defineBlock({
  type: 'tremolo',
  label: 'Tremolo',
  description: 'Pulses the volume. At full width it pans from side to side.',
  category: 'modulation',
  icon: 'M3 10v4M6 4v16M9 8v8M12 11v2M15 8v8M18 4v16M21 10v4',
  parameters: [
    defineVoicing([
      { id: 'bias', label: 'Bias', description: 'The soft, round pulse of a small valve amp.' },
      { id: 'optical', label: 'Optical', description: 'A quick dip and a slower swell.' },
      { id: 'harmonic', label: 'Harmonic', description: 'Lows and highs take turns.' },
      { id: 'square', label: 'Square', description: 'Chops on and off.' },
    ]),
    ...defineRate(0.5, 15, 5),
    definePercent('depth', 'Depth', 60),
    definePercent('width', 'Width', 0),
  ],
})

const vibrato = defineBlock({
  type: 'vibrato',
  label: 'Vibrato',
  description: 'Wobbles the pitch.',
  category: 'modulation',
  icon: 'M2 12q1.5-3 3 0t3 0q1.75-8 3.5 0t3.5 0q1.75-15 3.5 0t3.5 0',
  parameters: [
    defineVoicing([
      { id: 'analog', label: 'Analog', description: 'An even, singing wobble.' },
      { id: 'warble', label: 'Warble', description: 'The uneven drift of worn tape.' },
    ]),
    ...defineRate(0.5, 12, 4.5),
    definePercent('depth', 'Depth', 35),
  ],
})

const rotary = defineBlock({
  type: 'rotary',
  label: 'Rotary',
  description: 'An organ cabinet whose horn and drum spin up at their own pace.',
  category: 'modulation',
  icon: 'M3 8v8l18-8v8zM7 4q5-3 10 0M17 20q-5 3-10 0',
  parameters: [
    defineChoice('speed', 'Speed', [
      { id: 'slow', label: 'Slow' },
      { id: 'fast', label: 'Fast' },
    ]),
    definePercent('depth', 'Depth', 70),
    definePercent('balance', 'Horn', 50),
    definePercent('width', 'Width', 70),
    definePercent('mix', 'Mix', 100),
  ],
})

export const MODULATION_BLOCKS = [chorus, flanger, phaser, tremolo, vibrato, rotary]

function defineRate(min: number, max: number, defaultValue: number) {
  return addTempoSync(defineLogarithmic('rate', 'Rate', 'hertz', { min, max, defaultValue }))
}
