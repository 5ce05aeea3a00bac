import { DelayLine, createDelayLine } from '../../primitives/delay-line'
import { interpolateLanes, loadLanes, storeLanes } from '../../primitives/lane-math'
import { Ramp } from '../../primitives/ramp'

const GLIDE_MILLISECONDS: f32 = 250

/**
 * Two delay lines with one adjustable time. A change of up to `maxGlideFrames` glides, which bends
 * the pitch; a larger one crossfades to a second read head.
 */
export class StereoDelay {
  readonly leftLine: DelayLine
  readonly rightLine: DelayLine
  private delayFrames: f32 = 0
  private head: Ramp = new Ramp(0, GLIDE_MILLISECONDS)
  private previousHead: Ramp = new Ramp(0, GLIDE_MILLISECONDS)
  private previousHeadGain: Ramp = new Ramp()

  constructor(
    maxMilliseconds: f32,
    private maxGlideFrames: f32 = 0
  ) {
    this.leftLine = createDelayLine(maxMilliseconds)
    this.rightLine = createDelayLine(maxMilliseconds)
  }

  setDelay(frames: i32): void {
    this.delayFrames = f32(frames)
  }

  reset(): void {
    this.head.jumpToValue(this.delayFrames)
    this.previousHeadGain.jumpToValue(0)
    this.leftLine.reset()
    this.rightLine.reset()
  }

  writeChunk(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    this.leftLine.writeChunk(left, frameCount)
    this.rightLine.writeChunk(right, frameCount)
  }

  /**
   * `frameOffset` is 0 before the chunk is written and -`frameCount` after. `extraDelays` holds
   * frames to add to the time, for each frame of the chunk.
   */
  readChunk(
    left: StaticArray<f32>,
    right: StaticArray<f32>,
    frameCount: i32,
    frameOffset: i32,
    extraDelays: StaticArray<f32> | null = null
  ): void {
    if (!this.previousHeadGain.isMoving()) this.moveHead()
    if (extraDelays === null && !this.head.isMoving() && !this.previousHeadGain.isMoving()) {
      this.leftLine.readChunk(i32(this.head.value) - frameOffset, left, frameCount)
      this.rightLine.readChunk(i32(this.head.value) - frameOffset, right, frameCount)
      return
    }
    for (let frame = 0; frame < frameCount; frame += 4) {
      const extra = extraDelays ? loadLanes(extraDelays, frame) : f32x4.splat(0)
      const delays = f32x4.add(this.head.getNextLanes(frameCount - frame), extra)
      storeLanes(left, frame, this.leftLine.readCubicLanes(delays, frameOffset + frame))
      storeLanes(right, frame, this.rightLine.readCubicLanes(delays, frameOffset + frame))
      if (!this.previousHeadGain.isMoving()) continue
      const previousDelays = f32x4.add(this.previousHead.getNextLanes(frameCount - frame), extra)
      const gains = this.previousHeadGain.getNextLanes(frameCount - frame)
      const previousLeft = this.leftLine.readCubicLanes(previousDelays, frameOffset + frame)
      const previousRight = this.rightLine.readCubicLanes(previousDelays, frameOffset + frame)
      storeLanes(left, frame, interpolateLanes(loadLanes(left, frame), previousLeft, gains))
      storeLanes(right, frame, interpolateLanes(loadLanes(right, frame), previousRight, gains))
    }
  }

  private moveHead(): void {
    const head = this.head
    if (Mathf.abs(this.delayFrames - head.value) <= this.maxGlideFrames) {
      head.setTarget(this.delayFrames)
      return
    }
    this.head = this.previousHead
    this.previousHead = head
    this.head.jumpToValue(this.delayFrames)
    this.previousHeadGain.jumpToValue(1)
    this.previousHeadGain.setTarget(0)
  }
}
