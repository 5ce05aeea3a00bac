import { createChunkBuffer } from '../primitives/lane-math'
import { interpolateLinear } from '../primitives/math'
import { OVERSAMPLER_LATENCY_FRAMES } from '../primitives/oversampler'
import { Ramp } from '../primitives/ramp'
import { copySamples } from '../primitives/samples'
import { PedalChannel } from './drive/pedal-channel'
import { Effect, EffectOptions } from './effect'

/** Long enough to hide the right channel's cold start. */
const STEREO_FADE_MILLISECONDS: f32 = 40

export function createEffect(options: EffectOptions): Effect {
  return new Drive(options.voicing)
}

/** Most drives only ever get mono input, so the right channel starts when the inputs first differ. */
class Drive extends Effect {
  private leftChannel: PedalChannel
  private rightChannel: PedalChannel
  private rightShare: Ramp = new Ramp(0, STEREO_FADE_MILLISECONDS)
  private rightSamples: StaticArray<f32> = createChunkBuffer()
  private hasPlayedMono: bool = false

  constructor(voicing: i32) {
    super()
    this.leftChannel = new PedalChannel(voicing)
    this.rightChannel = new PedalChannel(voicing)
  }

  setParameter(index: i32, value: f32): void {
    this.leftChannel.setParameter(index, value)
    this.rightChannel.setParameter(index, value)
  }

  reset(): void {
    this.leftChannel.reset()
    this.rightShare.jumpToValue(0)
    this.hasPlayedMono = false
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    const monoFrames = this.rightShare.target === 0 ? this.detectStereo(left, right, frameCount) : 0
    this.leftChannel.process(left, frameCount)
    if (monoFrames === frameCount) copySamples(right, left, frameCount)
    else if (monoFrames > 0 || this.rightShare.isMoving())
      this.fadeInRight(left, right, monoFrames, frameCount)
    else this.rightChannel.process(right, frameCount)
  }

  getLatencyFrames(): i32 {
    return OVERSAMPLER_LATENCY_FRAMES
  }

  /** Returns the number of leading frames in which both inputs are equal. */
  private detectStereo(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): i32 {
    let frame = 0
    for (; frame < frameCount && left[frame] === right[frame]; frame++) {
      if (left[frame] !== 0) this.hasPlayedMono = true
    }
    if (frame < frameCount) {
      this.rightChannel.reset()
      this.rightShare.setTarget(1)
      if (!this.hasPlayedMono) this.rightShare.jumpToTarget()
    }
    return frame
  }

  private fadeInRight(
    left: StaticArray<f32>,
    right: StaticArray<f32>,
    startFrame: i32,
    endFrame: i32
  ): void {
    const samples = this.rightSamples
    for (let frame = startFrame; frame < endFrame; frame++)
      samples[frame - startFrame] = right[frame]
    this.rightChannel.process(samples, endFrame - startFrame)
    copySamples(right, left, startFrame)
    for (let frame = startFrame; frame < endFrame; frame++) {
      const share = this.rightShare.getNextValue()
      right[frame] = interpolateLinear(left[frame], samples[frame - startFrame], share)
    }
  }
}
