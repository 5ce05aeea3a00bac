import { FlangerParameter, FlangerVoicing } from '../generated/parameters'
import { DelayLine, createDelayLine } from '../primitives/delay-line'
import {
  approximateExp2Lanes,
  approximateSineLanes,
  createChunkBuffer,
  interpolateLanes,
  loadLanes,
  offsetLanes,
  scaleLanes,
  storeLanes,
} from '../primitives/lane-math'
import {
  convertMillisecondsToFrames,
  convertMillisecondsToWholeFrames,
  flushDenormalLanes,
} from '../primitives/math'
import { Ramp } from '../primitives/ramp'
import { Effect, EffectOptions } from './effect'
import { GLIDE_MILLISECONDS, ModulationEffect } from './modulation/modulation-effect'

const MAX_DELAY_MILLISECONDS: f32 = 12
// The analog sweep spans 0.4 to 10 ms.
const ANALOG_CENTRE_MILLISECONDS: f32 = 2
const ANALOG_SWEEP_OCTAVES: f32 = 2.3
/** The feedback loop reads four frames, and two more for interpolation, before it writes them. */
const MIN_LOOP_FRAMES: f32 = 6
const TAPE_REFERENCE_MILLISECONDS: f32 = 0.5
const TAPE_SWEEP_MILLISECONDS: f32 = 5
const TAPE_MAKE_UP_GAIN: f32 = 0.3

export function createEffect(options: EffectOptions): Effect {
  return options.voicing === FlangerVoicing.Tape ? new TapeFlanger() : new AnalogFlanger()
}

abstract class Flanger extends ModulationEffect {
  protected feedbacks: StaticArray<f32> = createChunkBuffer()
  private feedback: Ramp = new Ramp()
  private manuals: StaticArray<f32> = createChunkBuffer()
  private manual: Ramp = new Ramp(0, GLIDE_MILLISECONDS)
  private leftLine: DelayLine = createDelayLine(MAX_DELAY_MILLISECONDS)
  private rightLine: DelayLine = createDelayLine(MAX_DELAY_MILLISECONDS)

  constructor() {
    super(GLIDE_MILLISECONDS)
  }

  setParameter(index: i32, value: f32): void {
    if (index === FlangerParameter.Sync) this.setNoteValue(i32(value))
    else if (index === FlangerParameter.Rate) this.setRate(value)
    else if (index === FlangerParameter.Depth) this.depth.setTarget(value / 100)
    else if (index === FlangerParameter.Manual) this.manual.setTarget(value / 50 - 1)
    else if (index === FlangerParameter.Feedback) this.feedback.setTarget(value / 100)
    else if (index === FlangerParameter.Width) this.setWidth(value / 100)
    else if (index === FlangerParameter.Mix) this.mix.setTarget(value / 100)
  }

  reset(): void {
    this.resetControls()
    this.manual.jumpToTarget()
    this.feedback.jumpToTarget()
    this.leftLine.reset()
    this.rightLine.reset()
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    this.advanceControls(frameCount)
    this.manual.fillBuffer(this.manuals, frameCount)
    this.feedback.fillBuffer(this.feedbacks, frameCount)
    this.processChannel(left, this.leftLine, this.leftPhases, frameCount)
    this.processChannel(right, this.rightLine, this.rightPhases, frameCount)
  }

  protected abstract processChannel(
    samples: StaticArray<f32>,
    line: DelayLine,
    phases: StaticArray<f32>,
    frameCount: i32
  ): void

  /** From -1 at the longest delay to 1 at the shortest. Depth blends Manual into the LFO. */
  protected computeSweep(phases: StaticArray<f32>, frame: i32): v128 {
    const wave = approximateSineLanes(loadLanes(phases, frame))
    return interpolateLanes(loadLanes(this.manuals, frame), wave, loadLanes(this.depths, frame))
  }
}

/** A comb filter with feedback, swept evenly in octaves. */
class AnalogFlanger extends Flanger {
  private centreFrames: f32 = convertMillisecondsToFrames(ANALOG_CENTRE_MILLISECONDS)
  private lineInput: StaticArray<f32> = new StaticArray<f32>(4)

  protected processChannel(
    samples: StaticArray<f32>,
    line: DelayLine,
    phases: StaticArray<f32>,
    frameCount: i32
  ): void {
    for (let frame = 0; frame < frameCount; frame += 4) {
      const octaves = scaleLanes(this.computeSweep(phases, frame), -ANALOG_SWEEP_OCTAVES)
      const delays = scaleLanes(approximateExp2Lanes(octaves), this.centreFrames)
      const wet = line.readCubicLanes(f32x4.pmax(delays, f32x4.splat(MIN_LOOP_FRAMES)), 0)
      const feedback = loadLanes(this.feedbacks, frame)
      // The loop's mean power gain is 1 / (1 - feedback²).
      const inputGain = f32x4.sqrt(f32x4.sub(f32x4.splat(1), f32x4.mul(feedback, feedback)))
      const input = f32x4.mul(loadLanes(samples, frame), inputGain)
      storeLanes(this.lineInput, 0, flushDenormalLanes(f32x4.add(input, f32x4.mul(wet, feedback))))
      const laneCount = min(frameCount - frame, 4)
      for (let lane = 0; lane < laneCount; lane++) line.writeSample(this.lineInput[lane])
      this.mixLanes(samples, frame, wet)
    }
  }
}

/** Through-zero flanging: the dry signal is delayed too, so the inverted copy can overtake it. */
class TapeFlanger extends Flanger {
  private referenceFrames: i32 = convertMillisecondsToWholeFrames(TAPE_REFERENCE_MILLISECONDS)
  private sweepFrames: f32 = convertMillisecondsToFrames(TAPE_SWEEP_MILLISECONDS)

  constructor() {
    super()
    this.makeUpGain = TAPE_MAKE_UP_GAIN
  }

  getLatencyFrames(): i32 {
    return this.referenceFrames
  }

  protected processChannel(
    samples: StaticArray<f32>,
    line: DelayLine,
    phases: StaticArray<f32>,
    frameCount: i32
  ): void {
    line.writeChunk(samples, frameCount)
    for (let frame = 0; frame < frameCount; frame += 4) {
      const lag = offsetLanes(scaleLanes(this.computeSweep(phases, frame), -0.5), 0.5)
      const delays = offsetLanes(scaleLanes(f32x4.mul(lag, lag), this.sweepFrames), 1)
      storeLanes(samples, frame, line.readLanes(this.referenceFrames + frameCount - frame))
      this.mixLanes(samples, frame, f32x4.neg(line.readCubicLanes(delays, frame - frameCount)))
    }
  }
}
