import { UserError } from '@tonekiln/rig/user-error'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { WaveFile } from 'wavefile'
import { decodeWav } from '../../src/audio-file/decode-wav'
import { encodeWav } from '../../src/audio-file/encode-wav'

const SAMPLES = [0.5, -0.25, -1, 0]
const INT16_DATA = createChunk(
  'data',
  Int16Array.from(SAMPLES, (sample) => sample * 2 ** 15)
)
const PLAIN_FILE = createFile(createFormatChunk(), INT16_DATA)

describe('decodeWav', () => {
  it.each([
    ['8', 2 ** 7, 2 ** 7],
    ['16', 2 ** 15, 0],
    ['24', 2 ** 23, 0],
    ['32', 2 ** 31, 0],
    ['32f', 1, 0],
    ['64', 1, 0],
  ])('reads bit depth %s as wavefile writes it', (bitDepth, scale, offset) => {
    const file = new WaveFile()
    file.fromScratch(
      1,
      44_100,
      bitDepth,
      SAMPLES.map((sample) => sample * scale + offset)
    )
    expect(decodeWav(file.toBuffer())).toEqual({
      sampleRate: 44_100,
      channels: [Float32Array.from(SAMPLES)],
    })
  })

  it.each([
    [
      'extensible float',
      createFile(
        createFormatChunk({ code: 3, bits: 32, validBits: 32 }),
        createChunk('data', Float32Array.from(SAMPLES))
      ),
    ],
    [
      'a padded odd-sized chunk',
      createFile(
        createChunk('junk', Buffer.from('odd')),
        Buffer.of(0),
        createFormatChunk(),
        INT16_DATA
      ),
    ],
    [
      'an unpadded odd-sized chunk',
      createFile(createFormatChunk(), createChunk('LIST', Buffer.from('odd')), INT16_DATA),
    ],
    ['data before the format', createFile(INT16_DATA, createFormatChunk())],
    [
      'a damaged chunk after the data',
      createFile(createFormatChunk(), INT16_DATA, createChunk('cue ', Int32Array.of(-1))),
    ],
    ['a wrong RIFF size', replaceUint32(PLAIN_FILE, 4, 1000)],
    ['an unknown data size', replaceUint32(PLAIN_FILE, 40, 0xffff_ffff)],
    ['the data size that SoX writes to a pipe', replaceUint32(PLAIN_FILE, 40, 0x7fff_effc)],
    [
      'the block alignment of a stereo file',
      createFile(createFormatChunk({ blockAlign: 4 }), INT16_DATA),
    ],
    ['too small a block alignment', createFile(createFormatChunk({ blockAlign: 1 }), INT16_DATA)],
    [
      '12 bits in each 2 bytes',
      createFile(createFormatChunk({ bits: 12, blockAlign: 2 }), INT16_DATA),
    ],
    ['an odd offset into its buffer', Buffer.concat([Buffer.of(0), PLAIN_FILE]).subarray(1)],
  ])('reads a file with %s', (_, bytes) => {
    expect([...decodeWav(bytes).channels[0]]).toEqual(SAMPLES)
  })

  it.each([
    ['below', (value) => value << 8],
    ['below with stray bits', (value) => (value << 8) | 1],
    ['above with zeros', (value) => value & 0xffffff],
    ['above with the sign', (value) => value],
  ])('reads 24-bit samples padded %s', (_, padSample) => {
    const values = [-97, 23_052, 8_388_607]
    const data = createChunk('data', Int32Array.from(values, padSample))
    const { channels } = decodeWav(createFile(createFormatChunk({ bits: 32, validBits: 24 }), data))
    expect([...channels[0]].map((sample) => Math.round(sample * 2 ** 23))).toEqual(values)
  })

  it('reads 24 bits in 4 bytes without the extensible form', () => {
    const data = createChunk(
      'data',
      Int32Array.from(SAMPLES, (sample) => sample * 2 ** 31)
    )
    const { channels } = decodeWav(createFile(createFormatChunk({ bits: 24, blockAlign: 4 }), data))
    expect([...channels[0]]).toEqual(SAMPLES)
  })

  it('skips channels and frames beyond its limits', () => {
    const channels = [1, 2, 3, 4].map((value) => new Float32Array(16).fill(value))
    const bytes = encodeWav({ sampleRate: 8000, channels })
    expect(decodeWav(bytes, { maxChannelCount: 2, maxSeconds: 0.001 }).channels).toEqual([
      channels[0].slice(0, 8),
      channels[1].slice(0, 8),
    ])
  })

  it.each([
    ['is empty', new Uint8Array()],
    ['not a WAV file', Buffer.from('<!doctype html><title>Sign in</title>')],
    ['big-endian', Buffer.concat([Buffer.from('RIFX'), PLAIN_FILE.subarray(4)])],
    ['no audio', createFile(createFormatChunk(), createChunk('data', Buffer.of()))],
    ['compressed', createFile(createFormatChunk({ code: 17 }), INT16_DATA)],
    ['damaged header', createFile(createFormatChunk({ bits: 0 }), INT16_DATA)],
    ['Limit: 8000 to 384000 Hz', replaceUint32(PLAIN_FILE, 24, 0)],
    ['not numbers', encodeWav({ sampleRate: 48_000, channels: [Float32Array.of(1, NaN)] })],
  ])('refuses a file with the reason "%s"', (reason, bytes) => {
    expect(() => decodeWav(bytes)).toThrow(reason)
  })

  it('reports a file that ends early as incomplete', () => {
    for (let length = 12; length < PLAIN_FILE.length; length++) {
      expect(() => decodeWav(PLAIN_FILE.subarray(0, length))).toThrow('incomplete')
    }
  })

  it('throws only UserError for a corrupted header', () => {
    fc.assert(
      fc.property(fc.nat(40), fc.nat(0xffff_ffff), (offset, value) => {
        try {
          return decodeWav(replaceUint32(PLAIN_FILE, offset, value)).channels[0].length > 0
        } catch (error) {
          return error instanceof UserError
        }
      })
    )
  })
})

