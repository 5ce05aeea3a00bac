import { convertDecibelsToGain } from '../../primitives/math'

/** At this decay rate, a decay time of 2 s, a tank's output is as loud as its input. */
const REFERENCE_DECIBELS_PER_SECOND: f32 = 30
/** A real room gains 3 dB when its decay time doubles; this exponent leaves 1 dB of that. */
const LOUDNESS_EXPONENT: f32 = 0.17

/** The part of a reverb that stores the sound. */
export abstract class Tank {
  /** `damping`, from 0 to 1, shortens the decay of the treble. */
  abstract setDecay(decibelsPerSecond: f32, damping: f32): void

  abstract reset(): void

  /** Replaces the frames from `startFrame` up to `endFrame` with their reverberation. */
  abstract processFrames(
    left: StaticArray<f32>,
    right: StaticArray<f32>,
    startFrame: i32,
    endFrame: i32
  ): void

  setModulation(_amount: f32): void {}

  setShimmer(_amount: f32): void {}
}

/** The input gain that offsets the build-up of energy in a feedback loop. */
export function computeInputGain(loopSeconds: f32, decibelsPerSecond: f32): f32 {
  const loopGain = convertDecibelsToGain(-decibelsPerSecond * loopSeconds)
  return Mathf.sqrt(f32(1) - loopGain * loopGain) * computeLoudness(decibelsPerSecond)
}

/** The gain from a tank's input to its output, for steady noise. */
export function computeLoudness(decibelsPerSecond: f32): f32 {
  return Mathf.pow(REFERENCE_DECIBELS_PER_SECOND / decibelsPerSecond, LOUDNESS_EXPONENT)
}
