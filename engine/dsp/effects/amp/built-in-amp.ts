import { ClippingStage } from '../../circuit/clipping-stage'
import { GainCircuit } from '../../circuit/gain-circuit'
import { SupplySag } from '../../circuit/supply-sag'
import { ToneStack } from '../../circuit/tone-stack'
import { AmpParameter } from '../../generated/parameters'
import { convertDecibelsToGain } from '../../primitives/math'
import { OVERSAMPLER_LATENCY_FRAMES } from '../../primitives/oversampler'
import { MonoAmp } from './mono-amp'
import { VoiceDesign } from './voices'

export class BuiltInAmp extends MonoAmp {
  private circuit: GainCircuit
  private toneStack: ToneStack

  constructor(design: VoiceDesign) {
    super()
    const circuit = new GainCircuit(design.circuit)
    const toneStack = new ToneStack(design.toneStack, circuit.rate)
    circuit.addStage(toneStack)
    circuit.addStage(new ClippingStage(design.powerStage, circuit.rate))
    circuit.addStage(new SupplySag(design.sagDepth, circuit.rate))
    this.circuit = circuit
    this.toneStack = toneStack
  }

  setParameter(index: i32, value: f32): void {
    switch (index) {
      case AmpParameter.Gain:
        return this.circuit.setGain(value / 100)
      case AmpParameter.Bass:
        return this.toneStack.bassGain.setTarget(convertDecibelsToGain(value))
      case AmpParameter.Middle:
        return this.toneStack.middleGain.setTarget(convertDecibelsToGain(value))
      case AmpParameter.Treble:
        return this.toneStack.trebleGain.setTarget(convertDecibelsToGain(value))
      default:
        super.setParameter(index, value)
    }
  }

  reset(): void {
    super.reset()
    this.circuit.reset()
  }

  getLatencyFrames(): i32 {
    return OVERSAMPLER_LATENCY_FRAMES
  }

  protected amplifySamples(samples: StaticArray<f32>, frameCount: i32): void {
    this.circuit.process(samples, frameCount)
  }
}
