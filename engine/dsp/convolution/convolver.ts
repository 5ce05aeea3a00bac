import { FirFilter } from '../primitives/fir-filter'
import { clearSamples, measurePeak } from '../primitives/samples'
import { HEAD_FRAMES, MAX_PARTITION_FRAMES, countStages, getPartitionFrames } from './kernel-layout'
import { PartitionedStage } from './partitioned-stage'

/** Input stays in a stage's window, ring and output for less than this after the kernel's end. */
const PIPELINE_FRAMES = MAX_PARTITION_FRAMES * 4

/**
 * Mono convolution without latency (Gardner): a direct head, then ever larger FFT partitions.
 * It does no work once its input has been silent for the length of the kernel.
 */
export class Convolver {
  private kernel: usize
  private kernelFrames: i32
  private head: FirFilter = new FirFilter(HEAD_FRAMES)
  private stages: StaticArray<PartitionedStage>
  private position: i32
  private framesUntilIdle: i32 = 0

  /** A staggered convolver's blocks end halfway between those of an unstaggered one. */
  constructor(kernel: usize, kernelFrames: i32, isStaggered: bool) {
    const stages = new StaticArray<PartitionedStage>(countStages(kernelFrames))
    for (let stage = 0; stage < stages.length; stage++) {
      stages[stage] = new PartitionedStage(kernel, kernelFrames, stage)
    }
    this.kernel = kernel
    this.kernelFrames = kernelFrames
    this.stages = stages
    this.position = isStaggered ? computeStaggerFrames(stages.length) : 0
  }

  /** `input` and `output` are different chunk buffers. */
  process(input: StaticArray<f32>, output: StaticArray<f32>, frameCount: i32): void {
    if (measurePeak(input, frameCount) !== 0)
      this.framesUntilIdle = this.kernelFrames + PIPELINE_FRAMES
    if (this.framesUntilIdle > 0) {
      this.head.writeChunk(input, frameCount)
      this.head.readChunk(this.kernel, output, frameCount)
      this.addStages(changetype<usize>(input), changetype<usize>(output), frameCount)
      if (this.framesUntilIdle <= frameCount) this.reset()
      else this.framesUntilIdle -= frameCount
    } else {
      clearSamples(output, frameCount)
    }
    this.position = (this.position + frameCount) % MAX_PARTITION_FRAMES
  }

  reset(): void {
    if (this.framesUntilIdle === 0) return
    this.framesUntilIdle = 0
    this.head.reset()
    for (let stage = 0; stage < this.stages.length; stage++) this.stages[stage].reset()
  }

  private addStages(input: usize, output: usize, frameCount: i32): void {
    for (let frame = 0; frame < frameCount;) {
      const position = this.position + frame
      const spanFrames = min(frameCount - frame, HEAD_FRAMES - (position % HEAD_FRAMES))
      const offset = usize(frame) << 2
      for (let stage = 0; stage < this.stages.length; stage++) {
        this.stages[stage].process(input + offset, output + offset, position, spanFrames)
      }
      frame += spanFrames
    }
  }
}

function computeStaggerFrames(stageCount: i32): i32 {
  let frameCount = 0
  for (let stage = 0; stage < stageCount; stage++) frameCount += getPartitionFrames(stage) / 2
  return frameCount
}
