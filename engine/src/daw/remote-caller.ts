import { UserError } from '@tonekiln/rig/user-error'

export interface RemoteCall {
  callId: number
  name: string
  request: object
}

export interface RemoteReply {
  callId: number
  /** The method's result, or the message of its error. */
  reply: object | { error: string; isUserError?: boolean }
}

interface PendingCall {
  resolve: (reply: never) => void
  reject: (error: Error) => void
}

/** Matches calls to another process with their replies, which arrive in any order. */
export class RemoteCaller {
  private readonly pendingCalls = new Map<number, PendingCall>()
  private lastCallId = 0

  constructor(private readonly sendCall: (call: RemoteCall) => void) {}

  callMethod<Reply>(name: string, request: object): Promise<Reply> {
    return new Promise((resolve, reject) => {
      const callId = ++this.lastCallId
      this.sendCall({ callId, name, request })
      this.pendingCalls.set(callId, { resolve, reject })
    })
  }

  receiveReply({ callId, reply }: RemoteReply): void {
    const call = this.pendingCalls.get(callId)
    this.pendingCalls.delete(callId)
    if (!('error' in reply)) return call?.resolve(reply as never)
    call?.reject(reply.isUserError ? new UserError(reply.error) : new Error(reply.error))
  }

  rejectPendingCalls(error: Error): void {
    for (const { reject } of this.pendingCalls.values()) reject(error)
    this.pendingCalls.clear()
  }
}

/** Never rejects: a failure becomes the reply. */
export async function createReply(callId: number, result: Promise<unknown>): Promise<RemoteReply> {
  try {
    return { callId, reply: (await result) ?? {} }
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error)
    return { callId, reply: { error: message, isUserError: error instanceof UserError } }
  }
}
