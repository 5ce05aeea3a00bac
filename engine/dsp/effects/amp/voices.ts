import { ClippingDesign } from '../../circuit/clipping-stage'
import { CircuitDesign, HIGH_GAIN_RATE } from '../../circuit/gain-circuit'
import { ToneStackDesign } from '../../circuit/tone-stack'
import { FilterShape } from '../../primitives/filter'

/**
 * The circuit's input filter is the bright capacitor and the cathode bypass, its clippers are the
 * preamp triodes, and its output filter is the speaker's resonance as the power amp damps it.
 */
export class VoiceDesign {
  circuit: CircuitDesign = new CircuitDesign()
  toneStack: ToneStackDesign = new ToneStackDesign()
  powerStage: ClippingDesign = new ClippingDesign()
  sagDepth: f32 = 0
}

/** A large American combo: one triode, a deep scoop, and a power amp that clips late. */
const CLEAN: VoiceDesign = {
  circuit: {
    inputFilter: { shape: FilterShape.HighShelf, hertz: 2500, q: 0.5, gainDb: 3 },
    minGainDb: -14,
    maxGainDb: 14,
    clippers: [{ bias: 0.2, lowCutHertz: 30, highCutHertz: 14000 }],
    outputFilter: { hertz: 85, q: 1.2, gainDb: 2 },
    makeupDb: [26.1, 19.1, 12.2, 5.4, -1.1],
  },
  toneStack: { bassHertz: 110, trebleHertz: 2200, middleLevel: 0.2 },
  powerStage: { gain: 1.4, bias: 0.03, lowCutHertz: 35, highCutHertz: 14000 },
  sagDepth: 0.4,
}

/** A cathode-biased British combo without negative feedback: its power amp breaks up first. */
const CHIME: VoiceDesign = {
  circuit: {
    inputFilter: { shape: FilterShape.HighShelf, hertz: 1500, q: 0.5, gainDb: 5 },
    minGainDb: -8,
    maxGainDb: 26,
    clippers: [
      { gain: 0.6, bias: 0.3, lowCutHertz: 110 },
      { gain: 1.7, bias: -0.3, lowCutHertz: 30 },
    ],
    outputFilter: { hertz: 95, q: 1, gainDb: 4 },
    makeupDb: [12.9, 4.6, -3.4, -9.7, -12.7],
  },
  toneStack: { bassHertz: 170, trebleHertz: 2600, middleLevel: 0.25 },
  powerStage: { gain: 3.5, bias: 0.2, lowCutHertz: 50 },
  sagDepth: 0.7,
}

/** A British stack without a master volume: bright triodes push a mid-heavy power amp. */
const CRUNCH: VoiceDesign = {
  circuit: {
    minimumRate: HIGH_GAIN_RATE,
    inputFilter: { shape: FilterShape.HighShelf, hertz: 700, q: 0.5, gainDb: 9 },
    minGainDb: -10,
    maxGainDb: 26,
    clippers: [
      { bias: 0.3, lowCutHertz: 80, highCutHertz: 8000 },
      { gain: 4, bias: -0.45, lowCutHertz: 40, highCutHertz: 9000 },
    ],
    outputFilter: { hertz: 105, q: 1.2, gainDb: 3 },
    makeupDb: [4.7, -3.6, -9.7, -13, -14.4],
  },
  toneStack: { bassHertz: 180, trebleHertz: 2000, middleLevel: 0.42 },
  powerStage: { gain: 2.2, bias: 0.08, lowCutHertz: 40 },
  sagDepth: 0.35,
}

/** A cascaded preamp whose second triode is biased cold, for smooth sustain. */
const LEAD: VoiceDesign = {
  circuit: {
    minimumRate: HIGH_GAIN_RATE,
    inputFilter: { hertz: 900, q: 0.5, gainDb: 7 },
    minGainDb: -6,
    maxGainDb: 26,
    clippers: [
      { bias: 0.3, lowCutHertz: 150, highCutHertz: 7000 },
      { gain: 6, bias: -0.8, lowCutHertz: 50, highCutHertz: 6000 },
      { gain: 6, bias: 0.3, lowCutHertz: 30, highCutHertz: 7000 },
    ],
    outputFilter: { hertz: 105, q: 1.2, gainDb: 3 },
    makeupDb: [-5.1, -8.8, -10.9, -12.2, -13.3],
  },
  toneStack: { bassHertz: 170, trebleHertz: 2000, middleLevel: 0.5 },
  powerStage: { gain: 1.2, bias: 0.05, lowCutHertz: 35, highCutHertz: 10000 },
  sagDepth: 0.3,
}

/** Four triodes. Bass is cut before them and restored after them, which keeps palm mutes tight. */
const HIGH_GAIN: VoiceDesign = {
  circuit: {
    minimumRate: HIGH_GAIN_RATE,
    inputFilter: { shape: FilterShape.HighShelf, hertz: 600, q: 0.6, gainDb: 10 },
    minGainDb: -6,
    maxGainDb: 24,
    clippers: [
      { bias: 0.25, lowCutHertz: 200, highCutHertz: 6000 },
      { gain: 5, bias: -0.3, lowCutHertz: 80, highCutHertz: 7000 },
      { gain: 5, bias: 0.8, lowCutHertz: 40, highCutHertz: 7000 },
      { gain: 4.5, bias: -0.2, lowCutHertz: 25, highCutHertz: 9000 },
    ],
    outputFilter: { hertz: 95, q: 1.1, gainDb: 5 },
    makeupDb: [-5.1, -8.4, -10.4, -11, -11.4],
  },
  toneStack: { bassHertz: 180, trebleHertz: 2400, middleLevel: 0.27 },
  powerStage: { gain: 0.8, lowCutHertz: 30 },
  sagDepth: 0.1,
}

/** A large valve bass head: full-range coupling, a shallow scoop and a stiff supply. */
const BASS: VoiceDesign = {
  circuit: {
    inputFilter: { hertz: 1600, q: 0.6, gainDb: 3 },
    minGainDb: -14,
    maxGainDb: 20,
    clippers: [
      { gain: 0.7, bias: 0.3, lowCutHertz: 12 },
      { gain: 1.5, bias: -0.2, lowCutHertz: 10 },
    ],
    outputFilter: { hertz: 60, q: 0.9, gainDb: 1.5 },
    makeupDb: [26.1, 17.6, 9.2, 1.1, -5.7],
  },
  toneStack: { bassHertz: 120, trebleHertz: 2500, middleLevel: 0.6 },
  powerStage: { bias: 0.03, lowCutHertz: 14, highCutHertz: 10000 },
  sagDepth: 0.25,
}

/** In the order of `AmpVoicing`, from `Clean` on. */
export const VOICES: StaticArray<VoiceDesign> = [CLEAN, CHIME, CRUNCH, LEAD, HIGH_GAIN, BASS]
