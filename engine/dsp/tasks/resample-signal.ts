import { ANALYSIS_SAMPLE_RATE, MAX_ANALYSIS_FRAMES } from '../../protocol/analysis'
import { MAX_SAMPLE_RATE, MIN_SAMPLE_RATE } from '../../protocol/limits'
import { createFloatOutput, readSignal } from '../analysis/task-signals'
import { resampleSignal } from '../primitives/resampler'
import { PayloadReader } from '../runtime/payload-reader'
import { TaskOutput } from '../runtime/task-output'

/** Takes a sample rate and a signal. Returns the signal at `ANALYSIS_SAMPLE_RATE`, as f32. */
export function runTask(input: PayloadReader): TaskOutput | null {
  const inputRate = input.readI32InRange(MIN_SAMPLE_RATE, MAX_SAMPLE_RATE)
  const samples = readSignal(input, (MAX_ANALYSIS_FRAMES / ANALYSIS_SAMPLE_RATE) * inputRate)
  if (!samples) return null
  return createFloatOutput(resampleSignal(samples, inputRate, ANALYSIS_SAMPLE_RATE))
}
