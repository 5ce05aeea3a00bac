import { writeEqBands } from '@tonekiln/rig/eq/bands'
import { parsePreset } from '@tonekiln/rig/model/preset'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { JOB_CONTEXT } from '../../node/capture-directory'
import { BAND_COUNT } from '../../protocol/analysis'
import {
  BAND_FREQUENCIES,
  combineSubBands,
  computeSpectrumErrorDb,
  SUB_BAND_FREQUENCIES,
} from '../../src/analysis/bands'
import { encodeWav } from '../../src/audio-file/encode-wav'
import { measureImpulseResponse } from '../../src/tone-match/cabinets'
import { fitEq, fitEqPair } from '../../src/tone-match/fit-eq'
import { planSpectrumDb } from '../../src/tone-match/plan-spectrum'
import { applyEq } from '../../src/tone-match/refine-eq'
import { createChainPreset, createTestBlock } from '../support/presets'
import { createNoise, DEFAULT_SAMPLE_RATE } from '../support/signals'

const FLAT_INPUT_DB = SUB_BAND_FREQUENCIES.map(() => 0)
const FLAT_DB = BAND_FREQUENCIES.map(() => 0)

const fitToTarget = (targetDb) => fitEq({ inputDb: FLAT_INPUT_DB, targetDb })
const predictSpectrumDb = (bands) => combineSubBands(applyEq(bands, FLAT_INPUT_DB))

describe('fitting', () => {
  const curves = fc.array(fc.integer({ min: -30, max: 30 }), {
    minLength: BAND_COUNT,
    maxLength: BAND_COUNT,
  })

  test('the EQ fitted to any curve is a valid block', () => {
    const property = fc.property(curves, (targetDb) => {
      const block = createTestBlock('eq', writeEqBands(fitToTarget(targetDb)))
      expect(() => parsePreset(createChainPreset([block]))).not.toThrow()
    })
    fc.assert(property, { numRuns: 5 })
  })

  test('the EQ fitted to any curve is no further from it than a flat one', () => {
    const property = fc.property(curves, (targetDb) => {
      const errorDb = computeSpectrumErrorDb(predictSpectrumDb(fitToTarget(targetDb)), targetDb)
      expect(errorDb).toBeLessThanOrEqual(computeSpectrumErrorDb(FLAT_DB, targetDb))
    })
    fc.assert(property, { numRuns: 5 })
  })

  test('two EQs follow a ripple that drives their gains and Qs to the limits', () => {
    const targetDb = FLAT_DB.map((_, band) => 12 * Math.sin((band * Math.PI) / 2))
    const bands = fitEqPair(fitToTarget(targetDb), { inputDb: FLAT_INPUT_DB, targetDb }).flat()
    expect(computeSpectrumErrorDb(predictSpectrumDb(bands), targetDb)).toBeLessThan(0.5)
  })

  test('a low cut is fitted with one low cut', () => {
    const lowCut = { isEnabled: true, shape: 'lowCut', frequency: 150, gain: 0, q: 0.9 }
    expect(fitToTarget(predictSpectrumDb([lowCut]))).toEqual([lowCut])
  })

  test('a spectrum that only differs in level gets no band', () => {
    expect(fitToTarget(FLAT_DB.map(() => 12))).toEqual([])
  })
})

describe('planning for another take', () => {
  const request = { renderDb: FLAT_DB, dryRiffDb: FLAT_DB, isSameTake: false }

  test('narrow differences in the lows are left, up to the tolerance', () => {
    const recordingDb = BAND_FREQUENCIES.map((hertz, band) => (hertz < 300 ? 6 * (-1) ** band : 0))
    const plannedDb = planSpectrumDb({ ...request, recordingDb }, 1)
    expect(computeSpectrumErrorDb(plannedDb, recordingDb)).toBeCloseTo(1)
  })

  test('bands below the lowest note of the riff are boosted by at most 6 dB', () => {
    const dryRiffDb = BAND_FREQUENCIES.map((hertz) => (hertz < 300 ? -40 : 0))
    const recordingDb = BAND_FREQUENCIES.map((hertz) => (hertz < 200 ? 30 : 0))
    const plannedDb = planSpectrumDb({ ...request, recordingDb, dryRiffDb }, 0)
    expect(Math.max(...plannedDb)).toBeCloseTo(6)
  })
})

test('the impulse response of a reverb is not offered as a cabinet', async () => {
  const tail = createNoise({ seconds: 1 }).map(
    (sample, frame) => sample * Math.exp(-frame / 10_000)
  )
  const bytes = encodeWav({ sampleRate: DEFAULT_SAMPLE_RATE, channels: [tail] })
  expect(await measureImpulseResponse({ bytes }, JOB_CONTEXT)).toBeNull()
})
