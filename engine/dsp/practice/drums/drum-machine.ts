import {
  DRUM_VOICE_COUNT,
  DrumVoice,
  MAX_PATTERN_BARS,
  MAX_STEPS_PER_BAR,
} from '../../../protocol/practice'
import { moveRamp, StereoBuffer } from '../../graph/stereo-buffer'
import { Ramp } from '../../primitives/ramp'
import { Random } from '../../primitives/random'
import { PayloadReader } from '../../runtime/payload-reader'
import { StepSequencer } from '../clock/step-sequencer'
import { MAX_GAIN } from '../gain'
import { DrumKit } from './drum-kit'

const MAX_FILL_INTERVAL = 64
/** No drummer hits twice with the same force. */
const VELOCITY_VARIATION: f32 = 0.03

export class DrumMachine extends StepSequencer {
  private kit: DrumKit = new DrumKit()
  private signal: StereoBuffer = new StereoBuffer()
  private gain: Ramp = new Ramp(0)
  private random: Random = new Random()
  private velocities: StaticArray<u8> = new StaticArray<u8>(
    MAX_PATTERN_BARS * MAX_STEPS_PER_BAR * DRUM_VOICE_COUNT
  )
  private stepsPerBar: i32 = 0
  private swingSteps: i32 = 0
  private grooveBarCount: i32 = 1
  private fillCount: i32 = 1
  private swing: f64 = 0.5
  private fillInterval: i32 = 0
  private playedFillCount: i32 = 0
  private isFillRequested: bool = false
  private isInFill: bool = false

  configure(payload: PayloadReader): void {
    const gain = payload.readF32InRange(0, MAX_GAIN)
    const swing = payload.readF32InRange(0.5, 0.75)
    const fillInterval = payload.readI32InRange(0, MAX_FILL_INTERVAL)
    if (!payload.isValid) return
    moveRamp(this.gain, gain, !this.kit.isSounding)
    this.swing = swing
    this.fillInterval = fillInterval
  }

  setPattern(payload: PayloadReader): void {
    const stepsPerBar = payload.readI32InRange(1, MAX_STEPS_PER_BAR)
    const swingSteps = payload.readI32InRange(0, 2)
    const grooveBarCount = payload.readI32InRange(1, MAX_PATTERN_BARS - 1)
    const fillCount = payload.readI32InRange(1, MAX_PATTERN_BARS - grooveBarCount)
    const byteLength = (grooveBarCount + fillCount) * stepsPerBar * DRUM_VOICE_COUNT
    const velocities = payload.readBytes(byteLength)
    if (!payload.isValid) return
    this.stepsPerBar = stepsPerBar
    this.swingSteps = swingSteps
    this.grooveBarCount = grooveBarCount
    this.fillCount = fillCount
    memory.copy(changetype<usize>(this.velocities), velocities, byteLength)
  }

  setOn(isOn: bool): void {
    this.isOn = isOn
    this.isFillRequested = false
    this.isInFill = false
  }

  requestFill(): void {
    this.isFillRequested = this.isOn
  }

  isFillPlaying(): bool {
    return this.isFillRequested || this.isInFill
  }

  mixInto(output: StereoBuffer, frameCount: i32): void {
    if (!this.isOn && !this.kit.isSounding) return
    this.signal.clear(frameCount)
    this.renderSteps(this.signal, frameCount)
    if (!this.kit.isSounding) return
    this.kit.addRoom(this.signal, frameCount)
    this.signal.applyRamp(this.gain, frameCount)
    output.addBuffer(this.signal, frameCount)
  }

  protected getStepsPerBar(): i32 {
    return this.stepsPerBar
  }

  /** Swing lengthens the first note of each pair, and shortens the second. */
  protected getStepPosition(stepIndex: i32): f64 {
    if (this.swingSteps === 0) return f64(stepIndex)
    const pairSteps = this.swingSteps * 2
    const stepInPair = stepIndex % pairSteps
    return f64(stepIndex) + (this.swing * 2 - 1) * min(stepInPair, pairSteps - stepInPair)
  }

  protected playStep(barIndex: i32, stepIndex: i32): void {
    if (stepIndex === 0) this.startBar(u32(barIndex))
    // Too late in the bar, a fill waits for the next one.
    if (this.isFillRequested && stepIndex * 4 <= this.stepsPerBar * 3) {
      this.isFillRequested = false
      this.isInFill = true
    }
    const patternBar = this.isInFill
      ? this.grooveBarCount + (this.playedFillCount % this.fillCount)
      : i32(u32(barIndex) % u32(this.grooveBarCount))
    const offset = (patternBar * this.stepsPerBar + stepIndex) * DRUM_VOICE_COUNT
    for (let voice = 0; voice < DRUM_VOICE_COUNT; voice++) {
      const velocity = f32(this.velocities[offset + voice]) / f32(u8.MAX_VALUE)
      if (velocity === 0) continue
      this.kit.strike(voice, velocity * (this.random.getNextBipolar() * VELOCITY_VARIATION + 1))
    }
  }

  protected renderSpan(output: StereoBuffer, startFrame: i32, endFrame: i32): void {
    this.kit.mixDrums(output, startFrame, endFrame)
  }

  private startBar(barIndex: u32): void {
    if (this.isInFill) {
      this.kit.strike(DrumVoice.Crash, 1)
      this.playedFillCount++
    }
    this.isInFill = this.fillInterval > 0 && (barIndex + 1) % u32(this.fillInterval) === 0
  }
}
