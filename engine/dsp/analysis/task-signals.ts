import { MAX_ANALYSIS_FRAMES } from '../../protocol/analysis'
import { canAllocate } from '../runtime/arena'
import { PayloadReader } from '../runtime/payload-reader'
import { TaskOutput } from '../runtime/task-output'

/** An upper bound of what any analysis task allocates besides its copies of the signals. */
const WORKING_BYTES: i64 = 32 * 1024 * 1024

/** Reads a frame count and as many f32 samples. Returns null if they are invalid or do not fit. */
export function readSignal(
  input: PayloadReader,
  maxFrameCount: i32 = MAX_ANALYSIS_FRAMES
): StaticArray<f32> | null {
  const frameCount = input.readI32InRange(1, maxFrameCount)
  const source = input.readBytes(frameCount << 2)
  if (!input.isValid || !canAllocate(WORKING_BYTES + (frameCount << 2))) return null
  const samples = new StaticArray<f32>(frameCount)
  memory.copy(changetype<usize>(samples), source, usize(frameCount) << 2)
  return samples
}

export function createFloatOutput(values: StaticArray<f32>): TaskOutput {
  return new TaskOutput(changetype<usize>(values), values.length << 2)
}
