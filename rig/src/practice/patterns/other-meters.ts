import type { DrumPattern } from './notation'

export const OTHER_METER_PATTERNS: DrumPattern[] = [
  {
    id: 'waltz',
    name: 'Waltz',
    timeSignature: '3/4',
    swungNote: 'eighth',
    lines: {
      hat: 'X.o. x.o. x.o.',
      snare: '.... x... x...',
      kick: 'X... .... ....',
    },
  },
  {
    id: 'five-four-rock',
    name: 'Five-Four Rock',
    timeSignature: '5/4',
    swungNote: 'sixteenth',
    lines: {
      hat: 'X.o. x.o. X.o. x.o. x.o.',
      snare: '.... X... .... .... X...',
      kick: 'X... ..x. ..x. X... ....',
    },
  },
  {
    id: 'five-four-swing',
    name: 'Five-Four Swing',
    timeSignature: '5/4',
    swungNote: 'none',
    hasSoftFills: true,
    lines: {
      ride: 'X.. x.o x.. X.o x..',
      hat: '... o.. ... o.. o..',
      snare: '..g ... g.. ... o..',
      kick: 'x.. ... ... o.. ...',
    },
  },
  {
    id: 'six-eight-ballad',
    name: 'Six-Eight Ballad',
    timeSignature: '6/8',
    swungNote: 'none',
    lines: {
      hat: 'X.o.o. x.o.oo',
      snare: '...... X.....',
      kick: 'X....o ....x.',
    },
  },
  {
    id: 'seven-eight-prog',
    name: 'Seven-Eight Prog',
    timeSignature: '7/8',
    swungNote: 'sixteenth',
    lines: {
      hat: 'X.o. x.o. X.o.o.',
      snare: '.... X... ....X.',
      kick: 'X... ..x. X.x...',
    },
  },
  {
    id: 'seven-eight-folk',
    name: 'Seven-Eight Folk',
    timeSignature: '7/8',
    swungNote: 'sixteenth',
    lines: {
      ride: 'X... x... X.o.o.',
      snare: '..og ..og ..x.og',
      kick: 'X... x... X.....',
    },
  },
  {
    id: 'slip-jig',
    name: 'Slip Jig',
    timeSignature: '9/8',
    swungNote: 'none',
    lines: {
      hat: 'X.o.o. x.o.o. x.o.o.',
      floorTom: 'X...o. x...o. ......',
      snare: '...... ...... X...g.',
      kick: 'X..... x..... x.....',
    },
  },
]
