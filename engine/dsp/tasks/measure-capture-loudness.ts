import { PASS_FRAMES } from '../../protocol/capture'
import { KWeighting } from '../analysis/k-weighting'
import { Network } from '../neural/network'
import { ReferenceSignal } from '../neural/reference-signal'
import { readProgram } from '../neural/task-input'
import { PayloadReader } from '../runtime/payload-reader'
import { TaskOutput } from '../runtime/task-output'

/**
 * Takes a capture program at the engine's rate. Returns the RMS level of its response to the
 * reference signal, in dBFS with the K-weighting of ITU-R BS.1770, as one f64.
 */
export function runTask(input: PayloadReader): TaskOutput | null {
  const program = readProgram(input)
  if (program === 0) return null
  const result = new StaticArray<f64>(1)
  result[0] = 10 * Math.log10(measureMeanSquare(new Network(program)))
  return new TaskOutput(changetype<usize>(result), sizeof<f64>())
}

function measureMeanSquare(network: Network): f64 {
  const reference = new ReferenceSignal()
  const samples = new StaticArray<f32>(PASS_FRAMES)
  const weighting = new KWeighting()
  let energy: f64 = 0
  for (let start = 0; start < reference.frameCount; start += samples.length) {
    const frameCount = min(samples.length, reference.frameCount - start)
    for (let frame = 0; frame < frameCount; frame++) samples[frame] = reference.getNextSample()
    network.process(samples, frameCount)
    for (let frame = 0; frame < frameCount; frame++) {
      const weighted = f64(weighting.process(samples[frame] - network.idleOutput))
      energy += weighted * weighted
    }
  }
  return energy / reference.frameCount
}
