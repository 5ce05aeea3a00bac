import { TremoloParameter, TremoloVoicing } from '../generated/parameters'
import {
  approximateSineLanes,
  createChunkBuffer,
  loadLanes,
  offsetLanes,
  scaleLanes,
  storeLanes,
} from '../primitives/lane-math'
import { OnePole } from '../primitives/one-pole'
import { Effect, EffectOptions } from './effect'
import { ModulationEffect } from './modulation/modulation-effect'
import { computeSkewedSine, flattenCrests } from './modulation/waves'

const CROSSOVER_HERTZ: f32 = 600
/** A photocell responds to light faster than it recovers. */
const OPTICAL_SKEW: f32 = -0.09
const OPTICAL_STEEPNESS: f32 = 1
const SQUARE_STEEPNESS: f32 = 6

export function createEffect(options: EffectOptions): Effect {
  return new Tremolo(options.voicing)
}

class Tremolo extends ModulationEffect {
  private leftCrossover: OnePole = new OnePole(CROSSOVER_HERTZ)
  private rightCrossover: OnePole = new OnePole(CROSSOVER_HERTZ)
  private modulated: StaticArray<f32> = createChunkBuffer()

  constructor(private voicing: i32) {
    super()
  }

  setParameter(index: i32, value: f32): void {
    if (index === TremoloParameter.Sync) this.setNoteValue(i32(value))
    else if (index === TremoloParameter.Rate) this.setRate(value)
    else if (index === TremoloParameter.Depth) this.setDepth(value / 100)
    else if (index === TremoloParameter.Width) this.setWidth(value / 100)
  }

  reset(): void {
    this.resetControls()
    this.leftCrossover.reset()
    this.rightCrossover.reset()
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    this.advanceControls(frameCount)
    this.processChannel(left, this.leftCrossover, this.leftPhases, frameCount)
    this.processChannel(right, this.rightCrossover, this.rightPhases, frameCount)
  }

  /** Sets the modulation index at which the troughs are `depth` below the crests. */
  private setDepth(depth: f32): void {
    this.depth.setTarget(depth / (f32(2) - depth))
  }

  private processChannel(
    samples: StaticArray<f32>,
    crossover: OnePole,
    phases: StaticArray<f32>,
    frameCount: i32
  ): void {
    const isHarmonic = this.voicing === TremoloVoicing.Harmonic
    const modulated = isHarmonic ? this.invertLows(samples, crossover, frameCount) : samples
    for (let frame = 0; frame < frameCount; frame += 4) {
      const depths = loadLanes(this.depths, frame)
      const swing = f32x4.mul(this.computeWave(loadLanes(phases, frame)), depths)
      const sum = f32x4.add(
        loadLanes(samples, frame),
        f32x4.mul(loadLanes(modulated, frame), swing)
      )
      // Dividing by the RMS of 1 + depth · sine keeps the loudness at any depth.
      const rms = f32x4.sqrt(offsetLanes(scaleLanes(f32x4.mul(depths, depths), 0.5), 1))
      storeLanes(samples, frame, f32x4.div(sum, rms))
    }
  }

  private invertLows(
    samples: StaticArray<f32>,
    crossover: OnePole,
    frameCount: i32
  ): StaticArray<f32> {
    for (let frame = 0; frame < frameCount; frame++) {
      this.modulated[frame] = samples[frame] - crossover.processLowPass(samples[frame]) * 2
    }
    crossover.flushDenormals()
    return this.modulated
  }

  private computeWave(phases: v128): v128 {
    switch (this.voicing) {
      case TremoloVoicing.Optical:
        return flattenCrests(computeSkewedSine(phases, OPTICAL_SKEW), OPTICAL_STEEPNESS)
      case TremoloVoicing.Square:
        return flattenCrests(approximateSineLanes(phases), SQUARE_STEEPNESS)
      default:
        return approximateSineLanes(phases)
    }
  }
}
