import { MAX_SAMPLE_RATE, MIN_SAMPLE_RATE } from '../../protocol/limits'
import { sampleRate } from '../context'
import { resampleSignal } from '../primitives/resampler'
import { canAllocate } from '../runtime/arena'
import { PayloadReader } from '../runtime/payload-reader'
import { TaskOutput } from '../runtime/task-output'

/** An upper bound for the resampler's kernels and buffers. */
const RESAMPLER_BYTES: i64 = 1024 * 1024

/** Takes inputRate and one channel of f32 samples, and returns them at the instance's rate. */
export function runTask(input: PayloadReader): TaskOutput | null {
  const inputRate = input.readI32InRange(MIN_SAMPLE_RATE, MAX_SAMPLE_RATE)
  const inputBytes = input.remainingBytes
  const outputBytes = (i64(inputBytes) * i64(sampleRate)) / inputRate
  if (!input.isValid || inputBytes % sizeof<f32>() !== 0) return null
  if (!canAllocate(RESAMPLER_BYTES + outputBytes + inputBytes)) return null
  const samples = new StaticArray<f32>(inputBytes / sizeof<f32>())
  memory.copy(changetype<usize>(samples), input.readBytes(inputBytes), inputBytes)
  const output = resampleSignal(samples, inputRate, i32(sampleRate))
  return new TaskOutput(changetype<usize>(output), output.length * sizeof<f32>())
}
