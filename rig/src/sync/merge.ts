/** The server's version of a record. */
export interface ServerVersion {
  revision: number
  replicaId: string
  /** When the edit was made, on the server's clock. */
  editedAt: number
}

export interface PushContext {
  replicaId: string
  cursor: number
  /** On the device's clock. */
  sentAt: number
  /** On the server's clock. */
  receivedAt: number
}

/**
 * Last write wins. Returns the change's `editedAt` if it replaces `current`, else undefined.
 *
 * A replica that wrote or pulled `current` made its change after it, whatever its clock says.
 * Only concurrent changes are compared by time.
 */
export function resolveChange(
  deviceTime: number,
  current: ServerVersion | undefined,
  push: PushContext
): number | undefined {
  const editedAt = convertToServerTime(deviceTime, push)
  if (!current) return editedAt
  if (deviceTime === 0) return undefined
  const isSuccessor = current.revision <= push.cursor || current.replicaId === push.replicaId
  if (isSuccessor) return Math.max(editedAt, current.editedAt)
  return editedAt >= current.editedAt ? editedAt : undefined
}

/** Keeps the edit's age and discards the device's idea of the date. Stamp 0 means "no edit". */
function convertToServerTime(deviceTime: number, { sentAt, receivedAt }: PushContext): number {
  if (deviceTime === 0) return 0
  return Math.max(1, receivedAt - Math.max(0, sentAt - deviceTime))
}
