import { defineBlock, definePercent, defineRange, defineVoicing } from '../definition'
import { addTempoSync, defineLogarithmic, showForVoicings } from '../effect-parameters'

const delay = defineBlock({
  type: 'delay',
  label: 'Delay',
  description: 'Echoes, from slapback to long rhythmic repeats.',
  category: 'delay',
  icon: 'M4 3v18M9 5q3 7 0 14M14.5 7.5q2 4.5 0 9M20 10q1 2 0 4',
  hasTail: true,
  parameters: [
    defineVoicing([
      { id: 'digital', label: 'Digital', description: 'Exact copies.' },
      { id: 'analog', label: 'Analog', description: 'Dark repeats that sit behind your playing.' },
      { id: 'tape', label: 'Tape', description: 'Warm repeats that waver and thin out.' },
      { id: 'pingPong', label: 'Ping-pong', description: 'Repeats that bounce left and right.' },
      { id: 'reverse', label: 'Reverse', description: 'Each phrase comes back backwards.' },
    ]),
    ...addTempoSync(
      defineLogarithmic('time', 'Time', 'milliseconds', { min: 10, max: 2000, defaultValue: 380 })
    ),
    defineRange('feedback', 'Feedback', { min: 0, max: 95, unit: 'percent', defaultValue: 35 }),
    definePercent('tone', 'Tone', 50),
    definePercent('modulation', 'Wobble', 30, showForVoicings('analog', 'tape')),
    definePercent('mix', 'Mix', 20),
  ],
})

const reverb = defineBlock({
  type: 'reverb',
  label: 'Reverb',
  description: 'Puts your sound in a space.',
  category: 'reverb',
  icon: 'M2 21h20M4 21V11a8 8 0 0 1 16 0v10M8 21v-9a4 4 0 0 1 8 0v9M12 21v-7',
  hasTail: true,
  parameters: [
    defineVoicing(
      [
        { id: 'room', label: 'Room', description: 'Close walls and quick reflections.' },
        { id: 'hall', label: 'Hall', description: 'A wide, warm space that blooms.' },
        { id: 'plate', label: 'Plate', description: 'Bright and dense at once. Flatters a voice.' },
        { id: 'spring', label: 'Spring', description: 'The drip and bounce of an amp’s tank.' },
        { id: 'shimmer', label: 'Shimmer', description: 'A hall whose tail climbs in octaves.' },
      ],
      1
    ),
    defineLogarithmic('decay', 'Decay', 'seconds', { min: 0.3, max: 20, defaultValue: 2 }),
    defineRange('preDelay', 'Pre-delay', {
      min: 0,
      max: 250,
      unit: 'milliseconds',
      defaultValue: 10,
    }),
    definePercent('damping', 'Damping', 35),
    defineLogarithmic('lowCut', 'Low cut', 'hertz', { min: 20, max: 800, defaultValue: 100 }),
    defineLogarithmic('highCut', 'High cut', 'hertz', {
      min: 1000,
      max: 16000,
      defaultValue: 6500,
    }),
    definePercent(
      'modulation',
      'Movement',
      35,
      showForVoicings('room', 'hall', 'plate', 'shimmer')
    ),
    definePercent('shimmer', 'Shimmer', 65, showForVoicings('shimmer')),
    definePercent('mix', 'Mix', 20),
  ],
})

export const AMBIENCE_BLOCKS = [delay, reverb]
