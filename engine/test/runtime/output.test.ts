import { convertDecibelsToGain } from '@tonekiln/rig/numbers'
import { describe, expect, it, vi } from 'vitest'
import { loadEngineModule } from '../../node/offline-transport'
import { SPECTRUM_BAND_COUNT, SPECTRUM_MAX_HERTZ, SPECTRUM_MIN_HERTZ } from '../../protocol/output'
import { EngineClient } from '../../src/client/engine-client'
import { createWasmOfflineTransport } from '../../wasm/offline-transport'
import {
  CLICK_LIMIT_DECIBELS,
  findPeakIndex,
  measureClickDecibels,
  measurePeak,
} from '../support/measurements'
import { createChainPreset, createRoutedPreset, createTestBlock } from '../support/presets'
import { measureGains } from '../support/rig-scenarios'
import { createNoise, createSilence, createSine, sliceSeconds } from '../support/signals'
import { createTestEngine, type TestEngine } from '../support/test-engine'

const empty = createChainPreset([])
const tone = createSine(1000, { seconds: 0.2 })

describe('limiter', () => {
  const options = { isLimiterEnabled: true, outputChannelCount: 4 }

  it.each([0, 1])('holds output pair %d at -1 dBFS', async (outputPair) => {
    const engine = await createTestEngine(createRoutedPreset({ outputPair }), options)
    const outputs = await engine.render(createNoise({ seconds: 0.2, amplitude: 20 }))
    const peak = Math.max(...outputs.map(measurePeak))
    expect(peak).toBeLessThanOrEqual(convertDecibelsToGain(-1))
    expect(peak).toBeGreaterThan(convertDecibelsToGain(-1.01))
  })

  it('turns a steady loud tone down without distorting it', async () => {
    const [left] = await (
      await createTestEngine(empty, options)
    ).render(createSine(220, { seconds: 0.3, amplitude: 3 }))
    expect(measureClickDecibels(sliceSeconds(left, 0.05))).toBeLessThan(CLICK_LIMIT_DECIBELS)
  })

  it('returns to exactly unity gain', async () => {
    const engine = await createTestEngine(empty, options)
    await engine.render(createNoise({ seconds: 0.01, amplitude: 4 }))
    await engine.render(createSilence({ seconds: 1.2 }))
    expect(measurePeak((await engine.render(tone))[0])).toBe(measurePeak(tone))
  })
})

describe('mute', () => {
  it('stays silent through a preset change', async () => {
    const engine = await createTestEngine(empty)
    engine.client.setMuted(true)
    const before = await engine.render(tone)
    await engine.client.setPreset(createChainPreset([createTestBlock('amp')]))
    expect([...before, ...(await engine.render(tone))].map(measurePeak)).toEqual([0, 0, 0, 0])
  })

  it('is on when a real-time instance starts', async () => {
    const transport = createWasmOfflineTransport(loadEngineModule(), 48_000, {
      isRealTime: true,
      arenaBytes: 1 << 20,
    })
    await new EngineClient(transport).setPreset(empty)
    const outputs = await transport.render({
      inputs: [tone],
      frameCount: 512,
      outputChannelCount: 2,
      blockSize: 128,
    })
    expect(outputs.map(measurePeak)).toEqual([0, 0])
  })
})

describe('non-finite samples', () => {
  it.each([NaN, Infinity])('keeps %d at the input away from the blocks', async (sample) => {
    const engine = await createTestEngine(createChainPreset([createTestBlock('reverb')]))
    const [left] = await engine.render(tone.slice().fill(sample, 300, 301))
    expect(measurePeak(left)).toBeLessThan(1)
    expect(engine.faults).toEqual([])
  })

  it('resets and reports a block that overloads, and then plays on', async () => {
    const block = createTestBlock('volume', { level: 12 })
    const engine = await createTestEngine(createChainPreset([block]))
    const [left] = await engine.render(createNoise({ seconds: 0.1, amplitude: 9e5 }))
    expect(measurePeak(left)).toBe(0)
    expect(engine.faults).toEqual([
      { kind: 'block-reset', blockId: block.id, message: 'Volume overloaded and was reset.' },
    ])
    expect((await measureGains(engine))[0]).toBeCloseTo(12)
  })
})

describe('meters', () => {
  it('reports the peak of each input while the output is muted', async () => {
    const engine = await createTestEngine(empty)
    engine.client.setMuted(true)
    const reading = await readLastEvent(
      engine,
      'meters',
      tone,
      createSine(1000, { amplitude: 0.5 })
    )
    expect(reading).toMatchObject({
      inputPeaks: [0.25, 0.5],
      outputPeaks: [0, 0],
      isInputClipping: false,
    })
  })

  it('flags a clipping input and a limited output', async () => {
    const engine = await createTestEngine(empty, { isLimiterEnabled: true })
    const reading = await readLastEvent(
      engine,
      'meters',
      createSine(1000, { seconds: 0.1, amplitude: 1 })
    )
    expect(reading).toMatchObject({ isInputClipping: true, isLimiting: true })
  })

  it('reports the recorded time as a share of real time', async () => {
    const engine = await createTestEngine(empty, { blockSize: 100 })
    let reading
    for (let count = 0; count < 100; count++) {
      engine.transport.instance.recordProcessTime(10)
      reading = await readLastEvent(engine, 'meters', createSilence({ seconds: 1 / 30 }))
    }
    expect(reading.dspLoad).toBeCloseTo(0.3)
  })
})

describe('analyzer', () => {
  const eq = createTestBlock('eq')
  const preset = createChainPreset([eq, createTestBlock('volume', { level: -20 })])

  it.each([
    [{ blockId: eq.id }, -12],
    ['global-eq', -32],
  ] as const)(
    'shows a tone at its frequency and level for source %o',
    async (source, expectedDb) => {
      const engine = await createTestEngine(preset)
      engine.client.setSpectrumSource(source)
      const spectrum = await readLastEvent(engine, 'spectrum', tone)
      const band = findPeakIndex(spectrum.map(convertDecibelsToGain))
      const hertz =
        SPECTRUM_MIN_HERTZ *
        (SPECTRUM_MAX_HERTZ / SPECTRUM_MIN_HERTZ) ** (band / (SPECTRUM_BAND_COUNT - 1))
      expect(Math.abs(hertz - 1000)).toBeLessThan(30)
      expect(Math.abs(spectrum[band] - expectedDb)).toBeLessThan(1.5)
    }
  )

  it('sends nothing without a source', async () => {
    expect(await readLastEvent(await createTestEngine(preset), 'spectrum', tone)).toBeUndefined()
  })
})

async function readLastEvent(
  engine: TestEngine,
  name: 'meters' | 'spectrum',
  ...inputs: Float32Array[]
) {
  const listener = vi.fn()
  const unsubscribe = engine.client.on(name, listener)
  await engine.render(...inputs)
  unsubscribe()
  return listener.mock.lastCall?.[0]
}
