import { VolumeParameter } from '../generated/parameters'
import { loadLanes, storeLanes } from '../primitives/lane-math'
import { convertDecibelsToGain, interpolateLinear } from '../primitives/math'
import { Ramp } from '../primitives/ramp'
import { Effect, EffectOptions } from './effect'

export function createEffect(_options: EffectOptions): Effect {
  return new Volume()
}

class Volume extends Effect {
  private position: f32 = 1
  private minimumPosition: f32 = 0
  private level: f32 = 1
  private gain: Ramp = new Ramp(1)

  setParameter(index: i32, value: f32): void {
    if (index === VolumeParameter.Position) this.position = value / 100
    else if (index === VolumeParameter.Minimum) this.minimumPosition = value / 100
    else if (index === VolumeParameter.Level) this.level = convertDecibelsToGain(value)
    // A square law approximates an audio-taper potentiometer: half travel is -12 dB.
    const travel = interpolateLinear(this.minimumPosition, 1, this.position)
    this.gain.setTarget(travel * travel * this.level)
  }

  reset(): void {
    this.gain.jumpToTarget()
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    for (let frame = 0; frame < frameCount; frame += 4) {
      const gains = this.gain.getNextLanes(frameCount - frame)
      storeLanes(left, frame, f32x4.mul(loadLanes(left, frame), gains))
      storeLanes(right, frame, f32x4.mul(loadLanes(right, frame), gains))
    }
  }
}
