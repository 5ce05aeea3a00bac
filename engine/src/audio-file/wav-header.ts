import { UserError } from '@tonekiln/rig/user-error'
import { MAX_SAMPLE_RATE, MIN_SAMPLE_RATE } from '../../protocol/limits'

export interface WavHeader {
  sampleRate: number
  channelCount: number
  frameCount: number
  isFloat: boolean
  /** The size of a sample's container, of which `validBits` are significant. */
  bytesPerSample: number
  validBits: number
  /** Where the interleaved samples start in the file. */
  dataOffset: number
}

interface Chunk {
  start: number
  size: number
}

const FIRST_CHUNK_OFFSET = 12
export const CHUNK_HEADER_BYTES = 8
/** An encoder that cannot seek states about 2 or 4 GB; the chunk runs to the end of the file. */
const MIN_PLACEHOLDER_SIZE = 0x7fff_0000
const MAX_CHUNK_COUNT = 1000

export const BASIC_FORMAT_BYTES = 16
const EXTENSIBLE_FORMAT_BYTES = 40
export const PCM_FORMAT = 1
export const FLOAT_FORMAT = 3
const EXTENSIBLE_FORMAT = 0xfffe
const SAMPLE_SIZES_BY_FORMAT: Partial<Record<number, number[]>> = {
  [PCM_FORMAT]: [1, 2, 3, 4],
  [FLOAT_FORMAT]: [4, 8],
}

const TRUNCATED_MESSAGE = 'This WAV file is incomplete. Download or export it again.'
const DAMAGED_MESSAGE = 'This WAV file has a damaged header. Download or export it again.'

/**
 * Reads only the format and data chunks. wavefile's reader is not used: it takes extensible float
 * for integers, misaligns padded samples, and hangs on a damaged cue chunk. `bytes` may be
 * only the start of a file of `fileSize` bytes.
 */
export function readWavHeader(bytes: Uint8Array, fileSize = bytes.length): WavHeader {
  if (bytes.length === 0) throw new UserError('This file is empty.')
  if (!isWavFile(bytes)) throw new UserError('This is not a WAV file.')
  if (readTag(bytes, 0) !== 'RIFF') {
    throw new UserError('This is an RF64 or big-endian WAV file. Export it as a standard WAV file.')
  }
  const { start, size } = findChunk(bytes, bytes.length, 'fmt ')
  const format = readFormat(new DataView(bytes.buffer, bytes.byteOffset + start, size))
  const data = findChunk(bytes, fileSize, 'data')
  const frameCount = Math.floor(data.size / (format.channelCount * format.bytesPerSample))
  if (frameCount === 0) throw new UserError('This WAV file holds no audio.')
  return { ...format, frameCount, dataOffset: data.start }
}

export function isWavFile(bytes: Uint8Array): boolean {
  return readTag(bytes, 8) === 'WAVE'
}

function readTag(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4))
}

/** Ignores the RIFF size, which many programs write incorrectly. */
function findChunk(bytes: Uint8Array, fileSize: number, tag: string): Chunk {
  const file = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  let offset = FIRST_CHUNK_OFFSET
  for (let index = 0; index < MAX_CHUNK_COUNT; index++) {
    const start = offset + CHUNK_HEADER_BYTES
    if (start > bytes.length) throw new UserError(TRUNCATED_MESSAGE)
    const statedSize = file.getUint32(offset + 4, true)
    const size = statedSize >= MIN_PLACEHOLDER_SIZE ? fileSize - start : statedSize
    if (start + size > fileSize) throw new UserError(TRUNCATED_MESSAGE)
    if (readTag(bytes, offset) === tag) return { start, size }
    offset = start + size
    // Some programs omit the zero byte that pads an odd-sized chunk.
    if (size % 2 === 1 && bytes[offset] === 0) offset++
  }
  throw new UserError(DAMAGED_MESSAGE)
}

function readFormat(chunk: DataView): Omit<WavHeader, 'frameCount' | 'dataOffset'> {
  if (chunk.byteLength < BASIC_FORMAT_BYTES) throw new UserError(DAMAGED_MESSAGE)
  const isExtensible = chunk.getUint16(0, true) === EXTENSIBLE_FORMAT
  const channelCount = chunk.getUint16(2, true)
  if (channelCount === 0 || (isExtensible && chunk.byteLength < EXTENSIBLE_FORMAT_BYTES)) {
    throw new UserError(DAMAGED_MESSAGE)
  }
  const formatCode = chunk.getUint16(isExtensible ? 24 : 0, true)
  const sampleRate = chunk.getUint32(4, true)
  const bytesPerSample = readBytesPerSample(chunk, channelCount)
  const validBits = chunk.getUint16(isExtensible ? 18 : 14, true)

  const sampleSizes = SAMPLE_SIZES_BY_FORMAT[formatCode]
  if (!sampleSizes) {
    throw new UserError('This WAV file is compressed. Export it as PCM or floating point.')
  }
  if (!sampleSizes.includes(bytesPerSample)) throw new UserError(DAMAGED_MESSAGE)
  if (sampleRate < MIN_SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE) {
    throw new UserError(
      `This WAV file's sample rate is ${sampleRate} Hz. Limit: ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE} Hz.`
    )
  }
  const isFloat = formatCode === FLOAT_FORMAT
  return { sampleRate, channelCount, isFloat, bytesPerSample, validBits }
}

/** Programs miswrite the block alignment, so it decides only what the bit depth leaves open. */
function readBytesPerSample(chunk: DataView, channelCount: number): number {
  const alignedBytes = chunk.getUint16(12, true) / channelCount
  const packedBytes = Math.ceil(chunk.getUint16(14, true) / 8)
  const isPadded = packedBytes === 3 && alignedBytes === 4
  return isPadded || packedBytes === 0 ? alignedBytes : packedBytes
}
