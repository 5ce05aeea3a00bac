import { MEGABYTE } from '@tonekiln/rig/limits'
import { createId } from '@tonekiln/rig/model/fields'
import { describe, expect, test } from 'vitest'
import { createOfflineTransport } from '../../node/offline-transport'
import { inspectCapture } from '../../src/capture/inspect-capture'
import {
  decodeModel,
  encodeModel,
  generateCapture,
  generateModel,
  generateWaveNet,
} from '../support/captures'
import {
  computeSpectrum,
  findPeakIndex,
  measureBandDecibels,
  measureErrorToSignalDecibels,
  measurePeak,
  measureResponseDecibels,
  measureRmsDecibels,
} from '../support/measurements'
import { createChainPreset, createTestBlock } from '../support/presets'
import {
  prepareLevelledCapture,
  prepareRawCapture,
  renderCapture,
  renderCaptureBlock,
} from '../support/render-capture'
import {
  createImpulse,
  createNoise,
  createPluckedNote,
  createSilence,
  createSine,
} from '../support/signals'
import { createTestEngine } from '../support/test-engine'

const COMMON_RATES = [44_100, 48_000, 96_000]
const RATE_PAIRS = COMMON_RATES.flatMap((captureRate) =>
  [...COMMON_RATES, 192_000]
    .filter((rate) => rate !== captureRate)
    .map((rate) => [captureRate, rate])
)
const NOTE = createPluckedNote(110, { seconds: 0.2 })
const SILENCE = createSilence({ seconds: 0.2 })

function encodeLinearModel(weights, sampleRate = 48_000) {
  const config = { receptive_field: weights.length, bias: false }
  return encodeModel({ ...generateModel('Linear', config, { sampleRate }), weights })
}

test.each(['a1-feather', 'a2', 'lstm-1x16'])(
  '%s starts settled, so silence stays silent',
  async (shape) => {
    const output = await renderCapture(
      await prepareLevelledCapture(generateCapture(shape)),
      SILENCE
    )
    expect(measurePeak(output)).toBeLessThan(1e-5)
  }
)

test('a resampled capture starts settled', async () => {
  const resource = await prepareLevelledCapture(generateCapture('a1-feather'))
  expect(measurePeak(await renderCapture(resource, SILENCE, { sampleRate: 44_100 }))).toBeLessThan(
    1e-5
  )
})

test.each(['a1-feather', 'a2', 'lstm-1x16'])(
  'a reset returns %s to its first state',
  async (shape) => {
    const bytes = await prepareRawCapture(generateCapture(shape))
    const file = { modelFileId: createId(), contentHash: '0'.repeat(64), name: shape }
    const preset = createChainPreset([createTestBlock('amp', { voicing: 'capture' }, { file })])
    const engine = await createTestEngine(preset, {
      sampleRate: 44_100,
      loadResource: async () => ({ bytes }),
    })
    const firstOutputs = await engine.render(NOTE)
    engine.client.restartStream()
    expect(await engine.render(NOTE)).toEqual(firstOutputs)
  }
)

test.each(['a1-standard', 'a1-feather', 'a2', 'lstm-1x16'])(
  '%s adds harmonics to a tone',
  async (shape) => {
    const resource = await prepareRawCapture(generateCapture(shape))
    const output = await renderCapture(resource, createSine(220, { seconds: 0.4 }))
    const spectrum = computeSpectrum(output.subarray(output.length / 2))
    expect(
      measureBandDecibels(spectrum, 330, 5000) - measureBandDecibels(spectrum, 110, 330)
    ).toBeGreaterThan(-26)
  }
)

test('one A1 standard holds under 4 MB', async () => {
  const resource = await prepareRawCapture(generateCapture('a1-standard'))
  const { arenaBytesInUse } = await renderCaptureBlock(resource, NOTE)
  expect(arenaBytesInUse).toBeLessThan(4 * MEGABYTE)
})

