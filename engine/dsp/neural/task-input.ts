import { canAllocate } from '../runtime/arena'
import { PayloadReader } from '../runtime/payload-reader'
import { measureCapture } from './program'

const TASK_OVERHEAD_BYTES = 64 * 1024

/** Returns the address of the program that fills `input`, or 0 if it cannot be run. */
export function readProgram(input: PayloadReader): usize {
  const byteLength = input.remainingBytes
  const program = input.readBytes(byteLength)
  const requiredBytes = measureCapture(program, byteLength)
  return requiredBytes >= 0 && canAllocate(requiredBytes + TASK_OVERHEAD_BYTES) ? program : 0
}
