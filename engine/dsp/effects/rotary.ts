import { RotaryParameter, RotarySpeed } from '../generated/parameters'
import { Filter, FilterShape } from '../primitives/filter'
import {
  createChunkBuffer,
  crossfadeLanes,
  interpolateLanes,
  loadLanes,
  offsetLanes,
  scaleLanes,
  storeLanes,
} from '../primitives/lane-math'
import { convertMillisecondsToFrames } from '../primitives/math'
import { Ramp } from '../primitives/ramp'
import { Effect, EffectOptions } from './effect'
import { GLIDE_MILLISECONDS } from './modulation/modulation-effect'
import { Rotor } from './modulation/rotor'

const CROSSOVER_HERTZ: f32 = 800
/** At full width the microphones are on opposite sides of the cabinet. */
const MAX_MICROPHONE_TURNS: f32 = 0.25
const REFLECTION_MILLISECONDS: f32 = 1.7
const REFLECTION_GAIN: f32 = 0.35
/** Restores the level lost in the balance control. */
const OUTPUT_GAIN: f32 = 1.25

export function createEffect(_options: EffectOptions): Effect {
  return new Rotary()
}

/** A light treble horn and a heavy bass drum in a wooden cabinet, picked up by two microphones. */
class Rotary extends Effect {
  private horn: Rotor = new Rotor({
    slowHertz: 0.8,
    fastHertz: 6.7,
    inertiaSeconds: 0.35,
    radiusMilliseconds: 0.5,
    directivity: 0.75,
  })
  private drum: Rotor = new Rotor({
    slowHertz: 0.67,
    fastHertz: 5.7,
    inertiaSeconds: 1.6,
    radiusMilliseconds: 0.3,
    directivity: 0.45,
  })
  private highPass: Filter = new Filter()
  private lowPass: Filter = new Filter()
  private reflectionFrames: f32 = convertMillisecondsToFrames(REFLECTION_MILLISECONDS)
  private depth: Ramp = new Ramp(0, GLIDE_MILLISECONDS)
  private microphoneAngle: Ramp = new Ramp(0, GLIDE_MILLISECONDS)
  private balance: Ramp = new Ramp()
  private mix: Ramp = new Ramp()
  private highs: StaticArray<f32> = createChunkBuffer()
  private lows: StaticArray<f32> = createChunkBuffer()

  constructor() {
    super()
    this.highPass.configure(FilterShape.HighPass, CROSSOVER_HERTZ)
    this.lowPass.configure(FilterShape.LowPass, CROSSOVER_HERTZ)
  }

  setParameter(index: i32, value: f32): void {
    if (index === RotaryParameter.Speed) this.setFast(i32(value) === RotarySpeed.Fast)
    else if (index === RotaryParameter.Depth) this.depth.setTarget(value / 100)
    else if (index === RotaryParameter.Balance) this.balance.setTarget(value / 100)
    else if (index === RotaryParameter.Width) this.setWidth(value / 100)
    else if (index === RotaryParameter.Mix) this.mix.setTarget(value / 100)
  }

  reset(): void {
    this.horn.reset()
    this.drum.reset()
    this.highPass.reset()
    this.lowPass.reset()
    this.depth.jumpToTarget()
    this.microphoneAngle.jumpToTarget()
    this.balance.jumpToTarget()
    this.mix.jumpToTarget()
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    this.feedRotors(left, right, frameCount)
    for (let frame = 0; frame < frameCount; frame += 4) {
      const depths = this.depth.getNextLanes(frameCount - frame)
      const angles = this.microphoneAngle.getNextLanes(frameCount - frame)
      const balances = this.balance.getNextLanes(frameCount - frame)
      const mixes = this.mix.getNextLanes(frameCount - frame)
      const leftWet = this.readMicrophone(frame, frameCount, f32x4.neg(angles), depths, balances)
      const rightWet = this.readMicrophone(frame, frameCount, angles, depths, balances)
      storeLanes(left, frame, interpolateLanes(loadLanes(left, frame), leftWet, mixes))
      storeLanes(right, frame, interpolateLanes(loadLanes(right, frame), rightWet, mixes))
    }
  }

  private setFast(isFast: bool): void {
    this.horn.isFast = isFast
    this.drum.isFast = isFast
  }

  private setWidth(width: f32): void {
    this.microphoneAngle.setTarget(width * MAX_MICROPHONE_TURNS)
  }

  private feedRotors(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    for (let frame = 0; frame < frameCount; frame++) {
      const input = (left[frame] + right[frame]) * 0.5
      // The two halves of a second-order crossover cancel unless one is inverted.
      this.highs[frame] = -this.highPass.process(input)
      this.lows[frame] = this.lowPass.process(input)
    }
    this.horn.writeChunk(this.highs, frameCount)
    this.drum.writeChunk(this.lows, frameCount)
  }

  private readMicrophone(
    frame: i32,
    frameCount: i32,
    angles: v128,
    depths: v128,
    balances: v128
  ): v128 {
    const rearAngles = offsetLanes(angles, 0.5)
    const direct = this.horn.readLanes(frame, frameCount, angles, depths)
    const rear = this.horn.readLanes(frame, frameCount, rearAngles, depths, this.reflectionFrames)
    const horn = f32x4.add(direct, scaleLanes(rear, REFLECTION_GAIN))
    const drum = this.drum.readLanes(frame, frameCount, f32x4.neg(angles), depths)
    return scaleLanes(crossfadeLanes(drum, horn, balances), OUTPUT_GAIN)
  }
}
