import { readFileSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, it } from 'vitest'
import { decodeWav } from '../../src/audio-file/decode-wav'
import { readImpulseResponse } from '../../src/impulse-response/read-impulse-response'
import {
  measureConvolutionErrorDecibels,
  renderImpulseResponse,
} from '../support/impulse-responses'
import { measureResponseDecibels } from '../support/measurements'
import { createImpulse, createNoise } from '../support/signals'

describe('corpus WAV files', () => {
  it.each([...listFiles('ir'), ...listFiles('wav-formats')])(
    '%s matches the direct form',
    async (path) => {
      const bytes = readFile(path)
      const { sampleRate, channels } = readImpulseResponse(bytes)
      const input = createNoise({ sampleRate, seconds: channels[0].length / sampleRate + 0.1 })
      const { left, right } = await renderImpulseResponse(bytes, input, {
        sampleRate,
        isRaw: true,
        blockSize: 37,
      })
      expect(measureConvolutionErrorDecibels(left, input, channels[0])).toBeLessThan(-120)
      expect(measureConvolutionErrorDecibels(right, input, channels.at(-1))).toBeLessThan(-120)
    }
  )

  it.each(listFiles('ir'))('%s has one tone and level at 44.1, 48 and 96 kHz', async (path) => {
    const responses = await Promise.all(
      [44_100, 48_000, 96_000].map(async (sampleRate) => {
        const impulse = createImpulse({ sampleRate, seconds: 2.1 })
        return {
          sampleRate,
          ...(await renderImpulseResponse(readFile(path), impulse, { sampleRate })),
        }
      })
    )
    for (const hertz of [100, 400, 1000, 3000, 10_000]) {
      const levels = responses.map(({ left, sampleRate }) =>
        measureResponseDecibels(left, hertz, sampleRate)
      )
      expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(0.1)
    }
  })

  it.each(listFiles('wav-formats').filter((path) => path.includes('24bit-4byte')))(
    '%s has the samples that its authors state',
    (path) => {
      const { channels } = decodeWav(readFile(path))
      expect(channels.map((samples) => [...samples].map((sample) => sample * 2 ** 23))).toEqual([
        [-96, 8_388_607],
        [23_052, -8_360_672],
      ])
    }
  )
})

function listFiles(directory) {
  return readdirSync(join(process.env.CORPUS_DIR, directory)).map((name) => join(directory, name))
}

function readFile(path) {
  return readFileSync(join(process.env.CORPUS_DIR, path))
}
