import { ChorusParameter, ChorusVoicing } from '../generated/parameters'
import { DelayLine, createDelayLine } from '../primitives/delay-line'
import { FilterShape } from '../primitives/filter'
import {
  approximateSineLanes,
  createChunkBuffer,
  loadLanes,
  offsetLanes,
  scaleLanes,
} from '../primitives/lane-math'
import { convertMillisecondsToFrames, getMaximum } from '../primitives/math'
import { TunableFilter } from '../primitives/tunable-filter'
import { Effect, EffectOptions } from './effect'
import { GLIDE_MILLISECONDS, ModulationEffect } from './modulation/modulation-effect'

const MAX_DELAY_MILLISECONDS: f32 = 30
/** Above 1 Hz the sweep narrows by this power of the rate, which keeps fast settings in tune. */
const SWEEP_NARROWING_EXPONENT: f32 = -0.75

class ChorusCircuit {
  voiceCount: i32 = 1
  /** The centre delay of the first voice, and the step to each further voice. */
  delayMilliseconds: f32 = 0
  spacingMilliseconds: f32 = 0
  sweepMilliseconds: f32 = 0
  bandwidthHertz: f32 = 0
  /** The LFO is a sine plus this harmonic: the third makes a triangle, a higher one a shimmer. */
  lfoHarmonic: f32 = 3
  lfoHarmonicLevel: f32 = -0.1
}

export function createEffect(options: EffectOptions): Effect {
  return new Chorus(createCircuit(options.voicing))
}

/** Band-limited delay taps, as in bucket-brigade circuits, spread evenly around one LFO cycle. */
class Chorus extends ModulationEffect {
  private leftLine: DelayLine = createDelayLine(MAX_DELAY_MILLISECONDS)
  private rightLine: DelayLine = createDelayLine(MAX_DELAY_MILLISECONDS)
  private lowPass: TunableFilter = new TunableFilter(FilterShape.LowPass)
  private leftFiltered: StaticArray<f32> = createChunkBuffer()
  private rightFiltered: StaticArray<f32> = createChunkBuffer()
  private depthSetting: f32 = 0

  constructor(private circuit: ChorusCircuit) {
    super(GLIDE_MILLISECONDS)
    this.lowPass.setFrequency(circuit.bandwidthHertz)
  }

  setParameter(index: i32, value: f32): void {
    if (index === ChorusParameter.Sync) this.setNoteValue(i32(value))
    else if (index === ChorusParameter.Rate) this.setRate(value)
    else if (index === ChorusParameter.Depth) this.setDepth(value / 100)
    else if (index === ChorusParameter.Width) this.setWidth(value / 100)
    else if (index === ChorusParameter.Mix) this.mix.setTarget(value / 100)
  }

  reset(): void {
    this.resetControls()
    this.lowPass.reset()
    this.leftLine.reset()
    this.rightLine.reset()
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    this.advanceControls(frameCount)
    this.lowPass.filterChunk(left, right, this.leftFiltered, this.rightFiltered, frameCount)
    this.leftLine.writeChunk(this.leftFiltered, frameCount)
    this.rightLine.writeChunk(this.rightFiltered, frameCount)
    this.mixVoices(left, this.leftLine, this.leftPhases, frameCount)
    this.mixVoices(right, this.rightLine, this.rightPhases, frameCount)
  }

  protected handleRateChange(): void {
    this.setDepth(this.depthSetting)
  }

  private setDepth(depth: f32): void {
    const narrowing = Mathf.pow(getMaximum(this.rateHertz, 1), SWEEP_NARROWING_EXPONENT)
    const sweepFrames = convertMillisecondsToFrames(this.circuit.sweepMilliseconds)
    this.depthSetting = depth
    this.depth.setTarget(sweepFrames * depth * narrowing)
  }

  private mixVoices(
    samples: StaticArray<f32>,
    line: DelayLine,
    phases: StaticArray<f32>,
    frameCount: i32
  ): void {
    const voiceCount = this.circuit.voiceCount
    const voiceShare = f32(1) / f32(voiceCount)
    const delayFrames = convertMillisecondsToFrames(this.circuit.delayMilliseconds)
    const spacingFrames = convertMillisecondsToFrames(this.circuit.spacingMilliseconds)
    for (let frame = 0; frame < frameCount; frame += 4) {
      let sum = f32x4.splat(0)
      for (let voice = 0; voice < voiceCount; voice++) {
        const wave = this.computeWave(
          offsetLanes(loadLanes(phases, frame), f32(voice) * voiceShare)
        )
        const sweep = f32x4.mul(wave, loadLanes(this.depths, frame))
        const delays = offsetLanes(sweep, delayFrames + f32(voice) * spacingFrames)
        sum = f32x4.add(sum, line.readCubicLanes(delays, frame - frameCount))
      }
      this.mixLanes(samples, frame, scaleLanes(sum, Mathf.sqrt(voiceShare)))
    }
  }

  private computeWave(phases: v128): v128 {
    const harmonic = approximateSineLanes(scaleLanes(phases, this.circuit.lfoHarmonic))
    return f32x4.add(
      approximateSineLanes(phases),
      scaleLanes(harmonic, this.circuit.lfoHarmonicLevel)
    )
  }
}

function createCircuit(voicing: i32): ChorusCircuit {
  switch (voicing) {
    case ChorusVoicing.Spatial:
      return {
        voiceCount: 2,
        delayMilliseconds: 8.5,
        spacingMilliseconds: 2.9,
        sweepMilliseconds: 2.2,
        bandwidthHertz: 10000,
      }
    case ChorusVoicing.Ensemble:
      return {
        voiceCount: 3,
        delayMilliseconds: 10,
        spacingMilliseconds: 4.3,
        sweepMilliseconds: 3.5,
        bandwidthHertz: 12000,
        lfoHarmonic: 8,
        lfoHarmonicLevel: 0.07,
      }
    default:
      return { delayMilliseconds: 7.5, sweepMilliseconds: 3.5, bandwidthHertz: 6000 }
  }
}
