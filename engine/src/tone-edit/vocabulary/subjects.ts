import type { NamedValues } from '@tonekiln/rig/catalog/named-values'
import type { Quality } from '../qualities'
import { defineEntries, type Entry } from './terms'

const SUBJECT_ROWS: [Quality, phrases: string, NamedValues?][] = [
  ['sub', 'sub, subs, sub bass, sub lows'],
  [
    'lows',
    'bass, lows, low end, lower end, bottom, bottom end, low frequency, low frequencies, lower frequencies, low freq',
  ],
  [
    'lowMids',
    'low mids, low mid, lower mids, lower mid, low middle, low mid range, low midrange, lower midrange',
  ],
  ['mids', 'mids, mid, middle, midrange, mid range'],
  [
    'upperMids',
    'upper mids, upper mid, high mids, high mid, hi mids, higher mids, upper midrange, upper mid range, high midrange',
  ],
  [
    'highs',
    'treble, tone knob, tone control, highs, high end, hi end, upper end, top, top end, high frequency, high frequencies, higher frequencies, high freq',
  ],
  ['presence', 'presence'],
  ['top', 'air, upper treble, upper highs, very top'],
  ['volume', 'volume, level, loudness, output, vol, master, solo boost, lead boost, myself'],
  [
    'gain',
    'gain, distortion, saturation, drive, overdrive, dirt, breakup, break up, clipping, od, dist',
  ],
  ['drive', 'drive pedal, overdrive pedal, dirt pedal'],
  ['drive', 'fuzz, fuzz pedal, fuzz box, fuzz face, muff, big muff', { voicing: 'fuzz' }],
  ['drive', 'distortion pedal', { voicing: 'distortion' }],
  ['drive', 'clean boost, boost pedal, booster', { voicing: 'boost' }],
  ['drive', 'screamer, tube screamer', { voicing: 'overdrive' }],
  ['compression', 'compression, compressor, comp, sustainer'],
  ['compression', 'limiter', { voicing: 'limiter' }],
  ['deEssing', 'de esser, de ess'],
  ['gate', 'gate, noise gate, gating, noise reduction, noise suppressor'],
  ['width', 'width, stereo, stereo width, stereo image, stereo field, spread'],
  ['ambience', 'ambience, ambiance, space, atmosphere, wet effects, time effects'],
  ['effects', 'effects'],
  ['reverb', 'reverb, verb, reverberation'],
  ['reverb', 'room, room reverb', { voicing: 'room', decay: 0.9 }],
  ['reverb', 'hall, concert hall, arena, stadium, chamber', { voicing: 'hall', decay: 2.4 }],
  [
    'reverb',
    'church, cathedral, cave, cavern, canyon, stairwell, silo, abbey, chapel',
    { voicing: 'hall', decay: 5, mix: 30 },
  ],
  ['reverb', 'plate', { voicing: 'plate' }],
  ['reverb', 'spring, spring tank, drip, boing', { voicing: 'spring' }],
  ['reverb', 'surf', { voicing: 'spring', mix: 40 }],
  ['reverb', 'shimmer reverb, shimmer verb', { voicing: 'shimmer' }],
  [
    'reverbLength',
    `tail, trail, decay, decay time, reverb size, room size, reverb tail, reverb decay, reverb time,
    reverb length, trail out`,
  ],
  ['delay', 'delay, echo, echoes'],
  [
    'delay',
    'slap, slapback, slap back, slap delay, slap echo, rockabilly',
    { voicing: 'tape', sync: 'off', time: 110, feedback: 8, mix: 28 },
  ],
  ['delay', 'one repeat, single repeat, one echo, single echo', { feedback: 0 }],
  ['delay', 'tape delay, tape echo', { voicing: 'tape' }],
  ['delay', 'analog delay, analogue delay, analog echo', { voicing: 'analog' }],
  ['delay', 'digital delay', { voicing: 'digital' }],
  ['delay', 'ping pong, pingpong, stereo delay, wide delay, wider delay', { voicing: 'pingPong' }],
  ['delay', 'reverse delay, backwards delay, reverse echo', { voicing: 'reverse' }],
  ['delay', 'half note, 1/2', { sync: 'half' }],
  ['delay', 'dotted quarter, dotted 1/4, 1/4 dotted', { sync: 'dottedQuarter' }],
  ['delay', 'quarter, crotchet, 1/4', { sync: 'quarter' }],
  [
    'delay',
    `dotted eighth, dotted eighths, dotted 8th, dotted 8ths, dotted 1/8, 1/8 dotted, dotted quaver,
    dotted`,
    { sync: 'dottedEighth' },
  ],
  ['delay', 'eighth, 8th, quaver, 1/8', { sync: 'eighth' }],
  ['delay', 'quarter triplet, quarter note triplet', { sync: 'quarterTriplet' }],
  ['delay', 'triplet, eighth triplet, eighth note triplet', { sync: 'eighthTriplet' }],
  ['delay', 'sixteenth, 16th, 1/16', { sync: 'sixteenth' }],
  [
    'delayRepeats',
    'repeat, repeats, repetitions, feedback, delay repeats, delay feedback, echo repeats',
  ],
  ['delayTime', 'delay time, echo time'],
  ['modulation', 'modulation, mod, movement, wobble, warble'],
  ['chorus', 'chorus, chorusing'],
  ['chorus', 'ensemble', { voicing: 'ensemble' }],
  ['flanger', 'flanger, flange, flanging, jet, jet plane'],
  ['phaser', 'phaser, phase, phasing, phase shifter'],
  ['phaser', 'univibe, uni vibe, vibe pedal', { voicing: 'vibe' }],
  ['tremolo', 'tremolo, trem'],
  ['tremolo', 'harmonic tremolo', { voicing: 'harmonic' }],
  ['tremolo', 'auto pan, auto panner', { width: 100 }],
  ['vibrato', 'vibrato'],
  ['rotary', 'rotary, leslie, rotating speaker, organ, spinning speaker, hammond'],
  ['speed', 'speed, rate'],
  ['wah', 'wah, wah wah'],
  ['wah', 'auto wah, touch wah, envelope, envelope filter, funk filter', { voicing: 'envelope' }],
  ['pitch', 'octave, octaver', { voicing: 'octave' }],
  [
    'pitch',
    'octave down, octave below, octave lower, lower octave, low octave, sub octave',
    { voicing: 'octave', lowerLevel: 70, upperLevel: 0 },
  ],
  [
    'pitch',
    'octave up, octave above, octave higher, upper octave, high octave',
    { voicing: 'octave', lowerLevel: 0, upperLevel: 60 },
  ],
  [
    'pitch',
    `doubler, doubling, doubled, double my, double it, double me, two guitars, double track,
    double tracked, detune, a double, two of me, two singers, second guitar`,
    { voicing: 'doubler' },
  ],
]

