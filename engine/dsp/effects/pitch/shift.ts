import { PitchParameter } from '../../generated/parameters'
import {
  createChunkBuffer,
  crossfadeLanes,
  loadLanes,
  storeLanes,
} from '../../primitives/lane-math'
import { Ramp } from '../../primitives/ramp'
import { Effect } from '../effect'
import { SpectralShifter } from './spectral-shifter'

export class Shift extends Effect {
  private shifter: SpectralShifter = new SpectralShifter(1)
  private wet: StaticArray<f32> = createChunkBuffer()
  private mix: Ramp = new Ramp()
  private mixSetting: f32 = 1
  private semitones: f32 = 0
  private cents: f32 = 0
  private position: f32 = 1

  setParameter(index: i32, value: f32): void {
    if (index === PitchParameter.Semitones) this.semitones = value
    else if (index === PitchParameter.Cents) this.cents = value
    else if (index === PitchParameter.Position) this.position = value / 100
    else if (index === PitchParameter.Mix) this.mixSetting = value / 100
    const octaves = ((this.semitones + this.cents / 100) * this.position) / 12
    this.shifter.voices[0].ratio = Mathf.pow(2, octaves)
    // With the pedal at its heel, the player hears the dry signal and none of the shifter's delay.
    this.mix.setTarget(octaves === 0 ? 0 : this.mixSetting)
  }

  getOnsetFrames(): i32 {
    return this.shifter.getDelayFrames()
  }

  reset(): void {
    this.shifter.reset()
    this.mix.jumpToTarget()
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    this.shifter.shiftChunk(left, right, this.wet, frameCount)
    for (let frame = 0; frame < frameCount; frame += 4) {
      const wet = loadLanes(this.wet, frame)
      const mixes = this.mix.getNextLanes(frameCount - frame)
      storeLanes(left, frame, crossfadeLanes(loadLanes(left, frame), wet, mixes))
      storeLanes(right, frame, crossfadeLanes(loadLanes(right, frame), wet, mixes))
    }
  }
}
