import { sampleRate } from '../context'
import { VibratoParameter, VibratoVoicing } from '../generated/parameters'
import { DelayLine, createDelayLine } from '../primitives/delay-line'
import { approximateSineLanes, loadLanes, offsetLanes, storeLanes } from '../primitives/lane-math'
import { TWO_PI, convertMillisecondsToFrames, getMinimum } from '../primitives/math'
import { Effect, EffectOptions } from './effect'
import { GLIDE_MILLISECONDS, ModulationEffect } from './modulation/modulation-effect'
import { TapeWobble } from './modulation/tape-wobble'

/** Full depth bends the frequency by this fraction, a semitone, where the sweep limit allows. */
const MAX_DEVIATION: f32 = 0.058
const MAX_SWEEP_MILLISECONDS: f32 = 6
const MIN_DELAY_FRAMES: f32 = 2

export function createEffect(options: EffectOptions): Effect {
  return new Vibrato(options.voicing === VibratoVoicing.Warble)
}

/** A swept delay with no dry signal. The sweep starts from zero delay, to add the least latency. */
class Vibrato extends ModulationEffect {
  private leftLine: DelayLine = createDelayLine(MAX_SWEEP_MILLISECONDS * 2 + 1)
  private rightLine: DelayLine = createDelayLine(MAX_SWEEP_MILLISECONDS * 2 + 1)
  private wobble: TapeWobble = new TapeWobble()
  private depthSetting: f32 = 0

  constructor(private isWarble: bool) {
    super(GLIDE_MILLISECONDS)
  }

  setParameter(index: i32, value: f32): void {
    if (index === VibratoParameter.Sync) this.setNoteValue(i32(value))
    else if (index === VibratoParameter.Rate) this.setRate(value)
    else if (index === VibratoParameter.Depth) this.setDepth(value / 100)
  }

  reset(): void {
    this.resetControls()
    this.wobble.reset()
    this.leftLine.reset()
    this.rightLine.reset()
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    this.advanceControls(frameCount)
    this.leftLine.writeChunk(left, frameCount)
    this.rightLine.writeChunk(right, frameCount)
    for (let frame = 0; frame < frameCount; frame += 4) {
      const wave = this.isWarble
        ? this.wobble.getNextLanes(frameCount - frame)
        : approximateSineLanes(loadLanes(this.leftPhases, frame))
      const sweep = f32x4.mul(offsetLanes(wave, 1), loadLanes(this.depths, frame))
      const delays = offsetLanes(sweep, MIN_DELAY_FRAMES)
      storeLanes(left, frame, this.leftLine.readCubicLanes(delays, frame - frameCount))
      storeLanes(right, frame, this.rightLine.readCubicLanes(delays, frame - frameCount))
    }
  }

  protected handleRateChange(): void {
    this.wobble.setFrequency(this.rateHertz)
    this.setDepth(this.depthSetting)
  }

  private setDepth(depth: f32): void {
    const sweepFrames = (MAX_DEVIATION * sampleRate) / (TWO_PI * this.rateHertz)
    const maxSweepFrames = convertMillisecondsToFrames(MAX_SWEEP_MILLISECONDS)
    this.depthSetting = depth
    this.depth.setTarget(getMinimum(sweepFrames, maxSweepFrames) * depth)
  }
}
