import { describe, expect, it } from 'vitest'
import { createOfflineTransport } from '../../node/offline-transport'
import { renderPreset } from '../../src/render-preset'
import { findPeakIndex, measureErrorToSignalDecibels, measurePeak } from '../support/measurements'
import {
  createChainPreset,
  createRoutedPreset,
  createSplitBlocks,
  createTestBlock,
} from '../support/presets'
import { createEcho, measureGains } from '../support/rig-scenarios'
import { createImpulse, createNoise } from '../support/signals'
import { createTestEngine } from '../support/test-engine'

const guitar = createNoise({ seconds: 0.1, seed: 1 })
const voice = createNoise({ seconds: 0.1, seed: 2 })
const createGain = (level: number) => createTestBlock('volume', { level })
const createBypassedDrive = () => createTestBlock('drive', {}, { bypassed: true })

describe('paths', () => {
  it('passes the input unchanged through an empty preset', async () => {
    const engine = await createTestEngine(createChainPreset([]), { isLimiterEnabled: true })
    expect(await engine.render(guitar)).toEqual([guitar, guitar])
  })

  it('reads the instrument from the channel in the settings', async () => {
    const engine = await createTestEngine(createChainPreset([]), {
      settings: { instrumentChannel: 1 },
    })
    expect(await engine.render(voice, guitar)).toEqual([guitar, guitar])
  })

  it('keeps the sides of a stereo input apart', async () => {
    const engine = await createTestEngine(
      createRoutedPreset({ input: { source: 'stereo', pair: 0 } })
    )
    expect(await engine.render(guitar, voice)).toEqual([guitar, voice])
  })

  it('gives each path its own input and output pair', async () => {
    const preset = createRoutedPreset(
      {},
      { input: { source: 'channel', channel: 1 }, outputPair: 1 }
    )
    const engine = await createTestEngine(preset, { outputChannelCount: 4 })
    expect(await engine.render(guitar, voice)).toEqual([guitar, guitar, voice, voice])
  })

  it('plays a pair that the device lacks on the first pair', async () => {
    const engine = await createTestEngine(createRoutedPreset({ outputPair: 3 }))
    expect(await engine.render(guitar)).toEqual([guitar, guitar])
  })

  it('folds both sides into a mono output', async () => {
    const engine = await createTestEngine(createRoutedPreset({ pan: 100 }), {
      outputChannelCount: 1,
    })
    expect((await measureGains(engine))[0]).toBeCloseTo(-3.01, 1)
  })

  it('adds the level of the path and the trim of the preset', async () => {
    const engine = await createTestEngine({ ...createRoutedPreset({ levelDb: -6 }), trimDb: 2 })
    expect((await measureGains(engine))[0]).toBeCloseTo(-4, 2)
  })

  it('pans at constant power', async () => {
    const engine = await createTestEngine(createRoutedPreset({ pan: -100 }))
    expect(await measureGains(engine)).toEqual([expect.closeTo(3.01, 1), -Infinity])
  })

  it('sends path A only through path B when it feeds B', async () => {
    const preset = createRoutedPreset(
      { blocks: [createGain(-6)] },
      { input: { source: 'path-a' }, blocks: [createGain(-3)] }
    )
    const engine = await createTestEngine({ ...preset, trimDb: -1 })
    expect((await measureGains(engine))[0]).toBeCloseTo(-10, 2)
  })

  it('aligns two paths that share an input', async () => {
    const preset = createRoutedPreset(
      { blocks: [createBypassedDrive()] },
      { input: { source: 'instrument' } }
    )
    const [left] = await (await createTestEngine(preset)).render(createImpulse({ seconds: 0.01 }))
    expect(measurePeak(left)).toBe(2)
  })
})

