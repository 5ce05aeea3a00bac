import { BUTTERWORTH_Q, Filter, FilterShape } from '../primitives/filter'

/** The frequency weighting of ITU-R BS.1770. */
export class KWeighting {
  private highPass: Filter = new Filter()
  private shelf: Filter = new Filter()

  constructor() {
    this.highPass.configure(FilterShape.HighPass, 38, 0.5)
    this.shelf.configure(FilterShape.HighShelf, 1500, BUTTERWORTH_Q, 4)
  }

  process(sample: f32): f32 {
    return this.shelf.process(this.highPass.process(sample))
  }
}
