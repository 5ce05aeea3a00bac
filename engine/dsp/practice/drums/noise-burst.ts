import { Filter, FilterShape } from '../../primitives/filter'
import { computeDecayFactor, flushDenormal } from '../../primitives/math'
import { Random } from '../../primitives/random'
import { sampleRate } from '../../context'

/** The rate at which the amplitudes were chosen. */
const REFERENCE_RATE: f32 = 48000
const SILENT_LEVEL: f32 = 1e-6

export class NoiseDesign {
  lowHertz: f32 = 0
  highHertz: f32 = 0
  amplitude: f32 = 0
  /** Both are time constants. */
  attackMilliseconds: f32 = 0.05
  decayMilliseconds: f32 = 1
  /** The level is also scaled by the velocity to this power, so that a hard hit is brighter. */
  velocityExponent: f32 = 0
}

/** A band of noise under a rising and falling envelope: a stick, snare wires or a cymbal's wash. */
export class NoiseBurst {
  private design: NoiseDesign
  private random: Random
  private highPass: Filter = new Filter()
  private lowPass: Filter = new Filter()
  private attackFactor: f32
  private decayFactor: f32
  /** The envelope is their difference. */
  private decayLevel: f32 = 0
  private attackLevel: f32 = 0

  constructor(design: NoiseDesign) {
    this.design = design
    this.random = new Random(reinterpret<u32>(design.lowHertz * design.decayMilliseconds) | 1)
    this.attackFactor = computeDecayFactor(design.attackMilliseconds)
    this.decayFactor = computeDecayFactor(design.decayMilliseconds)
    this.highPass.configure(FilterShape.HighPass, design.lowHertz)
    this.lowPass.configure(FilterShape.LowPass, design.highHertz)
  }

  trigger(gain: f32, velocity: f32): void {
    // White noise spreads its power over the whole spectrum, which is wider at a higher rate.
    const rateGain = Mathf.sqrt(sampleRate / REFERENCE_RATE)
    const velocityGain = Mathf.pow(velocity, this.design.velocityExponent)
    const level = Mathf.hypot(
      this.decayLevel,
      this.design.amplitude * gain * rateGain * velocityGain
    )
    this.attackLevel += level - this.decayLevel
    this.decayLevel = level
  }

  addTo(samples: StaticArray<f32>, startFrame: i32, endFrame: i32, dampingFactor: f32): void {
    const decayFactor = this.decayFactor * dampingFactor
    const attackFactor = this.attackFactor * dampingFactor
    let decayLevel = this.decayLevel
    let attackLevel = this.attackLevel
    for (let frame = startFrame; frame < endFrame && decayLevel > SILENT_LEVEL; frame++) {
      decayLevel *= decayFactor
      attackLevel = flushDenormal(attackLevel * attackFactor)
      const noise = this.lowPass.process(this.highPass.process(this.random.getNextBipolar()))
      samples[frame] += noise * (decayLevel - attackLevel)
    }
    this.decayLevel = decayLevel
    this.attackLevel = attackLevel
  }
}
