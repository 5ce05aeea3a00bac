import { RealFft } from '../primitives/fft'
import { GROUP_BYTES, loadImaginary, loadReal, storeGroup } from '../primitives/fft-passes'
import { multiplyAdd } from '../primitives/lanes'
import { allocateObject } from '../runtime/arena'
import {
  countPartitions,
  getPartitionFrames,
  getSpectrumBytes,
  getStageOffset,
} from './kernel-layout'

/**
 * Uniformly partitioned overlap-save convolution with one section of a kernel. The work for a
 * block is a list of steps of similar cost: the forward FFT passes, one product per partition and
 * the inverse passes. All stages but the first spread those steps over the following block.
 */
export class PartitionedStage {
  private partitionFrames: i32
  private partitionCount: i32
  private spectrumBytes: i32
  private isDeferred: bool
  private kernelSpectra: usize
  /** A ring of past input spectra. It is never cleared: only `filledCount` of them are read. */
  private inputSpectra: usize
  private newestIndex: i32 = 0
  private filledCount: i32 = 0
  private fft: RealFft
  private input: StaticArray<f32>
  private sum: StaticArray<f32>
  private output: StaticArray<f32>
  private stepCount: i32
  private nextStep: i32

  constructor(kernel: usize, kernelFrames: i32, stage: i32) {
    const fft = new RealFft(getPartitionFrames(stage) * 2)
    const partitionCount = countPartitions(stage, kernelFrames)
    const stepCount = fft.passCount * 2 + partitionCount
    this.partitionFrames = getPartitionFrames(stage)
    this.partitionCount = partitionCount
    this.spectrumBytes = getSpectrumBytes(stage)
    this.isDeferred = stage > 0
    this.kernelSpectra = kernel + usize(getStageOffset(stage, kernelFrames))
    this.inputSpectra = allocateObject(
      partitionCount * getSpectrumBytes(stage),
      idof<ArrayBuffer>()
    )
    this.fft = fft
    this.input = new StaticArray<f32>(fft.size)
    this.sum = fft.createSpectrum()
    this.output = new StaticArray<f32>(fft.size)
    this.stepCount = stepCount
    this.nextStep = stepCount
  }

  /** Adds to `destination`. The span, which starts at `position`, must not cross a block's end. */
  process(source: usize, destination: usize, position: i32, frameCount: i32): void {
    const blockFrame = position & (this.partitionFrames - 1)
    const offset = usize(this.partitionFrames + blockFrame) << 2
    memory.copy(changetype<usize>(this.input) + offset, source, usize(frameCount) << 2)
    addSpan(changetype<usize>(this.output) + offset, destination, frameCount)
    const endFrame = blockFrame + frameCount
    this.runStepsUntil((this.stepCount * endFrame) / this.partitionFrames)
    if (endFrame === this.partitionFrames) this.startBlock()
  }

  reset(): void {
    memory.fill(changetype<usize>(this.input), 0, usize(this.fft.size) << 2)
    memory.fill(changetype<usize>(this.output), 0, usize(this.fft.size) << 2)
    this.filledCount = 0
    this.nextStep = this.stepCount
  }

  private startBlock(): void {
    this.newestIndex = (this.newestIndex + this.partitionCount - 1) % this.partitionCount
    this.filledCount = min(this.filledCount + 1, this.partitionCount)
    this.nextStep = 0
    this.runStepsUntil(this.isDeferred ? 1 : this.stepCount)
    const blockBytes = usize(this.partitionFrames) << 2
    const input = changetype<usize>(this.input)
    memory.copy(input, input + blockBytes, blockBytes)
  }

  private runStepsUntil(endStep: i32): void {
    for (; this.nextStep < endStep; this.nextStep++) {
      const partition = this.nextStep - this.fft.passCount
      if (partition < 0) {
        this.fft.runForwardPass(
          this.nextStep,
          changetype<usize>(this.input),
          this.getInputSpectrum(0)
        )
      } else if (partition < this.filledCount) {
        this.accumulatePartition(partition)
      } else if (partition >= this.partitionCount) {
        const pass = partition - this.partitionCount
        this.fft.runInversePass(pass, changetype<usize>(this.sum), changetype<usize>(this.output))
      }
    }
  }

  private accumulatePartition(partition: i32): void {
    const byteLength = usize(this.spectrumBytes)
    let sum = changetype<usize>(this.sum)
    let input = this.getInputSpectrum(partition)
    let kernel = this.kernelSpectra + usize(partition) * byteLength
    if (partition === 0) memory.fill(sum, 0, byteLength)
    for (const end = sum + byteLength; sum < end; sum += GROUP_BYTES) {
      const inputReal = loadReal(input)
      const inputImaginary = loadImaginary(input)
      const kernelReal = loadReal(kernel)
      const kernelImaginary = loadImaginary(kernel)
      const real = multiplyAdd(inputReal, kernelReal, loadReal(sum))
      const imaginary = multiplyAdd(inputReal, kernelImaginary, loadImaginary(sum))
      storeGroup(
        sum,
        f32x4.sub(real, f32x4.mul(inputImaginary, kernelImaginary)),
        multiplyAdd(inputImaginary, kernelReal, imaginary)
      )
      input += GROUP_BYTES
      kernel += GROUP_BYTES
    }
  }

  private getInputSpectrum(age: i32): usize {
    const index = (this.newestIndex + age) % this.partitionCount
    return this.inputSpectra + usize(index * this.spectrumBytes)
  }
}

/** Unlike `addSamples`, writes nothing past `frameCount`, where the next span begins. */
function addSpan(source: usize, destination: usize, frameCount: i32): void {
  const end = source + (usize(frameCount) << 2)
  for (; source + 16 <= end; source += 16, destination += 16) {
    v128.store(destination, f32x4.add(v128.load(destination), v128.load(source)))
  }
  for (; source < end; source += 4, destination += 4) {
    store<f32>(destination, load<f32>(destination) + load<f32>(source))
  }
}
