import { RealFft } from '../primitives/fft'
import {
  HEAD_FRAMES,
  countPartitions,
  countStages,
  getPartitionFrames,
  getSpectrumBytes,
  getStageOffset,
  getStageStartFrame,
} from './kernel-layout'

/** Writes `getKernelBytes(taps.length)` bytes at `kernel`. */
export function writeKernel(taps: StaticArray<f32>, kernel: usize): void {
  copyPadded(taps, 0, HEAD_FRAMES, kernel)
  for (let stage = 0; stage < countStages(taps.length); stage++) {
    writeStage(taps, stage, kernel + usize(getStageOffset(stage, taps.length)))
  }
}

function writeStage(taps: StaticArray<f32>, stage: i32, destination: usize): void {
  const partitionFrames = getPartitionFrames(stage)
  const spectrumBytes = usize(getSpectrumBytes(stage))
  const fft = new RealFft(partitionFrames * 2)
  const block = new StaticArray<f32>(fft.size)
  const spectrum = fft.createSpectrum()
  for (let partition = 0; partition < countPartitions(stage, taps.length); partition++) {
    const startFrame = getStageStartFrame(stage) + partition * partitionFrames
    copyPadded(taps, startFrame, partitionFrames, changetype<usize>(block))
    fft.forward(block, spectrum)
    memory.copy(
      destination + usize(partition) * spectrumBytes,
      changetype<usize>(spectrum),
      spectrumBytes
    )
  }
}

function copyPadded(
  taps: StaticArray<f32>,
  startFrame: i32,
  frameCount: i32,
  destination: usize
): void {
  const source = changetype<usize>(taps) + (usize(startFrame) << 2)
  memory.fill(destination, 0, usize(frameCount) << 2)
  memory.copy(destination, source, usize(min(frameCount, taps.length - startFrame)) << 2)
}
