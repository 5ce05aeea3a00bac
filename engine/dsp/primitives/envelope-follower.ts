import { computeDecayFactor, flushDenormal } from './math'

/** Follows a signal's magnitude. Call `flushDenormals` once per chunk. */
export class EnvelopeFollower {
  level: f32 = 0
  private attackFactor: f32
  private releaseFactor: f32

  /** Both times are time constants: the level covers 63% of a step in that time. */
  constructor(attackMilliseconds: f32, releaseMilliseconds: f32) {
    this.attackFactor = computeDecayFactor(attackMilliseconds)
    this.releaseFactor = computeDecayFactor(releaseMilliseconds)
  }

  setAttack(milliseconds: f32): void {
    this.attackFactor = computeDecayFactor(milliseconds)
  }

  setRelease(milliseconds: f32): void {
    this.releaseFactor = computeDecayFactor(milliseconds)
  }

  /** Rectifies `input` and returns the new level. */
  processSample(input: f32): f32 {
    const magnitude = Mathf.abs(input)
    const factor = magnitude > this.level ? this.attackFactor : this.releaseFactor
    this.level = this.level * factor + magnitude * (f32(1) - factor)
    return this.level
  }

  flushDenormals(): void {
    this.level = flushDenormal(this.level)
  }

  reset(): void {
    this.level = 0
  }
}
