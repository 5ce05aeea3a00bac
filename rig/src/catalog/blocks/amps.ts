import {
  VOICING_PARAMETER_ID,
  defineBlock,
  defineChoice,
  defineGain,
  definePercent,
  defineRange,
  defineVoicing,
} from '../definition'

const CAPTURE = { id: 'capture', label: 'Capture', description: 'A .nam file from your library.' }
const BUILT_IN_VOICES = [
  { id: 'clean', label: 'Clean', description: 'Scooped and glassy, with plenty of headroom.' },
  { id: 'chime', label: 'Chime', description: 'A bright combo on the edge of breakup.' },
  { id: 'crunch', label: 'Crunch', description: 'A classic stack that follows your picking.' },
  { id: 'lead', label: 'Lead', description: 'Smooth, singing sustain with forward mids.' },
  { id: 'highGain', label: 'High Gain', description: 'Tight lows and saturated, modern rhythm.' },
  { id: 'bass', label: 'Bass', description: 'A big valve head that growls when pushed.' },
]
const AMP_VOICINGS = [CAPTURE, ...BUILT_IN_VOICES]

const CAB_VOICINGS = [
  { id: 'file', label: 'IR File', description: 'An impulse response from your library.' },
  { id: 'open1x12', label: 'Open 1×12', description: 'An airy open-back combo.' },
  { id: 'alnico2x12', label: 'Alnico 2×12', description: 'Ringing upper mids and a soft top.' },
  { id: 'vintage4x12', label: 'Vintage 4×12', description: 'Warm, woody and closed-back.' },
  { id: 'modern4x12', label: 'Modern 4×12', description: 'Deep thump with a hard edge.' },
  { id: 'bass1x15', label: 'Bass 1×15', description: 'Deep and round.' },
  { id: 'bass8x10', label: 'Bass 8×10', description: 'Tight lows and punchy mids.' },
]

const CUT_SCALE = { unit: 'hertz', taper: 'logarithmic' } as const

const amp = defineBlock({
  type: 'amp',
  label: 'Amp Model',
  description: 'A neural capture of an amp or pedal, or one of six built-in amps.',
  category: 'amp',
  icon: 'M3 8h18v11H3zM9 8V5h6v3M3 14h18M7 16.5h.01M11 16.5h.01M15 16.5h.01',
  fileKind: 'capture',
  parameters: [
    defineVoicing(
      AMP_VOICINGS,
      AMP_VOICINGS.findIndex(({ id }) => id === 'crunch')
    ),
    defineChoice(
      'size',
      'A2 size',
      [
        { id: 'lite', label: 'Lite', description: 'Uses the least processing power.' },
        { id: 'full', label: 'Full', description: 'The most accurate.' },
      ],
      { defaultValue: 1, visibleWhen: { id: VOICING_PARAMETER_ID, options: [CAPTURE.id] } }
    ),
    defineGain('input', 'Input', -24, 24),
    definePercent('gain', 'Gain', 50, {
      visibleWhen: { id: VOICING_PARAMETER_ID, options: BUILT_IN_VOICES.map(({ id }) => id) },
    }),
    defineGain('bass', 'Bass', -12, 12),
    defineGain('middle', 'Middle', -12, 12),
    defineGain('treble', 'Treble', -12, 12),
    defineGain('presence', 'Presence', -12, 12),
    defineGain('level', 'Level', -24, 12),
  ],
})

const cab = defineBlock({
  type: 'cab',
  label: 'IR Cab',
  description: 'A speaker cabinet: your impulse response, or one of six built in.',
  category: 'cab',
  icon: 'M4 3h16v18H4zM7 12a5 5 0 1 0 10 0a5 5 0 1 0-10 0M11 12a1 1 0 1 0 2 0a1 1 0 1 0-2 0',
  fileKind: 'impulse-response',
  parameters: [
    defineVoicing(
      CAB_VOICINGS,
      CAB_VOICINGS.findIndex(({ id }) => id === 'vintage4x12')
    ),
    defineRange('lowCut', 'Low cut', { ...CUT_SCALE, min: 20, max: 500, defaultValue: 20 }),
    defineRange('highCut', 'High cut', {
      ...CUT_SCALE,
      min: 2000,
      max: 20_000,
      defaultValue: 20_000,
    }),
    definePercent('mix', 'Mix', 100),
    defineGain('level', 'Level', -24, 12),
  ],
})

export const AMP_BLOCKS = [amp, cab]
