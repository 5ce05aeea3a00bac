import type { BlockType } from '@tonekiln/rig/catalog/catalog'
import type { NamedValues } from '@tonekiln/rig/catalog/named-values'
import type { EqShape } from '@tonekiln/rig/eq/bands'
import type { FrequencyRange } from '../analysis/bands'

export type Zone = keyof typeof ZONES
export type Trait = keyof typeof TRAITS
/** Anything about the sound that a request can ask more or less of. */
export type Quality = Zone | Trait | 'volume'

export type MeasureName =
  | 'saturation'
  | 'compression'
  | 'noiseReduction'
  | 'sibilanceReduction'
  | 'width'
  | 'movement'
  | 'tailLevel'
  | 'tailLength'
  | 'tailBrightness'
  | 'tailLows'
  | 'effectDepth'

/** A part of the spectrum, with the knobs and the EQ band that move it. */
export interface ZoneDefinition {
  label: string
  range: FrequencyRange
  /** In the order in which they are tried. Their unit is a decibel that the zone lacks. */
  knobs: Knob[]
  shape: EqShape
  frequency: number
}

/** One unit of a request adds `step` to the parameter, or multiplies it by `factor`. */
export interface Knob {
  parameterId: string
  /** By default, all of the trait's types. */
  type?: BlockType
  step?: number
  factor?: number
  max?: number
  /** Set if the knob serves only requests for less. */
  isOnlyLowered?: boolean
}

export interface TraitDefinition {
  label: string
  measure: MeasureName
  types: BlockType[]
  /** In the order in which they are tried. */
  knobs: Knob[]
  /** The block that is turned on or added when the knobs are not enough. */
  source?: { type: BlockType; values?: NamedValues }
  /** Whether "no …" turns the blocks of `types` off. */
  isEffect?: boolean
}

export const MODULATION_TYPES: BlockType[] = [
  'chorus',
  'flanger',
  'phaser',
  'tremolo',
  'vibrato',
  'rotary',
]

// A tone stack delivers less than its knobs say, so they have large steps and get a second turn.
const AMP_BASS: Knob = { type: 'amp', parameterId: 'bass', step: 1.2 }
const AMP_MIDDLE: Knob = { type: 'amp', parameterId: 'middle', step: 1.7 }
const AMP_TREBLE: Knob = { type: 'amp', parameterId: 'treble', step: 1 }
const AMP_PRESENCE: Knob = { type: 'amp', parameterId: 'presence', step: 1.3 }
const DRIVE_TONE: Knob = { type: 'drive', parameterId: 'tone', step: 6 }

/** From low to high. */
export const ZONES = defineTable<ZoneDefinition>()({
  sub: {
    label: 'Sub bass',
    range: [40, 63],
    knobs: [{ type: 'cab', parameterId: 'lowCut', factor: 0.92 }],
    shape: 'lowShelf',
    frequency: 80,
  },
  lows: {
    label: 'Lows',
    range: [80, 160],
    knobs: [AMP_BASS, AMP_BASS],
    shape: 'lowShelf',
    frequency: 180,
  },
  lowMids: { label: 'Low mids', range: [200, 400], knobs: [], shape: 'bell', frequency: 300 },
  mids: {
    label: 'Mids',
    range: [500, 1000],
    knobs: [AMP_MIDDLE, AMP_MIDDLE],
    shape: 'bell',
    frequency: 750,
  },
  upperMids: {
    label: 'Upper mids',
    range: [1250, 2500],
    knobs: [],
    shape: 'bell',
    frequency: 1800,
  },
  presence: {
    label: 'Presence',
    range: [3150, 5000],
    knobs: [AMP_PRESENCE, AMP_PRESENCE],
    shape: 'bell',
    frequency: 3200,
  },
  highs: {
    label: 'Highs',
    range: [2500, 6300],
    knobs: [AMP_TREBLE, AMP_PRESENCE, AMP_PRESENCE, DRIVE_TONE],
    shape: 'highShelf',
    frequency: 2200,
  },
  top: {
    label: 'Top end',
    range: [5000, 10_000],
    knobs: [AMP_PRESENCE, AMP_PRESENCE],
    shape: 'highShelf',
    frequency: 5000,
  },
})

const AMP_GAIN: Knob = { type: 'amp', parameterId: 'gain', step: 14 }
const AMP_INPUT: Knob = { type: 'amp', parameterId: 'input', step: 5 }
const DRIVE_GAIN: Knob = { type: 'drive', parameterId: 'gain', step: 18 }
const MIX: Knob = { parameterId: 'mix', factor: 1.6, max: 60 }

