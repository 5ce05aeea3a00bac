import { sampleRate } from '../context'
import { DecibelGain } from '../primitives/decibel-gain'
import { Filter, FilterDesign, createFilter } from '../primitives/filter'
import { interpolateLinear } from '../primitives/math'
import { OnePole } from '../primitives/one-pole'
import { Oversampler } from '../primitives/oversampler'
import { CircuitStage } from './circuit-stage'
import { ClippingDesign, ClippingStage } from './clipping-stage'

/** Lowest internal rates: 4 and 8 times 44.1 kHz. */
const LOW_GAIN_RATE: f32 = 176400
export const HIGH_GAIN_RATE: f32 = 352800

const MAX_STAGE_COUNT = 8
const DC_FILTER_HERTZ: f32 = 10

export class CircuitDesign {
  minimumRate: f32 = LOW_GAIN_RATE
  inputFilter: FilterDesign = new FilterDesign()
  minGainDb: f32 = 0
  maxGainDb: f32 = 0
  clippers: StaticArray<ClippingDesign> = []
  outputFilter: FilterDesign = new FilterDesign()
  /** The output gains that hold the loudness, at evenly spaced positions of the gain knob. */
  makeupDb: StaticArray<f32> = [0, 0]
}

/** A mono amp or pedal: an input filter, the gain knob, oversampled stages and an output filter. */
export class GainCircuit {
  readonly rate: f32
  private design: CircuitDesign
  private inputFilter: Filter
  private outputFilter: Filter
  private oversampler: Oversampler
  private stages: StaticArray<CircuitStage> = new StaticArray<CircuitStage>(MAX_STAGE_COUNT)
  private stageCount: i32 = 0
  private drive: DecibelGain = new DecibelGain()
  private makeup: DecibelGain = new DecibelGain()
  private dcFilter: OnePole = new OnePole(DC_FILTER_HERTZ)

  constructor(design: CircuitDesign) {
    const factor = 4 * i32(Mathf.ceil(design.minimumRate / sampleRate / 4))
    this.rate = sampleRate * f32(factor)
    this.design = design
    this.inputFilter = createFilter(design.inputFilter)
    this.outputFilter = createFilter(design.outputFilter)
    this.oversampler = new Oversampler(factor)
    for (let index = 0; index < design.clippers.length; index++) {
      this.addStage(new ClippingStage(design.clippers[index], this.rate))
    }
  }

  addStage(stage: CircuitStage): void {
    this.stages[this.stageCount++] = stage
  }

  /** `position` runs from 0 to 1. */
  setGain(position: f32): void {
    const makeupDb = this.design.makeupDb
    const scaled = position * f32(makeupDb.length - 1)
    const index = min(i32(scaled), makeupDb.length - 2)
    this.drive.setTarget(interpolateLinear(this.design.minGainDb, this.design.maxGainDb, position))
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
