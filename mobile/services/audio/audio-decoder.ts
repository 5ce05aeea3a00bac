export interface DecodeOptions {
  sampleRate: number
  maxDurationSeconds: number
}

/** Decoded audio that is read in pieces, so that a phone can keep it outside the JavaScript heap. */
export interface DecodedAudio {
  readonly sampleRate: number
  /** 1 or 2: files with more channels give their first two. */
  readonly channelCount: number
  readonly frameCount: number
  /** One array per channel, shorter than `frameCount` only at the end of the audio. */
  readFrames(startFrame: number, frameCount: number): Promise<Float32Array[]>
  dispose(): void
}

export interface AudioDecoder {
  /** Uses the platform's codecs. An unreadable or over-long file rejects with a `UserError`. */
  decodeAudio(fileBytes: Uint8Array, options: DecodeOptions): Promise<DecodedAudio>
}