export const TRAITS = defineTable<TraitDefinition>()({
  gain: {
    label: 'Gain',
    measure: 'saturation',
    types: ['amp', 'drive'],
    knobs: [AMP_GAIN, DRIVE_GAIN, AMP_INPUT],
    source: { type: 'drive', values: { gain: 35 } },
  },
  drive: {
    label: 'Drive',
    measure: 'saturation',
    types: ['drive'],
    knobs: [DRIVE_GAIN, AMP_GAIN, AMP_INPUT],
    source: { type: 'drive' },
    isEffect: true,
  },
  compression: defineEffect('Compression', 'compressor', 'compression', [
    { parameterId: 'amount', step: 18 },
    { parameterId: 'threshold', step: -6 },
    { parameterId: 'mix', step: 25 },
    { ...AMP_GAIN, isOnlyLowered: true },
    { ...DRIVE_GAIN, isOnlyLowered: true },
  ]),
  deEssing: defineEffect('De-essing', 'de-esser', 'sibilanceReduction', [
    { parameterId: 'threshold', step: -6 },
    { parameterId: 'range', step: -4 },
  ]),
  gate: defineEffect('Noise reduction', 'gate', 'noiseReduction', [
    { parameterId: 'threshold', step: 6, max: -30 },
  ]),
  width: {
    label: 'Width',
    measure: 'width',
    types: MODULATION_TYPES,
    knobs: [
      { parameterId: 'width', step: 35 },
      { type: 'pitch', parameterId: 'blend', factor: 1.4 },
      // Neither has a width control, so a narrower image takes less of them.
      { ...MIX, type: 'delay', isOnlyLowered: true },
      { ...MIX, type: 'reverb', isOnlyLowered: true },
    ],
    source: { type: 'chorus', values: { voicing: 'spatial', width: 100, mix: 35 } },
  },
  ambience: {
    ...defineEffect('Ambience', 'reverb', 'tailLevel', [MIX]),
    types: ['reverb', 'delay'],
  },
  effects: {
    ...defineEffect('Effects', 'reverb', 'tailLevel', [MIX]),
    types: ['reverb', 'delay', ...MODULATION_TYPES],
  },
  reverb: defineEffect('Reverb', 'reverb', 'tailLevel', [MIX]),
  reverbLength: {
    label: 'Reverb length',
    measure: 'tailLength',
    types: ['reverb'],
    knobs: [{ parameterId: 'decay', factor: 1.6 }],
  },
  reverbTone: {
    label: 'Reverb brightness',
    measure: 'tailBrightness',
    types: ['reverb'],
    knobs: [
      { parameterId: 'highCut', factor: 1.7 },
      { parameterId: 'damping', step: -20 },
    ],
  },
  reverbLows: {
    label: 'Reverb lows',
    measure: 'tailLows',
    types: ['reverb'],
    knobs: [{ parameterId: 'lowCut', factor: 0.55 }],
  },
  delay: defineEffect('Delay', 'delay', 'tailLevel', [MIX]),
  delayRepeats: defineEffect('Repeats', 'delay', 'tailLength', [
    { parameterId: 'feedback', step: 15, max: 85 },
  ]),
  delayTime: {
    label: 'Delay time',
    measure: 'tailLength',
    types: ['delay'],
    knobs: [
      { parameterId: 'time', factor: 1.35 },
      { parameterId: 'sync', step: -1 },
    ],
  },
  delayTone: {
    label: 'Delay brightness',
    measure: 'tailBrightness',
    types: ['delay'],
    knobs: [{ parameterId: 'tone', step: 20 }],
  },
  modulation: { ...defineModulation('Modulation', 'chorus'), types: MODULATION_TYPES },
  chorus: defineModulation('Chorus', 'chorus'),
  flanger: defineModulation('Flanger', 'flanger'),
  phaser: defineModulation('Phaser', 'phaser'),
  tremolo: defineModulation('Tremolo', 'tremolo'),
  vibrato: defineModulation('Vibrato', 'vibrato'),
  rotary: defineModulation('Rotary', 'rotary'),
  speed: {
    label: 'Modulation speed',
    measure: 'movement',
    types: MODULATION_TYPES,
    knobs: [
      { parameterId: 'rate', factor: 1.5 },
      { parameterId: 'sync', step: 1 },
      { parameterId: 'speed', step: 1 },
    ],
  },
  wah: defineEffect('Wah', 'wah', 'effectDepth', [
    { parameterId: 'mix', step: 25 },
    { parameterId: 'resonance', step: 20 },
  ]),
  pitch: defineEffect('Pitch effect', 'pitch', 'effectDepth', [
    { parameterId: 'lowerLevel', factor: 1.4 },
    { parameterId: 'upperLevel', factor: 1.4 },
    { parameterId: 'blend', factor: 1.4 },
  ]),
})

/** The knobs that a position such as "bass at 4" sets, in the order in which they are looked for. */
export const DIALS: Partial<Record<Quality, { label: string; knobs: Knob[] }>> = {
  gain: { label: 'Gain', knobs: [AMP_GAIN, DRIVE_GAIN] },
  drive: { label: 'Drive', knobs: [DRIVE_GAIN, AMP_GAIN] },
  lows: { label: 'Bass', knobs: [AMP_BASS] },
  mids: { label: 'Middle', knobs: [AMP_MIDDLE] },
  highs: { label: 'Treble', knobs: [AMP_TREBLE] },
  presence: { label: 'Presence', knobs: [AMP_PRESENCE] },
  width: { label: 'Width', knobs: [{ parameterId: 'width' }] },
  speed: { label: 'Modulation speed', knobs: [{ parameterId: 'rate' }] },
}

export function isZone(quality: Quality): quality is Zone {
  return quality in ZONES
}

export function isTrait(quality: Quality): quality is Trait {
  return quality in TRAITS
}

export function isEffect(quality: Quality): quality is Trait {
  return isTrait(quality) && TRAITS[quality].isEffect === true
}

export function isModulation(quality: Quality): quality is Trait {
  return isTrait(quality) && TRAITS[quality].measure === 'movement'
}

/** Keeps the keys of a table literal, and gives all its entries one type. */
function defineTable<Entry>() {
  return <Key extends string>(table: Record<Key, Entry>) => table
}

function defineEffect(
  label: string,
  type: BlockType,
  measure: MeasureName,
  knobs: Knob[]
): TraitDefinition {
  return { label, measure, types: [type], knobs, source: { type }, isEffect: true }
}

function defineModulation(label: string, type: BlockType): TraitDefinition {
  // Above 50%, a mix makes the notches shallower again.
  const knobs = [
    { parameterId: 'depth', factor: 1.5 },
    { parameterId: 'mix', factor: 1.5, max: 50 },
  ]
  return defineEffect(label, type, 'movement', knobs)
}
