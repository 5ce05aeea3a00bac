import { PitchParameter } from '../../generated/parameters'
import { createChunkBuffer, loadLanes, storeLanes } from '../../primitives/lane-math'
import { Ramp } from '../../primitives/ramp'
import { Effect } from '../effect'
import { SpectralShifter } from './spectral-shifter'

const LOWER_VOICE = 0
const UPPER_VOICE = 1

export class Octave extends Effect {
  private shifter: SpectralShifter = new SpectralShifter(2)
  private wet: StaticArray<f32> = createChunkBuffer()
  private dryGain: Ramp = new Ramp()

  constructor() {
    super()
    this.shifter.voices[LOWER_VOICE].ratio = 0.5
    this.shifter.voices[UPPER_VOICE].ratio = 2
  }

  setParameter(index: i32, value: f32): void {
    const voices = this.shifter.voices
    if (index === PitchParameter.LowerLevel) voices[LOWER_VOICE].gain = value / 100
    else if (index === PitchParameter.UpperLevel) voices[UPPER_VOICE].gain = value / 100
    else if (index === PitchParameter.DryLevel) this.dryGain.setTarget(value / 100)
  }

  getOnsetFrames(): i32 {
    return this.shifter.getDelayFrames()
  }

  reset(): void {
    this.shifter.reset()
    this.dryGain.jumpToTarget()
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    this.shifter.shiftChunk(left, right, this.wet, frameCount)
    for (let frame = 0; frame < frameCount; frame += 4) {
      const wet = loadLanes(this.wet, frame)
      const dryGains = this.dryGain.getNextLanes(frameCount - frame)
      storeLanes(left, frame, f32x4.add(f32x4.mul(loadLanes(left, frame), dryGains), wet))
      storeLanes(right, frame, f32x4.add(f32x4.mul(loadLanes(right, frame), dryGains), wet))
    }
  }
}
