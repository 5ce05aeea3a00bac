import { Filter, FilterShape } from './filter'
import { Ramp } from './ramp'

/** A stereo Butterworth filter whose frequency ramps evenly in octaves. */
export class TunableFilter {
  private leftFilter: Filter = new Filter()
  private rightFilter: Filter = new Filter()
  private logFrequency: Ramp = new Ramp()

  constructor(private shape: FilterShape) {}

  setFrequency(hertz: f32): void {
    this.logFrequency.setTarget(Mathf.log(hertz))
  }

  reset(): void {
    this.logFrequency.jumpToTarget()
    this.advanceFrequency()
    this.leftFilter.reset()
    this.rightFilter.reset()
  }

  /** The outputs may be the inputs. */
  filterChunk(
    left: StaticArray<f32>,
    right: StaticArray<f32>,
    leftOutput: StaticArray<f32>,
    rightOutput: StaticArray<f32>,
    frameCount: i32
  ): void {
    for (let frame = 0; frame < frameCount; frame++) {
      if (this.logFrequency.isMoving()) this.advanceFrequency()
      leftOutput[frame] = this.leftFilter.process(left[frame])
      rightOutput[frame] = this.rightFilter.process(right[frame])
    }
  }

  private advanceFrequency(): void {
    const hertz = Mathf.exp(this.logFrequency.getNextValue())
    this.leftFilter.configure(this.shape, hertz)
    this.rightFilter.configure(this.shape, hertz)
  }
}
