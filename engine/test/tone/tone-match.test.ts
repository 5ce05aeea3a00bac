import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { writeEqBands } from '@tonekiln/rig/eq/bands'
import { parsePreset } from '@tonekiln/rig/model/preset'
import { computeStandardDeviation, subtractValues } from '@tonekiln/rig/statistics'
import fc from 'fast-check'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { analyzeMatch } from '../../node/analyze-match'
import { encodeWav } from '../../src/audio-file/encode-wav'
import { computeCurveDb, fitEq } from '../../src/tone-match/fit-eq'
import { createChainPreset, createTestBlock } from '../support/presets'
import {
  concatenateSignals,
  createSilence,
  DEFAULT_SAMPLE_RATE,
  scaleSignal,
} from '../support/signals'
import { CLIPPER_CAPTURES, getGuitarPhrase, recordCapture } from '../support/tone'

const CABINET_AND_EQ = [
  createTestBlock('cab', { voicing: 'modern4x12' }),
  createTestBlock('eq', { band3Gain: -5, band6Gain: 4 }),
]

const riff = await getGuitarPhrase(0, 1.5)
const recordRiff = (name) => recordCapture(CLIPPER_CAPTURES[name], riff, CABINET_AND_EQ)

function runMatchCommand(recording, { di = riff, library = CLIPPER_CAPTURES } = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'tonekiln-match-'))
  onTestFinished(() => rmSync(directory, { recursive: true }))
  const [recordingPath, diPath, libraryPath] = ['recording.wav', 'di.wav', 'library'].map((name) =>
    join(directory, name)
  )
  writeFileSync(
    recordingPath,
    encodeWav({ sampleRate: DEFAULT_SAMPLE_RATE, channels: [recording] })
  )
  writeFileSync(diPath, encodeWav({ sampleRate: DEFAULT_SAMPLE_RATE, channels: [di] }))
  mkdirSync(libraryPath)
  for (const [name, bytes] of Object.entries(library)) writeFileSync(join(libraryPath, name), bytes)
  return analyzeMatch([recordingPath, '--di', diPath, '--library', libraryPath])
}

describe('ranking', () => {
  test.each(Object.keys(CLIPPER_CAPTURES))(
    '%s comes first behind an unknown cabinet and EQ',
    async (name) => {
      const [first] = await runMatchCommand(await recordRiff(name))
      expect(first).toMatchObject({ file: name, isSameTake: true })
    }
  )

  test('a late, quiet and inverted recording is still read as the same take', async () => {
    const recording = concatenateSignals(
      createSilence({ seconds: 0.73 }),
      scaleSignal(await recordRiff('Crunch.nam'), -0.2)
    )
    const [first] = await runMatchCommand(recording)
    expect(first).toMatchObject({ file: 'Crunch.nam', isSameTake: true })
  })

  test('a capture that was driven harder is found with more input gain', async () => {
    const [first] = await runMatchCommand(
      await recordCapture(CLIPPER_CAPTURES['Crunch.nam'], scaleSignal(riff, 2))
    )
    expect(first).toMatchObject({ file: 'Crunch.nam', inputDb: 6 })
  })

  test('with another riff, a clean recording does not get the high-gain capture first', async () => {
    const [first] = await runMatchCommand(await recordRiff('Clean.nam'), {
      di: await getGuitarPhrase(4, 7),
    })
    expect(first).toMatchObject({ file: expect.not.stringContaining('Lead'), isSameTake: false })
  })

  test('a wrong capture gets a low closeness even when it is the only one', async () => {
    const library = { 'Clean.nam': CLIPPER_CAPTURES['Clean.nam'] }
    const [only] = await runMatchCommand(await recordRiff('Lead.nam'), { library })
    expect(only.closeness).toBeLessThan(0.5)
  })

  test('a damaged capture is reported, and the others are ranked', async () => {
    const warn = vi.spyOn(console, 'warn').mockImplementation(() => {})
    const library = { 'Broken.nam': '{', 'Lead.NAM': CLIPPER_CAPTURES['Lead.nam'] }
    expect(await runMatchCommand(riff, { library })).toMatchObject([{ file: 'Lead.NAM' }])
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('Broken.nam'))
  })

  test('an empty library is refused with advice', async () => {
    await expect(runMatchCommand(riff, { library: {} })).rejects.toThrow(/no captures.*Add some/)
  })
})

describe('cabinet and EQ', () => {
  const library = { 'Lead.nam': CLIPPER_CAPTURES['Lead.nam'] }

  test('a recording through a cabinet gets that cabinet', async () => {
    const [first] = await runMatchCommand(await recordRiff('Lead.nam'), { library })
    expect(first.cabinet).toBe('Modern 4×12')
  })

  test('a recording without a cabinet gets none', async () => {
    const [first] = await runMatchCommand(await recordCapture(library['Lead.nam'], riff), {
      library,
    })
    expect(first.cabinet).toBeNull()
  })

  const curves = fc.array(fc.integer({ min: -30, max: 30 }), { minLength: 21, maxLength: 21 })

  test('the EQ fitted to any curve is a valid block', () => {
    const createEqPreset = (curveDb) =>
      createChainPreset([createTestBlock('eq', writeEqBands(fitEq(curveDb)))])
    fc.assert(
      fc.property(curves, (curveDb) => {
        expect(() => parsePreset(createEqPreset(curveDb))).not.toThrow()
      }),
      { numRuns: 10 }
    )
  })

  test('the EQ fitted to any curve is no further from it than a flat one', () => {
    fc.assert(
      fc.property(curves, (curveDb) => {
        const errorDb = computeStandardDeviation(
          subtractValues(curveDb, computeCurveDb(fitEq(curveDb)))
        )
        expect(errorDb).toBeLessThanOrEqual(computeStandardDeviation(curveDb))
      }),
      { numRuns: 10 }
    )
  })
})
