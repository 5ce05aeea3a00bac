import { CompressorParameter, CompressorVoicing } from '../generated/parameters'
import {
  approximateExp2Lanes,
  approximateLog2Lanes,
  clampLanes,
  createChunkBuffer,
  interpolateLanes,
  loadLanes,
  offsetLanes,
  scaleLanes,
  storeLanes,
} from '../primitives/lane-math'
import {
  DECIBELS_PER_DOUBLING,
  convertDecibelsToGain,
  getMaximum,
  interpolateLinear,
} from '../primitives/math'
import { Ramp } from '../primitives/ramp'
import { CompressorCircuit, createCircuit } from './compressor/circuits'
import { ReductionSmoother } from './compressor/reduction-smoother'
import { Effect, EffectOptions } from './effect'

const HIGHEST_THRESHOLD_DB: f32 = -10
/** The Amount knob's make-up gain leaves a signal with this peak level as loud as it was. */
const REFERENCE_LEVEL_DB: f32 = -18

export function createEffect(options: EffectOptions): Effect {
  return new Compressor(
    createCircuit(options.voicing),
    options.voicing === CompressorVoicing.Studio
  )
}

/** A stereo-linked, feed-forward compressor with a soft knee. */
class Compressor extends Effect {
  private smoother: ReductionSmoother
  private reductionsDb: StaticArray<f32> = createChunkBuffer()
  private thresholdDb: Ramp = new Ramp()
  private slope: Ramp
  private makeUpDb: Ramp = new Ramp()
  private mix: Ramp = new Ramp()
  private level: Ramp = new Ramp()

  constructor(
    private circuit: CompressorCircuit,
    private hasStudioControls: bool
  ) {
    super()
    this.smoother = new ReductionSmoother(circuit)
    this.slope = new Ramp(convertRatioToSlope(circuit.ratio))
  }

  setParameter(index: i32, value: f32): void {
    if (index === CompressorParameter.Mix) this.mix.setTarget(value / 100)
    else if (index === CompressorParameter.Level) this.level.setTarget(convertDecibelsToGain(value))
    else if (this.hasStudioControls) this.setStudioParameter(index, value)
    else if (index === CompressorParameter.Amount) this.setAmount(value / 100)
  }

  reset(): void {
    this.thresholdDb.jumpToTarget()
    this.slope.jumpToTarget()
    this.makeUpDb.jumpToTarget()
    this.mix.jumpToTarget()
    this.level.jumpToTarget()
    this.smoother.reset()
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    for (let frame = 0; frame < frameCount; frame += 4) {
      const peaks = f32x4.pmax(
        f32x4.abs(loadLanes(left, frame)),
        f32x4.abs(loadLanes(right, frame))
      )
      storeLanes(this.reductionsDb, frame, this.computeReduction(peaks, frameCount - frame))
    }
    this.smoother.smoothChunk(this.reductionsDb, frameCount)
    for (let frame = 0; frame < frameCount; frame += 4) {
      const gains = this.computeGains(loadLanes(this.reductionsDb, frame), frameCount - frame)
      storeLanes(left, frame, f32x4.mul(loadLanes(left, frame), gains))
      storeLanes(right, frame, f32x4.mul(loadLanes(right, frame), gains))
    }
  }

  private setStudioParameter(index: i32, value: f32): void {
    if (index === CompressorParameter.Threshold) this.thresholdDb.setTarget(value)
    else if (index === CompressorParameter.Ratio) this.slope.setTarget(convertRatioToSlope(value))
    else if (index === CompressorParameter.Attack) this.smoother.setAttack(value)
    else if (index === CompressorParameter.Release) this.smoother.setRelease(value)
  }

  private setAmount(amount: f32): void {
    const thresholdDb = interpolateLinear(
      HIGHEST_THRESHOLD_DB,
      this.circuit.lowestThresholdDb,
      amount
    )
    this.thresholdDb.setTarget(thresholdDb)
    this.makeUpDb.setTarget(getMaximum(REFERENCE_LEVEL_DB - thresholdDb, 0) * this.slope.target)
  }

  /** Includes the make-up gain, so that both are smoothed together when Amount jumps. */
  private computeReduction(peaks: v128, availableFrames: i32): v128 {
    const kneeDb = this.circuit.kneeDb
    const levelDb = scaleLanes(approximateLog2Lanes(peaks), DECIBELS_PER_DOUBLING)
    const excessDb = f32x4.sub(levelDb, this.thresholdDb.getNextLanes(availableFrames))
    const intoKneeDb = clampLanes(offsetLanes(excessDb, kneeDb / 2), 0, kneeDb)
    const roundedDb = scaleLanes(f32x4.mul(intoKneeDb, intoKneeDb), f32(0.5) / kneeDb)
    const slopes = this.slope.getNextLanes(availableFrames)
    const reductionDb = f32x4.mul(f32x4.pmax(excessDb, roundedDb), slopes)
    return f32x4.sub(reductionDb, this.makeUpDb.getNextLanes(availableFrames))
  }

  private computeGains(reductionDb: v128, availableFrames: i32): v128 {
    const compressed = approximateExp2Lanes(scaleLanes(reductionDb, -1 / DECIBELS_PER_DOUBLING))
    const mixed = interpolateLanes(
      f32x4.splat(1),
      compressed,
      this.mix.getNextLanes(availableFrames)
    )
    return f32x4.mul(mixed, this.level.getNextLanes(availableFrames))
  }
}

/** Decibels of gain reduction per decibel above the threshold. */
function convertRatioToSlope(ratio: f32): f32 {
  return (ratio - 1) / ratio
}
