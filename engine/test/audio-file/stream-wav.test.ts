import { createByteSource } from '@tonekiln/rig/archive/byte-source'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { WaveFile } from 'wavefile'
import { decodeWav } from '../../src/audio-file/decode-wav'
import { encodeWav } from '../../src/audio-file/encode-wav'
import { openWavStream } from '../../src/audio-file/stream-wav'
import { createNoise } from '../support/signals'

const SAMPLE_RATE = 8000
const CHANNELS = [1, 2, 3].map((seed) =>
  createNoise({ seed, seconds: 0.1, sampleRate: SAMPLE_RATE })
)
const FLOAT_FILE = encodeWav({ sampleRate: SAMPLE_RATE, channels: CHANNELS })

test.each(['8', '16', '24', '32', '32f', '64'])(
  'any piece at bit depth %s equals that part of the first two decoded channels',
  async (bitDepth) => {
    const file = new WaveFile(FLOAT_FILE)
    file.toBitDepth(bitDepth)
    const { channels } = decodeWav(file.toBuffer(), { maxChannelCount: 2 })
    const { source } = await openWavStream(createByteSource(file.toBuffer()))
    await fc.assert(
      fc.asyncProperty(fc.nat(source.frameCount + 100), fc.nat(100), async (start, frameCount) => {
        const expected = channels.map((samples) => samples.subarray(start, start + frameCount))
        expect(await source.readFrames(start, frameCount)).toEqual(expected)
      }),
      { numRuns: 25 }
    )
  }
)

test('a non-finite sample is read as silence', async () => {
  const channels = [Float32Array.of(0.5, NaN, Infinity)]
  const file = createByteSource(encodeWav({ sampleRate: SAMPLE_RATE, channels }))
  const { source } = await openWavStream(file)
  expect(await source.readFrames(0, 3)).toEqual([Float32Array.of(0.5, 0, 0)])
})

test.each([
  ['another format', Buffer.from('OggS')],
  ['a WAV file that ends early', FLOAT_FILE.subarray(0, 1000)],
])('%s is left to the platform decoder', async (_, bytes) => {
  expect(await openWavStream(createByteSource(bytes))).toBeUndefined()
})
