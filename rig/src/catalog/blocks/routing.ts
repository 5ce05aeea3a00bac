import { defineBlock, defineGain, definePercent, defineRange, defineToggle } from '../definition'

const split = defineBlock({
  type: 'split',
  label: 'Split',
  description: 'Forks the path into two lanes. As a crossover, lane 1 gets the lows.',
  category: 'routing',
  icon: 'M2 12h6c4 0 3-6 7-6h7M8 12c4 0 3 6 7 6h7',
  parameters: [
    defineToggle('crossover', 'Crossover', false),
    defineRange('frequency', 'Frequency', {
      min: 60,
      max: 4000,
      unit: 'hertz',
      taper: 'logarithmic',
      defaultValue: 250,
      visibleWhen: { id: 'crossover', options: ['on'] },
    }),
  ],
})

const mixer = defineBlock({
  type: 'mixer',
  label: 'Mixer',
  description: 'Merges the two lanes. At 0 dB, two equal lanes are as loud as one.',
  category: 'routing',
  icon: 'M22 12h-6c-4 0-3-6-7-6H2M16 12c-4 0-3 6-7 6H2',
  parameters: [1, 2].flatMap((lane) => {
    const group = `Lane ${lane}`
    return [
      defineGain(`level${lane}`, 'Level', -60, 12, { group }),
      defineRange(`pan${lane}`, 'Pan', {
        min: -100,
        max: 100,
        unit: 'pan',
        defaultValue: 0,
        group,
      }),
      defineToggle(`invert${lane}`, 'Invert polarity', false, { group }),
    ]
  }),
})

const fxLoop = defineBlock({
  type: 'fx-loop',
  label: 'FX Loop',
  description: 'Sends the signal through your own pedals on spare interface channels.',
  category: 'utility',
  icon: 'M2 18h6V9a4 4 0 0 1 8 0v9h6M5 12l3-3 3 3',
  proFeature: 'fxLoop',
  usesSendReturn: true,
  parameters: [
    defineGain('send', 'Send', -40, 12),
    defineGain('return', 'Return', -40, 12),
    definePercent('mix', 'Mix', 100),
  ],
})

export const ROUTING_BLOCKS = [split, mixer, fxLoop]
