// The overtones follow the modes of a circular membrane, lowered a little by the air that it moves.

import { Drum } from './drum'

export function createKick(): Drum {
  return new Drum({
    modes: [
      { hertz: 52, amplitude: 0.5, decayMilliseconds: 75 },
      { hertz: 87, amplitude: 0.16, decayMilliseconds: 38 },
      { hertz: 121, amplitude: 0.09, decayMilliseconds: 24 },
      { hertz: 168, amplitude: -0.05, decayMilliseconds: 16 },
    ],
    noises: [
      {
        lowHertz: 1800,
        highHertz: 5200,
        amplitude: 0.42,
        decayMilliseconds: 5,
        velocityExponent: 1,
      },
      { lowHertz: 110, highHertz: 900, amplitude: 0.5, decayMilliseconds: 15 },
    ],
    glideDepth: 1.1,
    glideMilliseconds: 14,
    variation: 0.04,
  })
}

export function createSnare(): Drum {
  return new Drum({
    modes: [
      { hertz: 188, amplitude: 0.34, decayMilliseconds: 36 },
      { hertz: 287, amplitude: 0.09, decayMilliseconds: 70 },
      { hertz: 338, amplitude: -0.12, decayMilliseconds: 30 },
      { hertz: 409, amplitude: 0.06, decayMilliseconds: 62 },
      { hertz: 452, amplitude: -0.06, decayMilliseconds: 28 },
      { hertz: 527, amplitude: 0.04, decayMilliseconds: 55 },
      { hertz: 634, amplitude: -0.035, decayMilliseconds: 42 },
      { hertz: 851, amplitude: 0.025, decayMilliseconds: 34 },
    ],
    noises: [
      {
        lowHertz: 450,
        highHertz: 4200,
        amplitude: 0.55,
        decayMilliseconds: 11,
        velocityExponent: 0.7,
      },
      // The wires answer a soft stroke almost as readily as a hard one.
      {
        lowHertz: 1400,
        highHertz: 8200,
        amplitude: 0.3,
        attackMilliseconds: 1.2,
        decayMilliseconds: 58,
        velocityExponent: -0.3,
      },
    ],
    glideDepth: 0.2,
    glideMilliseconds: 12,
    variation: 0.18,
    pan: -0.05,
  })
}

export function createTom(hertz: f32, decayMilliseconds: f32, pan: f32): Drum {
  return new Drum({
    modes: [
      { hertz, amplitude: 0.3, decayMilliseconds },
      { hertz: hertz * 1.06, amplitude: 0.07, decayMilliseconds: decayMilliseconds * 0.8 },
      { hertz: hertz * 1.56, amplitude: 0.11, decayMilliseconds: decayMilliseconds * 0.55 },
      { hertz: hertz * 1.93, amplitude: -0.07, decayMilliseconds: decayMilliseconds * 0.4 },
      { hertz: hertz * 2.24, amplitude: 0.06, decayMilliseconds: decayMilliseconds * 0.3 },
      { hertz: hertz * 2.71, amplitude: -0.045, decayMilliseconds: decayMilliseconds * 0.28 },
      { hertz: hertz * 3.32, amplitude: 0.035, decayMilliseconds: decayMilliseconds * 0.2 },
      { hertz: hertz * 4.11, amplitude: -0.025, decayMilliseconds: decayMilliseconds * 0.15 },
    ],
    noises: [
      {
        lowHertz: 1500,
        highHertz: 6000,
        amplitude: 0.3,
        decayMilliseconds: 7,
        velocityExponent: 1,
      },
      { lowHertz: hertz * 3, highHertz: 1800, amplitude: 0.22, decayMilliseconds: 32 },
    ],
    glideDepth: 0.28,
    glideMilliseconds: 65,
    variation: 0.15,
    pan,
  })
}
