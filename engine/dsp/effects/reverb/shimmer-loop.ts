import { MAX_CHUNK_FRAMES } from '../../../protocol/limits'
import { DelayLine, createDelayLine } from '../../primitives/delay-line'
import { Filter, FilterShape } from '../../primitives/filter'
import {
  computeSmoothStep,
  convertDecibelsToGain,
  convertMillisecondsToWholeFrames,
} from '../../primitives/math'
import { computeLoudness } from './tank'

const GRAIN_MILLISECONDS: f32 = 110
const LOWEST_HERTZ: f32 = 150
const HIGHEST_HERTZ: f32 = 2500
/** The mean time that sound takes from the tank's output back into its lines. */
const LOOP_SECONDS: f32 = 0.06
const MAX_LOOP_GAIN: f32 = 0.85
/** The share of the returned power by which the tank's decay is hastened, fitted by measurement. */
const DECAY_COMPENSATION: f32 = 0.42

/** Returns a tank's output to its input an octave higher, from two overlapping grains. */
export class ShimmerLoop {
  amount: f32 = 0
  private gain: f32 = 0
  private highPass: Filter = new Filter()
  private lowPass: Filter = new Filter()
  private line: DelayLine = createDelayLine(GRAIN_MILLISECONDS)
  private hopFrames: i32 = convertMillisecondsToWholeFrames(GRAIN_MILLISECONDS / 2)
  private elapsedFrames: i32 = 0

  constructor() {
    this.highPass.configure(FilterShape.HighPass, LOWEST_HERTZ)
    this.lowPass.configure(FilterShape.LowPass, HIGHEST_HERTZ)
  }

  /** Returns the rate at which the tank must decay for the whole to decay at the given rate. */
  fitToDecay(decibelsPerSecond: f32): f32 {
    const loopGain = this.amount * MAX_LOOP_GAIN
    const tankRate = decibelsPerSecond * (loopGain * loopGain * DECAY_COMPENSATION + 1)
    const transitGain = convertDecibelsToGain(-decibelsPerSecond * LOOP_SECONDS)
    this.gain = (loopGain * transitGain) / computeLoudness(tankRate)
    return tankRate
  }

  reset(): void {
    this.highPass.reset()
    this.lowPass.reset()
    this.line.reset()
    this.elapsedFrames = 0
  }

  /** Call before `writeSend` for the same frames. */
  addReturn(left: StaticArray<f32>, right: StaticArray<f32>, startFrame: i32, endFrame: i32): void {
    for (let frame = startFrame; frame < endFrame; frame++) {
      const oldDelay = MAX_CHUNK_FRAMES - (frame - startFrame) + this.hopFrames - this.elapsedFrames
      const newPower = computeSmoothStep(f32(this.elapsedFrames) / f32(this.hopFrames))
      const oldGrain = this.line.readSample(oldDelay) * Mathf.sqrt(Mathf.abs(f32(1) - newPower))
      const newGrain = this.line.readSample(oldDelay + this.hopFrames) * Mathf.sqrt(newPower)
      const octave = (oldGrain + newGrain) * this.gain
      left[frame] += octave
      right[frame] += octave
      if (++this.elapsedFrames === this.hopFrames) this.elapsedFrames = 0
    }
  }

  writeSend(left: StaticArray<f32>, right: StaticArray<f32>, startFrame: i32, endFrame: i32): void {
    for (let frame = startFrame; frame < endFrame; frame++) {
      const sum = (left[frame] + right[frame]) * Mathf.SQRT1_2
      this.line.writeSample(this.lowPass.process(this.highPass.process(sum)))
    }
  }
}
