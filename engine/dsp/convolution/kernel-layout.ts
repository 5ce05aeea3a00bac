import { getSpectrumLength } from '../primitives/fft'

// A kernel is one channel of an impulse response: HEAD_FRAMES taps, then the spectra of the
// partitions of each stage. Stages have partitions of 64, 512 and 4,096 frames.

export const HEAD_FRAMES = 64

const MAX_STAGE_COUNT = 3
const STAGE_GROWTH_BITS = 3

export const MAX_PARTITION_FRAMES = HEAD_FRAMES << ((MAX_STAGE_COUNT - 1) * STAGE_GROWTH_BITS)

export function getPartitionFrames(stage: i32): i32 {
  return HEAD_FRAMES << (stage * STAGE_GROWTH_BITS)
}

/** Later stages start two partitions in, which leaves them one partition's time to compute. */
export function getStageStartFrame(stage: i32): i32 {
  return stage === 0 ? HEAD_FRAMES : getPartitionFrames(stage) * 2
}

export function countStages(frameCount: i32): i32 {
  let stageCount = 0
  while (stageCount < MAX_STAGE_COUNT && getStageStartFrame(stageCount) < frameCount) stageCount++
  return stageCount
}

export function countPartitions(stage: i32, frameCount: i32): i32 {
  const isLast = stage === countStages(frameCount) - 1
  const endFrame = isLast ? frameCount : getStageStartFrame(stage + 1)
  return (endFrame - getStageStartFrame(stage) - 1) / getPartitionFrames(stage) + 1
}

export function getSpectrumBytes(stage: i32): i32 {
  return getSpectrumLength(getPartitionFrames(stage) * 2) << 2
}

export function getStageOffset(stage: i32, frameCount: i32): i32 {
  let offset = HEAD_FRAMES << 2
  for (let earlier = 0; earlier < stage; earlier++) {
    offset += countPartitions(earlier, frameCount) * getSpectrumBytes(earlier)
  }
  return offset
}

export function getKernelBytes(frameCount: i32): i32 {
  return getStageOffset(countStages(frameCount), frameCount)
}
