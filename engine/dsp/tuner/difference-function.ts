import { loadLanes, offsetLanes, scaleLanes, storeLanes } from '../primitives/lane-math'
import { flushDenormal, flushDenormalLanes } from '../primitives/math'
import { SampleHistory } from './sample-history'

const MIN_HERTZ: f32 = 25.5
const WINDOW_SECONDS: f32 = 0.03

/**
 * The difference function of YIN (de Cheveigné and Kawahara) under an exponential window. Every
 * sample updates every lag, so the cost is the same in each block.
 */
export class DifferenceFunction {
  /** For each lag, 1 minus the normalized correlation, as of `updateAperiodicities`. */
  readonly aperiodicities: StaticArray<f32>
  private differences: StaticArray<f32>
  /** The windowed sum of squares after each sample. */
  private energies: SampleHistory = new SampleHistory()
  private decay: f32

  constructor(rate: f32) {
    const lagCount = (i32(rate / MIN_HERTZ) + 8) & ~3
    this.differences = new StaticArray<f32>(lagCount)
    this.aperiodicities = new StaticArray<f32>(lagCount)
    this.decay = Mathf.exp(f32(-1) / (WINDOW_SECONDS * rate))
  }

  /** The mean square of the signal under the window. */
  get power(): f32 {
    return this.energies.getSample(0) * (f32(1) - this.decay)
  }

  reset(): void {
    this.energies.clear()
    this.differences.fill(0)
  }

  addNewestSample(history: SampleHistory): void {
    const samples = history.samples
    const start = history.newestIndex
    const newest = samples[start]
    const differences = this.differences
    const decay = this.decay
    for (let lag = 0, lagCount = differences.length; lag < lagCount; lag += 4) {
      const steps = offsetLanes(loadLanes(samples, start + lag), -newest)
      const earlier = scaleLanes(loadLanes(differences, lag), decay)
      storeLanes(differences, lag, f32x4.add(earlier, f32x4.mul(steps, steps)))
    }
    this.energies.addSample(flushDenormal(this.energies.getSample(0) * decay + newest * newest))
  }

  /** Removes the part of each difference that is only a change of level, as in a decay. */
  updateAperiodicities(): void {
    const energies = this.energies
    const level = Mathf.sqrt(energies.getSample(0))
    // Gives 1 at a lag that reaches back into silence.
    const epsilon: f32 = level * level * 1e-4
    for (let lag = 0; lag < this.differences.length; lag += 4) {
      const differences = flushDenormalLanes(loadLanes(this.differences, lag))
      const levels = f32x4.sqrt(loadLanes(energies.samples, energies.newestIndex + lag))
      const levelSteps = offsetLanes(levels, -level)
      const residuals = f32x4.sub(differences, f32x4.mul(levelSteps, levelSteps))
      const scales = offsetLanes(scaleLanes(levels, level * 2), epsilon)
      storeLanes(this.differences, lag, differences)
      storeLanes(this.aperiodicities, lag, f32x4.div(offsetLanes(residuals, epsilon), scales))
    }
  }
}
