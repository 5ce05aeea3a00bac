import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { writeEqBands } from '@tonekiln/rig/eq/bands'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { analyzeMatch } from '../../node/analyze-match'
import { encodeWav } from '../../src/audio-file/encode-wav'
import { createTestBlock } from '../support/presets'
import {
  concatenateSignals,
  createImpulse,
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
const encodeMono = (samples) => encodeWav({ sampleRate: DEFAULT_SAMPLE_RATE, channels: [samples] })
const addEcho = (samples) =>
  samples.map((sample, frame) => sample + 0.8 * (samples[frame - 30] ?? 0))
const createZigzagBands = (lowestHertz) =>
  [0, 1, 2, 3, 4, 5, 6].map((index) => ({
    isEnabled: true,
    shape: 'bell',
    frequency: lowestHertz * 1.4 ** index,
    gain: index % 2 === 0 ? 14 : -14,
    q: 4,
  }))

function runMatchCommand(recording, { di = riff, library = CLIPPER_CAPTURES } = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'tonekiln-match-'))
  onTestFinished(() => rmSync(directory, { recursive: true }))
  const [recordingPath, diPath, libraryPath] = ['recording.wav', 'di.wav', 'library'].map((name) =>
    join(directory, name)
  )
  writeFileSync(recordingPath, encodeMono(recording))
  writeFileSync(diPath, encodeMono(di))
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

  test('a recording of only the end of the riff is read as the same take', async () => {
    const recording = await recordCapture(
      CLIPPER_CAPTURES['Crunch.nam'],
      await getGuitarPhrase(5, 7.5)
    )
    const library = { 'Crunch.nam': CLIPPER_CAPTURES['Crunch.nam'] }
    const [first] = await runMatchCommand(recording, { di: await getGuitarPhrase(0, 8), library })
    expect(first).toMatchObject({ isSameTake: true, closeness: expect.closeTo(1, 1) })
  })

  test('another riff that is 6 dB quieter gets 6 dB more input gain', async () => {
    const library = { 'Crunch.nam': CLIPPER_CAPTURES['Crunch.nam'] }
    const [recording, di] = [await recordRiff('Crunch.nam'), await getGuitarPhrase(4, 6)]
    const [loud] = await runMatchCommand(recording, { di: scaleSignal(di, 0.7), library })
    const [quiet] = await runMatchCommand(recording, { di: scaleSignal(di, 0.35), library })
    expect(quiet.inputDb - loud.inputDb).toBe(6)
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

  test('an impulse response in the library is chosen if it made the recording', async () => {
    const recording = addEcho(await recordCapture(library['Lead.nam'], riff))
    const response = encodeMono(addEcho(createImpulse({ seconds: 0.02 })))
    const [first] = await runMatchCommand(recording, {
      library: { ...library, 'Comb.wav': response },
    })
    expect(first.cabinet).toBe('Comb.wav')
  })

  test('a response that eight bands cannot follow gets a second EQ', async () => {
    const eqs = [90, 1300].map((lowestHertz) =>
      createTestBlock('eq', writeEqBands(createZigzagBands(lowestHertz)))
    )
    const [first] = await runMatchCommand(await recordCapture(library['Lead.nam'], riff, eqs), {
      library,
    })
    expect(first.eq.length).toBeGreaterThan(8)
    expect(first.spectrumErrorDb).toBeLessThan(1.5)
  })

  test('another riff is brought within 1.5 dB of the recording', async () => {
    const di = await getGuitarPhrase(2, 4)
    const [first] = await runMatchCommand(await recordRiff('Lead.nam'), { library, di })
    expect(first.spectrumErrorDb).toBeLessThan(1.5)
  })
})
