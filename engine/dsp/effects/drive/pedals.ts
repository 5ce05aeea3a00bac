import { CircuitDesign } from '../../circuit/gain-circuit'
import { FilterShape } from '../../primitives/filter'

export class PedalDesign {
  circuit: CircuitDesign = new CircuitDesign()
  /** The share of the output that has passed through the circuit; the rest is the input. */
  clippedShare: f32 = 1
  /** The tone knob scales the signal above this frequency. */
  toneHertz: f32 = 1000
  /** That scale with the knob centred. */
  centreTrebleDb: f32 = 0
}

/** One transistor with a lot of headroom. */
const BOOST: PedalDesign = {
  circuit: {
    minGainDb: 0,
    maxGainDb: 18,
    clippers: [{ gain: 0.25, bias: 0.1, lowCutHertz: 10, highCutHertz: 40000 }],
    makeupDb: [12.2, 12.2],
  },
  toneHertz: 1500,
}

/** Diodes in an op-amp's feedback loop clip only the mids and highs, on top of the clean signal. */
const OVERDRIVE: PedalDesign = {
  circuit: {
    minGainDb: 18,
    maxGainDb: 44,
    clippers: [{ lowCutHertz: 720, highCutHertz: 5600 }],
    makeupDb: [-3.5, -8.5, -12, -14, -15],
  },
  clippedShare: 0.7,
  toneHertz: 720,
  centreTrebleDb: -8,
}

/** A slow op-amp runs into its rails, and diodes to ground square off what is left. */
const DISTORTION: PedalDesign = {
  circuit: {
    inputFilter: { shape: FilterShape.LowShelf, hertz: 500, q: 0.5, gainDb: -12 },
    minGainDb: 24,
    maxGainDb: 56,
    clippers: [
      { gain: 0.16, bias: 0.1, lowCutHertz: 60, highCutHertz: 3200 },
      { gain: 6, lowCutHertz: 35, highCutHertz: 8000 },
    ],
    makeupDb: [-11.3, -15.8, -18.6, -20.4, -21.4],
  },
  toneHertz: 1400,
  centreTrebleDb: -2,
}

/** Two lopsided transistor stages that clip the whole bass range, then a scooped tone network. */
const FUZZ: PedalDesign = {
  circuit: {
    minGainDb: 8,
    maxGainDb: 40,
    clippers: [
      { bias: 0.7, lowCutHertz: 30, highCutHertz: 2600 },
      { gain: 16, bias: -0.6, lowCutHertz: 55, highCutHertz: 7000 },
    ],
    outputFilter: { hertz: 950, q: 0.6, gainDb: -5 },
    makeupDb: [-17, -19.7, -20.6, -21, -21],
  },
}

/** Drives the upper harmonics and leaves the fundamental to the blended clean signal. */
const BASS_DRIVE: PedalDesign = {
  circuit: {
    inputFilter: { hertz: 1200, q: 0.6, gainDb: 6 },
    minGainDb: 6,
    maxGainDb: 36,
    clippers: [
      { bias: 0.4, lowCutHertz: 150, highCutHertz: 5000 },
      { gain: 2.5, bias: -0.2, lowCutHertz: 15, highCutHertz: 4500 },
    ],
    makeupDb: [-5, -10.5, -14, -16, -17],
  },
  toneHertz: 1200,
}

/** In the order of `DriveVoicing`. */
export const PEDALS: StaticArray<PedalDesign> = [BOOST, OVERDRIVE, DISTORTION, FUZZ, BASS_DRIVE]
