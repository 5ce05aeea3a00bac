import { MAX_PULSES_PER_BAR, MAX_SUBDIVISIONS, PulseAccent } from '../../protocol/practice'
import { StereoBuffer } from '../graph/stereo-buffer'
import { PayloadReader } from '../runtime/payload-reader'
import { StepSequencer } from './clock/step-sequencer'
import { transport } from './clock/transport'
import { Drum } from './drums/drum'
import { createWoodBlock } from './drums/percussion'
import { MAX_GAIN } from './gain'

const NORMAL_VELOCITY: f32 = 0.8
const SUBDIVISION_VELOCITY: f32 = 0.5

export class Metronome extends StepSequencer {
  private gain: f32 = 0
  private subdivisionCount: i32 = 1
  private accents: StaticArray<PulseAccent> = new StaticArray<PulseAccent>(MAX_PULSES_PER_BAR)
  private highBlock: Drum = createWoodBlock(1660)
  private lowBlock: Drum = createWoodBlock(1110)

  configure(payload: PayloadReader): void {
    const gain = payload.readF32InRange(0, MAX_GAIN)
    const subdivisionCount = payload.readI32InRange(1, MAX_SUBDIVISIONS)
    const accents = payload.readBytes(MAX_PULSES_PER_BAR * 4)
    if (!payload.isValid) return
    this.gain = gain
    this.subdivisionCount = subdivisionCount
    memory.copy(changetype<usize>(this.accents), accents, MAX_PULSES_PER_BAR * 4)
  }

  mixInto(output: StereoBuffer, frameCount: i32): void {
    this.renderSteps(output, frameCount)
  }

  protected getStepsPerBar(): i32 {
    return transport.pulsesPerBar * this.subdivisionCount
  }

  protected playStep(_barIndex: i32, stepIndex: i32): void {
    const accent = this.accents[stepIndex / this.subdivisionCount]
    if (accent === PulseAccent.Silent) return
    if (stepIndex % this.subdivisionCount > 0) this.lowBlock.strike(SUBDIVISION_VELOCITY, this.gain)
    else if (accent === PulseAccent.Strong) this.highBlock.strike(1, this.gain)
    else this.lowBlock.strike(NORMAL_VELOCITY, this.gain)
  }

  protected renderSpan(output: StereoBuffer, startFrame: i32, endFrame: i32): void {
    this.highBlock.mixInto(output, startFrame, endFrame)
    this.lowBlock.mixInto(output, startFrame, endFrame)
  }
}
