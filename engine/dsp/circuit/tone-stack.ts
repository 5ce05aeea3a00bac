import { sampleRate } from '../context'
import { RAMP_MILLISECONDS, Ramp } from '../primitives/ramp'
import { VECTOR_BYTES, multiplyAdd } from '../primitives/lanes'
import { CircuitStage } from './circuit-stage'
import { RcFilter } from './rc-filter'

export class ToneStackDesign {
  bassHertz: f32 = 0
  trebleHertz: f32 = 0
  /** How far the middle resistor fills the scoop: 1 gives a flat response. */
  middleLevel: f32 = 1
}

/**
 * The passive three-knob stack. As in the circuit, the lagging bass path and the leading treble
 * path cancel between their corners, and the middle control fills that scoop.
 */
export class ToneStack extends CircuitStage {
  readonly bassGain: Ramp
  readonly middleGain: Ramp
  readonly trebleGain: Ramp
  private bassFilter: RcFilter
  private trebleFilter: RcFilter
  private middleLevel: f32

  constructor(design: ToneStackDesign, rate: f32) {
    super()
    // The ramps advance once per vector, not once per frame.
    const vectorsPerFrame = rate / sampleRate / 4
    this.bassGain = new Ramp(1, RAMP_MILLISECONDS * vectorsPerFrame)
    this.middleGain = new Ramp(1, RAMP_MILLISECONDS * vectorsPerFrame)
    this.trebleGain = new Ramp(1, RAMP_MILLISECONDS * vectorsPerFrame)
    this.bassFilter = new RcFilter(design.bassHertz, rate)
    this.trebleFilter = new RcFilter(design.trebleHertz, rate)
    this.middleLevel = design.middleLevel
  }

  process(start: usize, end: usize): void {
    for (let address = start; address < end; address += VECTOR_BYTES) {
      const input = v128.load(address)
      const bass = this.bassFilter.process(input)
      const treble = f32x4.sub(input, this.trebleFilter.process(input))
      const middleGain = this.middleGain.getNextValue() * this.middleLevel
      let output = f32x4.mul(input, f32x4.splat(middleGain))
      output = multiplyAdd(bass, f32x4.splat(this.bassGain.getNextValue() - middleGain), output)
      output = multiplyAdd(treble, f32x4.splat(this.trebleGain.getNextValue() - middleGain), output)
      v128.store(address, output)
    }
    this.bassFilter.flushDenormals()
    this.trebleFilter.flushDenormals()
  }

  reset(): void {
    this.bassGain.jumpToTarget()
    this.middleGain.jumpToTarget()
    this.trebleGain.jumpToTarget()
    this.bassFilter.reset()
    this.trebleFilter.reset()
  }
}
