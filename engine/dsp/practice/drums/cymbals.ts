import { Random } from '../../primitives/random'
import { Drum } from './drum'
import { Mode } from './mode-bank'

/** A thin plate has about as many modes in every band of equal width, at no regular spacing. */
class PlateDesign {
  modeCount: i32 = 0
  lowHertz: f32 = 0
  /** The level of the modes falls off to both sides of this. */
  peakHertz: f32 = 0
  highHertz: f32 = 0
  amplitude: f32 = 0
  /** At `peakHertz`. Lower modes ring longer. */
  decayMilliseconds: f32 = 0
}

const DECAY_SLOPE: f32 = -0.3
/** Above 1, more of the modes lie low, where the ear tells them apart. Noise fills in the top. */
const SPACING_EXPONENT: f32 = 1.6
/** Fades the highest modes into the noise. */
const TAPER_EXPONENT: f32 = 8

export function createHiHat(decayMilliseconds: f32, gain: f32): Drum {
  return new Drum({
    modes: createPlateModes({
      modeCount: 64,
      lowHertz: 380,
      peakHertz: 7200,
      highHertz: 14500,
      amplitude: gain * 0.013,
      decayMilliseconds: decayMilliseconds * 0.8,
    }),
    noises: [
      { lowHertz: 900, highHertz: 9000, amplitude: 0.1, decayMilliseconds: 3.5 },
      {
        lowHertz: 6200,
        highHertz: 14500,
        amplitude: gain * 0.15,
        attackMilliseconds: 0.4,
        decayMilliseconds,
        velocityExponent: 0.2,
      },
    ],
    variation: 0.6,
    pan: -0.35,
  })
}

export function createRide(): Drum {
  return new Drum({
    modes: createPlateModes({
      modeCount: 112,
      lowHertz: 310,
      peakHertz: 4600,
      highHertz: 13500,
      amplitude: 0.0058,
      decayMilliseconds: 380,
    }),
    noises: [
      { lowHertz: 4800, highHertz: 14000, amplitude: 0.16, decayMilliseconds: 16 },
      {
        lowHertz: 3000,
        highHertz: 10500,
        amplitude: 0.028,
        attackMilliseconds: 8,
        decayMilliseconds: 560,
        velocityExponent: 0.5,
      },
    ],
    variation: 0.5,
    pan: 0.4,
  })
}

export function createCrash(): Drum {
  return new Drum({
    modes: createPlateModes({
      modeCount: 96,
      lowHertz: 340,
      peakHertz: 3100,
      highHertz: 11000,
      amplitude: 0.0085,
      decayMilliseconds: 430,
    }),
    noises: [
      { lowHertz: 450, highHertz: 4000, amplitude: 0.17, decayMilliseconds: 110 },
      // The energy takes a moment to reach the highest modes, which also lose it first.
      {
        lowHertz: 6000,
        highHertz: 15000,
        amplitude: 0.15,
        attackMilliseconds: 18,
        decayMilliseconds: 260,
      },
      {
        lowHertz: 2600,
        highHertz: 7500,
        amplitude: 0.11,
        attackMilliseconds: 5,
        decayMilliseconds: 520,
      },
    ],
    variation: 0.6,
    pan: -0.25,
  })
}

function createPlateModes(plate: PlateDesign): StaticArray<Mode> {
  const random = new Random(reinterpret<u32>(plate.peakHertz))
  const modes = new StaticArray<Mode>(plate.modeCount)
  for (let index = 0; index < modes.length; index++) {
    const position = (f32(index) + 0.5 + random.getNextBipolar() * 0.5) / f32(modes.length)
    const hertz =
      plate.lowHertz + (plate.highHertz - plate.lowHertz) * Mathf.pow(position, SPACING_EXPONENT)
    const ratio = hertz / plate.peakHertz
    const envelope =
      Mathf.sqrt(f32(2) / (ratio + f32(1) / ratio)) * (f32(1) - Mathf.pow(position, TAPER_EXPONENT))
    modes[index] = {
      hertz,
      amplitude: plate.amplitude * envelope * random.getNextBipolar() * 2,
      decayMilliseconds: plate.decayMilliseconds * Mathf.pow(ratio, DECAY_SLOPE),
    }
  }
  return modes
}
