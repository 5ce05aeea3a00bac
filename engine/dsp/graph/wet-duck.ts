import { MAX_CHUNK_FRAMES } from '../../protocol/limits'
import { dryInput } from '../context'
import { EnvelopeFollower } from '../primitives/envelope-follower'
import { clamp, convertDecibelsToGain } from '../primitives/math'
import { Ramp } from '../primitives/ramp'
import { isSettledAt, moveRamp } from './stereo-buffer'

/** Ducking starts at an input of -54 dBFS and is complete at -40 dBFS. */
const START_LEVEL: f32 = 0.002
const FULL_LEVEL: f32 = 0.01
const ATTACK_MILLISECONDS: f32 = 10
/** The release setting is the time to recover by 95%. */
const TIME_CONSTANTS_PER_RELEASE: f32 = 3

let reduction: f32 = 0
let releaseMilliseconds: f32 = 400

export function configureWetDuck(depthDb: f32, milliseconds: f32): void {
  reduction = 1 - convertDecibelsToGain(-depthDb)
  releaseMilliseconds = milliseconds
}

/** Lowers a path's delays and reverbs while its input is being played. */
export class WetDuck {
  private gains: StaticArray<f32> = new StaticArray<f32>(MAX_CHUNK_FRAMES)
  private depth: Ramp = new Ramp(0)
  private inputLevel: EnvelopeFollower = new EnvelopeFollower(1, 10)
  private activity: EnvelopeFollower = new EnvelopeFollower(
    ATTACK_MILLISECONDS,
    releaseMilliseconds
  )

  /** Returns null while the Wet Duck is off. */
  computeGains(frameCount: i32, isResuming: bool): StaticArray<f32> | null {
    moveRamp(this.depth, reduction, isResuming)
    const isOff = isSettledAt(this.depth, 0)
    if (isOff || isResuming) {
      this.inputLevel.reset()
      this.activity.reset()
    }
    if (isOff) return null
    this.activity.setRelease(releaseMilliseconds / TIME_CONSTANTS_PER_RELEASE)
    for (let frame = 0; frame < frameCount; frame++) {
      const level = this.inputLevel.processSample(dryInput[frame])
      const playing = clamp((level - START_LEVEL) / (FULL_LEVEL - START_LEVEL), 0, 1)
      this.gains[frame] = 1 - this.depth.getNextValue() * this.activity.processSample(playing)
    }
    this.inputLevel.flushDenormals()
    this.activity.flushDenormals()
    return this.gains
  }
}
