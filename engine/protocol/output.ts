export const SPECTRUM_BAND_COUNT = 128
/** The centres of the first and last bands. Those between are spaced logarithmically. */
export const SPECTRUM_MIN_HERTZ = 20
export const SPECTRUM_MAX_HERTZ = 20000
export const SPECTRUM_FLOOR_DECIBELS = -120

export const NO_SPECTRUM_SOURCE = 0
export const GLOBAL_EQ_SPECTRUM_SOURCE = -1

export enum OutputCommand {
  /** isMuted */
  SetMuted = 0x200,
  /** isEnabled. A real-time instance refuses to turn it off. */
  SetLimiter,
  /** One f32 for each parameter of the EQ block */
  SetGlobalEq,
  /** nodeId, `GLOBAL_EQ_SPECTRUM_SOURCE` or `NO_SPECTRUM_SOURCE` */
  SetSpectrumSource,
}

export enum OutputEvent {
  /** f32 dspLoad, isLimiting, inputCount, outputCount, an f32 peak for each input and output */
  Meters = 0x200,
  /** An f32 level in dBFS for each band */
  Spectrum,
}

/** The output is silent while any reason holds, so that one feature cannot undo another's mute. */
export enum MuteReason {
  Client = 1,
  Tuner = 2,
}
