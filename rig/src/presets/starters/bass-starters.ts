import type { Starter } from './starter'

export const BASS_STARTERS: Starter[] = [
  {
    name: 'Round Bass',
    description: 'An even, deep tone, with a funk filter',
    trimDb: -5.5,
    sceneNames: ['Round', 'Funk'],
    blocks: [
      { type: 'wah', values: { voicing: 'envelope', mix: 60 }, activeScenes: ['Funk'] },
      { type: 'compressor', values: { voicing: 'optical', amount: 40 } },
      { type: 'amp', values: { voicing: 'bass', gain: 30 } },
      { type: 'cab', values: { voicing: 'bass1x15', lowCut: 28 } },
    ],
  },
  {
    name: 'Split Grind',
    description: 'Clean lows under a driven top end',
    trimDb: 4,
    sceneNames: ['Grind', 'Chorus'],
    blocks: [
      { type: 'split', values: { crossover: 1, frequency: 220 } },
      { type: 'compressor', lane: 1, values: { voicing: 'optical', amount: 55 } },
      { type: 'drive', lane: 2, values: { voicing: 'distortion', gain: 35, level: -3 } },
      { type: 'chorus', lane: 2, values: { depth: 40 }, activeScenes: ['Chorus'] },
      { type: 'mixer' },
      { type: 'cab', values: { voicing: 'bass8x10', lowCut: 30 } },
    ],
  },
]
