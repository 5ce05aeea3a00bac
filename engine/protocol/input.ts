/** Four bars at 120 BPM. Both riffs then repeat. */
export const RIFF_SECONDS = 8

export enum InputSource {
  Device,
  GuitarRiff,
  BassRiff,
  File,
}

export enum InputCommand {
  /** InputSource, the input channel that it replaces */
  SetSource = 0x300,
  /** The payloads of these two are in paged-audio.ts. */
  OpenFile,
  WriteFilePage,
  /** inputChannel. Sends a chirp to outputs 1 and 2, also while muted, and listens for it. */
  MeasureRoundTrip,
}

export enum InputEvent {
  FilePageRequested = 0x300,
  /** frameCount, f32 similarity of the best match from 0 to 1 */
  RoundTripMeasured,
}
