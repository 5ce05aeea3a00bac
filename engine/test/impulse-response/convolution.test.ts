import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { createOfflineTransport } from '../../node/offline-transport'
import { encodeWav } from '../../src/audio-file/encode-wav'
import { prepareImpulseResponse } from '../../src/impulse-response/prepare-impulse-response'
import {
  measureConvolutionErrorDecibels,
  renderImpulseResponse,
} from '../support/impulse-responses'
import { renderBlock } from '../support/render-block'
import { concatenateSignals, createImpulse, createNoise, createSilence } from '../support/signals'

const MAX_ERROR_DECIBELS = -120

describe('a raw impulse response', () => {
  it.each([1, 37, 128, 4096])(
    'of 2 s matches the direct form in blocks of %i',
    async (blockSize) => {
      const channels = [createNoise({ seconds: 2, seed: 2 }), createNoise({ seconds: 2, seed: 3 })]
      const input = createNoise({ seconds: 2.3 })
      await expectDirectForm(channels, [input, input], blockSize)
    }
  )

  it('matches the direct form at lengths around each partition boundary', async () => {
    const boundaries = fc.constantFrom(2, 64, 128, 1024, 1536, 8192, 12_288)
    const offsets = fc.integer({ min: -1, max: 1 })
    const blockSizes = fc.integer({ min: 16, max: 600 })
    const input = createNoise({ seconds: 0.4 })
    await fc.assert(
      fc.asyncProperty(boundaries, offsets, blockSizes, (boundary, offset, blockSize) =>
        expectDirectForm(
          [createNoise({ seed: 2 }).slice(0, boundary + offset)],
          [input, input],
          blockSize
        )
      ),
      { numRuns: 25 }
    )
  })

  it('answers in the frame of its input', async () => {
    const file = encodeWav({ sampleRate: 48_000, channels: [Float32Array.of(0.5, -0.25)] })
    const { left } = await renderImpulseResponse(file, createImpulse({ seconds: 0.01 }), {
      isRaw: true,
    })
    expect([...left.subarray(0, 3)]).toEqual([0.5, -0.25, 0])
  })

  it('keeps both channels when a mono input turns stereo', async () => {
    const [shared, left, right] = [3, 4, 5].map((seed) => createNoise({ seconds: 0.31, seed }))
    const inputs = [concatenateSignals(shared, left), concatenateSignals(shared, right)]
    await expectDirectForm([createNoise({ seconds: 0.3 })], inputs)
  })

  it('resumes correctly after a silence longer than itself', async () => {
    const burst = createNoise({ seconds: 0.41, seed: 2 })
    const input = concatenateSignals(burst, createSilence({ seconds: 0.77 }), burst)
    await expectDirectForm([createNoise({ seconds: 0.3 })], [input, input])
  })

  it('is refused by the engine if its resource is truncated', async () => {
    const file = encodeWav({ sampleRate: 48_000, channels: [createNoise({ seconds: 0.1 })] })
    const resource = await prepareImpulseResponse(
      file,
      { sampleRate: 48_000 },
      createOfflineTransport
    )
    const options = { params: { voicing: 'file' }, resource: resource.slice(0, -4) }
    await expect(renderBlock('cab', createImpulse({ seconds: 0.01 }), options)).rejects.toThrow()
  })
})

async function expectDirectForm(channels, inputs, blockSize = 128) {
  const file = encodeWav({ sampleRate: 48_000, channels })
  const { left, right } = await renderImpulseResponse(file, inputs, { isRaw: true, blockSize })
  expect(measureConvolutionErrorDecibels(left, inputs[0], channels[0])).toBeLessThan(
    MAX_ERROR_DECIBELS
  )
  expect(measureConvolutionErrorDecibels(right, inputs[1], channels.at(-1))).toBeLessThan(
    MAX_ERROR_DECIBELS
  )
}
