import { describe, expect, it } from 'vitest'
import { FX_LOOP_PORT, GraphCommand } from '../../protocol/graph'
import { FIRST_AUXILIARY_CHANNEL } from '../../protocol/limits'
import { encodeCommand } from '../../src/packets'
import {
  CLICK_LIMIT_DECIBELS,
  measureClickDecibels,
  measureErrorToSignalDecibels,
  measurePeak,
  measureRmsDecibels,
} from '../support/measurements'
import {
  createChainPreset,
  createRoutedPreset,
  createSplitBlocks,
  createTestBlock,
} from '../support/presets'
import { createEcho, measureGains, PRO } from '../support/rig-scenarios'
import {
  concatenateSignals,
  createNoise,
  createSilence,
  createSine,
  sliceSeconds,
} from '../support/signals'
import { createTestEngine } from '../support/test-engine'

const globalEq = { isEnabled: true, params: { band4Frequency: 1000, band4Gain: 6 } }

describe('Global EQ', () => {
  const twoPairs = createRoutedPreset({}, { input: { source: 'instrument' }, outputPair: 1 })

  it.each([
    ['shapes every output', { ...PRO, globalEq }, 6],
    ['is flat while it is off', { ...PRO, globalEq: { ...globalEq, isEnabled: false } }, 0],
    ['is flat without Pro', { globalEq }, 0],
  ])('%s', async (_name, settings, expectedDb) => {
    const engine = await createTestEngine(twoPairs, { settings, outputChannelCount: 4 })
    expect(await measureGains(engine)).toEqual(Array(4).fill(expect.closeTo(expectedDb, 1)))
  })
})

describe('Wet Duck', () => {
  const wetDuck = { isEnabled: true, depthDb: 12, releaseMs: 100 }
  const note = createSine(200, { seconds: 0.7 })

  it.each([
    ['lowers repeats by its depth while the player plays', { ...PRO, wetDuck }, 0.6, -12],
    ['lets repeats return after its release', { ...PRO, wetDuck }, 1, 0],
    ['is inactive without Pro', { wetDuck }, 0.6, 0],
  ])('%s', async (_name, settings, seconds, expectedDb) => {
    const engine = await createTestEngine(
      createChainPreset([createEcho({ time: 500, mix: 100 })]),
      { settings }
    )
    const [left] = await engine.render(concatenateSignals(note, createSilence({ seconds: 0.5 })))
    expect(
      measureRmsDecibels(sliceSeconds(left, seconds, seconds + 0.1)) - measureRmsDecibels(note)
    ).toBeCloseTo(expectedDb, 1)
  })

  it('leaves the dry signal alone', async () => {
    const engine = await createTestEngine(createChainPreset([createEcho({ time: 500 })]), {
      settings: { ...PRO, wetDuck },
    })
    expect((await measureGains(engine))[0]).toBeCloseTo(0)
  })
})

describe('FX Loop', () => {
  const guitar = createNoise({ seconds: 0.05, seed: 1 })
  const pedals = createNoise({ seconds: 0.05, seed: 2 })
  const createLoopPreset = () => createChainPreset([createTestBlock('fx-loop')])
  const options = { settings: PRO, outputChannelCount: 4 }

  it('sends on its output channel and continues from its input channel', async () => {
    const engine = await createTestEngine(createLoopPreset(), options)
    const [left, , send] = await engine.render(guitar, pedals)
    expect([send, left]).toEqual([guitar, pedals])
  })

  it('keeps the Global EQ off its send', async () => {
    const engine = await createTestEngine(createLoopPreset(), {
      ...options,
      settings: { ...PRO, globalEq },
    })
    expect((await engine.render(guitar, pedals))[2]).toEqual(guitar)
  })

  it.each([
    ['without Pro', { outputChannelCount: 4 }],
    ['on a device without its channels', { settings: PRO }],
    [
      'when its return is the instrument input',
      { ...options, settings: { ...PRO, fxLoop: { sendCh: 2, returnCh: 0 } } },
    ],
  ])('passes audio through %s', async (_name, otherOptions) => {
    const engine = await createTestEngine(createLoopPreset(), otherOptions)
    const [left, , send = new Float32Array()] = await engine.render(guitar, pedals)
    expect(measureErrorToSignalDecibels(left, guitar)).toBeLessThan(-120)
    expect(measurePeak(send)).toBe(0)
  })

  it('delays the other lane by the round trip', async () => {
    const blocks = createSplitBlocks(
      { lane1: [createTestBlock('fx-loop')] },
      { mixer: { invert2: 1 } }
    )
    const settings = { ...PRO, fxLoopLatencyFrames: 700 }
    const engine = await createTestEngine(createChainPreset(blocks), { ...options, settings })
    const [left] = await engine.render(guitar, concatenateSignals(new Float32Array(700), guitar))
    expect(measurePeak(left)).toBe(0)
  })

  it('exchanges stereo audio on auxiliary channels', async () => {
    const { client, transport } = await createTestEngine(createLoopPreset(), options)
    const { instance } = transport
    const channel = FIRST_AUXILIARY_CHANNEL
    await client.connection.request([
      encodeCommand(GraphCommand.SetSendReturnPort, FX_LOOP_PORT, 2, channel, channel, 0),
    ])
    instance.inputs[0][0] = 0.5
    instance.inputs[channel + 1][0] = 0.25
    instance.process(1, 1, 2, 2)
    expect([0, 1, channel, channel + 1].map((index) => instance.outputs[index][0])).toEqual([
      0, 0.25, 0.5, 0.5,
    ])
  })

  it('keeps its send steady through a preset change', async () => {
    const tone = createSine(220, { seconds: 0.1 })
    const engine = await createTestEngine(createLoopPreset(), options)
    await engine.render(tone, pedals)
    await engine.client.setPreset(createLoopPreset())
    const [, , send] = await engine.render(tone, pedals)
    expect(measurePeak(send)).toBeCloseTo(measurePeak(tone), 3)
    expect(measureClickDecibels(send)).toBeLessThan(CLICK_LIMIT_DECIBELS)
  })
})
