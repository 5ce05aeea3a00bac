import { encodeWav } from '@tonekiln/engine/audio-file/encode-wav'
import type { Storage } from '../src/storage/storage'
import { addTone } from '../src/tones/add-tone'

const CREDITS = { maker: 'Tonekiln examples', licence: 'CC0 1.0' }
const SAMPLE_RATE = 48_000
const CABINET_FRAMES = 4096

const AMP_GAINS = {
  'Bisque Clean': 1.5,
  'Stoneware Bass': 4,
  'Ember Crunch': 14,
  'Raku Lead': 60,
  'Salt Glaze Fuzz': 250,
}

/** In hertz. */
const CABINET_RESONANCES = {
  'Porcelain 1x12': [115, 480, 1400, 2900, 4300],
  'Terracotta 4x12': [95, 350, 1100, 2300, 3600],
  'Fireclay 8x10': [62, 240, 800, 1700, 2800],
}

/** Fills the catalogue with generated files. They are the same each time, so none is added twice. */
export async function addExampleTones(storage: Storage): Promise<void> {
  for (const [name, gain] of Object.entries(AMP_GAINS)) {
    await addTone(storage, generateAmp(gain), { ...CREDITS, name })
  }
  for (const [name, resonances] of Object.entries(CABINET_RESONANCES)) {
    await addTone(storage, generateCabinet(resonances), { ...CREDITS, name })
  }
}

/** A one-layer WaveNet that computes tanh(gain × input). */
export function generateAmp(gain: number): Uint8Array {
  const sizes = { input_size: 1, condition_size: 1, channels: 1, head_size: 1, kernel_size: 2 }
  const layer = { ...sizes, dilations: [1], activation: 'Tanh', gated: false, head_bias: false }
  const weights = {
    rechannel: [1],
    convolution: [0, gain, 0],
    mixin: [0],
    residual: [0, 0],
    head: [1],
    headScale: [0.5],
  }
  const model = {
    version: '0.5.4',
    architecture: 'WaveNet',
    config: { layers: [layer], head: null, head_scale: weights.headScale[0] },
    weights: Object.values(weights).flat(),
    sample_rate: SAMPLE_RATE,
  }
  return Buffer.from(JSON.stringify(model))
}

/** A sum of damped resonances, each with about the same peak gain. */
export function generateCabinet(resonances: number[]): Uint8Array {
  const getResonance = (hertz: number, time: number) =>
    (hertz / 20_000) * Math.exp(-1.5 * hertz * time) * Math.sin(2 * Math.PI * hertz * time)
  const samples = Float32Array.from({ length: CABINET_FRAMES }, (_, frame) =>
    resonances.reduce((sum, hertz) => sum + getResonance(hertz, frame / SAMPLE_RATE), 0)
  )
  return encodeWav({ sampleRate: SAMPLE_RATE, channels: [samples] })
}
