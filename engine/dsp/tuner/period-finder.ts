import { getMaximum, getMinimum } from '../primitives/math'

const MAX_HERTZ: f32 = 2200
const MAX_DIPS = 160
const NO_DIP = -1

// The depth of a dip is its aperiodicity: 0 where the signal repeats exactly.
const MAX_NEW_DEPTH: f32 = 0.11
const MAX_HELD_DEPTH: f32 = 0.25
/** A shorter period wins within this margin, so that other ringing strings are ignored. */
const DEPTH_MARGIN: f32 = 0.06
/** Twice the period wins if it is this much deeper, which reveals weak odd harmonics. */
const OCTAVE_DEPTH_FACTOR: f32 = 3
const OCTAVE_DEPTH_MARGIN: f32 = 0.008
/** How much of a dip's curvature the interpolated depth may lie above the true one. */
const INTERPOLATION_ERROR: f32 = 0.03
const SAME_NOTE_TOLERANCE: f32 = 0.03

/** Chooses a period, in samples, among the dips of the difference function. */
export class PeriodFinder {
  private periods: StaticArray<f32> = new StaticArray<f32>(MAX_DIPS)
  private depths: StaticArray<f32> = new StaticArray<f32>(MAX_DIPS)
  private dipCount: i32 = 0

  constructor(private rate: f32) {}

  collectDips(values: StaticArray<f32>): void {
    const lastLag = values.length - 3
    let lag = 1
    // The dip around lag 0 ends where the correlation turns negative.
    while (lag <= lastLag && values[lag] < 1) lag++
    lag = max(lag, i32(this.rate / MAX_HERTZ))
    for (this.dipCount = 0; lag <= lastLag && this.dipCount < MAX_DIPS; lag++) {
      const value = values[lag]
      if (value < 0.5 && value < values[lag - 1] && value <= values[lag + 1])
        this.addDip(values, lag)
    }
  }

  /** Returns 0 if the signal has no clear period. */
  findPeriod(): f32 {
    const depths = this.depths
    let deepest: f32 = 1
    for (let dip = 0; dip < this.dipCount; dip++) deepest = getMinimum(deepest, depths[dip])
    if (deepest > MAX_NEW_DEPTH) return 0
    let first = 0
    while (depths[first] > deepest + DEPTH_MARGIN) first++
    const octave = this.findDipNear(this.periods[first] * 2)
    const isOctaveDeeper =
      octave !== NO_DIP &&
      depths[octave] * OCTAVE_DEPTH_FACTOR + OCTAVE_DEPTH_MARGIN < depths[first]
    return this.periods[isOctaveDeeper ? octave : first]
  }

  /** The current period of the note that had `period`, or 0 if it has ended. */
  findPeriodNear(period: f32): f32 {
    const dip = this.findDipNear(period)
    return dip === NO_DIP ? 0 : this.periods[dip]
  }

  private findDipNear(period: f32): i32 {
    let nearDip = NO_DIP
    let deepest = MAX_HELD_DEPTH
    for (let dip = 0; dip < this.dipCount; dip++) {
      if (this.depths[dip] >= deepest || !isSameNote(this.periods[dip], period)) continue
      nearDip = dip
      deepest = this.depths[dip]
    }
    return nearDip
  }

  /** A high note's dip is a few lags wide, so its depth is read from a quartic through five. */
  private addDip(values: StaticArray<f32>, lag: i32): void {
    const nearSlope: f32 = (values[lag + 1] - values[lag - 1]) / 2
    const farSlope: f32 = (values[lag + 2] - values[lag - 2]) / 4
    const nearCurve: f32 = (values[lag + 1] + values[lag - 1] - values[lag] * 2) / 2
    const farCurve: f32 = (values[lag + 2] + values[lag - 2] - values[lag] * 2) / 8
    const offset = -nearSlope / (nearCurve * 2)
    const farWeight: f32 = (offset * offset - 1) / 3
    const slope = nearSlope + (farSlope - nearSlope) * farWeight
    const curve = nearCurve + (farCurve - nearCurve) * farWeight
    const depth = values[lag] + (slope + curve * offset) * offset
    this.periods[this.dipCount] = f32(lag) + offset
    this.depths[this.dipCount++] = getMaximum(depth - nearCurve * INTERPOLATION_ERROR, 0)
  }
}

export function isSameNote(period: f32, otherPeriod: f32): bool {
  return Mathf.abs(period - otherPeriod) < otherPeriod * SAME_NOTE_TOLERANCE
}
