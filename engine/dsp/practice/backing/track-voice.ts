import { isSettledAt, StereoBuffer } from '../../graph/stereo-buffer'
import { createChunkBuffer } from '../../primitives/lane-math'
import { Ramp } from '../../primitives/ramp'
import { Stretcher } from './stretcher'
import { Timeline } from './timeline'

const directSignal = new StereoBuffer()
const weights = createChunkBuffer()

/** Plays the timeline as it is, and crossfades to the stretcher while key or tempo are changed. */
export class TrackVoice {
  readonly stretcher: Stretcher
  /** The timeline frame of the next output frame. */
  position: f64 = 0
  private directFrame: i64 = 0
  private stretchWeight: Ramp = new Ramp(0)

  constructor(private timeline: Timeline) {
    this.stretcher = new Stretcher(timeline)
  }

  /** Call once for each silent chunk before a start, until it returns true. */
  prepareStart(): bool {
    const stretcher = this.stretcher
    this.stretchWeight.jumpToValue(f32(!stretcher.isNeutral()))
    this.directFrame = i64(this.position)
    if (stretcher.isNeutral() || stretcher.isWarm()) return true
    stretcher.warmUp(this.position)
    return false
  }

  render(signal: StereoBuffer, frameCount: i32): void {
    const stretcher = this.stretcher
    this.stretchWeight.setTarget(f32(!stretcher.isNeutral() && stretcher.isWarm()))
    if (stretcher.isNeutral() && isSettledAt(this.stretchWeight, 0)) {
      stretcher.reset()
      this.renderDirect(signal, frameCount)
      this.position = f64(this.directFrame)
      return
    }
    stretcher.render(this.position, signal, frameCount)
    this.position += stretcher.speed * frameCount
    if (isSettledAt(this.stretchWeight, 1)) {
      this.directFrame = i64(this.position)
      return
    }
    this.renderDirect(directSignal, frameCount)
    this.stretchWeight.fillBuffer(weights, frameCount)
    signal.blendWith(directSignal, weights, frameCount)
  }

  private renderDirect(signal: StereoBuffer, frameCount: i32): void {
    this.timeline.readFrames(this.directFrame, signal, frameCount)
    this.directFrame += frameCount
  }
}
