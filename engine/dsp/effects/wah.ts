import { WahParameter } from '../generated/parameters'
import { EnvelopeFollower } from '../primitives/envelope-follower'
import { Filter, FilterShape } from '../primitives/filter'
import { convertDecibelsToGain, getMaximum, interpolateLinear } from '../primitives/math'
import { OnePole } from '../primitives/one-pole'
import { Ramp } from '../primitives/ramp'
import { Effect, EffectOptions } from './effect'

class WahDesign {
  shape: FilterShape = FilterShape.BandPass
  /** The frequency and Q with the pedal's heel down, or with no input. */
  startHertz: f32 = 0
  startQ: f32 = 1
  endHertz: f32 = 0
  endQ: f32 = 1
  filteredGain: f32 = 1
  /** The unfiltered signal that the circuit lets through. */
  directGain: f32 = 0
  followsEnvelope: bool = false
}

/** In the order of `WahVoicing`. An inductor wah's peak widens as it rises. */
const DESIGNS: StaticArray<WahDesign> = [
  { startHertz: 380, startQ: 7, endHertz: 2200, endQ: 3.5, filteredGain: 3.4, directGain: 0.06 },
  { startHertz: 440, startQ: 4.5, endHertz: 1600, endQ: 3, filteredGain: 2.8, directGain: 0.1 },
  { startHertz: 200, startQ: 5, endHertz: 1800, endQ: 3.5, filteredGain: 2.6, directGain: 0.6 },
  {
    shape: FilterShape.LowPass,
    startHertz: 240,
    startQ: 4,
    endHertz: 3200,
    endQ: 5,
    filteredGain: 0.7,
    followsEnvelope: true,
  },
  {
    shape: FilterShape.LowPass,
    startHertz: 2800,
    startQ: 5,
    endHertz: 240,
    endQ: 3,
    filteredGain: 0.7,
    followsEnvelope: true,
  },
]

const ATTACK_MILLISECONDS: f32 = 6
/** The lag of the lamp and photocell, which keeps the envelope's ripple out of the sweep. */
const ENVELOPE_SMOOTHING_HERTZ: f32 = 25
const MAX_SENSITIVITY_DB: f32 = 40
/** The resonance knob spans this many doublings of Q. */
const RESONANCE_OCTAVES: f32 = 2.5

export function createEffect(options: EffectOptions): Effect {
  return new Wah(DESIGNS[options.voicing])
}

class Wah extends Effect {
  private design: WahDesign
  private logRange: f32
  private leftFilter: Filter = new Filter()
  private rightFilter: Filter = new Filter()
  private envelope: EnvelopeFollower = new EnvelopeFollower(
    ATTACK_MILLISECONDS,
    ATTACK_MILLISECONDS
  )
  private smoothing: OnePole = new OnePole(ENVELOPE_SMOOTHING_HERTZ)
  private position: Ramp = new Ramp()
  private sensitivity: Ramp = new Ramp()
  private resonance: Ramp = new Ramp(1)
  private mix: Ramp = new Ramp(1)
  private level: Ramp = new Ramp(1)

  constructor(design: WahDesign) {
    super()
    this.design = design
    this.logRange = Mathf.log(design.endHertz / design.startHertz)
  }

  setParameter(index: i32, value: f32): void {
    switch (index) {
      case WahParameter.Position:
        return this.position.setTarget(value / 100)
      case WahParameter.Sensitivity:
        return this.sensitivity.setTarget(convertDecibelsToGain((value / 100) * MAX_SENSITIVITY_DB))
      case WahParameter.Release:
        return this.envelope.setRelease(value)
      case WahParameter.Resonance:
        return this.resonance.setTarget(Mathf.pow(2, (value / 100 - 0.5) * RESONANCE_OCTAVES))
      case WahParameter.Mix:
        return this.mix.setTarget(value / 100)
      case WahParameter.Level:
        return this.level.setTarget(convertDecibelsToGain(value))
    }
  }

  reset(): void {
    this.leftFilter.reset()
    this.rightFilter.reset()
    this.envelope.reset()
    this.smoothing.reset()
    this.position.jumpToTarget()
    this.sensitivity.jumpToTarget()
    this.resonance.jumpToTarget()
    this.mix.jumpToTarget()
    this.level.jumpToTarget()
    this.tuneFilters(this.position.value)
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    const design = this.design
    for (let frame = 0; frame < frameCount; frame++) {
      if (design.followsEnvelope) {
        this.tuneFilters(this.followEnvelope(getMaximum(abs(left[frame]), abs(right[frame]))))
      } else if (this.position.isMoving() || this.resonance.isMoving()) {
        this.tuneFilters(this.position.getNextValue())
      }
      const mix = this.mix.getNextValue()
      const level = this.level.getNextValue()
      const filteredGain = design.filteredGain * mix * level
      const directGain = interpolateLinear(1, design.directGain, mix) * level
      left[frame] = this.leftFilter.process(left[frame]) * filteredGain + left[frame] * directGain
      right[frame] =
        this.rightFilter.process(right[frame]) * filteredGain + right[frame] * directGain
    }
    this.envelope.flushDenormals()
    this.smoothing.flushDenormals()
  }

  /** Returns a sweep position that approaches 1 as the input gets louder. */
  private followEnvelope(magnitude: f32): f32 {
    const level = this.smoothing.processLowPass(this.envelope.processSample(magnitude))
    const drive = level * this.sensitivity.getNextValue()
    return drive / (drive + 1)
  }

  private tuneFilters(sweep: f32): void {
    const design = this.design
    const q = interpolateLinear(design.startQ, design.endQ, sweep) * this.resonance.getNextValue()
    this.leftFilter.configure(design.shape, design.startHertz * Mathf.exp(this.logRange * sweep), q)
    this.rightFilter.copyCoefficients(this.leftFilter)
  }
}
