import { MAX_CHUNK_FRAMES } from '../../protocol/limits'
import { DelayLine } from './delay-line'
import { createChunkBuffer } from './lane-math'
import { Ramp } from './ramp'
import { blendSamples } from './samples'

/** Mixes one channel's input back into its processed signal, delayed by the same latency. */
export class DryBlend {
  readonly wetShare: Ramp = new Ramp(1)
  private history: DelayLine
  private latencyFrames: i32
  private dry: StaticArray<f32> = createChunkBuffer()
  private weights: StaticArray<f32> = createChunkBuffer()

  constructor(latencyFrames: i32) {
    this.history = new DelayLine(latencyFrames + MAX_CHUNK_FRAMES)
    this.latencyFrames = latencyFrames
  }

  writeDry(samples: StaticArray<f32>, frameCount: i32): void {
    this.history.writeChunk(samples, frameCount)
  }

  blendInto(wet: StaticArray<f32>, frameCount: i32): void {
    if (this.wetShare.value === 1 && !this.wetShare.isMoving()) return
    this.history.readChunk(this.latencyFrames + frameCount, this.dry, frameCount)
    this.wetShare.fillBuffer(this.weights, frameCount)
    blendSamples(wet, this.dry, this.weights, frameCount)
  }

  reset(): void {
    this.history.reset()
    this.wetShare.jumpToTarget()
  }
}
