import { OnsetDetector } from './onset-detector'
import { Timeline } from './timeline'

/** An attack further than this share of the window from its centre is inaudible in it. */
const LOCK_RADIUS_SHARE: f64 = 0.4
export const LOOKAHEAD_WINDOWS = 2

/**
 * Chooses where in the source each window lies. While a window holds an attack, the source moves at
 * its own speed, so that the attack is neither smeared nor doubled. The time between attacks makes
 * up the difference, and every attack lands on time.
 */
export class TimeMap {
  center: i64 = 0
  /** The attack that the windows follow, and whether the latest is the first to do so. */
  lockedOnset: i64 = 0
  isLockStart: bool = false
  private detector: OnsetDetector
  private lockRadius: f64

  constructor(
    timeline: Timeline,
    private windowFrames: i32,
    private hopFrames: i32
  ) {
    const lockRadius = f64(windowFrames) * LOCK_RADIUS_SHARE
    this.detector = new OnsetDetector(timeline, i32(lockRadius * 2))
    this.lockRadius = lockRadius
  }

  reset(evenCenter: f64, speed: f64): void {
    this.center = i64(evenCenter - speed * this.hopFrames)
    this.lockedOnset = i64.MIN_VALUE
    this.detector.reset(this.center)
  }

  /** `evenCenter` is where the next window would lie if all were stretched alike by `speed`. */
  advance(evenCenter: f64, speed: f64): void {
    const detector = this.detector
    detector.scanUntil(i64(evenCenter + Math.max(speed, 1) * LOOKAHEAD_WINDOWS * this.windowFrames))
    while (this.hasPassedFirstOnset(evenCenter, speed)) detector.removeFirst()
    this.isLockStart = false
    if (detector.count === 0) {
      return this.steerTowards(evenCenter + speed * this.windowFrames, this.windowFrames)
    }
    const onset = detector.onsets[0]
    const framesToOnset = (f64(onset) - evenCenter) / speed
    if (framesToOnset > this.lockRadius) {
      return this.steerTowards(f64(onset) - this.lockRadius, framesToOnset - this.lockRadius)
    }
    this.isLockStart = onset !== this.lockedOnset
    this.center = this.isLockStart ? onset - i64(framesToOnset) : this.center + this.hopFrames
    this.lockedOnset = onset
  }

  private hasPassedFirstOnset(evenCenter: f64, speed: f64): bool {
    const detector = this.detector
    if (detector.count === 0) return false
    const distance = evenCenter - f64(detector.onsets[0])
    const isSecondNearer = detector.count > 1 && f64(detector.onsets[1]) - evenCenter < distance
    return distance > this.lockRadius * speed || isSecondNearer
  }

  /** Takes one hop on the straight line that reaches `targetCenter` after `outputFrames` more. */
  private steerTowards(targetCenter: f64, outputFrames: f64): void {
    const share = f64(this.hopFrames) / (outputFrames + this.hopFrames)
    this.center += i64(Math.round(Math.max(targetCenter - f64(this.center), 0) * share))
  }
}
