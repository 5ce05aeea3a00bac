import { PASS_FRAMES } from '../../protocol/capture'
import { Network } from '../neural/network'
import { readProgram } from '../neural/task-input'
import { convertMillisecondsToWholeFrames } from '../primitives/math'
import { PayloadReader } from '../runtime/payload-reader'
import { TaskOutput } from '../runtime/task-output'

/** The warm-up that NeuralAmpModelerCore gives an LSTM. */
const SETTLING_MILLISECONDS: f32 = 500

/** Takes a capture program, and returns it with the state that it reaches on silence. */
export function runTask(input: PayloadReader): TaskOutput | null {
  const byteLength = input.remainingBytes
  const program = readProgram(input)
  if (program === 0) return null
  const network = new Network(program)
  const samples = new StaticArray<f32>(PASS_FRAMES)
  const frameCount = convertMillisecondsToWholeFrames(SETTLING_MILLISECONDS)
  for (let frame = 0; frame < frameCount; frame += samples.length) {
    network.process(samples.fill(0), samples.length)
  }
  network.saveRecurrentState()
  return new TaskOutput(program, byteLength)
}
