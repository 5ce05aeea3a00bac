import type { Starter } from './starter'

const VOCAL_EQ = {
  band1Shape: 'lowCut',
  band1Frequency: 90,
  band3Gain: -2.5,
  band6Frequency: 3200,
  band6Gain: 1.5,
  band8Gain: 2.5,
}

export const VOICE_STARTERS: Starter[] = [
  {
    name: 'Studio Vocal',
    description: 'Clear and level, on a plate',
    trimDb: 4.5,
    sceneNames: ['Verse', 'Chorus', 'Talk'],
    blocks: [
      { type: 'eq', values: VOCAL_EQ },
      { type: 'compressor', values: { voicing: 'optical', amount: 40 } },
      { type: 'de-esser' },
      {
        type: 'delay',
        values: { voicing: 'pingPong', sync: 'quarter', feedback: 25, tone: 35, mix: 10 },
        activeScenes: ['Chorus'],
      },
      {
        type: 'reverb',
        values: { voicing: 'plate', decay: 1.7, preDelay: 40, lowCut: 220, mix: 12 },
        activeScenes: ['Verse', 'Chorus'],
      },
    ],
  },
  {
    name: 'Slapback Vocal',
    description: 'A single tape echo in a small room',
    trimDb: 2,
    sceneNames: ['Slap', 'Talk'],
    blocks: [
      { type: 'eq', values: { ...VOCAL_EQ, band1Frequency: 120, band5Gain: 2, band8Gain: -2 } },
      { type: 'compressor', values: { voicing: 'optical', amount: 50 } },
      {
        type: 'delay',
        values: { voicing: 'tape', time: 115, feedback: 8, modulation: 15, mix: 22 },
        activeScenes: ['Slap'],
      },
      { type: 'reverb', values: { voicing: 'room', decay: 0.8, mix: 9 }, activeScenes: ['Slap'] },
    ],
  },
]
