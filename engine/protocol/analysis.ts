/** Tone analysis always runs at this rate, so its results do not depend on the device. */
export const ANALYSIS_SAMPLE_RATE = 48000
export const MAX_ANALYSIS_FRAMES = 40 * ANALYSIS_SAMPLE_RATE

/** The third-octave bands from 40 Hz to 12.5 kHz. */
export const BAND_COUNT = 26
/** A fine spectrum divides each band into this many sub-bands. */
export const SUB_BANDS_PER_BAND = 3
/** 50 ms */
export const LEVEL_STEP_FRAMES = 2400

/** Offsets into the measurements of one level step. Powers are means over both channels. */
export enum LevelField {
  Peak,
  Power,
  KWeightedPower,
  /** The power of half the difference between the channels. */
  SidePower,
  Count,
}

export const WINDOW_FRAMES = 2048
export const WINDOW_HOP_FRAMES = 1024
/** The octaves from 125 Hz to 8 kHz. */
export const OCTAVE_COUNT = 6
/** A span is this many neighbouring octaves, and one starts at each octave that allows it. */
export const SPAN_OCTAVES = 3
export const SPAN_COUNT = OCTAVE_COUNT - SPAN_OCTAVES + 1

/** Offsets into the measurements of one window. */
export enum WindowField {
  /** These four have a value for each octave. */
  LevelDb = 0,
  FlatnessDb = 6,
  FluxDb = 12,
  KurtosisDb = 18,
  /** These three have a value for each span. */
  AsymmetryReal = 24,
  AsymmetryImaginary = 28,
  EnvelopeKurtosisDb = 32,
  BroadbandKurtosisDb = 36,
  Skewness,
  MaxAutocorrelation,
  MinAutocorrelation,
  Count,
}

export const SPECTROGRAM_BIN_COUNT = 256
export const SPECTROGRAM_STEPS_PER_DECIBEL = 4

/** A whole `bandIndex` gives the band's centre, and a half its edge. */
export function getBandHertz(bandIndex: number): number {
  return 1000 * Math.pow(10, (bandIndex - 14) / 10)
}