describe('encodeWav', () => {
  it('round-trips floats exactly', () => {
    const samples = fc.float32Array({ minLength: 1, noNaN: true, noDefaultInfinity: true })
    fc.assert(
      fc.property(samples, (left) => {
        const audio = { sampleRate: 96_000, channels: [left, left.slice().reverse()] }
        expect(decodeWav(encodeWav(audio))).toEqual(audio)
      })
    )
  })

  it('writes a file that wavefile reads', () => {
    const channels = [Float32Array.of(0.5, -2), Float32Array.of(0.25, 1)]
    const file = new WaveFile(encodeWav({ sampleRate: 48_000, channels }))
    expect(file.getSamples(false, Float32Array)).toEqual(channels)
  })

  it('clips 16-bit samples instead of wrapping them', () => {
    const bytes = encodeWav({ sampleRate: 48_000, channels: [Float32Array.of(2, -2)] }, 'int16')
    expect([...new WaveFile(bytes).getSamples()]).toEqual([32_767, -32_768])
  })
})

function createFile(...chunks) {
  return createChunk('RIFF', Buffer.concat([Buffer.from('WAVE'), ...chunks]))
}

function createChunk(tag, { buffer, byteOffset, byteLength }) {
  const header = replaceUint32(Buffer.from(tag.padEnd(8)), 4, byteLength)
  return Buffer.concat([header, Buffer.from(buffer, byteOffset, byteLength)])
}

/** Mono at 8 kHz. `validBits` selects the extensible form. */
function createFormatChunk({ code = 1, bits = 16, validBits = 0, blockAlign = bits / 8 } = {}) {
  const fields = [1, 8000, 0, bits * 1000, 0, blockAlign, bits]
  const extension = [22, validBits, 0, 0, code, 0, 0, 0x10, 0x80, 0xaa00, 0x3800, 0x719b]
  return createChunk(
    'fmt ',
    Uint16Array.from(validBits ? [0xfffe, ...fields, ...extension] : [code, ...fields])
  )
}

function replaceUint32(bytes, offset, value) {
  const copy = Buffer.from(bytes)
  copy.writeUInt32LE(value, offset)
  return copy
}
