import { StereoBuffer } from '../../graph/stereo-buffer'
import { getImaginaryIndex, getRealIndex, getSpectrumLength } from '../../primitives/fft'
import { loadLanes, scaleLanes, storeLanes } from '../../primitives/lane-math'
import { multiplyAdd } from '../../primitives/lanes'

/** A bin belongs to an attack if its power rises by this factor. */
const ATTACK_POWER_RATIO: f32 = 2
const SILENT_MAGNITUDE: f64 = 1e-20

/**
 * The phase that a vocoder adds to each bin, as unit phasors. Both channels get the same, which
 * keeps the stereo image, and so do the bins around a peak (Laroche and Dolson's phase locking).
 */
export class PhaseRotations {
  private phasors: StaticArray<f32>
  private powers: StaticArray<f32>

  constructor(windowFrames: i32) {
    this.phasors = new StaticArray<f32>(getSpectrumLength(windowFrames))
    this.powers = new StaticArray<f32>(windowFrames / 2)
  }

  reset(): void {
    this.fillBins(0, this.powers.length, 1, 0)
  }

  /**
   * `reference` is the window one hop before `current`. Turning it into phase with `previous`, as
   * that was played, makes `current` continue `previous`.
   */
  advance(previous: StereoBuffer, reference: StereoBuffer, current: StereoBuffer): void {
    const powers = this.powers
    const lastBin = powers.length - 1
    for (let bin = 0; bin < lastBin; bin += 4) storeLanes(powers, bin, getPowerLanes(current, bin))
    for (let firstBin = 1; firstBin <= lastBin;) {
      let peakBin = firstBin
      while (peakBin < lastBin && powers[peakBin + 1] > powers[peakBin]) peakBin++
      let troughBin = peakBin
      while (troughBin < lastBin && powers[troughBin + 1] <= powers[troughBin]) troughBin++
      this.advancePeak(previous, reference, peakBin, firstBin, troughBin + 1)
      firstBin = troughBin + 1
    }
  }

  /** Gives the bins of an attack their original phases. Held notes keep theirs. */
  resetAttackBins(before: StereoBuffer, after: StereoBuffer): void {
    const phasors = this.phasors
    for (let bin = 0; bin < this.powers.length; bin += 4) {
      const threshold = scaleLanes(getPowerLanes(before, bin), ATTACK_POWER_RATIO)
      const isAttack = f32x4.gt(getPowerLanes(after, bin), threshold)
      const reals = v128.bitselect(f32x4.splat(1), loadLanes(phasors, bin * 2), isAttack)
      storeLanes(phasors, bin * 2, reals)
      storeLanes(phasors, bin * 2 + 4, v128.andnot(loadLanes(phasors, bin * 2 + 4), isAttack))
    }
  }

  /** Bins from `endBin`, a multiple of 4, become silent. */
  rotateSpectrum(source: StaticArray<f32>, target: StaticArray<f32>, endBin: i32): void {
    for (let index = 0; index < endBin * 2; index += 8) {
      const real = loadLanes(source, index)
      const imaginary = loadLanes(source, index + 4)
      const cosine = loadLanes(this.phasors, index)
      const sine = loadLanes(this.phasors, index + 4)
      storeLanes(target, index, f32x4.sub(f32x4.mul(real, cosine), f32x4.mul(imaginary, sine)))
      storeLanes(target, index + 4, multiplyAdd(real, sine, f32x4.mul(imaginary, cosine)))
    }
    target.fill(0, endBin * 2)
  }

  private advancePeak(
    previous: StereoBuffer,
    reference: StereoBuffer,
    peakBin: i32,
    startBin: i32,
    endBin: i32
  ): void {
    const real = getRealIndex(peakBin)
    const imaginary = getImaginaryIndex(peakBin)
    const stepReal =
      sumProducts(previous, real, reference, real) +
      sumProducts(previous, imaginary, reference, imaginary)
    const stepImaginary =
      sumProducts(previous, imaginary, reference, real) -
      sumProducts(previous, real, reference, imaginary)
    const cosine = stepReal * this.phasors[real] - stepImaginary * this.phasors[imaginary]
    const sine = stepImaginary * this.phasors[real] + stepReal * this.phasors[imaginary]
    const magnitude = Math.sqrt(cosine * cosine + sine * sine)
    if (magnitude < SILENT_MAGNITUDE) this.fillBins(startBin, endBin, 1, 0)
    else this.fillBins(startBin, endBin, f32(cosine / magnitude), f32(sine / magnitude))
  }

  private fillBins(startBin: i32, endBin: i32, cosine: f32, sine: f32): void {
    for (let bin = startBin; bin < endBin; bin++) {
      this.phasors[getRealIndex(bin)] = cosine
      this.phasors[getImaginaryIndex(bin)] = sine
    }
  }
}

/** Of both channels together, for four bins from a multiple of 4. */
function getPowerLanes(spectra: StereoBuffer, bin: i32): v128 {
  return f32x4.add(
    getChannelPowerLanes(spectra.left, bin),
    getChannelPowerLanes(spectra.right, bin)
  )
}

function getChannelPowerLanes(spectrum: StaticArray<f32>, bin: i32): v128 {
  const real = loadLanes(spectrum, bin * 2)
  const imaginary = loadLanes(spectrum, bin * 2 + 4)
  return multiplyAdd(real, real, f32x4.mul(imaginary, imaginary))
}

function sumProducts(
  first: StereoBuffer,
  firstIndex: i32,
  second: StereoBuffer,
  secondIndex: i32
): f64 {
  return (
    f64(first.left[firstIndex]) * second.left[secondIndex] +
    f64(first.right[firstIndex]) * second.right[secondIndex]
  )
}
