import { Convolver } from '../../convolution/convolver'
import {
  ENERGY_STEP_COUNT,
  ENERGY_STEP_MILLISECONDS,
  ImpulseResponseHeader,
  getKernelOffset,
} from '../../convolution/impulse-response'
import { createChunkBuffer, loadLanes, storeLanes } from '../../primitives/lane-math'
import { convertMillisecondsToWholeFrames } from '../../primitives/math'
import { addSamples, copySamples } from '../../primitives/samples'
import { Speaker } from './speaker'

/** A response reverberates if over 1% of its energy arrives after 100 ms. */
const EARLY_STEP_COUNT = 10
const MAX_EARLY_ENERGY_SHARE: f32 = 0.99

/**
 * With a mono response, the second convolver gets the difference between the channels. That is
 * silence after an amp, so the usual case costs one convolution and a stereo input stays stereo.
 */
export class ConvolvedSpeaker extends Speaker {
  private header: ImpulseResponseHeader
  private stepFrames: i32 = convertMillisecondsToWholeFrames(ENERGY_STEP_MILLISECONDS)
  private first: Convolver
  private second: Convolver
  private isMono: bool
  private input: StaticArray<f32> = createChunkBuffer()

  /** `resource` has passed `measureImpulseResponse`. */
  constructor(resource: usize) {
    super()
    const header = changetype<ImpulseResponseHeader>(resource)
    const frameCount = header.frameCount
    const firstKernel = resource + usize(getKernelOffset(0, frameCount))
    const lastKernel = resource + usize(getKernelOffset(header.channelCount - 1, frameCount))
    this.header = header
    this.first = new Convolver(firstKernel, frameCount, false)
    this.second = new Convolver(lastKernel, frameCount, true)
    this.isMono = header.channelCount === 1
    this.latencyFrames = header.preRingFrames
    if (header.getEnergyShare(EARLY_STEP_COUNT - 1) < MAX_EARLY_ENERGY_SHARE)
      this.tailFrames = frameCount
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    if (this.isMono) subtractSamples(right, left, frameCount)
    copySamples(this.input, left, frameCount)
    this.first.process(this.input, left, frameCount)
    copySamples(this.input, right, frameCount)
    this.second.process(this.input, right, frameCount)
    if (this.isMono) addSamples(right, left, frameCount)
  }

  reset(): void {
    this.first.reset()
    this.second.reset()
  }

  override getEnergyShare(frameCount: i32): f32 {
    return this.header.getEnergyShare(min(frameCount / this.stepFrames, ENERGY_STEP_COUNT - 1))
  }
}

function subtractSamples(
  target: StaticArray<f32>,
  source: StaticArray<f32>,
  frameCount: i32
): void {
  for (let frame = 0; frame < frameCount; frame += 4) {
    storeLanes(target, frame, f32x4.sub(loadLanes(target, frame), loadLanes(source, frame)))
  }
}