describe('levelling', () => {
  const generateAtScale = (head_scale) =>
    generateWaveNet([{}], { head_scale }, { metadata: { loudness: -10 } })
  const measureLevel = async (model, size = 1) =>
    measureRmsDecibels(
      await renderCapture(await prepareLevelledCapture(encodeModel(model), size), NOTE)
    )

  test('evens out captures whose metadata claims the same loudness', async () => {
    expect(await measureLevel(generateAtScale(0.02))).toBeCloseTo(
      await measureLevel(generateAtScale(2)),
      1
    )
  })

  test('evens out the sizes of a container', async () => {
    const submodels = [
      { max_value: 0.5, model: generateAtScale(0.02) },
      { max_value: 1, model: generateAtScale(2) },
    ]
    const container = generateModel('SlimmableContainer', { submodels })
    expect(await measureLevel(container, 0)).toBeCloseTo(await measureLevel(container, 1), 1)
  })

  test('raises a very quiet capture by at most 30 dB', async () => {
    const level = await measureLevel(decodeModel(encodeLinearModel([1e-3])))
    expect(level - measureRmsDecibels(NOTE)).toBeCloseTo(-60 + 30, 0)
  })

  test.each(COMMON_RATES)(
    'measures the reference signal at -26 dB at %i Hz',
    async (sampleRate) => {
      const { loudnessDb } = await inspectCapture(
        encodeLinearModel([1], sampleRate),
        createOfflineTransport
      )
      expect(loudnessDb).toBeCloseTo(-26, 0)
    }
  )

  test.each([
    [0, 'makes no sound'],
    [1e30, 'overflows'],
  ])('refuses a capture with a gain of %d', async (gain, reason) => {
    await expect(inspectCapture(encodeLinearModel([gain]), createOfflineTransport)).rejects.toThrow(
      reason
    )
  })
})

describe.each(RATE_PAIRS)('a %i Hz capture on a %i Hz device', (captureRate, sampleRate) => {
  const signalOptions = { sampleRate, seconds: 0.02 }
  const renderLinearModel = async (weights, input, blockSize = 128) => {
    const resource = await prepareRawCapture(encodeLinearModel(weights, captureRate))
    return renderCaptureBlock(resource, input, { sampleRate, blockSize })
  }

  test('keeps its frequency response within 0.2 dB up to 10 kHz', async () => {
    const weights = [0.5, 0.3, 0, -0.2]
    const { left } = await renderLinearModel(weights, createImpulse(signalOptions))
    for (const hertz of [50, 1000, 5000, 10_000]) {
      const expectedDb = measureResponseDecibels(Float32Array.from(weights), hertz, captureRate)
      expect(Math.abs(measureResponseDecibels(left, hertz, sampleRate) - expectedDb)).toBeLessThan(
        0.2
      )
    }
  })

  test('delays a tone by exactly its reported latency, without distortion', async () => {
    const input = createSine(5000, signalOptions)
    const { left, latencyFrames } = await renderLinearModel([1], input)
    const expected = input.subarray(latencyFrames, -latencyFrames)
    expect(measureErrorToSignalDecibels(left.subarray(2 * latencyFrames), expected)).toBeLessThan(
      -70
    )
  })

  test('has under 0.5 ms of latency', async () => {
    const { left } = await renderLinearModel([1], createImpulse(signalOptions))
    expect(findPeakIndex(left) / sampleRate).toBeLessThan(0.0005)
  })

  test('stops ringing 0.3 ms after an impulse', async () => {
    const { left, latencyFrames } = await renderLinearModel([1], createImpulse(signalOptions))
    expect(measurePeak(left.subarray(latencyFrames + Math.ceil(0.0003 * sampleRate)))).toBeLessThan(
      1e-3
    )
  })

  test('does not depend on the block size', async () => {
    const input = createNoise(signalOptions)
    const { left } = await renderLinearModel([1], input, 1)
    expect(left).toEqual((await renderLinearModel([1], input)).left)
  })
})
