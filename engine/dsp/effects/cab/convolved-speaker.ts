import { Convolver } from '../../convolution/convolver'
import { ImpulseResponseHeader, getKernelOffset } from '../../convolution/impulse-response'
import { createChunkBuffer, loadLanes, storeLanes } from '../../primitives/lane-math'
import { addSamples, copySamples } from '../../primitives/samples'
import { Speaker } from './speaker'

/**
 * With a mono response, the second convolver gets the difference between the channels. That is
 * silence after an amp, so the usual case costs one convolution and a stereo input stays stereo.
 */
export class ConvolvedSpeaker extends Speaker {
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
    this.first = new Convolver(firstKernel, frameCount, false)
    this.second = new Convolver(lastKernel, frameCount, true)
    this.isMono = header.channelCount === 1
    this.latencyFrames = header.preRingFrames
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
