/** A sixteenth note at 120 BPM. */
const STEP_SECONDS: f32 = 0.125

export const NOT_PLAYED = -1

export enum Technique {
  Pick,
  PalmMute,
  Strum,
  Bend,
  Vibrato,
}

/** One movement of the picking hand. */
export class Stroke {
  startSeconds: f32
  durationSeconds: f32
  technique: Technique
  /** From 0 to 1. */
  velocity: f32
  /** From the lowest string up. Strings past the end are not played. */
  frets: StaticArray<i32>

  constructor(
    step: i32,
    stepCount: i32,
    technique: Technique,
    velocity: f32,
    frets: StaticArray<i32>
  ) {
    this.startSeconds = f32(step) * STEP_SECONDS
    this.durationSeconds = f32(stepCount) * STEP_SECONDS
    this.technique = technique
    this.velocity = velocity
    this.frets = frets
  }

  getFret(stringIndex: i32): i32 {
    return stringIndex < this.frets.length ? this.frets[stringIndex] : NOT_PLAYED
  }
}

/** Positions are distances from the bridge, as fractions of the open string's length. */
export class Timbre {
  pluckPosition: f32 = 0
  pickupPosition: f32 = 0
  /** A full-velocity stroke rolls off above this: high for a pick, low for a finger. */
  attackHertz: f32 = 0
  /** The stiffness coefficient B in f(n) = n · f(1) · sqrt(1 + B · n²). */
  inharmonicity: f32 = 0
  /** The resonance of the pickup's coil with the cable. */
  resonanceHertz: f32 = 0
  gain: f32 = 0
}
