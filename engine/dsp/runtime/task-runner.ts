import { MAX_PIECE_BYTES } from '../../protocol/limits'
import { Refusal, RuntimeEvent } from '../../protocol/runtime'
import { isRealTime } from '../context'
import { runNamedTask } from '../generated/tasks'
import { closeRegion, getLargestGapBytes, openRegion, releaseRegion } from './arena'
import { beginEvent, writeBytes, writeI32 } from './events'
import { PayloadReader } from './payload-reader'
import { Resource, retainResource } from './resources'
import { TaskOutput } from './task-output'

/** What a task may allocate without asking `canAllocate`. */
const MIN_TASK_BYTES: i64 = 1024 * 1024
const PIECE_HEADER_BYTES = 12

/** Runs one task at a time and sends its output in pieces, one for each event packet. */
export class TaskRunner {
  private reader: PayloadReader = new PayloadReader()
  private input: Resource | null = null
  private output: TaskOutput | null = null
  private region: usize = 0
  private sentBytes: i32 = 0

  runTask(payload: PayloadReader): void {
    if (isRealTime || this.output !== null) payload.refuse(Refusal.TaskFailed)
    const input = payload.isValid ? retainResource(payload.readI32()) : null
    if (!input) {
      payload.refuse(Refusal.InvalidResource)
      return
    }
    if (!openRegion(max(getLargestGapBytes(), MIN_TASK_BYTES))) {
      payload.refuse(Refusal.OutOfMemory)
      input.release()
      return
    }
    this.reader.open(input.pointer, input.byteLength)
    this.input = input
    this.output = runNamedTask(payload, this.reader)
    this.region = closeRegion()
    this.sentBytes = 0
    if (this.output !== null) return
    payload.refuse(Refusal.TaskFailed)
    this.finishTask()
  }

  sendNextPiece(): void {
    const output = this.output
    if (!output) return
    const byteLength = min(output.byteLength - this.sentBytes, MAX_PIECE_BYTES)
    if (!beginEvent(RuntimeEvent.TaskOutput, PIECE_HEADER_BYTES + byteLength)) return
    writeI32(this.input!.id)
    writeI32(output.byteLength)
    writeI32(this.sentBytes)
    writeBytes(output.pointer + usize(this.sentBytes), byteLength)
    this.sentBytes += byteLength
    if (this.sentBytes === output.byteLength) this.finishTask()
  }

  private finishTask(): void {
    releaseRegion(this.region)
    this.input!.release()
    this.input = null
    this.output = null
  }
}
