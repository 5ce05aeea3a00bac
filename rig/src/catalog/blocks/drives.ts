import {
  VOICING_PARAMETER_ID,
  defineBlock,
  defineGain,
  definePercent,
  defineVoicing,
} from '../definition'

const DRIVE_VOICINGS = [
  { id: 'boost', label: 'Boost', description: 'Up to 18 dB of nearly clean gain.' },
  { id: 'overdrive', label: 'Overdrive', description: 'Soft clipping with a mid hump.' },
  { id: 'distortion', label: 'Distortion', description: 'Hard clipping with a cutting edge.' },
  { id: 'fuzz', label: 'Fuzz', description: 'Thick, lopsided and sustaining.' },
  { id: 'bass', label: 'Bass Drive', description: 'Grit on top of clean lows.' },
]

const drive = defineBlock({
  type: 'drive',
  label: 'Drive',
  description: 'Boost, overdrive, distortion, fuzz and bass drive.',
  category: 'drive',
  icon: 'M2 12l2-6h5l6 12h5l2-6',
  parameters: [
    defineVoicing(
      DRIVE_VOICINGS,
      DRIVE_VOICINGS.findIndex(({ id }) => id === 'overdrive')
    ),
    definePercent('gain', 'Gain', 50),
    definePercent('tone', 'Tone', 50),
    definePercent('blend', 'Blend', 50, {
      visibleWhen: { id: VOICING_PARAMETER_ID, options: ['bass'] },
    }),
    defineGain('level', 'Level', -24, 18),
  ],
})

export const DRIVE_BLOCKS = [drive]
