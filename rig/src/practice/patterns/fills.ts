import type { DrumLines } from './notation'

/** Each replaces the end of a bar. They take turns. */
export const STRAIGHT_FILLS: DrumLines[] = [
  {
    snare: 'Xx.. ....',
    highTom: '..Xx ....',
    midTom: '.... Xx..',
    floorTom: '.... ..Xx',
    kick: 'x... o...',
  },
  {
    snare: 'X.ox X.xX',
    floorTom: 'x... x...',
    kick: '.x.. .x..',
  },
  {
    snare: 'XggX ggX. ....',
    highTom: '.... ...x X...',
    midTom: '.... .... .x..',
    floorTom: '.... .... ..X.',
    kick: '.... .... ...x',
  },
]

export const TRIPLET_FILLS: DrumLines[] = [
  {
    snare: 'Xx. ...',
    highTom: '..X x..',
    floorTom: '... .Xx',
    kick: 'x.. o..',
  },
  {
    snare: 'Xoo xxX',
    floorTom: '.oo oxx',
    kick: 'x.. x..',
  },
  {
    snare: 'X.. X..',
    highTom: '.x. ...',
    midTom: '... .x.',
    kick: '..x ..x',
  },
]
