import { defineBlock, definePercent, defineRange, defineVoicing } from '../definition'
import { showForVoicings } from '../effect-parameters'

const shiftOnly = showForVoicings('shift')
const octaveOnly = showForVoicings('octave')
const doublerOnly = showForVoicings('doubler')

const pitch = defineBlock({
  type: 'pitch',
  label: 'Pitch',
  description: 'Drop tunings, pedal dives, octaves and doubling. It follows chords.',
  category: 'pitch',
  icon: 'M10 18a3 3 0 1 1-6 0 3 3 0 0 1 6 0V3q.5 3 3 4M19 5v14M16 8l3-3 3 3M16 16l3 3 3-3',
  parameters: [
    defineVoicing([
      { id: 'shift', label: 'Shift', description: 'Up or down by as much as two octaves.' },
      { id: 'octave', label: 'Octave', description: 'Blends in an octave below and one above.' },
      { id: 'doubler', label: 'Doubler', description: 'Two detuned copies, left and right.' },
    ]),
    defineRange('semitones', 'Shift', {
      min: -24,
      max: 24,
      step: 1,
      unit: 'semitones',
      defaultValue: 12,
      ...shiftOnly,
    }),
    defineRange('cents', 'Fine', {
      min: -50,
      max: 50,
      step: 1,
      unit: 'cents',
      defaultValue: 0,
      ...shiftOnly,
    }),
    definePercent('position', 'Pedal', 100, shiftOnly),
    definePercent('mix', 'Mix', 100, shiftOnly),
    definePercent('lowerLevel', 'Octave down', 70, octaveOnly),
    definePercent('dryLevel', 'Dry', 80, octaveOnly),
    definePercent('upperLevel', 'Octave up', 30, octaveOnly),
    defineRange('detune', 'Detune', {
      min: 2,
      max: 50,
      step: 1,
      unit: 'cents',
      defaultValue: 9,
      ...doublerOnly,
    }),
    defineRange('delay', 'Delay', {
      min: 0,
      max: 60,
      unit: 'milliseconds',
      defaultValue: 8,
      ...doublerOnly,
    }),
    definePercent('blend', 'Blend', 45, doublerOnly),
  ],
})

export const PITCH_BLOCKS = [pitch]
