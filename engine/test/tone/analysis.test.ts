import { describe, expect, test } from 'vitest'
import { JOB_CONTEXT } from '../../node/capture-directory'
import { selectBands } from '../../src/analysis/bands'
import { getExcerpt, prepareClip } from '../../src/analysis/clips'
import { computeLoudnessLufs } from '../../src/analysis/levels'
import { compareLevels } from '../../src/analysis/match-level'
import { computeSpectrogramDistanceDb } from '../../src/analysis/spectrogram'
import { runAnalysis } from '../../src/analysis/tone-analyzer'
import { encodeFields } from '../../src/packets'
import { runTask } from '../../src/tasks'
import { estimateFrequency, measureRmsDecibels } from '../support/measurements'
import { createChainPreset, createTestBlock } from '../support/presets'
import {
  concatenateSignals,
  createSilence,
  createSine,
  DEFAULT_SAMPLE_RATE,
} from '../support/signals'
import { getGuitarPhrase } from '../support/tone'

const TONE = createSine(1000, { seconds: 3, amplitude: 10 ** (-23 / 20) })

const withAnalyzer = (analyze) => runAnalysis({}, JOB_CONTEXT, analyze)
const measureLoudness = async (samples) =>
  computeLoudnessLufs(await withAnalyzer((analyzer) => analyzer.measureLevels([samples])))
const prepareRiff = (channels, sampleRate = DEFAULT_SAMPLE_RATE) =>
  prepareClip({ channels, sampleRate, role: 'riff' }, JOB_CONTEXT)

async function measureSpectrogramChangeDb(block) {
  const dry = await getGuitarPhrase(0, 2)
  return withAnalyzer(async (analyzer) => {
    const [processed] = await analyzer.renderPreset(createChainPreset([block]), dry)
    return computeSpectrogramDistanceDb(
      await analyzer.computeSpectrogram(dry),
      await analyzer.computeSpectrogram(processed)
    )
  })
}

describe('measurements', () => {
  test('a stereo 1 kHz sine at -23 dBFS measures -23 LUFS', async () => {
    expect(await measureLoudness(TONE)).toBeCloseTo(-23, 0.7)
  })

  test('a long pause does not lower the loudness', async () => {
    const withPause = concatenateSignals(TONE, createSilence({ seconds: 6 }))
    expect(await measureLoudness(withPause)).toBeCloseTo(-23, 0)
  })

  test('silence has no loudness', async () => {
    expect(await measureLoudness(createSilence({ seconds: 1 }))).toBeUndefined()
  })

  test('the third-octave band of a sine has its RMS level', async () => {
    const spectrumDb = await withAnalyzer((analyzer) => analyzer.measureSpectrum([TONE]))
    expect(selectBands(spectrumDb, [1000, 1000])[0]).toBeCloseTo(measureRmsDecibels(TONE), 1)
  })

  test('an EQ leaves the spectrogram unchanged', async () => {
    const eq = createTestBlock('eq', { band3Gain: -9, band6Gain: 9 })
    expect(await measureSpectrogramChangeDb(eq)).toBeLessThan(0.3)
  })

  test('distortion changes the spectrogram', async () => {
    expect(
      await measureSpectrogramChangeDb(createTestBlock('drive', { voicing: 'fuzz' }))
    ).toBeGreaterThan(3)
  })

  test('levels are not compared on input that is only hum', async () => {
    const presets = [createChainPreset([]), createChainPreset([createTestBlock('drive')])]
    const input = createSine(60, { seconds: 1, amplitude: 0.001 })
    expect(
      await compareLevels(
        { presets, input, sampleRate: DEFAULT_SAMPLE_RATE, minInputDb: -40 },
        JOB_CONTEXT
      )
    ).toBeUndefined()
  })

  test.each([
    'align-signals',
    'analyze-windows',
    'compute-spectrogram',
    'measure-bands',
    'measure-levels',
    'resample-signal',
  ])('the task %s refuses a frame count beyond its input', async (name) => {
    const transport = await JOB_CONTEXT.createOfflineTransport(DEFAULT_SAMPLE_RATE)
    await expect(runTask(transport, name, encodeFields([48_000, 48_000]))).rejects.toThrow(
      'TaskFailed'
    )
  })
})

describe('clips', () => {
  test('a clip at 44.1 kHz keeps its pitch', async () => {
    const { samples } = await prepareRiff(
      [createSine(440, { seconds: 1, sampleRate: 44_100 })],
      44_100
    )
    expect(estimateFrequency(samples)).toBeCloseTo(440, 0)
  })

  test('an instrument on the right channel alone is found', async () => {
    const { samples } = await prepareRiff([createSilence({ seconds: 3 }), TONE])
    expect(measureRmsDecibels(samples)).toBeCloseTo(measureRmsDecibels(TONE))
  })

  test('the excerpt skips a silent start', async () => {
    const clip = await prepareRiff([concatenateSignals(createSilence({ seconds: 4 }), TONE)])
    expect(measureRmsDecibels(getExcerpt(clip))).toBeCloseTo(measureRmsDecibels(TONE))
  })

  test('silence is refused with advice', async () => {
    await expect(prepareRiff([createSilence({ seconds: 2 })])).rejects.toThrow(
      /silent.*Check your cable/
    )
  })

  test('half a second is refused as too short', async () => {
    await expect(prepareRiff([createSine(440, { seconds: 0.5 })])).rejects.toThrow(
      /too short.*at least 1 second/
    )
  })
})
