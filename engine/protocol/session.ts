// Messages of a native session (native/include/tonekiln-session.h), which the DSP core never sees.
// Each is alone in its packet.

export enum SessionCommand {
  /** frameCount, inputCount, outputCount, blockSize, then each input's f32 samples. Offline only. */
  Render = 0x7f00,
}

export enum SessionEvent {
  /** Each output's f32 samples. Empty if the request was invalid. */
  Rendered = 0x7f00,
  /** SessionState */
  StateChanged,
}

/** The last two states are final. */
export enum SessionState {
  Running,
  Suspended,
  Disconnected,
  Crashed,
}

/** The most frames in one `Render` command. */
export const MAX_RENDER_FRAMES = 65536
