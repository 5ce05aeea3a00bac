import type { DrumPattern } from './notation'

export const BLUES_PATTERNS: DrumPattern[] = [
  {
    id: 'blues-shuffle',
    name: 'Blues Shuffle',
    timeSignature: '4/4',
    swungNote: 'none',
    lines: {
      hat: 'X.o x.o X.o x.o',
      snare: '... X.. ... X..',
      kick: 'X.. ..o X.. ..o',
    },
  },
  {
    id: 'texas-shuffle',
    name: 'Texas Shuffle',
    timeSignature: '4/4',
    swungNote: 'none',
    lines: {
      ride: 'X.o X.o X.o X.o',
      snare: 'g.g X.g g.g X.g',
      kick: 'X.. x.. X.. x..',
    },
  },
  {
    id: 'half-time-shuffle',
    name: 'Half-Time Shuffle',
    timeSignature: '4/4',
    swungNote: 'none',
    lines: {
      hat: 'X.o x.o X.o x.o',
      snare: '.g. .g. X.. .g.',
      kick: 'X.. ..x ... ..x',
    },
  },
  {
    id: 'slow-blues',
    name: 'Slow Blues',
    timeSignature: '12/8',
    swungNote: 'none',
    lines: {
      ride: 'X.o.o. x.ooo. X.o.o. x.o.o.',
      snare: '...... X..... ...... X.....',
      kick: 'X..... ....o. X..... ....o.',
    },
  },
  {
    id: 'jazz-swing',
    name: 'Jazz Swing',
    timeSignature: '4/4',
    swungNote: 'none',
    hasSoftFills: true,
    lines: {
      ride: 'x.. X.o x.. X.o | x.. X.o x.. X.o',
      hat: '... o.. ... o.. | ... o.. ... o..',
      snare: '... ..g ... ... | ... ... ..g ..o',
      kick: 'o.. g.. g.. g.. | o.. g.. g.. g..',
    },
  },
  {
    id: 'jazz-waltz',
    name: 'Jazz Waltz',
    timeSignature: '3/4',
    swungNote: 'none',
    hasSoftFills: true,
    lines: {
      ride: 'X.. x.o x..',
      hat: '... o.. o..',
      snare: '..g ... g..',
      kick: 'o.. ... ...',
    },
  },
]
