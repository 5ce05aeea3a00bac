import { sampleRate } from '../../context'
import { DelayLine, createDelayLine } from '../../primitives/delay-line'
import {
  approximateSineLanes,
  createChunkBuffer,
  loadLanes,
  offsetLanes,
  scaleLanes,
} from '../../primitives/lane-math'
import { convertMillisecondsToFrames } from '../../primitives/math'
import { Oscillator } from '../../primitives/oscillator'

const MAX_DELAY_MILLISECONDS: f32 = 4
const MIN_DELAY_FRAMES: f32 = 2

export class RotorDesign {
  slowHertz: f64 = 0
  fastHertz: f64 = 0
  /** The time constant of a speed change. */
  inertiaSeconds: f64 = 0
  /** The time sound takes to travel from the axis to the mouth. */
  radiusMilliseconds: f32 = 0
  /** The modulation index of the level between facing the microphone and facing away. */
  directivity: f32 = 0
}

/** A spinning sound source, heard with its Doppler shift and its changes of level. */
export class Rotor {
  isFast: bool = false
  private hertz: f64 = 0
  private radiusFrames: f32
  private oscillator: Oscillator = new Oscillator()
  private angles: StaticArray<f32> = createChunkBuffer()
  private line: DelayLine = createDelayLine(MAX_DELAY_MILLISECONDS)

  constructor(private design: RotorDesign) {
    this.radiusFrames = convertMillisecondsToFrames(design.radiusMilliseconds)
  }

  reset(): void {
    this.hertz = this.getTargetHertz()
    this.oscillator.reset()
    this.line.reset()
  }

  writeChunk(samples: StaticArray<f32>, frameCount: i32): void {
    const targetHertz = this.getTargetHertz()
    const acceleration = 1 / (this.design.inertiaSeconds * f64(sampleRate))
    for (let frame = 0; frame < frameCount; frame++) {
      this.hertz += (targetHertz - this.hertz) * acceleration
      this.oscillator.setFrequency(f32(this.hertz))
      this.angles[frame] = this.oscillator.getNextPhase()
    }
    this.line.writeChunk(samples, frameCount)
  }

  /** Four frames of the chunk just written, as heard from `microphoneAngles`, in turns. */
  readLanes(
    frame: i32,
    frameCount: i32,
    microphoneAngles: v128,
    depths: v128,
    distanceFrames: f32 = 0
  ): v128 {
    const facing = approximateSineLanes(f32x4.add(loadLanes(this.angles, frame), microphoneAngles))
    const approach = f32x4.mul(facing, depths)
    const axisFrames = this.radiusFrames + distanceFrames + MIN_DELAY_FRAMES
    const delays = offsetLanes(scaleLanes(approach, -this.radiusFrames), axisFrames)
    const gains = offsetLanes(scaleLanes(approach, this.design.directivity), 1)
    return f32x4.mul(this.line.readCubicLanes(delays, frame - frameCount), gains)
  }

  private getTargetHertz(): f64 {
    return this.isFast ? this.design.fastHertz : this.design.slowHertz
  }
}
