import { TWO_PI, approximateSine } from '../../primitives/math'
import { FrameLayout } from './frame-layout'
import { Sinusoid } from './sinusoid'
import { Spectrum } from './spectrum'

const SPAN_BINS = 16
const BINS_BELOW_PEAK = 7
const STEPS_PER_BIN = 32

/** The spectrum that a steady sinusoid has through the analysis window, at any frequency. */
export class SinusoidTable {
  readonly rows: Spectrum = new Spectrum((STEPS_PER_BIN + 1) * SPAN_BINS)

  constructor(layout: FrameLayout) {
    const rise = f32(layout.riseFrames) / f32(layout.fftSize)
    const fall = f32(layout.fallFrames) / f32(layout.fftSize)
    for (let index = 0; index < this.rows.binCount; index++) {
      const fraction = f32(index / SPAN_BINS) / f32(STEPS_PER_BIN)
      const distance = f32((index % SPAN_BINS) - BINS_BELOW_PEAK) - fraction
      const real =
        integrateCosineHalf(rise, distance, 0.25) + integrateHannHalf(fall, distance, 0.25)
      const imaginary =
        integrateCosineHalf(rise, distance, 0) - integrateHannHalf(fall, distance, 0)
      this.rows.setBin(index, real, imaginary)
    }
  }

  /** The index in `rows` of what a unit sinusoid at `frequency`, in bins, puts into `bin`. */
  getIndex(frequency: f32, bin: i32): i32 {
    const wholeBins = i32(frequency)
    const row = i32((frequency - f32(wholeBins)) * f32(STEPS_PER_BIN) + 0.5)
    return row * SPAN_BINS + BINS_BELOW_PEAK + bin - wholeBins
  }

  addSinusoid(target: Spectrum, frequency: f32, real: f32, imaginary: f32): void {
    const firstBin = i32(frequency) - BINS_BELOW_PEAK
    const index = this.getIndex(frequency, firstBin)
    target.addBins(this.rows, index, index + SPAN_BINS, firstBin - index, real, imaginary)
  }

  /** Adds only the sinusoid's peak bin and those next to it, from `startBin` up to `endBin`. */
  addPeak(target: Spectrum, sinusoid: Sinusoid, startBin: i32, endBin: i32): void {
    const index = this.getIndex(sinusoid.frequency, sinusoid.bin)
    target.addBins(
      this.rows,
      index + max(-1, startBin - sinusoid.bin),
      index + min(2, endBin - sinusoid.bin),
      sinusoid.bin - index,
      sinusoid.real,
      sinusoid.imaginary
    )
  }
}

/** The integral of cos²(πt / 2·length) · sin(2π(frequency·t + phase)) from 0 to `length`. */
function integrateHannHalf(length: f32, frequency: f32, phase: f32): f32 {
  const cycles = frequency * length
  const sidebands = averageSine(cycles - 0.5, phase) + averageSine(cycles + 0.5, phase)
  return length * (averageSine(cycles, phase) * 0.5 + sidebands * 0.25)
}

/** The integral of cos(πt / 2·length) · sin(2π(frequency·t + phase)) from 0 to `length`. */
function integrateCosineHalf(length: f32, frequency: f32, phase: f32): f32 {
  const cycles = frequency * length
  return length * (averageSine(cycles - 0.25, phase) + averageSine(cycles + 0.25, phase)) * 0.5
}

/** The mean of a sine over `cycles`, starting at `phase`. */
function averageSine(cycles: f32, phase: f32): f32 {
  const half = cycles / 2
  const sinc: f32 = Mathf.abs(half) < 1e-3 ? 1 : approximateSine(half) / (TWO_PI * half)
  return sinc * approximateSine(phase + half)
}
