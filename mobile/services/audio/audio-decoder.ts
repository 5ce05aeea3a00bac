import type { FrameSource } from '@tonekiln/engine/streaming/paged-audio'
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
  decodeAudio(fileBytes: Uint8Array, options: DecodeOptions): Promise<DecodedAudio>
}

export function checkDuration(durationSeconds: number, maxDurationSeconds: number): void {
  if (durationSeconds <= maxDurationSeconds) return
  throw new UserError(`This file is too long. Limit: ${maxDurationSeconds / 60} minutes`)
}
