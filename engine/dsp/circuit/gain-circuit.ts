import { sampleRate } from '../context'
import { DecibelGain } from '../primitives/decibel-gain'
import { Filter } from '../primitives/filter'
import { interpolateLinear } from '../primitives/math'
import { OnePole } from '../primitives/one-pole'
import { Oversampler } from '../primitives/oversampler'
import { CircuitStage } from './circuit-stage'
import { ClippingDesign, ClippingStage } from './clipping-stage'

/** Lowest internal rates: 4 and 8 times 44.1 kHz. */
export const LOW_GAIN_RATE: f32 = 176400
export const HIGH_GAIN_RATE: f32 = 352800

const MAX_STAGE_COUNT = 8
const DC_FILTER_HERTZ: f32 = 10

/** What the gain knob does between its two ends. */
export class GainTaper {
  minDb: f32 = 0
  maxDb: f32 = 0
  /** The output gains that hold the loudness, at evenly spaced knob positions. */
  makeupDb: StaticArray<f32> = [0, 0]
}

/** A mono amp or pedal: an input filter, the gain knob, oversampled stages and an output filter. */
export class GainCircuit {
  readonly inputFilter: Filter = new Filter()
  readonly outputFilter: Filter = new Filter()
  readonly rate: f32
  private taper: GainTaper
  private oversampler: Oversampler
  private stages: StaticArray<CircuitStage> = new StaticArray<CircuitStage>(MAX_STAGE_COUNT)
  private stageCount: i32 = 0
  private drive: DecibelGain = new DecibelGain()
  private makeup: DecibelGain = new DecibelGain()
  private dcFilter: OnePole = new OnePole(DC_FILTER_HERTZ)

  constructor(minimumRate: f32, taper: GainTaper) {
    const factor = 4 * i32(Mathf.ceil(minimumRate / sampleRate / 4))
    this.rate = sampleRate * f32(factor)
    this.taper = taper
    this.oversampler = new Oversampler(factor)
  }

  addStage(stage: CircuitStage): void {
    this.stages[this.stageCount++] = stage
  }

  addClipper(design: ClippingDesign): void {
    this.addStage(new ClippingStage(design, this.rate))
  }

  /** `position` runs from 0 to 1. */
  setGain(position: f32): void {
    const makeupDb = this.taper.makeupDb
    const scaled = position * f32(makeupDb.length - 1)
    const index = min(i32(scaled), makeupDb.length - 2)
    this.drive.setTarget(interpolateLinear(this.taper.minDb, this.taper.maxDb, position))
    this.makeup.setTarget(
      interpolateLinear(makeupDb[index], makeupDb[index + 1], scaled - f32(index))
    )
  }

  process(samples: StaticArray<f32>, frameCount: i32): void {
    for (let frame = 0; frame < frameCount; frame++) {
      samples[frame] = this.inputFilter.process(samples[frame])
    }
    this.drive.process(samples, frameCount)

    this.oversampler.upsample(samples, frameCount)
    const start = changetype<usize>(this.oversampler.samples)
    const end = start + (usize(frameCount * this.oversampler.factor) << 2)
    for (let index = 0; index < this.stageCount; index++) this.stages[index].process(start, end)
    this.oversampler.downsample(samples, frameCount)

    for (let frame = 0; frame < frameCount; frame++) {
      samples[frame] = this.outputFilter.process(this.dcFilter.processHighPass(samples[frame]))
    }
    this.dcFilter.flushDenormals()
    this.makeup.process(samples, frameCount)
  }

  reset(): void {
    this.inputFilter.reset()
    this.drive.jumpToTarget()
    this.oversampler.reset()
    for (let index = 0; index < this.stageCount; index++) this.stages[index].reset()
    this.dcFilter.reset()
    this.outputFilter.reset()
    this.makeup.jumpToTarget()
  }
}
