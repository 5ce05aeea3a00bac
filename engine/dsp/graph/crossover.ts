import { Filter, FilterShape } from '../primitives/filter'

/** One channel of a fourth-order Linkwitz-Riley crossover, whose bands add up to an all-pass. */
export class Crossover {
  low: f32 = 0
  high: f32 = 0
  private firstLowPass: Filter = new Filter()
  private secondLowPass: Filter = new Filter()
  private allPass: Filter = new Filter()

  setFrequency(hertz: f32): void {
    this.firstLowPass.configure(FilterShape.LowPass, hertz)
    this.secondLowPass.configure(FilterShape.LowPass, hertz)
    this.allPass.configure(FilterShape.AllPass, hertz)
  }

  /** Sets `low` and `high`. */
  splitSample(input: f32): void {
    this.low = this.secondLowPass.process(this.firstLowPass.process(input))
    this.high = this.allPass.process(input) - this.low
  }

  reset(): void {
    this.firstLowPass.reset()
    this.secondLowPass.reset()
    this.allPass.reset()
  }
}
