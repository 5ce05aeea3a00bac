// Payload fields are little-endian, and are i32 unless a comment gives another type.

export enum RuntimeCommand {
  /** token. Ends a packet whose sender waits for `Acknowledged`. */
  Acknowledge = 0x001,
  /** resourceId, byteLength */
  CreateResource,
  /** resourceId, then bytes to the end of the payload */
  AppendResource,
  /** firstResourceId, lastResourceId. Each is freed when its last user is gone. */
  ReleaseResources,
  /** inputResourceId, then the task's name in ASCII. Offline instances only. */
  RunTask,
  /** Clears all signal state, so that the next frame is processed like the first. */
  RestartStream,
}

export enum RuntimeEvent {
  /**
   * token (0 if the packet asked for none), the packet's first Refusal, that command's code,
   * highestId, arenaBytesInUse
   */
  Acknowledged = 0x001,
  /** inputResourceId, totalByteLength, byteOffset, then bytes to the end of the payload */
  TaskOutput,
}

export enum Refusal {
  None,
  UnknownCommand,
  InvalidPayload,
  InvalidId,
  InvalidResource,
  OutOfMemory,
  TaskFailed,
}
