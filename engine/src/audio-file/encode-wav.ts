import { clamp } from '@tonekiln/rig/numbers'
import { WaveFile } from 'wavefile'
import type { AudioData } from './decode-wav'

export type SampleFormat = keyof typeof SAMPLE_FORMATS

const SAMPLE_FORMATS = {
  float32: { bitDepthCode: '32f', SampleArray: Float32Array, quantize: (sample: number) => sample },
  int16: {
    bitDepthCode: '16',
    SampleArray: Int16Array,
    quantize: (sample: number) => clamp(Math.round(sample * 2 ** 15), -(2 ** 15), 2 ** 15 - 1),
  },
}

export function encodeWav(
  { sampleRate, channels }: AudioData,
  format: SampleFormat = 'float32'
): Uint8Array {
  const { bitDepthCode, SampleArray, quantize } = SAMPLE_FORMATS[format]
  const interleaved = new SampleArray(channels.length * channels[0].length)
  channels.forEach((samples, channel) => {
    for (let frame = 0; frame < samples.length; frame++) {
      interleaved[frame * channels.length + channel] = quantize(samples[frame])
    }
  })
  const file = new WaveFile()
  // wavefile packs floats bit by bit, about 100 times slower than a typed array does.
  file.fromScratch(channels.length, sampleRate, bitDepthCode, [])
  file.data = { ...file.data, samples: new Uint8Array(interleaved.buffer) }
  return file.toBuffer()
}
