import type { DrumPattern } from './notation'

export const POP_PATTERNS: DrumPattern[] = [
  {
    id: 'pop',
    name: 'Pop',
    timeSignature: '4/4',
    swungNote: 'sixteenth',
    lines: {
      hat: 'X.o. x.o. X.o. x.o.',
      snare: '.... X... .... X...',
      kick: 'X... ..x. ..x. ....',
    },
  },
  {
    id: 'ballad',
    name: 'Ballad',
    timeSignature: '4/4',
    swungNote: 'sixteenth',
    hasSoftFills: true,
    lines: {
      hat: 'x.o. x.o. x.o. x.oo',
      stick: '.... X... .... X...',
      kick: 'x... ...o x... ....',
    },
  },
  {
    id: 'disco',
    name: 'Disco',
    timeSignature: '4/4',
    swungNote: 'sixteenth',
    lines: {
      hat: 'xo.. xo.. xo.. xo..',
      openHat: '..x. ..x. ..x. ..x.',
      snare: '.... X... .... X...',
      kick: 'X... x... X... x...',
    },
  },
  {
    id: 'soul',
    name: 'Sixties Soul',
    timeSignature: '4/4',
    swungNote: 'eighth',
    lines: {
      hat: 'X.o. x.o. X.o. x.o.',
      snare: 'x... X... x... X...',
      kick: 'X... ..x. X.x. ..x.',
    },
  },
  {
    id: 'funk',
    name: 'Funk',
    timeSignature: '4/4',
    swungNote: 'sixteenth',
    swingPercent: 54,
    lines: {
      hat: 'Xoxo Xoxo Xoxo Xoxo | Xoxo Xoxo Xo.. Xoxo',
      openHat: '.... .... .... .... | .... .... ..x. ....',
      snare: '.... X..g .g.. X..g | .g.. X..g .g.g X...',
      kick: 'X.x. .... ..x. .x.. | X..x ..x. ..x. ....',
    },
  },
  {
    id: 'boom-bap',
    name: 'Boom Bap',
    timeSignature: '4/4',
    swungNote: 'sixteenth',
    swingPercent: 60,
    lines: {
      hat: 'x.o. x.o. x.o. x.og | x.o. x.o. x.o. x.og',
      snare: '.... X... .... X... | .... X... .... X...',
      kick: 'X... ...x ..X. .... | X..o ...x .oX. ...o',
    },
  },
  {
    id: 'train-beat',
    name: 'Country Train',
    timeSignature: '4/4',
    swungNote: 'sixteenth',
    swingPercent: 54,
    lines: {
      hat: '..o. ..o. ..o. ..o.',
      snare: 'ggxg ggxg ggxg goxg',
      kick: 'X... x... X... x...',
    },
  },
  {
    id: 'two-step',
    name: 'Two-Step',
    timeSignature: '2/4',
    swungNote: 'sixteenth',
    lines: {
      hat: 'x.o. x.o.',
      snare: '..x. ..X.',
      kick: 'X... x...',
    },
  },
]
