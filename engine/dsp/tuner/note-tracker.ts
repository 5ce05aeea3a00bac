import { getMaximum, getMinimum } from '../primitives/math'
import { isSameNote, PeriodFinder } from './period-finder'

/** Consecutive readings that must agree before a new note is reported. */
const CONFIRMATION_COUNT = 3
/** A note starts above -65 dBFS, which excludes mains hum, and is followed down to -80 dBFS. */
const MIN_NEW_POWER: f32 = 3e-7
const MIN_HELD_POWER: f32 = 1e-8
const ATTACK_RATIO: f32 = 2
// Fractions of the held note's peak power.
const DECAYED_RATIO: f32 = 0.3
const BACKGROUND_RATIO: f32 = 0.001
const HARMONIC_TOLERANCE: f32 = 0.02

/** Follows one note from its attack to its end, and ignores a partial that outlasts the others. */
export class NoteTracker {
  private heldPeriod: f32 = 0
  private wasInterrupted: bool = false
  private peakPower: f32 = 0
  /** The lowest power since the held note was last the clear choice. */
  private lowestPower: f32 = 0
  private candidatePeriod: f32 = 0
  private candidateCount: i32 = 0

  reset(): void {
    this.heldPeriod = 0
    this.lowestPower = 0
    this.candidateCount = 0
  }

  /** Returns the note's period in samples, or 0. */
  trackPeriod(finder: PeriodFinder, power: f32): f32 {
    const period: f32 = power > MIN_NEW_POWER ? finder.findPeriod() : 0
    this.candidateCount = isSameNote(period, this.candidatePeriod) ? this.candidateCount + 1 : 1
    this.candidatePeriod = period
    this.lowestPower = getMinimum(this.lowestPower, power)
    if (this.candidateCount >= CONFIRMATION_COUNT && !this.isResidue(period, power)) {
      this.peakPower = isSameNote(period, this.heldPeriod)
        ? getMaximum(this.peakPower, power)
        : power
      this.lowestPower = power
      this.heldPeriod = period
      this.wasInterrupted = false
      return period
    }
    const heldPeriod: f32 = power > MIN_HELD_POWER ? finder.findPeriodNear(this.heldPeriod) : 0
    if (heldPeriod > 0) this.heldPeriod = heldPeriod
    else this.wasInterrupted = true
    return heldPeriod
  }

  /** Whether `period` is only what the held note's decay has uncovered. */
  private isResidue(period: f32, power: f32): bool {
    if (power > this.lowestPower * ATTACK_RATIO) return false
    if (power < this.peakPower * BACKGROUND_RATIO) return true
    const hasDecayed = power < this.peakPower * DECAYED_RATIO
    return hasDecayed && !this.wasInterrupted && isHarmonicJump(period, this.heldPeriod)
  }
}

function isHarmonicJump(period: f32, heldPeriod: f32): bool {
  const ratio = period > heldPeriod ? period / heldPeriod : heldPeriod / period
  return ratio > 1.5 && Mathf.abs(ratio - Mathf.round(ratio)) < ratio * HARMONIC_TOLERANCE
}
