import { sampleRate } from '../context'
import { PhaserParameter, PhaserVoicing } from '../generated/parameters'
import {
  approximateExp2Lanes,
  createChunkBuffer,
  loadLanes,
  offsetLanes,
  scaleLanes,
  storeLanes,
} from '../primitives/lane-math'
import { PI, flushDenormalLanes } from '../primitives/math'
import { Ramp } from '../primitives/ramp'
import { Effect, EffectOptions } from './effect'
import { ModulationEffect } from './modulation/modulation-effect'
import { computeSkewedSine } from './modulation/waves'

const MAX_SWEEP_OCTAVES: f32 = 2

class PhaserCircuit {
  /** Each stage's corner frequency relative to the centre frequency. */
  stageRatios: StaticArray<f32> = [1, 1, 1, 1]
  lfoSkew: f32 = 0
  makeUpGain: f32 = 0
}

export function createEffect(options: EffectOptions): Effect {
  return new Phaser(createCircuit(options.voicing))
}

/** Swept first-order all-pass stages with feedback. Lanes 0 and 1 of a stage are left and right. */
class Phaser extends ModulationEffect {
  private states: StaticArray<v128>
  private lastOutput: v128 = f32x4.splat(0)
  /** log2(π · frequency / sampleRate). */
  private logCentre: Ramp = new Ramp()
  private feedback: Ramp = new Ramp()
  private leftCorners: StaticArray<f32> = createChunkBuffer()
  private rightCorners: StaticArray<f32> = createChunkBuffer()
  private leftWet: StaticArray<f32> = createChunkBuffer()
  private rightWet: StaticArray<f32> = createChunkBuffer()

  constructor(private circuit: PhaserCircuit) {
    super()
    this.states = new StaticArray<v128>(circuit.stageRatios.length)
    this.makeUpGain = circuit.makeUpGain
  }

  setParameter(index: i32, value: f32): void {
    if (index === PhaserParameter.Sync) this.setNoteValue(i32(value))
    else if (index === PhaserParameter.Rate) this.setRate(value)
    else if (index === PhaserParameter.Depth) this.depth.setTarget(value / 100)
    else if (index === PhaserParameter.Frequency) this.setCentre(value)
    else if (index === PhaserParameter.Feedback) this.feedback.setTarget(value / 100)
    else if (index === PhaserParameter.Width) this.setWidth(value / 100)
    else if (index === PhaserParameter.Mix) this.mix.setTarget(value / 100)
  }

  reset(): void {
    this.resetControls()
    this.logCentre.jumpToTarget()
    this.feedback.jumpToTarget()
    this.lastOutput = f32x4.splat(0)
    for (let stage = 0; stage < this.states.length; stage++) this.states[stage] = f32x4.splat(0)
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    this.advanceControls(frameCount)
    for (let frame = 0; frame < frameCount; frame += 4) {
      const logCentres = this.logCentre.getNextLanes(frameCount - frame)
      storeLanes(this.leftCorners, frame, this.computeCorners(this.leftPhases, frame, logCentres))
      storeLanes(this.rightCorners, frame, this.computeCorners(this.rightPhases, frame, logCentres))
    }
    for (let frame = 0; frame < frameCount; frame++) {
      const corners = f32x4(this.leftCorners[frame], this.rightCorners[frame], 0, 0)
      const wet = this.shiftPhase(f32x4(left[frame], right[frame], 0, 0), corners)
      this.leftWet[frame] = f32x4.extract_lane(wet, 0)
      this.rightWet[frame] = f32x4.extract_lane(wet, 1)
    }
    for (let frame = 0; frame < frameCount; frame += 4) {
      this.mixLanes(left, frame, loadLanes(this.leftWet, frame))
      this.mixLanes(right, frame, loadLanes(this.rightWet, frame))
    }
  }

  private setCentre(hertz: f32): void {
    this.logCentre.setTarget(Mathf.log2((PI * hertz) / sampleRate))
  }

  private computeCorners(lfoPhases: StaticArray<f32>, frame: i32, logCentres: v128): v128 {
    const wave = computeSkewedSine(loadLanes(lfoPhases, frame), this.circuit.lfoSkew)
    const octaves = scaleLanes(f32x4.mul(wave, loadLanes(this.depths, frame)), MAX_SWEEP_OCTAVES)
    return approximateExp2Lanes(f32x4.add(logCentres, octaves))
  }

  private shiftPhase(input: v128, corners: v128): v128 {
    const states = this.states
    const stageRatios = this.circuit.stageRatios
    const feedback = this.feedback.getNextValue()
    // The loop's mean power gain is 1 / (1 - feedback²).
    const inputGain = Mathf.sqrt(f32(1) - feedback * feedback)
    let signal = f32x4.add(scaleLanes(input, inputGain), scaleLanes(this.lastOutput, feedback))
    for (let stage = 0, stageCount = states.length; stage < stageCount; stage++) {
      const corner = scaleLanes(corners, stageRatios[stage])
      const coefficient = f32x4.div(offsetLanes(corner, -1), offsetLanes(corner, 1))
      const output = f32x4.add(f32x4.mul(signal, coefficient), states[stage])
      states[stage] = flushDenormalLanes(f32x4.sub(signal, f32x4.mul(output, coefficient)))
      signal = output
    }
    this.lastOutput = signal
    return signal
  }
}

function createCircuit(voicing: i32): PhaserCircuit {
  switch (voicing) {
    case PhaserVoicing.EightStage:
      return { stageRatios: [1, 1, 1, 1, 1, 1, 1, 1] }
    case PhaserVoicing.Vibe:
      // Capacitors of 15 nF, 220 nF, 470 pF and 4.7 nF, and photocells that recover slowly.
      return { stageRatios: [1, 0.068, 31.9, 3.19], lfoSkew: 0.11, makeUpGain: 0.45 }
    default:
      return new PhaserCircuit()
  }
}
