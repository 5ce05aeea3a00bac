import { Equalizer } from '../../equalizer/equalizer'
import { createChunkBuffer } from '../../primitives/lane-math'
import { convertDecibelsToGain } from '../../primitives/math'
import { multiplySamples } from '../../primitives/samples'
import { CabinetDesign } from './cabinets'
import { Speaker } from './speaker'

export class FilteredSpeaker extends Speaker {
  private equalizer: Equalizer
  private makeupGains: StaticArray<f32> = createChunkBuffer()

  constructor(design: CabinetDesign) {
    super()
    this.equalizer = new Equalizer(design.filters.length)
    this.makeupGains.fill(convertDecibelsToGain(design.makeupDb))
    for (let band = 0; band < design.filters.length; band++) {
      const filter = design.filters[band]
      this.equalizer.setBand(band, filter.shape, filter.hertz, filter.q, filter.gainDb)
    }
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    this.equalizer.process(left, right, frameCount)
    multiplySamples(left, this.makeupGains, frameCount)
    multiplySamples(right, this.makeupGains, frameCount)
  }

  reset(): void {
    this.equalizer.reset()
  }
}
