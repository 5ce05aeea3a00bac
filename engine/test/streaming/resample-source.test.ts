import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createOfflineTransport } from '../../node/offline-transport'
import { createFrameSource } from '../../src/streaming/paged-audio'
import { resampleSource } from '../../src/streaming/resample-source'
import { measureErrorToSignalDecibels } from '../support/measurements'
import { createNoise, createSine } from '../support/signals'

const SOURCE_RATES = [8000, 22_050, 44_100, 96_000]

const transport = await createOfflineTransport(48_000)

test.each(SOURCE_RATES)('a tone at %i Hz keeps its pitch, phase and level', async (sampleRate) => {
  const source = createFrameSource([createSine(440, { sampleRate })])
  const [samples] = await resampleSource(source, sampleRate, transport).readFrames(9001, 4096)
  const expected = createSine(440).subarray(9001, 9001 + 4096)
  expect(measureErrorToSignalDecibels(samples, expected)).toBeLessThan(-80)
})

test.each(SOURCE_RATES)(
  'any piece of a %i Hz source equals that part of the whole',
  async (sampleRate) => {
    const channels = [1, 2].map((seed) => createNoise({ seconds: 0.203, sampleRate, seed }))
    const source = resampleSource(createFrameSource(channels), sampleRate, transport)
    const whole = await source.readFrames(0, source.frameCount)
    await fc.assert(
      fc.asyncProperty(fc.nat(source.frameCount + 1000), fc.nat(500), async (start, frameCount) => {
        const expected = whole.map((samples) => samples.subarray(start, start + frameCount))
        expect(await source.readFrames(start, frameCount)).toEqual(expected)
      }),
      { numRuns: 25 }
    )
  }
)