const REGISTER_ROWS: [Quality, phrases: string][] = [
  [
    'lows',
    `low string, low note, lower strings, lower notes, bass notes, low e, low b, palm mute, palm muted,
    down below, down there, downstairs, bottom string, bottom strings, fat strings, underneath`,
  ],
  [
    'highs',
    `high string, high note, higher strings, higher notes, top strings, high e, on top, up top, upstairs,
    up there`,
  ],
]

/** The words that say which knob of an effect a number is for. */
export const PARAMETER_IDS = new Map(
  Object.entries({
    mix: 'mix',
    depth: 'depth',
    speed: 'rate',
    rate: 'rate',
    width: 'width',
    feedback: 'feedback',
    threshold: 'threshold',
    ratio: 'ratio',
    attack: 'attack',
    release: 'release',
    damping: 'damping',
    'pre delay': 'preDelay',
  })
)

/** With a knob position, these names of gain mean the pedal before they mean the amp. */
export const PEDAL_PHRASES = ['drive', 'overdrive', 'od', 'distortion', 'dist']

export const SUBJECT_ENTRIES: Entry[] = [
  ...SUBJECT_ROWS.flatMap(([quality, phrases, values]) =>
    defineEntries(phrases, { role: 'subject', quality, values })
  ),
  ...REGISTER_ROWS.flatMap(([quality, phrases]) =>
    defineEntries(phrases, { role: 'subject', quality, isRegister: true })
  ),
]
