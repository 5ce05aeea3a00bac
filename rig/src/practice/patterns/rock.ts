import type { DrumPattern } from './notation'

export const ROCK_PATTERNS: DrumPattern[] = [
  {
    id: 'straight-rock',
    name: 'Straight Rock',
    timeSignature: '4/4',
    swungNote: 'eighth',
    lines: {
      hat: 'X.o. x.o. X.o. x.o. | X.o. x.o. X.o. x...',
      openHat: '.... .... .... .... | .... .... .... ..x.',
      snare: '.... X... .... X... | .... X... .... X...',
      kick: 'X... .... X.x. .... | X... ..x. X.x. ....',
    },
  },
  {
    id: 'driving-rock',
    name: 'Driving Rock',
    timeSignature: '4/4',
    swungNote: 'eighth',
    lines: {
      openHat: 'x.o. x.o. x.o. x.o.',
      snare: '.... X... .... X...',
      kick: 'X.x. ..x. X.x. ....',
    },
  },
  {
    id: 'half-time',
    name: 'Half-Time',
    timeSignature: '4/4',
    swungNote: 'sixteenth',
    lines: {
      hat: 'X.o. x.o. X.o. x.o. | X.o. x.o. X.o. x.o.',
      snare: '.... .... X... .... | .... .... X... ...g',
      kick: 'X... ..x. .... .... | X..x ..x. .... ..x.',
    },
  },
  {
    id: 'cowbell-rock',
    name: 'Cowbell Rock',
    timeSignature: '4/4',
    swungNote: 'eighth',
    lines: {
      cowbell: 'X... x... X... x...',
      snare: '.... X... .... X...',
      kick: 'X... ...x X.x. ....',
    },
  },
  {
    id: 'tom-groove',
    name: 'Tom Groove',
    timeSignature: '4/4',
    swungNote: 'eighth',
    lines: {
      midTom: '.... .... .... ..x.',
      floorTom: 'X.o. o.X. o.o. X...',
      snare: '.... .... .... X...',
      kick: 'X... x... X... x...',
    },
  },
  {
    id: 'punk',
    name: 'Punk',
    timeSignature: '4/4',
    swungNote: 'sixteenth',
    lines: {
      openHat: 'x... x... x... x...',
      snare: '..X. ..X. ..X. ..X.',
      kick: 'X... Xx.. X... Xx..',
    },
  },
  {
    id: 'metal-gallop',
    name: 'Metal Gallop',
    timeSignature: '4/4',
    swungNote: 'sixteenth',
    lines: {
      ride: 'X.x. X.x. X.x. X.x.',
      snare: '.... X... .... X...',
      kick: 'X.xx x.xx X.xx x.xx',
    },
  },
  {
    id: 'double-kick',
    name: 'Double Kick',
    timeSignature: '4/4',
    swungNote: 'sixteenth',
    lines: {
      openHat: 'X... x... X... x...',
      snare: '.... X... .... X...',
      kick: 'Xxxx xxxx Xxxx xxxx',
    },
  },
]
