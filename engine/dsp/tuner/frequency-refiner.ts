import { approximateSineLanes, offsetLanes, scaleLanes, storeLanes } from '../primitives/lane-math'
import { approximateSine } from '../primitives/math'
import { SampleHistory } from './sample-history'

const PARTIAL_COUNT = 4
const MIN_WINDOW_PERIODS = 3
const WINDOW_SECONDS: f32 = 0.06
const HOP_SECONDS: f32 = 0.025
/** Below this share of the energy, the lowest partials say nothing about the pitch. */
const MIN_ENERGY_SHARE: f64 = 0.01
/** 17 cents. A larger correction means that the windows reach back before the note. */
const MAX_CORRECTION: f64 = 0.01

/** One window's spectrum at the first four partials, a lane each. */
class PartialSums {
  real: v128 = f32x4.splat(0)
  imaginary: v128 = f32x4.splat(0)

  clear(): void {
    this.real = f32x4.splat(0)
    this.imaginary = f32x4.splat(0)
  }

  addSample(sample: f32, cosines: v128, sines: v128): void {
    this.real = f32x4.add(this.real, scaleLanes(cosines, sample))
    this.imaginary = f32x4.add(this.imaginary, scaleLanes(sines, sample))
  }
}

/**
 * Measures how far the lowest partials advance in phase between two windows. Unlike the period,
 * this is not pulled sharp by a string's stretched upper partials. The work is done in steps.
 */
export class FrequencyRefiner {
  private recent: PartialSums = new PartialSums()
  private earlier: PartialSums = new PartialSums()
  private crossSpectrum: StaticArray<f32> = new StaticArray<f32>(PARTIAL_COUNT * 2)
  private cyclesPerSample: f64 = 0
  private windowLength: i32 = 0
  private hopLength: i32 = 0
  private position: i32 = 0
  private energy: f32 = 0

  constructor(private rate: f32) {}

  /** Whole periods put the other partials in the nulls of the Hann window. */
  start(period: f32): void {
    const windowPeriods = max(MIN_WINDOW_PERIODS, i32((WINDOW_SECONDS * this.rate) / period))
    const hopPeriods = max(1, i32((HOP_SECONDS * this.rate) / period))
    this.cyclesPerSample = 1.0 / f64(period)
    this.windowLength = i32(Mathf.round(f32(windowPeriods) * period))
    this.hopLength = i32(Mathf.round(f32(hopPeriods) * period))
    this.position = 0
    this.energy = 0
    this.recent.clear()
    this.earlier.clear()
  }

  /** Works up to `fraction` of the window. `age` counts the samples added since `start`. */
  advance(history: SampleHistory, age: i32, fraction: f32): void {
    const end = i32(f32(this.windowLength) * fraction)
    for (let position = this.position; position < end; position++) {
      const halfWave = approximateSine(f32(position) / f32(this.windowLength * 2))
      const weight = halfWave * halfWave
      const cycles = f64(position) * this.cyclesPerSample
      const phases = scaleLanes(f32x4(1, 2, 3, 4), f32(cycles - Math.floor(cycles)))
      const sines = approximateSineLanes(phases)
      const cosines = approximateSineLanes(offsetLanes(phases, 0.25))
      const sample = history.getSample(age + position) * weight
      const earlierSample = history.getSample(age + position + this.hopLength) * weight
      this.recent.addSample(sample, cosines, sines)
      this.earlier.addSample(earlierSample, cosines, sines)
      this.energy += sample * sample
    }
    this.position = end
  }

  /** Valid once `advance` has reached a `fraction` of 1. */
  computeHertz(): f32 {
    this.computeCrossSpectrum()
    const hopCycles = f64(this.hopLength) * this.cyclesPerSample
    let weightedSum: f64 = 0
    let totalPower: f64 = 0
    for (let partial = 0; partial < PARTIAL_COUNT; partial++) {
      const real = this.crossSpectrum[partial]
      const imaginary = this.crossSpectrum[PARTIAL_COUNT + partial]
      const expectedCycles = hopCycles * f64(partial + 1)
      const excessCycles = f64(Mathf.atan2(imaginary, real)) / (2 * Math.PI) - expectedCycles
      const power = f64(Mathf.hypot(real, imaginary))
      weightedSum += (power * (excessCycles - Math.round(excessCycles))) / expectedCycles
      totalPower += power
    }
    // Under a Hann window, a sinusoid's power is a third of its energy times the window's length.
    const energyShare = (totalPower * 3) / (f64(this.energy) * f64(this.windowLength))
    const correction = weightedSum / totalPower
    const isReliable = energyShare > MIN_ENERGY_SHARE && Math.abs(correction) < MAX_CORRECTION
    return f32(this.cyclesPerSample * f64(this.rate) * (isReliable ? 1 + correction : 1.0))
  }

  private computeCrossSpectrum(): void {
    const recent = this.recent
    const earlier = this.earlier
    const real = f32x4.add(
      f32x4.mul(recent.real, earlier.real),
      f32x4.mul(recent.imaginary, earlier.imaginary)
    )
    const imaginary = f32x4.sub(
      f32x4.mul(recent.imaginary, earlier.real),
      f32x4.mul(recent.real, earlier.imaginary)
    )
    storeLanes(this.crossSpectrum, 0, real)
    storeLanes(this.crossSpectrum, PARTIAL_COUNT, imaginary)
  }
}
