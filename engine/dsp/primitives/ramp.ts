import { storeLanes } from './lane-math'
import { clamp, convertMillisecondsToWholeFrames, getMaximum, getMinimum } from './math'

export const RAMP_MILLISECONDS: f32 = 10

/**
 * Moves a value to its target in a fixed number of frames, along a cubic that keeps the current
 * slope, never overshoots and arrives flat. A straight line would click at its two corners.
 */
export class Ramp {
  value: f32
  target: f32
  private frameCount: i32
  private frameFraction: f32
  private remainingFrames: i32 = 0
  private squareCoefficient: f32 = 0
  private cubeCoefficient: f32 = 0

  constructor(initialValue: f32 = 0, milliseconds: f32 = RAMP_MILLISECONDS) {
    const frameCount = max(1, convertMillisecondsToWholeFrames(milliseconds))
    this.value = initialValue
    this.target = initialValue
    this.frameCount = frameCount
    this.frameFraction = f32(1) / f32(frameCount)
  }

  setTarget(target: f32): void {
    if (target === this.target) return
    const distance = this.value - target
    const remaining = f32(this.remainingFrames) * this.frameFraction
    const currentSlope =
      remaining * (this.squareCoefficient * 2 + this.cubeCoefficient * 3 * remaining)
    // A cubic is monotonic while its initial slope is between 0 and 3 times its mean slope.
    const slope = clamp(currentSlope, getMinimum(distance * 3, 0), getMaximum(distance * 3, 0))
    this.squareCoefficient = distance * 3 - slope
    this.cubeCoefficient = slope - distance * 2
    this.remainingFrames = this.frameCount
    this.target = target
  }

  jumpToTarget(): void {
    this.value = this.target
    this.remainingFrames = 0
  }

  jumpToValue(value: f32): void {
    this.target = value
    this.jumpToTarget()
  }

  isMoving(): bool {
    return this.remainingFrames > 0
  }

  /** Advances by one frame. */
  getNextValue(): f32 {
    return this.remainingFrames > 0 ? this.skipFrames(1) : this.value
  }

  /** Returns exactly what the last of `frameCount` calls to `getNextValue` would. */
  skipFrames(frameCount: i32): f32 {
    this.remainingFrames = max(0, this.remainingFrames - frameCount)
    const remaining = f32(this.remainingFrames) * this.frameFraction
    const curvature = this.squareCoefficient + this.cubeCoefficient * remaining
    this.value = this.target + remaining * remaining * curvature
    return this.value
  }

  /** The next four values. Advances by four frames, or by `availableFrames` if that is fewer. */
  getNextLanes(availableFrames: i32): v128 {
    return this.remainingFrames > 0 ? this.advanceLanes(availableFrames) : f32x4.splat(this.value)
  }

  /** Writes the next `frameCount` values. The length of `values` must be a multiple of 4. */
  fillBuffer(values: StaticArray<f32>, frameCount: i32): void {
    for (let frame = 0; frame < frameCount; frame += 4) {
      storeLanes(values, frame, this.getNextLanes(frameCount - frame))
    }
  }

  private advanceLanes(availableFrames: i32): v128 {
    let lanes = f32x4.splat(0)
    for (let lane = 0; lane < 4; lane++) {
      const value = lane < availableFrames ? this.skipFrames(1) : this.value
      lanes = v128.shuffle<f32>(lanes, f32x4.splat(value), 1, 2, 3, 4)
    }
    return lanes
  }
}
