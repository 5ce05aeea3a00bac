import { sampleRate } from '../../context'
import { Filter, FilterShape } from '../../primitives/filter'
import { interpolateLanes, scaleLanes } from '../../primitives/lane-math'
import { sumLanes } from '../../primitives/lanes'
import { flushDenormalLanes, interpolateLinear } from '../../primitives/math'
import { AbsorbentDelay } from './absorbent-delay'
import { QuadDelay } from './quad-delay'
import { Tank, computeInputGain } from './tank'

/** A spring carries little above 4.5 kHz, so the model runs at twice that whatever the device. */
const STEPS_PER_SECOND: f32 = 9000
const BANDWIDTH_HERTZ: f32 = 3600
const MAX_DAMPING: f32 = 4
const STAGE_COUNT = 64
const STAGE_COEFFICIENT: f32 = 0.5
/** The low-frequency delay of the all-pass chain: a step for each stage, plus its group delay. */
const CHAIN_SECONDS: f32 = (f32(STAGE_COUNT) * 2) / (STAGE_COEFFICIENT + 1) / STEPS_PER_SECOND
/** The sine of the angle by which neighbouring springs exchange energy at each reflection. */
const COUPLING: f32 = 0.33

/**
 * Four springs, one in each lane. A long chain of all-pass stages delays treble more than bass, so
 * each echo is a rising chirp (Välimäki, Parker and Abel, 2010).
 */
export class SpringTank extends Tank {
  private springs: AbsorbentDelay
  private pickupDelay: QuadDelay
  private meanRoundTripSeconds: f32
  private inputGain: f32 = 0
  private stageStates: StaticArray<v128> = new StaticArray<v128>(STAGE_COUNT)
  private stageOutputs: StaticArray<v128> = new StaticArray<v128>(STAGE_COUNT)
  private inputFilter: TransducerFilter = new TransducerFilter()
  private leftFilter: TransducerFilter = new TransducerFilter()
  private rightFilter: TransducerFilter = new TransducerFilter()
  private stepsPerFrame: f32 = STEPS_PER_SECOND / sampleRate
  private stepFraction: f32 = 0
  private previousInput: f32 = 0
  private previousOutput: v128 = f32x4.splat(0)
  private output: v128 = f32x4.splat(0)

  constructor() {
    super()
    const roundTripSeconds = f32x4(0.0431, 0.0517, 0.0743, 0.0619)
    const oneWaySeconds = f32x4.sub(scaleLanes(roundTripSeconds, 0.5), f32x4.splat(CHAIN_SECONDS))
    this.springs = new AbsorbentDelay(roundTripSeconds, STEPS_PER_SECOND, CHAIN_SECONDS)
    this.pickupDelay = new QuadDelay(oneWaySeconds, STEPS_PER_SECOND)
    this.meanRoundTripSeconds = sumLanes(roundTripSeconds) / 4
  }

  setDecay(decibelsPerSecond: f32, damping: f32): void {
    this.springs.setDecay(decibelsPerSecond, damping * MAX_DAMPING)
    // Each output channel sums two springs.
    this.inputGain = computeInputGain(this.meanRoundTripSeconds, decibelsPerSecond) * Mathf.SQRT1_2
  }

  reset(): void {
    this.springs.reset()
    this.pickupDelay.reset()
    this.inputFilter.reset()
    this.leftFilter.reset()
    this.rightFilter.reset()
    for (let stage = 0; stage < STAGE_COUNT; stage++) {
      this.stageStates[stage] = f32x4.splat(0)
      this.stageOutputs[stage] = f32x4.splat(0)
    }
    this.stepFraction = 0
    this.previousInput = 0
    this.previousOutput = f32x4.splat(0)
    this.output = f32x4.splat(0)
  }

  processFrames(
    left: StaticArray<f32>,
    right: StaticArray<f32>,
    startFrame: i32,
    endFrame: i32
  ): void {
    for (let frame = startFrame; frame < endFrame; frame++) {
      const input = this.inputFilter.process((left[frame] + right[frame]) * 0.5 * this.inputGain)
      const springs = this.advanceFrame(input)
      const pairs = f32x4.add(springs, v128.shuffle<f32>(springs, springs, 2, 3, 0, 1))
      left[frame] = this.leftFilter.process(f32x4.extract_lane(pairs, 0))
      right[frame] = this.rightFilter.process(f32x4.extract_lane(pairs, 1))
    }
  }

  /** Converts between the device's rate and the model's by linear interpolation. */
  private advanceFrame(input: f32): v128 {
    this.stepFraction += this.stepsPerFrame
    while (this.stepFraction >= 1) {
      this.stepFraction -= 1
      const framesSinceStep = this.stepFraction / this.stepsPerFrame
      this.previousOutput = this.output
      this.output = this.advanceStep(interpolateLinear(input, this.previousInput, framesSinceStep))
    }
    this.previousInput = input
    return interpolateLanes(this.previousOutput, this.output, f32x4.splat(this.stepFraction))
  }

  private advanceStep(input: f32): v128 {
    const waves = this.disperseWaves(
      f32x4.add(coupleSprings(this.springs.output), f32x4.splat(input))
    )
    this.springs.writeFrame(waves)
    return this.pickupDelay.processFrame(waves)
  }

  /** Each stage takes its neighbour's output of the previous step, so none waits for another. */
  private disperseWaves(input: v128): v128 {
    const states = this.stageStates
    const outputs = this.stageOutputs
    let signal = input
    for (let stage = 0; stage < STAGE_COUNT; stage++) {
      const output = flushDenormalLanes(
        f32x4.add(scaleLanes(signal, STAGE_COEFFICIENT), states[stage])
      )
      states[stage] = f32x4.sub(signal, scaleLanes(output, STAGE_COEFFICIENT))
      signal = outputs[stage]
      outputs[stage] = output
    }
    return signal
  }
}

/** A fourth-order Butterworth low-pass filter, which also stops aliases and images. */
class TransducerFilter {
  private first: Filter = new Filter()
  private second: Filter = new Filter()

  constructor() {
    this.first.configure(FilterShape.LowPass, BANDWIDTH_HERTZ, 0.541)
    this.second.configure(FilterShape.LowPass, BANDWIDTH_HERTZ, 1.307)
  }

  process(input: f32): f32 {
    return this.second.process(this.first.process(input))
  }

  reset(): void {
    this.first.reset()
    this.second.reset()
  }
}

/** Multiplies the lanes by a unit quaternion, which keeps their total energy. */
function coupleSprings(waves: v128): v128 {
  const neighbours = f32x4.mul(v128.shuffle<f32>(waves, waves, 1, 0, 3, 2), f32x4(-1, 1, -1, 1))
  const opposites = f32x4.mul(v128.shuffle<f32>(waves, waves, 2, 3, 0, 1), f32x4(-1, 1, 1, -1))
  const retained = scaleLanes(waves, Mathf.sqrt(f32(1) - COUPLING * COUPLING * 2))
  return f32x4.add(retained, scaleLanes(f32x4.add(neighbours, opposites), COUPLING))
}
