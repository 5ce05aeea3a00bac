import type { FrameSource } from '@tonekiln/engine/streaming/paged-audio'
import type { ByteSource } from '@tonekiln/rig/archive/byte-source'
import { UserError } from '@tonekiln/rig/user-error'

export interface DecodeOptions {
  sampleRate: number
  maxDurationSeconds: number
}

/** The file's first two channels. A phone can keep them outside the JavaScript heap. */
export interface DecodedAudio extends FrameSource {
  dispose(): void
}

export interface AudioDecoder {
  /** Uses the platform's codecs. An unreadable or over-long file rejects with a `UserError`. */
  decodeAudio(file: ByteSource, options: DecodeOptions): Promise<DecodedAudio>
  /**
   * Present where `decodeAudio` holds its result in memory. Reads `file` on demand until the result
   * is disposed of, and resolves to undefined for a format that cannot be read so.
   */
  streamAudio?(file: ByteSource, options: DecodeOptions): Promise<DecodedAudio | undefined>
}

export function checkDuration(durationSeconds: number, maxDurationSeconds: number): void {
  if (durationSeconds <= maxDurationSeconds) return
  throw new UserError(`This file is too long. Limit: ${maxDurationSeconds / 60} minutes`)
}
