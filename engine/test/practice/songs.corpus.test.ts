import { chromium } from '@playwright/test'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { beforeAll, describe, expect, test } from 'vitest'
import { getLaunchOptions } from '../../../e2e/support/chromium'
import {
  computeSpectrum,
  findPeakIndex,
  measureErrorToSignalDecibels,
  measurePeak,
} from '../support/measurements'
import { createImpulses } from '../support/onsets'
import { renderTrack } from '../support/practice-engine'
import {
  concatenateSignals,
  DEFAULT_SAMPLE_RATE,
  scaleSignal,
  sliceSeconds,
} from '../support/signals'

const SONG_DIRECTORY = join(process.env.CORPUS_DIR, 'songs')
const EXCERPT_SECONDS = 8
const SETTINGS = [
  { keyShift: -3, tempoPct: 135 },
  { keyShift: 0, tempoPct: 50 },
  { keyShift: 7, tempoPct: 80 },
]

describe.each(readdirSync(SONG_DIRECTORY))('%s', (fileName) => {
  let channels

  beforeAll(async () => {
    // At half level, the output limiter stays out of the measurements.
    channels = (await decodeExcerpt(fileName)).map((samples) => scaleSignal(samples, 0.5))
  })

  test('is untouched at 0 semitones and 100%', async () => {
    const [, right] = await renderTrack(channels)
    expect(measureErrorToSignalDecibels(right, channels.at(-1))).toBe(-Infinity)
  })

  test.each(SETTINGS)('is within 3 cents at $keyShift st and $tempoPct%', async (fields) => {
    const [output] = await renderTrack(channels, fields)
    const error =
      measureShiftCents(channels[0], output, fields.keyShift * 100) - fields.keyShift * 100
    expect(Math.abs(error)).toBeLessThan(3)
  })

  test.each(SETTINGS)('ends within 0.1% at $keyShift st and $tempoPct%', async (fields) => {
    const endMark = createImpulses(48_000, [24_000])
    const [output] = await renderTrack(
      channels.map((samples) => concatenateSignals(samples, endMark)),
      fields
    )
    const expectedFrame = (channels[0].length + 24_000) / (fields.tempoPct / 100)
    const markFrame = findPeakIndex(output.fill(0, 0, expectedFrame - 9000))
    expect(Math.abs(markFrame / expectedFrame - 1)).toBeLessThan(0.001)
  })

  test.each([100, 80])(
    'is no rougher at the loop point than around it at %i%',
    async (tempoPct) => {
      const [output] = await renderTrack(channels, {
        tempoPct,
        isLooping: true,
        loopStart: 2.3,
        loopEnd: 3.7,
      })
      const curvature = output
        .slice(2)
        .map((sample, frame) => sample - 2 * output[frame + 1] + output[frame])
      const measureAround = (start, end) =>
        measurePeak(sliceSeconds(curvature, 370 / tempoPct + start, 370 / tempoPct + end))
      expect(measureAround(-0.015, 0.003)).toBeLessThan(
        Math.max(measureAround(-0.3, -0.015), measureAround(0.003, 0.3)) * 1.2
      )
    }
  )
})

/** With the browser's decoder, as the app does. */
async function decodeExcerpt(fileName) {
  const browser = await chromium.launch(getLaunchOptions())
  try {
    const page = await browser.newPage()
    return await page.evaluate(
      async ([encodedFile, sampleRate, seconds]) => {
        const { buffer } = Uint8Array.from(atob(encodedFile), (character) =>
          character.charCodeAt(0)
        )
        const audio = await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(buffer)
        return Array.from({ length: audio.numberOfChannels }, (_, channel) =>
          audio.getChannelData(channel).slice(0, seconds * sampleRate)
        )
      },
      [readFileSync(join(SONG_DIRECTORY, fileName), 'base64'), DEFAULT_SAMPLE_RATE, EXCERPT_SECONDS]
    )
  } finally {
    await browser.close()
  }
}

/** The shift within 50 cents of `expectedCents` at which the two spectra are most alike. */
function measureShiftCents(source, shifted, expectedCents) {
  const sourceLevels = computeCentLevels(source, 0)
  const shiftedLevels = computeCentLevels(shifted, expectedCents)
  const similarities = Float64Array.from({ length: 101 }, (_, index) =>
    sourceLevels
      .slice(50, -50)
      .reduce((sum, level, cent) => sum + level * shiftedLevels[cent + index], 0)
  )
  return expectedCents + findPeakIndex(similarities) - 50
}

/** The magnitude around each cent of four octaves from 200 Hz, moved up by `offsetCents`. */
function computeCentLevels(samples, offsetCents) {
  const { powers, binHertz } = computeSpectrum(samples)
  const getBin = (cent) => Math.round((200 * 2 ** ((cent + offsetCents) / 1200)) / binHertz)
  return Float64Array.from({ length: 4800 }, (_, cent) => {
    const band = powers.subarray(getBin(cent - 5), getBin(cent + 5) + 1)
    return Math.sqrt(band.reduce((sum, power) => sum + power) / band.length)
  })
}