describe('lanes', () => {
  it('mixes two equal lanes to the level of one', async () => {
    const engine = await createTestEngine(createChainPreset(createSplitBlocks({})))
    expect(await engine.render(guitar)).toEqual([guitar, guitar])
  })

  it('applies the blocks before, inside and after the lanes', async () => {
    const blocks = createSplitBlocks(
      {
        before: [createGain(-1)],
        lane1: [createGain(-2)],
        lane2: [createGain(-4)],
        after: [createGain(-8)],
      },
      { mixer: { pan1: -100, pan2: 100, level1: 3.01, level2: 3.01 } }
    )
    const engine = await createTestEngine(createChainPreset(blocks))
    expect(await measureGains(engine)).toEqual([expect.closeTo(-11), expect.closeTo(-13)])
  })

  it('cancels two equal lanes in opposite polarity', async () => {
    const createLane = () => [
      createTestBlock('drive'),
      createTestBlock('amp'),
      createTestBlock('cab'),
    ]
    const blocks = createSplitBlocks(
      { lane1: createLane(), lane2: createLane() },
      { mixer: { invert2: 1 } }
    )
    const [left] = await (await createTestEngine(createChainPreset(blocks))).render(guitar)
    expect(measurePeak(left)).toBe(0)
  })

  it.each(['lane1', 'lane2'])('delays the other lane to match a block in %s', async (lane) => {
    const blocks = createSplitBlocks({ [lane]: [createBypassedDrive()] }, { mixer: { invert2: 1 } })
    const engine = await createTestEngine(createChainPreset(blocks))
    const [left] = await engine.render(guitar)
    expect((await engine.client.getStatus()).latencyFrames).toBeGreaterThan(0)
    expect(measurePeak(left)).toBe(0)
  })

  it('silences a lane at its lowest level', async () => {
    const blocks = createSplitBlocks({}, { mixer: { level1: -60, pan2: 100 } })
    expect((await measureGains(await createTestEngine(createChainPreset(blocks))))[0]).toBe(
      -Infinity
    )
  })

  it.each([
    { hertz: 60, lane: 0 },
    { hertz: 2000, lane: 1 },
  ])('sends $hertz Hz to one side of a crossover', async ({ hertz, lane }) => {
    const blocks = createSplitBlocks(
      {},
      { split: { crossover: 1, frequency: 300 }, mixer: { pan1: -100, pan2: 100 } }
    )
    const gains = await measureGains(await createTestEngine(createChainPreset(blocks)), hertz)
    expect(gains[lane] - gains[1 - lane]).toBeGreaterThan(50)
  })

  it.each([60, 300, 2000])('sums the bands of a crossover flat at %d Hz', async (hertz) => {
    const blocks = createSplitBlocks({}, { split: { crossover: 1, frequency: 300 } })
    const [gain] = await measureGains(await createTestEngine(createChainPreset(blocks)), hertz)
    expect(gain).toBeCloseTo(0, 1)
  })
})

describe('renderPreset', () => {
  it('removes the latency of the chain', async () => {
    const preset = createChainPreset([createBypassedDrive()])
    const outputs = await renderPreset(
      preset,
      { inputs: [guitar], sampleRate: 48_000 },
      createOfflineTransport
    )
    expect(outputs).toEqual([guitar, guitar])
  })

  it.each([1, 37, 4096])('gives the same output at block size %d as at 128', async (size) => {
    const sections = { lane1: [createTestBlock('drive')], lane2: [createEcho({ time: 20 })] }
    const preset = createChainPreset(createSplitBlocks(sections, { split: { crossover: 1 } }))
    const renderLeft = async (blockSize: number) =>
      (
        await renderPreset(
          preset,
          { inputs: [guitar], sampleRate: 48_000, blockSize },
          createOfflineTransport
        )
      )[0]
    expect(
      measureErrorToSignalDecibels(await renderLeft(size), await renderLeft(128))
    ).toBeLessThan(-100)
  })
})

describe('tempo', () => {
  it.each([
    { tempoMode: 'per_preset', expectedFrames: 14_400 },
    { tempoMode: 'global', expectedFrames: 9600 },
  ] as const)('times a quarter note in $tempoMode mode', async ({ tempoMode, expectedFrames }) => {
    const preset = createChainPreset([createEcho({ sync: 'quarter', mix: 100 })], { tempoBpm: 200 })
    const engine = await createTestEngine(preset, { settings: { tempoMode, globalBpm: 300 } })
    const [left] = await engine.render(createImpulse({ seconds: 0.4 }))
    expect(findPeakIndex(left)).toBe(expectedFrames)
  })
})
