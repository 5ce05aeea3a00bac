import { dryInput } from '../context'
import { GateKey, GateParameter } from '../generated/parameters'
import { EnvelopeFollower } from '../primitives/envelope-follower'
import {
  clamp,
  computeSmoothStep,
  convertDecibelsToGain,
  convertMillisecondsToFrames,
  convertMillisecondsToWholeFrames,
  interpolateLinear,
} from '../primitives/math'
import { Ramp } from '../primitives/ramp'
import { Effect, EffectOptions } from './effect'

/** Short enough to keep a pick attack, and long enough not to click. */
const OPENING_MILLISECONDS: f32 = 1.5
const DETECTOR_ATTACK_MILLISECONDS: f32 = 0.05
const DETECTOR_RELEASE_MILLISECONDS: f32 = 6

export function createEffect(_options: EffectOptions): Effect {
  return new Gate()
}

/** Opens at the threshold, and closes once the key has stayed `hysteresis` below it for `hold`. */
class Gate extends Effect {
  private detector: EnvelopeFollower = new EnvelopeFollower(
    DETECTOR_ATTACK_MILLISECONDS,
    DETECTOR_RELEASE_MILLISECONDS
  )
  private floorGain: Ramp = new Ramp()
  private threshold: f32 = 0
  private hysteresisGain: f32 = 1
  private holdFrames: i32 = 0
  private openingStep: f32 = f32(1) / convertMillisecondsToFrames(OPENING_MILLISECONDS)
  private closingStep: f32 = 0
  private isKeyedFromInstrument: bool = true
  private remainingHoldFrames: i32 = 0
  private openFraction: f32 = 0

  setParameter(index: i32, value: f32): void {
    if (index === GateParameter.Threshold) this.threshold = convertDecibelsToGain(value)
    else if (index === GateParameter.Release) this.setRelease(value)
    else if (index === GateParameter.Hold) this.holdFrames = convertMillisecondsToWholeFrames(value)
    else if (index === GateParameter.Hysteresis) this.hysteresisGain = convertDecibelsToGain(-value)
    else if (index === GateParameter.Floor) this.floorGain.setTarget(convertDecibelsToGain(value))
    else if (index === GateParameter.Key)
      this.isKeyedFromInstrument = i32(value) === GateKey.Instrument
  }

  reset(): void {
    this.detector.reset()
    this.floorGain.jumpToTarget()
    this.remainingHoldFrames = 0
    this.openFraction = 0
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    for (let frame = 0; frame < frameCount; frame++) {
      const key = this.isKeyedFromInstrument ? dryInput[frame] : (left[frame] + right[frame]) * 0.5
      const step = this.detectSignal(key) ? this.openingStep : -this.closingStep
      this.openFraction = clamp(this.openFraction + step, 0, 1)
      const gain = interpolateLinear(
        this.floorGain.getNextValue(),
        1,
        computeSmoothStep(this.openFraction)
      )
      left[frame] *= gain
      right[frame] *= gain
    }
    this.detector.flushDenormals()
  }

  private setRelease(milliseconds: f32): void {
    this.closingStep = f32(1) / convertMillisecondsToFrames(milliseconds)
  }

  private detectSignal(key: f32): bool {
    const isOpen = this.remainingHoldFrames > 0
    const threshold = isOpen ? this.threshold * this.hysteresisGain : this.threshold
    if (this.detector.processSample(key) > threshold) this.remainingHoldFrames = this.holdFrames
    else if (isOpen) this.remainingHoldFrames--
    return this.remainingHoldFrames > 0
  }
}
