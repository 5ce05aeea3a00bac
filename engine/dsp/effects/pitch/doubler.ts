import { PitchParameter } from '../../generated/parameters'
import { DelayLine, createDelayLine } from '../../primitives/delay-line'
import {
  approximateSineLanes,
  clampLanes,
  createChunkBuffer,
  crossfadeLanes,
  loadLanes,
  offsetLanes,
  scaleLanes,
  storeLanes,
} from '../../primitives/lane-math'
import {
  convertMillisecondsToFrames,
  convertMillisecondsToWholeFrames,
} from '../../primitives/math'
import { Oscillator } from '../../primitives/oscillator'
import { Ramp } from '../../primitives/ramp'
import { StereoDelay } from '../delay/stereo-delay'
import { Effect } from '../effect'

const MAX_DELAY_MILLISECONDS: f32 = 60
const SWEEP_MILLISECONDS: f32 = 14
/** The part of each sweep during which two read heads are heard. */
const CROSSFADE_FRACTION: f32 = 0.1
const MAX_HEAD_MILLISECONDS: f32 = 16
const MIN_HEAD_FRAMES: f32 = 1

export class Doubler extends Effect {
  private preDelay: StereoDelay = new StereoDelay(MAX_DELAY_MILLISECONDS)
  private leftDetuner: Detuner = new Detuner()
  private rightDetuner: Detuner = new Detuner()
  private leftWet: StaticArray<f32> = createChunkBuffer()
  private rightWet: StaticArray<f32> = createChunkBuffer()
  private blend: Ramp = new Ramp()
  private preDelayFrames: i32 = 0

  setParameter(index: i32, value: f32): void {
    if (index === PitchParameter.Detune) {
      this.leftDetuner.setCents(value)
      this.rightDetuner.setCents(-value)
    } else if (index === PitchParameter.Delay) {
      this.preDelayFrames = convertMillisecondsToWholeFrames(value)
      this.preDelay.setDelay(this.preDelayFrames)
    } else if (index === PitchParameter.Blend) {
      this.blend.setTarget(value / 100)
    }
  }

  getOnsetFrames(): i32 {
    return this.preDelayFrames + convertMillisecondsToWholeFrames(MAX_HEAD_MILLISECONDS)
  }

  reset(): void {
    this.preDelay.reset()
    this.leftDetuner.reset()
    this.rightDetuner.reset()
    this.blend.jumpToTarget()
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    this.preDelay.writeChunk(left, right, frameCount)
    this.preDelay.readChunk(this.leftWet, this.rightWet, frameCount, -frameCount)
    this.leftDetuner.shiftChunk(this.leftWet, frameCount)
    this.rightDetuner.shiftChunk(this.rightWet, frameCount)
    for (let frame = 0; frame < frameCount; frame += 4) {
      const blends = this.blend.getNextLanes(frameCount - frame)
      const leftWet = loadLanes(this.leftWet, frame)
      const rightWet = loadLanes(this.rightWet, frame)
      storeLanes(left, frame, crossfadeLanes(loadLanes(left, frame), leftWet, blends))
      storeLanes(right, frame, crossfadeLanes(loadLanes(right, frame), rightWet, blends))
    }
  }
}

/** A read head that drifts along a delay line, and crossfades to the other end when it runs out. */
class Detuner {
  private line: DelayLine = createDelayLine(MAX_HEAD_MILLISECONDS)
  private sweep: Oscillator = new Oscillator()
  private sweepFrames: f32 = convertMillisecondsToFrames(SWEEP_MILLISECONDS)

  setCents(cents: f32): void {
    const drift = f32(1) - Mathf.pow(2, cents / 1200)
    this.sweep.setFrequency((drift * 1000) / SWEEP_MILLISECONDS)
  }

  reset(): void {
    this.line.reset()
    this.sweep.reset()
  }

  shiftChunk(samples: StaticArray<f32>, frameCount: i32): void {
    this.line.writeChunk(samples, frameCount)
    for (let frame = 0; frame < frameCount; frame += 4) {
      storeLanes(
        samples,
        frame,
        this.readHeads(this.sweep.getPhaseLanes(frame), frame - frameCount)
      )
    }
    this.sweep.skipFrames(frameCount)
  }

  private readHeads(phases: v128, frameOffset: i32): v128 {
    const nearPositions = offsetLanes(phases, 0.5)
    const overlaps = clampLanes(nearPositions, 0, CROSSFADE_FRACTION)
    const angles = scaleLanes(overlaps, f32(0.25) / CROSSFADE_FRACTION)
    const near = this.readHead(nearPositions, frameOffset)
    const far = this.readHead(offsetLanes(overlaps, 1), frameOffset)
    const farGains = approximateSineLanes(offsetLanes(angles, 0.25))
    return f32x4.add(f32x4.mul(near, approximateSineLanes(angles)), f32x4.mul(far, farGains))
  }

  private readHead(positions: v128, frameOffset: i32): v128 {
    const delays = offsetLanes(scaleLanes(positions, this.sweepFrames), MIN_HEAD_FRAMES)
    return this.line.readCubicLanes(delays, frameOffset)
  }
}
