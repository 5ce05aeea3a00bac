import { DelayVoicing } from '../../generated/parameters'
import { FilterShape } from '../../primitives/filter'
import {
  createChunkBuffer,
  loadLanes,
  saturateLanes,
  scaleLanes,
  storeLanes,
} from '../../primitives/lane-math'
import { convertMillisecondsToFrames } from '../../primitives/math'
import { Oscillator } from '../../primitives/oscillator'
import { Ramp } from '../../primitives/ramp'
import { TunableFilter } from '../../primitives/tunable-filter'
import { GLIDE_MILLISECONDS } from '../modulation/modulation-effect'
import { TapeWobble } from '../modulation/tape-wobble'

export const MAX_WOBBLE_MILLISECONDS: f32 = 2

class MediumDesign {
  lowestHertz: f32 = 0
  highestHertz: f32 = 0
  /** The level that the saturation approaches. */
  headroom: f32 = 0
  wobbleHertz: f32 = 0
  isTape: bool = false
}

/** What a bucket-brigade chip or a tape loop does to each repeat. */
export class DelayMedium {
  private highPass: TunableFilter = new TunableFilter(FilterShape.HighPass)
  private lowPass: TunableFilter = new TunableFilter(FilterShape.LowPass)
  private clockWobble: Oscillator = new Oscillator()
  private tapeWobble: TapeWobble = new TapeWobble()
  private wobbleFrames: Ramp = new Ramp(0, GLIDE_MILLISECONDS)
  private timeErrors: StaticArray<f32> = createChunkBuffer()

  constructor(private design: MediumDesign) {
    this.highPass.setFrequency(design.lowestHertz)
    this.lowPass.setFrequency(design.highestHertz)
    this.clockWobble.setFrequency(design.wobbleHertz)
    this.tapeWobble.setFrequency(design.wobbleHertz)
  }

  setWobble(amount: f32): void {
    this.wobbleFrames.setTarget(convertMillisecondsToFrames(MAX_WOBBLE_MILLISECONDS * amount))
  }

  reset(): void {
    this.highPass.reset()
    this.lowPass.reset()
    this.clockWobble.reset()
    this.tapeWobble.reset()
    this.wobbleFrames.jumpToTarget()
  }

  /** Returns how many frames the delay time is off, for each frame of the next chunk. */
  advanceWobble(frameCount: i32): StaticArray<f32> {
    for (let frame = 0; frame < frameCount; frame += 4) {
      const availableFrames = frameCount - frame
      const wave = this.design.isTape
        ? this.tapeWobble.getNextLanes(availableFrames)
        : this.clockWobble.getNextSineLanes(availableFrames)
      const depths = this.wobbleFrames.getNextLanes(availableFrames)
      storeLanes(this.timeErrors, frame, f32x4.mul(wave, depths))
    }
    return this.timeErrors
  }

  degradeChunk(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    this.saturateChunk(left, frameCount)
    this.saturateChunk(right, frameCount)
    this.highPass.filterChunk(left, right, left, right, frameCount)
    this.lowPass.filterChunk(left, right, left, right, frameCount)
  }

  private saturateChunk(samples: StaticArray<f32>, frameCount: i32): void {
    const headroom = this.design.headroom
    const drive = f32(1) / headroom
    for (let frame = 0; frame < frameCount; frame += 4) {
      const saturated = saturateLanes(scaleLanes(loadLanes(samples, frame), drive))
      storeLanes(samples, frame, scaleLanes(saturated, headroom))
    }
  }
}

/** Returns null for the digital voicings. */
export function createMedium(voicing: i32): DelayMedium | null {
  switch (voicing) {
    case DelayVoicing.Analog:
      return new DelayMedium({
        lowestHertz: 60,
        highestHertz: 2600,
        headroom: 0.8,
        wobbleHertz: 0.9,
      })
    case DelayVoicing.Tape:
      return new DelayMedium({
        lowestHertz: 110,
        highestHertz: 5200,
        headroom: 0.6,
        wobbleHertz: 1.3,
        isTape: true,
      })
    default:
      return null
  }
}
