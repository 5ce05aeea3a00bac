import { measureBandPowers } from '../analysis/band-powers'
import { createFloatOutput, readSignal } from '../analysis/task-signals'
import { PayloadReader } from '../runtime/payload-reader'
import { TaskOutput } from '../runtime/task-output'

/** Takes a signal. Returns its mean square in each sub-band, as f32. */
export function runTask(input: PayloadReader): TaskOutput | null {
  const samples = readSignal(input)
  return samples ? createFloatOutput(measureBandPowers(samples)) : null
}
