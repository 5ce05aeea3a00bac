import { VECTOR_BYTES, multiplyAdd } from '../primitives/lanes'
import { CircuitStage } from './circuit-stage'
import { RcFilter } from './rc-filter'

export class ClippingDesign {
  gain: f32 = 1
  /** The operating point. Away from 0, one half-wave clips first, which adds even harmonics. */
  bias: f32 = 0
  /** The coupling capacitor before the stage. Its charge shifts the bias while overdriven. */
  lowCutHertz: f32 = 20
  /** The Miller or feedback capacitance after the stage. */
  highCutHertz: f32 = 12000
}

/**
 * A triode, transistor or diode pair with the transfer curve x / √(1 + x²). Each output is the
 * curve's mean between two inputs (antiderivative antialiasing; Parker, Zavalishin and Le Bivic),
 * which for this curve is (x₀ + x₁) / (√(1 + x₀²) + √(1 + x₁²)) and never ill-conditioned.
 */
export class ClippingStage extends CircuitStage {
  private design: ClippingDesign
  private coupling: RcFilter
  private rolloff: RcFilter
  private previousInput: f32 = 0

  constructor(design: ClippingDesign, rate: f32) {
    super()
    this.design = design
    this.coupling = new RcFilter(design.lowCutHertz, rate)
    this.rolloff = new RcFilter(design.highCutHertz, rate)
  }

  process(start: usize, end: usize): void {
    const coupling = this.coupling
    const rolloff = this.rolloff
    const gain = f32x4.splat(this.design.gain)
    const bias = f32x4.splat(this.design.bias)
    const idleOutput = f32x4.div(bias, computeAntiderivative(bias))
    let previousInput = f32x4.splat(this.previousInput)
    let previousRoot = computeAntiderivative(previousInput)
    for (let address = start; address < end; address += VECTOR_BYTES) {
      const samples = v128.load(address)
      const input = multiplyAdd(f32x4.sub(samples, coupling.process(samples)), gain, bias)
      const root = computeAntiderivative(input)
      const clipped = f32x4.div(
        addPreceding(previousInput, input),
        addPreceding(previousRoot, root)
      )
      v128.store(address, rolloff.process(f32x4.sub(clipped, idleOutput)))
      previousInput = input
      previousRoot = root
    }
    this.previousInput = f32x4.extract_lane(previousInput, 3)
    coupling.flushDenormals()
    rolloff.flushDenormals()
  }

  reset(): void {
    this.coupling.reset()
    this.rolloff.reset()
    this.previousInput = this.design.bias
  }
}

function computeAntiderivative(input: v128): v128 {
  return f32x4.sqrt(multiplyAdd(input, input, f32x4.splat(1)))
}

/** Adds to each sample of `current` the sample before it. */
function addPreceding(previous: v128, current: v128): v128 {
  return f32x4.add(current, f32x4.shuffle(previous, current, 3, 4, 5, 6))
}
