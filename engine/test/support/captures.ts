import { runModel } from './capture-reference/models'

export interface CaptureFixtureOptions {
  seed?: number
  sampleRate?: number
  metadata?: unknown
}

export type CaptureShape = keyof typeof SHAPES

const OCTAVE_DILATIONS = [1, 2, 4, 8, 16, 32, 64, 128, 256, 512]
const FEATHER_DILATIONS = [OCTAVE_DILATIONS.slice(0, 7), [128, 256, 512, ...OCTAVE_DILATIONS]]
const A2_CYCLE = [1, 3, 7, 17, 41, 101, 239]
const A2_DILATIONS = [...A2_CYCLE, ...A2_CYCLE, 1, 13, ...A2_CYCLE]
const A2_KERNEL_SIZES = [...Array(14).fill(6), 15, 15, ...Array(7).fill(6)]

const SHAPES = {
  'a1-standard': (options: CaptureFixtureOptions) => generateA1Model([16, 8], options),
  'a1-feather': (options: CaptureFixtureOptions) =>
    generateA1Model([8, 4], options, FEATHER_DILATIONS),
  'a2-full': (options: CaptureFixtureOptions) => generateA2Model(8, options),
  'a2-lite': (options: CaptureFixtureOptions) => generateA2Model(3, options),
  a2: generateA2Container,
  'lstm-1x16': (options: CaptureFixtureOptions) =>
    generateModel('LSTM', { num_layers: 1, input_size: 1, hidden_size: 16 }, options),
}

/** The bytes of a .nam file of a common shape, whose seeded weights distort a guitar signal. */
export function generateCapture(shape: CaptureShape, options: CaptureFixtureOptions = {}) {
  return encodeModel(SHAPES[shape](options))
}

export function encodeModel(model: unknown) {
  return new TextEncoder().encode(JSON.stringify(model))
}

export function decodeModel(bytes: Uint8Array) {
  return JSON.parse(new TextDecoder().decode(bytes))
}

/** Runs the reference implementation on one frame, and records the weights that it asks for. */
export function generateModel(
  architecture: string,
  config: object,
  options: CaptureFixtureOptions = {}
) {
  const { seed = 1, sampleRate = 48_000, metadata } = options
  const weights: number[] = []
  const getNextRandom = createRandom(seed)
  runModel(
    { architecture, config },
    [new Float64Array(1)],
    (count: number, spread = 0, center = 0) => {
      for (let index = 0; index < count; index++)
        weights.push(Math.fround(center + spread * getNextRandom()))
      return weights.slice(-count)
    }
  )
  const version = architecture === 'SlimmableContainer' ? '0.7.0' : '0.5.4'
  return { version, architecture, config, weights, sample_rate: sampleRate, metadata }
}

/** Each of `arrays` overrides the fields of a small layer array. */
export function generateWaveNet(
  arrays: object[],
  config: object = {},
  options: CaptureFixtureOptions = {}
) {
  const layers = arrays.map((array) => ({
    input_size: 1,
    condition_size: 1,
    channels: 4,
    head_size: 1,
    head_bias: true,
    kernel_size: 3,
    dilations: [1, 5, 150],
    activation: 'Tanh',
    gated: false,
    ...array,
  }))
  return generateModel('WaveNet', { layers, head: null, head_scale: 0.05, ...config }, options)
}

export function generateA1Model(
  [first, second]: number[],
  options: CaptureFixtureOptions = {},
  dilations = [OCTAVE_DILATIONS, OCTAVE_DILATIONS]
) {
  const arrays = [
    { channels: first, head_size: second, head_bias: false, dilations: dilations[0] },
    { input_size: first, channels: second, dilations: dilations[1] },
  ]
  return generateWaveNet(arrays, {}, options)
}

function generateA2Model(channels: number, options: CaptureFixtureOptions) {
  const array = {
    input_size: 1,
    condition_size: 1,
    channels,
    bottleneck: channels,
    kernel_sizes: A2_KERNEL_SIZES,
    dilations: A2_DILATIONS,
    activation: A2_DILATIONS.map(() => ({ type: 'LeakyReLU', negative_slope: 0.01 })),
    gating_mode: A2_DILATIONS.map(() => 'none'),
    layer1x1: { active: true, groups: 1 },
    head: { out_channels: 1, kernel_size: 16, bias: true },
  }
  const config = { layers: [array], head: null, head_scale: 0.01 }
  return { ...generateModel('WaveNet', config, options), version: '0.7.0' }
}

function generateA2Container(options: CaptureFixtureOptions) {
  const submodels = [
    { max_value: 0.5, model: generateA2Model(3, options) },
    { max_value: 1, model: generateA2Model(8, options) },
  ]
  return generateModel('SlimmableContainer', { submodels }, options)
}

/** Uniform from -1 to 1. Hashing a counter keeps neighbouring seeds unrelated. */
function createRandom(seed: number) {
  let counter = Math.imul(seed, 0x2545f491)
  return () => {
    counter = (counter + 0x9e3779b9) | 0
    const mixed = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b)
    return Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35) / 2 ** 31
  }
}
