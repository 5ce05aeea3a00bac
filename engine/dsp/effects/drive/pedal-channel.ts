import { GainCircuit } from '../../circuit/gain-circuit'
import { DriveParameter, DriveVoicing } from '../../generated/parameters'
import { DecibelGain } from '../../primitives/decibel-gain'
import { DryBlend } from '../../primitives/dry-blend'
import { convertDecibelsToGain, interpolateLinear } from '../../primitives/math'
import { OnePole } from '../../primitives/one-pole'
import { OVERSAMPLER_LATENCY_FRAMES } from '../../primitives/oversampler'
import { Ramp } from '../../primitives/ramp'
import { PEDALS } from './pedals'

const TONE_RANGE_DB: f32 = 22

export class PedalChannel {
  private voicing: DriveVoicing
  private circuit: GainCircuit
  private blend: DryBlend = new DryBlend(OVERSAMPLER_LATENCY_FRAMES)
  private toneFilter: OnePole
  private trebleGain: Ramp = new Ramp(1)
  private level: DecibelGain = new DecibelGain()

  constructor(voicing: DriveVoicing) {
    const design = PEDALS[voicing]
    this.voicing = voicing
    this.circuit = new GainCircuit(design.circuit)
    this.toneFilter = new OnePole(design.toneHertz)
    this.blend.wetShare.setTarget(design.clippedShare)
  }

  setParameter(index: i32, value: f32): void {
    switch (index) {
      case DriveParameter.Gain:
        return this.circuit.setGain(value / 100)
      case DriveParameter.Tone:
        return this.setTone(value / 100)
      case DriveParameter.Level:
        return this.level.setTarget(value)
      case DriveParameter.Blend:
        if (this.voicing === DriveVoicing.Bass) this.blend.wetShare.setTarget(value / 100)
    }
  }

  reset(): void {
    this.circuit.reset()
    this.blend.reset()
    this.toneFilter.reset()
    this.trebleGain.jumpToTarget()
    this.level.jumpToTarget()
  }

  process(samples: StaticArray<f32>, frameCount: i32): void {
    this.blend.writeDry(samples, frameCount)
    this.circuit.process(samples, frameCount)
    this.blend.blendInto(samples, frameCount)
    for (let frame = 0; frame < frameCount; frame++) {
      const bass = this.toneFilter.processLowPass(samples[frame])
      samples[frame] = interpolateLinear(bass, samples[frame], this.trebleGain.getNextValue())
    }
    this.toneFilter.flushDenormals()
    this.level.process(samples, frameCount)
  }

  private setTone(position: f32): void {
    const trebleDb = PEDALS[this.voicing].centreTrebleDb + (position - 0.5) * TONE_RANGE_DB
    this.trebleGain.setTarget(convertDecibelsToGain(trebleDb))
  }
}
