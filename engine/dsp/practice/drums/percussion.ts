import { Drum } from './drum'

export function createWoodBlock(hertz: f32): Drum {
  return new Drum({
    modes: [
      { hertz, amplitude: 0.5, decayMilliseconds: 9 },
      { hertz: hertz * 1.58, amplitude: 0.14, decayMilliseconds: 4 },
      { hertz: hertz * 2.57, amplitude: 0.12, decayMilliseconds: 2.5 },
      { hertz: hertz * 4.2, amplitude: 0.07, decayMilliseconds: 1.2 },
    ],
  })
}

export function createSideStick(): Drum {
  return new Drum({
    modes: [
      { hertz: 283, amplitude: 0.05, decayMilliseconds: 26 },
      { hertz: 478, amplitude: 0.13, decayMilliseconds: 15 },
      { hertz: 792, amplitude: -0.1, decayMilliseconds: 12 },
      { hertz: 1215, amplitude: 0.12, decayMilliseconds: 11 },
      { hertz: 1730, amplitude: -0.14, decayMilliseconds: 9 },
      { hertz: 2460, amplitude: 0.08, decayMilliseconds: 6 },
      { hertz: 3390, amplitude: -0.05, decayMilliseconds: 4 },
    ],
    noises: [
      { lowHertz: 1200, highHertz: 7500, amplitude: 0.3, decayMilliseconds: 3 },
      { lowHertz: 2200, highHertz: 7000, amplitude: 0.025, decayMilliseconds: 26 },
    ],
    variation: 0.2,
    pan: -0.05,
  })
}

export function createCowbell(): Drum {
  return new Drum({
    modes: [
      { hertz: 512, amplitude: 0.11, decayMilliseconds: 70 },
      { hertz: 749, amplitude: -0.08, decayMilliseconds: 55 },
      { hertz: 1047, amplitude: 0.05, decayMilliseconds: 45 },
      { hertz: 1496, amplitude: -0.06, decayMilliseconds: 38 },
      { hertz: 2084, amplitude: 0.045, decayMilliseconds: 30 },
      { hertz: 2633, amplitude: -0.035, decayMilliseconds: 24 },
      { hertz: 3518, amplitude: 0.03, decayMilliseconds: 16 },
      { hertz: 4790, amplitude: -0.02, decayMilliseconds: 11 },
    ],
    noises: [{ lowHertz: 1500, highHertz: 8000, amplitude: 0.16, decayMilliseconds: 3 }],
    variation: 0.2,
    pan: 0.2,
  })
}
