import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { ACTIVATIONS } from '../support/capture-reference/layers'
import { renderReference } from '../support/capture-reference/models'
import {
  decodeModel,
  encodeModel,
  generateCapture,
  generateModel,
  generateWaveNet,
} from '../support/captures'
import { measureErrorToSignalDecibels } from '../support/measurements'
import {
  BLOCK_SIZES,
  CAPTURE_ERROR_LIMIT_DECIBELS,
  prepareRawCapture,
  renderCapture,
} from '../support/render-capture'
import { createNoise } from '../support/signals'

/** Long enough for every buffer to be rewound. */
const LONG_INPUT = createNoise({ seconds: 0.11 })
const SHORT_INPUT = createNoise({ seconds: 0.02 })

const FILM_NAMES = [
  'conv_pre',
  'conv_post',
  'input_mixin_pre',
  'input_mixin_post',
  'activation_pre',
  'activation_post',
  'layer1x1_post',
  'head1x1_post',
]

const generateLstm = (num_layers, hidden_size, fields = {}) =>
  generateModel('LSTM', { num_layers, hidden_size, input_size: 1, ...fields })

async function expectMatch(model, { size = 1, referenceModel = model } = {}) {
  const resource = await prepareRawCapture(encodeModel(model), size)
  const output = await renderCapture(resource, SHORT_INPUT, { blockSize: 37 })
  const expected = renderReference(referenceModel, SHORT_INPUT)
  expect(measureErrorToSignalDecibels(output, expected)).toBeLessThan(CAPTURE_ERROR_LIMIT_DECIBELS)
}

test.each(['a1-standard', 'a1-feather', 'a2', 'a2-lite', 'lstm-1x16'])(
  '%s matches the reference at every block size',
  async (shape) => {
    const bytes = generateCapture(shape)
    const resource = await prepareRawCapture(bytes)
    const expected = renderReference(decodeModel(bytes), LONG_INPUT)
    for (const blockSize of BLOCK_SIZES) {
      const output = await renderCapture(resource, LONG_INPUT, { blockSize })
      const errorDb = measureErrorToSignalDecibels(output, expected)
      expect(errorDb, `blockSize ${blockSize}`).toBeLessThan(CAPTURE_ERROR_LIMIT_DECIBELS)
    }
  }
)

