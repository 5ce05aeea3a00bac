import type { DrumPattern } from './notation'

export const WORLD_PATTERNS: DrumPattern[] = [
  {
    id: 'bossa-nova',
    name: 'Bossa Nova',
    timeSignature: '4/4',
    swungNote: 'eighth',
    hasSoftFills: true,
    lines: {
      hat: 'x.o. o.o. x.o. o.o. | x.o. o.o. x.o. o.o.',
      stick: 'x... ..x. .... x... | .... x... ..x. ....',
      kick: 'x... ..o. x... ..o. | x... ..o. x... ..o.',
    },
  },
  {
    id: 'samba',
    name: 'Samba',
    timeSignature: '2/4',
    swungNote: 'sixteenth',
    hasSoftFills: true,
    lines: {
      hat: 'xoox xoox | xoox xoox',
      stick: 'x.x. .x.x | .x.x x.x.',
      kick: 'x..o X..o | x..o X..o',
    },
  },
  {
    id: 'cha-cha',
    name: 'Cha-Cha',
    timeSignature: '4/4',
    swungNote: 'eighth',
    hasSoftFills: true,
    lines: {
      cowbell: 'X... x... X... x...',
      stick: '.... X... .... ....',
      highTom: '.... .... .... x.x.',
      kick: 'x... ..x. .... ....',
    },
  },
  {
    id: 'one-drop',
    name: 'Reggae One Drop',
    timeSignature: '4/4',
    swungNote: 'eighth',
    swingPercent: 60,
    lines: {
      hat: 'o.o. X.o. o.o. X.o.',
      stick: '.... .... X... ....',
      kick: '.... .... X... ....',
    },
  },
  {
    id: 'afro-cuban',
    name: 'Afro-Cuban',
    timeSignature: '12/8',
    swungNote: 'none',
    lines: {
      cowbell: 'X...x. ..x.x. ..x... x...x.',
      stick: '...... x..... ...... ......',
      midTom: '...... ...... ...... ..x.x.',
      kick: 'X..... o..... X..... o.....',
    },
  },
]
