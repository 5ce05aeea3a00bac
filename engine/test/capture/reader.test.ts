import { MAX_CAPTURE_BYTES, MAX_CAPTURE_WEIGHTS } from '@tonekiln/rig/limits'
import { UserError } from '@tonekiln/rig/user-error'
import { describe, expect, test } from 'vitest'
import { describeCapture } from '../../src/capture/describe-capture'
import { encodeModel, generateCapture, generateModel, generateWaveNet } from '../support/captures'
import { prepareRawCapture } from '../support/render-capture'

const MODEL = generateWaveNet([{}])

const encodeText = (text) => new TextEncoder().encode(text)
const changeModel = (fields) => encodeModel({ ...MODEL, ...fields })
const changeArray = (fields) =>
  changeModel({ config: { layers: [{ ...MODEL.config.layers[0], ...fields }] } })
const changeFirstWeight = (text) =>
  encodeText(JSON.stringify(MODEL).replace(/(?<="weights":\[)[^,]+/, text))
const nestModel = (depth) =>
  depth === 1 ? MODEL : generateModel('Sequential', { models: [nestModel(depth - 1)] })

describe('details', () => {
  test.each([
    ['a1-standard', 'A1 Standard', 'amp_a1', false],
    ['a1-feather', 'A1 Feather', 'amp_a1', false],
    ['lstm-1x16', 'LSTM 1×16', 'amp_a1', false],
    ['a2-lite', 'A2 Lite', 'amp_a2', false],
    ['a2', 'A2', 'amp_a2', true],
  ])('name %s as %s', (shape, architecture, kind, isSlimmable) => {
    expect(describeCapture(generateCapture(shape))).toMatchObject({
      architecture,
      kind,
      isSlimmable,
    })
  })

  test.each([
    [96_000, 96_000],
    ['44100', 44_100],
    [undefined, 48_000],
    [null, 48_000],
    [-1, 48_000],
  ])('give a stated rate of %s as %i Hz', (sample_rate, expected) => {
    expect(describeCapture(changeModel({ sample_rate })).sampleRate).toBe(expected)
  })

  test('include the maker, the gear and the input level', () => {
    const metadata = {
      modeled_by: ' Zoë ',
      gear_make: 'Größe',
      gear_model: '50',
      input_level_dbu: 12.5,
    }
    expect(describeCapture(changeModel({ metadata }))).toMatchObject({
      maker: 'Zoë',
      gear: 'Größe 50',
      inputLevelDbu: 12.5,
    })
  })
})

describe('a file reads the same', () => {
  const text = JSON.stringify(MODEL, null, 2)
  const addMetadata = (metadata) => text.replace('{', `{"metadata": ${metadata},`)

  test.each(
    Object.entries({
      'a byte order mark': `\uFEFF${text}`,
      'CRLF line ends': `${text.replaceAll('\n', '\r\n')}\r\n`,
      'null metadata': addMetadata('null'),
      'NaN and Infinity in its metadata': addMetadata(
        '{"input_level_dbu": NaN, "loudness": -Infinity}'
      ),
      'metadata of the wrong types': addMetadata('{"modeled_by": 7, "gear_make": null}'),
    })
  )('with %s', async (_, variant) => {
    expect(describeCapture(encodeText(variant))).toEqual(describeCapture(encodeText(text)))
    expect(await prepareRawCapture(encodeText(variant))).toEqual(
      await prepareRawCapture(encodeText(text))
    )
  })
})

test('models may be nested four deep', () => {
  expect(describeCapture(encodeModel(nestModel(4))).architecture).toBe('Sequential')
})

test.each([
  ['an empty file', 'is empty', () => new Uint8Array()],
  ['a truncated file', 'incomplete or damaged', () => encodeModel(MODEL).subarray(0, 900)],
  ['HTML', 'web page', () => encodeText('<!DOCTYPE html><title>Sign in</title>')],
  ['binary data', 'not a .nam model', () => Uint8Array.of(0x50, 0x4b, 3, 4, 0xff)],
  ['other JSON', 'not a .nam model', () => encodeModel({ layers: [] })],
  [
    'too few weights',
    '237 weights, but its layers need more',
    () => changeModel({ weights: MODEL.weights.slice(1) }),
  ],
  [
    'too many weights',
    '239 weights, but its layers need 238',
    () => changeModel({ weights: [...MODEL.weights, 0] }),
  ],
  ...['"0.5"', 'null', 'NaN', '1e39'].map((text) => [
    `a weight of ${text}`,
    'Weight 1 is not a usable number',
    () => changeFirstWeight(text),
  ]),
  ['a future version', '0.8.0, is too new', () => changeModel({ version: '0.8.0' })],
  [
    'a future version with another layout',
    '1.0.0, is too new',
    () => encodeModel({ version: '1.0.0', architecture: 'Mamba' }),
  ],
  ['an obsolete version', '0.4.0, is too old', () => changeModel({ version: '0.4.0' })],
  [
    'an unknown architecture',
    '"constructor", is unknown',
    () => changeModel({ architecture: 'constructor' }),
  ],
  ['an unknown activation', 'Unknown activation', () => changeArray({ activation: 'GELU' })],
  [
    'a list of the wrong length',
    'length of activation is 1 but must be 3',
    () => changeArray({ activation: ['Tanh'] }),
  ],
  ['uneven groups', 'divide into 3 groups', () => changeArray({ groups_input: 3 })],
  ['a stereo output', 'Only mono', () => encodeModel(generateWaveNet([{ head_size: 2 }]))],
  [
    'mixed sample rates',
    'different sample rates',
    () => encodeModel({ ...nestModel(2), sample_rate: 44_100 }),
  ],
  ['a rate out of range', 'Limit: 8000 to 384000 Hz', () => changeModel({ sample_rate: 48 })],
  ['too large a file', 'Limit: 32 MB', () => new Uint8Array(MAX_CAPTURE_BYTES + 1)],
  [
    'weights over the limit',
    'Limit: 2 million',
    () => changeModel({ weights: Array(MAX_CAPTURE_WEIGHTS + 1).fill(0) }),
  ],
  ['too long a receptive field', 'Limit: 4 s', () => changeArray({ dilations: [1, 2, 96_000] })],
  ['too deep a nesting', 'Limit: 4 levels', () => encodeModel(nestModel(5))],
  ['too wide a layer', 'Limit: 512 channels', () => changeArray({ channels: 1e9 })],
  [
    'too much state',
    'too much memory',
    () => encodeModel(generateWaveNet([{ channels: 64, dilations: [1, 90_000] }])),
  ],
])('refuses %s with "%s"', async (_, reason, createFile) => {
  const preparation = prepareRawCapture(createFile())
  await expect(preparation).rejects.toThrow(UserError)
  await expect(preparation).rejects.toThrow(reason)
})