describe('a WaveNet matches the reference', () => {
  test.each(Object.keys(ACTIVATIONS))('with the %s activation', (activation) =>
    expectMatch(generateWaveNet([{ activation }]))
  )

  test.each(
    Object.entries({
      'a slope per channel': { activation: { type: 'PReLU', negative_slopes: [0, 0.1, 0.5, 2] } },
      'a negative slope': { activation: { type: 'LeakyReLU', negative_slope: -1 } },
      'custom knees': {
        activation: {
          type: 'LeakyHardtanh',
          min_val: -0.2,
          max_val: 0.4,
          min_slope: 0.3,
          max_slope: 0.1,
        },
      },
      'the gate of version 0.5': { gated: true },
      'a gating mode per layer': {
        gating_mode: ['blended', 'none', 'gated'],
        secondary_activation: ['Hardtanh', null, 'ReLU'],
      },
      'a kernel size per layer': { kernel_size: undefined, kernel_sizes: [1, 7, 2] },
      'histories of one frame more than a tile': {
        channels: 3,
        kernel_size: 2,
        dilations: [1, 1, 17, 1, 33],
      },
      'a bottleneck': { channels: 7, bottleneck: 2 },
      'grouped convolutions': {
        channels: 12,
        groups_input: 3,
        layer1x1: { active: true, groups: 4 },
      },
      'no residual projection': { layer1x1: { active: false, groups: 1 } },
      'a skip projection': { head1x1: { active: true, out_channels: 6, groups: 2 } },
      'a dilated head': {
        head: { out_channels: 1, kernel_size: 4, head_dilation: 9, bias: false },
      },
    })
  )('with %s', (_, array) => expectMatch(generateWaveNet([array])))

  test.each(FILM_NAMES.flatMap((name) => [true, false].map((shift) => [name, shift])))(
    'with %s FiLM and shift %s',
    (name, shift) => {
      const head1x1 = { active: true, out_channels: 3, groups: 1 }
      const array = { gating_mode: 'blended', head1x1, [`${name}_film`]: { active: true, shift } }
      return expectMatch(generateWaveNet([array]))
    }
  )

  test('with a head after the layer arrays', () => {
    const head = { channels: 5, out_channels: 1, kernel_sizes: [3, 1, 2], activation: 'Tanh' }
    return expectMatch(generateWaveNet([{ head_size: 3 }], { head, head_scale: 0.5 }))
  })

  test.each([
    ['WaveNet', generateWaveNet([{ head_size: 2 }])],
    ['LSTM', generateLstm(1, 4, { out_channels: 2 })],
  ])('with a %s as its condition', (_, condition_dsp) =>
    expectMatch(generateWaveNet([{ condition_size: 2, groups_input_mixin: 2 }], { condition_dsp }))
  )

  test('with any shape', () => {
    const arrayArbitrary = fc.record({
      channels: fc.integer({ min: 1, max: 23 }),
      kernel_size: fc.integer({ min: 1, max: 5 }),
      dilations: fc.array(fc.integer({ min: 1, max: 200 }), { minLength: 1, maxLength: 3 }),
      activation: fc.constantFrom('Tanh', 'LeakyReLU', 'Softsign'),
      gated: fc.boolean(),
    })
    const connectArray = (array, index, arrays) => ({
      ...array,
      input_size: arrays[index - 1]?.channels ?? 1,
      head_size: arrays[index + 1]?.channels ?? 1,
    })
    return fc.assert(
      fc.asyncProperty(fc.array(arrayArbitrary, { minLength: 1, maxLength: 3 }), (arrays) =>
        expectMatch(generateWaveNet(arrays.map(connectArray)))
      ),
      { numRuns: 30 }
    )
  })
})

test.each([
  [1, 1],
  [2, 7],
  [3, 12],
  [1, 26],
])('an LSTM of %i layers and %i units matches the reference', (layerCount, unitCount) =>
  expectMatch(generateLstm(layerCount, unitCount))
)

test.each([true, false])('a ConvNet with batchnorm %s matches the reference', (batchnorm) =>
  expectMatch(
    generateModel('ConvNet', { channels: 5, dilations: [1, 2, 40], batchnorm, activation: 'Tanh' })
  )
)

test.each([1, 300])('a Linear model of %i taps matches the reference', (receptive_field) =>
  expectMatch(generateModel('Linear', { receptive_field, bias: true }))
)

test('a Sequential model matches the reference', () => {
  const cabinet = generateModel('Linear', { receptive_field: 64, bias: false })
  return expectMatch(
    generateModel('Sequential', { models: [generateWaveNet([{}]), generateLstm(1, 4), cabinet] })
  )
})

test.each([
  [0, 0],
  [0.49, 0],
  [0.5, 1],
])('size %f of a container plays submodel %i', (size, index) => {
  const model = decodeModel(generateCapture('a2'))
  return expectMatch(model, { size, referenceModel: model.config.submodels[index].model })
})

test('size 0 of a slimmable WaveNet keeps the leading channel of every convolution', () => {
  const array = { dilations: [3, 1], kernel_size: 2 }
  const slimmable = { method: 'slice_channels_uniform', kwargs: { allowed_channels: [1, 2] } }
  const model = generateWaveNet([{ ...array, channels: 2, slimmable }])
  // Of a layer's 18 weights: two taps, the bias, the mixin, the projection and its bias.
  const listLayerIndices = (start) => [0, 1, 8, 10, 12, 16].map((offset) => start + offset)
  const keptIndices = [0, ...listLayerIndices(2), ...listLayerIndices(20), 38, 40, 41]
  const weights = keptIndices.map((index) => model.weights[index])
  return expectMatch(model, {
    size: 0,
    referenceModel: { ...generateWaveNet([{ ...array, channels: 1 }]), weights },
  })
})
