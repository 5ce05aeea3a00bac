import { getDefaultParameters } from '@tonekiln/rig/catalog/catalog'
import { EQ_BAND_NUMBERS, EQ_SHAPES, getEqParameterId, readEqBands } from '@tonekiln/rig/eq/bands'
import { computeEqResponseDb } from '@tonekiln/rig/eq/response'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  CLICK_LIMIT_DECIBELS,
  CLICK_TONE_HERTZ,
  measureClickDecibels,
  measurePeak,
  measureResponseDecibels,
  measureToneDecibels,
} from '../support/measurements'
import { renderBlock } from '../support/render-block'
import {
  createImpulse,
  createNoise,
  createSilence,
  createSine,
  sliceSeconds,
} from '../support/signals'

const TEST_FREQUENCIES = [20, 60, 200, 700, 2000, 5000, 10_000, 15_000, 18_000, 20_000]
/** Further below the curve's peak, single-precision rounding limits the measurement. */
const MEASURED_RANGE_DB = 70

describe('eq', () => {
  it('passes audio unchanged at its defaults', async () => {
    const input = createNoise({ seconds: 0.02 })
    expect((await renderBlock('eq', input)).left).toEqual(input)
  })

  it.each([44_100, 48_000, 96_000])(
    'is within 0.1 dB of its drawn curve at %i Hz',
    async (sampleRate) => {
      const bands = EQ_BAND_NUMBERS.flatMap((band) => [
        [getEqParameterId(band, 'Enabled'), fc.constantFrom(1, 1, 0)],
        [getEqParameterId(band, 'Shape'), fc.nat(EQ_SHAPES.length - 1)],
        [
          getEqParameterId(band, 'Frequency'),
          fc.constantFrom(400, 1000, 3000, 8000, 14_000, 20_000),
        ],
        [getEqParameterId(band, 'Gain'), fc.integer({ min: -18, max: 18 })],
        [getEqParameterId(band, 'Q'), fc.constantFrom(0.2, 0.71, 2, 16)],
      ])
      await fc.assert(
        fc.asyncProperty(fc.record(Object.fromEntries(bands)), (params) =>
          expectDrawnCurve(params, sampleRate, 0.8)
        ),
        { numRuns: 15 }
      )
    }
  )

  it.each(EQ_SHAPES)('follows the curve of a %s at 20 Hz', async (shape) => {
    const band = {
      band1Shape: EQ_SHAPES.indexOf(shape),
      band1Frequency: 20,
      band1Gain: 18,
      band1Q: 2,
    }
    await expectDrawnCurve({ ...getDefaultParameters('eq'), ...band }, 96_000, 1)
  })

  it.each([
    { band3Gain: 18 },
    { band3Frequency: 20_000 },
    { band3Shape: 'lowCut' },
    { band3Enabled: 0 },
    { band8Shape: 'highCut', band8Frequency: 300 },
  ])('does not click on the jump to %o', async (params) => {
    const { left } = await renderBlock('eq', createSine(CLICK_TONE_HERTZ, { seconds: 0.2 }), {
      params: { band3Gain: -12 },
      changes: [{ frame: 4850, params }],
    })
    expect(measureClickDecibels(left)).toBeLessThan(CLICK_LIMIT_DECIBELS)
  })

  it('reaches a value that arrives during a ramp', async () => {
    const { left } = await renderBlock('eq', createSine(640, { seconds: 0.2, amplitude: 0.1 }), {
      changes: [
        { frame: 1000, params: { band4Gain: -12 } },
        { frame: 1100, params: { band4Gain: 6 } },
      ],
    })
    expect(measureToneDecibels(sliceSeconds(left, 0.1), 640)).toBeCloseTo(-14, 1)
  })

  it('does not fold a band above the Nyquist frequency back down', async () => {
    const params = { band7Frequency: 14_000, band7Gain: 18, band7Q: 16 }
    const { left } = await renderBlock('eq', createImpulse({ seconds: 0.05 }), {
      params,
      sampleRate: 16_000,
    })
    expect(measureResponseDecibels(left, 2000, 16_000)).toBeCloseTo(0, 0)
  })

  it('keeps the channels apart', async () => {
    const input = [createNoise({ seconds: 0.05 }), createSilence({ seconds: 0.05 })]
    const { right } = await renderBlock('eq', input, { params: { band4Gain: 12 } })
    expect(measurePeak(right)).toBe(0)
  })
})

async function expectDrawnCurve(params, sampleRate, seconds) {
  const impulse = createImpulse({ sampleRate, seconds, amplitude: 0.01 })
  const { left } = await renderBlock('eq', impulse, { params, sampleRate })
  const computeDrawnDb = (hertz) => computeEqResponseDb(readEqBands(params), hertz)
  const peakDb = Math.max(
    0,
    ...readEqBands(params).map(({ frequency }) => computeDrawnDb(frequency))
  )
  for (const hertz of TEST_FREQUENCIES) {
    if (computeDrawnDb(hertz) < peakDb - MEASURED_RANGE_DB) continue
    const measuredDb = measureResponseDecibels(left, hertz, sampleRate) + 40
    expect(Math.abs(measuredDb - computeDrawnDb(hertz)), `at ${hertz} Hz`).toBeLessThan(0.1)
  }
}
