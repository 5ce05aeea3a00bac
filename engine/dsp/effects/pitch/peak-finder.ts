import { loadLanes, storeLanes } from '../../primitives/lane-math'
import { sumLanes } from '../../primitives/lanes'
import { getMaximum } from '../../primitives/math'
import { Spectrum } from './spectrum'

export const MAX_PEAK_COUNT = 256

/** Peaks more than 70 dB under the frame's total power are ignored. */
const PEAK_POWER_RATIO: f32 = 1e-7
const SILENT_POWER: f32 = 1e-12
/** Of two peaks closer than 1 part in this many, a third of a semitone, the stronger counts. */
const PEAK_SPACING_DIVISOR = 48

export class PeakFinder {
  readonly bins: StaticArray<i32> = new StaticArray<i32>(MAX_PEAK_COUNT)
  count: i32 = 0
  private powers: StaticArray<f32>

  constructor(binCount: i32) {
    this.powers = new StaticArray<f32>(binCount)
  }

  findPeaks(spectrum: Spectrum): void {
    const powers = this.powers
    const threshold = getMaximum(this.measurePowers(spectrum) * PEAK_POWER_RATIO, SILENT_POWER)
    this.count = 0
    for (let bin = 1, endBin = powers.length - 4; bin < endBin; bin += 4) {
      const neighbours = f32x4.pmax(loadLanes(powers, bin - 1), loadLanes(powers, bin + 1))
      const limits = f32x4.pmax(neighbours, f32x4.splat(threshold))
      const peakLanes = i32x4.bitmask(f32x4.gt(loadLanes(powers, bin), limits))
      for (let bits = peakLanes; bits !== 0; bits &= bits - 1) this.addPeak(bin + ctz(bits))
    }
  }

  private addPeak(bin: i32): void {
    const lastBin = this.count > 0 ? this.bins[this.count - 1] : 0
    const isSeparate = (bin - lastBin) * PEAK_SPACING_DIVISOR > bin
    if (isSeparate && this.count < MAX_PEAK_COUNT) this.bins[this.count++] = bin
    else if (this.powers[bin] > this.powers[lastBin]) this.bins[this.count - 1] = bin
  }

  /** Returns the total. */
  private measurePowers(spectrum: Spectrum): f32 {
    let totals = f32x4.splat(0)
    for (let bin = 0; bin < spectrum.binCount; bin += 4) {
      const powers = spectrum.getPowerLanes(bin)
      storeLanes(this.powers, bin, powers)
      totals = f32x4.add(totals, powers)
    }
    return sumLanes(totals)
  }
}
