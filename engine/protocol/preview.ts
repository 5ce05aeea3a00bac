/** The highest gain of a preview, +40 dB. */
export const MAX_PREVIEW_GAIN = 100

/** A preview is paged audio at `ANALYSIS_SAMPLE_RATE`, and frames are counted at that rate. */
export enum PreviewCommand {
  /** The payloads of these two are in paged-audio.ts. Opening also stops playback. */
  Open = 0xa00,
  WritePage,
  /** startFrame, endFrame, f32 gain, isSolo. Plays the range once. Solo mutes everything else. */
  Play,
}

export enum PreviewEvent {
  PageRequested = 0xa00,
  /** frame */
  PositionChanged,
  Ended,
}
