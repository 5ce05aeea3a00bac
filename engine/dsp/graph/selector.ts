import { MAX_CHUNK_FRAMES } from '../../protocol/limits'
import { Ramp } from '../primitives/ramp'

/**
 * A discrete setting that changes by a crossfade from `previous` to `current`. A change that
 * arrives during a crossfade starts when that one ends.
 */
export class Selector {
  current: i32
  previous: i32
  requested: i32
  /** The share of `current` in each frame, while `advance` returns true. */
  readonly weights: StaticArray<f32> = new StaticArray<f32>(MAX_CHUNK_FRAMES)
  private progress: Ramp = new Ramp(1)

  constructor(value: i32) {
    this.current = value
    this.previous = value
    this.requested = value
  }

  jumpToRequested(): void {
    this.current = this.requested
    this.progress.jumpToTarget()
  }

  isSettledAt(value: i32): bool {
    return this.current === value && this.requested === value && !this.progress.isMoving()
  }

  /** Returns whether this chunk is part of a crossfade. */
  advance(frameCount: i32): bool {
    if (!this.progress.isMoving()) {
      if (this.requested === this.current) return false
      this.previous = this.current
      this.current = this.requested
      this.progress.jumpToValue(0)
      this.progress.setTarget(1)
    }
    this.progress.fillBuffer(this.weights, frameCount)
    return true
  }
}
